import type { InferResult } from 'kysely';
import { selectAssignments, selectStays, type AssignmentRow } from './assignment-rows';
import { byId } from './by-id';
import type { ReadingDb } from './database';

/** Dealers with the sum of their entries. */
export const selectDebtors = (db: ReadingDb) =>
  db
    .selectFrom('dealers as d')
    .leftJoin('dealerTotals as t', 't.dealerId', 'd.id')
    .select(['d.id', 'd.name as displayName', 't.postedCents']);

/** All that a balance depends on, from one snapshot. Nothing in it moves with the clock. */
export interface Holdings<Row = AssignmentRow> {
  debtors: InferResult<ReturnType<typeof selectDebtors>>;
  running: readonly Row[];
}

export const debtorWithId = byId((db, id) => selectDebtors(db).where('d.id', '=', id));
export const debtorsIn = byId((db, orgId) => selectDebtors(db).where('d.orgId', '=', orgId));

export const runningOfDealer = byId((db, id) =>
  selectAssignments(db).where('a.dealerId', '=', id).where('a.endedAt', 'is', null),
);

/** The same without names, for a total. */
export const runningStaysOfDealer = byId((db, id) =>
  selectStays(db).where('a.dealerId', '=', id).where('a.endedAt', 'is', null),
);
