import { toHalfWidth } from '@field-repair/core';
import {
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import * as z from 'zod';

/** Text copied from a contact card or a chat carries invisible direction marks. */
function plain(typed: string): string {
  return toHalfWidth(typed)
    .replace(/\p{Cf}/gu, '')
    .replace(/。/g, '.')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function parsePhone(typed: string, defaultCountry: CountryCode): PhoneNumber | undefined {
  const digits = plain(typed).replace(/[ ()]/g, '');
  const phone = parsePhoneNumberFromString(digits, { defaultCountry, extract: false });
  return phone?.ext ? undefined : phone;
}

/** In E.164, or null when the text is not one whole phone number. The full data spots a lost digit. */
export function phoneName(typed: string, region: CountryCode): string | null {
  const phone = parsePhone(typed, region);
  return phone?.isValid() ? phone.number : null;
}

export function emailName(typed: string): string | null {
  const email = plain(typed);
  return z.regexes.unicodeEmail.test(email) ? email : null;
}

/** The one spelling under which an account is found and a name is locked. */
export function accountName(typed: string, region: CountryCode): string {
  // Not checked for validity, so that newer numbering data cannot shut an account out.
  return parsePhone(typed, region)?.number ?? plain(typed);
}

export function namesOf(account: { phone: string | null; email: string | null }): string[] {
  return [account.email, account.phone].filter((name) => name !== null);
}
