import { HOUR_MS, MINUTE_MS } from '@field-repair/core';
import { expect, it } from 'vitest';
import { scene } from './scene.ts';

const near = (time: string, wanted: number) => Math.abs(Date.parse(time) - wanted) < 1000;

it.each([-3, 3])('a clock that is %i hours out still writes right times', async (hours) => {
  const { world, device, order, pass, setDuty, pings } = await scene({
    prepare: (device) => (device.skewMs = hours * HOUR_MS),
  });
  device.network.set('offline');
  await device.open();
  const tappedAt = world.time.now();
  await setDuty(true);
  await world.tap(device, order, 'accept');
  await pass(90_000);
  await world.reconnect(device);

  const { estimated_done_at, accepted_at } = (await world.detail(order)).order;
  expect(near(estimated_done_at, tappedAt + 2 * HOUR_MS)).toBe(true);
  expect(near(accepted_at, tappedAt)).toBe(true);
  expect(await pings()).toHaveLength(3);
});

it.each([-3, 3])(
  'a clock set by %i hours while offline still writes right times',
  async (hours) => {
    const { world, device, order, pass, setDuty, pings, onBoard } = await scene();
    device.network.set('offline');
    await pass(MINUTE_MS);
    device.skewMs = hours * HOUR_MS;
    const tappedAt = world.time.now();
    await world.tap(device, order, 'accept');
    await setDuty(true);
    await pass(150_000);
    await setDuty(false);
    await world.reconnect(device);

    const { estimated_done_at, accepted_at } = (await world.detail(order)).order;
    expect(near(estimated_done_at, tappedAt + 2 * HOUR_MS)).toBe(true);
    expect(near(accepted_at, tappedAt)).toBe(true);
    expect(await pings()).toHaveLength(3);
    expect((await onBoard()).on_duty).toBe(false);
  },
);

it('a job settled at 23:50 in a basement counts for that day', async () => {
  const { world, device, order, pass } = await scene();
  device.kill();
  device.network.set('offline');
  await pass(Date.parse('2027-03-01T23:50:00+08:00') - world.time.now());
  await device.open();
  await world.tap(device, order, 'accept');
  await world.tap(device, order, 'start');
  await world.settle(device, order, 1);
  await pass(HOUR_MS);
  await world.reconnect(device);
  const { stats } = await world.dispatch('GET', '/stats/daily?from=2027-03-01&to=2027-03-02');
  expect(stats).toMatchObject([{ date: '2027-03-01', completed_count: 1, sales_cents: 18_000 }]);
});

it('a clock set forward and back again moves no step that was stamped right', async () => {
  const { world, device, order, pass } = await scene();
  device.network.set('offline');
  await pass(MINUTE_MS);
  device.skewMs = 3 * HOUR_MS;
  await world.tap(device, order, 'accept');
  device.kill();
  device.skewMs = 0;
  await pass(MINUTE_MS);
  await device.open();
  const startedAt = world.time.now();
  await world.tap(device, order, 'start');
  await pass(10 * MINUTE_MS);
  await world.reconnect(device);

  const { accepted_at, started_at } = (await world.detail(order)).order;
  expect(near(started_at, startedAt)).toBe(true);
  expect(accepted_at <= started_at).toBe(true);
});
