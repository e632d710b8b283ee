import type { InferResult } from 'kysely';
import { selectAssignments, selectStays, type AssignmentRow } from './assignment-rows';
import { byId } from './by-id';
import type { ReadingDb } from './database';

/** Dealers with what they owe on ended assignments. A reversal can leave a former dealer owing too. */
const selectDebtors = (db: ReadingDb) =>
  db
    .selectFrom('members as m')
    .leftJoin('dealerDebts as debt', 'debt.dealerId', 'm.id')
    .select(['m.id', 'm.displayName', 'debt.dueCents'])
    .where(({ eb, or }) => or([eb('m.role', '=', 'dealer'), eb('debt.dueCents', '>', 0)]));

/** All that a balance depends on, from one snapshot. Nothing in it moves with the clock. */
export interface Holdings<Row = AssignmentRow> {
  debtors: InferResult<ReturnType<typeof selectDebtors>>;
  running: readonly Row[];
}

export const debtorWithId = byId((db, id) => selectDebtors(db).where('m.id', '=', id));
export const debtorsIn = byId((db, orgId) => selectDebtors(db).where('m.orgId', '=', orgId));

export const runningOfDealer = byId((db, id) =>
  selectAssignments(db).where('a.dealerId', '=', id).where('a.endedAt', 'is', null),
);

/** The same without names, for a total. */
export const runningStaysOfDealer = byId((db, id) =>
  selectStays(db).where('a.dealerId', '=', id).where('a.endedAt', 'is', null),
);
