import { isOutstanding, toIso, type Collection, type Order } from '@field-repair/core';
import type { FollowUp, OrderPatch } from '@field-repair/core/console';
import type { CompanyScope, Context } from '../context.ts';
import type { Tx } from '../db/database.ts';
import { once } from '../once.ts';
import { Refusal } from '../refusal.ts';
import { addCollection } from '../settlements/settlement.ts';
import { checkAssignee, checkNumber, createOrder, UNTOUCHED } from './create.ts';
import { differences } from './order-row.ts';
import { NOWHERE, placeFrom } from './place.ts';
import { saveDispatchChange, type OrderChange } from './save.ts';
import { illegalFor, lockAtVersion } from './steps.ts';

/** A locked order in dispatch's hands. */
export interface Desk {
  context: Context;
  tx: Tx;
  scope: CompanyScope;
  order: Order;
  now: string;
  save: (change: OrderChange) => Promise<{ order: Order }>;
}

export type Command<Body, Reply = { order: Order }> = (
  desk: Desk,
  body: Body,
) => Promise<Reply | Refusal>;

/** Runs a command on one of the company's orders. `name` tells it from others with the same body. */
export function dispatch<Body extends object, Reply>(
  context: Context,
  scope: CompanyScope,
  call: { name: string; orderId: string; actionId?: string },
  command: Command<Body, Reply>,
  body: Body & { expected_version?: number },
): Promise<Reply | Refusal> {
  const identity = [call.orderId, call.name, { ...body, expected_version: undefined }];
  return once(context, { caller_id: scope.company_id, id: call.actionId, identity }, async (tx) => {
    const locked = await lockAtVersion(tx, scope, call.orderId, body.expected_version);
    if (locked instanceof Refusal) return locked;
    const save: Desk['save'] = async (change) => ({
      order: await saveDispatchChange(context, tx, scope, locked, change),
    });
    const now = toIso(context.clock.now());
    return command({ context, tx, scope, order: locked.order, now, save }, body);
  });
}

function hasEnded({ status }: Order): boolean {
  return status === 'settled' || status === 'cancelled';
}

function assignment({ order, now }: Desk, technician_id: string | null, edits = {}): OrderChange {
  return {
    type: 'assign',
    payload: { ...edits, technician_id },
    changes: { ...edits, ...UNTOUCHED, technician_id, assigned_at: technician_id && now },
    marks: { assigned_version: order.version + 1, last_step_at: now },
  };
}

/** A patch that changes nothing makes no version, so saving a form untouched disturbs nobody. */
export const edit: Command<OrderPatch> = async (desk, patch) => {
  const { tx, scope, order } = desk;
  if (hasEnded(order)) return illegalFor(order);
  const { customer_name, customer_phone, address, fault, appointment_at, number } = patch;
  // The old point would send the technician to the old address.
  const place = placeFrom(patch, address && address !== order.address ? NOWHERE : order);
  const fields = { customer_name, customer_phone, address, fault, appointment_at, number };
  const edits = differences(order, { ...fields, ...place });
  const { technician_id } = differences(order, { technician_id: patch.technician_id });
  const refusal =
    (await checkNumber(tx, scope, edits.number)) ?? (await checkAssignee(tx, scope, technician_id));
  if (refusal) return refusal;
  if (technician_id !== undefined) return desk.save(assignment(desk, technician_id, edits));
  if (Object.keys(edits).length === 0) return { order };
  return desk.save({ type: 'edit', payload: edits, changes: edits });
};

/** Giving an order to whoever has it changes nothing, unless they had declined it. */
export const assign: Command<{ technician_id: string | null }> = async (
  desk,
  { technician_id },
) => {
  const { tx, scope, order } = desk;
  if (hasEnded(order)) return illegalFor(order);
  if (technician_id === order.technician_id && order.status !== 'declined') return { order };
  return (
    (await checkAssignee(tx, scope, technician_id)) ?? desk.save(assignment(desk, technician_id))
  );
};

export const cancel: Command<{ reason?: string | null }> = async ({ order, now, save }, body) => {
  if (hasEnded(order)) return illegalFor(order);
  const reason = body.reason || null;
  return save({
    type: 'cancel',
    payload: { reason },
    changes: {
      status: 'cancelled',
      cancelled_at: now,
      cancel_reason: reason,
      open_note: null,
      // It left the lists of whoever declined it, and must not come back to them as done.
      technician_id: order.status === 'declined' ? null : order.technician_id,
    },
  });
};

export const collect: Command<Collection> = async ({ tx, order, now, save }, body) => {
  if (!isOutstanding(order)) return illegalFor(order);
  const { payment_method, payment_channel } = body;
  await addCollection(tx, order.id, body, now, null);
  return save({
    type: 'collect',
    payload: { payment_method, payment_channel },
    changes: {
      collected_at: now,
      collected_by: 'dispatch',
      collected_method: payment_method,
      collected_channel: payment_channel,
    },
  });
};

export const correct: Command<{ total_cents: number; reason: string }> = async (desk, body) => {
  const { tx, order, now, save } = desk;
  const { total_cents, reason } = body;
  if (order.status !== 'settled') return illegalFor(order);
  if (total_cents === order.total_cents) return { order };
  await tx.db
    .insertInto('settlement_correction')
    .values({
      order_id: order.id,
      version: order.version + 1,
      total_cents,
      reason,
      created_at: now,
    })
    .execute();
  const payload = { total_cents, previous_total_cents: order.total_cents, reason };
  return save({ type: 'correct', payload, changes: { total_cents } });
};

export const markNoteRead: Command<object> = async ({ order, save }) =>
  order.open_note
    ? save({ type: 'note_read', payload: {}, changes: { open_note: null } })
    : { order };

function followedUp(next: Order | null): OrderChange {
  const payload = { order_id: next?.id ?? null, number: next?.number ?? null };
  return { type: 'follow_up', payload, changes: { needs_follow_up: false } };
}

export const dismissFollowUp: Command<object> = async ({ order, save }) =>
  order.needs_follow_up ? save(followedUp(null)) : { order };

/** Also for a settled order that asked for none: customers call back. */
export const bookFollowUp: Command<FollowUp, { order: Order; follow_up: Order }> = async (
  { context, tx, scope, order, save },
  { appointment_at, technician_id, fault = order.fault },
) => {
  if (order.status !== 'settled') return illegalFor(order);
  const fields = { ...order, number: undefined, appointment_at, technician_id, fault };
  const created = await createOrder(context, tx, scope, fields, order.id);
  if (created instanceof Refusal) return created;
  return { ...(await save(followedUp(created.order))), follow_up: created.order };
};
