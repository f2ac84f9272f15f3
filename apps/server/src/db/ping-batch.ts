import type { Ping } from '@field-repair/core';

/** One request's well-formed pings. A group holds at most one batch for each technician. */
export interface PingBatch {
  technician_id: string;
  pings: Ping[];
}

export interface PingOutcome {
  technician_id: string;
  accepted: number;
  on_duty: boolean;
  orders_stamp: number;
}

/**
 * In one durable commit: stores the pings that are new and were recorded on duty, and moves each
 * technician's position forward. Gives one outcome for each batch, in any order.
 */
export type StorePings = (group: PingBatch[], receivedAt: string) => Promise<PingOutcome[]>;

/** SQL for "the row named `technician` was on duty at `time`". Most pings need no look at history. */
export function wasOnDuty(time: string): string {
  return `case when ${time} >= technician.duty_changed_at then technician.on_duty else (
    select duty.on_duty from duty_change duty
    where duty.technician_id = technician.id and duty.at <= ${time}
    order by duty.at desc, duty.id desc limit 1
  ) end`;
}

export const ONLY_IF_NEWER = `on conflict (technician_id) do update set
  lat = excluded.lat, lng = excluded.lng,
  accuracy_m = excluded.accuracy_m, recorded_at = excluded.recorded_at
  where excluded.recorded_at > technician_position.recorded_at`;
