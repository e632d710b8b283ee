import {
  feeAt,
  matchesSearch,
  toDecimal,
  toInstant,
  type Balances,
  type balancesQuery,
  type Cents,
} from '@lotkeeper/core';
import type * as z from 'zod';
import { selectStays, type StayRow } from '../../db/assignment-rows';
import { debtorsIn, debtorWithId, runningStaysOfDealer, selectDebtors, type Holdings } from '../../db/holdings';
import { isAnyOf } from '../../db/many-rows';
import { dealerScope, reading, type Call, type Reader } from '../context';
import { pageByName } from '../paging';
import { copiesServe, ofDealers, ownHoldings, runningAssignments, toNextStepAt } from '../running';

/** Each dealer's balance, and when the first of them next moves. */
function tally({ debtors, running }: Holdings<StayRow>, nowMs: number) {
  const tallies = debtors.map(({ id, displayName, postedCents }) => ({
    id,
    displayName,
    balanceCents: postedCents ?? 0,
    parked: 0,
    accruingCents: 0,
    runningDueCents: 0,
  }));
  const byDealer = new Map(tallies.map((dealer) => [dealer.id, dealer]));

  let soonestMs = Infinity;
  for (const stay of running) {
    const { amountCents, next } = feeAt(stay, nowMs);
    const dealer = byDealer.get(stay.dealerId);
    if (!dealer) throw new Error(`Assignment ${stay.id} is running for an unknown dealer`);
    const takenOffCents = stay.waivedCents + stay.billedBeforeCents;
    dealer.parked += 1;
    dealer.accruingCents += amountCents;
    // A clock that is put back lowers a fee with no correction, and that must not turn a waiver into credit.
    dealer.balanceCents += Math.max(amountCents, takenOffCents);
    dealer.runningDueCents += Math.max(0, amountCents - takenOffCents - stay.paidCents);
    if (next) soonestMs = Math.min(soonestMs, next.afterMs);
  }
  return { tallies, soonestMs };
}

export const sidesOf = (balanceCents: Cents) => ({
  outstanding: toDecimal(Math.max(0, balanceCents)),
  credit: toDecimal(Math.max(0, -balanceCents)),
});

/** Above zero a balance is outstanding, and below zero it is credit. */
export async function balancesOf(work: Reader, dealerIds: readonly string[]): Promise<Map<string, Cents>> {
  const { db, nowMs } = work;
  const debtors = await selectDebtors(db).where(isAnyOf('d.id', dealerIds)).execute();
  const running = copiesServe(work, dealerIds)
    ? ofDealers(await runningAssignments(work, {}), dealerIds)
    : await selectStays(db).where(isAnyOf('a.dealerId', dealerIds)).where('a.endedAt', 'is', null).execute();
  return new Map(tally({ debtors, running }, nowMs).tallies.map(({ id, balanceCents }) => [id, balanceCents]));
}

export const balanceOf = async (reader: Reader, dealerId: string): Promise<Cents> =>
  (await balancesOf(reader, [dealerId])).get(dealerId) ?? 0;

function holdingsOf(call: Call, dealerId: string | undefined): Promise<Holdings<StayRow>> {
  if (dealerId && dealerId === call.actor.dealerId) return ownHoldings(call, dealerId);
  return reading(call, async (work) => {
    const { db, actor } = work;
    return dealerId
      ? { debtors: await debtorWithId(db, dealerId), running: await runningStaysOfDealer(db, dealerId) }
      : { debtors: await debtorsIn(db, actor.orgId), running: await runningAssignments(work, {}) };
  });
}

export async function listBalances(call: Call, query: z.output<typeof balancesQuery>): Promise<Balances> {
  const { q, sort } = query;
  const holdings = await holdingsOf(call, dealerScope(call, query.dealerId));
  const nowMs = call.clock.now();
  const { tallies, soonestMs } = tally(holdings, nowMs);
  const matches = q ? tallies.filter(({ displayName }) => matchesSearch(q, [displayName])) : tallies;
  const sumOf = (sign: number) =>
    toDecimal(matches.reduce((total, { balanceCents }) => total + Math.max(0, sign * balanceCents), 0));

  const { items, nextCursor } = pageByName(
    query,
    matches,
    ({ id }) => id,
    (a, b) => (sort === 'outstanding' ? b.balanceCents - a.balanceCents : 0),
  );
  return {
    asOf: toInstant(nowMs),
    total: sumOf(1),
    totalCredit: sumOf(-1),
    coveredDealerIds: matches.filter((one) => one.runningDueCents > 0 && one.balanceCents <= 0).map(({ id }) => id),
    nextStepAt: toNextStepAt(soonestMs),
    items: items.map(({ id, displayName, parked, accruingCents, balanceCents, runningDueCents }) => ({
      dealerId: id,
      displayName,
      parked,
      accruing: toDecimal(accruingCents),
      ...sidesOf(balanceCents),
      // Credit is left over only once all else is paid, so any gap between these two is credit at work.
      covered: toDecimal(Math.max(0, runningDueCents - Math.max(0, balanceCents))),
    })),
    nextCursor,
  };
}
