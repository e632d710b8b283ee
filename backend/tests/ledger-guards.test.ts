import { expect, test } from 'vitest';
import { useDatabase } from './support/database';
import { openSite } from './support/site';

const database = useDatabase();

async function openBooks() {
  const site = await openSite(database);
  const { manager, dealer, rival, park, pay, waive, release } = site;
  const ended = await release(await park('A1', 218));
  const { paymentId } = await pay('45.00');
  const running = await park('A2', 218);
  await waive(running, '5.00');
  const credit = await manager.post('/credits', { dealerId: dealer.id, amount: '90.00', reference: 'Deposit' });
  const tow = await manager.post('/charges', { dealerId: rival.id, amount: '40.00', reference: 'Tow' });
  return { ...site, ended, running, paymentId, credit, tow };
}

test('the database refuses money that does not add up, even from its owner', async () => {
  const { ended, running, paymentId, credit, tow } = await openBooks();
  const allocation = (sourceId, column, target, cents) =>
    `insert into allocations (org_id, dealer_id, source_id, ${column}, amount_cents)
     select org_id, dealer_id, id, '${target.id}', ${cents} from ledger_entries where id = '${sourceId}'`;
  const kept = 'org_id, dealer_id, assignment_id, payment_id, dated_at, created_by, created_by_name, created_at';
  const entryLike = (id, values) =>
    `insert into ledger_entries (id, kind, amount_cents, reverses_id, reversed_kind, ${kept})
     select gen_random_uuid(), ${values}, ${kept} from ledger_entries where id = '${id}'`;

  for (const [statement, refusal] of [
    [allocation(paymentId, 'assignment_id', running, 1), 'never_overdrawn'],
    [allocation(credit.id, 'assignment_id', ended, 1), 'charge_fits'],
    [allocation(credit.id, 'assignment_id', ended, -1), 'frees no more than it paid'],
    [allocation(credit.id, 'charge_id', tow, 1), 'of one dealer'],
    [entryLike(ended.entries[0].id, 'kind, amount_cents, null, null'), 'one_charge_stands'],
    [entryLike(paymentId, "'reversal', 1, id, kind"), 'exactly one entry'],
    [entryLike(paymentId, "'charge_reversal', amount_cents, id, kind"), 'known_kind'],
    [entryLike(paymentId, "'reversal', amount_cents, id, kind"), 'never_overdrawn'],
    ['delete from allocations', 'append-only'],
    ['update allocations set amount_cents = 1', 'append-only'],
  ]) {
    await expect(database.sql(statement), statement).rejects.toThrow(refusal);
  }
});

test('totals that are worked out again are those that the writes kept', async () => {
  const { manager, paymentId } = await openBooks();
  await manager.post(`/ledger/${paymentId}/reverse`, { reason: 'Bounced' });
  async function totals() {
    const { assignments, dealer_totals, open_entries } = await database.contents();
    return { dealer_totals, open_entries, assignments: assignments.map(({ revision, ...row }) => row) };
  }
  const kept = await totals();
  await database.sql('update dealer_totals set posted_cents = 1; update assignments set paid_cents = 0');
  await database.sql('select recount_totals()');
  expect(await totals()).toEqual(kept);
});
