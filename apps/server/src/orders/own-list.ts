import { ordersTag, tabOf, toIso } from '@field-repair/core';
import type { Context, TechnicianScope } from '../context.ts';
import type { Db } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import { Content } from '../http/routes.ts';

interface Holder {
  technician_id: string;
  now: string;
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the query is the type
const held = (db: Db, { technician_id, now }: Holder) =>
  db
    .selectFrom('work_order')
    .select(['id', 'version'])
    .where('technician_id', '=', technician_id)
    .where('kept_until', '>=', now);

const heldVersions = prepared(held);
const heldDocuments = prepared((db, holder: Holder) =>
  held(db, holder)
    .select(['status', 'settled_at', 'cancelled_at', 'document'])
    .orderBy('appointment_at')
    .orderBy('id'),
);

/** GET /orders. The reply is put together from the stored documents, which are never parsed. */
export async function ownList(
  { database: { db, store }, clock }: Context,
  { technician_id }: TechnicianScope,
  ifNoneMatch: string | undefined,
): Promise<Content> {
  const now = clock.now();
  const holder = { technician_id, now: toIso(now) };
  if (ifNoneMatch) {
    const etag = ordersTag(store.store_epoch, await heldVersions(db, holder));
    if (ifNoneMatch.includes(etag.slice('W/'.length))) return new Content(undefined, { etag }, 304);
  }

  const orders = await heldDocuments(db, holder);
  const listed: string[] = [];
  const earlier: string[] = [];
  for (const order of orders) (tabOf(order, now) ? listed : earlier).push(order.document);
  const epoch = JSON.stringify(store.store_epoch);
  return new Content(
    `{"orders":[${listed.join()}],"earlier_bills":[${earlier.join()}],"store_epoch":${epoch}}`,
    { etag: ordersTag(store.store_epoch, orders), 'content-type': 'application/json' },
  );
}
