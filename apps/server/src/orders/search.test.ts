import { searchTerms, searchText, type Order } from '@field-repair/core';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { foundFirm, type Firm } from '../testing/firm.ts';
import { useServer } from '../testing/use-server.ts';

const world = useServer();
const text = fc.string({ unit: fc.constantFrom(...'王李路号𠮷é，aB12"*_%-'), minLength: 3 });
let firm: Firm;
const newestFirst: Order[] = [];

async function search(q: string, limit = 1) {
  const query = new URLSearchParams({ q, limit: String(limit) });
  return (await firm.desk.ok(`GET /orders?${query}`)).orders;
}

beforeAll(async () => {
  firm = await foundFirm(world.server);
  for (const address of fc.sample(text, { seed: 7, numRuns: 60 })) {
    newestFirst.unshift(await firm.order('assigned', { address }));
    await world.clock.advance(1);
  }
});

describe('a search that reaches past the newest orders', () => {
  it('finds what reading every order would', async () => {
    const part = fc
      .tuple(fc.nat(59), fc.nat(5), fc.integer({ min: 1, max: 6 }))
      .map(([at, from, length]) => [...newestFirst[at].address].splice(from, length).join(''));
    const query = fc.array(fc.oneof(part, part, text), { maxLength: 2 }).map((p) => p.join(' '));
    await fc.assert(
      fc.asyncProperty(query, fc.integer({ min: 1, max: 3 }), async (q, limit) => {
        const matches = newestFirst.filter((order) =>
          searchTerms(q).every((term) => searchText(order).includes(term)),
        );
        expect(await search(q, limit)).toEqual(matches.slice(0, limit));
      }),
      { seed: 7, numRuns: 150 },
    );
  });

  it('follows an edit, and keeps to the company', async () => {
    const { id } = newestFirst[59];
    const other = await foundFirm(world.server);
    await other.order('assigned', { customer_name: '司马光' });
    await firm.desk.ok(`PATCH /orders/${id}`, { customer_name: '欧阳修' });
    expect(await search('欧阳')).toMatchObject([{ id }]);
    await firm.desk.ok(`PATCH /orders/${id}`, { customer_name: '司马迁' });
    expect(await search('欧阳')).toEqual([]);
    expect(await search('司马')).toMatchObject([{ id }]);
  });
});
