import { toIso, type Order, type Settlement, type settlementBodySchema } from '@field-repair/core';
import type * as z from 'zod';
import type { Context, TechnicianScope } from '../context.ts';
import { once } from '../once.ts';
import { saveChange } from '../orders/save.ts';
import { changeFor, lockAtVersion } from '../orders/steps.ts';
import { Refusal } from '../refusal.ts';
import { addSettlement, billOf, settlePayload } from './settlement.ts';
import { claimPhotos } from './staging.ts';

/** Files are copied only by a request that holds the order and has passed every check. */
export async function settle(
  context: Context,
  scope: TechnicianScope,
  order_id: string,
  { expected_version, occurred_at, ...payload }: z.infer<typeof settlementBodySchema>,
  id: string = context.ids.uuid(),
): Promise<{ order: Order; settlement: Settlement } | Refusal> {
  const claim = claimPhotos(context, scope, order_id, payload.photo_ids);
  const action = { caller_id: scope.technician_id, id, identity: [order_id, 'settle', payload] };
  const result = await once(context, action, async (tx) => {
    const locked = await lockAtVersion(tx, scope, order_id, expected_version);
    if (locked instanceof Refusal) return locked;
    const now = toIso(context.clock.now());
    const step = { type: 'settle' as const, payload, id, occurred_at: occurred_at ?? now };
    const change = changeFor(locked, step, now);
    if (change instanceof Refusal) return change;
    const photos = await claim.take(tx, () => `settlements/${order_id}`);
    if (photos instanceof Refusal) return photos;

    const bill = billOf(payload, {
      id: context.ids.uuid(),
      order_id,
      created_at: change.at,
      photos,
    });
    await addSettlement(tx, bill, scope.technician_id, now);
    const event = { ...change, payload: settlePayload(bill) };
    const order = await saveChange(context, tx, scope, locked, event);
    return { order, settlement: { ...bill, corrections: [] } };
  });
  await claim.release();
  return result;
}
