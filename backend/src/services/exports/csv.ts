import { Readable } from 'node:stream';
import { LIMITS, type Decimal, type List } from '@lotkeeper/core';
import type { PageQuery } from '../paging';

/** An amount is marked as one, since its minus must not be taken for the start of a formula. */
export type CsvCell = string | number | null | undefined | { amount: Decimal };

/** Each heading, with how an item fills the cell under it. */
export type CsvColumns<Item> = Record<string, (item: Item) => CsvCell>;

/** Lines that Excel opens intact, and in which no text is a formula. A file's first lines carry the byte order mark. */
export async function csvLines(rows: CsvCell[][], { first }: { first: boolean }): Promise<string> {
  const { stringify } = await import('csv-stringify/sync');
  return stringify(rows, {
    bom: first,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Where Excel splits on semicolons or tabs, what follows one would start a cell of its own.
    quoted_match: /[;\t\r\n]/,
    cast: { object: ({ amount }) => ({ value: String(amount), escape_formulas: false }) },
  });
}

/**
 * Reads each page in a transaction of its own, and only once the page before has gone out. So a long file takes no
 * more memory than a short one, and a slow download holds no connection to the database.
 */
export async function csvStream<Item>(
  columns: CsvColumns<Item>,
  readPage: (page: PageQuery) => Promise<List<Item>>,
): Promise<Readable> {
  const limit = LIMITS.pageMax;
  const rowsOf = ({ items }: List<Item>) => items.map((item) => Object.values(columns).map((cellOf) => cellOf(item)));
  // Read before the reply starts, so that a refusal is still answered as one.
  let page = await readPage({ limit });

  async function* lines() {
    yield await csvLines([Object.keys(columns), ...rowsOf(page)], { first: true });
    while (page.nextCursor !== null) {
      page = await readPage({ limit, cursor: page.nextCursor });
      yield await csvLines(rowsOf(page), { first: false });
    }
  }
  return Readable.from(lines(), { objectMode: false });
}
