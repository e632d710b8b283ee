import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { Pool } from './engine/pool';

/** Runs one statement, or several without parameters. */
export type Run = <Row>(statement: string, parameters?: unknown[]) => Promise<Row[]>;

/** One transaction with the owner's rights, for work on the database as a whole: an upgrade, a restore, a repair. */
export interface Session {
  run: Run;
  /** Its transactions are savepoints in the session's own, so none of them can commit it. */
  pool: Pool;
}

/** With row_security off, a policy that would hide rows is an error instead. A host's time limits are for requests. */
export const WHOLE_DATABASE = `set local row_security = off; set local search_path = public;
  set local statement_timeout = 0; set local idle_in_transaction_session_timeout = 0`;

export const runOn =
  (client: PostgresPoolClient): Run =>
  async <Row>(statement: string, parameters: unknown[] = []) =>
    (await client.query<Row>(statement, parameters)).rows;

const asSavepoint = (statement: string) =>
  statement
    .replace(/^begin[^;]*/, 'savepoint nested')
    .replace(/^commit$/, 'release savepoint nested')
    .replace(/^rollback$/, 'rollback to savepoint nested');

function nestedIn(client: PostgresPoolClient): Pool {
  const query = (statement: string, parameters: unknown[]) => client.query(asSavepoint(statement), parameters);
  const connect = async () => ({ query, release() {} }) as unknown as PostgresPoolClient;
  return { connect, end: async () => {}, oneConnection: true, ranOutOfRoom: false };
}

export async function inSession<Result>(pool: PostgresPool, job: (session: Session) => Promise<Result>, keep = true) {
  const client = await pool.connect();
  const run = runOn(client);
  try {
    await run(`begin isolation level read committed; ${WHOLE_DATABASE}`);
    const result = await job({ run, pool: nestedIn(client) });
    await run(keep ? 'commit' : 'rollback');
    return result;
  } finally {
    // Closing the connection takes back what was not committed, and forgets statements prepared for other tables.
    client.release(true);
  }
}

/** Runs a statement that may fail with one of these SQLSTATEs, and then gives undefined. The transaction goes on. */
export async function attempt<Row>(run: Run, statement: string, states: RegExp): Promise<Row[] | undefined> {
  await run('savepoint attempt');
  const rows = await run<Row>(statement).catch(async (error: { code?: string }) => {
    if (!states.test(error.code ?? '')) throw error;
    return void (await run('rollback to savepoint attempt'));
  });
  await run('release savepoint attempt');
  return rows;
}
