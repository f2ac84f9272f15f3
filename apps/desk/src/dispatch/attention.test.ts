import { MINUTE_MS, toIso } from '@field-repair/core';
import { expect, test } from 'vitest';
import { attentionOf, isOverdue } from './attention.ts';

const now = Date.parse('2027-03-01T04:00:00Z');
const ago = (minutes) => toIso(now - minutes * MINUTE_MS);
const fresh = {
  status: 'assigned',
  technician_id: 'here',
  created_at: ago(600),
  assigned_at: ago(14),
  open_note: null,
  needs_follow_up: false,
};

test.each([
  [{}, []],
  [{ assigned_at: ago(15) }, ['unaccepted']],
  [{ technician_id: null, assigned_at: null }, ['unassigned']],
  [{ status: 'declined' }, ['declined']],
  [{ status: 'in_progress', technician_id: 'gone', open_note: {} }, ['technician_gone', 'note']],
  [{ status: 'settled', technician_id: 'gone', needs_follow_up: true }, ['follow_up']],
  [{ status: 'cancelled', technician_id: null }, []],
])('an order with %j waits for %j', (fields, reasons) => {
  expect(attentionOf({ ...fresh, ...fields }, new Set(['gone']), now)).toEqual(reasons);
});

test('only unfinished work is overdue', () => {
  expect(isOverdue({ status: 'accepted', estimated_done_at: ago(1) }, now)).toBe(true);
  expect(isOverdue({ status: 'accepted', estimated_done_at: ago(-1) }, now)).toBe(false);
  expect(isOverdue({ status: 'settled', estimated_done_at: ago(1) }, now)).toBe(false);
});
