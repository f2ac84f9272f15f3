import { MINUTE_MS, SECOND_MS } from '@field-repair/core';
import type { Clock } from '../context.ts';
import { Refusal } from '../refusal.ts';

/** Counts one call by `who`, and refuses it when they have had their share of this minute. */
export type RateLimit<Who = string> = (who: Who) => Refusal | undefined;

/** One map look-up a call, and all is forgotten each minute. It runs for every ping. */
export function perMinute<Who = string>(clock: Clock, limit: number): RateLimit<Who> {
  const counts = new Map<Who, number>();
  let startedAt = -Infinity;
  return (who) => {
    const now = clock.now();
    if (now >= startedAt + MINUTE_MS || now < startedAt) {
      counts.clear();
      startedAt = now;
    }
    const used = counts.get(who) ?? 0;
    if (used < limit) return void counts.set(who, used + 1);
    return new Refusal('rate_limited', {
      detail: `At most ${limit} a minute`,
      retry_after_s: Math.ceil((startedAt + MINUTE_MS - now) / SECOND_MS),
    });
  };
}

/** An IPv6 subscriber holds a whole /64, so that is one caller. */
export function callerAt(address = ''): string {
  if (address.includes('.')) return address;
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':'));
  const zeros = Array<string>(Math.max(0, 8 - head.length - tail.length)).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}
