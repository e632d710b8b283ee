import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@lotkeeper/core';
import { describe, expect, test } from 'vitest';
import { useDatabase } from './support/database';
import { openSite } from './support/site';

const database = useDatabase();

/** One stay of 218 hours, with a fee of 45.00. */
async function openAccount() {
  const site = await openSite(database);
  const { admin, manager, dealer, clock } = site;
  const stay = await site.park('A2', 218);
  const reason = 'Mistake';
  return {
    ...site,
    stay,
    add: (path, amount, more = {}) => manager.post(path, { dealerId: dealer.id, amount, reference: 'Tow', ...more }),
    reverse: async (id, date?) => (await manager.post(`/ledger/${id}/reverse`, { reason, date })).entries,
    put: (action) => manager.post(`/assignments/${stay.id}/${action}`, { reason }),
    arriveAgo: (hours) => admin.patch(`/assignments/${stay.id}`, { startedAt: clock.ago(hours * HOUR_MS), reason }),
    detail: () => dealer.get(`/assignments/${stay.id}`),
    /** As the dealer and staff both read it. */
    async standing() {
      const [balance] = (await dealer.get('/balances')).items;
      expect(balance).toEqual((await manager.get('/balances')).items[0]);
      return `owes ${balance.outstanding}, credit ${balance.credit}`;
    },
  };
}

describe('credit', () => {
  test('a waiver of a paid fee is credit, which the running fee then uses up', async () => {
    const { dealer, clock, stay, pay, waive, release, add, detail, standing } = await openAccount();
    await pay('45.00');
    await waive(stay, '15.00');
    expect(await standing()).toBe('owes 0.00, credit 15.00');
    expect(await detail()).toMatchObject({ paid: '30.00', waived: '15.00', due: '0.00' });
    await expect(add('/refunds', '15.01')).rejects.toThrow('exceeds_credit');

    clock.advance(DAY_MS);
    expect(await standing()).toBe('owes 0.00, credit 0.00');
    expect(await dealer.get('/balances')).toMatchObject({
      coveredDealerIds: [dealer.id],
      items: [{ covered: '15.00' }],
    });
    await expect(add('/refunds', '0.01')).rejects.toThrow('has no credit');
    await expect(pay('0.01')).rejects.toThrow('owes nothing');
    expect(await release(stay)).toMatchObject({ paid: '45.00', due: '0.00' });
  });

  test('paid, voided, refunded, and then the payment is reversed: the refund is owed', async () => {
    const { pay, put, add, reverse, standing } = await openAccount();
    const { paymentId } = await pay('45.00');
    expect(await put('void')).toMatchObject({ paid: '0.00' });
    expect(await standing()).toBe('owes 0.00, credit 45.00');
    const refund = await add('/refunds', '45.00');
    await reverse(paymentId);
    expect(await standing()).toBe('owes 45.00, credit 0.00');

    const [again] = (await pay('45.00')).entries;
    expect(again).toMatchObject({ allocations: [], otherAllocations: [{ entryId: refund.id, amount: '45.00' }] });
    expect(await reverse(refund.id)).toMatchObject([{ kind: 'charge_reversal', reversedKind: 'refund' }]);
    expect(await standing()).toBe('owes 0.00, credit 45.00');
  });

  test("a cheque's excess is a credit that is saved and reversed with the payment", async () => {
    const { pay, reverse, history, standing } = await openAccount();
    await expect(pay('50.00')).rejects.toThrow('exceeds_balance');
    for (const byWhich of [0, 1]) {
      const { paymentId, entries, credit } = await pay('45.00', { excess: '5.00' });
      expect(entries).toMatchObject([
        { kind: 'settlement', id: paymentId, amount: '45.00', excess: '5.00' },
        { kind: 'other_credit', paymentId, amount: '5.00' },
      ]);
      expect([credit, await standing()]).toEqual(['5.00', 'owes 0.00, credit 5.00']);
      await reverse(entries[byWhich].id);
      await expect(reverse(entries[1 - byWhich].id)).rejects.toThrow('already_reversed');
      expect(await standing()).toBe('owes 45.00, credit 0.00');
      expect((await history()).slice(0, 2)).toEqual(['reversal 5.00', 'reversal 45.00']);
    }
  });

  test('money goes to an opening balance first, then to the oldest due, and freed money moves on', async () => {
    const { manager, stay, park, pay, waive, add } = await openAccount();
    const later = await park('A3', 193);
    const tow = await add('/charges', '40.00', { date: '2026-12-01' });
    const opening = await add('/charges', '100.00', { opening: true });
    const [payment] = (await pay('185.00')).entries;
    expect(payment.otherAllocations).toMatchObject([{ entryId: opening.id }, { entryId: tow.id }]);
    expect(payment.allocations).toMatchObject([{ assignmentId: stay.id, amount: '45.00' }]);

    await waive(stay, '20.00');
    expect(await manager.get(`/assignments/${later.id}`)).toMatchObject({ paid: '20.00', due: '10.00' });
    expect(await add('/credits', '25.00')).toMatchObject({
      assignmentId: later.id,
      allocations: [{ amount: '10.00' }],
    });
  });
});

describe('a waiver that a correction cuts', () => {
  test('never becomes credit, and comes back with the fee', async () => {
    const { clock, stay, waive, release, put, standing } = await openAccount();
    await waive(stay, '30.00');
    await release(stay, { endedAt: clock.ago(30 * HOUR_MS), reason: 'Left in grace' });
    expect(await standing()).toBe('owes 0.00, credit 0.00');
    await put('reopen');
    expect(await standing()).toBe('owes 15.00, credit 0.00');
    await put('void');
    expect(await standing()).toBe('owes 0.00, credit 0.00');
  });

  test('does not come back with time alone, so a release charges what the screen showed', async () => {
    const { clock, stay, waive, release, arriveAgo, detail, history } = await openAccount();
    await waive(stay, '40.00');
    await arriveAgo(193);
    expect(await history()).toEqual(['waiver 30.00', 'reversal 40.00', 'waiver 40.00']);
    clock.advance(2 * DAY_MS);
    expect([(await detail()).due, (await release(stay)).due]).toEqual(['30.00', '30.00']);
  });

  test('stays away once staff have reversed what was left of it', async () => {
    const { stay, waive, reverse, arriveAgo } = await openAccount();
    await waive(stay, '40.00');
    await reverse((await arriveAgo(193)).entries.at(-1).id);
    expect(await arriveAgo(242)).toMatchObject({ waived: '0.00', due: '60.00' });
  });
});

test('a clock that is put back turns no waiver into credit', async () => {
  const { clock, stay, waive, standing } = await openAccount();
  await waive(stay, '45.00');
  clock.advance(-DAY_MS);
  expect(await standing()).toBe('owes 0.00, credit 0.00');
});

describe('dates', () => {
  test("are the organisation's: today unless given, a charge's its departure's, a reversal's its entry's", async () => {
    const { admin, clock, stay, pay, release, add, reverse } = await openAccount();
    await admin.patch('/organisation', { timeZone: 'Pacific/Pago_Pago' });
    expect((await add('/charges', '1.00')).date).toBe('2027-01-05');
    await expect(pay('1.00', { date: '2027-01-06' })).rejects.toThrow('bad_time');
    const { entries } = await release(stay, { endedAt: clock.ago(DAY_MS), reason: 'Left yesterday' });
    expect(entries).toMatchObject([{ kind: 'overtime_charge', date: '2027-01-04' }]);

    const [typo, cheque] = [await pay('1.00', { date: '2026-12-30' }), await pay('2.00', { date: '2026-12-30' })];
    await expect(reverse(cheque.paymentId, '2026-12-29')).rejects.toThrow('bad_time');
    await expect(reverse(cheque.paymentId, '2027-01-06')).rejects.toThrow('bad_time');
    expect(await reverse(cheque.paymentId, '2027-01-03')).toMatchObject([{ date: '2027-01-03' }]);
    expect(await reverse(typo.paymentId)).toMatchObject([{ date: '2026-12-30' }]);
  });

  test('in a closed month are refused where given, and otherwise become today', async () => {
    const { admin, manager, park, pay, release, add, reverse } = await openAccount();
    await admin.patch('/organisation', { timeZone: 'America/Chicago' });
    const long = await park('A3', 900);
    const { paymentId } = await pay('1.00', { date: '2026-12-30' });
    await manager.post('/statements', { month: '2026-12' });

    const date = '2026-12-31';
    for (const path of ['/settlements', '/charges', '/credits', '/refunds']) {
      await expect(add(path, '1.00', { id: randomUUID(), date })).rejects.toThrow('already_closed');
    }
    await expect(reverse(paymentId, date)).rejects.toThrow('Give 1 Jan 2027 or later');
    expect((await add('/charges', '1.00', { date: '2027-01-01' })).date).toBe('2027-01-01');
    expect(await reverse(paymentId)).toMatchObject([{ date: '2027-01-06' }]);
    const { entries } = await release(long, { endedAt: '2026-12-20T12:00:00Z', reason: 'Left long ago' });
    expect(entries.at(-1)).toMatchObject({ kind: 'overtime_charge', date: '2027-01-06' });
  });
});

test('a payment mails one receipt, unless it is reversed before that has gone', async () => {
  const { dealer, mails, sendMail, pay, reverse } = await openAccount();
  await reverse((await pay('4.50')).paymentId);
  const cheque = { id: randomUUID(), excess: '5.00', reference: 'Cheque 12' };
  await pay('45.00', cheque);
  await pay('45.00', cheque);
  await sendMail();
  expect(mails).toMatchObject([{ to: dealer.email, subject: expect.stringContaining('$50.00'), attachments: [{}] }]);
  expect(mails[0].text).toMatch(/Cheque 12.*Kept as credit\W+5\.00/s);
});

test('bad input to an account gets a clear refusal and changes nothing', async () => {
  const { manager, dealer } = await openAccount();
  const before = await database.contents();
  const sound = { id: randomUUID(), dealerId: dealer.id, amount: '1.00', reference: 'Tow' };
  for (const [path, change, outcome] of [
    ['/charges', { reference: ' ' }, '400 invalid'],
    ['/credits', { amount: '-5' }, '400 invalid'],
    ['/credits', { amount: '0' }, '400 invalid'],
    ['/charges', { date: '2026-02-30' }, '400 invalid'],
    ['/charges', { opening: 'yes' }, '400 invalid'],
    ['/charges', { dealerId: manager.id }, '404 not_found'],
    ['/settlements', { excess: '-1' }, '400 invalid'],
    ['/settlements', { spaceId: randomUUID() }, '404 not_found'],
    ['/refunds', {}, '422 exceeds_credit'],
  ]) {
    expect(await manager.outcome('POST', path, { ...sound, ...change }), JSON.stringify(change)).toBe(outcome);
  }
  expect(await database.contents()).toEqual(before);
});
