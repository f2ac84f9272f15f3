import { toIso, type DutyChange, type Technician } from '@field-repair/core';
import { notActive } from '../auth/access.ts';
import type { Context, TechnicianScope } from '../context.ts';
import type { Tx } from '../db/database.ts';
import { once } from '../once.ts';
import type { Refusal } from '../refusal.ts';
import { lockTechnician, updateTechnician } from '../technicians/queries.ts';

interface DutyTap {
  on_duty: boolean;
  occurred_at?: string;
}

/**
 * Adds a row to the history. The technician's own columns mirror the latest row by time, then by
 * arrival, so a change that arrives late does not undo a newer one.
 */
export async function recordDuty(
  { clock }: Context,
  tx: Tx,
  locked: Technician,
  { on_duty, source, occurred_at }: DutyTap & Pick<DutyChange, 'source'>,
): Promise<Technician> {
  const received_at = toIso(clock.now());
  const at = occurred_at && occurred_at < received_at ? occurred_at : received_at;
  await tx.db
    .insertInto('duty_change')
    .values({ technician_id: locked.id, on_duty, at, source, received_at })
    .execute();
  const isLatest = locked.duty_changed_at === null || at >= locked.duty_changed_at;
  return updateTechnician(tx, locked, isLatest ? { on_duty, duty_changed_at: at } : {});
}

export function setDuty(
  context: Context,
  scope: TechnicianScope,
  tap: DutyTap,
  id?: string,
): Promise<{ technician: Technician } | Refusal> {
  const action = { caller_id: scope.technician_id, id, identity: ['duty', tap.on_duty] };
  return once(context, action, async (tx) => {
    const locked = await lockTechnician(tx, scope, scope.technician_id);
    if (!locked?.active) return notActive;
    return { technician: await recordDuty(context, tx, locked, { ...tap, source: 'technician' }) };
  });
}
