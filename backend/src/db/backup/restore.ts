import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import { StartError, type Settings } from '../../settings';
import { openEngine } from '../engine';
import { migrate } from '../migrate';
import { dropSchemaObjects, listTables } from './catalog';
import { readBatches } from './format';

const BOOKKEEPING = ['public.migrations', 'public.migration_lock'];

/** A server that was started and never used leaves its tables behind, without a row. Only those may be replaced. */
async function clearUnusedSchema(client: PostgresPoolClient): Promise<void> {
  const tables = (await listTables(client)).map(({ name }) => name);
  if (tables.length === 0) return;
  const inUse = new StartError(
    'This database is not empty, and a restore never overwrites one. Set DATA_DIR or DATABASE_URL to an empty one.',
  );
  if (!BOOKKEEPING.every((name) => tables.includes(name))) throw inUse;
  for (const name of tables.filter((table) => !BOOKKEEPING.includes(table))) {
    // The lock keeps a running server from adding a row between this look and the drop.
    await client.query(`lock table ${name} in exclusive mode`, []);
    if ((await client.query(`select from ${name} limit 1`, [])).rowCount > 0) throw inUse;
  }
  await dropSchemaObjects(client);
}

const AS_SAVEPOINT: Record<string, string> = {
  begin: 'savepoint nested',
  commit: 'release savepoint nested',
  rollback: 'rollback to savepoint nested',
};

/** A pool whose transactions are savepoints in the client's own, so that none of them can commit it. */
function nestedIn(client: PostgresPoolClient): PostgresPool {
  const query = (sql: string, parameters: unknown[]) => client.query(AS_SAVEPOINT[sql] ?? sql, parameters);
  return { connect: async () => ({ query, release() {} }) as unknown as PostgresPoolClient, end: async () => {} };
}

/** Loads a backup into an empty database and brings it up to this release, in one transaction. */
export async function restoreInto(pool: PostgresPool, file: string): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('begin; set local row_security = off', []);
    await clearUnusedSchema(client);
    for await (const batch of readBatches(file)) await client.query(batch, []);
    // This also creates the restricted role with its grants, and refuses data from a newer release.
    await migrate(nestedIn(client));
    await client.query('analyze; commit', []);
  } finally {
    // Closing the connection takes back whatever was not committed.
    client.release(true);
  }
}

export async function restoreBackup(settings: Settings, file: string): Promise<void> {
  // No line of the file is run before all of it is known to be whole.
  await finished(Readable.from(readBatches(file)).resume());
  const engine = await openEngine(settings);
  try {
    await restoreInto(engine.pool, file);
  } finally {
    await engine.close();
  }
}
