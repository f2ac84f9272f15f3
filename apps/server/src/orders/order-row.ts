import {
  dialNumber,
  isOutstanding,
  keptUntil,
  localDate,
  searchText,
  toIso,
  type Order,
} from '@field-repair/core';
import { isOpen } from '@field-repair/core/console';
import type { Insertable } from 'kysely';
import { jsonOrNull, type Tables } from '../db/tables.ts';
import type { StoredOrder } from './queries.ts';

export type OrderRow = Insertable<Tables['work_order']>;

const FOR_GOOD = Date.parse('9999-01-01T00:00:00Z');
const SHORTEST_PHONE_NUMBER = 7;

/** The same for one phone with or without China's code. A filler such as "0" is nobody's. */
export function customerKey({ customer_phone }: Order): string | null {
  const key = dialNumber(customer_phone)?.replace(/^(?:\+86|0086|86(?=1\d{10}$))?0*/, '') ?? '';
  return key.length >= SHORTEST_PHONE_NUMBER ? key : null;
}

export function rowOf({ order, marks }: StoredOrder, timezone: string): OrderRow {
  const dateOf = (at: string | null): string | null => at && localDate(Date.parse(at), timezone);
  const { accepted_at, settled_at } = order;
  return {
    ...order,
    ...marks,
    open_note: jsonOrNull(order.open_note),
    is_open: isOpen(order),
    is_outstanding: isOutstanding(order),
    kept_until: toIso(Math.min(keptUntil(order), FOR_GOOD)),
    settled_date: dateOf(settled_at),
    collected_date: dateOf(order.collected_at),
    work_ms: accepted_at && settled_at ? Date.parse(settled_at) - Date.parse(accepted_at) : null,
    search_text: searchText(order),
    customer_key: customerKey(order),
  };
}

/** The fields of `after` that differ from `before`. */
export function differences<T extends object>(before: T, after: Partial<T>): Partial<T> {
  const changed = Object.entries(after).filter(
    ([field, value]) => value !== undefined && value !== before[field as keyof T],
  );
  return Object.fromEntries(changed) as Partial<T>;
}
