import { changesOf, toIso, type Order, type unappliedBodySchema } from '@field-repair/core';
import type { UnappliedSettlement } from '@field-repair/core/console';
import type * as z from 'zod';
import type { CompanyScope, Context, TechnicianScope } from '../context.ts';
import type { Db, Tx } from '../db/database.ts';
import { once } from '../once.ts';
import { UNTOUCHED } from '../orders/create.ts';
import { firstAssignedAt, lockOrder, orderColumns, type StoredOrder } from '../orders/queries.ts';
import { saveDispatchChange } from '../orders/save.ts';
import { clampTime, illegalFor } from '../orders/steps.ts';
import { notFound, Refusal } from '../refusal.ts';
import {
  addPhotoRows,
  addSettlement,
  billColumns,
  billOf,
  billRow,
  photoColumns,
  settlePayload,
} from './settlement.ts';
import { claimPhotos, copyPhotos } from './staging.ts';

/** Far more than a desk would leave waiting. The rest show as these are decided. */
const LISTED = 500;

/** Keeps a bill whose order had moved on. It counts in no figure, and tells its sender nothing. */
export async function sendUnapplied(
  context: Context,
  scope: TechnicianScope,
  order_id: string,
  { occurred_at, ...input }: z.infer<typeof unappliedBodySchema>,
  actionId?: string,
): Promise<{ id: string } | Refusal> {
  const { company_id, technician_id } = scope;
  const claim = claimPhotos(context, scope, order_id, input.photo_ids);
  const identity = [order_id, 'unapplied', input];
  const result = await once(
    context,
    { caller_id: technician_id, id: actionId, identity },
    async (tx) => {
      const assignedAt = await firstAssignedAt(tx.db, scope, order_id);
      if (!assignedAt) return notFound;
      await lockOrder(tx, { company_id }, order_id);
      const photos = await claim.take(tx, (uploads) => `unapplied/${uploads}`);
      if (photos instanceof Refusal) return photos;

      const id = context.ids.uuid();
      const now = toIso(context.clock.now());
      const created_at = clampTime(occurred_at ?? now, assignedAt, now);
      const bill = billOf(input, { id, order_id, created_at, photos });
      await tx.db
        .insertInto('unapplied_settlement')
        .values({ ...billRow(bill, technician_id, now), company_id, state: 'waiting' })
        .execute();
      await addPhotoRows(tx, 'unapplied_photo', bill);
      tx.announce({ kind: 'unapplied_settlement', company_id, id });
      return { id };
    },
  );
  await claim.release();
  return result;
}

/** The one with this id, in any state; or all that wait, oldest first. */
export async function listUnapplied(
  db: Db,
  { company_id }: { company_id: string },
  id?: string,
): Promise<UnappliedSettlement[]> {
  const bills = await db
    .selectFrom('unapplied_settlement')
    .select([...billColumns, 'technician_id', 'received_at', 'state'])
    .where('company_id', '=', company_id)
    .where((eb) => (id ? eb('id', '=', id) : eb('state', '=', 'waiting')))
    .orderBy('received_at')
    .limit(LISTED)
    .execute();
  if (bills.length === 0) return [];
  const photos = await db
    .selectFrom('unapplied_photo')
    .select([...photoColumns, 'settlement_id'])
    .where(
      'settlement_id',
      'in',
      bills.map((bill) => bill.id),
    )
    .orderBy('position')
    .execute();
  // The bills are the company's. Saying so again would lead SQLite through all of its orders.
  const orders = await db
    .selectFrom('work_order')
    .select(orderColumns)
    .where(
      'id',
      'in',
      bills.map((bill) => bill.order_id),
    )
    .execute();
  return bills.flatMap((bill) => {
    const own = photos.flatMap(({ settlement_id, ...photo }) =>
      settlement_id === bill.id ? photo : [],
    );
    const order = orders.find((order) => order.id === bill.order_id);
    return order ? { ...bill, photos: own, order } : [];
  });
}

/** Settles the order for the bill's sender, at the time of their tap. */
async function apply(
  context: Context,
  tx: Tx,
  scope: CompanyScope,
  locked: StoredOrder,
  { order, state, received_at, technician_id, ...sent }: UnappliedSettlement,
): Promise<Order | Refusal> {
  if (order.status === 'settled') return illegalFor(order);
  const copies = await copyPhotos(context, sent.photos, `settlements/${order.id}`);
  const bill = { ...sent, photos: copies.filter((copy) => copy !== null) };
  await addSettlement(tx, bill, technician_id, toIso(context.clock.now()));

  const at = bill.created_at;
  // The steps on the order count only if they are the sender's own, from before this bill.
  const isSameVisit =
    order.technician_id === technician_id && (order.started_at ?? order.accepted_at ?? at) <= at;
  const assigned_at = await firstAssignedAt(tx.db, { technician_id }, order.id);
  const step = { id: bill.id, occurred_at: at, payload: { ...bill, photo_ids: [] } };
  return saveDispatchChange(context, tx, scope, locked, {
    type: 'settle',
    at,
    payload: settlePayload(bill),
    changes: {
      ...(isSameVisit ? {} : { ...UNTOUCHED, technician_id, assigned_at }),
      ...changesOf({ type: 'settle', ...step }, at),
      decline_reason: null,
      cancel_reason: null,
      cancelled_at: null,
    },
    marks: { last_step_at: at, ...(isSameVisit ? {} : { assigned_version: order.version + 1 }) },
  });
}

/** Repeating a decision changes nothing; reversing one is refused. */
export function decideUnapplied(
  context: Context,
  scope: CompanyScope,
  id: string,
  state: 'applied' | 'dismissed',
): Promise<{ settlement: UnappliedSettlement; order: Order } | Refusal> {
  const { company_id } = scope;
  return context.database.transact(async (tx) => {
    const [seen] = await listUnapplied(tx.db, scope, id);
    const locked = seen && (await lockOrder(tx, { company_id }, seen.order_id));
    // Decisions are made under the order's lock, so only now is the state sure.
    const [sent] = await listUnapplied(tx.db, scope, id);
    if (!locked || !sent) return notFound;
    if (sent.state === state) return { settlement: sent, order: sent.order };
    if (sent.state !== 'waiting') {
      const detail = `This settlement is ${sent.state} already`;
      return new Refusal('illegal_transition', { order: sent.order, detail });
    }
    const order = state === 'applied' ? await apply(context, tx, scope, locked, sent) : sent.order;
    if (order instanceof Refusal) return order;
    await tx.db.updateTable('unapplied_settlement').set({ state }).where('id', '=', id).execute();
    tx.announce({ kind: 'unapplied_settlement', company_id, id });
    return { settlement: { ...sent, state, order }, order };
  });
}
