import type * as z from 'zod';
import { limits } from './limits.ts';

/** Why a value was refused, in the API's words. The app and the desk translate by key. */
export const faultMessages = {
  required: 'must not be empty',
  too_long: 'is too long',
  unstorable_character: 'must not hold a NUL character or half of a surrogate pair',
  not_a_number: 'must be a number written in plain digits',
  negative: 'must not be negative',
  comma: 'has a comma that does not separate thousands; write decimals with a point',
  too_many_decimals: 'has too many decimals',
  quantity_out_of_range: `must be above 0 and at most ${limits.quantity}`,
  price_out_of_range: `must be between 0 and ${limits.unitPriceCents} cents`,
  estimate_in_past: 'must be in the future',
  estimate_too_far: 'must be within 7 days',
  zero_total: 'a total of 0 needs the "unpaid" method or a note',
  password_too_short: `must have at least ${limits.passwordMin} characters`,
} as const;

export type Fault = keyof typeof faultMessages;

/** Lets a schema enforce the same check that a form calls. */
export function refusing<T>(
  check: (value: T) => Fault | null,
  path: string[] = [],
): (value: T, context: z.RefinementCtx<T>) => void {
  return (value, context) => {
    const fault = check(value);
    if (fault) context.addIssue({ code: 'custom', message: faultMessages[fault], path });
  };
}
