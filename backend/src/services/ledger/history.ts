import { feeAt, LIMITS, type LedgerPage, type ledgerQuery } from '@lotkeeper/core';
import type * as z from 'zod';
import { toAssignment } from '../assignments/present';
import { firstRanked, ORDERS } from '../assignments/ranking';
import { runningAssignments, type Place } from '../running';
import { dealerScope, reading, type Call, type Snapshot } from '../context';
import { pageBySeq } from '../paging';
import { selectEntries, toEntry } from './entries';

/** Highest first. A dealer's are all there; a whole site's can be thousands, so those stop at a page's worth. */
async function accruingIn(work: Snapshot, place: Place): Promise<Pick<LedgerPage, 'accruing' | 'accruingCount'>> {
  const { nowMs } = work;
  const rows = (await runningAssignments(work, place)).filter((row) => feeAt(row, nowMs).amountCents > 0);
  const shown = firstRanked(rows, ORDERS.fee, nowMs, place.dealerId ? Infinity : LIMITS.pageMax);
  return { accruing: shown.map(({ row }) => toAssignment(row, nowMs)), accruingCount: rows.length };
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
    return query.cursor ? page : { ...page, ...(await accruingIn(work, { spaceId, dealerId })) };
  });
}
