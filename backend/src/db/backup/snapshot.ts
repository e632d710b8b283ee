import { runSql, type Pool } from '../engine/pool';
import { describeSchema, listTables, type Table } from './catalog';

const ROWS_A_BATCH = 500;

// With row_security off, a policy that would hide rows is an error instead.
const BEGIN = `
  begin isolation level repeatable read read only;
  set local row_security = off;
  set local search_path = public;
  set local timezone = 'UTC';
  set local datestyle = 'ISO'`;

/** The whole database as of one instant. Others go on reading and writing while it is open. */
export interface Snapshot {
  beforeRows: string;
  afterRows: string;
  /** Each row in PostgreSQL's text form, a batch at a time. */
  batches(): AsyncGenerator<{ table: Table; rows: string[] }>;
  close(): Promise<void>;
}

type Run = (statement: string) => Promise<{ whole: string }[]>;

const cursorOf = (index: number) => `dumped_${index}`;

async function* batchesOf(tables: Table[], run: Run) {
  for (const [index, table] of tables.entries()) {
    const fetch = async () => (await run(`fetch ${ROWS_A_BATCH} from ${cursorOf(index)}`)).map(({ whole }) => whole);
    for (let rows = await fetch(); rows.length > 0; rows = await fetch()) yield { table, rows };
  }
}

export async function openSnapshot(pool: Pool): Promise<Snapshot> {
  const client = await pool.connect();
  const inTransaction: Run = async (statement) => (await client.query<{ whole: string }>(statement, [])).rows;
  // Closing the connection ends its transaction and cursors.
  const discard = async () => client.release(true);
  try {
    await inTransaction(BEGIN);
    const schema = await describeSchema(client);
    const tables = await listTables(client);
    for (const [index, { name }] of tables.entries()) {
      await inTransaction(`declare ${cursorOf(index)} no scroll cursor with hold for select whole from ${name} whole`);
    }
    if (!pool.oneConnection) return { ...schema, batches: () => batchesOf(tables, inTransaction), close: discard };

    // The commit copies the rows into the cursors, which is ten times quicker than writing them out. From then on,
    // requests get the one connection between batches.
    await inTransaction('commit');
    client.release();
    const inTurn: Run = (statement) => runSql(pool, statement);
    return { ...schema, batches: () => batchesOf(tables, inTurn), close: async () => void (await inTurn('close all')) };
  } catch (error) {
    await discard();
    throw error;
  }
}
