import { storedPingSchema, type StoredPing } from '@field-repair/core';
import type { TechnicianPosition } from '@field-repair/core/console';
import type { Db } from '../db/database.ts';
import { columnsOf } from '../db/tables.ts';

/** Of on-duty technicians only: all of the company's, or those named. */
export function positionsOf(
  db: Db,
  { company_id }: { company_id: string },
  technicianIds?: string[],
): Promise<TechnicianPosition[]> {
  return db
    .selectFrom('technician')
    .innerJoin('technician_position', 'technician_id', 'technician.id')
    .select(['technician_id', 'lat', 'lng', 'accuracy_m', 'recorded_at'])
    .where('company_id', '=', company_id)
    .where('on_duty', '=', true)
    .$call((query) => (technicianIds ? query.where('technician.id', 'in', technicianIds) : query))
    .execute();
}

/** Oldest first, from `from` up to but not including `to`. */
export function trailOf(
  db: Db,
  technicianId: string,
  { from, to, limit }: { from?: string; to?: string; limit: number },
): Promise<StoredPing[]> {
  return db
    .selectFrom('location_ping')
    .select(columnsOf(storedPingSchema))
    .where('technician_id', '=', technicianId)
    .$call((query) => (from ? query.where('recorded_at', '>=', from) : query))
    .$call((query) => (to ? query.where('recorded_at', '<', to) : query))
    .orderBy('recorded_at')
    .limit(limit)
    .execute();
}
