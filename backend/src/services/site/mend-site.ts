import { databaseOn } from '../../db/database';
import type { Books } from '../../db/integrity/books';
import { mend } from '../../db/integrity/mend';
import { THIS_RELEASE_BOOKS } from '../../db/integrity/this-release';
import type { Session } from '../../db/session';
import type { Settings } from '../../settings';
import type { Transaction } from '../context';
import { reconcileStays } from '../ledger/reconcile';

const STAYS_A_BATCH = 5000;

/** A fee, and what a payment pays, follow from what is left. They are written again in the name of an Admin. */
async function reconcileAll({ pool }: Session, settings: Settings, nowMs: number): Promise<void> {
  const db = databaseOn(pool);
  const admin = await db
    .selectFrom('members as m')
    .innerJoin('organisations as o', 'o.id', 'm.orgId')
    .select(['m.id', 'm.accountId', 'm.orgId', 'm.role', 'o.timeZone', 'o.currency'])
    .orderBy('m.role')
    .executeTakeFirst();
  if (!admin) return;
  const actor = { ...admin, displayName: 'Repair', dealerId: null, revision: '', timeZone: admin.timeZone ?? 'UTC' };
  const work: Transaction = { db, actor, settings, nowMs, dryRun: false, afterCommit() {} };
  const ids = (await db.selectFrom('assignments').select('id').orderBy('dealerId').execute()).map(({ id }) => id);
  while (ids.length > 0) await reconcileStays(work, ids.splice(0, STAYS_A_BATCH));
}

/** Makes what is left of a damaged site agree with itself, and says what it changed for that. */
export async function mendSite(session: Session, books: Books, settings: Settings, nowMs: number): Promise<string[]> {
  const cut = await mend(session.run, books);
  if (books === THIS_RELEASE_BOOKS) await reconcileAll(session, settings, nowMs);
  return cut;
}
