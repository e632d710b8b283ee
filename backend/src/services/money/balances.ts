import { dueCents, feeAt, toDecimal, toInstant, type Balances, type balancesQuery } from '@lotkeeper/core';
import type * as z from 'zod';
import { byId } from '../../db/by-id';
import type { Database } from '../../db/database';
import { runningStays, toNextStepAt } from '../assignments/running';
import { dealerScope, reading, type Call } from '../context';
import { pageByName } from '../paging';

/** Dealers with what they owe on ended assignments. A reversal can leave a former dealer owing too. */
const selectDebtors = (db: Database) =>
  db
    .selectFrom('members as m')
    .leftJoin('dealerDebts as debt', 'debt.dealerId', 'm.id')
    .select(['m.id', 'm.displayName', 'debt.dueCents'])
    .where(({ eb, or }) => or([eb('m.role', '=', 'dealer'), eb('debt.dueCents', '>', 0)]));
const oneDebtor = byId((db, id) => selectDebtors(db).where('m.id', '=', id));
const debtorsIn = byId((db, orgId) => selectDebtors(db).where('m.orgId', '=', orgId));

export function listBalances(call: Call, query: z.output<typeof balancesQuery>): Promise<Balances> {
  return reading(call, async (work) => {
    const dealerId = dealerScope(work, query.dealerId);
    const debtors = await (dealerId ? oneDebtor(work.db, dealerId) : debtorsIn(work.db, work.actor.orgId));
    const tallies = debtors.map(({ id, displayName, dueCents }) => ({
      id,
      displayName,
      accruingCents: 0,
      outstandingCents: dueCents ?? 0,
    }));
    const byDealer = new Map(tallies.map((tally) => [tally.id, tally]));

    let soonestMs = Infinity;
    for (const stay of await runningStays(work, { dealerId })) {
      const { amountCents, next } = feeAt(stay, work.nowMs);
      const tally = byDealer.get(stay.dealerId);
      if (!tally) throw new Error(`Assignment ${stay.id} is running for a member who is no dealer`);
      tally.accruingCents += amountCents;
      tally.outstandingCents += dueCents(amountCents, stay.paidCents, stay.waivedCents);
      if (next) soonestMs = Math.min(soonestMs, next.afterMs);
    }

    const { items, nextCursor } = pageByName(query, tallies, (tally) => tally.id);
    return {
      asOf: toInstant(work.nowMs),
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
  });
}
