import { addMonths, type Months } from '@lotkeeper/core';
import { lastClosedMonth } from '../../db/closed-months';
import { monthAt } from '../calendar';
import type { Reader } from '../context';

/** The month of the first arrival or entry. Running and ended stays are asked apart, since each has its own index. */
async function firstMonth({ db, actor, nowMs }: Reader): Promise<string> {
  const arrival = db
    .selectFrom('assignments')
    .select('startedAt')
    .where('orgId', '=', actor.orgId)
    .where('voidedAt', 'is', null)
    .orderBy('startedAt')
    .limit(1);
  const entry = db
    .selectFrom('ledgerEntries')
    .select('datedAt')
    .where('orgId', '=', actor.orgId)
    .orderBy('datedAt')
    .limit(1);
  const firsts = await db
    .selectNoFrom([
      arrival.where('endedAt', 'is', null).as('running'),
      arrival.where('endedAt', 'is not', null).as('ended'),
      entry.as('entry'),
    ])
    .executeTakeFirstOrThrow();
  return monthAt(Math.min(...Object.values(firsts).map((at) => at?.getTime() ?? nowMs)), actor.timeZone);
}

export async function listMonths(work: Reader): Promise<Months> {
  const { db, actor, nowMs } = work;
  const last = await lastClosedMonth(db, actor.orgId);
  const thisMonth = monthAt(nowMs, actor.timeZone);
  const open = [];
  let month = last ? addMonths(last.month, 1) : await firstMonth(work);
  for (; month < thisMonth; month = addMonths(month, 1)) open.push(month);
  const billed = await db
    .selectFrom('closedMonths as m')
    .select('m.month')
    .distinct()
    .where((is) => is(is.selectFrom('statements').select('number').whereRef('closeSeq', '=', 'm.seq').limit(1), '>', 0))
    .orderBy('m.month', 'desc')
    .execute();
  return { lastClosed: last?.month ?? null, open, withStatements: billed.map((close) => close.month) };
}
