import { MINUTE_MS } from '@field-repair/core';
import { expect, it } from 'vitest';
import format1 from './formats/phone-1.json' with { type: 'json' };
import { scene } from './scene.ts';

it('with storage full a tap says that it was not saved, and never shows as pending', async () => {
  const { world, device, order, pass, shown, history } = await scene();
  const before = shown();
  device.storageFull = true;
  expect(await world.tap(device, order, 'accept')).toEqual({ ok: false, code: 'not_saved' });
  await pass(MINUTE_MS);
  expect(shown()).toBe(before);
  expect(await history()).toEqual(['assign']);

  device.storageFull = false;
  expect(await world.tap(device, order, 'accept')).toEqual({ ok: true });
});

it.each([
  ['cut short', (text) => text.slice(0, 40)],
  ['from a newer app', (text) => text.replace('"format":1', '"format":2')],
  ['of the wrong shape', () => '{"format":1,"value":{"kind":"step"}}'],
])('an item that is %s is set aside and shown, and the rest is sent', async (_, damage) => {
  const { world, device, order, technician, pass, outbox, history } = await scene();
  const other = await world.assign(technician);
  await pass(2000);
  device.network.set('offline');
  await world.tap(device, other, 'accept');
  const [key, text] = [...device.disk].find(([key]) => key.includes('/outbox/'));
  await world.tap(device, order, 'accept');
  device.kill();
  device.disk.set(key, damage(text));
  await device.open();
  await world.reconnect(device);

  expect(await history()).toEqual(['assign', 'accept']);
  expect(outbox()).toMatchObject({ actions: [], unreadable: [{ text: damage(text) }] });
  expect(device.disk.get(key)).toBe(damage(text));
  await world.time.until(device.session.dismiss(outbox().unreadable[0].key));
  expect(device.disk.has(key)).toBe(false);
});

it('a draft comes back whole after the app is killed', async () => {
  const { world, device, order } = await scene();
  const draft = {
    lines: [{ key: 'a', desc: '压缩机 🔧', qty: '1。', price: '１２８．' }],
    payment_method: 'transfer',
    payment_channel: 'wechat',
    notes: '<b>x</b>',
    photos: [device.takePhoto()],
    signature: { strokes: [[1, 2, 3, 4]] },
    needs_follow_up: true,
  };
  await world.time.until(device.session.saveDraft(order.id, draft));
  await device.open();
  expect(device.session.draftOf(order.id)).toEqual(draft);
  expect(device.files).toEqual(new Set([draft.photos[0].path]));
});

it('a phone stored in format 1 opens whole', async () => {
  const { world } = await scene();
  const device = world.addDevice();
  for (const [key, value] of Object.entries(format1.disk)) device.disk.set(key, value);
  for (const [key, value] of Object.entries(format1.keychain)) device.keychain.set(key, value);
  for (const path of format1.files) device.files.add(path);
  device.network.set('offline');
  await device.open();

  const { orders, outbox, duty, draftOf } = device.session;
  const kinds = ['unapplied', 'duty', 'step', 'step', 'step'];
  expect(outbox.getState()).toMatchObject({
    actions: kinds.map((kind) => ({ kind })),
    ping_count: 1,
    attention: [{ reason: 'cancelled' }],
    unreadable: [],
  });
  const held = orders.getState().all.map(({ id, status }) => [status, draftOf(id).photos.length]);
  expect(Object.fromEntries(held)).toEqual({ settled: 2, cancelled: 1 });
  expect(duty.getState().on_duty).toBe(true);
  expect(device.files.size).toBe(3);
});
