import { expect, it } from '@jest/globals';
import { entrySchema, listOf, spaceSchema } from '@lotkeeper/core';
import { offlineCacheFor } from '@/api/offlineCache';
import { itemsOf, reloadInView } from '@/api/pages';
import { identityOf, useSession } from '@/store/session';
import { changesFrom } from '@/utils/edits';
import { keepInOrder } from '@/utils/keepInOrder';
import { readLeniently } from '@/utils/unknownKinds';

it("keeps a Dealer's cars and fee warning in the offline copy, however many maps came after them", async () => {
  useSession.setState({ session: { token: 't', me: { member: { id: 'd', role: 'dealer', dealerId: 'd' } } } });
  const { persister } = offlineCacheFor(identityOf(useSession.getState().session));
  const own = [
    ['summary', null],
    ['/assignments', { status: 'active' }, 'whole'],
    ['/assignments', { status: 'active', sort: 'next' }],
  ];
  const maps = Array.from({ length: 10 }, (_, lot) => ['map', lot]);
  const queries = [...own, ...maps].map((queryKey, dataUpdatedAt) => ({
    queryKey,
    state: { data: 'x'.repeat(100_000), dataUpdatedAt },
  }));
  await persister.persistClient({ timestamp: 0, buster: '', clientState: { queries } });
  const { clientState } = await persister.restoreClient();
  expect(clientState.queries.map(({ queryKey }) => queryKey)).toEqual([...own, ...maps.slice(5).reverse()]);
});

it.each([
  ['nothing has changed', 'bdfhjl', [1, 1], 'bdfhjl'],
  ['a row in view has gone', 'bdhjl', [1, 1], 'bdhj'],
  ['a new row has pushed one off the page in view', 'abdfhjl', [0, 0], 'ab'],
  ['the last page is in view', 'bdfhjk', [2, 2], 'bdfhjk'],
])('a poll makes one request and leaves no gap in a list, where %s', async (_case, now, inView, shown) => {
  const pageOf = (ids, cursor = '') => {
    const rest = [...ids].filter((id) => id > cursor);
    return { items: rest.slice(0, 2).map((id) => ({ id })), nextCursor: rest[2] ? rest[1] : null, loadedAt: 0 };
  };
  const held = [undefined, 'd', 'h'].map((cursor) => pageOf('bdfhjl', cursor));
  let requests = 0;
  const { pages } = await reloadInView(
    () => held,
    inView,
    async (cursor) => (requests++, pageOf(now, cursor)),
    true,
  );
  expect([requests, itemsOf(pages).map(({ id }) => id)]).toEqual([1, [...shown]]);
});

it('reads a kind that it does not know, but no other departure from the contract', () => {
  const space = { id: 's', label: 'A1', row: 1, col: 1, hasCharger: false, state: 'flooded', depth: 3 };
  const read = (item) => readLeniently(listOf(spaceSchema.nullable()), { items: [item], nextCursor: null });
  expect(read(space).items[0].state).toBe('flooded');
  expect(read({ ...space, state: undefined })).toBeUndefined();
  expect(read({ ...space, row: '1' })).toBeUndefined();
  expect(readLeniently(entrySchema.pick({ amount: true }), { amount: '4.5' })).toBeUndefined();
});

it('sends only the fields that were changed, with what was seen of them', () => {
  const seen = { name: 'A', email: 'a@example.com', details: null, terms: { days: 7, rate: '15.00' } };
  const typed = { name: 'B', email: undefined, details: '', terms: { rate: '15.00', days: '7' }, reason: 'Typo' };
  const expected = { name: 'A', email: 'a@example.com' };
  expect(changesFrom(seen, typed)).toStrictEqual({ name: 'B', email: null, reason: 'Typo', expected });
});

it.each([
  ['Apex owes $150.00', 'Apex owes $150.00'],
  ['Apex\u202E owes $150.00', '\u200EApex owes $150.00'],
  ['Apex\u2069\u2067 owes $150.00', '\u200EApex owes $150.00'],
  ['سيارات النور · 12 days so far', '\u200E\u2068سيارات النور\u2069 · 12 days so far'],
])('keeps %j in order', (sentence, shown) => expect(keepInOrder(sentence)).toBe(shown));
