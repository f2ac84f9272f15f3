import { MINUTE_MS, type Point } from '@field-repair/core';
import { inQueueOrder } from '../outbox/outbox-item.ts';
import type { LocationAccess } from '../ports.ts';
import { ONLY, type Snapshot } from '../stored/tables.ts';

export interface DutySwitch {
  on_duty: boolean;
  at: string;
  pending: boolean;
}

export interface Duty {
  on_duty: boolean;
  since: string | null;
}

export interface DutyState extends Duty {
  /** Oldest first, alternating. Holds all of today's, and may start earlier. */
  history: readonly DutySwitch[];
  /** Where the shift's latest ping was taken. */
  position: Point | null;
  last_fix_at: string | null;
  last_upload_at: string | null;
  /** Null until the system has been asked. */
  access: LocationAccess | null;
}

/** Confirmed and queued changes by time, which is how the server will order them too. */
function switchesOf({ me, outbox }: Snapshot): DutySwitch[] {
  const { technician, duty_today = [] } = me.get(ONLY) ?? {};
  const at = technician?.duty_changed_at;
  const confirmed = [...duty_today, ...(at ? [{ on_duty: technician.on_duty, at }] : [])];
  const queued = inQueueOrder(outbox).filter((item) => item.kind === 'duty');
  return [
    ...confirmed.map(({ on_duty, at }) => ({ on_duty, at, pending: false })),
    ...queued.map(({ body }) => ({ on_duty: body.on_duty, at: body.occurred_at, pending: true })),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

export function dutyOf(data: Snapshot): Duty {
  const latest = switchesOf(data).pop();
  return { on_duty: latest?.on_duty ?? false, since: latest?.at ?? null };
}

export function dutyStateOf(data: Snapshot): Omit<DutyState, 'access'> {
  const lastPing = data.last_ping.get(ONLY);
  return {
    ...dutyOf(data),
    history: switchesOf(data).filter(({ on_duty }, i, all) => on_duty !== all[i - 1]?.on_duty),
    position: lastPing ? { lat: lastPing.lat, lng: lastPing.lng } : null,
    last_fix_at: lastPing?.recorded_at ?? null,
    last_upload_at: data.last_upload.get(ONLY) ?? null,
  };
}

/** `not_sent`: the phone knows where it is, and dispatch does not yet. */
export type SharingStatus = 'off' | 'no_fix' | 'not_sent' | 'live';

const STALE_MS = 3 * MINUTE_MS;

/** The status dot. It goes by what has happened, since a permission promises no fix. */
export function sharingStatus(duty: DutyState, now: number): SharingStatus {
  if (!duty.on_duty) return 'off';
  const recent = (at: string | null): boolean => at !== null && now - Date.parse(at) < STALE_MS;
  if (!recent(duty.last_fix_at)) return 'no_fix';
  return recent(duty.last_upload_at) ? 'live' : 'not_sent';
}
