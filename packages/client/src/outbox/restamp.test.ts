import { HOUR_MS, limits, toIso } from '@field-repair/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { timeOf } from './outbox-item.ts';
import { restamped } from './restamp.ts';

const NOW = Date.parse('2027-03-01T08:00:00Z');
const hours = fc.integer({ min: -6 * HOUR_MS, max: 6 * HOUR_MS });

it('leaves a lane in order, with nothing in the future and nothing more to do', () => {
  const property = fc.property(fc.uniqueArray(hours), hours, (times, offset) => {
    const lane = times
      .sort((a, b) => a - b)
      .map((time, seq) => {
        const body = { on_duty: seq % 2 === 0, occurred_at: toIso(NOW + time) };
        return { kind: 'duty', id: String(seq), seq, clock_offset: 0, body };
      });
    const clock = { now: () => NOW, offset: () => offset };
    const changed = restamped(lane, clock);
    const after = lane.map((item) => changed.find(({ id }) => id === item.id) ?? item);

    after.forEach((item, index) => {
      if (index > 0) expect(timeOf(item)).toBeGreaterThan(timeOf(after[index - 1]));
      expect(timeOf(item)).toBeLessThanOrEqual(NOW + limits.pingAheadMs);
    });
    expect(restamped(after, clock)).toEqual([]);
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});
