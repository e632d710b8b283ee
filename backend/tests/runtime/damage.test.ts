import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { startThrowawayPostgres } from '../../../scripts/lib/throwaway-postgres';
import { onPostgres } from '../support/database';
import { furnishSite } from '../support/furnish';
import { fakeClock } from '../support/server';
import { asFirstReleaseLeftIt, BUSY_SITE, MADE_AT, recordOf, withoutRows } from './fixtures';
import { atEnd, clientAt, emptyDatabase, lastLineOf, lotkeeper, scratchFolder, serve, withDatabase } from './support';

/** A database whose files can be harmed while nothing has them open. */
async function harmable() {
  const postgres = onPostgres && (await startThrowawayPostgres(['fsync=off']));
  if (postgres) atEnd(() => postgres.remove());
  const env = postgres ? { DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url } : await emptyDatabase();
  async function harm(changes) {
    const list = 'select name, pg_relation_filepath(name) as file from unnest($1::text[]) as name';
    const files = await withDatabase(env, (query) => query(list, [Object.keys(changes)]));
    if (postgres) await postgres.stop('fast');
    for (const { name, file } of files)
      changes[name](path.join(postgres ? postgres.dataFolder : `${env.DATA_DIR}/database`, file));
    if (postgres) await postgres.start();
  }
  return { env, harm, backups: path.join(env.DATA_DIR, 'backups') };
}

const cutToHalf = (file) => fs.truncateSync(file, fs.statSync(file).size / 2);

async function repair(env) {
  const { code, stdout, stderr } = await lotkeeper(env, 'repair').ended;
  expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
  return stdout;
}

test("with the ledger's file cut to half, a start and a backup name the newest good backup, and a repair opens it", async () => {
  const { env, harm, backups } = await harmable();
  const clock = fakeClock('2026-01-06T10:00:00Z');
  const server = await serve(env, { clock });
  const site = await furnishSite({ ...server, clock, as: (token) => clientAt(server.url, token) });
  await site.release(await site.park('A1', 1000));
  for (let paid = 0; paid < 220; paid++) await site.pay('1.00');
  await site.release(await site.park('A2', 218));
  expect(await site.owed()).toBe('350.00');
  const good = (await lotkeeper(env, 'backup').ended).stdout.trim();
  await server.close();
  fs.writeFileSync(
    path.join(backups, 'newer.sql'),
    fs.readFileSync(good, 'utf8').replace(/at \S+\./, `at ${new Date().toISOString()}.`),
  );
  const names = fs.readdirSync(backups);

  await harm({ ledger_entries: cutToHalf });
  const line = await lastLineOf(lotkeeper(env));
  expect(line).toContain(`The newest good backup is ${good} `);
  expect(await lastLineOf(lotkeeper(env, 'backup'))).toBe(line);
  const [loss, lostRows] = /(\d+) of 222 rows of ledger_entries are missing/.exec(line);
  // One of them is the second fee, which its stay gives back.
  const lostPayments = lostRows - 1;

  const report = await repair(env);
  expect(report).toContain(loss);
  expect(report).toContain(`the account of Apex Motors came to 350.00, but the ledger has ${305 + lostPayments}.00`);
  const kept = /are kept in (.+)/.exec(report)[1];
  expect(fs.readdirSync(kept).sort()).toEqual(
    [onPostgres ? 'rows.txt' : 'database', 'lost.txt', path.basename(good)].sort(),
  );
  expect(fs.readdirSync(backups)).toEqual(names);
  if (onPostgres) await withDatabase(env, (query) => query('create database empty'));
  if (onPostgres) {
    const restore = lotkeeper(
      { ...env, DATABASE_URL: env.DATABASE_URL.replace(/keeper$/, 'empty') },
      'restore',
      `${kept}/rows.txt`,
    );
    expect(await lastLineOf(restore)).toMatch(/is damaged.*Nothing was restored\. The newest good backup is .*manual-/);
  }

  const reopened = await serve(env, { clock });
  const manager = clientAt(reopened.url, site.manager.token);
  const owed = `${350 + lostPayments}.00`;
  expect((await manager.get('/balances')).total).toBe(owed);
  await manager.post('/settlements', { id: randomUUID(), dealerId: site.dealer.id, amount: owed });
  expect((await manager.get('/assignments?status=ended')).items.map(({ due }) => due)).toEqual(['0.00', '0.00']);
  expect(await lotkeeper(env, 'backup').ended).toMatchObject({ code: 0 });
  await reopened.close();
  expect(await repair(env)).toBe('The database is whole, so nothing was changed.\n');
});

describe('damage from before the upgrade', () => {
  test('is found before any migration, and so are the backups that 0.1.0 went on to make of it', async () => {
    const { env, harm, backups } = await harmable();
    const [good, bad] = ['05', '06'].map((day) => path.join(backups, `daily-2026-01-${day}.sql`));
    fs.mkdirSync(backups);
    fs.writeFileSync(good, withoutRows(/^$/, '2026-01-05'));
    fs.writeFileSync(bad, withoutRows(/,Transfer,/, '2026-01-06'));
    expect(await lastLineOf(lotkeeper(env, 'restore', bad))).toMatch(
      new RegExp(
        `is damaged: 1 payments or waivers have no entry.*Nothing was restored. The newest good backup is ${good}`,
      ),
    );

    await withDatabase(env, (query) => asFirstReleaseLeftIt(query));
    await harm({ ledger_entries: cutToHalf });
    expect(await lastLineOf(lotkeeper(env))).toMatch(
      new RegExp(`rows of ledger_entries are missing.*backup is ${good} `),
    );
    expect(await withDatabase(env, (query) => query('select count(*) from migrations'))).toEqual([{ count: 4 }]);

    fs.rmSync(backups, { recursive: true });
    expect(await lastLineOf(lotkeeper(env, 'backup'))).toMatch(/There is no good backup in .*"lotkeeper repair"/);
    expect(await repair(env)).toContain('- the payments of Apex Motors came to 330.00, but the ledger has 0.00\n');
    const { url } = await serve(env, { clock: fakeClock(MADE_AT) });
    const balances = await clientAt(url, recordOf(BUSY_SITE).tokens['manager@example.com']).get('/balances');
    // What was owed, with 380.00 of payments and 12.50 of waivers to enter again.
    expect(balances.total).toBe('2428.50');
  });
});

test.skipIf(onPostgres)(
  'a garbled page, a long value cut short, a file that is gone and lost spaces are repaired with no loss of money',
  async () => {
    const { env, harm } = await harmable();
    await lotkeeper(env, 'restore', BUSY_SITE).ended;
    const [{ longValues }] = await withDatabase(env, async (query) => {
      await query('set session_replication_role = replica');
      await query("update assignment_events set reason = $1 where kind = 'moved'", [
        randomBytes(20_000).toString('hex'),
      ]);
      return query(
        `select reltoastrelid::regclass::text as "longValues" from pg_class where relname = 'assignment_events'`,
      );
    });
    await harm({ [longValues]: cutToHalf, vehicles: (file) => fs.writeFileSync(file, Buffer.alloc(8192, 7)) });
    expect(await lastLineOf(lotkeeper(env))).toMatch(
      /assignment_events, which had .*; vehicles, which had 3 rows, cannot be read/,
    );
    await harm({ space_requests: fs.rmSync, migrations: cutToHalf, organisations: cutToHalf, spaces: cutToHalf });
    expect(await repair(env)).toMatch(
      /3 of 3 rows of space_requests[^]*assignments: 3 unlinked from lost rows of vehicles/,
    );
    const { url } = await serve(env, { clock: fakeClock(MADE_AT) });
    const admin = clientAt(url, recordOf(BUSY_SITE).tokens['admin@example.com']);
    for (const { id } of await admin.all('/assignments?status=active')) await admin.post(`/assignments/${id}/release`);
    expect((await admin.get('/balances')).total).toBe('2036.00');
  },
);
