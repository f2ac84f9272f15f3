import { MINUTE_MS, SECOND_MS } from '@field-repair/core';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context.ts';
import { digest } from '../digest.ts';
import { Refusal } from '../refusal.ts';
import { accessTokenReader } from './access-token.ts';
import {
  checkKey,
  checkSignIn,
  endedSince,
  RECHECK_MS,
  unauthorized,
  type ConsoleCaller,
  type TechnicianCaller,
} from './access.ts';

export interface Access {
  technician: (accessToken: string) => Promise<TechnicianCaller | Refusal>;
  console: (key: string) => Promise<ConsoleCaller | Refusal>;
  close: () => void;
}

/** A token is looked up afresh this often, whatever the searches for ended sign-ins found. */
const TOKEN_TRUSTED_MS = 5 * MINUTE_MS;

interface Trusted<Caller> {
  caller: Caller;
  from: number;
  until: number;
}

/** Lets callers in, remembering those that it has checked. */
export function createAccess(context: Context): Access {
  const { clock, database } = context;
  const readToken = accessTokenReader(context);
  const tokens = new LRUCache<string, Trusted<TechnicianCaller>>({ max: 20_000 });
  const keys = new LRUCache<string, Trusted<ConsoleCaller>>({ max: 500 });
  let revocations = 0;
  let sweptAt = clock.now();
  let sweeping: Promise<void> | undefined;

  function forget(isRevoked: (caller: TechnicianCaller) => boolean): void {
    for (const [token, { caller }] of [...tokens.entries()]) {
      if (isRevoked(caller)) tokens.delete(token);
    }
  }

  const close = database.changes.subscribe((change) => {
    if (change.kind !== 'access' && change.kind !== 'gap') return;
    revocations += 1;
    keys.clear();
    forget((caller) => change.kind === 'gap' || caller.technician_id === change.caller_id);
  });

  async function sweep(now: number): Promise<void> {
    const ended = await endedSince(context, Math.min(sweptAt, now));
    if (ended.size > 0) forget((caller) => ended.has(caller.sign_in_id));
    sweptAt = now;
  }

  function remembering<Caller>(
    cache: LRUCache<string, Trusted<Caller>>,
    trustedMs: number,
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
        cache.set(bearer, { caller, from: now, until: Math.min(now + trustedMs, expiresAt) });
      }
      return caller;
    };
  }

  const holderOf = remembering(tokens, TOKEN_TRUSTED_MS, async (token) => {
    const claims = readToken(token);
    if (!claims) return [unauthorized, 0];
    return [await checkSignIn(context, 'id', claims.sid), claims.exp * SECOND_MS];
  });

  return {
    // No remembered token is trusted until a recent search has shown that its sign-in still holds.
    technician(token) {
      const now = clock.now();
      const isFresh = sweptAt <= now && now < sweptAt + RECHECK_MS;
      if (isFresh || !tokens.has(token)) return holderOf(token);
      sweeping ??= sweep(now).finally(() => (sweeping = undefined));
      return sweeping.then(() => holderOf(token));
    },
    console: remembering(keys, RECHECK_MS, async (key) => [
      await checkKey(context, 'key_hash', digest(key)),
      Infinity,
    ]),
    close,
  };
}
