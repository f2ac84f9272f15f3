import {
  addDays,
  DAY_MS,
  formatMoney,
  localDate,
  localDateTime,
  MINUTE_MS,
  zoneOffsetMs,
  type Company,
  type LocalDate,
} from '@field-repair/core';
import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';

export interface Formats {
  today: LocalDate;
  /** The company's zone, when this computer's clock is set to another. */
  foreignZone: string | null;
  money: (cents: number) => string;
  date: (date: LocalDate) => string;
  /** "Today 14:30". */
  time: (at: string) => string;
  /** How long ago: "3 min ago". */
  ago: (at: string) => string;
  /** Until an estimate: "25 min left", "10 min overdue". */
  left: (at: string) => string;
}

const YEAR_GOES_UNSAID_MS = 120 * DAY_MS;

export function duration(totalMinutes: number): string {
  const [days, hours, minutes] = [
    totalMinutes / 1440,
    (totalMinutes / 60) % 24,
    totalMinutes % 60,
  ].map(Math.floor) as [number, number, number];
  if (days > 0) return t`${days} d ${hours} h`;
  if (hours === 0) return t`${minutes} min`;
  return minutes === 0 ? t`${hours} h` : t`${hours} h ${minutes} min`;
}

export function distance(metres: number): string {
  const km = (metres / 1000).toFixed(metres < 100_000 ? 1 : 0);
  return t`${km} km`;
}

export function formats({ timezone, currency }: Company, now: number): Formats {
  const today = localDate(now, timezone);
  const minutesTo = (at: string): number => (Date.parse(at) - now) / MINUTE_MS;
  const date = (day: LocalDate): string => {
    const year = Math.abs(Date.parse(day) - now) < YEAR_GOES_UNSAID_MS ? undefined : 'numeric';
    return i18n.date(day, { year, month: 'short', day: 'numeric', timeZone: 'UTC' });
  };
  const nearDays = {
    [addDays(today, -1)]: t`Yesterday`,
    [today]: t`Today`,
    [addDays(today, 1)]: t`Tomorrow`,
  };
  const ownOffsetMs = -new Date(now).getTimezoneOffset() * MINUTE_MS;
  return {
    today,
    date,
    foreignZone: zoneOffsetMs(now, timezone) === ownOffsetMs ? null : `· ${timezone}`,
    money: (cents) => formatMoney(cents, currency, i18n.locale),
    time(at) {
      const [day = '', clock] = localDateTime(Date.parse(at), timezone).split('T');
      return `${nearDays[day] ?? date(day)} ${clock}`;
    },
    ago(at) {
      const span = duration(-minutesTo(at));
      return minutesTo(at) > -1 ? t`just now` : t`${span} ago`;
    },
    left(at) {
      const span = duration(Math.max(1, Math.round(Math.abs(minutesTo(at)))));
      return minutesTo(at) < 0 ? t`${span} overdue` : t`${span} left`;
    },
  };
}
