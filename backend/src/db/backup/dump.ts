import { toInstant } from '@lotkeeper/core';
import { version } from '../../../../package.json';
import { writeWholeFile } from '../../files';
import type { Pool } from '../engine/pool';
import type { Table } from './catalog';
import { asBackupText, textLiteral } from './format';
import { openSnapshot } from './snapshot';

function insertInto({ name, columns }: Table, rows: string[]): string {
  const literals = rows.map(textLiteral).join(',\n');
  return `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE\nSELECT ${columns} FROM unnest(ARRAY[\n${literals}\n]::${name}[]);`;
}

async function* statementsOf(pool: Pool): AsyncGenerator<string> {
  const snapshot = await openSnapshot(pool);
  try {
    yield `SET LOCAL check_function_bodies = off;\nSET LOCAL search_path = public;\n${snapshot.beforeRows}`;
    for await (const { table, rows } of snapshot.batches()) yield insertInto(table, rows);
    yield snapshot.afterRows;
  } finally {
    await snapshot.close();
  }
}

/** Writes the schema and every row, as of one instant, in SQL that either engine can load. */
export function writeBackup(pool: Pool, file: string, nowMs: number): Promise<void> {
  const note = `Made by release ${version} at ${toInstant(nowMs)}. Load it with: lotkeeper restore FILE`;
  return writeWholeFile(file, asBackupText(statementsOf(pool), note));
}
