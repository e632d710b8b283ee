import { dueCents, feeAt, isStaff, toDecimal, toInstant, type Balances, type balancesQuery } from '@lotkeeper/core';
import type * as z from 'zod';
import type { StayRow } from '../../db/assignment-rows';
import { debtorsIn, debtorWithId, runningStaysOfDealer, type Holdings } from '../../db/holdings';
import { ownHoldings, runningAssignments, toNextStepAt } from '../running';
import { dealerScope, reading, type Call } from '../context';
import { pageByName } from '../paging';

function holdingsOf(call: Call, dealerId: string | undefined): Promise<Holdings<StayRow>> {
  if (!isStaff(call.actor.role) && dealerId === call.actor.id) return ownHoldings(call);
  return reading(call, async (work) => {
    const { db, actor } = work;
    // One dealer's few are quicker to fetch than to pick out of the server's copy.
    return dealerId
      ? { debtors: await debtorWithId(db, dealerId), running: await runningStaysOfDealer(db, dealerId) }
      : { debtors: await debtorsIn(db, actor.orgId), running: await runningAssignments(work, {}) };
  });
}

export async function listBalances(call: Call, query: z.output<typeof balancesQuery>): Promise<Balances> {
  const { debtors, running } = await holdingsOf(call, dealerScope(call, query.dealerId));
  const nowMs = call.clock.now();
  const tallies = debtors.map(({ id, displayName, dueCents }) => ({
    id,
    displayName,
    accruingCents: 0,
    outstandingCents: dueCents ?? 0,
  }));
  const byDealer = new Map(tallies.map((tally) => [tally.id, tally]));

  let soonestMs = Infinity;
  for (const stay of running) {
    const { amountCents, next } = feeAt(stay, nowMs);
    const tally = byDealer.get(stay.dealerId);
    if (!tally) throw new Error(`Assignment ${stay.id} is running for a member who is no dealer`);
    tally.accruingCents += amountCents;
    tally.outstandingCents += dueCents(amountCents, stay.paidCents, stay.waivedCents);
    if (next) soonestMs = Math.min(soonestMs, next.afterMs);
  }

  const { items, nextCursor } = pageByName(query, tallies, (tally) => tally.id);
  return {
    asOf: toInstant(nowMs),
    total: toDecimal(tallies.reduce((total, tally) => total + tally.outstandingCents, 0)),
    nextStepAt: toNextStepAt(soonestMs),
    items: items.map((tally) => ({
      dealerId: tally.id,
      displayName: tally.displayName,
      accruing: toDecimal(tally.accruingCents),
      outstanding: toDecimal(tally.outstandingCents),
    })),
    nextCursor,
  };
}
