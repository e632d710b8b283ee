import { tidyCell } from './cells';
import { readDate } from './dates';
import { guessColumns, type ImportColumns } from './headings';

export interface SheetRow {
  /** As a spreadsheet numbers it, from 1. */
  line: number;
  cells: string[];
}

export interface SheetTable {
  /** Blank for a column that has none. */
  headings: string[];
  columns: ImportColumns;
  rows: SheetRow[];
}

/** How many filled rows may stand above the cars, the headings included. */
export const TOP_ROWS = 30;

export const cellOf = ({ cells }: SheetRow, column: number | undefined) =>
  column === undefined ? '' : tidyCell(cells[column]);

const isFilled = (cell: string) => cell.trim() !== '';
const isDate = (cell: string) => Object.values(readDate(cell)).some(Boolean);

/** The first row with the most known headings and then the most cells. None, if that turns out to be a car. */
function findHeadingRow(top: SheetRow[]): SheetRow | undefined {
  const [best] = top
    .map(({ line, cells }) => ({ line, cells: cells.map(tidyCell) }))
    .map((row) => ({ row, known: Object.keys(guessColumns(row.cells)).length, filled: row.cells.filter(isFilled) }))
    .sort((a, b) => b.known - a.known || b.filled.length - a.filled.length);
  return best && (best.known > 1 || !best.filled.some(isDate)) ? best.row : undefined;
}

/** The table in a sheet, without its titles, empty rows, and the headings that a report repeats on each page. */
export function findTable(sheet: string[][]): SheetTable {
  const filled = sheet.flatMap((cells, index) => (cells.some(isFilled) ? [{ line: index + 1, cells }] : []));
  const top = filled.slice(0, TOP_ROWS);
  const { line = 0, cells: titles = [] } = findHeadingRow(top) ?? {};
  const width = Math.max(0, ...top.map(({ cells }) => cells.map(isFilled).lastIndexOf(true) + 1));
  const headings = Array.from({ length: width }, (_, column) => titles[column] ?? '');
  const repeatsHeadings = (row: SheetRow) => headings.every((heading, column) => cellOf(row, column) === heading);
  return {
    headings,
    columns: guessColumns(headings),
    rows: filled.filter((row) => row.line > line && !repeatsHeadings(row)),
  };
}
