// A server claims a mail with one statement and settles it with another. In between it holds no lock or connection.
import { HOUR_MS, MINUTE_MS } from '@lotkeeper/core';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Outcome } from '../postbox';
import type { MailRow } from './queue';

/** How long a mail waits for a server that died while sending it. */
export const CLAIM_MS = MINUTE_MS;
const LONGEST_PAUSE_MS = 10 * MINUTE_MS;

type Claim = Pick<MailRow, 'id' | 'address' | 'attempts' | 'giveUpAt'>;

/** The mail that has been due longest, other than to the addresses that are being sent to. */
export function claimNext({ db, clock }: Context, busyAddresses: string[]): Promise<MailRow | undefined> {
  const nowMs = clock.now();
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
}

const whileClaimed = ({ db }: Context, { id, attempts }: Claim) =>
  db.updateTable('mails').where((eb) => eb.and({ id, attempts, claimed: true }));

/** Renews the claim for as long as a slow mail server takes. */
export async function holdingClaim<Result>(context: Context, claim: Claim, task: () => Promise<Result>) {
  const renew = () =>
    whileClaimed(context, claim)
      .set({ dueAt: new Date(context.clock.now() + CLAIM_MS) })
      .execute()
      .catch((error: unknown) => context.log.error({ err: error }, 'The claim on a mail could not be renewed'));
  const renewing = setInterval(() => void renew(), CLAIM_MS / 4).unref();
  try {
    return await task();
  } finally {
    clearInterval(renewing);
  }
}

export async function settleAsOutdated(context: Context, claim: Claim, why: string): Promise<void> {
  await whileClaimed(context, claim).set({ claimed: false, status: 'failed', outdated: true, error: why }).execute();
}

export async function settle(context: Context, claim: Claim, outcome: Outcome): Promise<void> {
  const { id, address, attempts, giveUpAt } = claim;
  const triedAt = new Date(context.clock.now());
  if (outcome.status === 'failed') {
    const { error, refused } = outcome;
    const dueAt = new Date(triedAt.getTime() + Math.min(LONGEST_PAUSE_MS, (MINUTE_MS / 4) * 2 ** attempts));
    const isLast = refused || triedAt >= giveUpAt;
    await whileClaimed(context, claim)
      .set({ claimed: false, address, triedAt, dueAt, error, refused, ...(isLast && { status: 'failed' }) })
      .execute();
    return;
  }
  const told = outcome.status === 'sent' ? { sentTo: address, sentAt: triedAt } : { sentTo: null, sentAt: null };
  // It has gone, even if it was withdrawn on its way.
  await context.db
    .with('told', (db) => db.updateTable('notices').set(told).where('mailId', '=', id))
    .updateTable('mails')
    .set({ claimed: false, status: outcome.status, address, triedAt, error: null, outdated: false })
    .where('id', '=', id)
    .execute();
}

/** After a start the settings may have been mended, so nothing waits out its pause. */
export async function endPauses({ db, clock }: Context): Promise<void> {
  const now = new Date(clock.now());
  await db
    .updateTable('mails')
    .set({ dueAt: now })
    .where((eb) => eb.and({ status: 'waiting', claimed: false }))
    .where('dueAt', '>', now)
    .execute();
}
