import type Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { ONLY_IF_NEWER, wasOnDuty, type PingBatch, type PingOutcome } from './ping-batch.ts';

export function sqlitePingWriter(
  file: Sqlite.Database,
): (group: PingBatch[], receivedAt: string) => PingOutcome[] {
  // One statement for each size of batch. A failure undoes the whole transaction, so `or fail`
  // spares each a journal of its own.
  const inserts = new LRUCache<number, Sqlite.Statement>({
    max: 100,
    memoMethod: (size) =>
      file.prepare(`
        insert or fail into location_ping
          (technician_id, received_at, lat, lng, accuracy_m, recorded_at, battery_pct)
        select id, ?, ping.*
        from technician cross join (values ${Array(size).fill('(?, ?, ?, ?, ?)').join()}) ping
        where id = ? and ${wasOnDuty('ping.column4')}
        on conflict do nothing`),
  });
  const move = file.prepare(`
    insert into technician_position (technician_id, lat, lng, accuracy_m, recorded_at)
    select technician_id, lat, lng, accuracy_m, recorded_at from location_ping
    where technician_id = ? order by recorded_at desc limit 1 ${ONLY_IF_NEWER}`);
  const state = file.prepare<[string], { on_duty: number; orders_stamp: number }>(
    'select on_duty, orders_stamp from technician where id = ?',
  );

  function store({ technician_id, pings }: PingBatch, receivedAt: string): PingOutcome[] {
    const values: unknown[] = [];
    for (const { lat, lng, accuracy_m, recorded_at, battery_pct = null } of pings) {
      values.push(lat, lng, accuracy_m, recorded_at, battery_pct);
    }
    const accepted =
      pings.length && inserts.memo(pings.length).run(receivedAt, ...values, technician_id).changes;
    if (accepted > 0) move.run(technician_id);
    return state.all(technician_id).map(({ on_duty, orders_stamp }) => ({
      technician_id,
      accepted,
      on_duty: on_duty === 1,
      orders_stamp,
    }));
  }

  const storeAll = file.transaction((group: PingBatch[], receivedAt: string) =>
    group.flatMap((batch) => store(batch, receivedAt)),
  );
  return (group, receivedAt) => storeAll.immediate(group, receivedAt);
}
