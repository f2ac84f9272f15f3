import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { foundFirm } from '../testing/firm.ts';
import { startTestServer } from '../testing/test-server.ts';
import { virtualClock } from '../testing/virtual-clock.ts';
import { createPace, SHARE_MS } from './pace.ts';

it('runs work at once while the turn has time left', () => {
  const pace = createPace({ now: () => 0 });
  let done = 0;
  for (let n = 0; n < 1000; n++) pace(() => done++);
  expect(done).toBe(1000);
});

it('runs all work once and in order, and starts none after a turn’s share is spent', async () => {
  const waves = fc.array(fc.array(fc.nat(2 * SHARE_MS), { size: 'medium' }), { maxLength: 5 });
  const property = fc.asyncProperty(waves, async (waves) => {
    let now = 0;
    let turnStartedAt = 0;
    const pace = createPace({ now: () => now });
    const ran: number[] = [];
    let given = 0;
    let latestStart = 0;
    for (let turn = 0; turn < waves.length || ran.length < given; turn++) {
      for (const ms of waves[turn] ?? []) {
        const place = given++;
        pace(() => {
          ran.push(place);
          latestStart = Math.max(latestStart, now - turnStartedAt);
          now += ms;
        });
      }
      await nextTurn();
      turnStartedAt = now;
      expect(turn).toBeLessThan(5 + 2 * given);
    }
    expect(ran).toEqual([...Array(given).keys()]);
    expect(latestStart).toBeLessThan(SHARE_MS);
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});

it('lets dispatch pass a crowd of phones, all of which are then served', async () => {
  const { now, after } = virtualClock();
  let spent = 0;
  const server = await startTestServer({ clock: { now: () => now() + spent++, after } });
  onTestFinished(server.close);
  const firm = await foundFirm(server);
  let served = 0;
  const crowd = Array.from({ length: 200 }, () => firm.wang.ok('GET /me').then(() => served++));
  await firm.order();
  expect(served).toBeLessThan(50);
  await Promise.all(crowd);
  expect(served).toBe(200);
});
