import { feeAt, LIMITS, type LedgerPage } from '@lotkeeper/core';
import { dealerScope, type Snapshot } from '../context';
import { runningAssignments, type Place } from '../running';
import { toAssignment } from './present';
import { firstRanked, ORDERS } from './ranking';

/** Highest first. A dealer's are all there; a whole site's can be thousands, so those stop at a page's worth. */
export async function accruingIn(
  work: Snapshot,
  place: Place,
): Promise<Pick<LedgerPage, 'accruing' | 'accruingCount'>> {
  const { nowMs } = work;
  const rows = (await runningAssignments(work, place)).filter((row) => feeAt(row, nowMs).amountCents > 0);
  const shown = firstRanked(rows, ORDERS.fee, nowMs, dealerScope(work, place.dealerId) ? Infinity : LIMITS.pageMax);
  return { accruing: shown.map(({ row }) => toAssignment(row, nowMs)), accruingCount: rows.length };
}
