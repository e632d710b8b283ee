import { addDays, OLDEST_AGE_DAYS, planAccount, type Bill, type Debt } from '@lotkeeper/core';
import { sql } from 'kysely';
import { lastClosedMonth } from '../../db/closed-months';
import { wholeEntries } from '../../db/entry-rows';
import { isAnyOf } from '../../db/many-rows';
import { dateAt } from '../calendar';
import type { Reader } from '../context';
import { balancesOf } from '../ledger/balances';
import { activityByDealer } from './activity';

interface StatementBill extends Bill {
  id: string;
  dealerId: string;
  number: number;
  closingCents: number;
}

export interface DealerDebt extends Debt {
  statements: StatementBill[];
}

async function openingChargesOf({ db, actor }: Reader, dealerIds: string[]) {
  const entries = await wholeEntries(db)
    .where(sql<boolean>`e.opening`)
    .where('e.kind', '=', 'other_charge')
    .where(isAnyOf('e.dealerId', dealerIds))
    .execute();
  return entries
    .filter(({ reversed }) => !reversed)
    .map(({ dealerId, datedAt, amountCents }) => {
      return { dealerId, dueOn: dateAt(datedAt.getTime(), actor.timeZone), chargesCents: amountCents };
    })
    .sort((a, b) => b.dueOn.localeCompare(a.dueOn));
}

/** The number from which any statement is due on that date or later. */
async function firstDueSince({ db, actor }: Reader, date: string): Promise<number> {
  const recent = await db
    .selectFrom('statements')
    .select('number')
    .where('orgId', '=', actor.orgId)
    .where('dueOn', '>=', date)
    .execute();
  return recent.reduce((first, { number }) => Math.min(first, number), Number.MAX_SAFE_INTEGER);
}

/** Each dealer's statements that stand, newest first, down to the first that is numbered under its `since`. */
async function statementsOf({ db }: Reader, dealerIds: string[], since: number[]): Promise<StatementBill[]> {
  const { rows } = await sql<StatementBill>`
    select s.* from unnest(${dealerIds}::uuid[], ${since}::bigint[]) as d (id, since), lateral (
      select id, dealer_id, number, due_on, closing_cents, stay_charges_cents + (
        select coalesce(sum(e.amount_cents), 0)::bigint from ledger_entries e
        where e.dealer_id = d.id and e.kind = 'other_charge' and not e.opening
          and e.dated_at >= (select coalesce(starts_at, '-infinity') from closed_months where seq = close_seq)
          and e.dated_at < (select ends_at from closed_months where seq = close_seq)
          and (select true from ledger_entries r where r.reverses_id = e.id) is null
      ) as charges_cents
      from statements
      where dealer_id = d.id and withdrawn_at is null and number >= coalesce((
        select number from statements where dealer_id = d.id and withdrawn_at is null and number < d.since
        order by number desc limit 1
      ), 0)
      offset 0
    ) as s
    order by s.number desc`.execute(db);
  return rows;
}

/**
 * What ageing needs to know of each dealer. Past the oldest age, one statement stands for all before it, so a site's
 * past costs nothing. Those from `sinceNumber` on are always there.
 */
export async function debtsOf(work: Reader, dealerIds: string[], sinceNumber = Infinity) {
  const { db, actor, nowMs } = work;
  const oldBefore = addDays(dateAt(nowMs, actor.timeZone), -OLDEST_AGE_DAYS);
  const balances = await balancesOf(work, dealerIds);
  const openingCharges = await openingChargesOf(work, dealerIds);
  const last = await lastClosedMonth(db, actor.orgId);

  const firstRecent = Math.min(sinceNumber, await firstDueSince(work, oldBefore));
  // An opening charge comes after every statement, so one that is not yet old needs them all.
  const needAll = new Set(openingCharges.filter(({ dueOn }) => dueOn >= oldBefore).map(({ dealerId }) => dealerId));
  const since = dealerIds.map((id) => (needAll.has(id) ? 0 : firstRecent));
  const statements = await statementsOf(work, dealerIds, since);

  // Before the first close, only an opening charge can make any part of a balance billed.
  const toPlan = last ? dealerIds : [...new Set(openingCharges.map(({ dealerId }) => dealerId))];
  const activities = await activityByDealer(work, { last, dealerIds: toPlan });

  function newChargesOf(dealerId: string): number {
    const activity = activities.get(dealerId);
    if (!activity) return 0;
    const { stayChargesCents, movements } = planAccount(activity, { startMs: last?.endMs ?? -Infinity, endMs: nowMs });
    return movements
      .filter(({ kind, opening, reversed }) => kind === 'other_charge' && !opening && !reversed)
      .reduce((cents, { amountCents }) => cents + amountCents, stayChargesCents);
  }

  return (id: string): DealerDebt => ({
    outstandingCents: Math.max(0, balances.get(id) ?? 0),
    newChargesCents: newChargesOf(id),
    statements: statements.filter(({ dealerId }) => dealerId === id),
    openingCharges: openingCharges.filter(({ dealerId }) => dealerId === id),
  });
}
