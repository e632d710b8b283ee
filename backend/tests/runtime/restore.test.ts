import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { DAY_MS } from '@lotkeeper/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { apiClient } from '../../../scripts/lib/api-client';
import { backUpDaily } from '../../src/db/backup/daily';
import { writeBackup } from '../../src/db/backup/dump';
import { restoreBackup, restoreInto } from '../../src/db/backup/restore';
import { openSnapshot } from '../../src/db/backup/snapshot';
import { readSettings } from '../../src/settings';
import { onPostgres, useDatabase } from '../support/database';
import { emptyDatabase, eventually, fixedClock, scratchFolder, serve, signIn } from './support';

// Made by scripts/make-fixture.ts, one for each release.
const FIXTURES = path.join(import.meta.dirname, 'fixtures');
const FIRST_RELEASE = path.join(FIXTURES, 'release-0.1.0.sql');
const MADE_AT = '2027-01-06T10:00:00Z';

const database = useDatabase();
beforeEach(() => database.empty());

function fileWith(content) {
  const file = path.join(scratchFolder(), 'backup.sql');
  writeFileSync(file, content);
  return file;
}

test.each(readdirSync(FIXTURES))('the data of %s opens with its sign-ins and balances', async (name) => {
  const env = await emptyDatabase();
  await restoreBackup(readSettings(env), path.join(FIXTURES, name));
  const clock = fixedClock(MADE_AT);
  const { url } = await serve(env, { clock });
  const manager = apiClient(url, await signIn(url, { email: 'manager@example.com', password: 'parked-cars' }));

  const { total, items } = await manager('GET', '/balances');
  expect(total).toBe('495.00');
  expect(Object.fromEntries(items.map((item) => [item.displayName, item.outstanding]))).toEqual({
    'Cedar Truck & Van': '105.00',
    'Harbor Auto Sales': '165.00',
    'Summit Motors': '165.00',
    'Volt Electric Cars': '60.00',
  });

  if (onPostgres) return;
  // The embedded server backs itself up as it runs: today, and again once the day has changed.
  const backups = () => readdirSync(path.join(env.DATA_DIR, 'backups'));
  await eventually(() => expect(backups()).toEqual(['daily-2027-01-06.sql']));
  clock.nowMs += DAY_MS;
  await eventually(() => expect(backups()).toEqual(['daily-2027-01-06.sql', 'daily-2027-01-07.sql']));
});

describe('a restore', () => {
  const whole = readFileSync(FIRST_RELEASE, 'utf8');

  test.each([
    ['an empty file', '', 'is empty'],
    ['a file cut in a row', whole.slice(0, whole.indexOf('Harbor Auto')), 'is cut short'],
    ['a file cut between batches', whole.slice(0, whole.lastIndexOf('-- End of backup')), 'is cut short'],
    ['a changed amount', whole.replace(',settlement,7500,', ',settlement,7400,'), 'checksum differs'],
    ['two backups in one file', whole + whole, 'has text after the end'],
    ['a backup saved in another encoding', Buffer.from(whole, 'utf16le'), 'is not a Lotkeeper backup'],
    ['a compressed backup', gzipSync(whole), 'is not a Lotkeeper backup'],
    ['other SQL', 'create table other (id int);\n-- end of batch\n', 'is not a Lotkeeper backup'],
    ['a later format', whole.replace('format 1', 'format 2'), 'newer release'],
  ])('refuses %s, and leaves nothing behind', async (_, content, words) => {
    await expect(restoreInto(database.pool, fileWith(content))).rejects.toThrow(words);
    expect(await database.tableNames()).toEqual([]);
  });

  test('reads a backup that Windows gave its line ends and a byte order mark', async () => {
    await restoreInto(database.pool, FIRST_RELEASE);
    const original = await database.sql('select * from ledger_entries order by seq');
    await database.empty();
    await restoreInto(database.pool, fileWith(`\uFEFF${whole.replaceAll('\n', '\r\n')}\r\n`));
    expect(await database.sql('select * from ledger_entries order by seq')).toEqual(original);
  });

  test('refuses the data of a newer release, and leaves nothing behind', async () => {
    await restoreInto(database.pool, FIRST_RELEASE);
    await database.sql("insert into migrations values ('9999-future', '2099-01-01')");
    const file = fileWith('');
    await writeBackup(database.pool, file, 0);
    await database.empty();

    await expect(restoreInto(database.pool, file)).rejects.toThrow('newer release');
    expect(await database.tableNames()).toEqual([]);
  });

  test('fills a database that a server has started on, until someone has signed up', async () => {
    await database.reset();
    await database.sql("insert into accounts (email) values ('first@example.com')");
    await expect(restoreInto(database.pool, FIRST_RELEASE)).rejects.toThrow('never overwrites');

    await database.sql('delete from accounts');
    await restoreInto(database.pool, FIRST_RELEASE);
    expect(await database.sql('select count(*) from accounts')).toEqual([{ count: 6 }]);
  });

  test('leaves the tables of another program alone, even empty ones', async () => {
    await database.sql('create table other (id int)');
    await expect(restoreInto(database.pool, FIRST_RELEASE)).rejects.toThrow('never overwrites');
    expect(await database.tableNames()).toEqual(['other']);
  });
});

describe('a backup', () => {
  test('carries every row of a table that takes several batches', async () => {
    await database.reset();
    await database.sql("insert into accounts (email) select n || '@example.com' from generate_series(1, 2500) as n");
    const before = await database.contents();
    const file = fileWith('');
    await writeBackup(database.pool, file, 0);
    await database.empty();
    await restoreInto(database.pool, file);
    expect(await database.contents()).toEqual(before);
  });

  test('lets others write while it is read, and holds none of what they write', async () => {
    await restoreInto(database.pool, FIRST_RELEASE);
    async function readAll(meanwhile = async () => {}) {
      const snapshot = await openSnapshot(database.pool);
      const read = [];
      for await (const { rows } of snapshot.batches()) {
        read.push(...rows);
        await meanwhile();
      }
      await snapshot.close();
      return read;
    }
    const before = await readAll();
    const write = () =>
      database.sql(
        "update vehicles set year = year + 1; delete from sign_ins; insert into strikes values ('x', now())",
      );
    expect(await readAll(write)).toEqual(before);
    expect(await readAll()).not.toEqual(before);
  });

  test('fails, and writes no file, sooner than leave part of the schema out', async () => {
    await database.sql('create view totals as select 1');
    const folder = scratchFolder();
    await expect(writeBackup(database.pool, path.join(folder, 'backup.sql'), 0)).rejects.toThrow('view totals');
    expect(readdirSync(folder)).toEqual([]);
  });

  test('is made daily and seven are kept, but none is pushed out by an empty database or a wrong clock', async () => {
    const dataDir = scratchFolder();
    const backUpOn = (day) => backUpDaily(database.pool, dataDir, Date.UTC(2027, 0, day, 12));
    const names = () => readdirSync(path.join(dataDir, 'backups'));
    const daily = (...days) => days.map((day) => `daily-2027-01-${day}.sql`);

    await restoreInto(database.pool, FIRST_RELEASE);
    await backUpOn(11);
    writeFileSync(path.join(dataDir, 'backups/manual-2026.sql'), '');
    for (let day = 11; day <= 20; day++) await backUpOn(day);
    expect(names()).toEqual([...daily(14, 15, 16, 17, 18, 19, 20), 'manual-2026.sql']);

    await backUpOn(10);
    const kept = [...daily(10, 15, 16, 17, 18, 19, 20), 'manual-2026.sql'];
    expect(names()).toEqual(kept);

    await database.reset();
    await backUpOn(21);
    expect(names()).toEqual(kept);
  });
});
