import type { List } from '@lotkeeper/core';
import { invalid } from './refusals';

export interface PageQuery {
  limit: number;
  cursor?: string;
}

export const toCursor = (...numbers: number[]) => numbers.join('_');

/** The whole numbers in a cursor, which must be `count` of them. */
export function readCursor(cursor: string | undefined, count: number): number[] {
  if (cursor === undefined) return [];
  const parts = cursor.split('_');
  if (parts.length === count && parts.every((part) => /^-?\d{1,15}$/.test(part))) return parts.map(Number);
  throw invalid({ cursor: 'Send the nextCursor of the page before, or none' });
}

/** Takes up to one row more than the limit: that one only says that another page follows. */
export function pageOf<Row, Item>(
  rows: Row[],
  limit: number,
  present: (row: Row) => Item,
  cursorAfter: (row: Row) => string,
): List<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit).map(present), nextCursor: last ? cursorAfter(last) : null };
}

/** Pages rows in the order of their writing. `fetch` gets the `seq` to go on from, and how many rows to bring. */
export async function pageBySeq<Row extends { seq: number }, Item>(
  { limit, cursor }: PageQuery,
  fetch: (seq: number | undefined, count: number) => Promise<Row[]>,
  present: (row: Row) => Item,
): Promise<List<Item>> {
  const [seq] = readCursor(cursor, 1);
  return pageOf(await fetch(seq, limit + 1), limit, present, (row) => toCursor(row.seq));
}

export const placeOf = (cursor: string | undefined) => Math.max(0, readCursor(cursor, 1)[0] ?? 0);

/** Pages a list that is in order, and reaches past the page if it goes on. */
export function pageByPlace<Item>({ limit, cursor }: PageQuery, items: Item[]): List<Item> {
  const start = placeOf(cursor);
  const end = start + limit;
  return { items: items.slice(start, end), nextCursor: end < items.length ? toCursor(end) : null };
}

// Sorted here, since the two engines and their locales would each give another order.
const names = new Intl.Collator('en', { numeric: true });

export function pageByName<Item extends { displayName: string }>(
  query: PageQuery,
  items: Item[],
  idOf: (item: Item) => string,
  first: (a: Item, b: Item) => number = () => 0,
): List<Item> {
  const sorted = items.toSorted(
    (a, b) => first(a, b) || names.compare(a.displayName, b.displayName) || (idOf(a) < idOf(b) ? -1 : 1),
  );
  return pageByPlace(query, sorted);
}
