import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { DatabaseUnavailableError, isDiskFull } from './unavailable';

export interface Pool extends PostgresPool {
  /** Every caller gets the same connection, in turn. */
  oneConnection: boolean;
  /** A statement failed for lack of room. Whoever finds that there is room again clears it. */
  ranOutOfRoom: boolean;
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

// How values are written must not depend on the server's defaults. PgBouncer carries these four from one of its
// connections to the next, and no others.
const SESSION = `select pg_backend_pid() as pid, set_config('DateStyle', 'ISO, MDY', false),
  set_config('TimeZone', 'UTC', false), set_config('client_encoding', 'UTF8', false),
  set_config('standard_conforming_strings', 'on', false)`;

/** Both engines are reached through this pool, so they read values and report errors alike. */
export function createPool(config: pg.PoolConfig): Pool {
  const oneConnection = config.max === 1;
  const nameOf = statementNamer();
  const clients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  const broken = new WeakSet<pg.ClientBase>();
  const direct = new WeakSet<pg.ClientBase>();
  let ended: Promise<void> | undefined;

  async function onConnect(client: pg.ClientBase & { processID?: number }) {
    // At once, since a server that is stopping can send its welcome and its farewell in one packet.
    client.on('error', () => broken.add(client));
    const { rows } = await client.query<{ pid: number }>(SESSION);
    // A pooler greets with a process id of its own making, and a statement named in one process is unknown to the next.
    if (oneConnection || rows[0]?.pid === client.processID) direct.add(client);
  }

  const connections = new pg.Pool({ ...config, types, onConnect });
  // The pool drops an idle connection that breaks, and the next caller gets a new one.
  connections.on('error', () => {});

  function noted(error: unknown): unknown {
    pool.ranOutOfRoom ||= isDiskFull(error);
    return error;
  }

  function adapt(client: pg.PoolClient): PostgresPoolClient {
    async function query(text: string, values: unknown[] = []) {
      try {
        return await client.query({ name: direct.has(client) ? nameOf(text, values.length) : undefined, text, values });
      } catch (error) {
        throw noted(broken.has(client) ? new DatabaseUnavailableError(error) : error);
      }
    }
    // Kysely's type also has a form of query for cursors, which nothing here uses.
    const adapted = { query, release: (destroy?: boolean) => client.release(destroy) } as unknown as PostgresPoolClient;
    clients.set(client, adapted);
    return adapted;
  }

  const pool: Pool = {
    oneConnection,
    ranOutOfRoom: false,
    async connect() {
      try {
        const client = await connections.connect();
        return clients.get(client) ?? adapt(client);
      } catch (error) {
        throw noted(new DatabaseUnavailableError(error));
      }
    },
    end: () => (ended ??= connections.end()),
  };
  return pool;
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
