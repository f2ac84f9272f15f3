import { sql } from 'kysely';
import type { Db, Engine } from './database.ts';
import type { Tables } from './tables.ts';

export type Row = Record<string, unknown>;

/** A whole table, a page at a time. */
export type ReadTable = (table: keyof Tables) => AsyncIterable<Row[]>;

const PAGE_ROWS = 1000;

async function* byCursor(db: Db, table: keyof Tables): AsyncIterable<Row[]> {
  await sql`declare pages no scroll cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(PAGE_ROWS)} from pages`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close pages`.execute(db);
}

async function* byRowId(db: Db, table: keyof Tables): AsyncIterable<Row[]> {
  const from = sql.table(table);
  for (let after = -1; ;) {
    const { rows } = await sql<{ last: number | null }>`select max(place) as last from (
      select rowid as place from ${from} where rowid > ${after} order by 1 limit ${PAGE_ROWS}
    )`.execute(db);
    const last = rows[0]?.last ?? null;
    if (last === null) return;
    const page = sql<Row>`select * from ${from} where rowid > ${after} and rowid <= ${last}`;
    yield (await page.execute(db)).rows;
    after = last;
  }
}

/** Shows `work` every table as it was at one moment, and keeps no other process waiting. */
export function withSnapshot<T>(
  { patientDb: db, kind }: Engine,
  work: (read: ReadTable) => Promise<T>,
): Promise<T> {
  if (kind === 'postgres') {
    const snapshot = db.transaction().setIsolationLevel('repeatable read');
    return snapshot.execute((tx) => work((table) => byCursor(tx, table)));
  }
  return db.connection().execute(async (held) => {
    // An ordinary transaction would take the write lock.
    await sql`begin deferred`.execute(held);
    try {
      return await work((table) => byRowId(held, table));
    } finally {
      await sql`rollback`.execute(held);
    }
  });
}

/** After rows came in with their ids: new ids must follow them, and plans must know the sizes. */
export async function finishBulkLoad({ kind }: Engine, tx: Db): Promise<void> {
  if (kind === 'sqlite') return;
  const { rows } = await sql<{ name: keyof Tables }>`
    select table_name::text as name from information_schema.columns
    where table_schema = current_schema() and column_name = 'id' and is_identity = 'YES'
  `.execute(tx);
  for (const { name } of rows) {
    await sql`select setval(pg_get_serial_sequence(${name}, 'id'), max(id))
      from ${sql.table(name)}`.execute(tx);
  }
  await sql`analyze`.execute(tx);
}
