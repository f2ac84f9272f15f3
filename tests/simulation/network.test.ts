import { MINUTE_MS } from '@field-repair/core';
import { expect, it } from 'vitest';
import { once, scene } from './scene.ts';

it.each([200, 302, 401, 403])(
  "a portal's %i page counts as nothing, and signs nobody out",
  async (status) => {
    const { world, device, order, pass, outbox, history, setDuty } = await scene();
    device.network.portalStatuses = [status];
    device.network.set('portal');
    await world.tap(device, order, 'accept');
    await setDuty(true);
    await pass(20 * MINUTE_MS);
    expect(outbox()).toMatchObject({ actions: { length: 2 }, attention: [] });
    expect(Math.abs(device.session.now() - world.time.now())).toBeLessThan(1000);

    await world.reconnect(device);
    expect(await history()).toEqual(['assign', 'accept']);
  },
);

it('ten requests on an expired token share one refresh, whose lost reply signs nobody out', async () => {
  const { world, device, technician, pass, outbox, sentTo } = await scene();
  const orders = [];
  for (let count = 0; count < 10; count++) orders.push(await world.assign(technician));
  await pass(2000);
  device.network.set('offline');
  for (const order of orders) await world.tap(device, order, 'accept');
  await pass(20 * MINUTE_MS);

  device.network.sent.length = 0;
  device.network.intercept = once(/refresh/, 'reply_lost');
  device.network.set('good');
  device.phone.wake();
  await pass(14_000);
  expect(sentTo(/refresh/)).toHaveLength(1);
  await pass(MINUTE_MS);
  expect(sentTo(/refresh/)).toHaveLength(2);
  expect(outbox()).toMatchObject({ actions: [], attention: [] });
  for (const order of orders) expect((await world.detail(order)).order.status).toBe('accepted');
});

it('a round is five attempts; the next comes after a few minutes, or at once on Retry', async () => {
  const { world, device, order, pass, sentTo, outbox } = await scene();
  device.network.intercept = ({ url }) => (/transition/.test(url) ? 'error_before' : undefined);
  await world.tap(device, order, 'accept');
  await pass(2 * MINUTE_MS);
  expect(sentTo(/transition/)).toHaveLength(5);
  expect(outbox().actions).toMatchObject([{ attempts: 5 }]);
  await pass(2 * MINUTE_MS);
  expect(sentTo(/transition/)).toHaveLength(10);
  void device.session.refresh();
  await pass(400);
  expect(sentTo(/transition/)).toHaveLength(11);
});

it('Retry-After is obeyed, even on Retry', async () => {
  const { world, device, order, pass, sentTo, history } = await scene();
  const handle = world.server.around;
  world.server.around = async (request, next) => {
    if (!/transition/.test(request.url)) return next();
    world.server.around = handle;
    const headers = { 'server-time': String(world.time.now()), 'retry-after': '100' };
    const text = JSON.stringify({ status: 503, code: 'unavailable', title: 'Unavailable' });
    return { status: 503, header: (name) => headers[name] ?? null, text };
  };
  await world.tap(device, order, 'accept');
  await pass(50_000);
  void device.session.refresh();
  await pass(45_000);
  expect(sentTo(/transition/)).toHaveLength(1);
  await pass(10_000);
  expect(await history()).toEqual(['assign', 'accept']);
});

it('a socket that died silently is replaced, and what it missed is fetched', async () => {
  const { world, device, order, pass, shown, noticed } = await scene();
  device.network.cutSockets({ silently: true });
  await world.dispatch('POST', `/orders/${order.id}/cancel`, {});
  await pass(MINUTE_MS);
  expect(shown().status).toBe('cancelled');
  expect(noticed()).toEqual(['order_cancelled']);
});

it('with no socket, the reply to a ping brings a new order', async () => {
  const { world, technician, pass, setDuty, noticed } = await scene({
    prepare: ({ network }) => (network.socketsBlocked = true),
  });
  await setDuty(true);
  await pass(5000);
  await world.assign(technician);
  await pass(MINUTE_MS);
  expect(noticed()).toEqual(['order_assigned']);
});

it('a phone that kept up through replies is told that its list is unchanged', async () => {
  const { world, device, order, pass } = await scene();
  await world.tap(device, order, 'accept');
  await pass(2000);
  const statuses = [];
  world.server.around = async ({ url }, next) => {
    const reply = await next();
    if (url.endsWith('/orders')) statuses.push(reply.status);
    return reply;
  };
  expect(await world.time.until(device.session.refresh())).toBe(true);
  expect(statuses).toEqual([304]);
});
