import { setTimeout as pause } from 'node:timers/promises';
import { DAY_MS, HOUR_MS, type setPasswordInput } from '@lotkeeper/core';
import type * as z from 'zod';
import type { WritingDb } from '../../db/database';
import { writeAsOwner } from '../../db/transactions';
import type { Context, Transaction } from '../context';
import { ruleRefuses } from '../refusals';
import { resetMail } from './mails';
import { digest, hashPassword, newToken } from '../secrets';
import { findUsableAccount, issueToken } from './sign-ins';
import { addStrike, resetMails, waitMs } from './strikes';

export const INVITE_LINK_MS = 7 * DAY_MS;
const RESET_LINK_MS = HOUR_MS;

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

/** Ends every link and sign-in of an account. */
export async function revokeAccess(owner: WritingDb, accountId: string): Promise<void> {
  await owner.deleteFrom('passwordLinks').where('accountId', '=', accountId).execute();
  await owner.deleteFrom('signIns').where('accountId', '=', accountId).execute();
}

export async function requestReset(context: Context, email: string): Promise<{ message: string }> {
  const replyTime = pause(RESET_REPLY_MS);
  const link = await writeAsOwner(context.db, async (db) => {
    const limit = resetMails(email);
    const nowMs = context.clock.now();
    const account = await findUsableAccount(db, email);
    if (!account || (await waitMs(db, limit, nowMs)) > 0) return null;
    await addStrike(db, limit, nowMs);
    return issueLink({ db, nowMs, settings: context.settings }, account.id, RESET_LINK_MS);
  });
  if (link) void context.postbox.post(resetMail(email, link));
  await replyTime;
  return { message: 'If that address has an account, a link to choose a new password is on its way.' };
}

async function accountOfLink(owner: WritingDb, token: string, nowMs: number): Promise<string> {
  const link = await owner
    .selectFrom('passwordLinks')
    .select('accountId')
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', new Date(nowMs))
    .executeTakeFirst();
  if (!link) throw ruleRefuses('bad_link', 'This link has expired or was already used. Ask for a new one');
  return link.accountId;
}

export async function setPassword(
  { db, clock }: Context,
  { token, password }: z.output<typeof setPasswordInput>,
): Promise<{ token: string }> {
  // Checked first as well, so that a made-up link costs no hashing.
  await accountOfLink(db, token, clock.now());
  const passwordHash = await hashPassword(password);
  return writeAsOwner(db, async (owner) => {
    const accountId = await accountOfLink(owner, token, clock.now());
    await owner.updateTable('accounts').set({ passwordHash }).where('id', '=', accountId).execute();
    await owner.updateTable('members').set({ accepted: true }).where('accountId', '=', accountId).execute();
    await revokeAccess(owner, accountId);
    return issueToken(owner, accountId, clock.now());
  });
}
