import { HOUR_MS, toIso } from '@field-repair/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rank } from './ranking.ts';

const now = Date.parse('2027-03-01T04:00:00Z');
const person = (display_name, lat, fields = {}) => ({
  display_name,
  on_duty: true,
  busy: false,
  free_at: null,
  pending_orders: [],
  position: lat && { lat, lng: 121 },
  ...fields,
});
const busyFor = (hours) => ({ busy: true, free_at: toIso(now + hours * HOUR_MS) });

test('the free and near come first, then whoever is free soonest, then those off duty', () => {
  const best = [
    person('near', 31.01),
    person('far', 31.5),
    person('unseen', null),
    person('overdue', 31.2, busyFor(-1)),
    person('soon', 31.3, busyFor(1)),
    person('late', 31, busyFor(4)),
    person('at home', null, { on_duty: false }),
  ];
  const names = (board) => board.map(({ display_name }) => display_name);
  fc.assert(
    fc.property(fc.shuffledSubarray(best, { minLength: best.length }), (board) => {
      expect(names(rank(board, { lat: 31, lng: 121 }, now))).toEqual(names(best));
    }),
    { seed: 1 },
  );
});
