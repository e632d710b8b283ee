import { writeWholeFile } from '../../files';
import type { Table } from '../catalog';
import type { Pool } from '../engine/pool';
import { asBackupText, textLiteral } from './format';
import { openSnapshot, type Rows } from './snapshot';

function insertInto({ name, columns }: Table, rows: string[]): string {
  const literals = rows.map(textLiteral).join(',\n');
  return `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE\nSELECT ${columns} FROM unnest(ARRAY[\n${literals}\n]::${name}[]);`;
}

async function* statementsOf({ batches, sequences }: Rows): AsyncGenerator<string> {
  for await (const { table, rows } of batches()) yield insertInto(table, rows);
  yield sequences.join('\n');
}

export async function writeRows(rows: Rows, file: string, nowMs: number): Promise<void> {
  try {
    await writeWholeFile(file, asBackupText(statementsOf(rows), nowMs));
  } finally {
    await rows.close();
  }
}

/** Writes every row, as of one instant, in SQL that either engine can load. A damaged database gets no file. */
export async function writeBackup(pool: Pool, file: string, nowMs: number): Promise<void> {
  await writeRows(await openSnapshot(pool), file, nowMs);
}
