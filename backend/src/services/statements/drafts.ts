import { randomUUID } from 'node:crypto';
import { addDays, addMonths } from '@lotkeeper/core';
import { isAnyOf } from '../../db/many-rows';
import { dateAt } from '../calendar';
import type { Reader } from '../context';
import { organisationOf } from '../organisation';
import { wordingFor, type Plan } from './wording';

interface Months {
  month: string;
  fromMonth: string | null;
}

const names = new Intl.Collator('en', { numeric: true });

/** The withdrawn statements that covered any of these months, but for those that another of them had replaced. */
async function awaitingReplacement({ db, actor }: Reader, { month, fromMonth }: Months) {
  const withdrawn = await db
    .selectFrom('statements')
    .select(['number', 'dealerId', 'replaces'])
    .where('orgId', '=', actor.orgId)
    .where('withdrawnAt', 'is not', null)
    .where('month', '>=', fromMonth ?? '')
    .where((is) => is('fromMonth', 'is', null).or('fromMonth', '<=', month))
    .orderBy('number')
    .execute();
  const replaced = new Set(withdrawn.flatMap(({ replaces }) => replaces));
  return withdrawn.filter(({ number }) => !replaced.has(number));
}

/** A statement for each plan, numbered in the order of the dealers' names. Writes take turns, so no number repeats. */
export async function draftStatements(work: Reader, plans: Map<string, Plan>, months: Months) {
  const { db, actor, nowMs } = work;
  const organisation = await organisationOf(work);
  const issuedOn = dateAt(nowMs, actor.timeZone);
  const linesOf = await wordingFor(work, [...plans.values()], addDays(`${addMonths(months.month, 1)}-01`, -1));
  const withdrawn = await awaitingReplacement(work, months);
  const dealers = await db
    .selectFrom('dealers')
    .select(['id', 'name', 'email'])
    .where(isAnyOf('id', [...plans.keys()]))
    .execute();
  const newest = await db
    .selectFrom('statements')
    .select('number')
    .where('orgId', '=', actor.orgId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();

  return dealers
    .sort((a, b) => names.compare(a.name, b.name))
    .map((dealer, index) => {
      const plan = plans.get(dealer.id) as Plan;
      return {
        id: randomUUID(),
        number: (newest?.number ?? 0) + index + 1,
        ...months,
        dealerId: dealer.id,
        dealerName: dealer.name,
        dealerEmail: dealer.email,
        organisationName: organisation.name,
        details: organisation.details ?? '',
        currency: organisation.currency,
        issuedOn,
        dueOn: addDays(issuedOn, organisation.paymentDays),
        openingCents: plan.openingCents,
        closingCents: plan.closingCents,
        stayChargesCents: plan.stayChargesCents,
        replaces: withdrawn.filter(({ dealerId }) => dealerId === dealer.id).map(({ number }) => number),
        lines: linesOf(plan),
        withdrawnAt: null,
        withdrawnReason: null,
      };
    });
}
export type Draft = Awaited<ReturnType<typeof draftStatements>>[number];
