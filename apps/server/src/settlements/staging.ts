import { limits, toIso, type PhotoSize, type SettlementPhoto } from '@field-repair/core';
import type { Context, TechnicianScope } from '../context.ts';
import type { Db, Tx } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';
import { digest } from '../digest.ts';
import { firstAssignedAt, lockOrder } from '../orders/queries.ts';
import { notFound, Refusal } from '../refusal.ts';
import { UPLOADS } from '../storage/photo-store.ts';
import { inspectJpeg } from './jpeg.ts';

type Staged = Tables['staged_photo'];
type PhotoFile = PhotoSize & { storage_path: string };

function stagedFor(db: Db, { technician_id }: TechnicianScope, orderId: string): Promise<Staged[]> {
  return db
    .selectFrom('staged_photo')
    .selectAll()
    .where('order_id', '=', orderId)
    .where('technician_id', '=', technician_id)
    .execute();
}

function checkRoom(staged: Staged[], { id, storage_path }: Staged): Refusal | null {
  const known = staged.find((photo) => photo.id === id);
  if (known && known.storage_path !== storage_path) {
    return new Refusal('already_exists', { detail: 'This id belongs to a different photo' });
  }
  if (known || staged.length < limits.stagedPhotos) return null;
  return new Refusal('too_large', { detail: `At most ${limits.stagedPhotos} uploads an order` });
}

/** Open to anyone who was ever assigned the order, since their bill may have to go unapplied. */
export async function stagePhoto(
  { database, photos, clock }: Context,
  scope: TechnicianScope,
  { order_id, id }: { order_id: string; id: string },
  bytes: Buffer,
): Promise<PhotoSize | Refusal> {
  const { company_id, technician_id } = scope;
  if (!(await firstAssignedAt(database.db, scope, order_id))) return notFound;
  const size = await inspectJpeg(bytes);
  if (size instanceof Refusal) return size;

  // The content is in the name, so a different photo under the same id overwrites nothing.
  const storage_path = `${UPLOADS}/${technician_id}/${order_id}_${id}_${digest(bytes).slice(0, 32)}.jpg`;
  const created_at = toIso(clock.now());
  const photo = { order_id, technician_id, id, storage_path, ...size, created_at };
  const refusal = checkRoom(await stagedFor(database.db, scope, order_id), photo);
  if (refusal) return refusal;

  await photos.put(storage_path, bytes);
  const result = await database.transact(async (tx) => {
    await lockOrder(tx, { company_id }, order_id);
    const lateRefusal = checkRoom(await stagedFor(tx.db, scope, order_id), photo);
    if (lateRefusal) return lateRefusal;
    await tx.db
      .insertInto('staged_photo')
      .values(photo)
      .onConflict((row) =>
        row.columns(['order_id', 'technician_id', 'id']).doUpdateSet({ created_at }),
      )
      .execute();
    return size;
  });
  if (result instanceof Refusal) await photos.remove(storage_path);
  return result;
}

/** Copies files to `{folder}/{n}.jpg`. Null stands where a source is gone. */
export async function copyPhotos(
  { photos, ids }: Context,
  sources: PhotoFile[],
  folder: string,
): Promise<(SettlementPhoto | null)[]> {
  // Every copy ends before the order's lock does, or a straggler could overwrite a later winner's.
  const copies = await Promise.allSettled(
    sources.map(async ({ storage_path: from, width, height, bytes }, index) => {
      const position = index + 1;
      const storage_path = `${folder}/${position}.jpg`;
      const photo = { id: ids.uuid(), position, storage_path, width, height, bytes };
      return (await photos.copy(from, storage_path)) ? photo : null;
    }),
  );
  return copies.map((copy) => {
    if (copy.status === 'rejected') throw copy.reason;
    return copy.value;
  });
}

export interface PhotoClaim {
  /**
   * With the order locked: copies the uploads to a folder, ahead of the rows that name them.
   * `folderOf` gets their digest. A retry must choose the same folder, or each would leave copies.
   */
  take: (tx: Tx, folderOf: (uploads: string) => string) => Promise<SettlementPhoto[] | Refusal>;
  /** After the transaction: removes the uploads' files if it took them for good. */
  release: () => Promise<void>;
}

export function claimPhotos(
  context: Context,
  scope: TechnicianScope,
  orderId: string,
  photoIds: string[],
): PhotoClaim {
  let taken: Staged[] = [];
  const missing = (isThere: (id: string, index: number) => unknown): Refusal | null => {
    const photo_ids = photoIds.filter((id, index) => !isThere(id, index));
    return photo_ids.length > 0 ? new Refusal('photo_missing', { photo_ids }) : null;
  };

  return {
    async take({ db }, folderOf) {
      if (photoIds.length === 0) return [];
      const staged = new Map((await stagedFor(db, scope, orderId)).map((row) => [row.id, row]));
      const notUploaded = missing((id) => staged.has(id));
      if (notUploaded) return notUploaded;
      taken = photoIds.flatMap((id) => staged.get(id) ?? []);
      const folder = folderOf(digest(taken.map((photo) => photo.storage_path).join()));
      const copies = await copyPhotos(context, taken, folder);
      await db
        .deleteFrom('staged_photo')
        .where('order_id', '=', orderId)
        .where('technician_id', '=', scope.technician_id)
        .where('id', 'in', photoIds)
        .execute();
      return missing((_, index) => copies[index]) ?? copies.filter((copy) => copy !== null);
    },
    async release() {
      if (taken.length === 0) return;
      try {
        const left = new Set(
          (await stagedFor(context.database.db, scope, orderId)).map(({ id }) => id),
        );
        const spent = taken.filter(({ id }) => !left.has(id));
        await Promise.all(spent.map((photo) => context.photos.remove(photo.storage_path)));
      } catch (err) {
        context.log.warn({ err }, 'claimed uploads were left behind');
      }
    },
  };
}
