import fs from 'node:fs';
import path from 'node:path';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { isDatabaseUnavailable, openEmbedded } from '../../src/db/engine';
import { maintain } from '../../src/db/engine/maintenance';
import { runSql } from '../../src/db/engine/pool';
import { onPostgres } from '../support/database';
import { atEnd, eventually, scratchFolder } from './support';

describe.skipIf(onPostgres)('the embedded database on disk', () => {
  let dataDir;
  let engine;
  const query = (sql, parameters?) => runSql(engine.pool, sql, parameters);

  beforeAll(async () => {
    dataDir = scratchFolder();
    fs.chmodSync(dataDir, 0o755);
    engine = await openEmbedded(dataDir);
    atEnd(() => engine.close());
    await query('create table notes (id int primary key, text text)');
  });
  afterEach(() => vi.restoreAllMocks());

  test('syncs its log before it answers each commit, and not for a read', async () => {
    const synced = [];
    const realSync = fs.fsyncSync;
    vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
      synced.push(fs.fstatSync(descriptor).ino);
      realSync(descriptor);
    });
    for (let id = 1; id <= 100; id++) {
      await query('insert into notes values ($1)', [id]);
      expect(synced).toHaveLength(id);
    }
    const [{ log }] = await query('select pg_walfile_name(pg_current_wal_lsn()) as log');
    expect(new Set(synced)).toEqual(new Set([fs.statSync(path.join(dataDir, 'database/pg_wal', log)).ino]));

    await query('select count(*) from notes');
    expect(synced).toHaveLength(100);
  });

  test('is private to its user', () => {
    const places = ['.', ...fs.readdirSync(dataDir, { recursive: true })];
    expect(places.length).toBeGreaterThan(100);
    expect(places.filter((place) => fs.statSync(path.join(dataDir, place)).mode & 0o077)).toEqual([]);
  });

  test('cannot be opened twice', async () => {
    await expect(openEmbedded(dataDir)).rejects.toThrow(`already using the data folder ${dataDir}`);
  });

  test('maintenance frees dead rows, renews statistics and moves the checkpoint', async () => {
    await query("create table churn as select id, repeat('x', 200) as text from generate_series(1, 5000) as id");
    const state = async () => {
      const [row] = await query(`select pg_relation_size('churn') as bytes, reltuples as rows,
        (select redo_lsn - '0/0' from pg_control_checkpoint())::int8 as checkpoint from pg_class where relname = 'churn'`);
      return row;
    };
    await query('delete from churn where id > 100');
    const before = await state();
    await maintain(engine.pool);
    const after = await state();

    expect(after.bytes).toBeLessThan(before.bytes / 10);
    expect([before.rows, after.rows]).toEqual([-1, 100]);
    expect(after.checkpoint).toBeGreaterThan(before.checkpoint);
  });

  test.each([
    ['writeSync', 'ENOSPC', 1001],
    ['fsyncSync', 'EIO', 1002],
  ])('when %s fails with %s it acknowledges nothing, and recovers once the disk does', async (call, code, id) => {
    const write = () => query('insert into notes values ($1) on conflict do nothing', [id]);
    await query('update notes set text = $1 where id = 1', [code]);
    vi.spyOn(fs, call).mockImplementation(() => {
      throw Object.assign(new Error(code), { code });
    });
    await expect(write()).rejects.toSatisfy(isDatabaseUnavailable);
    await expect(write()).rejects.toSatisfy(isDatabaseUnavailable);

    vi.restoreAllMocks();
    await eventually(write);
    expect(await query('select id, text from notes where id in (1, $1) order by id', [id])).toEqual([
      { id: 1, text: code },
      { id, text: null },
    ]);
  });

  test('a damaged folder is refused and left as it is', async () => {
    await engine.close();
    const control = path.join(dataDir, 'database/global/pg_control');
    fs.writeFileSync(control, Buffer.alloc(8192, 1));
    await expect(openEmbedded(dataDir)).rejects.toThrow(/^Cannot open the database in .*: database files are/);

    fs.rmSync(path.join(dataDir, 'database/PG_VERSION'));
    await expect(openEmbedded(dataDir)).rejects.toThrow('is damaged');
    expect(fs.readFileSync(control)).toEqual(Buffer.alloc(8192, 1));
  });
});
