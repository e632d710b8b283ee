import { expect, test } from 'vitest';
import { outcomeOf } from '../support/client';
import { useDatabase } from '../support/database';
import { HONDA, TESLA } from '../support/site';
import { csvFile, fileOf, sampleFile } from './files';
import { NOW } from './chicago';
import { fates, openYard } from './support';

const database = useDatabase();

test('a yard report with titles and a total row', async () => {
  const { preview, moveIn, attempt, parked } = await openYard(database);
  const file = sampleFile('yard-report.csv');
  const untouched = await database.contents();
  const planned = await preview(file);
  expect(planned).toMatchObject({
    id: null,
    counts: { new: 5, known: 0, left: 1, bad: 1 },
    newDealers: ['Harbor Motors', 'Eastside Auto, Inc.'],
    columns: { stockNumber: 0, dealer: 1, arrival: 2, departure: 3, year: 4, make: 5, model: 6, vin: 7 },
    due: '1395.00',
  });
  expect(planned.rows.at(-1)).toMatchObject({ line: 11, status: 'bad', problem: 'There is no arrival date' });
  expect((await attempt(file)).body).toMatchObject({ code: 'bad_rows', message: expect.stringContaining('Line 11') });
  expect(await database.contents()).toEqual(untouched);

  expect((await moveIn(file, { skipBad: true })).rows).toEqual(planned.rows);
  const camry = { vehicle: null, description: '2015 Toyota Camry', due: '45.00' };
  expect(await parked()).toMatchObject([
    { spaceLabel: 'A1', stockNumber: '0042', vehicle: { vin: HONDA, verified: true, status: 'on_lot' }, due: '630.00' },
    { dealerName: 'Harbor Motors', vehicle: { vin: '5YJ3E1EA2KF317000', make: 'Tesla' }, due: '420.00' },
    { vehicle: null, description: '1972 Ford Bronco, VIN U15GLP90001', due: '255.00' },
    camry,
    camry,
  ]);
});

test('a stock list in Windows-1252, with semicolons and the day first', async () => {
  const { moveIn } = await openYard(database);
  expect((await moveIn(sampleFile('stock-semicolons.csv'))).rows).toMatchObject([
    { status: 'new', dealerName: 'Peña Motors', spaceLabel: 'A1', startedAt: '2026-12-03T18:00:00.000Z' },
    { status: 'new', dealerName: 'O’Neil Autos', spaceLabel: 'B2' },
    { status: 'new', dealerName: 'Peña Motors', spaceLabel: 'A3', vin: null },
  ]);
});

test("one dealer's file asks for the dealer, and then for the date order", async () => {
  const { attempt, moveIn, dealer } = await openYard(database);
  const file = sampleFile('one-dealer.csv');
  expect((await attempt(file)).body).toMatchObject({
    code: 'bad_file',
    headings: ['VIN Number', 'Stock No.', 'Received'],
  });
  expect(outcomeOf(await attempt(file, { dealerId: dealer.id }))).toBe('422 date_order');
  const { rows } = await moveIn(file, { dealerId: dealer.id, dateOrder: 'mdy' });
  expect(rows[0]).toMatchObject({ dealerName: 'Apex Motors', startedAt: '2026-11-12T18:00:00.000Z' });
});

test('what is not a past date is a bad row that says so, and today is no later than now', async () => {
  const { preview } = await openYard(database);
  const times = [['N/A'], [''], ['31/02/2026'], ['12/28'], ['2027-01-08'], ['2027-01-07 10:01'], ['1970-01-01']];
  const departures = [
    ['2026-12-28', 'soon'],
    ['2026-12-28', '2026-12-27'],
    ['2026-12-28', '2027-02-01'],
  ];
  const cars = [...times, ...departures, ['2027-01-07']].map((cells) => ['Harbor Motors', ...cells]);
  const planned = await preview(csvFile(['Dealer', 'Date In', 'Date Out'], ...cars));
  expect(fates(planned)).toEqual([
    expect.stringContaining('The arrival "N/A" is not a date'),
    'There is no arrival date',
    expect.stringContaining('"31/02/2026" is not a date'),
    expect.stringContaining('"12/28" is not a date. Give a real day, month and year'),
    'The arrival cannot be in the future',
    'The arrival cannot be in the future',
    'The arrival cannot be over 10 years ago',
    expect.stringContaining('The departure "soon" is not a date'),
    'The departure cannot be before the arrival',
    'The departure cannot be in the future',
    'A1',
  ]);
  expect([planned.rows[0].startedAt, planned.rows.at(-1).startedAt]).toEqual([null, NOW]);
});

test('a dealer is found in any spelling, or where the user points, and keeps its own terms', async () => {
  const { admin, moveIn, parked, rival, dealer } = await openYard(database);
  await admin.post('/dealers', { name: 'Harbor Motors', terms: { includedDays: 0, graceHours: 0, rate: '2.00' } });
  await admin.patch(`/dealers/${rival.id}`, { active: false });
  const names = ['HARBOR MOTORS ', 'harbor  motors', 'Apex Mtrs', 'Bay Autos', '-', 'x'.repeat(101)];
  const file = csvFile(['Dealer', 'Date In'], ...names.map((name) => [name, '2026-12-28']));
  const done = await moveIn(file, { dealers: { 'APEX MTRS': dealer.id }, skipBad: true });
  expect(done.newDealers).toEqual([]);
  expect(fates(done).slice(3)).toEqual([
    'Bay Autos is inactive, and gets no new space',
    'There is no dealer',
    "The dealer's name has over 100 characters",
  ]);
  const owed = (await parked()).map((stay) => `${stay.dealerName} ${stay.due}`);
  expect(owed).toEqual(['Harbor Motors 20.00', 'Harbor Motors 20.00', 'Apex Motors 45.00']);
});

test('a VIN or space that is spoken for makes the later row bad, and names the other', async () => {
  const { preview, park, release, rival, spaces } = await openYard(database);
  await rival.post('/vehicles', { vin: TESLA, assignmentId: (await park('C1', 5, rival)).id });
  await release(await park('C2', 5));
  await rival.post('/requests', { spaceId: spaces.C3 });
  const cars = [[HONDA, 'B1'], [HONDA], [TESLA], ['', 'b 01'], ['', 'C1'], ['', 'C2'], ['', 'C3'], ['', 'Z9']];
  const file = csvFile(['Dealer', 'Date In', 'VIN', 'Space'], ...cars.map((car) => ['Harbor', '2026-12-28', ...car]));
  expect(fates(await preview(file))).toEqual([
    'B1',
    `VIN ${HONDA} is already used by the car on line 2`,
    `VIN ${TESLA} is already used by the car of Bay Autos in C1, Main`,
    'Space B1 is taken by the car on line 2',
    'Space C1 is taken by a car of Bay Autos',
    'Space C2 is taken by a car of Apex Motors until 7 Jan 2027, 10:00',
    'Space C3 is taken by a request that is waiting for an answer',
    'Space "Z9" is not on the map of Main',
  ]);
});

test('rows with no space take those free since their arrival, in label order, after the rows that name one', async () => {
  const { moveIn, park, release, addLot } = await openYard(database, { lot: { rows: 2, cols: 2 } });
  await addLot({ name: 'South Yard' });
  await release(await park('A2', 5));
  const cars = [[], ['A1'], [], [], ['', 'south  yard'], ['', 'West']].map((car) => ['Harbor', '2026-12-28', ...car]);
  const file = csvFile(['Dealer', 'Date In', 'Space', 'Lot'], ...cars, ['Harbor', '2027-01-07']);
  const done = await moveIn(file, { skipBad: true });
  const full = expect.stringContaining('Main has no space left');
  expect(fates(done)).toEqual(['B1', 'A1', 'B2', full, 'A1', 'There is no lot named "West"', 'A2']);
  expect(done.rows[4].lotName).toBe('South Yard');
});

test('chosen columns replace the guess, and the others are stored nowhere', async () => {
  const { attempt, parked } = await openYard(database);
  const file = csvFile(['Dealer', 'Payer', 'Since', 'Stock'], ['secret', 'Harbor', '2026-12-28', 'secret'], ['secret']);
  const key = { 'idempotency-key': crypto.randomUUID() };
  expect(outcomeOf(await attempt(file, { columns: { dealer: 1, arrival: 4 } }))).toBe('400 invalid');
  await attempt(file, { columns: { dealer: 1, arrival: 2 }, skipBad: true }, key);
  expect(await parked()).toMatchObject([{ dealerName: 'Harbor', stockNumber: null }]);
  expect(JSON.stringify(await database.contents())).not.toContain('secret');
});

test('the bad rows can be saved, mended and imported, and cell text stays text', async () => {
  const { preview, moveIn, parked } = await openYard(database);
  const [name, stock] = ["=cmd|'/c calc'!A0 <b>", "'); drop table lots;--"];
  const file = csvFile(['Dealer', 'Date In', 'Stock'], ['Harbor', '2026-12-28'], [name, 'N/A', `${stock}\0`]);
  const { badRowsCsv } = await preview(file);
  expect(badRowsCsv).toMatch(/^\uFEFFDealer,Date In,Stock,Problem\r\n'=cmd.*is not a date.*\r\n$/);
  await moveIn(fileOf(badRowsCsv.replace('N/A', '2026-12-30')));
  expect(await parked()).toMatchObject([{ dealerName: name, stockNumber: stock }]);
});

test('a file for one lot still meets the cars of another: by their VIN, their arrival or their first import', async () => {
  const { manager, addLot, preview, moveIn, parked, clock } = await openYard(database);
  const annex = await addLot({ name: 'Annex', rows: 1, cols: 3 });
  const fileWith = (...rows) => csvFile(['Dealer', 'Date In', 'VIN', 'Stock'], ...rows);
  const [recent, corrected] = ['S2', 'S3'].map((stock) => ['Harbor', '2026-12-28', '', stock]);
  await moveIn(fileWith(['Harbor', '2026-06-01', TESLA, 'S1'], corrected), { lotId: annex.id });
  const [{ dealerId }, { id }] = await parked();
  await manager.patch(`/assignments/${id}`, { startedAt: clock.ago(90 * 24 * 3_600_000), reason: 'Came sooner' });
  const byHand = { spaceId: annex.spaces.A3, dealerId, startedAt: '2026-12-28T18:00:00Z', stockNumber: 'S2' };
  await manager.post('/assignments', byHand);

  expect(fates(await preview(fileWith(['Harbor', '2026-12-28', TESLA, 'S9'], recent, corrected)))).toEqual([
    `VIN ${TESLA} is already used by the car of Harbor in A1, Annex`,
    'known',
    'known',
  ]);
});
