import type { DutySwitch } from '@field-repair/client';
import { dayBounds, toIso } from '@field-repair/core';
import { useCompany, useSession } from '../session/session.ts';
import { useInFront } from '../session/use-in-front.ts';
import { useFormats } from '../words/formats.tsx';

export interface Shift {
  id: string;
  from: string;
  /** Null while it lasts. */
  to: string | null;
  pending: boolean;
}

function shiftsSince(history: readonly DutySwitch[], start: string): Shift[] {
  return history.flatMap(({ on_duty, at, pending }, index) => {
    const end = history[index + 1];
    if (!on_duty || (end && end.at <= start)) return [];
    return [{ id: at, from: at, to: end?.at ?? null, pending: pending || !!end?.pending }];
  });
}

/** The stretches on duty that reach into today, earliest first. */
export function useShiftsToday(): Shift[] {
  const history = useInFront(useSession().duty, (duty) => duty.history);
  return shiftsSince(history, toIso(dayBounds(useFormats().today, useCompany().timezone).from));
}
