import { searchKey } from '../search';
import type { KnownStay, StayMarks } from './site';

export interface Sought extends StayMarks {
  dealerId: string | null;
  dealerName: string;
}

/** A spreadsheet that is opened and saved again turns stock 0042 into 42. */
const keyOf = (dealer: string | null, { arrivalDate, vin, stockNumber }: StayMarks) =>
  dealer ? [dealer, arrivalDate, vin, searchKey(stockNumber ?? '').replace(/^0+(?=.)/, '')].join('\n') : null;

interface Way {
  ofStay(stay: KnownStay): string | null;
  ofRow(row: Sought): string | null;
}

const AS_IT_STANDS: Way = { ofStay: (stay) => keyOf(stay.dealerId, stay), ofRow: (row) => keyOf(row.dealerId, row) };
const AS_IMPORTED: Way = { ...AS_IT_STANDS, ofStay: ({ imported }) => imported && keyOf(imported.dealerId, imported) };
const AS_NAMED_THEN: Way = {
  ofStay: ({ imported }) => imported && keyOf(searchKey(imported.dealerName), imported),
  ofRow: (row) => keyOf(searchKey(row.dealerName), row),
};

function matchInTurn<Row extends Sought>(rows: Row[], stays: KnownStay[], ways: Way[]): Map<Row, KnownStay> {
  const matches = new Map<Row, KnownStay>();
  const unmatched = new Set([...stays].reverse());
  for (const way of ways) {
    const waiting = new Map<string | null, KnownStay[]>();
    for (const stay of unmatched) {
      const key = way.ofStay(stay);
      if (key !== null && !waiting.get(key)?.push(stay)) waiting.set(key, [stay]);
    }
    if (waiting.size === 0) continue;
    for (const row of rows) {
      const stay = matches.has(row) ? undefined : waiting.get(way.ofRow(row))?.pop();
      if (!stay) continue;
      matches.set(row, stay);
      unmatched.delete(stay);
    }
  }
  return matches;
}

/**
 * Pairs rows with stays, one to one. A corrected stay can fit one row as it was and another as it is, so the file is
 * read both as an old one and as an up-to-date one, and the reading that knows more rows holds.
 */
export function matchStays<Row extends Sought>(rows: Row[], stays: KnownStay[]): Map<Row, KnownStay> {
  const asOld = matchInTurn(rows, stays, [AS_IMPORTED, AS_NAMED_THEN, AS_IT_STANDS]);
  if (asOld.size === Math.min(rows.length, stays.length)) return asOld;
  const asCurrent = matchInTurn(rows, stays, [AS_IT_STANDS, AS_IMPORTED, AS_NAMED_THEN]);
  return asCurrent.size > asOld.size ? asCurrent : asOld;
}
