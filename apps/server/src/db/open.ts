import { join } from 'node:path';
import type { Ids } from '../context.ts';
import type { Settings } from '../settings.ts';
import { transactOn, type Database, type Engine } from './database.ts';
import { migrate } from './migrate.ts';

export const SQLITE_FILE = 'field-repair.sqlite';

/** Brings the engine's data up to this version. Closes the engine if it cannot. */
export async function databaseOn(engine: Engine, ids: Ids): Promise<Database> {
  try {
    return { ...engine, store: await migrate(engine, ids), transact: transactOn(engine) };
  } catch (error) {
    await engine.close();
    throw error;
  }
}

/** Only the driver in use is loaded. */
export async function openDatabase(
  { DATABASE_URL, DATA_DIR }: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>,
  ids: Ids,
): Promise<Database> {
  const engine = DATABASE_URL
    ? await (await import('./postgres.ts')).openPostgres(DATABASE_URL)
    : await (await import('./sqlite.ts')).openSqlite(join(DATA_DIR, SQLITE_FILE));
  return databaseOn(engine, ids);
}
