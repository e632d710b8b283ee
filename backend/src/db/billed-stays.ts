import type { Given } from '@lotkeeper/core';
import { selectStays, type StayRow } from './assignment-rows';
import type { ClosedMonth } from './closed-months';
import type { ReadingDb } from './database';
import { isAnyOf } from './many-rows';
import { SnapshotCopy } from './snapshot-copy';

/** A stay with what the statements that stand have said of it. */
export interface BilledStay extends StayRow {
  given: Given;
}

function selectBilled(db: ReadingDb, orgId: string) {
  const reopened = db.selectFrom('closedMonths').select('seq').where('reopenedAt', 'is not', null);
  return selectStays(db)
    .leftJoinLateral(
      ({ selectFrom }) =>
        selectFrom('billedStays as b')
          .select(['b.feeCents', 'b.waivedCents'])
          .whereRef('b.assignmentId', '=', 'a.id')
          .where('b.closeSeq', 'not in', reopened)
          .orderBy('b.closeSeq', 'desc')
          .limit(1)
          .as('given'),
      (join) => join.onTrue(),
    )
    .select(['given.feeCents as givenFeeCents', 'given.waivedCents as givenWaivedCents'])
    .where('a.orgId', '=', orgId);
}

const rowsOf = async (stays: ReturnType<typeof selectBilled>): Promise<BilledStay[]> =>
  (await stays.execute()).map((row) =>
    Object.assign(row, { given: { feeCents: row.givenFeeCents ?? 0, waivedCents: row.givenWaivedCents ?? 0 } }),
  );

export interface OpenPeriod {
  last: ClosedMonth | undefined;
  /** None, unless given. */
  endMs?: number;
  /** All, unless given. */
  dealerIds?: string[];
}

/** The stays that ran or changed after the last close, so a site's past costs nothing. */
export function staysToBill(db: ReadingDb, orgId: string, { last, endMs, dealerIds }: OpenPeriod) {
  const all = selectBilled(db, orgId);
  const stays = dealerIds ? all.where(isAnyOf('a.dealerId', dealerIds)) : all;
  return rowsOf(
    stays.where((is) => {
      const arrived = is.and(endMs === undefined ? [] : [is('a.startedAt', '<', new Date(endMs))]);
      if (!last) return arrived;
      const ranSince = is('a.endedAt', 'is', null).or('a.endedAt', '>', new Date(last.endMs));
      return is.or([is.and([arrived, ranSince]), is('a.revision', '>', last.seenRevision)]);
    }),
  );
}

/** The same for all dealers and with no end, for staff's reads. What was given changes only with the last close. */
export class ToBillCopy {
  private readonly copy = new SnapshotCopy<BilledStay>();

  rowsIn(snapshot: ReadingDb, orgId: string, last: ClosedMonth): Promise<readonly BilledStay[]> {
    return this.copy.rowsIn(snapshot, orgId, {
      name: `after close ${last.seq}`,
      all: () => staysToBill(snapshot, orgId, { last }),
      where: (changed) => rowsOf(selectBilled(snapshot, orgId).where(changed)),
      includes: () => true,
    });
  }
}
