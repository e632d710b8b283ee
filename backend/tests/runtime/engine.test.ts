import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { isDatabaseUnavailable, openPostgres } from '../../src/db/engine';
import { MAX_PREPARED_STATEMENTS, runSql } from '../../src/db/engine/pool';
import { openInMemory } from '../support/in-memory';

const url = process.env.TEST_DATABASE_URL;

describe(url ? 'the PostgreSQL engine' : 'the embedded engine', () => {
  let engine;
  const query = (sql, parameters?) => runSql(engine.pool, sql, parameters);

  beforeAll(async () => {
    engine = url ? await openPostgres(url) : await openInMemory();
  });
  afterAll(() => engine.close());

  test('reads int8 as a number, timestamptz as a Date, and arrays as arrays', async () => {
    const at = new Date('2027-01-06T10:00:00.123Z');
    const texts = ['Müller & Söhne', '{"a,b"}', '東京', null];
    const rows = await query(
      'select $1::int8 as cents, $2::timestamptz as at, $3::text[] as texts, $4::int8[] as amounts, $5::jsonb as data',
      [9_999_999_999, at, texts, [1, null, 2 ** 40], { a: [1] }],
    );
    expect(rows).toEqual([{ cents: 9_999_999_999, at, texts, amounts: [1, null, 2 ** 40], data: { a: [1] } }]);
  });

  test('reports a refusal with its SQLSTATE and constraint, and answers the next query', async () => {
    const client = await engine.pool.connect();
    await client.query('create temporary table once (id int constraint only_once unique)', []);
    await client.query('insert into once values ($1)', [1]);
    const error = await client.query('insert into once values ($1)', [1]).catch((error) => error);
    expect(error).toMatchObject({ code: '23505', constraint: 'only_once' });
    expect(isDatabaseUnavailable(error)).toBe(false);
    expect(await client.query('insert into once values ($1)', [2])).toMatchObject({ command: 'INSERT', rowCount: 1 });
    client.release(true);
  });

  test('keeps transactions apart', async () => {
    async function readOwnSetting(mark) {
      const client = await engine.pool.connect();
      await client.query('begin', []);
      await client.query("select set_config('test.mark', $1, true)", [mark]);
      await new Promise((resolve) => setTimeout(resolve, 2));
      const { rows } = await client.query("select current_setting('test.mark') as mark", []);
      await client.query('commit', []);
      client.release();
      return rows[0].mark;
    }
    const marks = Array.from({ length: 30 }, (_, index) => `caller ${index}`);
    expect(await Promise.all(marks.map(readOwnSetting))).toEqual(marks);
  });

  test('a discarded connection passes on neither its transaction nor its settings', async () => {
    const client = await engine.pool.connect();
    await client.query("set search_path = 'elsewhere'; commit; begin; create table public.never_committed ()", []);
    client.release(true);
    const [seen] = await query(
      "select current_setting('search_path') as path, to_regclass('public.never_committed') as leftover",
    );
    expect(seen).toEqual({ path: expect.stringContaining('public'), leftover: null });
  });

  test('prepares statements, up to a limit', async () => {
    const client = await engine.pool.connect();
    for (let index = 0; index < MAX_PREPARED_STATEMENTS + 100; index++) {
      expect((await client.query(`select $1::int + ${index} as sum`, [1])).rows).toEqual([{ sum: index + 1 }]);
    }
    const { rows } = await client.query('select count(*) from pg_prepared_statements', []);
    client.release();
    expect(rows[0].count).toBeGreaterThan(MAX_PREPARED_STATEMENTS - 20);
    expect(rows[0].count).toBeLessThanOrEqual(MAX_PREPARED_STATEMENTS);
  });
});
