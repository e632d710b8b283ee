import { DAY_MS, feeAt, isStaff, toDecimal, toInstant, type Summary } from '@lotkeeper/core';
import { selectAssignments, selectStays, type AssignmentRow, type StayRow } from '../../db/assignment-rows';
import { byId } from '../../db/by-id';
import { dealerScope, reading, type Call, type Work } from '../context';

export interface Place {
  lotId?: string;
  spaceId?: string;
  dealerId?: string;
}

function within<Row extends StayRow>(rows: readonly Row[], { lotId, spaceId, dealerId }: Place): readonly Row[] {
  if (!lotId && !spaceId && !dealerId) return rows;
  return rows.filter(
    (row) =>
      (!lotId || row.lotId === lotId) &&
      (!spaceId || row.spaceId === spaceId) &&
      (!dealerId || row.dealerId === dealerId),
  );
}

const runningOfDealer = byId((db, id) =>
  selectAssignments(db).where('a.dealerId', '=', id).where('a.endedAt', 'is', null),
);
const staysOfDealer = byId((db, id) => selectStays(db).where('a.dealerId', '=', id).where('a.endedAt', 'is', null));

/** The running assignments that the member may see. Staff get the server's copy; a Dealer's come through policies. */
export async function runningAssignments(work: Work, place: Place): Promise<readonly AssignmentRow[]> {
  const { db, actor } = work;
  const rows = isStaff(actor.role) ? await work.running.rowsIn(db, actor.orgId) : await runningOfDealer(db, actor.id);
  return within(rows, place);
}

/** The same for totals, which need no names. One dealer's few are quicker to fetch than to pick out of the copy. */
export async function runningStays(work: Work, place: Place): Promise<readonly StayRow[]> {
  const dealerId = dealerScope(work, place.dealerId);
  return dealerId ? within(await staysOfDealer(work.db, dealerId), place) : runningAssignments(work, place);
}

export const toNextStepAt = (soonestMs: number) => (soonestMs === Infinity ? null : toInstant(soonestMs));

export function summarise(call: Call, place: Place): Promise<Summary> {
  return reading(call, async (work) => {
    const { nowMs } = work;
    const counts = { included: 0, grace: 0, overtime: 0 };
    let nowCents = 0;
    let in24hCents = 0;
    let in7dCents = 0;
    let soonestMs = Infinity;
    for (const stay of await runningStays(work, place)) {
      const fee = feeAt(stay, nowMs);
      counts[fee.phase] += 1;
      nowCents += fee.amountCents;
      in24hCents += feeAt(stay, nowMs + DAY_MS).amountCents;
      in7dCents += feeAt(stay, nowMs + 7 * DAY_MS).amountCents;
      if (fee.next) soonestMs = Math.min(soonestMs, fee.next.afterMs);
    }
    return {
      asOf: toInstant(nowMs),
      ...counts,
      accruing: toDecimal(nowCents),
      accruingIn24h: toDecimal(in24hCents),
      accruingIn7d: toDecimal(in7dCents),
      nextStepAt: toNextStepAt(soonestMs),
    };
  });
}
