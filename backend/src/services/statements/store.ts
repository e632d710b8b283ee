import type { Period } from '@lotkeeper/core';
import { sql } from 'kysely';
import { insertRows } from '../../db/many-rows';
import { authorship, type Transaction } from '../context';
import type { Draft } from './drafts';
import type { Plan } from './wording';

export interface MonthPlan extends Period {
  month: string;
  /** By dealer, for those with a line or a balance. */
  plans: Map<string, Plan>;
}

export async function storeClose(work: Transaction, { month, startMs, endMs, plans }: MonthPlan, drafts: Draft[]) {
  const { db, actor } = work;
  const newestRevision = db
    .selectFrom('assignments')
    .select('revision')
    .where('orgId', '=', actor.orgId)
    .orderBy('revision', 'desc')
    .limit(1);
  const close = await db
    .insertInto('closedMonths')
    .values({
      ...authorship(work),
      month,
      startsAt: startMs === -Infinity ? null : new Date(startMs),
      endsAt: new Date(endMs),
      seenRevision: sql`coalesce(${newestRevision}, 0)`,
    })
    .returning(['seq as closeSeq', 'orgId'])
    .executeTakeFirstOrThrow();

  const balances = [...plans].map(([dealerId, { closingCents }]) => ({ ...close, dealerId, closingCents }));
  const billed = [...plans].flatMap(([dealerId, { stays }]) =>
    stays.map(({ stay, given }) => ({ ...close, dealerId, assignmentId: stay.id, ...given })),
  );
  const statements = drafts.map((draft) => ({ ...close, ...draft }));
  await insertRows(db, 'closingBalances', balances);
  await insertRows(db, 'billedStays', billed);
  await insertRows(db, 'statements', statements);
}
