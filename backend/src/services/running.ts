import { DAY_MS, feeAt, isStaff, toDecimal, toInstant, type Summary } from '@lotkeeper/core';
import type { AssignmentRow } from '../db/assignment-rows';
import { debtorWithId, runningOfDealer, type Holdings } from '../db/holdings';
import { reading, type Call, type Reader, type Snapshot } from './context';

export interface Place {
  lotId?: string;
  spaceId?: string;
  dealerId?: string;
}

export function within<Row extends Required<Place>>(rows: readonly Row[], { lotId, spaceId, dealerId }: Place) {
  if (!lotId && !spaceId && !dealerId) return rows;
  return rows.filter(
    (row) =>
      (!lotId || row.lotId === lotId) &&
      (!spaceId || row.spaceId === spaceId) &&
      (!dealerId || row.dealerId === dealerId),
  );
}

/** The server's copies are for staff's reads. One dealer's few stays are quicker to fetch than to pick out of them. */
export const copiesServe = (work: Reader, dealerIds: readonly string[]): work is Snapshot =>
  'copies' in work && isStaff(work.actor.role) && dealerIds.length > 1;

export function ofDealers<Row extends { dealerId: string }>(rows: readonly Row[], dealerIds: readonly string[]) {
  const asked = new Set(dealerIds);
  return rows.filter(({ dealerId }) => asked.has(dealerId));
}

/** The running assignments that the member may see. Staff get the server's copy; a Dealer's come through policies. */
export async function runningAssignments(work: Snapshot, place: Place): Promise<readonly AssignmentRow[]> {
  const { db, actor } = work;
  const rows = actor.dealerId ? runningOfDealer(db, actor.dealerId) : work.copies.running.rowsIn(db, actor.orgId);
  return within(await rows, place);
}

/** What a Dealer's phones poll all day. It is read under their policies, and again only once it has changed. */
export function ownHoldings(call: Call, id: string): Promise<Holdings> {
  return call.caches.holdingsByDealer.get(id, call.actor.revision, () =>
    reading(call, async ({ db }) => ({ debtors: await debtorWithId(db, id), running: await runningOfDealer(db, id) })),
  );
}

/** The running assignments, for a reply that reads nothing else and so needs no snapshot of its own. */
export async function runningAlone(call: Call, place: Place): Promise<readonly AssignmentRow[]> {
  const { dealerId } = call.actor;
  if (!dealerId) return reading(call, (work) => runningAssignments(work, place));
  return within((await ownHoldings(call, dealerId)).running, place);
}

export const toNextStepAt = (soonestMs: number) => (soonestMs === Infinity ? null : toInstant(soonestMs));

export async function summarise(call: Call, place: Place): Promise<Summary> {
  const running = await runningAlone(call, place);
  const nowMs = call.clock.now();
  const counts = { included: 0, grace: 0, overtime: 0 };
  let nowCents = 0;
  let in24hCents = 0;
  let in7dCents = 0;
  let soonestMs = Infinity;
  for (const stay of running) {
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
}
