import { describe, expect, test } from 'vitest';
import { listTables } from '../../src/db/catalog';
import { booksOf, findDamage } from '../../src/db/integrity/damage';
import { danglingRows } from '../../src/db/integrity/references';
import { inSession } from '../../src/db/session';
import { mendSite } from '../../src/services/site/mend-site';
import { readSettings } from '../../src/settings';
import { onPostgres, switchTriggers, useDatabase } from '../support/database';
import { openSite } from '../support/site';
import { fillSite } from '../support/tour';
import { asFirstReleaseLeftIt, BUSY_SITE, MADE_AT, restore } from './fixtures';

const database = useDatabase();

/** Makes changes that no trigger sees, and takes them back after `job`. */
const afterChanges = (changes: string[], job) =>
  inSession(
    database.pool,
    async (session) => {
      const { run } = session;
      const tables = (await listTables(run)).map(({ name }) => name);
      await run(switchTriggers(tables, 'disable'));
      await run(changes.join(';'));
      await run(switchTriggers(tables, 'enable'));
      return job(session);
    },
    false,
  );

const foundAfter = (change: string) => afterChanges([change], async ({ run }) => (await findDamage(run)).join('; '));

/** A mend rebuilds every table, which takes seconds, so each one is given several faults. */
const expectMended = (changes: string[]) =>
  afterChanges(changes, async (session) => {
    const { run } = session;
    await mendSite(session, await booksOf(run), readSettings({}), Date.parse(MADE_AT));
    await run('set constraints all immediate');
    expect([...(await findDamage(run)), ...(await danglingRows(run))], changes.join(';')).toEqual([]);
  });

async function expectFoundAndMended(wordsByChange) {
  for (const [change, words] of Object.entries(wordsByChange))
    expect(await foundAfter(change), change).toContain(words);
  await expectMended(Object.keys(wordsByChange));
}

test('the rows of every table are counted', async () => {
  await fillSite(await openSite(database));
  const { row_counts: counts, ...tables } = await database.contents();
  expect(Object.fromEntries(counts.map((count) => [count.table_name, count.rows]))).toEqual(
    Object.fromEntries(Object.entries(tables).map(([name, rows]) => [name, rows?.length ?? 0])),
  );
  expect(await foundAfter('select')).toBe('');
});

test('each stored total is held against the ledger, and mended from it', async () => {
  await database.empty();
  await restore(database.pool, BUSY_SITE);
  await expectFoundAndMended({
    'update dealer_totals set posted_cents = 0': 'the account of Cove Cars came to 0.00, but the ledger has 45.00',
    'update assignments set charged_cents = 1901 where charged_cents = 1900': 'came to 19.01, but the ledger has 19.00',
    'update assignments set waived_cents = 0': 'the waivers of Bay Autos came to 0.00, but the ledger has 7.50',
    'update assignments set paid_cents = 0': 'the payments for stays of Apex Motors came to 0.00',
    'update assignments set billed_before_cents = 1 where ended_at is null': 'the fees billed before of Apex Motors',
    "delete from assignment_events where kind = 'moved'": 'rows of assignment_events are missing',
    'insert into open_entries select id, org_id, dealer_id, 1 from ledger_entries': 'the open entries of Cove Cars',
    'delete from row_counts': 'the count of rows in each table is missing',
  });
});

test('so are the totals of 0.1.0', async () => {
  await database.empty();
  await asFirstReleaseLeftIt(database.sql);
  await expectFoundAndMended({
    'delete from dealer_debts': 'the debt for ended stays of Cove Cars came to 0.00, but the ledger has 45.00',
    'update assignments set waived_cents = 0': 'the waivers of Bay Autos came to 0.00, but the ledger has 7.50',
    'delete from ledger_entries where amount_cents = 0': '1 ended stays have no charge in the ledger',
    "delete from ledger_entries where reference = 'Transfer'": 'the payments of Apex Motors came to 330.00',
    'delete from assignment_events': 'stays have no history',
    'delete from space_requests': '1 requested spaces have no request',
  });
});

function loseHalf(table: string, rows: unknown[], order = 'desc') {
  const half = `select ctid from ${table} order by ctid ${order} limit ${Math.ceil(rows.length / 2)}`;
  return `delete from ${table} where ctid in (${half})`;
}

async function expectMissedAndMended(losses: string[], mends: number) {
  for (const loss of losses) expect.soft(await foundAfter(loss), loss).not.toBe('');
  for (let mend = 0; mend < mends; mend++) await expectMended(losses.filter((_, index) => index % mends === mend));
}

// Only a superuser can take a row from under its foreign keys, as a bad disk does.
describe.skipIf(onPostgres)('half a table is missed, and what is left can be mended', () => {
  test('for any table', async () => {
    await fillSite(await openSite(database));
    const filled = Object.entries(await database.contents()).filter(([, rows]) => rows);
    await expectMissedAndMended(
      filled.map(([table, rows]) => loseHalf(table, rows)),
      4,
    );
  });

  test.each([
    ['before', () => asFirstReleaseLeftIt(database.sql), ['ledger_entries', 'assignments', 'members']],
    ['after', () => restore(database.pool, BUSY_SITE), ['ledger_entries', 'allocations']],
  ])('with payments in parts, %s the upgrade', async (_, open, tables) => {
    await database.empty().then(open);
    const contents = await database.contents();
    const losses = tables.flatMap((table) => ['asc', 'desc'].map((order) => loseHalf(table, contents[table], order)));
    await expectMissedAndMended(losses, 3);
  });
});
