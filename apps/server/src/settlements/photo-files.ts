import { idSchema, limits } from '@field-repair/core';
import * as z from 'zod';
import type { CompanyScope, Context } from '../context.ts';
import { Content } from '../http/routes.ts';
import { findOrder, type OrderScope } from '../orders/queries.ts';
import { notFound, type Refusal } from '../refusal.ts';

export const JPEG = 'image/jpeg';

export const photoParams = z.object({
  id: idSchema,
  n: z.coerce.number().pipe(z.int32()).describe(`From 1 to ${limits.photos}`),
});
type PhotoAddress = z.infer<typeof photoParams>;

async function fileOf(
  { photos }: Context,
  row: { storage_path: string } | undefined,
): Promise<Content | Refusal> {
  const bytes = row && (await photos.get(row.storage_path));
  return bytes ? new Content(bytes, { 'content-type': JPEG }) : notFound;
}

export async function settlementPhoto(
  context: Context,
  scope: OrderScope,
  { id, n }: PhotoAddress,
): Promise<Content | Refusal> {
  const { db } = context.database;
  if (!(await findOrder(db, scope, id))) return notFound;
  const row = await db
    .selectFrom('settlement')
    .innerJoin('settlement_photo', 'settlement_id', 'settlement.id')
    .select('storage_path')
    .where('order_id', '=', id)
    .where('position', '=', n)
    .executeTakeFirst();
  return fileOf(context, row);
}

export async function unappliedPhoto(
  context: Context,
  { company_id }: CompanyScope,
  { id, n }: PhotoAddress,
): Promise<Content | Refusal> {
  const row = await context.database.db
    .selectFrom('unapplied_settlement')
    .innerJoin('unapplied_photo', 'settlement_id', 'unapplied_settlement.id')
    .select('storage_path')
    .where('company_id', '=', company_id)
    .where('settlement_id', '=', id)
    .where('position', '=', n)
    .executeTakeFirst();
  return fileOf(context, row);
}
