import { SECOND_MS, toIso } from '@field-repair/core';
import { LRUCache } from 'lru-cache';
import type { CompanyScope, Context, TechnicianScope } from '../context.ts';
import { prepared } from '../db/prepared.ts';
import { digest } from '../digest.ts';
import { Refusal } from '../refusal.ts';
import { accessTokenReader } from './access-token.ts';

export interface TechnicianCaller extends TechnicianScope {
  auth_user_id: string;
  sign_in_id: string;
  sign_in_expires_at: string;
}

export interface ConsoleCaller extends CompanyScope {
  key_id: string;
}

export interface Access {
  technician: (accessToken: string) => Promise<TechnicianCaller | Refusal>;
  console: (key: string) => Promise<ConsoleCaller | Refusal>;
  close: () => void;
}

/**
 * How long a check is trusted. Revocations are announced, which ends that trust at once; this
 * keeps the five-second promise when the announcement is lost.
 */
export const RECHECK_MS = 4 * SECOND_MS;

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

interface Trusted<Caller> {
  caller: Caller;
  from: number;
  until: number;
}

export function createAccess(context: Context): Access {
  const { clock, database } = context;
  const readToken = accessTokenReader(context);
  const tokens = new LRUCache<string, Trusted<TechnicianCaller>>({ max: 4000 });
  const keys = new LRUCache<string, Trusted<ConsoleCaller>>({ max: 500 });
  let revocations = 0;

  const close = database.changes.subscribe((change) => {
    if (change.kind !== 'access') return;
    revocations += 1;
    keys.clear();
    for (const [token, { caller }] of [...tokens.entries()]) {
      if (caller.technician_id === change.caller_id) tokens.delete(token);
    }
  });

  function remembering<Caller>(
    cache: LRUCache<string, Trusted<Caller>>,
    check: (bearer: string) => Promise<[Caller | Refusal, expiresAt: number]>,
  ): (bearer: string) => Promise<Caller | Refusal> {
    return async (bearer) => {
      const now = clock.now();
      const known = cache.get(bearer);
      if (known && known.from <= now && now < known.until) return known.caller;
      const revocationsBefore = revocations;
      const [caller, expiresAt] = await check(bearer);
      if (caller instanceof Refusal) return caller;
      if (expiresAt <= now) return unauthorized;
      if (revocations === revocationsBefore) {
        cache.set(bearer, { caller, from: now, until: Math.min(now + RECHECK_MS, expiresAt) });
      }
      return caller;
    };
  }

  return {
    technician: remembering(tokens, async (token) => {
      const claims = readToken(token);
      if (!claims) return [unauthorized, 0];
      return [await checkSignIn(context, 'id', claims.sid), claims.exp * SECOND_MS];
    }),
    console: remembering(keys, async (key) => [
      await checkKey(context, 'key_hash', digest(key)),
      Infinity,
    ]),
    close,
  };
}
