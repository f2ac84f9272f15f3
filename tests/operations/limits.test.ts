import { readFileSync } from 'node:fs';
import { MINUTE_MS } from '@field-repair/core';
import { expect, it } from 'vitest';
import { callerAt } from '../../apps/server/src/limits/rate.ts';
import { serverLimits } from '../../apps/server/src/limits/server-limits.ts';
import { openSocket } from '../../apps/server/src/testing/caller.ts';
import { foundFirm } from '../../apps/server/src/testing/firm.ts';
import { jpeg } from '../../apps/server/src/testing/jpeg.ts';
import { eventually, signedInSocket } from './support/socket.ts';
import { serverHere } from './support/stores.ts';

async function firmOnServer(settings = {}) {
  const server = await serverHere(settings, { inMemory: true });
  const firm = await foundFirm(server);
  await server.clock.advance(MINUTE_MS);
  return { server, firm };
}

/** How many calls get through before the first 429. */
async function allowed(call: (n: number) => Promise<{ status?: number; statusCode?: number }>) {
  for (let count = 0; count < 15_000; count++) {
    const { status, statusCode } = await call(count);
    if ((status ?? statusCode) === 429) return count;
  }
  return Infinity;
}

it('limits each technician and each key apart, says how long to wait, and then forgives', async () => {
  const { server, firm } = await firmOnServer();
  const colleague = await firm.hire();
  // Refused before any query, which keeps this quick.
  expect(await allowed(() => firm.wang.call('GET /orders/x'))).toBe(3000);
  expect(1 + (await allowed(() => firm.desk.call('GET /orders/x')))).toBe(12_000);
  await colleague.ok('GET /me');
  await (await foundFirm(server)).desk.ok('GET /board');

  await server.clock.advance(45_000);
  const refused = await (await firm.signIn(firm.wang.account)).call('GET /me');
  expect(refused.body).toMatchObject({ code: 'rate_limited', retry_after_s: 15 });
  expect(refused.headers['retry-after']).toBe('15');
  await server.clock.advance(15_000);
  await firm.wang.ok('GET /me');
});

it('limits calls with no good token by address, and never a signed-in phone there', async () => {
  const { server, firm } = await firmOnServer();
  const headers = (n) => ({ authorization: 'Bearer stale', 'x-forwarded-for': `10.0.0.${n % 9}` });
  expect(await allowed((n) => firm.anyone.call('GET /me', undefined, headers(n)))).toBe(6000);
  expect((await firm.anyone.call('POST /auth/refresh', firm.wang.tokens)).status).toBe(429);
  await firm.wang.ok('GET /me');
  expect((await server.app.inject('/healthz')).statusCode).toBe(200);
  const elsewhere = await server.app.inject({ url: '/api/v1/me', remoteAddress: '10.9.9.9' });
  expect(elsewhere.statusCode).toBe(401);
});

it('believes X-Forwarded-For from the configured proxy only, and only its own entry', async () => {
  const { server } = await firmOnServer({ TRUST_PROXY: '10.0.0.5, loopback' });
  const signIn = (remoteAddress, forwarded) =>
    server.app.inject({
      method: 'POST',
      url: '/api/v1/auth/sign-in',
      remoteAddress,
      headers: { 'x-forwarded-for': forwarded },
      // A locked name costs no write.
      body: { account: 'x@example.com', password: 'a guess' },
    });
  const isLimited = async (...from) => (await signIn(...from)).json().code === 'rate_limited';
  let count = 0;
  while (count < 2000 && !(await isLimited('10.0.0.5', `10.1.0.${count % 9}, 192.0.2.1`))) count++;
  expect(count).toBe(1200);
  expect(await isLimited('10.0.0.5', '192.0.2.2')).toBe(false);
  expect(await isLimited('192.0.2.1', '192.0.2.2')).toBe(true);
});

it('counts an IPv6 subscriber once', () => {
  expect(callerAt('2001:db8:0:0:1:2:3:4')).toBe(callerAt('2001:db8::9'));
  expect(callerAt('2001:db8:0:1::9')).not.toBe(callerAt('2001:db8::9'));
  expect(callerAt('::ffff:192.0.2.1')).not.toBe(callerAt('::ffff:192.0.2.2'));
});

it('refuses a body, a batch, a picture or a page past its limit, and takes one at it', async () => {
  const { firm } = await firmOnServer();
  const { wang, desk } = firm;
  const nested = (depth) => `{"pings":${'['.repeat(depth - 1)}${']'.repeat(depth - 1)}}`;
  const padded = (bytes) => '{"pings":[]}'.padEnd(bytes);
  const json = (text) => wang.call('POST /pings', text, { 'content-type': 'application/json' });
  const batch = (size) => wang.call('POST /pings', { pings: Array(size).fill({}) });
  const { id } = await firm.order();
  const photo = (bytes) => wang.call(`PUT /orders/${id}/photos/${crypto.randomUUID()}`, bytes);
  const statuses = async (...calls) => (await Promise.all(calls)).map(({ status }) => status);

  expect(await statuses(...[32, 33, 100_000].map(nested).map(json))).toEqual([200, 400, 400]);
  expect(await statuses(...[262_144, 262_145].map(padded).map(json))).toEqual([200, 413]);
  expect(await statuses(batch(500), batch(501))).toEqual([200, 400]);
  const pictures = [await jpeg(0, 1600, 8), await jpeg(0, 8, 1601), Buffer.alloc(1_000_001)];
  expect(await statuses(...pictures.map(photo))).toEqual([200, 422, 413]);
  const page = (limit) => desk.call(`GET /orders?limit=${limit}`);
  expect(await statuses(page(1000), page(1001))).toEqual([200, 400]);
});

it.each([
  ['technician', 10],
  ['console', 100],
])('closes the oldest %s socket past %i', async (audience, limit) => {
  const { server, firm } = await firmOnServer();
  const token = audience === 'console' ? firm.key : firm.wang.tokens.access_token;
  const sockets = [];
  while (sockets.length <= limit) sockets.push(await openSocket(server, audience, token));
  expect(sockets.map(({ closedWith }) => closedWith)).toEqual([1008, ...Array(limit)]);
});

it('closes a socket that never signs in, and one that chatters', async () => {
  const { server, firm } = await firmOnServer();
  const silent = await openSocket(server, 'technician');
  const chatty = await openSocket(server, 'technician', firm.wang.tokens.access_token);
  for (let count = 1; count < 120; count++) await chatty.send({ type: 'heartbeat' });
  await server.clock.advance(9999);
  expect([silent.closedWith, chatty.closedWith]).toEqual([undefined, undefined]);
  await server.clock.advance(1);
  await chatty.send({ type: 'heartbeat' });
  expect([silent.closedWith, chatty.closedWith]).toEqual([1008, 1008]);
});

it('drops a real socket that does not read, or that sends too much, and no other', async () => {
  const { server, firm } = await firmOnServer();
  const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const open = () => signedInSocket(origin, firm.wang.tokens.access_token);
  const [reading, stuck, wordy] = [await open(), await open(), await open()];
  wordy.socket.send('x'.repeat(4097));
  expect(await wordy.closed).toBe(1009);
  const { clients } = server.app.websocketServer;
  await eventually(() => expect(clients.size).toBe(2));

  stuck.socket.pause();
  const { id, company_id } = await firm.order('assigned', { fault: '🔧'.repeat(2000) });
  const news = { kind: 'order', id, company_id, technician_ids: [firm.wang.id] };
  for (let sent = 0; sent < 10_000 && clients.size === 2; sent++) {
    server.context.database.changes.publish(news);
    await new Promise((resolve) => reading.socket.once('message', resolve));
  }
  expect(clients.size).toBe(1);
  const next = await firm.order();
  await eventually(() => expect(reading.hasOrder(next)).toBe(true));
});

it("states each count in the manual's table", () => {
  const manual = readFileSync('docs/server.md', 'utf8');
  const table = manual.slice(manual.indexOf('## Limits'));
  for (const [name, limit] of Object.entries(serverLimits)) {
    if (!/Ms$|Bytes$/.test(name)) expect(table, name).toContain(` ${limit.toLocaleString('en')} `);
  }
});
