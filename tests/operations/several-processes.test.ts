import { existsSync } from 'node:fs';
import { expect, inject, it, onTestFinished } from 'vitest';
import { createDatabase, startPostgres } from '../../apps/server/src/testing/postgres.ts';
import { callerOf, Firm } from '../support/firm.ts';
import { BusyFirm } from './support/busy-firm.ts';
import { createBucket } from './support/minio.ts';
import { eventually, signedInSocket } from './support/socket.ts';
import { emptyStore, openStore, serverProcess, SHARED, temporaryFolder } from './support/stores.ts';

/** Both start, and so migrate, at the same moment. They share no folder. */
async function twoServers(settings) {
  const start = () => serverProcess({ ...settings, DATA_DIR: `${temporaryFolder()}/data` });
  const [a, b] = await Promise.all([start(), start()]);
  return { a, b, firm: await Firm.add(a) };
}

const signIn = ({ url }, { account, password }) =>
  callerOf(`${url}/api/v1`)('POST', '/auth/sign-in', { account, password });

it('shares orders, photos, lockouts and revocations between two processes', async () => {
  const { a, b, firm } = await twoServers(await emptyStore(SHARED));
  const deskOnB = callerOf(`${b.url}/api/v1/console`, firm.key);
  const wang = await firm.hire();
  const { access_token } = await signIn(a, wang);
  const phone = await signedInSocket(b.url, access_token);
  const desk = await signedInSocket(b.url, firm.key, '/api/v1/console/live');

  const order = await firm.orderAt('settled', wang);
  await eventually(() =>
    expect([phone.hasOrder(order), desk.hasOrder(order)]).toEqual([true, true]),
  );
  const photo = `/orders/${order.id}/settlement/photos/1`;
  expect(await deskOnB('GET', photo)).toEqual(await firm.console('GET', photo));
  expect([a, b].filter(({ settings }) => existsSync(settings.DATA_DIR))).toEqual([]);

  const li = await firm.hire();
  const guesses = [a, b, a, b, a, b, a, b].map((server) =>
    signIn(server, { ...li, password: 'a wrong guess' }).catch(String),
  );
  const tried = (await Promise.all(guesses)).filter((text) => /invalid_credentials/.test(text));
  expect(tried).toHaveLength(5);
  for (const server of [a, b]) await expect(signIn(server, li)).rejects.toThrow('locked_out');

  const meOnB = () => callerOf(`${b.url}/api/v1`, access_token)('GET', '/me');
  await meOnB();
  await firm.console('PATCH', `/technicians/${wang.id}`, { active: false });
  expect(await phone.closed).toBe(4401);
  await expect(meOnB()).rejects.toThrow('account_not_active');

  const { keys } = JSON.parse(await a.run('key', 'list', '--json'));
  await a.run('key', 'revoke', keys[0].id);
  expect(await desk.closed).toBe(4401);
  await eventually(() => expect(deskOnB('GET', '/board')).rejects.toThrow('unauthorized'));
});

it('loses nothing when one is killed, and is live again after PostgreSQL restarts', async () => {
  const postgres = await startPostgres();
  onTestFinished(() => postgres.destroy());
  const DATABASE_URL = await createDatabase(postgres.url);
  const settings = { DATABASE_URL, ...(await createBucket(inject('minioUrl'))) };
  const { a, b, firm } = await twoServers(settings);

  const busy = await BusyFirm.start(firm);
  busy.origins = [a.url, b.url];
  await busy.finishesJobs(6);
  await b.kill('SIGKILL');
  busy.origins = [a.url];
  await busy.finishesJobs(6);
  await busy.expectNothingLost(await openStore(settings));

  const c = await serverProcess({ ...b.settings, PORT: '0' });
  const wang = await firm.hire();
  const { access_token } = await signIn(a, wang);
  const before = await signedInSocket(c.url, access_token);
  await postgres.restart();
  // Told to connect again and fetch, since it may have missed something.
  expect(await before.closed).toBe(1012);
  // As a phone does: each process that comes back closes the sockets once.
  await eventually(async () => {
    const after = await signedInSocket(c.url, access_token);
    const told = new Promise((resolve) => after.socket.once('message', resolve));
    const order = await firm.assign(wang);
    await Promise.race([told, after.closed]);
    expect(after.hasOrder(order)).toBe(true);
  });
});
