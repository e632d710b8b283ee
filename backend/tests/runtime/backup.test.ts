import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import { fillDemo } from '../../../scripts/demo/fill';
import { apiClient } from '../../../scripts/lib/api-client';
import { databaseOn } from '../../src/db/database';
import { migrate } from '../../src/db/migrate';
import { readAsMember } from '../../src/db/restricted';
import { onPostgres } from '../support/database';
import { emptyDatabase, lastLineOf, lotkeeper, serve, signIn, withDatabase } from './support';

const AWKWARD_TEXT = `O'Neil \\' "東京" (1,2);\r\n-- end of batch\n\u2028$$ \\u0041 🚗\t.`;
const VIEWS = ['/me', '/ledger', '/balances', '/assignments', '/vehicles', '/requests', '/lots'];

// Read another way than the backup reads them, so that whatever it leaves out shows.
const SCHEMA = [
  `select table_name, column_name, ordinal_position, udt_name, is_nullable, column_default, identity_generation,
     character_maximum_length, collation_name from information_schema.columns where table_schema = 'public'`,
  `select conrelid::regclass::text, conname, pg_get_constraintdef(oid, true), convalidated from pg_constraint
     where connamespace = 'public'::regnamespace and contype <> 'n'`,
  `select indexdef from pg_indexes where schemaname = 'public'`,
  `select relname, relkind, relrowsecurity, relforcerowsecurity, reloptions from pg_class
     where relnamespace = 'public'::regnamespace`,
  `select * from pg_policies`,
  `select tgrelid::regclass::text, tgname, tgtype, tgenabled, tgfoid::regproc::text, tgattr::text from pg_trigger
     where not tgisinternal`,
  `select proname, prosrc, prosecdef, proconfig, provolatile, proacl is null as open from pg_proc
     where pronamespace = 'public'::regnamespace`,
  `select table_name, column_name, privilege_type from information_schema.column_privileges
     where table_schema = 'public' and grantee <> session_user`,
];
const schemaOf = (query) =>
  Promise.all(SCHEMA.map(async (sql) => (await query(sql)).map((row) => JSON.stringify(row)).sort()));

const MOVES = onPostgres
  ? [
      ['embedded', 'PostgreSQL'],
      ['PostgreSQL', 'PostgreSQL'],
      ['PostgreSQL', 'embedded'],
    ]
  : [['embedded', 'embedded']];

describe.each(MOVES)('a backup of a running server on %s, restored into %s', (from, to) => {
  const nowMs = Date.now();
  const clock = { now: () => nowMs };
  let signIns, tokens, owed, before, file, target;

  const views = (url) =>
    Promise.all(tokens.flatMap((token) => VIEWS.map((view) => apiClient(url, token)('GET', view))));
  const pay = (url, payment) => apiClient(url, tokens[1])('POST', '/settlements', payment);
  const payment = { id: randomUUID(), amount: '1.00', reference: AWKWARD_TEXT };

  beforeAll(async () => {
    const source = await emptyDatabase(from);
    const { url, close } = await serve(source, { clock });
    signIns = await fillDemo(url);
    tokens = await Promise.all(signIns.slice(0, 3).map((member) => signIn(url, member)));
    payment.dealerId = (await apiClient(url, tokens[2])('GET', '/me')).member.id;
    owed = Number((await pay(url, payment)).outstanding);
    before = await views(url);

    const backup = await lotkeeper(source, 'backup').ended;
    expect(backup).toMatchObject({ code: 0, stderr: '' });
    file = backup.stdout.trim();
    await close();

    target = await emptyDatabase(to);
    expect(await lotkeeper(target, 'restore', file).ended).toMatchObject({ code: 0, stderr: '' });
  });

  test('holds no password or token', () => {
    const text = readFileSync(file, 'utf8');
    expect(text).toContain(signIns[0].email);
    expect([signIns[0].password, ...tokens].filter((secret) => text.includes(secret))).toEqual([]);
  });

  test('shows each role the same ledger and balances, under the same tokens and passwords', async () => {
    const { url, close } = await serve(target, { clock });
    expect(await views(url)).toEqual(before);
    expect(before[1].items[0].reference).toBe(AWKWARD_TEXT);
    expect(await signIn(url, signIns[3])).toBeTruthy();

    // A retry from before the backup is still known, and a new payment goes on where the ledger ended.
    expect((await pay(url, payment)).outstanding).toBe(owed.toFixed(2));
    const next = await pay(url, { ...payment, id: randomUUID() });
    expect(next.outstanding).toBe((owed - 1).toFixed(2));
    expect((await apiClient(url, tokens[1])('GET', '/ledger')).items[0].paymentId).toBe(next.paymentId);
    await close();
  });

  test('keeps a Dealer to their own rows, and the ledger append-only', () =>
    withDatabase(target, async (query, pool) => {
      const dealersOfLedger = (db) => db.selectFrom('ledgerEntries').select('dealerId').distinct().execute();
      const db = databaseOn(pool);
      expect((await dealersOfLedger(db)).length).toBeGreaterThan(1);
      expect(await readAsMember(db, payment.dealerId, dealersOfLedger)).toEqual([{ dealerId: payment.dealerId }]);
      await expect(query('delete from ledger_entries')).rejects.toThrow('append-only');
    }));

  test('has the schema, policies and grants that the migrations make', async () => {
    const migrated = await withDatabase(await emptyDatabase(to), (query, pool) =>
      migrate(pool).then(() => schemaOf(query)),
    );
    expect(migrated.filter((part) => part.length === 0)).toEqual([]);
    expect(await withDatabase(target, schemaOf)).toEqual(migrated);
  });

  test('is not restored over', async () => {
    const count = () => withDatabase(target, (query) => query('select count(*) from ledger_entries'));
    const entries = await count();
    const again = await lotkeeper(target, 'restore', file).ended;
    expect(again).toMatchObject({ code: 1, stderr: expect.stringContaining('never overwrites') });
    expect(await count()).toEqual(entries);
  });
});

test('the backup command does not pass off a missing or unused database as backed up', async () => {
  expect(await lastLineOf(lotkeeper({}, 'backup'))).toContain('no database in');
  expect(await lastLineOf(lotkeeper(await emptyDatabase(), 'backup'))).toContain('no organisation');
});
