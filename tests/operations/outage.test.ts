import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabase, startPostgres } from '../../apps/server/src/testing/postgres.ts';
import { Firm } from '../support/firm.ts';
import { BusyFirm } from './support/busy-firm.ts';
import { createBucket, startMinio } from './support/minio.ts';
import { openStore, serverProcess, temporaryFolder } from './support/stores.ts';

const mount = (folder) => spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=32m', 'tmpfs', folder]);

function canMount() {
  const folder = mkdtempSync(join(tmpdir(), 'field-repair-'));
  const isMounted = mount(folder).status === 0;
  if (isMounted) execFileSync('umount', [folder]);
  rmdirSync(folder);
  return isMounted;
}

function smallDisk() {
  const DATA_DIR = temporaryFolder();
  expect(mount(DATA_DIR).status).toBe(0);
  onTestFinished(() => void execFileSync('umount', ['-l', DATA_DIR]));
  const filler = join(DATA_DIR, 'filler');
  return {
    DATA_DIR,
    fill: () => expect(() => writeFileSync(filler, Buffer.alloc(2 ** 25))).toThrow(/ENOSPC/),
    free: () => rmSync(filler),
  };
}

/** Needs no privilege: the system refuses the process every write past a file's first byte. */
function fileSizeLimit() {
  const limit = (pid, size) => execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${size}:`]);
  return {
    DATA_DIR: temporaryFolder(),
    fill: (pid) => limit(pid, 1),
    free: (pid) => limit(pid, 'unlimited'),
  };
}

const disks = { 'a file-size limit': fileSizeLimit, ...(canMount() && { tmpfs: smallDisk }) };

it.for(Object.keys(disks))(
  'answers 503 on a full disk (%s), goes on reading, and recovers with no restart',
  async (name, { skip }) => {
    skip(process.platform !== 'linux', 'Only Linux can change the limits of a running process');
    const { DATA_DIR, fill, free } = disks[name]();
    const server = await serverProcess({ DATA_DIR });
    const firm = await Firm.add(server);
    const busy = await BusyFirm.start(firm);
    await busy.finishesJobs(4);

    fill(server.pid);
    await busy.gains(40, () => busy.unavailable);
    expect((await firm.console('GET', '/orders')).orders.length).toBeGreaterThan(3);

    free(server.pid);
    await busy.finishesJobs(8);
    await busy.expectNothingLost(await openStore({ DATA_DIR }));
  },
);

it('answers 503 while PostgreSQL or the bucket is away, and recovers with no restart', async () => {
  const [postgres, minio] = await Promise.all([startPostgres(), startMinio()]);
  onTestFinished(async () => void (await Promise.all([postgres.destroy(), minio.destroy()])));
  const DATABASE_URL = await createDatabase(postgres.url);
  const settings = {
    DATA_DIR: temporaryFolder(),
    DATABASE_URL,
    ...(await createBucket(minio.url)),
  };
  const server = await serverProcess(settings);
  const busy = await BusyFirm.start(await Firm.add(server));
  const health = () =>
    Promise.all(['/healthz', '/readyz'].map(async (at) => (await fetch(server.url + at)).status));
  await busy.finishesJobs(4);

  await postgres.stop('immediate');
  await busy.gains(16, () => busy.unavailable);
  expect(await health()).toEqual([503, 503]);
  await postgres.start();
  await busy.finishesJobs(4);

  await minio.stop();
  await busy.gains(8, () => busy.unavailable);
  expect(await health()).toEqual([200, 503]);
  // Pings need no bucket.
  await busy.gains(30);
  await minio.start();
  await busy.finishesJobs(4);

  expect(await health()).toEqual([200, 200]);
  await busy.expectNothingLost(await openStore(settings));
});
