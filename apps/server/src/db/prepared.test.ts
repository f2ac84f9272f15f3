import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Refusal } from '../refusal.ts';
import { useServer } from '../testing/use-server.ts';
import { prepared, preparedInsert } from './prepared.ts';

const world = useServer();
const insert = preparedInsert('lockout');
const select = prepared((db, { name_hash }: { name_hash: string }) =>
  db.selectFrom('lockout').select('failures').where('name_hash', '=', name_hash),
);
const newRow = (failures = 1) => ({
  name_hash: randomUUID(),
  failures,
  last_failure_at: '2027-03-01T00:00:00.000Z',
});
const stored = (row) => select(world.server.db, row);

describe('pipelined writes', () => {
  it('are seen by the next read, and are stored when the transaction returns', async () => {
    const [first, last] = [newRow(1), newRow(2)];
    const seen = await world.server.context.database.transact(async ({ db }) => {
      await insert(db, first);
      const rows = await select(db, first);
      await insert(db, last);
      return rows;
    });
    expect([seen, await stored(last)]).toEqual([[{ failures: 1 }], [{ failures: 2 }]]);
  });

  it('fail the whole transaction with their own error, and leave the connection usable', async () => {
    const { transact } = world.server.context.database;
    const [twice, after] = [newRow(), newRow()];
    const result = await transact(async ({ db }) => {
      for (const row of [twice, twice, after]) await insert(db, row);
    });
    expect(result).toMatchObject({ problem: { code: 'already_exists' } });
    expect([await stored(twice), await stored(after)]).toEqual([[], []]);
    await transact(({ db }) => insert(db, after));
    expect(await stored(after)).toHaveLength(1);
  });

  it('do not spoil a statement that is first prepared behind a failing one', async () => {
    const { transact } = world.server.context.database;
    const row = newRow();
    await transact(({ db }) => insert(db, row));
    const attempt = (added) =>
      transact(async ({ db }) => {
        await insert(db, added);
        return db.selectFrom('lockout').select('failures').where('failures', '>', 9).execute();
      });
    expect(await attempt(row)).toMatchObject({ problem: { code: 'already_exists' } });
    expect(await attempt(newRow(10))).toEqual([{ failures: 10 }]);
  });

  it('are undone by a refusal', async () => {
    const row = newRow();
    await world.server.context.database.transact(async ({ db }) => {
      await insert(db, row);
      return new Refusal('not_found');
    });
    expect(await stored(row)).toEqual([]);
  });
});
