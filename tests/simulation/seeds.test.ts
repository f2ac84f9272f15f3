import { expect, it } from 'vitest';
import { runBadDay } from './bad-day.ts';

/** About a minute's worth. `npm run simulate` runs any others. */
const EVERY_RUN = Array.from({ length: 150 }, (_, index) => index + 1);

/** On these the order is taken away, or cancelled, between the draft and Submit. */
const RARE = [2264, 3423];

it.each([...EVERY_RUN, ...RARE])('every promise holds on seed %i', async (seed) => {
  expect((await runBadDay(seed)).requests).toBeGreaterThan(0);
});

it('a seed replays exactly, and another differs', async () => {
  const day = await runBadDay(1001);
  expect(day.taps).toBeGreaterThan(10);
  expect((await runBadDay(1002)).fingerprint).not.toBe(day.fingerprint);
  expect(await runBadDay(1001)).toEqual(day);
});
