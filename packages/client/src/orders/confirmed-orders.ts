import type { Order } from '@field-repair/core';
import { stepsOf } from '../outbox/outbox-item.ts';
import type { Edit } from '../stored/edit.ts';
import { ONLY, type Snapshot } from '../stored/tables.ts';
import { withStep } from './order-history.ts';

export function forgetOrder(edit: Edit, id: string): void {
  edit.remove('order', id);
  edit.remove('history', id);
}

/** Takes an applied step off the queue. The next one goes on the version that it made. */
export function retireStep(edit: Edit, stepId: string, madeVersion?: number): void {
  const item = edit.data.outbox.get(stepId);
  if (item?.kind !== 'step') return;
  const version = madeVersion ?? item.expected_version + 1;
  edit.remove('outbox', item.id);
  const [next] = stepsOf(edit.data.outbox, item.order_id);
  if (next) edit.put('outbox', next.id, { ...next, expected_version: version });
  if (item.body.type === 'settle') edit.remove('draft', item.order_id);

  const history = edit.data.history.get(item.order_id);
  if (edit.data.order.has(item.order_id) && (history?.order?.version ?? 0) < version) {
    edit.put('history', item.order_id, withStep(history, item.body));
  }
}

/** Takes the server's word that an order is this technician's. An older version never wins. */
export function confirmOrder(edit: Edit, order: Order): void {
  const held = edit.data.order.get(order.id);
  // The socket or a fetch can show a step as applied before that step's own reply arrives.
  if (order.last_action_id) retireStep(edit, order.last_action_id);
  if (held && held.version >= order.version) return;
  if (order.status === 'declined') forgetOrder(edit, order.id);
  else edit.put('order', order.id, order);
}

/** For a reply, which may be old: it must not bring back an order that has since been taken away. */
export function confirmIfHeld(edit: Edit, order: Order): void {
  if (edit.data.order.has(order.id)) confirmOrder(edit, order);
}

/** `asked` is what the phone held when it asked. What has changed since is newer than the list. */
export function confirmList(
  edit: Edit,
  { orders, store_epoch }: { orders: readonly Order[]; store_epoch: string },
  asked: Snapshot,
): void {
  const sameStore = edit.data.listed.get(ONLY)?.store_epoch === store_epoch;
  const restored = !sameStore && edit.data.listed.size > 0;
  if (!sameStore) edit.put('listed', ONLY, { store_epoch });
  // After a restore from backup the server's versions may be lower, and still they are the truth.
  if (restored) for (const id of [...edit.data.order.keys()]) forgetOrder(edit, id);

  const unchanged = (id: string): boolean => edit.data.order.get(id) === asked.order.get(id);
  const listed = new Set(orders.map(({ id }) => id));
  for (const id of [...edit.data.order.keys()]) {
    if (!listed.has(id) && unchanged(id)) forgetOrder(edit, id);
  }
  for (const order of orders) {
    if (restored || unchanged(order.id)) confirmOrder(edit, order);
    else confirmIfHeld(edit, order);
  }
}
