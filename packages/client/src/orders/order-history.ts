import type { EventType, Order, OwnOrderDetail, Settlement, Step } from '@field-repair/core';
import type { OrderView } from './order-views.ts';

/** A settlement as the screens show it, sent or not. Its totals and payment are on the order. */
export interface Bill extends Pick<Settlement, 'items' | 'notes' | 'signature' | 'corrections'> {
  photo_count: number;
}

export interface Happening {
  type: EventType;
  payload: Record<string, unknown>;
  at: string;
}

export interface OrderHistory {
  /** As last fetched; null when only this phone's own steps are known. */
  order: Order | null;
  events: Happening[];
  bill: Bill | null;
  earlier_visits: Order[];
}

export function historyFrom(detail: OwnOrderDetail): OrderHistory {
  const { order, events, settlement, earlier_visits } = detail;
  const bill = settlement && {
    items: settlement.items,
    notes: settlement.notes,
    signature: settlement.signature,
    corrections: settlement.corrections,
    photo_count: settlement.photos.length,
  };
  const happenings = events.map(({ type, payload, at }) => ({ type, payload, at }));
  return { order, events: happenings, bill, earlier_visits };
}

const NO_HISTORY: OrderHistory = { order: null, events: [], bill: null, earlier_visits: [] };

export function withStep(known: OrderHistory | undefined, step: Step): OrderHistory {
  const history = known ?? NO_HISTORY;
  if (step.type === 'settle') {
    const { items, notes, signature, photo_ids } = step.payload;
    const bill = { items, notes, signature, corrections: [], photo_count: photo_ids.length };
    return { ...history, bill };
  }
  const event = { type: step.type, payload: step.payload, at: step.occurred_at };
  return { ...history, events: [...history.events, event] };
}

export function billOf(order: OrderView, history: OrderHistory | undefined): Bill | null {
  const queued = order.queued.find(({ body }) => body.type === 'settle');
  if (order.status !== 'settled') return null;
  return history?.bill ?? (queued ? withStep(history, queued.body).bill : null);
}

export interface TimelineEntry extends Happening {
  pending: boolean;
}

const milestones = {
  assign: 'assigned_at',
  accept: 'accepted_at',
  start: 'started_at',
  settle: 'settled_at',
  collect: 'collected_at',
  cancel: 'cancelled_at',
} as const satisfies Partial<Record<EventType, keyof Order>>;

/** Oldest first. The order itself holds the milestones, so they show with no history at hand. */
export function timelineOf(order: OrderView, history: OrderHistory | undefined): TimelineEntry[] {
  const events = history?.events ?? [];
  const reached = Object.entries(milestones).flatMap(([type, field]) => {
    const at = order.confirmed[field];
    const payload = events.filter((event) => event.type === type).pop()?.payload ?? {};
    return at ? [{ type: type as EventType, payload, at }] : [];
  });
  const confirmed = [...reached, ...events.filter(({ type }) => !(type in milestones))]
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .map((event) => ({ ...event, pending: false }));
  const queued = order.queued.map(({ body: { type, payload, occurred_at } }) => {
    return { type, payload, at: occurred_at, pending: true };
  });
  return [...confirmed, ...queued];
}
