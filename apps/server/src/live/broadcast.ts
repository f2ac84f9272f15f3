import type { LiveMessage } from '@field-repair/core';
import type { ConsoleMessage } from '@field-repair/core/console';
import type { Context } from '../context.ts';
import type { Change } from '../db/changes.ts';
import { positionsOf } from '../location/queries.ts';
import { findOrder } from '../orders/queries.ts';
import { listUnapplied } from '../settlements/unapplied.ts';
import { techniciansOf } from '../technicians/queries.ts';
import { CLOSE_RECONNECT, type Seat, type Seats } from './seats.ts';

export type News = Extract<Change, { company_id: string }>;

function tell(seats: Iterable<Seat>, message: LiveMessage | ConsoleMessage): void {
  let text: string | undefined;
  for (const seat of seats) seat.send((text ??= JSON.stringify(message)));
}

/** Loads what changed and tells the sockets that may know of it. */
export function createBroadcast(
  { database: { db, expressDb }, log }: Context,
  seats: Seats,
): { send: (news: News) => void; idle: () => Promise<void> } {
  /** News of one thing goes out in order, so `order_removed` never overtakes a later assignment. */
  const lanes = new Map<string, Promise<void>>();

  function audienceOf(news: News): Seat[] {
    const ids =
      news.kind === 'order' ? news.technician_ids : news.kind === 'technician' ? [news.id] : [];
    return [
      ...seats.of('desks', news.company_id),
      ...(news.kind === 'company' ? seats.of('phones', news.company_id) : []),
      ...ids.flatMap((id) => [...seats.of('technician', id)]),
    ];
  }

  async function deliver(news: News): Promise<void> {
    const { company_id } = news;
    switch (news.kind) {
      case 'company':
        return tell(audienceOf(news), { type: 'company_changed' });
      case 'technician': {
        const technician = await techniciansOf(db, news)
          .where('id', '=', news.id)
          .executeTakeFirstOrThrow();
        return tell(audienceOf(news), { type: 'technician', technician });
      }
      case 'positions': {
        const positions = await positionsOf(db, news, news.technician_ids);
        return tell(positions.length > 0 ? audienceOf(news) : [], { type: 'positions', positions });
      }
      case 'unapplied_settlement': {
        const [settlement] = await listUnapplied(db, news, news.id);
        return settlement && tell(audienceOf(news), { type: 'unapplied_settlement', settlement });
      }
      case 'order': {
        const order = (await findOrder(expressDb, { company_id }, news.id))?.order;
        if (!order) return;
        const holder = order.status === 'declined' ? null : order.technician_id;
        const mayRead = ({ caller }: Seat): boolean =>
          !('technician_id' in caller) || caller.technician_id === holder;
        const audience = audienceOf(news);
        tell(audience.filter(mayRead), { type: 'order', order });
        return tell(
          audience.filter((seat) => !mayRead(seat)),
          { type: 'order_removed', id: order.id },
        );
      }
    }
  }

  return {
    send(news) {
      if (audienceOf(news).length === 0) return;
      const lane = 'id' in news ? news.id : `${news.kind} ${news.company_id}`;
      const sent: Promise<void> = (lanes.get(lane) ?? Promise.resolve())
        .then(() => deliver(news))
        .catch((err: unknown) => {
          log.warn({ err }, 'a live update could not be loaded');
          for (const seat of audienceOf(news)) seat.close(CLOSE_RECONNECT);
        })
        .finally(() => lanes.get(lane) === sent && lanes.delete(lane));
      lanes.set(lane, sent);
    },
    async idle() {
      while (lanes.size > 0) await Promise.all(lanes.values());
    },
  };
}
