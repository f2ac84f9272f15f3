import { SECOND_MS } from '@field-repair/core';
import type { Ports } from '../ports.ts';

/** The server's time as the phone knows it. Taps and fixes are stamped with it. */
export interface ServerClock {
  now(): number;
  /** Server time minus the phone's. */
  offset(): number;
  /** Call as a request leaves; call the result with the time in its reply. */
  startSample(): (serverTime: number) => void;
  /** Whether the server confirmed the time so lately that no stamp can be far ahead unnoticed. */
  isFresh(): boolean;
}

// Below the 2 minutes by which the server lets a ping be early, and above the ping interval.
const FRESH_MS = 90 * SECOND_MS;
const JUMP_MS = 2 * SECOND_MS;

export async function openServerClock(
  { clock, storage }: Ports,
  server: string,
): Promise<ServerClock> {
  const key = `clock.v1/${encodeURIComponent(server)}/offset`;
  let offset = Number((await storage.read(key))[0]?.[1]) || 0;
  let confirmedAt = -Infinity;
  let lead = clock.now() - clock.monotonic();

  function setOffset(value: number): void {
    offset = Math.round(value);
    // With storage full, the next launch learns it again.
    storage.write({ [key]: String(offset) }).catch(() => undefined);
  }

  /** A clock that was set back shows at once. One set forward looks like sleep, so it cannot. */
  function currentOffset(): number {
    const previous = lead;
    lead = clock.now() - clock.monotonic();
    if (lead < previous - JUMP_MS) setOffset(offset + previous - lead);
    return offset;
  }

  const now = (): number => clock.now() + currentOffset();

  return {
    now,
    offset: currentOffset,
    isFresh: () => Math.abs(now() - confirmedAt) < FRESH_MS,
    startSample() {
      const sentAt = clock.now();
      const sentTick = clock.monotonic();
      return (serverTime) => {
        const roundTrip = clock.monotonic() - sentTick;
        // The phone slept or its clock was changed, so the reply's age is unknown.
        if (Math.abs(clock.now() - sentAt - roundTrip) > JUMP_MS) return;
        // The reply was made at some moment of the round trip. An offset that fits is left alone,
        // so stamps do not jitter; a new one errs early, so they are not in the server's future.
        const lowest = serverTime - clock.now();
        if (currentOffset() < lowest || offset > lowest + roundTrip + 1) setOffset(lowest);
        confirmedAt = serverTime;
      };
    },
  };
}
