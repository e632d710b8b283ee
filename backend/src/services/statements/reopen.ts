import { monthInWords, type reopenMonthInput, type StatementHead } from '@lotkeeper/core';
import type * as z from 'zod';
import { lastClosedMonth } from '../../db/closed-months';
import type { Transaction } from '../context';
import { mailStatusOf } from '../mail/outcomes';
import { mailDealers, withdrawMail } from '../mail/queue';
import { topicOf, withdrawalLetter } from './letters';
import { changedMeanwhile } from './refusals';
import { selectHeads, toHead } from './rows';

/** Stops the statements that have not gone out yet, and tells the dealers of those that have. */
async function recall(work: Transaction, statements: StatementHead[]): Promise<void> {
  const topics = statements.map(topicOf);
  await withdrawMail(work, topics);
  const outcomes = await mailStatusOf(work, topics);
  const sent = statements.filter((statement) => (outcomes.get(topicOf(statement)) ?? 'failed') !== 'failed');
  await mailDealers(
    work,
    sent.map((statement) => ({ dealerId: statement.dealerId, letter: withdrawalLetter(statement) })),
  );
}

/** Its statements keep their numbers, and count nowhere. */
export async function reopenMonth(work: Transaction, { month, reason }: z.output<typeof reopenMonthInput>) {
  const { db, actor, nowMs } = work;
  const last = await lastClosedMonth(db, actor.orgId);
  if (!last) throw changedMeanwhile('No month is closed');
  if (last.month !== month) {
    throw changedMeanwhile(`Only the latest closed month can be reopened, and that is ${monthInWords(last.month)}`);
  }

  const now = new Date(nowMs);
  await db
    .updateTable('closedMonths')
    .set({ reopenedAt: now, reopenedReason: reason })
    .where('seq', '=', last.seq)
    .execute();
  await db
    .updateTable('statements')
    .set({ withdrawnAt: now, withdrawnReason: reason })
    .where('closeSeq', '=', last.seq)
    .execute();
  const items = (await selectHeads(db).where('closeSeq', '=', last.seq).orderBy('number').execute()).map(toHead);
  await recall(work, items);
  return { items };
}
