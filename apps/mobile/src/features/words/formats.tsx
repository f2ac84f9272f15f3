import {
  formatMoney,
  HOUR_MS,
  localDate,
  MINUTE_MS,
  zoneOffsetMs,
  type LocalDate,
} from '@field-repair/core';
import { useLingui } from '@lingui/react/macro';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { Text } from '../../ui/text.tsx';
import { useByClock, useCompany, useSession } from '../session/session.ts';
import { clockWords, whenWords } from './time-words.ts';

/** Money and times, in the company's currency and zone and the technician's language. */
export interface Formats {
  today: LocalDate;
  money: (cents: number) => string;
  clock: (at: number | string) => string;
  when: (at: number | string) => string;
}

const FormatsContext = createContext<Formats | null>(null);

export function FormatsProvider({ children }: { children: ReactNode }): ReactElement {
  const { i18n } = useLingui();
  const { locale } = i18n;
  const { currency, timezone } = useCompany();
  const today = useByClock((now) => localDate(now, timezone));
  const formats = useMemo<Formats>(
    () => ({
      today,
      money: (cents) => formatMoney(cents, currency, locale),
      clock: (at) => clockWords(at, timezone),
      when: (at) => whenWords(at, today, timezone),
    }),
    [currency, locale, timezone, today],
  );
  return <FormatsContext value={formats}>{children}</FormatsContext>;
}

export function useFormats(): Formats {
  const formats = useContext(FormatsContext);
  if (!formats) throw new Error('This screen needs a signed-in technician.');
  return formats;
}

/** Names the company's zone, only when the phone's clock reads differently. */
export function ZoneNote(): ReactElement | null {
  const { t } = useLingui();
  const { timezone } = useCompany();
  const now = useSession().now();
  const offset = zoneOffsetMs(now, timezone);
  if (offset === -new Date(now).getTimezoneOffset() * MINUTE_MS) return null;
  const zone = `${timezone} (UTC${offset < 0 ? '' : '+'}${offset / HOUR_MS})`;
  return <Text variant="small" color="faded" center>{t`Times are in ${zone}`}</Text>;
}
