import { DAY_MS, HOUR_MS } from '@lotkeeper/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useDatabase } from './support/database';
import { startServer } from './support/server';
import { HONDA, openSite } from './support/site';

const database = useDatabase();
const labelsOf = async (who, query) =>
  (await who.all(`/assignments?${query}`)).map((item) => item.spaceLabel).join(' ');

test('the summary counts phases and sums running fees before payments, for staff and for each Dealer', async () => {
  const { manager, dealer, rival, clock, addLot, park, pay, release } = await openSite(database);
  expect(await manager.get('/assignments/summary')).toMatchObject({ included: 0, accruing: '0.00', nextStepAt: null });
  await park('A1', 10);
  await park('A2', 190);
  await park('A3', 218);
  await park('B1', 215, rival);
  await release(await park('B2', 900));
  await pay('20.00');

  const own = { included: 1, grace: 1, overtime: 1, accruing: '45.00', accruingIn24h: '90.00', accruingIn7d: '270.00' };
  expect(await dealer.get('/assignments/summary')).toEqual({
    ...own,
    asOf: clock.ago(0),
    nextStepAt: clock.ago(-2 * HOUR_MS),
  });
  const all = { overtime: 2, accruing: '75.00', accruingIn24h: '135.00', nextStepAt: clock.ago(-HOUR_MS) };
  expect(await manager.get('/assignments/summary')).toMatchObject(all);
  const annex = await addLot({ name: 'Annex' });
  expect(await manager.get(`/assignments/summary?lotId=${annex.id}`)).toMatchObject({ overtime: 0, accruing: '0.00' });
});

test('lists sort by soonest step, fee or time on lot, and filter by phase, place and dealer', async () => {
  const { manager, dealer, rival, lot, spaces, park, release } = await openSite(database);
  await release(await park('A1', 300));
  await park('A2', 190);
  await park('A3', 218);
  await park('A4', 10);
  await park('B1', 215, rival);

  expect(await labelsOf(manager, '')).toBe('A4 A2 B1 A3 A1');
  expect(await labelsOf(manager, 'status=active&sort=next')).toBe('B1 A2 A3 A4');
  expect(await labelsOf(manager, 'sort=fee&phase=overtime')).toBe('A1 A3 B1');
  expect(await labelsOf(manager, `sort=longest&lotId=${lot.id}&dealerId=${dealer.id}`)).toBe('A1 A3 A2 A4');
  expect(await labelsOf(manager, `status=ended&spaceId=${spaces.A1}`)).toBe('A1');
  expect(await labelsOf(manager, 'phase=grace')).toBe('A2');
  expect(await labelsOf(rival, '')).toBe('B1');
  expect(await labelsOf(rival, `dealerId=${dealer.id}`)).toBe('');
});

test('a page that is asked for again follows the clock to the millisecond, both ways, and any write', async () => {
  const { manager, clock, park, release } = await openSite(database);
  await release(await park('A1', 300));
  await park('A2', 167);
  await park('A3', 214);
  const pages = async () => [await labelsOf(manager, 'phase=grace'), await labelsOf(manager, 'sort=next')];

  for (const [stepMs, ...expected] of [
    [0, '', 'A3 A2 A1'],
    [HOUR_MS, '', 'A3 A2 A1'],
    [1, 'A2', 'A3 A2 A1'],
    [HOUR_MS - 1, 'A2', 'A3 A2 A1'],
    [1, 'A2', 'A2 A3 A1'],
    [-2 * HOUR_MS, '', 'A3 A2 A1'],
  ]) {
    clock.advance(stepMs);
    expect(await pages()).toEqual(expected);
  }

  const names = async () => (await manager.get('/assignments?status=ended')).items.map((stay) => stay.dealerName);
  expect(await names()).toEqual(['Apex Motors']);
  await database.sql("update dealers set name = 'Apex Group' where name = 'Apex Motors'");
  expect(await names()).toEqual(['Apex Group']);
});

test('every sort pages through running and ended assignments in order, each once', async () => {
  const { manager, dealer, spaces, park, release } = await openSite(database, { lot: { rows: 5, cols: 8 } });
  const hours = fc.sample(fc.constantFrom(0, 10, 180, 192, 200, 218, 300, 301), { seed: 7, numRuns: 40 });
  for (const [index, label] of Object.keys(spaces).entries()) {
    const assignment = await park(label, hours[index]);
    if (index % 3 === 0) await release(assignment);
  }

  const ascendingBy = {
    '': (item) => -Date.parse(item.startedAt),
    longest: (item) => Date.parse(item.startedAt),
    fee: (item) => -Number(item.fee.amount),
    next: (item) => (item.fee.next ? Date.parse(item.fee.next.after) : Number.MAX_SAFE_INTEGER),
  };
  for (const [sort, key] of Object.entries(ascendingBy)) {
    const whole = await manager.all(`/assignments?sort=${sort}`);
    expect(new Set(whole.map(({ id }) => id)).size).toBe(40);
    expect(whole.map(key)).toEqual(whole.map(key).sort((a, b) => a - b));
    expect(await manager.all(`/assignments?sort=${sort}&limit=3`)).toEqual(whole);
    expect(await dealer.all(`/assignments?sort=${sort}&limit=7`)).toEqual(whole);
  }
});

test('a fee that steps between two pages is neither skipped nor repeated, and is shown as it now stands', async () => {
  const { manager, clock, park } = await openSite(database);
  for (const [label, hours] of Object.entries({ A1: 215, A2: 214, A3: 200 })) await park(label, hours);
  const first = await manager.get('/assignments?sort=next&limit=1');
  clock.advance(3 * HOUR_MS);
  const rest = await manager.get(`/assignments?sort=next&cursor=${first.nextCursor}`);
  const seen = [...first.items, ...rest.items].map((item) => `${item.spaceLabel} ${item.fee.amount}`);
  expect(seen).toEqual(['A1 30.00', 'A2 45.00', 'A3 30.00']);
});

test("a second server's figures follow every change that the first one makes", async () => {
  const { manager, dealer, spaces, clock, park, pay, waive, release } = await openSite(database);
  const another = async () => startServer(await database.openPool(), { clock });
  const second = await another();
  const figures = (who) =>
    Promise.all(['/assignments?status=active', '/assignments/summary', '/balances'].map((path) => who.get(path)));
  let waiver;
  const { id } = await park('A1', 218);
  const changes = [
    () => park('A2', 300),
    () => pay('100.00'),
    () => manager.patch(`/assignments/${id}`, { startedAt: clock.ago(20 * DAY_MS), reason: 'Gate log' }),
    () => manager.post(`/assignments/${id}/move`, { spaceId: spaces.C1 }),
    () => dealer.post('/vehicles', { vin: HONDA, assignmentId: id }),
    () => manager.patch(`/dealers/${dealer.id}`, { name: 'Apex & Sons' }),
    () => release({ id }),
    async () => (waiver = await waive({ id }, '5.00')),
    () => manager.post(`/ledger/${waiver.id}/reverse`, { reason: 'Wrong car' }),
    () => clock.advance(DAY_MS),
  ];
  let before;
  for (const change of [() => {}, ...changes]) {
    await change();
    // A new server has kept nothing, so its answers are the truth that the copies are held to.
    const fresh = await another();
    for (const { token } of [manager, dealer]) {
      expect(await figures(second.as(token))).toEqual(await figures(fresh.as(token)));
    }
    const now = await figures(second.as(dealer.token));
    expect(now).not.toEqual(before);
    before = now;
  }
});

test('polls that arrive together are each answered as their own member', async () => {
  const { dealer, rival, manager, as, park } = await openSite(database);
  await Promise.all([park('A1', 218), park('A2', 193, rival)]);
  const totals = new Map([
    [dealer, '45.00'],
    [as('no such token'), undefined],
    [rival, '30.00'],
    [manager, '75.00'],
  ]);
  const askers = Array.from({ length: 20 }, () => [...totals.keys()]).flat();
  for (let round = 0; round < 3; round++) {
    const replies = await Promise.all(askers.map((who) => who.send('GET', '/balances')));
    expect(replies.map(({ body }) => body.total)).toEqual(askers.map((who) => totals.get(who)));
  }
});
