import type { TestProject } from 'vitest/node';
import { startPostgres } from '../../../apps/server/src/testing/postgres.ts';
import { startMinio } from './minio.ts';

/** Shared by the tests that never stop them. */
export default async function setup(project: TestProject) {
  const [postgres, minio] = await Promise.all([startPostgres(), startMinio()]);
  project.provide('postgresUrl', postgres.url);
  project.provide('minioUrl', minio.url);
  return () => Promise.all([postgres.destroy(), minio.destroy()]);
}
