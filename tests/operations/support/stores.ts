import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject, onTestFinished } from 'vitest';
import { readSettings } from '../../../apps/server/src/settings.ts';
import { openContext } from '../../../apps/server/src/system.ts';
import { s3PhotoStore } from '../../../apps/server/src/storage/s3.ts';
import { createDatabase } from '../../../apps/server/src/testing/postgres.ts';
import { startTestServer } from '../../../apps/server/src/testing/test-server.ts';
import { virtualClock } from '../../../apps/server/src/testing/virtual-clock.ts';
import { startServer, type Settings } from '../../support/server-process.ts';
import { createBucket } from './minio.ts';

// Whatever these make is removed when the test ends.

export const STORE_KINDS = ['SQLite and a folder', 'PostgreSQL and S3'] as const;
export const [ONE_MACHINE, SHARED] = STORE_KINDS;
type Kind = (typeof STORE_KINDS)[number];

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'field-repair-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings of a store that holds nothing yet. */
export async function emptyStore(kind: Kind): Promise<Settings> {
  const DATA_DIR = join(temporaryFolder(), 'data');
  if (kind === ONE_MACHINE) return { DATA_DIR };
  const DATABASE_URL = await createDatabase(inject('postgresUrl'));
  return { DATA_DIR, DATABASE_URL, ...(await createBucket(inject('minioUrl'))) };
}

/** The database and the photos, with no server. */
export async function openStore(settings: Settings) {
  const context = await openContext(readSettings(settings));
  onTestFinished(() => context.database.close());
  return context;
}

/** The server in this process, on a clock that the test moves. */
export async function serverHere(settings: Settings, options = {}) {
  const clock = virtualClock();
  const photos = settings.S3_BUCKET ? s3PhotoStore(readSettings(settings)) : undefined;
  const server = await startTestServer({ clock, settings, photos, ...options });
  onTestFinished(() => server.close());
  return Object.assign(server, { clock });
}

export async function serverProcess(settings: Settings) {
  const server = await startServer(settings);
  onTestFinished(() => server.kill('SIGKILL'));
  return server;
}

export async function pathsUnder({ photos }, ...folders: string[]) {
  const paths: string[] = [];
  for (const folder of folders) for await (const { path } of photos.list(folder)) paths.push(path);
  return paths.sort();
}
