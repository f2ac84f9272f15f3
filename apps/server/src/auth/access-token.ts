import { SECOND_MS } from '@field-repair/core';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Context } from '../context.ts';

export const ACCESS_TOKEN_S = 15 * 60;

export interface Claims {
  /** The auth user id. */
  sub: string;
  /** The sign-in. */
  sid: string;
  exp: number;
}

export function signAccessToken({ database, clock }: Context, sub: string, sid: string): string {
  const exp = Math.floor(clock.now() / SECOND_MS) + ACCESS_TOKEN_S;
  const sign = createSigner({ key: database.store.token_secret, noTimestamp: true });
  return sign({ sub, sid, exp } satisfies Claims);
}

/** Gives the claims of any token that this store signed. The caller judges `exp` by its own clock. */
export function accessTokenReader({ database }: Context): (token: string) => Claims | null {
  const verify = createVerifier({
    key: database.store.token_secret,
    algorithms: ['HS256'],
    ignoreExpiration: true,
  });
  return (token) => {
    try {
      return verify(token) as Claims;
    } catch {
      return null;
    }
  };
}
