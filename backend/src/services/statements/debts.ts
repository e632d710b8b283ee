import { addDays, OLDEST_AGE_DAYS, planAccount, type Bill, type Debt } from '@lotkeeper/core';
import { sql } from 'kysely';
import { lastClosedMonth, type ClosedMonth } from '../../db/closed-months';
import { wholeEntries } from '../../db/entry-rows';
import { isAnyOf } from '../../db/many-rows';
import { dateAt } from '../calendar';
import type { Reader } from '../context';
import { balancesOf } from '../ledger/balances';
import { activityByDealer } from './activity';

/** Most debts lie within this many of a dealer's newest statements. */
const FIRST_STATEMENTS = 3;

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
async function statementsOf(
  { db }: Reader,
  dealerIds: string[],
  since: number[],
  limit: number | null,
): Promise<StatementBill[]> {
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
      order by number desc limit ${limit}
    ) as s
    order by s.number desc`.execute(db);
  return rows;
}

async function newChargesOf(work: Reader, last: ClosedMonth | undefined, dealerIds: string[]) {
  const period = { startMs: last?.endMs ?? -Infinity, endMs: work.nowMs };
  const charges = new Map<string, number>();
  for (const [dealerId, activity] of await activityByDealer(work, { last, dealerIds })) {
    const { stayChargesCents, movements } = planAccount(activity, period);
    const others = movements.filter(({ kind, opening, reversed }) => kind === 'other_charge' && !opening && !reversed);
    charges.set(
      dealerId,
      others.reduce((cents, { amountCents }) => cents + amountCents, stayChargesCents),
    );
  }
  return charges;
}

const reachesFurtherBack = ({ outstandingCents, newChargesCents, statements }: Debt) =>
  statements.length === FIRST_STATEMENTS &&
  statements.reduce((cents, { chargesCents }) => cents + chargesCents, newChargesCents) < outstandingCents;

/**
 * What ageing needs to know of each dealer, without reading the site's past. Statements that hold none of a debt are
 * left out. So are those past the oldest age and under `sinceNumber`, but for one that stands for them all.
 */
export async function debtsOf(work: Reader, dealerIds: string[], sinceNumber = Infinity) {
  const { db, actor, nowMs } = work;
  const balances = await balancesOf(work, dealerIds);
  const openingCharges = await openingChargesOf(work, dealerIds);
  const last = await lastClosedMonth(db, actor.orgId);
  // Before the first close, only an opening charge can make any part of a balance billed.
  const newCharges = await newChargesOf(work, last, last ? dealerIds : openingCharges.map(({ dealerId }) => dealerId));
  let statements = await statementsOf(
    work,
    dealerIds,
    dealerIds.map(() => 0),
    FIRST_STATEMENTS,
  );

  const debtOf = (id: string): DealerDebt => ({
    outstandingCents: Math.max(0, balances.get(id) ?? 0),
    newChargesCents: newCharges.get(id) ?? 0,
    statements: statements.filter(({ dealerId }) => dealerId === id),
    openingCharges: openingCharges.filter(({ dealerId }) => dealerId === id),
  });

  const behind = dealerIds.filter((id) => reachesFurtherBack(debtOf(id)));
  if (behind.length > 0) {
    const oldBefore = addDays(dateAt(nowMs, actor.timeZone), -OLDEST_AGE_DAYS);
    const firstRecent = Math.min(sinceNumber, await firstDueSince(work, oldBefore));
    // An opening charge comes after every statement, so one that is not yet old needs them all.
    const since = behind.map((id) =>
      debtOf(id).openingCharges.some(({ dueOn }) => dueOn >= oldBefore) ? 0 : firstRecent,
    );
    const others = statements.filter(({ dealerId }) => !behind.includes(dealerId));
    statements = [...others, ...(await statementsOf(work, behind, since, null))];
  }
  return debtOf;
}
