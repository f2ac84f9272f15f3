import type { Context } from '../context.ts';
import { finishBulkLoad, type Row } from '../db/bulk.ts';
import type { Db } from '../db/database.ts';
import { newEpoch } from '../db/migrate.ts';
import type { Tables } from '../db/tables.ts';
import { checkArchive, readArchive, type OnRead } from './archive.ts';
import { MANIFEST, placeOf, readManifest, unpackPage, type Manifest } from './format.ts';
import { PHOTOS_AT_ONCE } from './in-batches.ts';

/** SQLite takes 32,766 in one statement. */
const VALUES_PER_INSERT = 30_000;

/** Reads all of the file and writes nothing. Throws unless this version can restore it. */
export async function checkBackup(file: string, onRead: OnRead = () => {}): Promise<Manifest> {
  await checkArchive(file, onRead);
  for await (const { name, bytes } of readArchive(file, () => {})) {
    if (name === MANIFEST) return readManifest(bytes);
  }
  throw new Error(`${file} has no ${MANIFEST}.`);
}

async function insert(db: Db, table: keyof Tables, rows: Row[]): Promise<void> {
  const atOnce = Math.floor(VALUES_PER_INSERT / Object.keys(rows[0] ?? {}).length);
  for (let start = 0; start < rows.length; start += atOnce) {
    await db
      .insertInto(table)
      .values(rows.slice(start, start + atOnce))
      .execute();
  }
}

/**
 * Fills an empty store from a file that has passed `checkBackup`. The rows are committed together
 * and after the last photo, so a restore that is cut short leaves the database empty.
 */
export function restore(
  { database, photos, ids }: Pick<Context, 'database' | 'photos' | 'ids'>,
  file: string,
  onRead: OnRead = () => {},
): Promise<{ rows: number; photos: number }> {
  return database.patientDb.transaction().execute(async (db) => {
    await database.lockSchema(db);
    if (await db.selectFrom('company').select('id').limit(1).executeTakeFirst()) {
      throw new Error(
        'This store is not empty, and was left as it is. Name a new DATA_DIR or DATABASE_URL.',
      );
    }
    // Wrong passwords tried on the empty store are all that it can hold.
    await db.deleteFrom('lockout').execute();

    const tally = { rows: 0, photos: 0 };
    const waiting: [path: string, bytes: Buffer][] = [];
    const putWaiting = (): Promise<unknown> =>
      Promise.all(waiting.splice(0).map(([path, bytes]) => photos.put(path, bytes)));
    for await (const { name, bytes } of readArchive(file, onRead)) {
      if (name === MANIFEST) continue;
      const place = placeOf(name);
      if ('path' in place) {
        tally.photos += 1;
        if (waiting.push([place.path, bytes]) === PHOTOS_AT_ONCE) await putWaiting();
      } else {
        const rows = await unpackPage(bytes);
        tally.rows += rows.length;
        await insert(db, place.table, rows);
      }
    }
    await putWaiting();
    await finishBulkLoad(database, db);
    // Tells phones that the older versions that they are about to see are the truth.
    await db
      .updateTable('store')
      .set({ store_epoch: newEpoch(ids) })
      .execute();
    return tally;
  });
}
