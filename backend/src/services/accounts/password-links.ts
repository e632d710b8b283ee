import { setTimeout as pause } from 'node:timers/promises';
import { DAY_MS, HOUR_MS, resetInput, type setPasswordInput } from '@lotkeeper/core';
import type * as z from 'zod';
import type { WritingDb } from '../../db/database';
import { writeAsOwner } from '../../db/transactions';
import type { Context, Transaction } from '../context';
import { spelledEmail } from '../email';
import { sendOnce } from '../mail/once';
import { ruleRefuses } from '../refusals';
import { resetLetter } from './letters';
import { digest, hashPassword, newToken } from '../secrets';
import { findAccount, issueToken } from './sign-ins';
import { addStrike, liftLockouts, resetMails, takeBackStrike, waitMs } from './strikes';

export const INVITE_LINK_MS = 7 * DAY_MS;
export const RESET_LINK_MS = HOUR_MS;

/** Every reset takes this long, so the time does not tell who has an account. */
const RESET_REPLY_MS = 250;

/** `db` must have the owner's rights. */
export async function issueLink(
  { db, nowMs, settings }: Pick<Transaction, 'db' | 'nowMs' | 'settings'>,
  accountId: string,
  lifeMs: number,
): Promise<string> {
  const token = newToken();
  await db
    .insertInto('passwordLinks')
    .values({ tokenHash: digest(token), accountId, expiresAt: new Date(nowMs + lifeMs) })
    .execute();
  return `${settings.publicUrl}/app/set-password?token=${token}`;
}

export async function endLinks(owner: WritingDb, accountId: string): Promise<void> {
  await owner.deleteFrom('passwordLinks').where('accountId', '=', accountId).execute();
}

/** Ends every link and sign-in of an account. */
export async function revokeAccess(owner: WritingDb, accountId: string): Promise<void> {
  await endLinks(owner, accountId);
  await owner.deleteFrom('signIns').where('accountId', '=', accountId).execute();
}

export async function requestReset(context: Context, typed: string): Promise<{ message: string }> {
  const email = spelledEmail(typed);
  const replyTime = pause(RESET_REPLY_MS);
  const mail = await writeAsOwner(context.db, async (db) => {
    const limit = resetMails(email);
    const nowMs = context.clock.now();
    const account = await findAccount(db, email);
    if (!account || account.active === false || (await waitMs(db, limit, nowMs)) > 0) return null;
    const strikeId = await addStrike(db, limit, nowMs);
    const url = await issueLink({ db, nowMs, settings: context.settings }, account.id, RESET_LINK_MS);
    const onFailed = () => writeAsOwner(context.db, (owner) => takeBackStrike(owner, strikeId));
    return { orgId: account.orgId, to: email, letter: resetLetter(email, url), onFailed };
  });
  if (mail) await sendOnce(context, mail);
  await replyTime;
  return { message: 'If that address has an account, a link to choose a new password is on its way.' };
}

/** For whoever runs the server, who needs no mail and has no limit. Null where nobody can sign in with the address. */
export function passwordLinkFor(
  { db, clock, settings }: Pick<Context, 'db' | 'clock' | 'settings'>,
  typed: string,
): Promise<string | null> {
  const email = spelledEmail(resetInput.safeParse({ email: typed }).data?.email ?? '');
  return writeAsOwner(db, async (owner) => {
    const account = await findAccount(owner, email);
    if (!account || account.active === false) return null;
    return issueLink({ db: owner, nowMs: clock.now(), settings }, account.id, RESET_LINK_MS);
  });
}

async function accountOfLink(owner: WritingDb, token: string, nowMs: number) {
  const link = await owner
    .selectFrom('passwordLinks')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .select(['accountId', 'email'])
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', new Date(nowMs))
    .executeTakeFirst();
  if (!link) throw ruleRefuses('bad_link', 'This link has expired or was already used. Ask for a new one');
  return link;
}

export async function ownerOfLink({ db, clock }: Context, token: string): Promise<{ email: string }> {
  const { email } = await accountOfLink(db, token, clock.now());
  return { email };
}

export async function setPassword(
  { db, clock }: Context,
  { token, password }: z.output<typeof setPasswordInput>,
): Promise<{ token: string }> {
  // Checked first as well, so that a made-up link costs no hashing.
  await accountOfLink(db, token, clock.now());
  const passwordHash = await hashPassword(password);
  return writeAsOwner(db, async (owner) => {
    const { accountId, email } = await accountOfLink(owner, token, clock.now());
    await owner.updateTable('accounts').set({ passwordHash }).where('id', '=', accountId).execute();
    await owner
      .updateTable('members')
      .set({ accepted: true, inviteExpiresAt: null })
      .where('accountId', '=', accountId)
      .execute();
    await revokeAccess(owner, accountId);
    await liftLockouts(owner, email);
    return issueToken(owner, accountId, clock.now());
  });
}
