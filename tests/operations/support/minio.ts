import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { freePort } from '../../../apps/server/src/testing/postgres.ts';
import { programPath } from '../../../scripts/programs.ts';

const KEY = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };

/** A real MinIO of one's own, on a free loopback port and in a temporary folder. */
export async function startMinio() {
  const folder = await mkdtemp(join(tmpdir(), 'field-repair-minio-'));
  const address = `127.0.0.1:${await freePort()}`;
  const url = `http://${address}`;
  let child: ChildProcess;

  async function start() {
    const env = {
      HOME: folder,
      MINIO_UPDATE: 'off',
      MINIO_BROWSER: 'off',
      MINIO_CALLHOME_ENABLE: 'off',
      MINIO_ROOT_USER: KEY.accessKeyId,
      MINIO_ROOT_PASSWORD: KEY.secretAccessKey,
    };
    const args = ['server', join(folder, 'data'), '--address', address, '--quiet'];
    child = spawn(programPath('minio'), args, { env, stdio: 'ignore' });
    while (!(await fetch(`${url}/minio/health/cluster`).catch(() => null))?.ok) {
      if (child.exitCode !== null) throw new Error('MinIO ended before it was ready');
      await sleep(50);
    }
  }

  async function stop() {
    if (child.kill('SIGKILL')) await once(child, 'exit');
  }

  await start();
  return { url, start, stop, destroy: () => stop().then(() => rm(folder, { recursive: true })) };
}

/** Makes an empty bucket on that server, and gives its settings. */
export async function createBucket(S3_ENDPOINT: string) {
  const S3_BUCKET = `test-${randomUUID()}`;
  const client = new AwsClient({ ...KEY, service: 's3' });
  const reply = await client.fetch(`${S3_ENDPOINT}/${S3_BUCKET}`, { method: 'PUT' });
  if (!reply.ok) throw new Error(await reply.text());
  const key = { S3_ACCESS_KEY_ID: KEY.accessKeyId, S3_SECRET_ACCESS_KEY: KEY.secretAccessKey };
  return { S3_ENDPOINT, S3_BUCKET, ...key };
}
