import type { Context } from '../context.ts';
import { UPLOADS } from '../storage/photo-store.ts';

export const PROBE_PATH = `${UPLOADS}/probe.jpg`;

/** Finds at the start what would otherwise fail at the first settlement. */
export async function checkPhotoStore({ photos, database, log }: Context): Promise<void> {
  // Without the right to list a bucket, S3 answers "denied" in place of "no such photo".
  await photos.get(PROBE_PATH);
  try {
    await photos.put(PROBE_PATH, Buffer.from('probe'));
    await photos.remove(PROBE_PATH);
  } catch (err) {
    // A full disk must not keep the server from starting: reads still work, and space may come.
    log.error({ err }, 'photos cannot be stored');
  }

  const known = await database.db
    .selectFrom('settlement_photo')
    .select('storage_path')
    .limit(1)
    .executeTakeFirst();
  if (known && !(await photos.get(known.storage_path))) {
    log.error('the photo store lacks a photo that the database names: check DATA_DIR and S3_*');
  }
}
