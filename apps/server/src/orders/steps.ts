import {
  applyStep,
  faultMessages,
  toIso,
  type Order,
  type Step,
  type transitionBodySchema,
} from '@field-repair/core';
import type * as z from 'zod';
import type { Context, TechnicianScope } from '../context.ts';
import type { Tx } from '../db/database.ts';
import { once } from '../once.ts';
import { notFound, Refusal, refuseField } from '../refusal.ts';
import { addCollection } from '../settlements/settlement.ts';
import { lockOrder, type OrderScope, type StoredOrder } from './queries.ts';
import { saveChange, type OrderChange } from './save.ts';

export function illegalFor(order: Order): Refusal {
  return new Refusal('illegal_transition', { order, detail: `The order is ${order.status}` });
}

/** Checks ownership, then the version. */
export async function lockAtVersion(
  tx: Tx,
  scope: OrderScope,
  id: string,
  expectedVersion: number | undefined,
): Promise<StoredOrder | Refusal> {
  const locked = await lockOrder(tx, scope, id);
  if (!locked) return notFound;
  const isStale = expectedVersion !== undefined && expectedVersion !== locked.order.version;
  return isStale ? new Refusal('version_conflict', { order: locked.order }) : locked;
}

export function clampTime(time: string, earliest: string, now: string): string {
  const past = time < now ? time : now;
  return past > earliest ? past : earliest;
}

/** What the rule book makes of a step, at its tap's time as far as that is possible. */
export function changeFor(
  { order, marks }: StoredOrder,
  step: Step,
  now: string,
): (OrderChange & { at: string }) | Refusal {
  const at = clampTime(step.occurred_at, marks.last_step_at, now);
  const result = applyStep(order, step, at);
  if (result.ok) {
    const { type, payload } = step;
    return { type, payload, at, changes: result.order, marks: { last_step_at: at } };
  }
  return result.code === 'invalid'
    ? refuseField('payload.estimated_done_at', faultMessages[result.fault])
    : illegalFor(order);
}

export function takeStep(
  context: Context,
  scope: TechnicianScope,
  orderId: string,
  { expected_version, occurred_at, ...transition }: z.infer<typeof transitionBodySchema>,
  id: string = context.ids.uuid(),
): Promise<{ order: Order } | Refusal> {
  const identity = [orderId, transition.type, transition.payload];
  return once(context, { caller_id: scope.technician_id, id, identity }, async (tx) => {
    const locked = await lockAtVersion(tx, scope, orderId, expected_version);
    if (locked instanceof Refusal) return locked;
    const now = toIso(context.clock.now());
    const change = changeFor(locked, { id, occurred_at: occurred_at ?? now, ...transition }, now);
    if (change instanceof Refusal) return change;
    if (transition.type === 'collect') {
      await addCollection(tx, orderId, transition.payload, change.at, scope.technician_id);
    }
    return { order: await saveChange(context, tx, scope, locked, change) };
  });
}
