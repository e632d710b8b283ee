import { DAY_MS, HOUR_MS, LIMITS } from '@lotkeeper/core';
import { describe, expect, test } from 'vitest';
import { useDatabase } from './support/database';
import { fakeClock, startServer } from './support/server';
import { HONDA, openSite, TESLA, UNKNOWN_VIN } from './support/site';

const database = useDatabase();
const reason = 'From the gate log';

describe('assigning', () => {
  test('a car that came 9 days 2 hours ago shows 45.00, the same to staff and to its dealer', async () => {
    const { manager, dealer, rival, lot, spaces, clock, park } = await openSite(database);
    const assignment = await park('A2', 218);
    expect(assignment).toMatchObject({
      lotId: lot.id,
      spaceLabel: 'A2',
      dealerName: 'Apex Motors',
      vehicle: null,
      endedAt: null,
      terms: { includedDays: 7, graceHours: 24, rate: '15.00' },
      fee: { elapsedMs: 218 * HOUR_MS, chargedDays: 3, amount: '45.00', next: { amount: '60.00' } },
      due: '45.00',
      events: [{ kind: 'assigned', at: clock.ago(0), by: 'Floor', to: clock.ago(218 * HOUR_MS) }],
    });
    const space = `/spaces/${spaces.A2}`;
    expect(await dealer.get(space)).toMatchObject({ space: { state: 'occupied' }, assignment });
    expect(await manager.get(space)).toEqual(await dealer.get(space));
    expect(await rival.get(space)).toEqual({ ...(await dealer.get(space)), assignment: null });
    expect(await rival.outcome('GET', `/assignments/${assignment.id}`)).toBe('404 not_found');
  });

  test('needs an available space and an active dealer, who need not have accepted yet', async () => {
    const { admin, manager, dealer, rival, spaces, park } = await openSite(database);
    const { member: invited } = await admin.post('/members', { email: 'new@example.com', role: 'dealer' });
    expect(await park('A1', 0, invited)).toMatchObject({ dealerName: 'new@example.com' });
    await dealer.post('/requests', { spaceId: spaces.A2 });
    await admin.patch(`/dealers/${rival.id}`, { active: false });
    await expect(park('A1')).rejects.toThrow(/409 .*Space state changed. A1 is now taken by new@example.com/);
    await expect(park('A2')).rejects.toThrow('Space state changed. A2 is now requested');
    await expect(park('A3', 0, rival)).rejects.toThrow('dealer_inactive');
    await expect(park('A3', 0, manager)).rejects.toThrow('not_a_dealer');
  });

  test('an arrival is never in the future, over 10 years back, or before the last car left', async () => {
    const { manager, dealer, rival, spaces, clock, park, release } = await openSite(database);
    const arrive = (label, agoMs, { id } = dealer) =>
      manager.outcome('POST', '/assignments', { spaceId: spaces[label], dealerId: id, startedAt: clock.ago(agoMs) });
    expect(await arrive('A1', -1)).toBe('422 bad_time');
    expect(await arrive('A1', LIMITS.backdateDays * DAY_MS + 1)).toBe('422 bad_time');
    expect(await arrive('A1', LIMITS.backdateDays * DAY_MS)).toBe('200');

    for (const label of ['A2', 'A3'])
      await release(await park(label, 50, rival), { endedAt: clock.ago(HOUR_MS), reason });
    expect(await arrive('A2', HOUR_MS + 1)).toBe('422 bad_time');
    expect(await arrive('A2', HOUR_MS)).toBe('200');
    expect(await arrive('A3', 2 * HOUR_MS, rival)).toBe('422 bad_time');

    await manager.post(`/assignments/${(await park('B1', 50, rival)).id}/move`, { spaceId: spaces.B2 });
    expect(await arrive('B1', 1)).toBe('422 bad_time');
  });

  test('saves the stay and its vehicle together, or neither', async () => {
    const { manager, dealer, spaces } = await openSite(database);
    const car = { dealerId: dealer.id, vehicle: { vin: HONDA }, stockNumber: ' 0042 ', description: 'Blue,\n dented' };
    expect(await manager.post('/assignments', { ...car, spaceId: spaces.A1 })).toMatchObject({
      vehicle: { make: 'Honda', status: 'on_lot', verified: true },
      stockNumber: '0042',
      description: 'Blue, dented',
    });
    const before = await database.contents();
    const assign = (more) => manager.outcome('POST', '/assignments', { ...car, spaceId: spaces.A2, ...more });
    expect(await assign()).toBe('422 duplicate_vin');
    expect(await assign({ vehicle: { vin: UNKNOWN_VIN } })).toBe('422 vin_unknown');
    expect(await assign({ vehicle: null, billedThrough: '2027-01-07' })).toBe('422 bad_time');
    expect(await database.contents()).toEqual(before);
  });

  test("takes a dealer's own terms, and no space of an archived lot", async () => {
    const { admin, manager, dealer, rival, addLot, park } = await openSite(database);
    const terms = { includedDays: 1, graceHours: 0, rate: '5.00' };
    await admin.patch(`/dealers/${dealer.id}`, { terms });
    expect([(await park('A1')).terms, (await park('A2', 0, rival)).terms.rate]).toEqual([terms, '15.00']);
    const annex = await addLot({ name: 'Annex' });
    await admin.patch(`/lots/${annex.id}`, { archived: true });
    const there = { spaceId: annex.spaces.A1, dealerId: dealer.id };
    expect(await manager.outcome('POST', '/assignments', there)).toBe('409 state_changed');
  });

  test('billed through today covers the fee so far, and not a step later in the day', async () => {
    const { manager, dealer, spaces, clock, owed } = await openSite(database);
    const car = { spaceId: spaces.A1, dealerId: dealer.id, startedAt: clock.ago(215 * HOUR_MS) };
    const stay = await manager.post('/assignments', { ...car, billedThrough: '2027-01-06' });
    expect(stay).toMatchObject({ billedThrough: '2027-01-06', billedBefore: '30.00', due: '0.00' });
    clock.advance(2 * HOUR_MS);
    await manager.patch(`/assignments/${stay.id}`, { billedThrough: '2027-01-06', reason });
    expect(await owed()).toBe('15.00');
  });

  test('`at` gives the fee at another instant, held to the start and the end', async () => {
    const { dealer, clock, park, release } = await openSite(database);
    const assignment = await park('A2', 218);
    const feeIn = async (days) =>
      (await dealer.get(`/assignments/${assignment.id}?at=${clock.ago(-days * DAY_MS)}`)).fee;
    expect((await feeIn(3)).amount).toBe('90.00');
    expect(await feeIn(-30)).toMatchObject({ asOf: assignment.startedAt, elapsedMs: 0, amount: '0.00' });
    await release(assignment);
    expect(await feeIn(3)).toMatchObject({ asOf: clock.ago(0), amount: '45.00', next: null });
  });
});

test('a move keeps the clock, terms, vehicle and money, and the old space shows it', async () => {
  const { admin, manager, dealer, rival, lot, spaces, clock, addLot, park, pay, stateOf, history } =
    await openSite(database);
  await admin.put(`/lots/${lot.id}/cells/1/1`, { isSpace: true, hasCharger: true });
  const { id } = await park('A1', 218);
  await dealer.post('/vehicles', { vin: HONDA, assignmentId: id });
  await pay('10.00');
  const { startedAt, terms, vehicle, fee } = await manager.put(`/assignments/${id}/recharging`, { recharging: true });
  await park('B1');
  const move = (spaceId) => manager.outcome('POST', `/assignments/${id}/move`, { spaceId });
  expect(await move(spaces.B1)).toBe('409 state_changed');
  expect(await move((await addLot({ name: 'Annex' })).spaces.A2)).toBe('422 other_lot');
  expect(await move(spaces.C4)).toBe('200');

  const moved = await dealer.get(`/assignments/${id}`);
  expect(moved).toMatchObject({ spaceLabel: 'C4', startedAt, terms, vehicle, fee, due: '35.00' });
  expect(moved.events.at(-1)).toMatchObject({ kind: 'moved', from: 'A1', to: 'C4' });
  expect([await stateOf('A1'), await stateOf('C4')]).toEqual(['available', 'occupied']);
  expect([await history(`spaceId=${spaces.A1}`), await history(`spaceId=${spaces.C4}`)]).toEqual([
    [],
    ['settlement 10.00'],
  ]);
  const movesFor = async (who) => (await who.get(`/spaces/${spaces.A1}`)).moves;
  expect(await movesFor(manager)).toEqual([
    { assignmentId: id, dealerName: 'Apex Motors', at: clock.ago(0), to: 'C4' },
  ]);
  expect(await movesFor(rival)).toEqual([]);
});

test('recharging needs a charger, and never pauses the clock', async () => {
  const { admin, manager, lot, clock, park, release, stateOf } = await openSite(database);
  const assignment = await park('A1', 194);
  const recharge = (recharging) => manager.outcome('PUT', `/assignments/${assignment.id}/recharging`, { recharging });
  expect(await recharge(true)).toBe('422 no_charger');
  await admin.put(`/lots/${lot.id}/cells/1/1`, { isSpace: true, hasCharger: true });
  const states = [];
  for (const recharging of [true, true, false, true])
    states.push(`${await recharge(recharging)} ${await stateOf('A1')}`);
  expect(states).toEqual(['200 recharging', '200 recharging', '200 occupied', '200 recharging']);
  clock.advance(DAY_MS);
  expect([(await release(assignment)).due, await stateOf('A1')]).toEqual(['45.00', 'available']);
});

describe('Release', () => {
  test('posts exactly one charge, also of 0.00, and only a correction can change the assignment afterwards', async () => {
    const { manager, spaces, park, release, history } = await openSite(database);
    const { id } = await release(await park('A2', 10));
    for (const [method, path, body] of [
      ['POST', '/release', {}],
      ['POST', '/move', { spaceId: spaces.A1 }],
      ['PUT', '/recharging', { recharging: false }],
    ]) {
      expect(await manager.outcome(method, `/assignments/${id}${path}`, body)).toBe('409 state_changed');
    }
    expect(await history()).toEqual(['overtime_charge 0.00']);
  });

  test('posts nothing if the fee has stepped since it was shown', async () => {
    const { manager, clock, park, release } = await openSite(database);
    const assignment = await park('A2', 216);
    clock.advance(1);
    const before = await database.contents();
    const stale = await manager.send('POST', `/assignments/${assignment.id}/release`, {
      expectedFee: assignment.fee.amount,
    });
    expect(stale).toMatchObject({ status: 409, body: { code: 'fee_changed', fee: { amount: '45.00' } } });
    expect(await database.contents()).toEqual(before);
    expect(await release(assignment, { expectedFee: '45' })).toMatchObject({ endedAt: clock.ago(0), due: '45.00' });
  });

  test('takes a real departure with a reason, and charges the fee of that moment', async () => {
    const { manager, clock, park, pay, release } = await openSite(database);
    const assignment = await park('A2', 242);
    await pay('30.00');
    const leave = (agoMs, more = { reason }) =>
      manager.outcome('POST', `/assignments/${assignment.id}/release`, { endedAt: clock.ago(agoMs), ...more });
    expect(await leave(HOUR_MS, {})).toBe('400 invalid');
    for (const agoMs of [-1, 242 * HOUR_MS + 1]) expect(await leave(agoMs)).toBe('422 bad_time');
    expect(await leave(30 * HOUR_MS, { reason, expectedFee: '60.00' })).toBe('409 fee_changed');

    const endedAt = clock.ago(30 * HOUR_MS);
    const ended = await release(assignment, { endedAt, reason, expectedFee: '30.00' });
    expect(ended).toMatchObject({ endedAt, fee: { amount: '30.00' }, due: '0.00' });
    expect(ended.events.at(-1)).toMatchObject({ kind: 'released', at: clock.ago(0), to: endedAt, reason });
  });

  test('for last week is a correction: it is dated then, and what was overpaid becomes credit', async () => {
    const { clock, park, pay, release } = await openSite(database);
    const assignment = await park('A2', 218 + 7 * 24);
    await pay('50.00');
    const { entries, effect } = await release(assignment, { endedAt: clock.ago(7 * DAY_MS), reason });
    expect(entries.find(({ kind }) => kind === 'overtime_charge')).toMatchObject({
      amount: '45.00',
      date: '2026-12-30',
    });
    expect(effect).toMatchObject({
      feeBefore: '150.00',
      feeAfter: '45.00',
      balances: [{ before: { outstanding: '100.00' }, after: { outstanding: '0.00', credit: '5.00' } }],
    });
  });
});

test('a server whose clock lags neither ends a stay before its start nor refuses the next car', async () => {
  const { manager, rival, spaces, park } = await openSite(database);
  const lagging = (await startServer(database.pool, { clock: fakeClock('2027-01-06T09:59:58Z') })).as(manager.token);
  const { id, startedAt } = await park('A1');
  expect(await lagging.post(`/assignments/${id}/release`)).toMatchObject({ endedAt: startedAt, fee: { elapsedMs: 0 } });
  expect(await lagging.outcome('POST', '/assignments', { spaceId: spaces.A1, dealerId: rival.id })).toBe('200');
});

test('a sale from an old view is refused, also at 0.00, and says where the vehicle is now', async () => {
  const { manager, dealer, park, stateOf } = await openSite(database);
  const { id: assignmentId } = await park('A1');
  const { id } = await dealer.post('/vehicles', { vin: HONDA, assignmentId });
  await manager.post('/vehicles', { vin: TESLA, assignmentId });
  const sell = (seenIn) => dealer.post(`/vehicles/${id}/sell`, { expectedFee: '0.00', assignmentId: seenIn });
  await expect(sell(assignmentId)).rejects.toThrow(/409 .*no longer holds a space/);

  const second = await park('A2');
  await dealer.post('/vehicles', { vin: HONDA, assignmentId: second.id });
  for (const seenIn of [assignmentId, null]) await expect(sell(seenIn)).rejects.toThrow(/409 .*is now in A2/);
  await sell(second.id);
  expect([await stateOf('A1'), await stateOf('A2')]).toEqual(['occupied', 'available']);
});
