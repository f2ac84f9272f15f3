import { copyFile, readdir, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { readSettings } from '../../apps/server/src/settings.ts';
import { openContext } from '../../apps/server/src/system.ts';
import { createDatabase } from '../../apps/server/src/testing/postgres.ts';
import { expect, inject, it } from 'vitest';
import { Firm } from '../support/firm.ts';
import { BusyFirm, expectNoPhotoRowWithoutItsFile } from './support/busy-firm.ts';
import {
  emptyStore,
  ONE_MACHINE,
  openStore,
  serverProcess,
  temporaryFolder,
} from './support/stores.ts';

const KILLS = 20;

it.each(['SQLite', 'PostgreSQL'])(
  `loses nothing acknowledged, and applies nothing twice, over ${KILLS} kills on %s`,
  { timeout: 300_000 },
  async (database) => {
    const settings = await emptyStore(ONE_MACHINE);
    if (database !== 'SQLite') settings.DATABASE_URL = await createDatabase(inject('postgresUrl'));
    let server = await serverProcess(settings);
    const busy = await BusyFirm.start(await Firm.add(server));

    for (let kill = 0; kill < KILLS; kill++) {
      // A different number of replies each time, so that the kills fall all over a job.
      await busy.gains(20 + ((kill * 7) % KILLS));
      await server.kill('SIGKILL');
      // A copy is inspected, so that it is the next server that has to recover the real one.
      await inspect(settings);
      server = await serverProcess({ ...settings, PORT: '0' });
      busy.origins = [server.url];
    }

    await busy.expectNothingLost(await openStore(settings));
    expect(busy.interrupted).toBeGreaterThanOrEqual(KILLS);
    expect(busy.settled.size).toBeGreaterThan(KILLS / 2);
  },
);

async function inspect(settings) {
  const DATA_DIR = temporaryFolder();
  for (const name of await readdir(settings.DATA_DIR).catch(() => [])) {
    const [from, to] = [settings.DATA_DIR, DATA_DIR].map((folder) => join(folder, name));
    await (name === 'photos' ? symlink(from, to) : copyFile(from, to));
  }
  const store = await openContext(readSettings({ ...settings, DATA_DIR }));
  await expectNoPhotoRowWithoutItsFile(store).finally(store.database.close);
}
