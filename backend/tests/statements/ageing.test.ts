import { expect, test } from 'vitest';
import { useDatabase } from '../support/database';
import { openOffice } from './support';

const database = useDatabase();

test('a statement ages from the end of its due date', async () => {
  const { goTo, charge, close, ageing } = await openOffice(database);
  await charge('40.00');
  expect(await ageing()).toEqual({ outstanding: '40.00', notBilled: '40.00' });
  await goTo('2026-12-02 10:00');
  await close('2026-11');
  for (const [wall, age] of [
    ['2027-01-01 23:59', 'notDue'],
    ['2027-01-02 00:00', 'overdue1to30'],
    ['2027-01-31 23:59', 'overdue1to30'],
    ['2027-02-01 00:00', 'overdue31to60'],
    ['2027-03-02 23:59', 'overdue31to60'],
    ['2027-03-03 00:00', 'overdueOver60'],
  ]) {
    await goTo(wall);
    expect(await ageing(), wall).toEqual({ outstanding: '40.00', [age]: '40.00' });
  }
});

test('an opening charge is due on its own date and is paid first, and the worst dealer comes first', async () => {
  const { manager, dealer, rival, charge, pay, ageing } = await openOffice(database);
  await charge('900.00');
  await charge('40.00', { dealerId: rival.id });
  await charge('100.00', { dealerId: rival.id, opening: true, date: '2026-09-30' });
  await pay('30.00', { dealerId: rival.id });
  expect(await ageing(rival)).toEqual({ outstanding: '110.00', notBilled: '40.00', overdue31to60: '70.00' });
  expect((await manager.get('/reports/ageing')).items.map(({ dealerId }) => dealerId)).toEqual([rival.id, dealer.id]);
});

test('a charge that is taken back after its statement leaves the older debt as old as it was', async () => {
  const { manager, goTo, charge, close, ageing } = await openOffice(database);
  await charge('40.00');
  await goTo('2026-12-02 10:00');
  await close('2026-11');
  const wash = await charge('25.00');
  await goTo('2027-01-04 10:00');
  await close('2026-12');
  await manager.post(`/ledger/${wash.id}/reverse`, { reason: 'Not washed' });
  expect(await ageing()).toEqual({ outstanding: '40.00', overdue1to30: '40.00' });
});

test('each statement says what is unpaid of it, however old it is', async () => {
  const { dealer, goTo, charge, pay, close, ageing } = await openOffice(database);
  const standings = async () =>
    (await dealer.all('/statements/summaries?limit=2')).map(({ status, unpaid }) => `${status} ${unpaid}`);
  for (const [month, wall] of [
    ['2026-11', '2026-12-01 10:00'],
    ['2026-12', '2027-01-01 10:00'],
    ['2027-01', '2027-02-01 10:00'],
    ['2027-10', '2027-11-20 10:00'],
  ]) {
    await charge('100.00');
    await goTo(wall);
    await close(month);
  }
  await charge('7.00');
  expect(await standings()).toEqual(['due 400.00', 'overdue 300.00', 'overdue 200.00', 'overdue 100.00']);
  await pay('130.00');
  expect(await standings()).toEqual(['due 270.00', 'overdue 170.00', 'overdue 70.00', 'paid 0.00']);
  expect((await dealer.get('/reports/ageing')).items).toMatchObject([
    {
      notBilled: '7.00',
      billed: '270.00',
      overdue: '170.00',
      overdueOver60: '170.00',
      lastStatement: { number: 4, unpaid: '270.00' },
    },
  ]);

  // It counts as the oldest charge, so the payment now pays it and no statement.
  await charge('150.00', { opening: true, date: '2027-11-10' });
  expect(await ageing()).toMatchObject({ notDue: '100.00', overdue1to30: '20.00', overdueOver60: '300.00' });
});
