import { setImmediate } from 'node:timers/promises';
import type { Clock } from '../context.ts';

export interface VirtualClock extends Clock {
  /** Moves time on, running each timer that falls due at its own moment. */
  advance(ms: number): Promise<void>;
  /** Jumps to a time, forwards or back. Timers that are then overdue run once. */
  set(time: string | number): Promise<void>;
}

export function virtualClock(start = '2027-03-01T01:00:00Z'): VirtualClock {
  let now = Date.parse(start);
  const timers = new Set<{ at: number; run: () => void }>();

  async function advance(ms: number): Promise<void> {
    const end = now + ms;
    for (;;) {
      const [next] = [...timers].sort((a, b) => a.at - b.at);
      if (!next || next.at > end) break;
      timers.delete(next);
      now = Math.max(now, next.at);
      next.run();
      await setImmediate();
    }
    now = end;
  }

  return {
    now: () => now,
    after(ms, run) {
      const timer = { at: now + ms, run };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance,
    set(time) {
      now = new Date(time).getTime();
      return advance(0);
    },
  };
}
