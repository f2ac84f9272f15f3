import { CLOSE_UNAUTHORIZED, toIso } from '@field-repair/core';
import { checkKey, checkSignIn, endedSince, RECHECK_MS } from '../auth/access.ts';
import type { Cancel, Context } from '../context.ts';
import { Refusal } from '../refusal.ts';
import type { Seat, Seats } from './seats.ts';

export interface Watch {
  /** Closes those of these sockets whose sign-in or key no longer holds. */
  recheck: (seats: Seat[]) => void;
  /** Keeps rechecking for as long as anyone is connected. */
  start: () => void;
  stop: () => void;
  idle: () => Promise<void>;
}

/** Finds revocations that were never announced here, such as a command's in another process. */
export function createWatch(context: Context, seats: Seats): Watch {
  const { clock, log } = context;
  let cancel: Cancel | undefined;
  let checkedUpTo = clock.now();
  const running = new Set<Promise<unknown>>();

  /** What a failed check misses, the next sweep finds. */
  function run(check: Promise<void>): void {
    const ended: Promise<unknown> = check
      .catch((err: unknown) => log.warn({ err }, 'sockets could not be rechecked'))
      .finally(() => running.delete(ended));
    running.add(ended);
  }

  async function recheck(suspects: Seat[]): Promise<void> {
    for (const seat of suspects) {
      const current =
        'key_id' in seat.caller
          ? await checkKey(context, 'id', seat.caller.key_id)
          : await checkSignIn(context, 'id', seat.caller.sign_in_id);
      if (current instanceof Refusal) seat.close(CLOSE_UNAUTHORIZED);
      else seat.caller = current;
    }
  }

  /** One query however many phones are connected; only those that it names are looked up. */
  async function sweep(): Promise<void> {
    const now = clock.now();
    const ended = await endedSince(context, checkedUpTo);
    const time = toIso(now);
    await recheck(
      [...seats.all].filter(
        ({ caller }) =>
          'key_id' in caller || ended.has(caller.sign_in_id) || caller.sign_in_expires_at <= time,
      ),
    );
    checkedUpTo = now;
  }

  function tick(): void {
    cancel = seats.all.size > 0 ? clock.after(RECHECK_MS, tick) : undefined;
    if (cancel) run(sweep());
  }

  return {
    recheck: (suspects) => run(recheck(suspects)),
    start() {
      if (cancel) return;
      checkedUpTo = clock.now();
      cancel = clock.after(RECHECK_MS, tick);
    },
    stop: () => cancel?.(),
    async idle() {
      await Promise.all(running);
    },
  };
}
