import { isSalesLine } from '@lotkeeper/core';
import { expect, test } from 'vitest';
import { useDatabase } from '../support/database';
import { brief, chicago, openOffice, textOf } from './support';

const database = useDatabase();

test("a dealer's account over three months", async () => {
  const { manager, dealer, goTo, park, pay, waive, release, charge, close, ageing, history } =
    await openOffice(database);
  const first = await park('A1');
  await goTo('2026-11-20 12:00');
  const second = await park('A2');
  await goTo('2026-11-23 12:00');
  const third = await park('A3');

  await goTo('2026-12-02 10:00');
  const cheque = await pay('100.00', { date: '2026-11-30' });
  await waive(first, '15.00');
  const entries = await history();
  const [november, ...others] = await close('2026-11');
  expect([others, await history()]).toEqual([[], entries]);
  expect(brief(november)).toEqual([
    '0.00',
    'overtime 210.00',
    'waiver -15.00',
    'overtime 60.00',
    'settlement -100.00',
    '155.00',
  ]);
  expect(november).toMatchObject({ number: 1, dealerName: 'Apex Motors', issuedOn: '2026-12-02', dueOn: '2027-01-01' });
  expect(november.lines).toMatchObject([
    {
      assignmentId: first.id,
      days: 14,
      rate: '15.00',
      description: 'Overtime: car in A1 · Main, space A1 · 14 days, 17 Nov 2026 to 30 Nov 2026',
    },
    { assignmentId: first.id },
    { assignmentId: second.id, days: 4 },
    { assignmentId: null, date: '2026-11-30' },
  ]);

  await goTo('2026-12-05 10:00');
  await release(first, { endedAt: chicago('2026-11-28 09:00'), reason: 'It left last week' });
  await manager.post(`/assignments/${second.id}/void`, { reason: 'Never came' });
  await charge('40.00');
  await goTo('2026-12-06 11:00');
  await release(third);

  await goTo('2027-01-04 10:00');
  const [december] = await close('2026-12');
  expect(brief(december)).toEqual([
    '155.00',
    'adjustment -45.00',
    'adjustment -60.00',
    'overtime 90.00',
    'other_charge 40.00',
    '180.00',
  ]);
  expect(december.lines.map(({ notes }) => notes.at(-1))).toEqual([
    'It left last week',
    'Never came',
    '6 days, 30 Nov 2026 to 5 Dec 2026',
    'Tow',
  ]);
  const aged = { outstanding: '180.00', notDue: '130.00', overdue1to30: '50.00' };
  expect([await ageing(), await ageing(dealer, dealer)]).toEqual([aged, aged]);

  await goTo('2027-01-05 10:00');
  await manager.post(`/ledger/${cheque.paymentId}/reverse`, { reason: 'Bounced' });
  await goTo('2027-02-01 10:00');
  const [january] = await close('2027-01');
  expect(brief(january)).toEqual(['180.00', 'reversal 100.00', '280.00']);
  expect(await dealer.all('/statements?limit=2')).toEqual([january, december, november]);
});

test('a first close can start from a month, and a skipped month is covered by the next', async () => {
  const { manager, goTo, park, pay, close } = await openOffice(database);
  const car = await park('A1');
  await goTo('2027-01-02 10:00');
  await pay('10.00', { date: '2026-11-30' });
  expect(await manager.get('/statements/months')).toMatchObject({ lastClosed: null, open: ['2026-11', '2026-12'] });
  const [december] = await close('2026-12', { from: '2026-12' });
  expect([december.number, ...brief(december)]).toEqual([1, '200.00', 'overtime 465.00', '665.00']);

  await manager.patch(`/assignments/${car.id}`, { startedAt: chicago('2026-11-11 12:00'), reason: 'A day later' });
  await goTo('2027-03-01 00:00');
  expect(await manager.get('/statements/months')).toMatchObject({
    lastClosed: '2026-12',
    withStatements: ['2026-12'],
    open: ['2027-01', '2027-02'],
  });
  const [february] = await close('2027-02');
  expect([february.from, ...brief(february)]).toEqual([
    '2027-01',
    '665.00',
    'adjustment -15.00',
    'overtime 885.00',
    '1535.00',
  ]);
});

test('days that were billed before are not billed again, and a waiver waits for the fee that it forgives', async () => {
  const { manager, dealer, spaces, goTo, waive, close } = await openOffice(database);
  await goTo('2026-12-10 10:00');
  const arrival = { startedAt: chicago('2026-11-10 12:00'), billedThrough: '2026-11-28' };
  const car = await manager.post('/assignments', { spaceId: spaces.A1, dealerId: dealer.id, ...arrival });
  await waive(car, '50.00');
  const [november] = await close('2026-11');
  expect(brief(november)).toEqual(['0.00', 'overtime 30.00', 'waiver -30.00', '0.00']);
  expect(november.lines[0].description).toContain('2 days, 29 Nov 2026 to 30 Nov 2026');
  await goTo('2027-01-02 10:00');
  expect(brief((await close('2026-12'))[0])).toEqual(['0.00', 'overtime 465.00', 'waiver -20.00', '445.00']);
});

test('a slip that was taken back is left out, a credit is carried on, and only sales count as sales', async () => {
  const { manager, dealer, goTo, pay, charge, close } = await openOffice(database);
  await charge('30.00', { opening: true });
  await charge('15.00');
  await manager.post(`/ledger/${(await charge('999.00')).id}/reverse`, { reason: 'Typo' });
  await pay('45.00', { excess: '5.00' });
  await manager.post('/refunds', { dealerId: dealer.id, amount: '2.00' });
  await goTo('2027-01-02 10:00');
  const [november] = await close('2026-11');
  expect(brief(november)).toEqual([
    '0.00',
    'other_charge 30.00',
    'other_charge 15.00',
    'settlement -45.00',
    'other_credit -5.00',
    'refund 2.00',
    '-3.00',
  ]);
  expect(november.lines.map(isSalesLine)).toEqual([false, true, false, false, false]);
  expect((await close('2026-12', { expectedTotal: '-3.00' })).map(brief)).toEqual([['-3.00', '-3.00']]);
});

test.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
  'a move to %s loses no entry and bills no day twice',
  async (timeZone) => {
    const { admin, goTo, park, charge, release, close, owed } = await openOffice(database);
    const car = await park('A1', 11);
    await goTo('2026-11-30 23:00');
    await charge('1.00');
    await goTo('2026-12-01 00:30');
    const [november] = await close('2026-11');
    await admin.patch('/organisation', { timeZone });
    await charge('2.00');
    await goTo('2026-12-10 10:00');
    await release(car);
    await goTo('2027-01-02 10:00');
    const [december] = await close('2026-12');
    expect(brief(november)).toEqual(['0.00', 'overtime 210.00', 'other_charge 1.00', '211.00']);
    expect(brief(december)).toEqual(['211.00', 'overtime 150.00', 'other_charge 2.00', await owed()]);
  },
);

test("after a wrong dealer, neither reads the typed reason or the other's name", async () => {
  const { manager, dealer, rival, goTo, park, close } = await openOffice(database);
  const car = await park('A1');
  await goTo('2026-12-02 10:00');
  await close('2026-11');
  await manager.patch(`/assignments/${car.id}`, { dealerId: rival.id, reason: 'Muddled Apex with Bay' });
  await goTo('2027-01-02 10:00');
  const [ofDealer, ofRival] = await close('2026-12');
  expect(brief(ofDealer)).toEqual(['210.00', 'adjustment -210.00', '0.00']);
  expect(brief(ofRival)).toEqual(['0.00', 'adjustment 210.00', 'overtime 465.00', '675.00']);
  for (const [reader, { id }, other] of [
    [dealer, ofDealer, 'Bay'],
    [rival, ofRival, 'Apex'],
  ]) {
    for (const text of [
      JSON.stringify(await reader.get(`/statements/${id}`)),
      await textOf(await reader.get(`/statements/${id}/pdf`)),
    ]) {
      expect(text).toContain('Entered for the wrong dealer');
      expect(text).not.toMatch(new RegExp(`Muddled|${other}`));
    }
  }
});
