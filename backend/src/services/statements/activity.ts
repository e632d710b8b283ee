import { ENTRY_SIGNS, MOVEMENT_KINDS, type Activity, type StatementLine } from '@lotkeeper/core';
import { selectStays } from '../../db/assignment-rows';
import type { ClosedMonth } from '../../db/closed-months';
import { wholeEntries } from '../../db/entry-rows';
import { isAnyOf } from '../../db/many-rows';
import { dateAt } from '../calendar';
import type { Reader } from '../context';

interface Scope {
  last: ClosedMonth | undefined;
  /** Up to now, unless given. */
  endMs?: number;
  /** All, unless given. */
  dealerIds?: string[];
}

/** The stays that ran or changed after the last close, so a site's past costs nothing. */
async function staysIn({ db, actor, nowMs }: Reader, { last, endMs, dealerIds }: Scope) {
  const reopened = db.selectFrom('closedMonths').select('seq').where('reopenedAt', 'is not', null);
  let stays = selectStays(db)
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
    .where('a.orgId', '=', actor.orgId);
  if (dealerIds) stays = stays.where(isAnyOf('a.dealerId', dealerIds));
  stays = stays.where((is) => {
    const arrived = is('a.startedAt', '<', new Date(endMs ?? nowMs));
    if (!last) return arrived;
    const ranSince = is('a.endedAt', 'is', null).or('a.endedAt', '>', new Date(last.endMs));
    return is.or([is.and([arrived, ranSince]), is('a.revision', '>', last.seenRevision)]);
  });
  return (await stays.execute())
    .sort((a, b) => a.startedAtMs - b.startedAtMs || a.seq - b.seq)
    .map((row) =>
      Object.assign(row, { given: { feeCents: row.givenFeeCents ?? 0, waivedCents: row.givenWaivedCents ?? 0 } }),
    );
}

async function movementsIn({ db, actor }: Reader, { last, endMs, dealerIds }: Scope) {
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

export type BilledStay = Awaited<ReturnType<typeof staysIn>>[number];
export type DatedEntry = Awaited<ReturnType<typeof movementsIn>>[number];

async function openingsAfter({ db }: Reader, last: ClosedMonth | undefined) {
  if (!last) return [];
  return db
    .selectFrom('closingBalances')
    .select(['dealerId', 'closingCents'])
    .where('closeSeq', '=', last.seq)
    .execute();
}

/** What has happened on each dealer's account since the last close. */
export async function activityByDealer(work: Reader, scope: Scope) {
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
