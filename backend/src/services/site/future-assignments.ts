import { MINUTE_MS, toInstant, type FutureAssignment, type List } from '@lotkeeper/core';
import { selectAssignments, type AssignmentRow } from '../../db/assignment-rows';
import { reading, type Call } from '../context';
import { pageBySeq, type PageQuery } from '../paging';

/** Servers that share a database differ by a moment. */
const LEEWAY_MS = MINUTE_MS;

const present = ({ id, lotName, spaceLabel, dealerName, startedAtMs, endedAtMs }: AssignmentRow) => ({
  id,
  lotName,
  spaceLabel,
  dealerName,
  startedAt: toInstant(startedAtMs),
  endedAt: endedAtMs === null ? null : toInstant(endedAtMs),
});

/** No route takes a time in the future, so these were written while the server's clock ran ahead. */
export function listFutureAssignments(call: Call, query: PageQuery): Promise<List<FutureAssignment>> {
  return reading(call, ({ db, actor, nowMs }) => {
    const limit = new Date(nowMs + LEEWAY_MS);
    const future = selectAssignments(db)
      .where('a.orgId', '=', actor.orgId)
      .where('a.voidedAt', 'is', null)
      .where(({ eb, or, and }) =>
        or([eb('a.endedAt', '>', limit), and([eb('a.endedAt', 'is', null), eb('a.startedAt', '>', limit)])]),
      )
      .orderBy('a.seq');
    return pageBySeq(query, (seq = 0, count) => future.where('a.seq', '>', seq).limit(count).execute(), present);
  });
}
