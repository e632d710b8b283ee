import { SECOND_MS, toInstant } from '@lotkeeper/core';
import { requireSmallWorkbook } from './workbook-size';

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  rows: string[][];
}

/** A date cell comes as UTC but means wall time, and 9:18 can come as 9:17:59.999. */
function textOf(cell: unknown): string {
  if (!(cell instanceof Date) || Number.isNaN(cell.getTime())) return String(cell ?? '');
  const wall = toInstant(Math.round(cell.getTime() / SECOND_MS) * SECOND_MS);
  return wall.replace('T', ' ').replace(/( 00:00:00)?\.000Z$/, '');
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  await requireSmallWorkbook(bytes);
  const { default: readExcelFile } = await import('read-excel-file/node');
  const sheets = await readExcelFile(bytes);
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(textOf)) }));
}
