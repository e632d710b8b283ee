import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { DatabaseUnavailableError } from './unavailable';

export interface Pool extends PostgresPool {
  /** Every caller gets the same connection, in turn. */
  oneConnection: boolean;
}

export interface Engine {
  pool: Pool;
  close(): Promise<void>;
}

// Counts and cents are far below 2^53, so int8 is read as a number.
const INT8_ARRAY = 1016 as typeof pg.types.builtins.INT8;
const readTextArray: (text: string) => (string | null)[] = pg.types.getTypeParser(INT8_ARRAY);
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
// A date has no zone, so it stays text: pg would make it midnight in this machine's.
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(INT8_ARRAY, (text) => readTextArray(text).map((item) => (item === null ? null : Number(item))));

export const MAX_PREPARED_STATEMENTS = 500;
// Longer lists of parameters come from bulk inserts, whose text differs with the number of rows.
const MAX_PREPARED_PARAMETERS = 40;
const SINGLE_QUERY = /^\s*(select|with|insert|update|delete)\b[^;]*$/i;

/** Names statements, so that each connection parses and plans them once. Past the limit they run unnamed. */
function statementNamer() {
  const names = new Map<string, string>();
  return (sql: string, parameterCount: number): string | undefined => {
    const known = names.get(sql);
    if (known) return known;
    const worthKeeping = parameterCount <= MAX_PREPARED_PARAMETERS && SINGLE_QUERY.test(sql);
    if (!worthKeeping || names.size >= MAX_PREPARED_STATEMENTS) return undefined;
    const name = `s${names.size}`;
    names.set(sql, name);
    return name;
  };
}

/** Both engines are reached through this pool, so they read values and report errors alike. */
export function createPool(config: pg.PoolConfig): Pool {
  const pool = new pg.Pool({ ...config, types });
  const nameOf = statementNamer();
  const clients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  const broken = new WeakSet<pg.PoolClient>();
  let ended: Promise<void> | undefined;

  // The pool drops an idle connection that breaks, and the next caller gets a new one.
  pool.on('error', () => {});
  // At once, since a server that is stopping can send its welcome and its farewell in one packet.
  pool.on('connect', (client) => client.on('error', () => broken.add(client)));

  function adapt(client: pg.PoolClient): PostgresPoolClient {
    async function query(text: string, values: unknown[] = []) {
      try {
        return await client.query({ name: nameOf(text, values.length), text, values });
      } catch (error) {
        throw broken.has(client) ? new DatabaseUnavailableError(error) : error;
      }
    }
    // Kysely's type also has a form of query for cursors, which nothing here uses.
    const adapted = { query, release: (destroy?: boolean) => client.release(destroy) } as unknown as PostgresPoolClient;
    clients.set(client, adapted);
    return adapted;
  }

  return {
    oneConnection: config.max === 1,
    async connect() {
      try {
        const client = await pool.connect();
        return clients.get(client) ?? adapt(client);
      } catch (error) {
        throw new DatabaseUnavailableError(error);
      }
    },
    end: () => (ended ??= pool.end()),
  };
}

/** Runs one statement, or several without parameters, on a connection of its own. */
export async function runSql<Row>(pool: PostgresPool, sql: string, parameters: unknown[] = []): Promise<Row[]> {
  const client = await pool.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    client.release();
  }
}
