import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ensureAppRole } from '../src/db/app-role';
import { migrate } from '../src/db/migrate';
import { StartError } from '../src/settings';
import { useDatabase } from './support/database';
import { addOutsider } from './support/outsider';
import { openSite } from './support/site';
import { fillSite, RIGHTS } from './support/tour';

const database = useDatabase();

async function filledSite() {
  const site = await openSite(database);
  await fillSite(site);
  await site.visitor.post('/auth/reset', { email: site.dealer.email });
  await site.dealer.send('PATCH', '/me', {}, { 'idempotency-key': randomUUID() });
  const role = await ensureAppRole(database.pool);

  /** The rows that a statement reaches as a member, or the SQLSTATE that stops it. It is always rolled back. */
  async function attempt(memberId: string, statement: string, parameters = []) {
    const client = await database.pool.connect();
    try {
      await client.query(`begin; set local role ${role}; set local lotkeeper.member = '${memberId}'`, []);
      return (await client.query(statement, parameters)).rowCount;
    } catch (error) {
      return error.code;
    } finally {
      await client.query('rollback', []);
      client.release();
    }
  }
  return { ...site, role, attempt };
}

const DENIED = '42501';

async function rightsOf({ role, attempt }, memberId: string, table: string) {
  const columns = async (privilege) =>
    (
      await database.sql(
        `select quote_ident(attname) as name from pg_attribute where attrelid = $1::text::regclass and attnum > 0
         and attidentity = '' and has_column_privilege($2::name, attrelid, attnum, $3)`,
        [table, role, privilege],
      )
    ).map(({ name }) => name);
  const rows = (await database.sql(`select to_jsonb(t) as row from ${table} t`)).map(({ row }) => row);
  const own = rows.filter((row) => (row.dealer_id ?? row.id) === memberId);
  expect(rows.length, `${table} needs rows to be tried on`).toBeGreaterThan(0);
  const reached = (outcome) => outcome !== DENIED && outcome !== 0;

  const seen = await attempt(memberId, `select from ${table}`);
  let rights = !reached(seen) ? '' : seen === rows.length ? 'R' : seen === own.length ? 'r' : `sees ${seen}`;
  // A copy of a row may break a unique index, but a policy is asked first.
  const inserted = (await columns('insert')).join();
  const copy = `insert into ${table} (${inserted}) select ${inserted} from jsonb_populate_record(null::${table}, $1)`;
  const row = JSON.stringify({ ...(own[0] ?? rows[0]), created_by: memberId });
  if (inserted && reached(await attempt(memberId, copy, [row]))) rights += 'I';
  const updates = [];
  for (const name of await columns('update'))
    updates.push(await attempt(memberId, `update ${table} set ${name} = ${name}`));
  if (updates.some(reached)) rights += 'U';
  if (reached(await attempt(memberId, `delete from ${table}`))) rights += 'D';
  if (reached(await attempt(memberId, `truncate ${table} cascade`))) rights += 'T';
  return rights;
}

test('every table has row-level security, a policy, and exactly the agreed rights for each role', async () => {
  const site = await filledSite();
  const guarded = await database.sql(`select tablename from pg_tables t where schemaname = 'public' and rowsecurity
    and exists (select from pg_policies p where p.tablename = t.tablename) order by 1`);
  expect(guarded.map(({ tablename }) => tablename)).toEqual(await database.tableNames());

  const found = {};
  for (const table of await database.tableNames()) {
    found[table] = [];
    for (const { id } of [site.admin, site.manager, site.dealer]) found[table].push(await rightsOf(site, id, table));
  }
  expect(found).toEqual(RIGHTS);
});

test('each role of another organisation, a deactivated member and a stranger can touch no row', async () => {
  const site = await filledSite();
  await site.admin.patch(`/members/${site.manager.id}`, { active: false });
  for (const id of [site.manager.id, randomUUID()]) {
    for (const table of Object.keys(RIGHTS)) expect(await rightsOf(site, id, table), table).toBe('');
  }
  for (const role of ['admin', 'manager', 'dealer']) {
    const { id } = await addOutsider(database, role);
    for (const table of Object.keys(RIGHTS).filter((name) => !['dealers', 'members', 'organisations'].includes(name))) {
      expect(await rightsOf(site, id, table), table).toBe('');
    }
    for (const statement of [
      'select from members',
      'select from organisations',
      "update members set display_name = 'x'",
    ]) {
      expect(await site.attempt(id, statement)).toBe(1);
    }
  }
});

test("within a row that they may change, members cannot reach the Admin's columns or the totals", async () => {
  const { admin, manager, dealer, attempt } = await filledSite();
  for (const [who, statement] of [
    [dealer, "update members set role = 'admin'"],
    [manager, "update members set role = 'admin'"],
    [manager, 'update spaces set has_charger = true'],
    [manager, 'update assignments set rate_cents = 0'],
    [admin, 'update assignments set paid_cents = 1'],
    [admin, 'select push_token from members'],
  ]) {
    expect(await attempt(who.id, statement), statement).toBe(DENIED);
  }
  expect(await attempt(manager.id, "update members set display_name = 'x'")).toBe(1);
  const [{ id }] = await admin.all('/assignments');
  await admin.post(`/assignments/${id}/void`, { reason: 'Never came' });
  expect(await attempt(admin.id, 'update assignments set started_at = started_at where voided_at is not null')).toBe(0);
});

test('the ledger and the events refuse a change even from their owner', async () => {
  await filledSite();
  for (const table of ['ledger_entries', 'assignment_events', 'allocations', 'claimed_ids']) {
    for (const statement of [
      `update ${table} set org_id = org_id`,
      `delete from ${table}`,
      `truncate ${table} cascade`,
    ]) {
      await expect(database.sql(statement)).rejects.toThrow('append-only');
    }
  }
});

test('servers can migrate at once, and data from a newer release is refused in one line', async () => {
  await database.empty();
  await Promise.all([database.pool, await database.openPool(), await database.openPool()].map(migrate));
  expect((await database.tableNames()).sort()).toEqual(Object.keys(RIGHTS).sort());
  await database.sql("insert into migrations values ('9999-future', '9999-01-01T00:00:00.000Z')");
  const refusal = await migrate(database.pool).catch((error) => error);
  expect(refusal).toBeInstanceOf(StartError);
  expect(refusal.message).toMatch(/^.*newer release.*$/);
});
