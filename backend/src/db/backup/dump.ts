import { toInstant } from '@lotkeeper/core';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import { version } from '../../../../package.json';
import { writeWholeFile } from '../../files';
import { describeSchema, listTables, type Table } from './catalog';
import { asBackupText, textLiteral } from './format';

const ROWS_A_BATCH = 1000;

// With row_security off, a policy that would hide rows is an error instead.
const OPEN_SNAPSHOT = `
  begin isolation level repeatable read read only;
  set local row_security = off;
  set local search_path = public;
  set local timezone = 'UTC';
  set local datestyle = 'ISO'`;

async function* insertsFor(client: PostgresPoolClient, { name, columns }: Table): AsyncGenerator<string> {
  await client.query(`declare dumped no scroll cursor for select (whole.*)::text as row from ${name} as whole`, []);
  for (;;) {
    const { rows } = await client.query<{ row: string }>(`fetch ${ROWS_A_BATCH} from dumped`, []);
    if (rows.length === 0) break;
    const literals = rows.map(({ row }) => textLiteral(row)).join(',\n');
    yield `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE\nSELECT ${columns} FROM unnest(ARRAY[\n${literals}\n]::${name}[]);`;
  }
  await client.query('close dumped', []);
}

async function* batchesOf(pool: PostgresPool): AsyncGenerator<string> {
  const client = await pool.connect();
  let finished = false;
  try {
    await client.query(OPEN_SNAPSHOT, []);
    const { beforeRows, afterRows } = await describeSchema(client);
    yield `SET LOCAL check_function_bodies = off;\nSET LOCAL search_path = public;\n${beforeRows}`;
    for (const table of await listTables(client)) yield* insertsFor(client, table);
    yield afterRows;
    await client.query('commit', []);
    finished = true;
  } finally {
    // A connection that is left inside the snapshot is thrown away.
    client.release(!finished);
  }
}

/** Writes the schema and every row, as of one instant, in SQL that either engine can load. */
export function writeBackup(pool: PostgresPool, file: string, nowMs: number): Promise<void> {
  const note = `Made by release ${version} at ${toInstant(nowMs)}. Load it with: lotkeeper restore FILE`;
  return writeWholeFile(file, asBackupText(batchesOf(pool), note));
}
