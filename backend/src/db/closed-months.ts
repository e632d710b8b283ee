import { epochMs } from './assignment-rows';
import { byId } from './by-id';
import type { ReadingDb } from './database';

export interface ClosedMonth {
  seq: number;
  month: string;
  endMs: number;
  seenRevision: number;
}

const latestIn = byId<ClosedMonth>((db, orgId) =>
  db
    .selectFrom('closedMonths')
    .select(['seq', 'month', 'seenRevision', epochMs<number>('endsAt').as('endMs')])
    .where('orgId', '=', orgId)
    .where('reopenedAt', 'is', null)
    .orderBy('seq', 'desc')
    .limit(1),
);

export async function lastClosedMonth(db: ReadingDb, orgId: string): Promise<ClosedMonth | undefined> {
  return (await latestIn(db, orgId))[0];
}

/** Nothing is dated before this instant. Null while no month is closed. */
export async function lastClosedEndMs(db: ReadingDb, orgId: string): Promise<number | null> {
  return (await lastClosedMonth(db, orgId))?.endMs ?? null;
}
