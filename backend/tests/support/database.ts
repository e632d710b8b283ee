import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll } from 'vitest';
import { openPostgres } from '../../src/db/engine';
import { runSql, type Engine } from '../../src/db/engine/pool';
import { migrate } from '../../src/db/migrate';
import { openInMemory } from './in-memory';

const CLUSTER_URL = process.env.TEST_DATABASE_URL;

export const onPostgres = CLUSTER_URL !== undefined;

export async function runOnCluster(statement: string) {
  const cluster = await openPostgres(CLUSTER_URL);
  try {
    await runSql(cluster.pool, statement);
  } finally {
    await cluster.close();
  }
}

/** A database of this test file's own: a new one on PostgreSQL where one is given, else the embedded engine. */
export function useDatabase() {
  const name = `test_${randomBytes(6).toString('hex')}`;
  const engines: Engine[] = [];

  async function openPool() {
    // The embedded engine has one connection, so there a second server shares the first one's pool.
    if (!onPostgres && engines.length > 0) return engines[0].pool;
    const url = onPostgres && Object.assign(new URL(CLUSTER_URL), { pathname: name }).href;
    const engine = url ? await openPostgres(url) : await openInMemory();
    engines.push(engine);
    return engine.pool;
  }

  beforeAll(async () => {
    if (onPostgres) await runOnCluster(`create database ${name}`);
    await openPool();
  });

  afterAll(async () => {
    for (const engine of engines) await engine.close();
    if (onPostgres) await runOnCluster(`drop database ${name}`);
  });

  const database = {
    openPool,
    get pool() {
      return engines[0].pool;
    },
    /** Runs as the owner. */
    sql: (text: string, parameters: unknown[] = []) => runSql<Record<string, never>>(database.pool, text, parameters),
    empty: () => database.sql('drop schema public cascade; create schema public'),
    async reset() {
      await database.empty();
      await migrate(database.pool);
    },
    async tableNames(): Promise<string[]> {
      const tables = await database.sql("select tablename from pg_tables where schemaname = 'public' order by 1");
      return tables.map((table) => table.tablename);
    },
    /** Every row of every table, to show that something wrote nothing. */
    async contents() {
      const tables = await database.tableNames();
      const parts = tables.map((table) => `(select jsonb_agg(t order by t::text) from ${table} t) as ${table}`);
      return (await database.sql(`select ${parts.join(', ')}`))[0];
    },
  };
  return database;
}
