import { expect, test } from 'vitest';
import { outcomeOf } from '../support/client';
import { useDatabase } from '../support/database';
import { startServer } from '../support/server';
import { brief, openOffice, textOf } from './support';

const database = useDatabase();

async function afterNovember() {
  const office = await openOffice(database);
  const cars = await office.parkBoth();
  await office.goTo('2026-12-02 10:00');
  return { ...office, cars };
}

const withoutIds = (statements) => statements.map(({ id, ...statement }) => statement);

test('a month is closed once, in order, and only when it has ended in the zone of the organisation', async () => {
  const { manager, goTo, parkBoth, pay } = await openOffice(database);
  const closing = (body) => manager.outcome('POST', '/statements', body);
  await parkBoth();
  await goTo('2026-11-30 23:59');
  expect(await closing({ month: '2026-11' })).toBe('422 month_not_over');
  await goTo('2026-12-01 00:00');
  for (const bad of [{ month: '2026-13' }, { from: '2026-12' }, { expectedTotal: 'all' }, { send: 'yes' }]) {
    expect(await closing({ month: '2026-11', ...bad })).toBe('400 invalid');
  }
  expect(await closing({ month: '2026-11' })).toBe('200');
  await goTo('2027-02-01 00:00');
  for (const body of [{ month: '2026-11' }, { month: '2026-10' }, { month: '2027-01', from: '2027-01' }]) {
    expect(await closing(body)).toBe('422 already_closed');
  }
  await expect(pay('1.00', { date: '2026-11-30' })).rejects.toThrow('already_closed');
});

test('drafts change nothing and equal the close, which asks again if anything changed since', async () => {
  const { manager, rival, cars, charge, close } = await afterNovember();
  const body = { month: '2026-11', from: '2026-11', send: true };
  const read = () => manager.post('/statements', { ...body, dryRun: true });
  const stale = await read();
  expect(stale.total).toBe('420.00');

  // The total stays as it was, but not who owes it.
  await manager.patch(`/assignments/${cars[0].id}`, { dealerId: rival.id, reason: 'Wrong tap' });
  const before = await database.contents();
  expect((await read()).total).toBe('420.00');
  expect(await manager.outcome('POST', '/statements', { ...body, expectedFingerprint: stale.fingerprint })).toBe(
    '409 state_changed',
  );
  expect(await database.contents()).toEqual(before);

  await charge('40.00', { date: '2026-11-30' });
  expect(await manager.outcome('POST', '/statements', { ...body, expectedTotal: '420.00' })).toBe('409 state_changed');
  const drafts = await read();
  const closed = await close('2026-11', { ...body, expectedTotal: '460.00', expectedFingerprint: drafts.fingerprint });
  expect(withoutIds(closed)).toEqual(withoutIds(drafts.items));
});

test('a statement is mailed with its PDF, and reopening tells only those who had been sent it', async () => {
  const { admin, manager, dealer, mails, sendMail, cars, waive, close, reopen, ageing } = await afterNovember();
  const [sent, queued] = await close('2026-11');
  await manager.post(`/statements/${sent.id}/send`);
  await sendMail();
  expect(mails).toMatchObject([{ to: dealer.email, subject: expect.stringContaining('Statement 1') }]);
  expect(mails[0].text).toMatch(/\$210\.00[^]*Pay to account 123-456/);
  expect(await textOf(mails.pop().attachments[0].content)).toContain('USD 210.00');
  expect((await manager.all('/statements/summaries')).map(({ mail }) => mail !== null)).toEqual([false, true]);

  await manager.post(`/statements/${queued.id}/send`);
  expect(await admin.outcome('POST', '/statements/reopen', { month: '2026-10', reason: 'x' })).toBe(
    '409 state_changed',
  );
  await reopen('2026-11');
  await sendMail();
  expect(mails).toMatchObject([{ to: dealer.email, subject: 'Statement 1 is withdrawn' }]);
  expect(await manager.outcome('POST', `/statements/${sent.id}/send`)).toBe('409 state_changed');
  expect(await textOf(await dealer.get(`/statements/${sent.id}/pdf`))).toContain('Withdrawn on 2 Dec 2026');
  expect(await ageing()).toEqual({ outstanding: '225.00', notBilled: '225.00' });

  await waive(cars[0], '10.00');
  const again = await close('2026-11');
  expect(again).toMatchObject([
    { number: 3, replaces: [1] },
    { number: 4, replaces: [2] },
  ]);
  expect(await textOf(await dealer.get(`/statements/${again[0].id}/pdf`))).toContain('Replaces Statement 1');
  expect(brief(again[0])).toEqual(['0.00', 'overtime 210.00', 'waiver -10.00', '200.00']);
  await reopen('2026-11');
  expect((await close('2026-11'))[0]).toMatchObject({ number: 5, replaces: [3] });
});

test('a dealer with no address still gets a statement, and staff are told that it cannot be mailed', async () => {
  const { manager, mails, sendMail, charge } = await afterNovember();
  const { id: dealerId } = await manager.post('/dealers', { name: 'Cash Cars' });
  await charge('40.00', { dealerId, date: '2026-11-30' });
  const { items, withoutAddress } = await manager.post('/statements', { month: '2026-11', send: true });
  await sendMail();
  expect([items.length, withoutAddress, mails.length]).toEqual([3, [dealerId], 2]);
  expect(await manager.outcome('POST', `/statements/${items[2].id}/send`)).toBe('422 no_address');
});

test('a statement never changes, in SQL either, and a Dealer gets only their own', async () => {
  const { admin, dealer, rival, lot, close, reopen } = await afterNovember();
  const [own, other] = await close('2026-11');
  await admin.patch(`/dealers/${dealer.id}`, { name: 'Zenith' });
  await admin.patch(`/lots/${lot.id}`, { name: 'South' });
  await admin.patch('/organisation', { name: 'New Yard', details: 'Cash only', paymentDays: 7 });
  expect(await dealer.all('/statements')).toEqual([own]);
  for (const path of ['/statements', '/statements/summaries', '/reports/ageing']) {
    expect((await dealer.get(`${path}?dealerId=${rival.id}`)).items).toEqual([]);
  }
  for (const path of ['', '/pdf'])
    expect(await dealer.outcome('GET', `/statements/${other.id}${path}`)).toBe('404 not_found');

  const refused = (statement) => expect(database.sql(statement), statement).rejects.toThrow('append-only');
  await refused("update statements set lines = '[]'");
  await refused("update statements set closing_cents = 1, withdrawn_at = now(), withdrawn_reason = 'x'");
  await refused("update closed_months set ends_at = ends_at + interval '1 day'");
  for (const table of ['statements', 'closed_months', 'closing_balances', 'billed_stays']) {
    await refused(`delete from ${table}`);
    await refused(`truncate ${table} cascade`);
  }
  await reopen('2026-11');
  await refused('update statements set withdrawn_at = null, withdrawn_reason = null');
});

test('two servers that close at once make one close', async () => {
  const office = await afterNovember();
  const { manager, clock } = office;
  const servers = [office, await startServer(await database.openPool(), { clock })];
  const replies = await Promise.all(
    Array.from({ length: 10 }, (_, n) =>
      servers[n % 2].as(manager.token).send('POST', '/statements', { month: '2026-11' }),
    ),
  );
  expect(replies.map(outcomeOf).sort()).toEqual(['200', ...Array(9).fill('422 already_closed')]);
  expect((await manager.all('/statements')).map(({ number }) => number)).toEqual([2, 1]);
});

test('a close that fails at its last statement leaves nothing, and uses up no number', async () => {
  const { manager, close } = await afterNovember();
  const body = { month: '2026-11', from: '2026-11', send: true };
  await database.sql('alter table statements add constraint broken check (number < 2)');
  await manager.get('/me');
  const before = await database.contents();
  expect(await manager.outcome('POST', '/statements', body)).toBe('500 server_error');
  expect(await database.contents()).toEqual(before);
  await database.sql('alter table statements drop constraint broken');
  expect((await close('2026-11', body)).map(({ number }) => number)).toEqual([1, 2]);
});
