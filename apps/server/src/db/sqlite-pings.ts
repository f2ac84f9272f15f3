import type { Ping } from '@field-repair/core';
import type Sqlite from 'better-sqlite3';
import { ONLY_IF_NEWER, wasOnDuty, type PingBatch, type PingOutcome } from './ping-batch.ts';

export function sqlitePingWriter(
  file: Sqlite.Database,
): (group: PingBatch[], receivedAt: string) => PingOutcome[] {
  const insert = file.prepare(`
    insert into location_ping
      (technician_id, lat, lng, accuracy_m, recorded_at, received_at, battery_pct)
    select id, ?, ?, ?, ?, ?, ? from technician where id = ? and ${wasOnDuty('?')}
    on conflict do nothing`);
  const move = file.prepare(`
    insert into technician_position (technician_id, lat, lng, accuracy_m, recorded_at)
    values (?, ?, ?, ?, ?) ${ONLY_IF_NEWER}`);
  const state = file.prepare<[string], { on_duty: number; orders_stamp: number }>(
    'select on_duty, orders_stamp from technician where id = ?',
  );

  function store({ technician_id: id, pings }: PingBatch, receivedAt: string): PingOutcome[] {
    let accepted = 0;
    let newest: Ping | undefined;
    for (const ping of pings) {
      const { lat, lng, accuracy_m, recorded_at: at, battery_pct = null } = ping;
      if (!insert.run(lat, lng, accuracy_m, at, receivedAt, battery_pct, id, at, at).changes)
        continue;
      accepted += 1;
      if (!newest || at > newest.recorded_at) newest = ping;
    }
    if (newest) move.run(id, newest.lat, newest.lng, newest.accuracy_m, newest.recorded_at);
    return state
      .all(id)
      .map((row) => ({ ...row, technician_id: id, accepted, on_duty: row.on_duty === 1 }));
  }

  const storeAll = file.transaction((group: PingBatch[], receivedAt: string) =>
    group.flatMap((batch) => store(batch, receivedAt)),
  );
  return (group, receivedAt) => storeAll.immediate(group, receivedAt);
}
