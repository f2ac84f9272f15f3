import type { Ping } from '@field-repair/core';
import { CompiledQuery } from 'kysely';
import type { Db } from './database.ts';
import { ONLY_IF_NEWER, wasOnDuty, type PingOutcome, type StorePings } from './ping-batch.ts';

// Rows are written in key order, so two groups that share technicians cannot deadlock.
const STORE_PINGS = `
with sender as materialized (
  select technician.*, place from unnest($1::uuid[]) with ordinality given (id, place),
  lateral (
    select id, on_duty, duty_changed_at, orders_stamp from technician where id = given.id offset 0
  ) technician
), stored as (
  insert into location_ping
    (technician_id, lat, lng, accuracy_m, recorded_at, battery_pct, received_at)
  select technician.id, lat, lng, accuracy_m, recorded_at, battery_pct, $8::timestamptz
  from unnest($2::int8[], $3::float8[], $4::float8[], $5::float4[], $6::timestamptz[], $7::int[])
    ping (place, lat, lng, accuracy_m, recorded_at, battery_pct)
  join sender technician using (place)
  where ${wasOnDuty('ping.recorded_at')}
  order by technician.id, recorded_at
  on conflict do nothing
  returning technician_id, lat, lng, accuracy_m, recorded_at
), moved as (
  insert into technician_position (technician_id, lat, lng, accuracy_m, recorded_at)
  select distinct on (technician_id) * from stored order by technician_id, recorded_at desc
  ${ONLY_IF_NEWER}
)
select id as technician_id, on_duty, orders_stamp, coalesce(accepted, 0) as accepted
from sender left join (
  select technician_id as id, count(*) as accepted from stored group by 1
) counts using (id)`;

/** Every value here is a checked number, time or UUID, so none needs quoting. */
function arrayOf(values: (string | number)[]): string {
  return `{${values.join()}}`;
}

export function postgresPingWriter(db: Db): StorePings {
  return async (group, receivedAt) => {
    const pings: Ping[] = [];
    const places: number[] = [];
    group.forEach((batch, index) => {
      for (const ping of batch.pings) {
        pings.push(ping);
        places.push(index + 1);
      }
    });
    const query = CompiledQuery.raw(STORE_PINGS, [
      arrayOf(group.map((batch) => batch.technician_id)),
      arrayOf(places),
      arrayOf(pings.map((ping) => ping.lat)),
      arrayOf(pings.map((ping) => ping.lng)),
      arrayOf(pings.map((ping) => ping.accuracy_m)),
      arrayOf(pings.map((ping) => ping.recorded_at)),
      arrayOf(pings.map((ping) => ping.battery_pct ?? 'null')),
      receivedAt,
    ]);
    return (await db.executeQuery<PingOutcome>(query)).rows;
  };
}
