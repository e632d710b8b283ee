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

const CHANGES_THE_SCHEMA = /\b(alter|create|drop|grant|revoke|migrations)\b/i;

/** SQL for inside a transaction. Only a superuser, as on the embedded engine, can do it without altering each table. */
export const switchTriggers = (tables: string[], state: 'enable' | 'disable') =>
  onPostgres
    ? tables.map((table) => `alter table ${table} ${state} trigger user;`).join('')
    : `set local session_replication_role = ${state === 'disable' ? 'replica' : 'origin'};`;

function deleteRows(allTables: string[]) {
  const tables = allTables.filter((table) => !/^(migration|row_counts)/.test(table));
  const triggers = (state) => switchTriggers(tables, state);
  // In one statement, so that no foreign key is checked between the tables.
  const deletes = tables.map((table) => `from_${table} as (delete from ${table})`);
  return `${triggers('disable')} with ${deletes} select; set constraints all immediate; ${triggers('enable')}
    select recount_rows(); select setval(oid, 1, false) from pg_class where relkind = 'S'`;
}

let embedded: Promise<Engine> | undefined;
let asMigrated = false;

/** A database to `empty` or `reset` for this test file: a new one on PostgreSQL where one is given, else the worker's embedded one. */
export function useDatabase() {
  const name = `test_${randomBytes(6).toString('hex')}`;
  const engines: Engine[] = [];

  async function openPool() {
    // The embedded engine has one connection, so there a second server shares the first one's pool.
    const url = onPostgres && Object.assign(new URL(CLUSTER_URL), { pathname: name }).href;
    const engine = await (url ? openPostgres(url) : (embedded ??= openInMemory()));
    engines.push(engine);
    return engine.pool;
  }

  beforeAll(async () => {
    if (onPostgres) await runOnCluster(`create database ${name}`);
    await openPool();
    if (onPostgres) asMigrated = false;
  });

  afterAll(async () => {
    if (!onPostgres) return;
    for (const engine of engines) await engine.close();
    await runOnCluster(`drop database ${name}`);
  });

  const database = {
    openPool,
    get pool() {
      return engines[0].pool;
    },
    /** Runs as the owner. */
    sql(text: string, parameters: unknown[] = []) {
      if (CHANGES_THE_SCHEMA.test(text)) asMigrated = false;
      return runSql<Record<string, never>>(database.pool, text, parameters);
    },
    async empty() {
      await database.sql('drop schema public cascade; create schema public');
      // The embedded engine has no autovacuum, and a catalog of dropped tables would slow every later test.
      if (!onPostgres) await database.sql('vacuum');
    },
    /** Deleting the rows takes a tenth of the time that migrating does. */
    async reset() {
      if (asMigrated) return void (await runSql(database.pool, deleteRows(await database.tableNames())));
      await database.empty();
      await migrate(database.pool);
      asMigrated = true;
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
