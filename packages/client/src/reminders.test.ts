import { expect, it } from 'vitest';
import { NINE, sampleOrder } from '../../core/src/testing/sample-order.ts';
import { extendedEstimate, remindersFor } from './reminders.ts';

const order = sampleOrder({ status: 'in_progress', estimated_done_at: '2027-03-01T03:00:00.000Z' });

it('asks ten minutes before an estimate runs out, and after twelve hours on duty', () => {
  const settled = { ...order, status: 'settled' };
  expect(remindersFor([order, settled], { on_duty: true, since: NINE })).toMatchObject([
    { type: 'estimate', at: Date.parse('2027-03-01T02:50:00Z') },
    { type: 'long_duty', at: Date.parse('2027-03-01T13:00:00Z') },
  ]);
  expect(remindersFor([order], { on_duty: false, since: NINE })).toEqual([]);
});

it.each([
  ['2027-03-01T02:55:00Z', '2027-03-01T03:30:00.000Z'],
  ['2027-03-01T04:00:00Z', '2027-03-01T04:30:00.000Z'],
])('extending at %s gives %s', (now, estimated_done_at) => {
  expect(extendedEstimate(order, Date.parse(now)).payload).toEqual({ estimated_done_at });
});
