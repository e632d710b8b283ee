import { HOUR_MS } from '@lotkeeper/core';
import { describe, expect, test } from 'vitest';
import { useDatabase } from './support/database';
import { HONDA, openSite, TESLA, UNKNOWN_VIN } from './support/site';

const database = useDatabase();
const TYPED = { make: 'Lada', model: 'Niva', year: 1988 };
const WRONG_CHECK_DIGIT = '1HGCM82623A900286';

describe('saving a vehicle', () => {
  test('a VIN is decoded, also as people type it', async () => {
    const { dealer } = await openSite(database);
    const honda = { vin: HONDA, make: 'Honda', model: 'Accord', year: 2003, checkDigitOk: true };
    expect(await dealer.get(`/vin/${HONDA}`)).toEqual(honda);
    expect(await dealer.get('/vin/1hg-cm82633a004352')).toEqual(honda);
    expect(await dealer.get(`/vin/${WRONG_CHECK_DIGIT}`)).toMatchObject({ checkDigitOk: false });
    expect(await dealer.outcome('GET', `/vin/${UNKNOWN_VIN}`)).toBe('404 vin_unknown');
    expect((await dealer.send('GET', `/vin/${HONDA.slice(1)}`)).body.fields.vin).toMatch(/17 characters/);
    expect((await dealer.send('GET', '/vin/1HGCM82623A9OO206')).body.fields.vin).toMatch(/letter O/);
  });

  test("only the server's own decode with a good check digit is verified", async () => {
    const { dealer } = await openSite(database);
    const save = (vehicle) => dealer.post('/vehicles', vehicle);
    expect(await save({ vin: HONDA.toLowerCase() })).toMatchObject({ vin: HONDA, make: 'Honda', verified: true });
    expect(await save({ vin: WRONG_CHECK_DIGIT })).toMatchObject({ make: 'Honda', verified: false });
    expect(await save({ vin: TESLA, ...TYPED, verified: true })).toMatchObject({ ...TYPED, verified: false });
    expect(await save({ vin: UNKNOWN_VIN, ...TYPED })).toMatchObject({ ...TYPED, verified: false, status: 'off_lot' });

    expect(await dealer.outcome('POST', '/vehicles', { vin: UNKNOWN_VIN })).toBe('422 vin_unknown');
    const partial = await dealer.send('POST', '/vehicles', { vin: UNKNOWN_VIN, make: 'Lada' });
    expect(partial.body.fields).toEqual({ model: 'Enter the model', year: 'Enter the year' });
  });

  test('staff name an assignment or a dealer, and a Dealer only themselves', async () => {
    const { manager, dealer, rival, park } = await openSite(database);
    const theirs = await park('A1', 0, rival);
    const save = (who, more) => who.outcome('POST', '/vehicles', { vin: HONDA, ...more });
    expect(await save(manager, {})).toBe('400 invalid');
    expect(await save(manager, { assignmentId: theirs.id, dealerId: dealer.id })).toBe('400 invalid');
    expect(await save(manager, { dealerId: manager.id })).toBe('422 not_a_dealer');
    expect(await save(dealer, { dealerId: rival.id })).toBe('404 not_found');
    expect(await save(dealer, { assignmentId: theirs.id })).toBe('404 not_found');
    expect(await manager.all('/vehicles')).toEqual([]);
    expect(await manager.post('/vehicles', { vin: HONDA, dealerId: rival.id })).toMatchObject({
      dealerName: 'Bay Autos',
    });
  });

  test('linking keeps the clock; staff can replace a vehicle, and a Dealer can only fill an empty space', async () => {
    const { manager, dealer, park } = await openSite(database);
    const { id: assignmentId, startedAt } = await park('A2', 218);
    const honda = await dealer.post('/vehicles', { vin: HONDA, assignmentId });
    expect(honda).toMatchObject({ status: 'on_lot', assignmentId, spaceLabel: 'A2' });
    expect(await dealer.outcome('POST', '/vehicles', { vin: TESLA, assignmentId })).toBe('422 has_vehicle');

    await manager.post('/vehicles', { vin: TESLA, assignmentId });
    expect(await dealer.get(`/vehicles/${honda.id}`)).toMatchObject({ status: 'off_lot', assignmentId: null });
    const assignment = await dealer.get(`/assignments/${assignmentId}`);
    expect(assignment).toMatchObject({ startedAt, vehicle: { vin: TESLA }, fee: { amount: '45.00' } });
    expect(assignment.events.slice(1)).toMatchObject([
      { kind: 'vehicle_linked', by: 'Apex Motors', from: null, to: HONDA },
      { kind: 'vehicle_linked', by: 'Floor', from: HONDA, to: TESLA },
    ]);
  });

  test("a VIN on the lot is refused to everyone; once it has left, the dealer's record is reused", async () => {
    const { dealer, rival, park, release } = await openSite(database);
    const [first, second] = [await park('A1'), await park('A2')];
    const { id } = await dealer.post('/vehicles', { vin: HONDA, assignmentId: first.id });
    expect(await dealer.outcome('POST', '/vehicles', { vin: HONDA, assignmentId: second.id })).toBe(
      '422 duplicate_vin',
    );
    const refused = await rival.send('POST', '/vehicles', { vin: HONDA });
    expect(refused.body).toMatchObject({
      code: 'duplicate_vin',
      fields: { vin: expect.not.stringMatching(/Apex|A1/) },
    });

    await release(first);
    expect(await dealer.get(`/vehicles/${id}`)).toMatchObject({ status: 'off_lot', assignmentId: first.id });
    expect(await dealer.outcome('POST', '/vehicles', { vin: TESLA, assignmentId: first.id })).toBe('409 state_changed');
    expect((await rival.post('/vehicles', { vin: HONDA })).id).not.toBe(id);
    expect(await dealer.post('/vehicles', { vin: HONDA, assignmentId: second.id })).toMatchObject({
      id,
      spaceLabel: 'A2',
    });
  });
});

test('a check-in does not replace a vehicle that the user has not seen', async () => {
  const { manager, dealer, park } = await openSite(database);
  const { id: assignmentId } = await park('A2');
  const honda = await dealer.post('/vehicles', { vin: HONDA, assignmentId });
  const blind = await manager.send('POST', '/vehicles', { vin: TESLA, assignmentId, expectedVehicleId: null });
  expect(blind).toMatchObject({
    status: 409,
    body: { message: 'Space state changed. A2 now has a 2003 Honda Accord' },
  });
  await manager.post('/vehicles', { vin: `*I${TESLA}*`, assignmentId, expectedVehicleId: honda.id });
  expect(await manager.all('/vehicles?status=on_lot')).toMatchObject([{ vin: TESLA }]);
});

test("a VIN's past is found by staff, and by a Dealer only where it is their own", async () => {
  const { manager, dealer, rival, clock, park, release } = await openSite(database);
  const stay = await park('A2', 5);
  await dealer.post('/vehicles', { vin: HONDA, assignmentId: stay.id });
  await dealer.post('/vehicles', { vin: TESLA });
  await release(stay);
  const past = [{ dealerName: 'Apex Motors', spaceLabel: 'A2', lotName: 'Main', leftAt: clock.ago(0) }];
  expect(await manager.all(`/vehicles?vin=${HONDA}`)).toMatchObject(past);
  expect(await rival.all(`/vehicles?vin=${HONDA}`)).toEqual([]);
  expect((await rival.send('GET', '/vin/WVGZZZ5NZEW900112')).body.known).toEqual({ make: 'Volkswagen', year: 2014 });
});

test('a vehicle is corrected by its dealer, its VIN only by staff, and it is verified while it matches its VIN', async () => {
  const { manager, dealer, rival, park } = await openSite(database);
  const stay = await park('A2');
  const { id } = await dealer.post('/vehicles', { vin: WRONG_CHECK_DIGIT, assignmentId: stay.id });
  await rival.post('/vehicles', { vin: HONDA, assignmentId: (await park('B1', 0, rival)).id });
  const path = `/vehicles/${id}`;
  expect(await rival.outcome('PATCH', path, { year: 2004 })).toBe('404 not_found');
  expect(await dealer.outcome('PATCH', path, { vin: TESLA })).toBe('403 forbidden');
  expect(await manager.outcome('PATCH', path, { vin: HONDA })).toBe('422 duplicate_vin');

  expect(await manager.patch(path, { vin: TESLA })).toMatchObject({ id, make: 'Tesla', year: 2020, verified: true });
  expect(await dealer.outcome('PATCH', path, { year: 2004, expected: { year: 2003 } })).toBe('409 state_changed');
  expect(await dealer.patch(path, { year: 2021, expected: { year: 2020 } })).toMatchObject({ verified: false });
  expect(await dealer.all('/assignments?status=active')).toMatchObject([{ vehicle: { vin: TESLA, year: 2021 } }]);
  const { events } = await dealer.get(`/assignments/${stay.id}`);
  expect(events.at(-1)).toMatchObject({ kind: 'vehicle_linked', from: WRONG_CHECK_DIGIT, to: TESLA });
});

describe('Mark sold', () => {
  test('frees the space and posts the fee once, and only at the amount that was shown', async () => {
    const { dealer, rival, clock, park, stateOf, history, owed } = await openSite(database);
    const assignment = await park('A2', 216);
    const { id } = await dealer.post('/vehicles', { vin: HONDA, assignmentId: assignment.id });
    const sell = `/vehicles/${id}/sell`;
    expect(await rival.outcome('POST', sell)).toBe('404 not_found');

    clock.advance(2 * HOUR_MS);
    const stale = await dealer.send('POST', sell, { expectedFee: '30.00' });
    expect(stale).toMatchObject({ status: 409, body: { code: 'fee_changed', fee: { amount: '45.00' } } });
    expect([await stateOf('A2'), await history()]).toEqual(['occupied', []]);

    expect(await dealer.post(sell, { expectedFee: '45.00' })).toMatchObject({ status: 'sold', soldAt: clock.ago(0) });
    expect(await dealer.outcome('POST', sell)).toBe('409 state_changed');
    expect([await stateOf('A2'), await history(), await owed()]).toEqual([
      'available',
      ['overtime_charge 45.00'],
      '45.00',
    ]);
    expect((await dealer.get(`/assignments/${assignment.id}`)).events.at(-1)).toMatchObject({ kind: 'sold' });
    expect((await dealer.post('/vehicles', { vin: HONDA })).id).not.toBe(id);
  });

  test('a vehicle that was replaced since its fee was shown is not sold, as the clock would run on', async () => {
    const { manager, dealer, park } = await openSite(database);
    const assignment = await park('A2', 218);
    const { id } = await dealer.post('/vehicles', { vin: HONDA, assignmentId: assignment.id });
    await manager.post('/vehicles', { vin: TESLA, assignmentId: assignment.id });
    expect(await dealer.outcome('POST', `/vehicles/${id}/sell`, { expectedFee: '45.00' })).toBe('409 state_changed');
    expect(await dealer.post(`/vehicles/${id}/sell`, { expectedFee: '0.00' })).toMatchObject({ status: 'sold' });
  });

  test('an unlinked vehicle frees no space', async () => {
    const { dealer, park, stateOf, history } = await openSite(database);
    await park('A2', 218);
    const { id } = await dealer.post('/vehicles', { vin: HONDA });
    expect(await dealer.post(`/vehicles/${id}/sell`)).toMatchObject({ status: 'sold' });
    expect([await stateOf('A2'), await history()]).toEqual(['occupied', []]);
  });
});

test('the list is newest first, by status, and a Dealer sees only their own', async () => {
  const { manager, dealer, rival, park } = await openSite(database);
  await dealer.post('/vehicles', { vin: HONDA, assignmentId: (await park('A1')).id });
  await dealer.post(`/vehicles/${(await dealer.post('/vehicles', { vin: TESLA })).id}/sell`);
  const theirs = await rival.post('/vehicles', { vin: UNKNOWN_VIN, ...TYPED });

  const vins = async (who, query) => (await who.all(`/vehicles?limit=1&${query}`)).map((vehicle) => vehicle.vin);
  expect(await vins(manager, '')).toEqual([UNKNOWN_VIN, TESLA, HONDA]);
  expect(await vins(dealer, '')).toEqual([TESLA, HONDA]);
  expect(await vins(dealer, 'status=on_lot')).toEqual([HONDA]);
  expect(await vins(dealer, 'status=sold')).toEqual([TESLA]);
  expect(await vins(dealer, 'status=off_lot')).toEqual([]);
  expect(await dealer.outcome('GET', `/vehicles/${theirs.id}`)).toBe('404 not_found');
});
