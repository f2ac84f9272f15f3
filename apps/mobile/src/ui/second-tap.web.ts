import type { GestureResponderEvent } from 'react-native';

/** The browser counts the clicks of a series itself. */
export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  return ((event?.nativeEvent as { detail?: number } | undefined)?.detail ?? 0) > 1;
}
