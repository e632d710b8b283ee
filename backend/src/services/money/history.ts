import { LIMITS, type Assignment, type LedgerPage, type ledgerQuery } from '@lotkeeper/core';
import type * as z from 'zod';
import { toAssignment } from '../assignments/present';
import { firstRanked, ORDERS } from '../assignments/ranking';
import { runningAssignments, type Place } from '../assignments/running';
import { dealerScope, reading, type Call, type Work } from '../context';
import { pageBySeq } from '../paging';
import { selectEntries, toEntry } from './entries';

/** Highest first. A dealer's are all there; a whole site's can be thousands, so those stop at a page's worth. */
async function accruingIn(work: Work, place: Place): Promise<Assignment[]> {
  const rows = await runningAssignments(work, place);
  return firstRanked(rows, ORDERS.fee, work.nowMs, place.dealerId ? Infinity : LIMITS.pageMax)
    .filter(({ value }) => value > 0)
    .map(({ row }) => toAssignment(row, work.nowMs));
}

export function listLedger(call: Call, query: z.output<typeof ledgerQuery>): Promise<LedgerPage> {
  return reading(call, async (work) => {
    const { spaceId } = query;
    const dealerId = dealerScope(work, query.dealerId);
    let entries = selectEntries(work.db).orderBy('e.seq', 'desc');
    if (spaceId) entries = entries.where('a.spaceId', '=', spaceId);
    if (dealerId) entries = entries.where('e.dealerId', '=', dealerId);
    if (!spaceId && !dealerId) entries = entries.where('e.orgId', '=', work.actor.orgId);

    const page = await pageBySeq(
      query,
      (before, count) => (before === undefined ? entries : entries.where('e.seq', '<', before)).limit(count).execute(),
      toEntry,
    );
    return query.cursor ? page : { ...page, accruing: await accruingIn(work, { spaceId, dealerId }) };
  });
}
