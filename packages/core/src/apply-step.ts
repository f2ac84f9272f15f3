import { totalCents } from './bill.ts';
import { checkEstimate } from './estimate.ts';
import type { Fault } from './faults.ts';
import { isOutstanding, isUnfinished } from './order-state.ts';
import type { Order } from './wire/order.ts';
import type { Step, StepType } from './wire/step.ts';

export type StepResult =
  | { ok: true; order: Order }
  | { ok: false; code: 'illegal_transition' }
  | { ok: false; code: 'invalid'; fault: Fault };

const allowedWhen: Record<StepType, (order: Order) => boolean> = {
  accept: (order) => order.status === 'assigned',
  decline: (order) => order.status === 'assigned',
  start: (order) => order.status === 'accepted',
  estimate: isUnfinished,
  note: isUnfinished,
  settle: (order) => order.status === 'in_progress',
  collect: isOutstanding,
};

export function canTake(order: Order, type: StepType): boolean {
  return allowedWhen[type](order);
}

/** The fields that a step sets, whether or not the order allows it. */
export function changesOf(step: Step, at: string): Partial<Order> {
  switch (step.type) {
    case 'accept':
      return { status: 'accepted', accepted_at: at, ...step.payload };
    case 'decline':
      return { status: 'declined', decline_reason: step.payload.reason };
    case 'start':
      return { status: 'in_progress', started_at: at };
    case 'estimate':
      return step.payload;
    case 'note':
      return { open_note: { ...step.payload, at } };
    case 'settle':
      return {
        status: 'settled',
        settled_at: at,
        total_cents: totalCents(step.payload.items),
        payment_method: step.payload.payment_method,
        payment_channel: step.payload.payment_channel,
        needs_follow_up: step.payload.needs_follow_up,
        open_note: null,
      };
    case 'collect':
      return {
        collected_at: at,
        collected_by: 'technician',
        collected_method: step.payload.payment_method,
        collected_channel: step.payload.payment_channel,
      };
  }
}

/**
 * The one rule book for a technician's steps. The server runs it in a transaction, with `at`
 * clamped to what is possible; the phone runs it to show what is still queued.
 */
export function applyStep(order: Order, step: Step, at: string = step.occurred_at): StepResult {
  if (!canTake(order, step.type)) return { ok: false, code: 'illegal_transition' };
  if (step.type === 'accept' || step.type === 'estimate') {
    const doneAt = Date.parse(step.payload.estimated_done_at);
    const fault = checkEstimate(doneAt, Date.parse(step.occurred_at));
    if (fault) return { ok: false, code: 'invalid', fault };
  }
  const stamp = { version: order.version + 1, last_action_id: step.id, updated_at: at };
  return { ok: true, order: { ...order, ...changesOf(step, at), ...stamp } };
}
