import { DAY_MS, HOUR_MS } from '@lotkeeper/core';
import { describe, expect, test } from 'vitest';
import { useDatabase } from '../support/database';
import { openOffice, rate, reason } from './support';

const database = useDatabase();

async function withStay() {
  const site = await openOffice(database);
  return { ...site, stay: await site.park('A2', 218) };
}

describe('a stay of 218 hours, with a fee of 45.00', () => {
  test('released by mistake, reopened and released at 242 hours is charged 60.00, once', async () => {
    const { stay, clock, release, reopen, history, balance } = await withStay();
    await release(stay);
    expect(await reopen(stay)).toMatchObject({ startedAt: stay.startedAt, endedAt: null, due: '45.00' });
    clock.advance(DAY_MS);
    await release(stay);
    expect(await history()).toEqual(['overtime_charge 60.00', 'charge_reversal 45.00', 'overtime_charge 45.00']);
    expect(await balance()).toBe('60.00');
  });

  test("paid, then found to be another dealer's, leaves the money with who paid", async () => {
    const { stay, rival, pay, correct, balance } = await withStay();
    await pay('45.00');
    const { effect } = await correct(stay, { dealerId: rival.id });
    expect([await balance(), await balance(rival)]).toEqual(['-45.00', '45.00']);
    expect(effect).toMatchObject({
      feeBefore: '45.00',
      feeAfter: '45.00',
      balances: [
        { dealerName: 'Apex Motors', before: { credit: '0.00' }, after: { outstanding: '0.00', credit: '45.00' } },
        { dealerName: 'Bay Autos', before: { outstanding: '0.00' }, after: { outstanding: '45.00', credit: '0.00' } },
      ],
    });
  });

  test('with 30.00 waived, released inside grace and reopened, has its waiver again', async () => {
    const { stay, waive, release, reopen, hoursAgo, balance } = await withStay();
    await waive(stay, '30.00');
    expect(await release(stay, { endedAt: hoursAgo(30), reason })).toMatchObject({ waived: '0.00' });
    expect(await balance()).toBe('0.00');
    expect(await reopen(stay)).toMatchObject({ waived: '30.00' });
    expect(await balance()).toBe('15.00');
  });

  test('with 30.00 waived, then voided, leaves no debt and no credit', async () => {
    const { stay, waive, makeVoid, balance } = await withStay();
    await waive(stay, '30.00');
    await makeVoid(stay);
    expect(await balance()).toBe('0.00');
  });

  test('paid, voided and refunded is owed again once the payment is reversed', async () => {
    const { stay, manager, dealer, pay, makeVoid, balance } = await withStay();
    const { paymentId } = await pay('45.00');
    await makeVoid(stay);
    await manager.post('/refunds', { dealerId: dealer.id, amount: '45.00' });
    await manager.post(`/ledger/${paymentId}/reverse`, { reason });
    expect(await balance()).toBe('45.00');
  });

  test('released, is charged anew only where a correction changes its fee', async () => {
    const { stay, release, correct, hoursAgo, history } = await withStay();
    await release(stay);
    await correct(stay, { endedAt: hoursAgo(1) });
    await correct(stay, { terms: rate('20.00') });
    expect(await history()).toEqual(['overtime_charge 60.00', 'charge_reversal 45.00', 'overtime_charge 45.00']);
  });

  test('released while the clock was a year ahead shows what was charged, until its departure is corrected', async () => {
    const { stay, manager, clock, release, correct, hoursAgo, balance } = await withStay();
    await database.sql(`update sign_ins set expires_at = expires_at + interval '1 year'`);
    clock.advance(365 * DAY_MS);
    await release(stay);
    clock.advance(-365 * DAY_MS);
    expect([(await manager.get(`/assignments/${stay.id}`)).due, await balance()]).toEqual(['5520.00', '5520.00']);
    const { effect } = await correct(stay, { endedAt: hoursAgo(0) });
    expect([effect.feeBefore, effect.feeAfter, await balance()]).toEqual(['5520.00', '45.00', '45.00']);
  });
});

describe('a stay that was billed through a day that ended at its 200th hour', () => {
  async function withBilledStay() {
    const site = await openOffice(database);
    site.clock.advance(8 * HOUR_MS);
    return { ...site, stay: await site.enter('A2', 218, { billedThrough: '2027-01-05' }) };
  }

  test('owes the rest, at a corrected rate too', async () => {
    const { stay, correct, balance } = await withBilledStay();
    expect([stay.billedBefore, stay.due, await balance()]).toEqual(['30.00', '15.00', '15.00']);
    const { billedBefore, effect } = await correct(stay, { terms: rate('20.00') });
    expect([billedBefore, effect.balances[0].oldBillDifference, await balance()]).toEqual(['40.00', '10.00', '20.00']);
    expect(await correct(stay, { billedThrough: null })).toMatchObject({
      billedBefore: '0.00',
      due: '60.00',
      effect: { balances: [{ oldBillDifference: '0.00' }] },
    });
  });

  test("can have each dealer's old bill put right with the correction", async () => {
    const { stay, manager, rival, correct, balance } = await withBilledStay();
    const heir = await correct(stay, { dealerId: rival.id, adjustOldBill: true });
    expect(heir).toMatchObject({ billedThrough: '2027-01-05', billedBefore: '30.00' });
    expect([await balance(), await balance(rival)]).toEqual(['-30.00', '45.00']);
    const opening = (await manager.all('/ledger')).filter((entry) => entry.opening);
    expect(opening.map(({ kind, amount }) => `${kind} ${amount}`).sort()).toEqual([
      'other_charge 30.00',
      'other_credit 30.00',
    ]);
  });
});
