import {
  FILE_TOO_LARGE,
  findTable,
  IMPORT_LIMITS,
  quoteCell,
  type ImportColumns,
  type ImportInput,
  type SheetTable,
} from '@lotkeeper/core';
import { invalid, Refusal } from '../refusals';
import { readCsv } from './read-csv';
import { readWorkbook, type Sheet } from './read-workbook';
import { badFile, SAVE_AS, tooLarge, tooManyCells, tooManyRows } from './refusals';

export type FileInput = Pick<ImportInput, 'fileName' | 'content' | 'sheet' | 'columns' | 'dealerId' | 'dateOrder'>;

export interface FileTable extends SheetTable {
  sheets: string[];
  sheet: string | null;
}

const WORKBOOK = /\.xls[xm]$/i;
const TEXT = /\.(csv|tsv|txt)$|^[^.]*$/i;
const EMPTY = 'This file is empty';

async function readSheets({ fileName, content }: FileInput): Promise<Sheet[]> {
  const bytes = Buffer.from(content, 'base64');
  if (bytes.length > IMPORT_LIMITS.fileBytes) throw tooLarge(FILE_TOO_LARGE);
  if (bytes.length === 0) throw badFile(EMPTY);
  try {
    if (WORKBOOK.test(fileName)) return await readWorkbook(bytes);
    if (TEXT.test(fileName)) return [{ name: null, rows: await readCsv(bytes) }];
  } catch (error) {
    throw error instanceof Refusal ? error : badFile(`This file is damaged, locked or of another kind. ${SAVE_AS}`);
  }
  throw badFile(`This kind of file cannot be read. ${SAVE_AS}`);
}

function missingColumn({ arrival, dealer }: ImportColumns, { dealerId }: FileInput): string | null {
  if (arrival === undefined) {
    return 'No column of arrival dates was found. Choose it, or head it "Date in" and save the file as XLSX or CSV';
  }
  if (dealer === undefined && !dealerId) {
    return 'No dealer column was found. Choose it, or choose one dealer for the whole file';
  }
  return null;
}

/** The table of the chosen sheet, or of the first that has the columns. */
export async function readTable(input: FileInput): Promise<FileTable> {
  const all = await readSheets(input);
  const isTooWide = (cells: string[]) =>
    cells.length > IMPORT_LIMITS.columns && cells.slice(IMPORT_LIMITS.columns).some(Boolean);
  if (all.some(({ rows }) => rows.some(isTooWide))) throw tooManyCells();

  const sheets = all.flatMap(({ name }) => name ?? []);
  const tables = all.map(({ name, rows }) => ({ sheet: name, ...findTable(rows) }));
  const filled = tables.filter(({ rows }) => rows.length > 0);
  const table =
    input.sheet === undefined || sheets.length === 0
      ? (filled.find(({ columns }) => !missingColumn(columns, input)) ??
        filled.find(({ columns }) => columns.arrival !== undefined) ??
        filled[0] ??
        tables[0])
      : tables.find(({ sheet }) => sheet === input.sheet);
  if (!table)
    throw badFile(`This workbook has no sheet named ${quoteCell(input.sheet ?? '')}`, { headings: [], sheets });

  const { headings, rows, sheet } = table;
  const columns = { ...(input.columns ?? table.columns) };
  if (input.dealerId) delete columns.dealer;
  const findings = { headings, columns, sheets, sheet };
  if (rows.length > IMPORT_LIMITS.rows) throw tooManyRows();
  if (headings.length === 0) throw badFile(filled.length > 0 ? 'This sheet is empty' : EMPTY, findings);
  if (rows.length === 0)
    throw badFile('No table of cars was found. Save it as XLSX or CSV, with a car a row', findings);

  for (const [column, index] of Object.entries(columns)) {
    if (index >= headings.length) throw invalid({ [`columns.${column}`]: `The file has no column ${index}` });
  }
  const missing = missingColumn(columns, input);
  if (missing) throw badFile(missing, findings);
  return { ...findings, rows };
}
