import { toIso, type PingsReply } from '@field-repair/core';
import type { Context } from '../context.ts';
import { UNREACHABLE } from '../network/reply.ts';
import type { Transport } from '../network/transport.ts';
import { deliverDuty, deliverPings } from './deliver-duty.ts';
import { deliverStep } from './deliver-step.ts';
import { deliverUnapplied } from './deliver-unapplied.ts';
import { onceSaved, type Delivery } from './delivery.ts';
import { createLanes, type Lanes } from './lanes.ts';
import { itemsInLane, laneOf, type OutboxItem } from './outbox-item.ts';
import type { ShowProgress } from './photo-uploads.ts';
import { restamped } from './restamp.ts';

export interface SenderEvents {
  showProgress: ShowProgress;
  onPingsReply: (reply: PingsReply) => void;
  /** A step was answered in a way that may leave the phone's orders behind the server's. */
  onOrdersInDoubt: () => void;
}

/** Empties the outbox. Whatever enters it, from any tab, starts on its way by itself. */
export function createSender(context: Context, transport: Transport, events: SenderEvents): Lanes {
  const { ports, local, clock } = context;
  const itemsIn = (lane: string): OutboxItem[] => itemsInLane(local.current().outbox, lane);

  async function deliverHead(items: OutboxItem[], head: OutboxItem): Promise<Delivery> {
    switch (head.kind) {
      case 'ping':
        return deliverPings(context, items, events.onPingsReply);
      case 'duty':
        return deliverDuty(context, head);
      case 'unapplied':
        return deliverUnapplied(context, head, events.showProgress);
      case 'step': {
        const delivery = await deliverStep(context, head, events.showProgress);
        const { outbox, order, attention } = local.current();
        const answered = delivery.ok && outbox.get(head.id)?.kind !== 'step';
        // A repeated request gets its first reply, however much has happened since.
        const doubtful = head.attempts > 0 || attention.has(head.id) || !order.has(head.order_id);
        if (answered && doubtful) events.onOrdersInDoubt();
        return delivery;
      }
    }
  }

  async function deliver(lane: string): Promise<Delivery | null> {
    if (itemsIn(lane).length === 0) return null;
    // The server keeps the first times that it is sent, so they have to be right beforehand.
    if (!(await transport.confirmClock())) return UNREACHABLE;
    // Another tab may have sent some while this one waited for the lane.
    await local.catchUp();
    const items = itemsIn(lane);
    if (!items[0]) return null;
    if (restamped(items, clock).length === 0) return deliverHead(items, items[0]);
    const saved = await local.commit((edit) => {
      for (const item of restamped(itemsInLane(edit.data.outbox, lane), clock)) {
        edit.put('outbox', item.id, item);
      }
    });
    return onceSaved(saved);
  }

  const lanes = createLanes(ports, {
    names: () => new Set(Array.from(local.current().outbox.values(), laneOf)),
    deliver: (lane) => ports.storage.exclusively(`lane/${lane}`, () => deliver(lane)),
    async onWait(lane, waitMs) {
      await local.commit((edit) => {
        const [head] = itemsInLane(edit.data.outbox, lane);
        const next_try_at = toIso(clock.now() + waitMs);
        if (head)
          edit.put('outbox', head.id, { ...head, attempts: head.attempts + 1, next_try_at });
      });
    },
  });

  local.onChange(({ outbox }, before) => {
    if (outbox === before.outbox) return;
    const added = [...outbox.values()].filter(
      (item) => before.outbox.get(item.id)?.kind !== item.kind,
    );
    for (const item of added) if (item.kind !== 'ping') void lanes.startRound(laneOf(item));
    if (added.some(({ kind }) => kind === 'ping')) void lanes.sendDue();
  });
  return lanes;
}
