import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { postgresFolder } from '../../../../scripts/programs.ts';

/** A real PostgreSQL of one's own, on a free loopback port and in a temporary folder. */
export interface Postgres {
  /** Of its maintenance database: pass it to `createDatabase`. */
  url: string;
  /** Keeps the data and the port. `immediate` is a crash. */
  stop(mode?: 'fast' | 'immediate'): Promise<void>;
  start(): Promise<void>;
  restart(): Promise<void>;
  /** Stops it and removes its data. */
  destroy(): Promise<void>;
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivileged(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** Commits skip the disk unless `durable` is set, which a benchmark needs. */
export async function startPostgres({ durable = false } = {}): Promise<Postgres> {
  const programs = postgresFolder();
  const user = unprivileged();
  // Root's own TMPDIR may be closed to that user.
  const folder = await mkdtemp(join(user ? '/tmp' : tmpdir(), 'field-repair-postgres-'));
  if (user) await chown(folder, user.uid, user.gid);
  const run = async (program: string, ...args: string[]): Promise<void> => {
    const all = ['-D', join(folder, 'data'), ...args];
    await promisify(execFile)(join(programs, program), all, { ...user, cwd: folder });
  };

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k ${folder} -N 300${durable ? '' : ' -F'}`;
  let isRunning = false;
  const postgres: Postgres = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async start() {
      await run('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', options, 'start');
      isRunning = true;
    },
    async stop(mode = 'fast') {
      if (isRunning) await run('pg_ctl', '-w', '-m', mode, 'stop');
      isRunning = false;
    },
    restart: () => postgres.stop().then(postgres.start),
    destroy: () => postgres.stop('immediate').then(() => rm(folder, { recursive: true })),
  };
  await postgres.start();
  return postgres;
}

/** Makes an empty database on that server, and gives its URL. */
export async function createDatabase(serverUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(`/${name}`, serverUrl).href;
}
