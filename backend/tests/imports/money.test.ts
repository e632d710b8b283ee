import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@lotkeeper/core';
import { describe, expect, test } from 'vitest';
import { outcomeOf } from '../support/client';
import { useDatabase } from '../support/database';
import { HONDA } from '../support/site';
import { csvFile, sampleFile } from './files';
import { fates, openYard } from './support';

const database = useDatabase();

const [HARBOR, EASTSIDE] = ['Harbor Motors', 'Eastside Auto, Inc.'];
const REPORT = { ...sampleFile('yard-report.csv'), skipBad: true };
const AS_OF_NEW_YEAR = {
  billedThrough: '2026-12-31',
  openingBalances: { 'harbor motors': '1,200.50', [EASTSIDE]: '-20' },
};

describe('billed through a date', () => {
  test('no day is billed twice, and no old debt is lost', async () => {
    const { preview, moveIn, parked, balances, manager } = await openYard(database);
    const planned = await preview(REPORT, AS_OF_NEW_YEAR);
    expect(planned).toMatchObject({ due: '375.00', billedBefore: '1020.00' });
    expect(planned.dealers).toMatchObject([
      { name: EASTSIDE, cars: 3, due: '180.00', opening: '-20.00' },
      { name: HARBOR, cars: 2, due: '195.00', opening: '1200.50' },
    ]);

    await moveIn(REPORT, AS_OF_NEW_YEAR);
    expect((await parked())[0]).toMatchObject({ billedThrough: '2026-12-31', billedBefore: '525.00', due: '105.00' });
    expect(await balances()).toEqual({ [HARBOR]: 1395.5, [EASTSIDE]: 160 });
    const openings = (await manager.all('/ledger')).filter((entry) => entry.opening);
    expect(openings.map(({ kind, amount, date }) => `${kind} ${amount} ${date}`).sort()).toEqual([
      'other_charge 1200.50 2026-12-31',
      'other_credit 20.00 2026-12-31',
    ]);
  });

  test('today means now, and tomorrow is refused', async () => {
    const { moveIn, attempt, balances } = await openYard(database);
    expect(outcomeOf(await attempt(REPORT, { billedThrough: '2027-01-08', dryRun: true }))).toBe('422 bad_time');
    expect(await moveIn(REPORT, { billedThrough: '2027-01-07' })).toMatchObject({
      due: '0.00',
      billedBefore: '1395.00',
    });
    expect(await balances()).toEqual({});
  });

  test('a car that left after it comes in as an ended stay, and a dealer whose cars left before can still owe', async () => {
    const { moveIn, manager, balances } = await openYard(database, { lot: { rows: 1, cols: 1 } });
    const file = csvFile(
      ['Dealer', 'Date In', 'Date Out', 'VIN'],
      [EASTSIDE, '2026-11-01', '2026-12-31 23:59'],
      ['Long Gone', '2012-01-01', '2012-02-01'],
      [HARBOR, '2026-12-01', '2027-01-03', HONDA],
      [HARBOR, '2027-01-04 15:00', '2027-01-04'],
      [HARBOR, '2027-01-05', '', HONDA],
    );
    const done = await moveIn(file, { billedThrough: '2026-12-31', openingBalances: { [EASTSIDE]: '75.00' } });
    expect(fates(done)).toEqual(['left', 'left', 'A1', 'A1', 'A1']);
    expect(done.newDealers).toEqual([EASTSIDE, HARBOR]);
    const [ended] = await manager.all('/assignments?status=ended&sort=longest');
    expect(ended).toMatchObject({ fee: { amount: '390.00' }, billedBefore: '360.00', due: '30.00' });
    expect(await manager.all('/vehicles')).toMatchObject([{ vin: HONDA, status: 'on_lot' }]);
    expect(await balances()).toEqual({ [HARBOR]: 30, [EASTSIDE]: 75 });
  });

  test('an opening balance for an unknown name is refused, and one of a closed month is dated today', async () => {
    const { attempt, moveIn, manager, park } = await openYard(database);
    expect(outcomeOf(await attempt(REPORT, { openingBalances: { Harbour: '5.00' } }))).toBe('400 invalid');
    await park('C4', 900);
    await manager.post('/statements', { month: '2026-12' });
    await moveIn(REPORT, { billedThrough: '2026-12-31', openingBalances: { [HARBOR]: '($5.00)' } });
    const openings = (await manager.all('/ledger')).filter((entry) => entry.opening);
    expect(openings).toMatchObject([{ kind: 'other_credit', amount: '5.00', date: '2027-01-07' }]);
  });
});

describe('the same file again', () => {
  test('a week later, after a release and a corrected arrival, is all known and changes no balance', async () => {
    const { moveIn, parked, release, manager, clock, balances } = await openYard(database);
    await moveIn(REPORT, AS_OF_NEW_YEAR);
    const [honda, , , camry] = await parked();
    clock.advance(7 * DAY_MS);
    await release(honda);
    await manager.patch(`/assignments/${camry.id}`, { startedAt: '2026-12-20T12:00:00Z', reason: 'Gate log' });

    const before = await balances();
    const again = await moveIn(REPORT, AS_OF_NEW_YEAR);
    expect(again).toMatchObject({ id: null, counts: { new: 0, known: 5, left: 1, bad: 1 }, newDealers: [] });
    expect(again.dealers[1]).toMatchObject({ name: HARBOR, opening: '0.00', earlierOpening: '1200.50' });
    expect(await balances()).toEqual(before);
  });

  test('is known after a dealer was renamed, a stay went to another dealer, or the name is pointed elsewhere', async () => {
    const { moveIn, parked, manager, dealer, rival } = await openYard(database);
    await moveIn(REPORT, AS_OF_NEW_YEAR);
    const [honda, , bronco] = await parked();
    await manager.patch(`/dealers/${honda.dealerId}`, { name: 'Harbor Group' });
    const heir = await manager.patch(`/assignments/${bronco.id}`, { dealerId: dealer.id, reason: 'Wrong account' });
    await manager.patch(`/assignments/${heir.id}`, { dealerId: rival.id, reason: 'Wrong again' });
    const unchanged = { id: null, counts: { new: 0, known: 5 } };
    expect(await moveIn(REPORT, AS_OF_NEW_YEAR)).toMatchObject(unchanged);
    expect(await moveIn(REPORT, { dealers: { [EASTSIDE]: dealer.id } })).toMatchObject(unchanged);
  });

  test('matches rows with no VIN and no stock number one to one, as they were or as they now stand', async () => {
    const { moveIn, preview, parked, manager } = await openYard(database);
    const onDays = (...days) => csvFile(['Dealer', 'Date In'], ...days.map((day) => [HARBOR, `2026-12-${day}`]));
    expect(fates(await moveIn(onDays(20, 21, 28, 28)))).toEqual(['A1', 'A2', 'A3', 'A4']);
    expect(fates(await preview(onDays(28, 28, 28)))).toEqual(['known', 'known', 'B1']);

    for (const [index, { id }] of (await parked()).slice(0, 2).entries()) {
      await manager.patch(`/assignments/${id}`, { startedAt: `2026-12-${21 + index}T18:00:00Z`, reason: 'A day out' });
    }
    expect((await preview(onDays(20, 21, 28, 28))).counts.known).toBe(4);
    expect((await preview(onDays(21, 22, 28, 28))).counts.known).toBe(4);
  });

  test('is known after a spreadsheet dropped the zeros of a stock number, and says which car it shows as gone', async () => {
    const { moveIn, preview } = await openYard(database);
    const withCar = (...cells) => csvFile(['Dealer', 'Date In', 'Stock', 'Date Out'], [HARBOR, '2026-12-28', ...cells]);
    await moveIn(withCar('="0042"'));
    expect((await preview(withCar('42', '2027-01-05'))).rows).toMatchObject([{ status: 'known', stillParked: true }]);
  });

  test('imports once when it is sent twice at once, and repeats its reply under its key', async () => {
    const { attempt, parked, manager } = await openYard(database);
    const key = { 'idempotency-key': randomUUID() };
    const [first, second] = await Promise.all([key, key, {}].map((sent) => attempt(REPORT, AS_OF_NEW_YEAR, sent)));
    expect(second).toMatchObject({ status: 200, body: first.body });
    expect(await parked()).toHaveLength(5);
    expect(await manager.all('/imports')).toHaveLength(1);
  });
});

test('a row that went bad after the preview is not skipped unseen', async () => {
  const { preview, attempt, park } = await openYard(database);
  const file = sampleFile('stock-semicolons.csv');
  const { counts } = await preview(file);
  await park('B2');
  expect(outcomeOf(await attempt(file, { skipBad: true, expectedCounts: counts }))).toBe('409 state_changed');
});

describe('undo', () => {
  test('has a preview, voids what is running, lists the rest, and can take back the opening balances', async () => {
    const { moveIn, undo, parked, release, manager, rival, balances, stateOf } = await openYard(database);
    const done = await moveIn(REPORT, AS_OF_NEW_YEAR);
    const [honda, tesla, bronco, ...camrys] = await parked();
    await release(honda);
    const heir = await manager.patch(`/assignments/${bronco.id}`, { dealerId: rival.id, reason: 'Wrong account' });
    const listed = { id: done.id, fileName: 'yard-report.csv', createdByName: 'Floor', counts: done.counts };
    expect(await manager.all('/imports')).toMatchObject([
      { ...listed, running: 4, openingBalances: 2, undoneAt: null },
    ]);

    const untouched = await database.contents();
    const planned = await undo(done, { dryRun: true });
    expect(await database.contents()).toEqual(untouched);
    expect(planned).toMatchObject({ voided: [tesla, ...camrys, heir].map(({ id }) => id), kept: [honda.id] });
    expect(planned.balances).toContainEqual({
      dealerId: honda.dealerId,
      name: HARBOR,
      before: '1395.50',
      after: '1305.50',
    });

    expect(await undo(done)).toEqual(planned);
    expect(await stateOf('A2')).toBe('available');
    expect(await balances()).toEqual({ [HARBOR]: 1305.5, [EASTSIDE]: -20 });
    expect((await undo(done, { openingBalances: true })).voided).toEqual([]);
    expect(await balances()).toEqual({ [HARBOR]: 105 });
    expect(await manager.all('/imports')).toMatchObject([
      { running: 0, openingBalances: 0, undoneAt: expect.any(String) },
    ]);

    expect((await moveIn(REPORT, AS_OF_NEW_YEAR)).counts).toMatchObject({ new: 4, known: 1 });
    expect(await balances()).toEqual({ [HARBOR]: 1395.5, [EASTSIDE]: 160 });
  });

  test('writes one letter each, and only to dealers who had paid or been billed', async () => {
    const { moveIn, undo, pay, manager, join, mails, sendMail } = await openYard(database);
    await join('dealer', 'Quiet Cars', 'quiet@example.com');
    const cars = [
      ['Apex Motors', 28],
      ['Apex Motors', 28],
      ['Bay Autos', 10],
      ['Quiet Cars', 28],
    ];
    const done = await moveIn(csvFile(['Dealer', 'Date In'], ...cars.map(([name, day]) => [name, `2026-12-${day}`])));
    await manager.post('/statements', { month: '2026-12' });
    await pay('60.00');
    await sendMail();
    mails.length = 0;

    await undo(done, { dryRun: true });
    await undo(done);
    await sendMail();
    expect(mails.map((mail) => mail.to).sort()).toEqual(['apex@example.com', 'bay@example.com']);
    expect(mails[0].text).toContain('Wrong file');
  });
});
