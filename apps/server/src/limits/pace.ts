import { setImmediate } from 'node:timers';
import type { Clock } from '../context.ts';

/** An assignment needs about five turns of the event loop, and each may wait for this much work. */
export const SHARE_MS = 3;
const MOST_IN_A_TURN = 64;

/** Runs `work` now, or in a later turn of the event loop. First come, first served. */
export type Pace = (work: () => void) => void;

/**
 * Gives a crowd only a share of each turn. Node would otherwise finish with every phone that is
 * ready before it looked at dispatch again, and after an outage that is all of them.
 */
export function createPace(clock: Pick<Clock, 'now'>): Pace {
  const waiting: (() => void)[] = [];
  let startedAt: number | undefined;

  function hasTime(): boolean {
    if (startedAt !== undefined) return clock.now() - startedAt < SHARE_MS;
    startedAt = clock.now();
    setImmediate(endTurn);
    return true;
  }

  function runNext(): void {
    if (hasTime()) waiting.shift()?.();
  }

  function endTurn(): void {
    startedAt = undefined;
    // One callback each, so that the promises of one have run before the next looks at the clock.
    for (let left = Math.min(waiting.length, MOST_IN_A_TURN); left > 0; left--) {
      setImmediate(runNext);
    }
  }

  return (work) => (waiting.length === 0 && hasTime() ? work() : void waiting.push(work));
}
