import { textSchema, timeInputSchema } from '@field-repair/core';
import { consoleLimits, type OrdersPage, type OrdersQuery } from '@field-repair/core/console';
import { sql } from 'kysely';
import * as z from 'zod';
import type { CompanyScope } from '../context.ts';
import type { Db } from '../db/database.ts';
import { pageOf, readCursor } from '../http/paging.ts';
import { Refusal } from '../refusal.ts';
import { IS_OPEN, IS_OUTSTANDING, matching, ordersOf } from './queries.ts';

/** A time, then the order number that breaks a tie. */
export const orderCursorSchema = z.tuple([timeInputSchema, textSchema(consoleLimits.orderNumber)]);

export async function listOrders(
  db: Db,
  scope: CompanyScope,
  { view, status, technician_id, q, limit, cursor }: OrdersQuery,
): Promise<OrdersPage | Refusal> {
  const after = readCursor(cursor, orderCursorSchema);
  if (after instanceof Refusal) return after;

  let query = ordersOf(db, scope);
  if (view) query = query.where(view === 'open' ? IS_OPEN : IS_OUTSTANDING);
  if (status) query = query.where('status', '=', status);
  // Both follow from the status, and each has a small index of its own.
  if (status === 'cancelled') query = query.where('cancelled_at', 'is not', null);
  else if (status && status !== 'settled') query = query.where(IS_OPEN);
  if (technician_id) query = query.where('technician_id', '=', technician_id);
  if (q) query = query.where(matching(q));
  if (after) query = query.where(sql<boolean>`(created_at, number) < (${sql.join(after)})`);

  const found = await query
    .orderBy('created_at', 'desc')
    .orderBy('number', 'desc')
    .limit(limit + 1)
    .execute();
  const { rows, next_cursor } = pageOf(found, limit, (order) => [order.created_at, order.number]);
  return { orders: rows, next_cursor };
}
