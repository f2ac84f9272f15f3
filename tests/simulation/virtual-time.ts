import { setImmediate as nextTurn } from 'node:timers/promises';
import { notifyManager, timeoutManager } from '@tanstack/query-core';

interface Timer {
  at: number;
  run: (() => unknown) | null;
}

let latest: VirtualTime;

// TanStack Query keeps its timers in one place for the whole process.
const queryTimers = new Map<number, () => void>();
let queryTimerId = 0;
timeoutManager.setTimeoutProvider({
  setTimeout(run, ms) {
    const id = ++queryTimerId;
    queryTimers.set(id, latest.after(ms, run));
    return id;
  },
  clearTimeout: (id) => queryTimers.get(Number(id))?.(),
  setInterval() {
    throw new Error('No query is expected to poll');
  },
  clearInterval() {},
});
notifyManager.setScheduler(queueMicrotask);

/** Runs timers one at a time, in order, and lets each one's promises finish before the next. */
export class VirtualTime {
  /** Latest first; of two at the same moment, the older runs first. */
  private timers: Timer[] = [];

  constructor(private time: number) {
    // eslint-disable-next-line @typescript-eslint/no-this-alias -- see the provider above
    latest = this;
    queryTimers.clear();
  }

  now = () => this.time;

  /** When `run` returns a promise, time stands still until that settles. */
  after = (ms: number, run: () => unknown) => {
    const timer: Timer = { at: this.time + Math.max(0, Math.ceil(ms)), run };
    const later = this.timers.findLastIndex(({ at }) => at > timer.at);
    this.timers.splice(later + 1, 0, timer);
    return () => {
      timer.run = null;
    };
  };

  async pass(ms: number) {
    const end = this.time + ms;
    await nextTurn();
    while (this.timers.length > 0 && this.timers.at(-1)!.at <= end) {
      const { at, run } = this.timers.pop()!;
      if (!run) continue;
      this.time = at;
      await run();
      await nextTurn();
    }
    this.time = end;
  }

  /** Lets time pass until the promise settles, or gives undefined after `patienceMs`. */
  async until<T>(promise: Promise<T>, patienceMs = 60_000): Promise<T | undefined> {
    let settled = false;
    const done = () => (settled = true);
    promise.then(done, done);
    const deadline = this.time + patienceMs;
    await this.pass(0);
    while (!settled && (this.timers.at(-1)?.at ?? Infinity) <= deadline) {
      await this.pass(this.timers.at(-1)!.at - this.time);
    }
    return settled ? promise : undefined;
  }
}
