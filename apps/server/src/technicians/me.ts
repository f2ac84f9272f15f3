import { dayBounds, localDate, toIso, type Me } from '@field-repair/core';
import { loadCompany } from '../company/company.ts';
import type { Context, TechnicianScope } from '../context.ts';
import { servicesOf } from '../settings.ts';
import { techniciansOf } from './queries.ts';

export async function loadMe(
  { database, clock, settings }: Context,
  scope: Omit<TechnicianScope, 'timezone'>,
): Promise<Me> {
  const { db, store } = database;
  const company = await loadCompany(db, scope);
  const today = dayBounds(localDate(clock.now(), company.timezone), company.timezone);
  return {
    technician: await techniciansOf(db, scope)
      .where('id', '=', scope.technician_id)
      .executeTakeFirstOrThrow(),
    company,
    duty_today: await db
      .selectFrom('duty_change')
      .select(['on_duty', 'at', 'source'])
      .where('technician_id', '=', scope.technician_id)
      .where('at', '>=', toIso(today.from))
      .orderBy('at')
      .orderBy('id')
      .execute(),
    services: servicesOf(settings),
    store_epoch: store.store_epoch,
  };
}
