import { expect, test } from 'vitest';
import { useDatabase } from './support/database';
import { startServer } from './support/server';
import { HONDA, openSite, TESLA } from './support/site';

const database = useDatabase();
const COROLLA = { vin: '2T1BURHE0KC900417', make: 'Toyota', model: 'Corolla', year: 2019 };
const CRV = 'JHLRD77884C900121';

const found = async (who, list, q) =>
  (await who.all(`${list}&limit=2&q=${encodeURIComponent(q)}`)).map((item) => item.spaceLabel ?? item.vin).join(' ');

test('each typed word is found in any field, however it is spelled, parked or gone', async () => {
  const { manager, dealer, spaces, addLot, release } = await openSite(database);
  const annex = await addLot({ name: 'Côte Annex' });
  const add = async (spaceId, name, more) =>
    manager.post('/assignments', { spaceId, dealerId: (await manager.post('/dealers', { name })).id, ...more });
  const stays = [
    await add(spaces.B2, 'Peña 100% Autos', { vehicle: COROLLA, stockNumber: 'P-77' }),
    await add(annex.spaces.C3, 'O’Neil & Søn', { vehicle: { vin: CRV }, description: 'Dented Straße van' }),
  ];
  const expected = {
    B2: ['2019 Toyota Corolla', '2019', 'corolla 0417', '2T1 BURHE 0KC 900417', 'Pena', 'p77', '%', 'b2 PEÑA', 'main'],
    C3: ['CRV', 'cr-v', 'cr v', "O'Neil", 'oneil son', 'cote', 'STRASSE dented'],
    '': ['_', 'toyota crv', '2019toyota', "'; drop table lots; --"],
  };
  async function expectAllFound(lists) {
    for (const [label, searches] of Object.entries(expected)) {
      for (const q of searches) {
        for (const list of lists) {
          expect([list, q, await found(manager, list, q), await found(dealer, list, q)]).toEqual([list, q, label, '']);
        }
      }
    }
  }
  await expectAllFound(['/assignments?status=active', '/assignments?', '/vehicles?', '/vehicles?status=on_lot']);
  expect(await found(manager, '/assignments?status=ended', 'corolla')).toBe('');
  for (const stay of stays) await release(stay);
  await expectAllFound(['/assignments?status=ended', '/assignments?', '/vehicles?', '/vehicles?status=off_lot']);
  for (const list of ['/assignments?status=active', '/vehicles?status=sold', `/assignments?lotId=${annex.id}`]) {
    expect(await found(manager, list, 'corolla')).toBe('');
  }
});

test('an exact label comes first, and parked cars before those that have left, across pages', async () => {
  const { manager, spaces, dealer, clock, release } = await openSite(database);
  async function add(label) {
    clock.advance(1000);
    return manager.post('/assignments', { spaceId: spaces[label], dealerId: dealer.id, description: 'Audi A1' });
  }
  for (const label of ['A1', 'C1', 'C2']) await release(await add(label));
  for (const label of ['B1', 'A1', 'B2']) await add(label);
  await release(await add('C3'));
  expect(await found(manager, '/assignments?', 'a1')).toBe('A1 B2 B1 A1 C3 C2 C1');
  expect(await found(dealer, '/assignments?sort=longest', 'A 1')).toBe('A1 B1 B2 A1 C1 C2 C3');
});

test("a second server's search follows every change to a car that is not parked", async () => {
  const { admin, manager, dealer, lot, spaces, clock, park, release } = await openSite(database);
  const second = await startServer(await database.openPool(), { clock });
  const stay = await park('A1', 2);
  const path = `/assignments/${stay.id}`;
  const { id } = await dealer.post('/vehicles', { vin: HONDA, assignmentId: stay.id });
  const reason = 'Gate log';
  const steps = [
    [() => release(stay), { honda: 'A1/A1', tesla: '/' }],
    [() => manager.patch(`/dealers/${dealer.id}`, { name: 'Zenith' }), { apex: '/', zenith: 'A1/A1' }],
    [() => admin.patch(`/lots/${lot.id}`, { name: 'Quay' }), { main: '/', quay: 'A1/A1' }],
    [() => dealer.patch(`/vehicles/${id}`, { make: 'ŠKODA', year: 2020 }), { honda: '/', 'skoda 2020': 'A1/A1' }],
    [() => manager.patch(path, { stockNumber: 'Z9', spaceId: spaces.B4, reason }), { a1: '/', 'z9 b4': 'B4/B4' }],
    [() => dealer.post('/vehicles', { vin: TESLA }), { tesla: `/${TESLA}` }],
    [() => manager.post(`${path}/reopen`, { reason }), { skoda: 'B4/B4' }],
    [() => manager.post('/vehicles', { vin: TESLA, assignmentId: stay.id }), { tesla: 'B4/B4', skoda: `/${HONDA}` }],
    [() => manager.post(`${path}/void`, { reason }), { tesla: `/${TESLA}` }],
  ];
  for (const [change, expected] of steps) {
    await change();
    for (const who of [second.as(manager.token), second.as(dealer.token)]) {
      for (const [q, both] of Object.entries(expected)) {
        expect([q, `${await found(who, '/assignments?', q)}/${await found(who, '/vehicles?', q)}`]).toEqual([q, both]);
      }
    }
  }
  expect(await found(manager, '/assignments?status=void', 'tesla')).toBe('B4');
});

test("the map's stays are all of a lot's for staff, and only their own for a Dealer", async () => {
  const { manager, dealer, rival, lot, spaces, park, release } = await openSite(database);
  const { id, startedAt, terms } = await park('A1', 218);
  await park('B1', 0, rival);
  await release(await park('C1'));
  const own = { id, spaceId: spaces.A1, dealerId: dealer.id, startedAt, terms, hasCar: false };
  expect(await dealer.get(`/lots/${lot.id}/stays`)).toEqual({ items: [own] });
  expect((await manager.get(`/lots/${lot.id}/stays`)).items).toHaveLength(2);
});
