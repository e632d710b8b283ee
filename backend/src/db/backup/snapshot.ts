import { listTables, sequencePositions, type Table } from '../catalog';
import { runSql, type Pool } from '../engine/pool';
import { requireWhole } from '../integrity/damage';
import { runOn, WHOLE_DATABASE, type Run } from '../session';

const ROWS_A_BATCH = 500;

/** Every row as of one instant. */
export interface Rows {
  sequences: string[];
  /** Each row in PostgreSQL's text form, a batch at a time. */
  batches(): AsyncGenerator<{ table: Table; rows: string[] }>;
  close(): Promise<void>;
}

const cursorOf = (index: number) => `dumped_${index}`;

/** The rows that the transaction of `run` sees. They are then fetched through `later`. */
export async function rowsSeenBy(run: Run, later = run): Promise<Rows> {
  const tables = await listTables(run);
  for (const [index, { name }] of tables.entries()) {
    await run(
      `declare ${cursorOf(index)} no scroll cursor with hold for select (t.*)::${name} as whole from ${name} t`,
    );
  }
  return {
    sequences: await sequencePositions(run),
    async *batches() {
      for (const [index, table] of tables.entries()) {
        const fetch = () => later<{ whole: string }>(`fetch ${ROWS_A_BATCH} from ${cursorOf(index)}`);
        for (let rows = await fetch(); rows.length > 0; rows = await fetch()) {
          yield { table, rows: rows.map(({ whole }) => whole) };
        }
      }
    },
    close: async () => void (await later('close all')),
  };
}

/** The rows of a database that is found to be whole. Others go on reading and writing while they are open. */
export async function openSnapshot(pool: Pool): Promise<Rows> {
  const client = await pool.connect();
  const run = runOn(client);
  // Closing the connection ends its transaction and cursors.
  const discard = async () => client.release(true);
  try {
    await run(`begin isolation level repeatable read read only; ${WHOLE_DATABASE}`);
    await requireWhole(run, 'The database');
    if (!pool.oneConnection) return { ...(await rowsSeenBy(run)), close: discard };

    // The commit copies the rows into the cursors, which is ten times quicker than writing them out. From then on,
    // requests get the one connection between batches.
    const rows = await rowsSeenBy(run, (statement) => runSql(pool, statement));
    await run('commit');
    client.release();
    return rows;
  } catch (error) {
    await discard();
    throw error;
  }
}
