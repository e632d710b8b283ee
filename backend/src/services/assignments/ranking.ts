import { feeAt, type AssignmentSort, type Stay } from '@lotkeeper/core';

/** A place in a sort: the value sorted by, and then the order of writing. */
export interface Rank {
  value: number;
  seq: number;
}

export interface Ranked<Row> extends Rank {
  row: Row;
}

export interface Order {
  direction: 'asc' | 'desc';
  /** Such an order moves with the clock. */
  byFee?: true;
  valueOf(row: Stay, atMs: number): number;
}

/** Later than any step, and short enough for a cursor. Those with no step follow from here, by arrival. */
export const NO_STEP_MS = 1e14;

export const ORDERS: Record<AssignmentSort | 'newest', Order> = {
  newest: { direction: 'desc', valueOf: (row) => row.startedAtMs },
  longest: { direction: 'asc', valueOf: (row) => row.startedAtMs },
  fee: { direction: 'desc', byFee: true, valueOf: (row, atMs) => feeAt(row, atMs).amountCents },
  next: {
    direction: 'asc',
    byFee: true,
    valueOf: (row, atMs) => feeAt(row, atMs).next?.afterMs ?? NO_STEP_MS + row.startedAtMs,
  },
};

/** The first `count` rows in an order, beyond `after`. It sorts a few pages' worth, not every row. */
export function firstRanked<Row extends Stay & { seq: number }>(
  rows: readonly Row[],
  { direction, valueOf }: Order,
  atMs: number,
  count: number,
  after?: Rank,
): Ranked<Row>[] {
  const sign = direction === 'asc' ? 1 : -1;
  const compare = (value: number, seq: number, to: Rank) => sign * (value - to.value || seq - to.seq);
  const best = (ranked: Ranked<Row>[]) => ranked.sort((a, b) => compare(a.value, a.seq, b)).slice(0, count);

  let candidates: Ranked<Row>[] = [];
  let worstKept: Rank | undefined;
  for (const row of rows) {
    const value = valueOf(row, atMs);
    if (after && compare(value, row.seq, after) <= 0) continue;
    if (worstKept && compare(value, row.seq, worstKept) > 0) continue;
    if (candidates.push({ value, seq: row.seq, row }) < 2 * count) continue;
    candidates = best(candidates);
    worstKept = candidates.at(-1);
  }
  return best(candidates);
}
