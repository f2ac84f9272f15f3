import { toIso, type EventType, type Order } from '@field-repair/core';
import type { CompanyScope, Context } from '../context.ts';
import type { Tx } from '../db/database.ts';
import { PIPELINED, prepared, preparedInsert } from '../db/prepared.ts';
import type { OrderMarks } from '../db/tables.ts';
import { rowChanges, searchRowOf, type OrderRow } from './order-row.ts';
import type { StoredOrder } from './queries.ts';

export interface OrderChange {
  type: EventType;
  payload: object;
  changes: Partial<Order>;
  marks?: Partial<OrderMarks>;
  /** When it was done; now by default. */
  at?: string;
}

/** Dispatch's bookkeeping, which changes nothing that the technician works from. */
const UNNOTICED: EventType[] = ['note_read', 'follow_up'];

export const insertSearchRow = preparedInsert('order_search');
const insertEvent = preparedInsert('order_event');

const updateOrder = prepared((db, { id, ...changes }: Partial<OrderRow> & { id: string }) =>
  db.updateTable('work_order').set(changes).where('id', '=', id).modifyEnd(PIPELINED),
);

function holdersOf(...orders: Order[]): string[] {
  return [...new Set(orders.flatMap((order) => order.technician_id ?? []))].sort();
}

/** Writes the event that made the order's present version, and tells whoever held or holds it. */
export async function recordEvent(
  { db, announce }: Tx,
  before: Order,
  after: Order,
  { type, payload, at = after.updated_at }: Pick<OrderChange, 'type' | 'payload' | 'at'>,
): Promise<void> {
  const { id, company_id, technician_id, version, updated_at } = after;
  await insertEvent(db, {
    order_id: id,
    technician_id,
    type,
    payload: JSON.stringify(payload),
    version,
    at,
    received_at: updated_at,
  });
  announce({ kind: 'order', company_id, id, technician_ids: holdersOf(before, after) });
}

/** A phone with no socket learns from its next ping's reply that it should fetch. */
export async function raiseStamps({ db }: Tx, ...orders: Order[]): Promise<void> {
  // One at a time and in order, so that two reassignments in opposite directions cannot deadlock.
  for (const id of holdersOf(...orders)) {
    await db
      .updateTable('technician')
      .set((eb) => ({ orders_stamp: eb('orders_stamp', '+', 1) }))
      .where('id', '=', id)
      .modifyEnd(PIPELINED)
      .execute();
  }
}

/** The only way a locked order changes: one more version, with its one event. */
export async function saveChange(
  { clock }: Context,
  tx: Tx,
  { timezone }: CompanyScope,
  before: StoredOrder,
  change: OrderChange,
): Promise<Order> {
  const stamp = { version: before.order.version + 1, updated_at: toIso(clock.now()) };
  const order = { ...before.order, ...change.changes, ...stamp };
  const marks = { ...before.marks, ...change.marks };
  const changed = { id: order.id, ...rowChanges(before, { order, marks }, timezone) };
  await updateOrder(tx.db, changed);
  const { id, search_text } = changed;
  if (search_text) await insertSearchRow(tx.db, searchRowOf({ id, search_text }));
  await recordEvent(tx, before.order, order, change);
  return order;
}

export async function saveDispatchChange(
  context: Context,
  tx: Tx,
  scope: CompanyScope,
  before: StoredOrder,
  change: OrderChange,
): Promise<Order> {
  const noticed = UNNOTICED.includes(change.type)
    ? {}
    : { last_dispatch_version: before.order.version + 1 };
  const order = await saveChange(context, tx, scope, before, {
    ...change,
    changes: { ...change.changes, ...noticed },
    payload: { ...change.payload, by: 'dispatch' },
  });
  await raiseStamps(tx, before.order, order);
  return order;
}
