import { os, type Device } from './device.ts';
import type { Untyped } from '../harness/untyped.ts';

/**
 * The phone's clock runs with the real one, and tests can move it on. As on Android, timers that
 * fall due in the background wait until the app is in front again, or a task is running.
 */
export function startTimers(device: Device, now: number) {
  jest.useFakeTimers({
    now,
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate', 'hrtime'],
  });
  const held = new Map<unknown, () => void>();
  let tasksRunning = 0;
  const stopped = () => os === 'android' && device.appState !== 'active' && tasksRunning === 0;

  for (const [start, cancel] of [
    ['setTimeout', 'clearTimeout'],
    ['setInterval', 'clearInterval'],
  ] as const) {
    const { [start]: startFake, [cancel]: cancelFake } = globalThis as Untyped;
    const startHeld = (run: (...values: unknown[]) => void, ms?: number, ...values: unknown[]) => {
      const fire = () => run(...values);
      const id = startFake(() => (stopped() ? held.set(id, fire) : fire()), ms);
      return id;
    };
    const cancelHeld = (id: unknown) => {
      held.delete(id);
      cancelFake(id);
    };
    // Keeps the marks by which the fake clock knows its own functions.
    Object.assign(globalThis, {
      [start]: Object.assign(startHeld, startFake),
      [cancel]: Object.assign(cancelHeld, cancelFake),
    });
  }

  function release() {
    if (stopped()) return;
    for (const [id, fire] of [...held]) if (held.delete(id)) fire();
  }
  device.events.on('app-state', release);
  device.events.on('task-count', (change: number) => {
    tasksRunning += change;
    release();
  });
  device.events.once('gone', () => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}
