import type { WritingDb } from '../db/database';
import { withOwnerRights, writeAsMember } from '../db/restricted';
import { writeAsOwner } from '../db/transactions';
import type { Actor, Context, Transaction } from './context';
import { firstReply, storeReply, type IdempotencyKey } from './idempotency';
import { forbidden, signedOut } from './refusals';

export interface Intent {
  key?: IdempotencyKey;
  dryRun?: boolean;
}

/** The wait for the lock may have outlasted the member's standing. */
async function requireUnchanged(db: WritingDb, actor: Actor): Promise<void> {
  const member = await db
    .selectFrom('members')
    .select(['role', 'dealerId'])
    .where('id', '=', actor.id)
    .where('active', '=', true)
    .executeTakeFirst();
  if (!member) throw signedOut();
  if (member.role !== actor.role || member.dealerId !== actor.dealerId) throw forbidden();
}

/** The one path of a member's write. Its key and reply are stored in the same transaction, so it happens once. */
export async function writing<Reply extends object>(
  context: Context,
  actor: Actor,
  { key, dryRun = false }: Intent,
  job: (work: Transaction) => Promise<Reply>,
): Promise<Reply> {
  const { settings, clock, log } = context;
  const laterSteps: ((context: Context) => unknown)[] = [];

  const reply = await writeAsMember(context.db, actor.id, !dryRun, async (db) => {
    await requireUnchanged(db, actor);
    // Read under the lock, since a fee may have stepped during the wait.
    const nowMs = clock.now();
    const repeated = key && (await withOwnerRights(db, () => firstReply<Reply>(db, key, nowMs)));
    if (repeated) return repeated;
    const fresh = await job({ db, actor, settings, nowMs, dryRun, afterCommit: (step) => laterSteps.push(step) });
    if (key) await withOwnerRights(db, () => storeReply(db, key, fresh, nowMs));
    return fresh;
  });

  for (const step of dryRun ? [] : laterSteps) {
    try {
      await step(context);
    } catch (error) {
      // The write is saved, and must not be reported as failed.
      log.error({ err: error }, 'A step after a write failed');
    }
  }
  return reply;
}

/** The same for an account that has no member yet. It has the owner's rights. */
export function writingAsAccount<Reply extends object>(
  { db, clock }: Context,
  { key }: Intent,
  job: (owner: WritingDb, nowMs: number) => Promise<Reply>,
): Promise<Reply> {
  return writeAsOwner(db, async (owner) => {
    const nowMs = clock.now();
    const repeated = key && (await firstReply<Reply>(owner, key, nowMs));
    if (repeated) return repeated;
    const fresh = await job(owner, nowMs);
    if (key) await storeReply(owner, key, fresh, nowMs);
    return fresh;
  });
}
