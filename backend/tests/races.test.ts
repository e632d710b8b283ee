import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { onPostgres, useDatabase } from './support/database';
import { startServer } from './support/server';
import { HONDA, openSite } from './support/site';

const CLIENTS = 50;

// The embedded engine has one connection, so nothing can race on it.
describe.runIf(onPostgres)('two servers and 50 clients at once', () => {
  const database = useDatabase();

  async function openRace() {
    const site = await openSite(database, { lot: { rows: 10, cols: 5 } });
    const servers = [site, await startServer(await database.openPool(), { clock: site.clock })];
    /** Counts the outcomes of the calls that `call` describes, as [member, path, body]. */
    async function race(call) {
      const outcomes = await Promise.all(
        Array.from({ length: CLIENTS }, (_, n) => {
          const [who, path, body] = call(n);
          return servers[Math.floor(n / 3) % 2].as(who.token).outcome('POST', path, body);
        }),
      );
      return outcomes.reduce((counts, outcome) => ({ ...counts, [outcome]: (counts[outcome] ?? 0) + 1 }), {});
    }
    return { ...site, race, spaceIds: Object.values(site.spaces) };
  }

  test('one pending request a space, and at most 10 a dealer', async () => {
    const { dealer, rival, join, spaceIds, race } = await openRace();
    const first = await race((n) => [n % 2 ? dealer : rival, '/requests', { spaceId: spaceIds[0] }]);
    expect(first).toEqual({ 200: 1, '409 space_unavailable': 49 });
    const third = await join('dealer', 'Third');
    const many = await race((n) => [third, '/requests', { spaceId: spaceIds[n] }]);
    expect(many).toEqual({ 200: 10, '409 space_unavailable': 1, '422 too_many_requests': 39 });
  });

  test('payments, waivers and refunds never exceed their limits, and a reversal happens once', async () => {
    const { manager, dealer, park, owed, race } = await openRace();
    const { id } = await park('A1', 218);
    for (const [path, refusal] of [
      ['/settlements', '422 exceeds_balance'],
      [`/assignments/${id}/waivers`, '422 exceeds_fee'],
      ['/refunds', '422 exceeds_credit'],
    ]) {
      const body = () => ({ id: randomUUID(), dealerId: dealer.id, amount: '5.00', reason: 'Goodwill' });
      expect(await race(() => [manager, path, body()])).toEqual({ 200: 9, [refusal]: 41 });
    }
    expect(await owed()).toBe('0.00');
    const [entry] = await manager.all('/ledger');
    expect(await race(() => [manager, `/ledger/${entry.id}/reverse`, { reason: 'Typo' }])).toEqual({
      200: 1,
      '422 already_reversed': 49,
    });
    // The refund that was taken back left a credit of 5.00.
    await park('A2', 218);
    const payment = { id: randomUUID(), dealerId: dealer.id, amount: '1.00' };
    expect([await race(() => [manager, '/settlements', payment]), await owed()]).toEqual([{ 200: CLIENTS }, '39.00']);
  });

  test('Release and Mark sold post one charge between them', async () => {
    const { manager, dealer, park, history, race } = await openRace();
    const { id } = await park('A1', 218);
    const vehicle = await dealer.post('/vehicles', { vin: HONDA, assignmentId: id });
    const counts = await race((n) =>
      n % 2 ? [manager, `/assignments/${id}/release`] : [dealer, `/vehicles/${vehicle.id}/sell`],
    );
    // A released vehicle can still be sold, once.
    expect(counts[200]).toBeLessThanOrEqual(2);
    expect([counts[200] + counts['409 state_changed'], await history()]).toEqual([CLIENTS, ['overtime_charge 45.00']]);
  });

  test('mixed writes on the same few spaces never deadlock, and leave the map true', async () => {
    const { manager, dealer, rival, lot, spaceIds, park, race } = await openRace();
    const parked = [await park('A1', 900), await park('A2', 900), await park('A3', 900, rival)];
    for (let round = 0; round < 4; round++) {
      const counts = await race((n) => {
        const spaceId = spaceIds[(n * 7 + round) % (8 + 4 * round)];
        return [
          [manager, `/assignments/${parked[n % 3].id}/move`, { spaceId }],
          [manager, '/settlements', { id: randomUUID(), dealerId: dealer.id, amount: '1.00', spaceId }],
          [rival, '/requests', { spaceId }],
          [manager, '/assignments', { spaceId, dealerId: dealer.id }],
          [
            manager,
            `/assignments/${parked[n % 3].id}/waivers`,
            { id: randomUUID(), amount: '1.00', reason: 'Goodwill' },
          ],
        ][n % 5];
      });
      expect(Object.keys(counts).filter((outcome) => !/^(200|409|422)/.test(outcome))).toEqual([]);
    }
    const { spaces } = await manager.get(`/lots/${lot.id}/map`);
    const inState = (state) =>
      spaces
        .filter((space) => space.state === state)
        .map(({ id }) => id)
        .sort();
    const spacesOf = async (list) => (await manager.all(list)).map(({ spaceId }) => spaceId).sort();
    expect(inState('occupied')).toEqual(await spacesOf('/assignments?status=active'));
    expect(inState('requested')).toEqual(await spacesOf('/requests?status=pending'));
  });
});
