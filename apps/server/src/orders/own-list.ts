import { ordersTag, tabOf, toIso, type Order } from '@field-repair/core';
import { LRUCache } from 'lru-cache';
import type { Context, TechnicianScope } from '../context.ts';
import { Content } from '../http/routes.ts';
import { inScope, ordersOf } from './queries.ts';

const CACHED_CHARACTERS = 8_000_000;

type Rendered = Pick<Order, 'id' | 'version' | 'status' | 'settled_at' | 'cancelled_at'> & {
  /** Sorts the list. */
  appointment_at: string;
  json: string;
};

function render(order: Order): Rendered {
  const { id, version, status, settled_at, cancelled_at, appointment_at } = order;
  const json = JSON.stringify(order);
  return { id, version, status, settled_at, cancelled_at, appointment_at, json };
}

/**
 * GET /orders. The database is always asked which orders the caller has, at which versions. An
 * order at a version never changes, so only those not seen before are loaded and serialised.
 */
export function createOwnList({
  database: { db, store },
  clock,
}: Context): (scope: TechnicianScope, ifNoneMatch: string | undefined) => Promise<Content> {
  const cache = new LRUCache<string, Rendered>({
    maxSize: CACHED_CHARACTERS,
    sizeCalculation: ({ json }) => json.length,
  });

  return async (scope, ifNoneMatch) => {
    const now = clock.now();
    const isKept = ['kept_until', '>=', toIso(now)] as const;
    const held = await db
      .selectFrom('work_order')
      .select(['id', 'version'])
      .where(inScope(scope))
      .where(...isKept)
      .execute();
    const etag = ordersTag(store.store_epoch, held);
    if (ifNoneMatch?.includes(etag.slice('W/'.length)))
      return new Content(undefined, { etag }, 304);

    let orders = held.flatMap(({ id, version }) => {
      const known = cache.get(id);
      return known?.version === version ? known : [];
    });
    if (orders.length < held.length) {
      const loaded = await ordersOf(db, scope)
        .where(...isKept)
        .execute();
      orders = loaded.map(render);
      for (const order of orders) cache.set(order.id, order);
    }
    orders.sort((a, b) => (a.appointment_at + a.id < b.appointment_at + b.id ? -1 : 1));

    const listed: string[] = [];
    const earlier: string[] = [];
    for (const order of orders) (tabOf(order, now) ? listed : earlier).push(order.json);
    const epoch = JSON.stringify(store.store_epoch);
    return new Content(
      `{"orders":[${listed.join()}],"earlier_bills":[${earlier.join()}],"store_epoch":${epoch}}`,
      { etag: ordersTag(store.store_epoch, orders), 'content-type': 'application/json' },
    );
  };
}
