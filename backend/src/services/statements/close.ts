import {
  addMonths,
  monthInWords,
  needsStatement,
  planAccount,
  toDecimal,
  type Close,
  type closeInput,
} from '@lotkeeper/core';
import type * as z from 'zod';
import { lastClosedMonth, type ClosedMonth } from '../../db/closed-months';
import { monthEndMs } from '../calendar';
import type { Reader, Transaction } from '../context';
import { dealerAddresses } from '../mail/addresses';
import { mailDealers } from '../mail/queue';
import { ruleRefuses } from '../refusals';
import { digest } from '../secrets';
import { activityByDealer } from './activity';
import { draftStatements, type Draft } from './drafts';
import { statementLetter } from './letters';
import { changedMeanwhile } from './refusals';
import { toStatement } from './rows';
import { storeClose, type MonthPlan } from './store';

type Input = z.output<typeof closeInput>;

function requireClosable({ actor, nowMs }: Reader, { month, from }: Input, last: ClosedMonth | undefined): void {
  if (last && month <= last.month) {
    const message = `Everything up to the end of ${monthInWords(last.month)} is already closed`;
    throw ruleRefuses('already_closed', message, 'month');
  }
  if (monthEndMs(month, actor.timeZone) > nowMs) {
    throw ruleRefuses('month_not_over', `${monthInWords(month)} has not ended yet in ${actor.timeZone}`, 'month');
  }
  if (last && from && from !== addMonths(last.month, 1)) {
    const message = `Only the first close can choose its start. This one covers all since ${monthInWords(last.month)}`;
    throw ruleRefuses('already_closed', message, 'from');
  }
}

async function planMonth(work: Reader, month: string, last: ClosedMonth | undefined): Promise<MonthPlan> {
  const period = { startMs: last?.endMs ?? -Infinity, endMs: monthEndMs(month, work.actor.timeZone) };
  const plans = [...(await activityByDealer(work, { last, endMs: period.endMs }))]
    .map(([dealerId, activity]) => [dealerId, planAccount(activity, period)] as const)
    .filter(([, plan]) => needsStatement(plan));
  return { month, ...period, plans: new Map(plans) };
}

function sumUp(drafts: Draft[], { expectedTotal, expectedFingerprint }: Input) {
  const total = toDecimal(drafts.reduce((cents, { closingCents }) => cents + closingCents, 0));
  const fingerprint = digest(
    JSON.stringify(drafts.map(({ dealerId, openingCents, lines }) => [dealerId, openingCents, lines])),
  );
  if (Number(expectedTotal ?? total) !== Number(total) || (expectedFingerprint ?? fingerprint) !== fingerprint) {
    throw changedMeanwhile(`The drafts have changed, and now come to ${total}. Read them again`);
  }
  return { total, fingerprint };
}

/** Gives a statement to each dealer with a line or a balance. It posts nothing. */
export async function closeMonth(work: Transaction, input: Input): Promise<Close> {
  const { db, actor } = work;
  const { month, from, send } = input;
  let last = await lastClosedMonth(db, actor.orgId);
  requireClosable(work, input, last);

  if (from && !last) {
    // The month before gives the openings, and its lines count as given.
    await storeClose(work, await planMonth(work, addMonths(from, -1), undefined), []);
    last = await lastClosedMonth(db, actor.orgId);
  }

  const plan = await planMonth(work, month, last);
  const drafts = await draftStatements(work, plan.plans, { month, fromMonth: last ? addMonths(last.month, 1) : null });
  const sums = sumUp(drafts, input);
  const items = drafts.map(({ stayChargesCents: _charges, ...draft }) => toStatement(draft));

  if (!work.dryRun) {
    await storeClose(work, plan, drafts);
    const letters = items.map((statement) => ({ dealerId: statement.dealerId, letter: statementLetter(statement) }));
    if (send) await mailDealers(work, letters);
  }
  const addresses = await dealerAddresses(db, actor.orgId);
  return { items, ...sums, withoutAddress: items.map(({ dealerId }) => dealerId).filter((id) => !addresses.has(id)) };
}
