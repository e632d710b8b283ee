// The browser tests and the benchmark use this too, so it knows nothing of the test runner.
import { readFileSync } from 'node:fs';
import { stringify } from 'csv-stringify/sync';
import writeExcelFile from 'write-excel-file/node';

export const fileOf = (content: string | Buffer, fileName = 'cars.csv') => ({
  fileName,
  content: Buffer.from(content).toString('base64'),
});

export const sampleFile = (name: string) => fileOf(readFileSync(new URL(`sheets/${name}`, import.meta.url)), name);

export const csvFile = (...rows) => fileOf(stringify(rows));

const excelCell = (value) => (value instanceof Date ? { value, type: Date, format: 'm/d/yy h:mm' } : value);

/** A workbook of sheets by name. A Date goes in as the wall time that it has in UTC. */
export function workbookBytes(sheets): Promise<Buffer> {
  const all = Object.entries(sheets).map(([sheet, rows]) => ({ sheet, data: rows.map((row) => row.map(excelCell)) }));
  return writeExcelFile(all).toBuffer();
}

export const workbookFile = async (sheets) => fileOf(await workbookBytes(sheets), 'cars.xlsx');
