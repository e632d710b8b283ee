// A server claims a mail with one statement and settles it with another. In between it holds no lock or connection.
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@lotkeeper/core';
import { sql, type Updateable } from 'kysely';
import type { WritingDb } from '../../db/database';
import type { Tables } from '../../db/tables';
import { transact } from '../../db/transactions';
import type { Context } from '../context';
import type { Outcome } from '../postbox';
import type { MailRow } from './queue';

/** How long a mail waits for a server that died while sending it. */
export const CLAIM_MS = MINUTE_MS;
const FIRST_PAUSE_MS = 30 * SECOND_MS;
const LONGEST_PAUSE_MS = 10 * MINUTE_MS;

type Claim = Pick<MailRow, 'id' | 'address' | 'attempts' | 'giveUpAt'>;

/** An outcome that is not saved means a second sending, so neither a long write nor a strict default may refuse it. */
const besideWrites = <Result>({ db }: Context, job: (db: WritingDb) => Promise<Result>) =>
  transact(db, sql`begin isolation level read committed`, job);

/** The mail that has been due longest, other than to the addresses that are being sent to. */
export function claimNext(context: Context, busyAddresses: string[]): Promise<MailRow | undefined> {
  return besideWrites(context, (db) => {
    const nowMs = context.clock.now();
    const next = db
      .selectFrom('mails')
      .select('id')
      .where('status', '=', sql.lit('waiting'))
      // Nothing is put off for an hour, unless by a clock that was ahead.
      .where(({ eb, or }) => or([eb('dueAt', '<=', new Date(nowMs)), eb('dueAt', '>', new Date(nowMs + HOUR_MS))]))
      .where('address', '!=', sql<string>`all (${busyAddresses}::text[])`)
      .orderBy('dueAt')
      .orderBy('seq')
      .limit(1)
      .forNoKeyUpdate()
      .skipLocked();
    return db
      .updateTable('mails')
      .set({ claimed: true, dueAt: new Date(nowMs + CLAIM_MS), attempts: sql`attempts + 1` })
      .where('id', '=', next)
      .returningAll()
      .executeTakeFirst();
  });
}

async function changeClaimed(context: Context, { id, attempts }: Claim, change: Updateable<Tables['mails']>) {
  await besideWrites(context, (db) =>
    db
      .updateTable('mails')
      .set(change)
      .where((eb) => eb.and({ id, attempts, claimed: true }))
      .execute(),
  );
}

/** Renews the claim for as long as a slow mail server takes. */
export async function holdingClaim<Result>(context: Context, claim: Claim, task: () => Promise<Result>) {
  const renew = () => changeClaimed(context, claim, { dueAt: new Date(context.clock.now() + CLAIM_MS) });
  const complain = (error: unknown) => context.log.error({ err: error }, 'The claim on a mail could not be renewed');
  const renewing = setInterval(() => void renew().catch(complain), CLAIM_MS / 4).unref();
  try {
    return await task();
  } finally {
    clearInterval(renewing);
  }
}

export const settleAsOutdated = (context: Context, claim: Claim, why: string) =>
  changeClaimed(context, claim, { claimed: false, status: 'failed', outdated: true, error: why });

export async function settle(context: Context, claim: Claim, outcome: Outcome): Promise<void> {
  const { id, address, attempts, giveUpAt } = claim;
  const triedAt = new Date(context.clock.now());
  const tried = { claimed: false, address, triedAt };
  if (outcome.status === 'failed') {
    const { error, refused } = outcome;
    const dueAt = new Date(triedAt.getTime() + Math.min(LONGEST_PAUSE_MS, FIRST_PAUSE_MS * 2 ** (attempts - 1)));
    const isLast = refused || triedAt >= giveUpAt;
    return changeClaimed(context, claim, { ...tried, dueAt, error, refused, ...(isLast && { status: 'failed' }) });
  }
  const told = outcome.status === 'sent' ? { sentTo: address, sentAt: triedAt } : { sentTo: null, sentAt: null };
  // It has gone, even if it was withdrawn on its way.
  const gone = { ...tried, status: outcome.status, error: null, outdated: false };
  await besideWrites(context, async (db) => {
    await db.updateTable('mails').set(gone).where('id', '=', id).execute();
    await db.updateTable('notices').set(told).where('mailId', '=', id).execute();
  });
}

/** After a start the settings may have been mended, so nothing waits out its pause. */
export async function endPauses(context: Context): Promise<void> {
  const now = new Date(context.clock.now());
  await besideWrites(context, (db) => {
    const paused = db
      .selectFrom('mails')
      .select('id')
      .where((eb) => eb.and({ status: 'waiting', claimed: false }))
      .where('dueAt', '>', now);
    return db
      .updateTable('mails')
      .set({ dueAt: now })
      .where('id', 'in', paused.forNoKeyUpdate().skipLocked())
      .execute();
  });
}
