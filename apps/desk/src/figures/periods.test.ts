import { addDays } from '@field-repair/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { combine, periodsOf } from './periods.ts';

test('the average weighs each technician by their orders', () => {
  const stat = (completed_count, avg_minutes) => ({ completed_count, avg_minutes, sales_cents: 0 });
  expect(combine('', [stat(3, 20), stat(1, 100), stat(1, 0)]).avg_minutes).toBe(40);
});

test('any range fits the chart and loses no sale', () => {
  const sale = fc.tuple(fc.nat(4000), fc.nat(1_000_000));
  fc.assert(
    fc.property(fc.nat(4000), fc.array(sale), (days, sales) => {
      const from = '2027-01-31';
      const stats = sales.map(([day, sales_cents]) => ({
        date: addDays(from, day % (days + 1)),
        sales_cents,
        completed_count: 1,
        avg_minutes: 1,
      }));
      const periods = periodsOf(stats, from, addDays(from, days));
      expect(periods.length).toBeLessThanOrEqual(62);
      expect(combine('', periods)).toEqual(combine('', stats));
    }),
    { seed: 1, numRuns: 40 },
  );
});
