import { ENTRY_SIGNS, MOVEMENT_KINDS, type Activity, type StatementLine } from '@lotkeeper/core';
import { staysToBill, type BilledStay, type OpenPeriod } from '../../db/billed-stays';
import type { ClosedMonth } from '../../db/closed-months';
import { wholeEntries } from '../../db/entry-rows';
import { isAnyOf } from '../../db/many-rows';
import { dateAt } from '../calendar';
import type { Reader } from '../context';
import { copiesServe, ofDealers } from '../running';

async function staysIn(work: Reader, period: OpenPeriod): Promise<readonly BilledStay[]> {
  const { db, actor } = work;
  const { last, endMs, dealerIds } = period;
  if (!last || endMs !== undefined || !dealerIds || !copiesServe(work, dealerIds)) {
    const stays = await staysToBill(db, actor.orgId, period);
    return stays.sort((a, b) => a.startedAtMs - b.startedAtMs || a.seq - b.seq);
  }
  return ofDealers(await work.copies.toBill.rowsIn(db, actor.orgId, last), dealerIds);
}

async function movementsIn({ db, actor }: Reader, { last, endMs, dealerIds }: OpenPeriod) {
  let entries = wholeEntries(db)
    .where('e.orgId', '=', actor.orgId)
    .where((is) => is(is.fn.coalesce('e.reversedKind', 'e.kind'), 'in', MOVEMENT_KINDS));
  if (dealerIds) entries = entries.where(isAnyOf('e.dealerId', dealerIds));
  if (last) entries = entries.where('e.datedAt', '>=', new Date(last.endMs));
  if (endMs !== undefined) entries = entries.where('e.datedAt', '<', new Date(endMs));
  return (await entries.execute())
    .map((entry) => ({
      ...(entry as typeof entry & Pick<StatementLine, 'kind' | 'reversedKind'>),
      date: dateAt(entry.datedAt.getTime(), actor.timeZone),
      signedCents: ENTRY_SIGNS[entry.kind] * entry.amountCents,
    }))
    .sort((a, b) => a.date.localeCompare(b.date) || a.seq - b.seq);
}

export type DatedEntry = Awaited<ReturnType<typeof movementsIn>>[number];

async function openingsAfter({ db }: Reader, last: ClosedMonth | undefined) {
  if (!last) return [];
  return db
    .selectFrom('closingBalances')
    .select(['dealerId', 'closingCents'])
    .where('closeSeq', '=', last.seq)
    .execute();
}

/** What has happened on each dealer's account since the last close. With an `endMs`, stays are by arrival. */
export async function activityByDealer(work: Reader, scope: OpenPeriod) {
  const accounts = new Map<string, Activity<BilledStay, DatedEntry>>();
  function accountOf({ dealerId }: { dealerId: string }) {
    const account = accounts.get(dealerId) ?? { openingCents: 0, stays: [], movements: [] };
    accounts.set(dealerId, account);
    return account;
  }
  for (const balance of await openingsAfter(work, scope.last)) accountOf(balance).openingCents = balance.closingCents;
  for (const stay of await staysIn(work, scope)) accountOf(stay).stays.push(stay);
  for (const movement of await movementsIn(work, scope)) accountOf(movement).movements.push(movement);
  return accounts;
}
