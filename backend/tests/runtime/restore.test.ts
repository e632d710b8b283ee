import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { beforeEach, describe, expect, test } from 'vitest';
import { writeBackup } from '../../src/db/backup/dump';
import { openSnapshot } from '../../src/db/backup/snapshot';
import { useDatabase } from '../support/database';
import { openSite } from '../support/site';
import { fillSite } from '../support/tour';
import { fixture, restore } from './fixtures';
import { scratchFolder } from './support';

const FIRST_RELEASE = fixture('release-0.1.0.sql');

const database = useDatabase();
beforeEach(() => database.empty());

function fileWith(content) {
  const file = path.join(scratchFolder(), 'backup.sql');
  writeFileSync(file, content);
  return file;
}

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
    ['a later format', whole.replace('format 1', 'format 3'), 'newer release'],
  ])('refuses %s, and leaves nothing behind', async (_, content, words) => {
    await expect(restore(database.pool, fileWith(content))).rejects.toThrow(words);
    expect(await database.tableNames()).toEqual([]);
  });

  test('reads a backup that Windows gave its line ends and a byte order mark', async () => {
    await restore(database.pool, FIRST_RELEASE);
    const original = await database.sql('select * from ledger_entries order by seq');
    await database.empty();
    await restore(database.pool, fileWith(`\uFEFF${whole.replaceAll('\n', '\r\n')}\r\n`));
    expect(await database.sql('select * from ledger_entries order by seq')).toEqual(original);
  });

  test('refuses the data of a newer release, and leaves nothing behind', async () => {
    await restore(database.pool, FIRST_RELEASE);
    await database.sql("insert into migrations values ('9999-future', '2099-01-01')");
    const file = fileWith('');
    await writeBackup(database.pool, file, 0);
    await database.empty();

    await expect(restore(database.pool, file)).rejects.toThrow('newer release');
    expect(await database.tableNames()).toEqual([]);
  });

  test('fills a database that a server has started on, until someone has signed up', async () => {
    await database.reset();
    await database.sql("insert into accounts (email) values ('first@example.com')");
    await expect(restore(database.pool, FIRST_RELEASE)).rejects.toThrow('never overwrites');

    await database.sql('delete from accounts');
    await restore(database.pool, FIRST_RELEASE);
    expect(await database.sql('select count(*) from accounts')).toEqual([{ count: 6 }]);
  });

  test('leaves the tables of another program alone, even empty ones', async () => {
    await database.sql('create table other (id int)');
    await expect(restore(database.pool, FIRST_RELEASE)).rejects.toThrow('never overwrites');
    expect(await database.tableNames()).toEqual(['other']);
  });
});

describe('a backup', () => {
  test('carries every row of every table, in as many batches as it takes, and no schema', async () => {
    await fillSite(await openSite(database));
    await database.sql("insert into accounts (email) select n || '@example.com' from generate_series(1, 2500) as n");
    const before = await database.contents();
    const file = fileWith('');
    await writeBackup(database.pool, file, 0);
    await database.empty();
    await restore(database.pool, file);
    expect({ ...(await database.contents()), migrations: before.migrations }).toEqual(before);
    expect(readFileSync(file, 'utf8')).not.toMatch(/^(CREATE|ALTER) /m);
  });

  test('lets others write while it is read, and holds none of what they write', async () => {
    await restore(database.pool, FIRST_RELEASE);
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

  test('passes over a view, and leaves out a table that no migration makes', async () => {
    await restore(database.pool, FIRST_RELEASE);
    const before = await database.contents();
    await database.sql(`create view takings as select sum(amount_cents) from ledger_entries;
      create table notes (id serial, t text); insert into notes (t) values ('Ours')`);
    const file = fileWith('');
    await writeBackup(database.pool, file, 0);
    await database.empty();
    expect(await restore(database.pool, file)).toEqual(['public.notes']);
    expect({ ...(await database.contents()), migrations: before.migrations }).toEqual(before);
  });
});
