import { join } from 'node:path';
import { MINUTE_MS } from '@field-repair/core';
import { expect, it } from 'vitest';
import { backUp } from '../../apps/server/src/backup/back-up.ts';
import { restore } from '../../apps/server/src/backup/restore.ts';
import { startTestServer } from '../../apps/server/src/testing/test-server.ts';
import { scene } from '../simulation/scene.ts';
import { temporaryFolder } from './support/stores.ts';

it('a phone takes the older orders of a restored server, stays signed in and works on', async () => {
  const { world, device, technician, order, shown, pass, history } = await scene();
  const file = join(temporaryFolder(), 'backup.tar');
  await backUp(world.server.real.context, file);
  await world.tap(device, order, 'accept');
  await world.tap(device, order, 'start');
  await world.assign(technician);
  await pass(MINUTE_MS);
  expect(shown()).toMatchObject({ status: 'in_progress', version: 3, queued: [] });
  expect(device.session.orders.getState().all).toHaveLength(2);

  await world.server.close();
  const real = await startTestServer({ clock: world.time, seed: 'new machine', inMemory: true });
  await restore(real.context, file);
  await real.restart();
  Object.assign(world.server, { real });
  await pass(2 * MINUTE_MS);
  expect(device.session.orders.getState().all).toMatchObject([{ status: 'assigned', version: 1 }]);

  await world.tap(device, order, 'accept');
  await pass(MINUTE_MS);
  expect(await history()).toEqual(['assign', 'accept']);
  expect(shown()).toMatchObject({ status: 'accepted', version: 2, queued: [] });
});
