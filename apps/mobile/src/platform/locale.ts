import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';

/** Language tags, the most wanted first. */
export function phoneLanguages(): string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

/** Asking is slow, and the answer changes only while the user is away in the system's settings. */
function untilNextReturn<T>(ask: () => T): () => T {
  let known: T | undefined;
  AppState.addEventListener('change', () => (known = undefined));
  return () => (known ??= ask());
}

export const phoneTimeZone = untilNextReturn(() => getCalendars()[0].timeZone ?? 'UTC');

/** The sign on the phone's decimal keypad. */
export const decimalSign = untilNextReturn(() =>
  getLocales()[0].decimalSeparator === ',' ? ',' : '.',
);

/** Tells the browser's screen reader, and its choice of Chinese glyphs, which language is shown. */
export function declareLanguage(tag: string): void {
  if (Platform.OS === 'web') document.documentElement.lang = tag;
}
