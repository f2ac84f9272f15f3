import { HOUR_MS, MINUTE_MS } from '@field-repair/core';
import { expect, it } from 'vitest';
import { scene } from './scene.ts';

it('after ten hours offline the newest 500 pings and the queued start arrive', async () => {
  const { world, device, order, pass, setDuty, pings, onBoard, history, outbox } = await scene();
  await world.tap(device, order, 'accept');
  await pass(2000);
  device.network.set('offline');
  await setDuty(true);
  await world.tap(device, order, 'start');
  await pass(10 * HOUR_MS - 5000);
  expect(outbox()).toMatchObject({ ping_count: 500, actions: { length: 2 } });
  await setDuty(false);
  await setDuty(true);
  const cameBackAt = world.time.now();
  device.network.set('good');
  device.phone.wake();
  await pass(10_000);

  const times = (await pings()).map(({ recorded_at }) => Date.parse(recorded_at));
  expect(times).toHaveLength(500);
  expect(Math.round((cameBackAt - Math.min(...times)) / MINUTE_MS)).toBe(499);
  expect(Date.parse((await onBoard()).position.recorded_at)).toBe(Math.max(...times));
  expect(await history()).toEqual(['assign', 'accept', 'start']);
});

it('300 fixes a second apart and within 20 m make 5 or 6 pings', async () => {
  const { world, device, pass, setDuty, pings } = await scene({
    prepare: (device) => (device.reportsFixes = false),
  });
  await setDuty(true);
  for (let second = 0; second < 300; second++) {
    const lat = 31.2323 + (second % 7) * 0.00002;
    void device.phone.receiveFixes([
      { lat, lng: 121.4692, accuracy_m: 8, taken_at: world.time.now() },
    ]);
    await pass(1000);
  }
  expect([5, 6]).toContain((await pings()).length);
});

it('100 m of movement makes a ping before the minute is up, and a rough fix makes none', async () => {
  const { device, pass, setDuty, pings } = await scene();
  await setDuty(true);
  await pass(5000);
  device.locate = () => ({ lat: 31.2333, lng: 121.4692, accuracy_m: 201 });
  await pass(15_000);
  expect(await pings()).toHaveLength(1);
  device.locate = () => ({ lat: 31.2333, lng: 121.4692, accuracy_m: 200 });
  await pass(15_000);
  expect(await pings()).toHaveLength(2);
});

it('a still phone that reports nothing is asked every minute, also after a restart', async () => {
  const { device, pass, setDuty, pings } = await scene({
    prepare: (device) => (device.reportsFixes = false),
  });
  await setDuty(true);
  await pass(MINUTE_MS + 5000);
  device.kill();
  await pass(5 * MINUTE_MS);
  await device.open();
  await pass(MINUTE_MS + 5000);
  expect(await pings()).toHaveLength(4);
});

it.each(['the socket', 'a ping reply'])(
  'the phone obeys dispatch ending its duty, told by %s',
  async (by) => {
    const { world, device, technician, pass, setDuty, pings, noticed, sentTo } = await scene({
      prepare: ({ network }) => (network.socketsBlocked = by !== 'the socket'),
    });
    await setDuty(true);
    await pass(5000);
    await world.dispatch('PATCH', `/technicians/${technician.id}`, { on_duty: false });
    await pass(10 * MINUTE_MS);
    expect(device.session.duty.getState().on_duty).toBe(false);
    expect(noticed()).toEqual(['duty_ended']);
    expect(sentTo(/pings/)).toHaveLength(by === 'the socket' ? 1 : 2);
    expect(await pings()).toHaveLength(1);
  },
);

it('a ping redraws no order', async () => {
  const { device, pass, setDuty, pings } = await scene();
  await setDuty(true);
  await pass(5000);
  const before = device.session.orders.getState();
  await pass(5 * MINUTE_MS);
  expect(await pings()).toHaveLength(6);
  expect(device.session.orders.getState()).toBe(before);
});
