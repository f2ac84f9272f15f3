import { MINUTE_MS, SECOND_MS, toIso } from '@field-repair/core';
import type { CompanyScope, Context, TechnicianScope } from '../context.ts';
import { prepared } from '../db/prepared.ts';
import { Refusal } from '../refusal.ts';

export interface TechnicianCaller extends TechnicianScope {
  auth_user_id: string;
  sign_in_id: string;
  sign_in_expires_at: string;
}

export interface ConsoleCaller extends CompanyScope {
  key_id: string;
}

/**
 * Revocations are announced, which shuts a caller out at once. Looking for them this often keeps
 * the five-second promise when an announcement is lost.
 */
export const RECHECK_MS = 4 * SECOND_MS;

/** Covers a slow commit, and processes whose clocks disagree. */
const LOOK_BACK_MS = MINUTE_MS;

export const unauthorized = new Refusal('unauthorized');
export const notActive = new Refusal('account_not_active');

const selectSignIn = prepared(
  (db, { id, refresh_hash = '' }: { id?: string; refresh_hash?: string }) =>
    db
      .selectFrom('sign_in')
      .innerJoin('technician', 'technician.auth_user_id', 'sign_in.account_id')
      .innerJoin('company', 'company.id', 'technician.company_id')
      .select([
        'technician.id as technician_id',
        'company_id',
        'timezone',
        'auth_user_id',
        'active',
      ])
      .select(['sign_in.id as sign_in_id', 'expires_at as sign_in_expires_at', 'ended_at'])
      .where(id ? 'sign_in.id' : 'refresh_hash', '=', id ?? refresh_hash),
);

/** Who holds a sign-in, if it is still good. Deactivation is told ahead of any other reason. */
export async function checkSignIn(
  { database, clock }: Context,
  by: 'id' | 'refresh_hash',
  value: string,
): Promise<TechnicianCaller | Refusal> {
  const [found] = await selectSignIn(database.db, { [by]: value });
  if (!found) return unauthorized;
  const { active, ended_at, ...caller } = found;
  if (!active) return notActive;
  return ended_at || caller.sign_in_expires_at <= toIso(clock.now()) ? unauthorized : caller;
}

export async function checkKey(
  { database }: Context,
  by: 'id' | 'key_hash',
  value: string,
): Promise<ConsoleCaller | Refusal> {
  const caller = await database.expressDb
    .selectFrom('console_key')
    .innerJoin('company', 'company.id', 'console_key.company_id')
    .select(['console_key.id as key_id', 'company_id', 'timezone'])
    .where(`console_key.${by}`, '=', value)
    .where('revoked_at', 'is', null)
    .executeTakeFirst();
  return caller ?? unauthorized;
}

/** The sign-ins that ended since about then. One query, however many phones are signed in. */
export async function endedSince({ database }: Context, time: number): Promise<Set<string>> {
  const rows = await database.db
    .selectFrom('sign_in')
    .select('id')
    .where('ended_at', '>=', toIso(time - LOOK_BACK_MS))
    .execute();
  return new Set(rows.map((row) => row.id));
}
