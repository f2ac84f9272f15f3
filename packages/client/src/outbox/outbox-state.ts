import { isUnfinished } from '@field-repair/core';
import type { Edit } from '../stored/edit.ts';
import type { Snapshot } from '../stored/tables.ts';
import type { Attention } from './attention.ts';
import { inQueueOrder, type ActionItem } from './outbox-item.ts';

export interface OutboxState {
  /** Waiting to be sent, oldest first. */
  actions: readonly ActionItem[];
  ping_count: number;
  /** Newest first. A stopped settlement is on its way while `actions` holds its step's id. */
  attention: readonly Attention[];
  /** Stored work that is damaged or from a newer app. It is never sent, and blocks nothing. */
  unreadable: readonly { key: string; text: string }[];
  /** By item: how far the photo now on its way has got, from 0 to 1. */
  uploading: Readonly<Record<string, number | null>>;
}

export function outboxStateOf(data: Snapshot): Omit<OutboxState, 'uploading'> {
  const actions = inQueueOrder(data.outbox).filter((item) => item.kind !== 'ping');
  return {
    actions,
    ping_count: data.outbox.size - actions.length,
    attention: [...data.attention.values()].sort(
      (a, b) => Date.parse(b.stopped_at) - Date.parse(a.stopped_at),
    ),
    unreadable: Array.from(data.unreadable, ([key, text]) => ({ key, text })),
  };
}

/** Takes an entry or an unreadable item off Needs attention. An unapplied settlement still goes. */
export function dismiss(edit: Edit, idOrKey: string): void {
  const entry = edit.data.attention.get(idOrKey);
  edit.remove('attention', idOrKey);
  edit.removeUnreadable(idOrKey);
  if (!entry?.order || entry.reason === 'settlement_undelivered') return;
  // The draft of a settlement that goes to dispatch is needed only if it can be submitted again.
  const order = edit.data.order.get(entry.order.id);
  const usable = order && (order.status === 'assigned' || isUnfinished(order));
  const submitted = entry.steps.some(({ type }) => type === 'settle');
  if (submitted && !usable) edit.remove('draft', entry.order.id);
}
