import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_REACH = 24;

let last = { x: 0, y: 0, at: -Infinity };

/** A screen reader's or keyboard's press has no place, and is never half of a double tap. */
export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  if (!event?.nativeEvent.pageX) return false;
  const { pageX: x, pageY: y, timestamp: at } = event.nativeEvent;
  const second =
    at - last.at < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_REACH;
  last = { x, y, at };
  return second;
}
