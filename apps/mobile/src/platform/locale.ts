import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

/** Language tags, the most wanted first. */
export function phoneLanguages(): string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

export function phoneTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** The sign on the phone's decimal keypad. */
export function decimalSign(): '.' | ',' {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}

/** Tells the browser's screen reader, and its choice of Chinese glyphs, which language is shown. */
export function declareLanguage(tag: string): void {
  if (Platform.OS === 'web') document.documentElement.lang = tag;
}
