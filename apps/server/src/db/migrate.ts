import { sql } from 'kysely';
import type { Ids } from '../context.ts';
import type { ColumnTypes, Engine } from './database.ts';
import { orders } from './migrations/001-orders.ts';
import { people } from './migrations/001-people.ts';
import { settlements } from './migrations/001-settlements.ts';
import type { Tables } from './tables.ts';

/** Each gives statements that each end a line with a semicolon. A store's version is how many it has had. */
const migrations: ((types: ColumnTypes) => string)[] = [
  (types) => people(types) + orders(types) + settlements(types),
];

export const SCHEMA_VERSION = migrations.length;

/**
 * One transaction under a lock, so a crash or a second process finds all of it or none. Kysely's
 * own migrator has neither on SQLite.
 */
export function migrate(
  { patientDb, types, lockSchema }: Engine,
  ids: Ids,
): Promise<Tables['store']> {
  return patientDb.transaction().execute(async (tx) => {
    await lockSchema(tx);
    await sql`create table if not exists store (
      schema_version integer not null, store_epoch text not null, token_secret text not null
    )`.execute(tx);
    const store =
      (await tx.selectFrom('store').selectAll().executeTakeFirst()) ??
      (await tx
        .insertInto('store')
        .values({ schema_version: 0, store_epoch: newEpoch(ids), token_secret: ids.secret() })
        .returningAll()
        .executeTakeFirstOrThrow());
    if (store.schema_version === SCHEMA_VERSION) return store;
    if (store.schema_version > SCHEMA_VERSION) {
      throw new Error(
        `This data is from a newer version of field-repair (format ${store.schema_version}; ` +
          `this one reads up to ${SCHEMA_VERSION}). Install the newer version.`,
      );
    }
    for (const migration of migrations.slice(store.schema_version)) {
      for (const statement of migration(types).split(/;$/m)) {
        if (statement.trim()) await sql.raw(statement).execute(tx);
      }
    }
    await tx.updateTable('store').set({ schema_version: SCHEMA_VERSION }).execute();
    return { ...store, schema_version: SCHEMA_VERSION };
  });
}

/** Short, since it travels in every order list's ETag. A restore must give the store a new one. */
export function newEpoch(ids: Ids): string {
  return ids.uuid().slice(-8);
}
