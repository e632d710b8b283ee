import { DAY_MS, type signInInput } from '@lotkeeper/core';
import type * as z from 'zod';
import type { WritingDb } from '../../db/database';
import { writeAsOwner } from '../../db/transactions';
import type { Context } from '../context';
import { spelledEmail } from '../email';
import { Refusal } from '../refusals';
import { deactivated, type Caller } from './callers';
import { digest, newToken, passwordMatches } from '../secrets';
import { addStrike, failedSignIns, requireUnder } from './strikes';

const SIGN_IN_MS = 90 * DAY_MS;

export async function issueToken(owner: WritingDb, accountId: string, nowMs: number): Promise<{ token: string }> {
  const token = newToken();
  await owner
    .deleteFrom('signIns')
    .where('accountId', '=', accountId)
    .where('expiresAt', '<=', new Date(nowMs))
    .execute();
  await owner
    .insertInto('signIns')
    .values({ tokenHash: digest(token), accountId, expiresAt: new Date(nowMs + SIGN_IN_MS) })
    .execute();
  return { token };
}

/** `active` and `orgId` are null until the account has a member. */
export function findAccount(owner: WritingDb, email: string) {
  return owner
    .selectFrom('accounts as a')
    .leftJoin('members as m', 'm.accountId', 'a.id')
    .select(['a.id', 'a.passwordHash', 'm.active', 'm.orgId'])
    .where('a.email', '=', email)
    .executeTakeFirst();
}

export async function signIn(
  { db, clock }: Context,
  { email: typed, password }: z.output<typeof signInInput>,
  address: string,
): Promise<{ token: string }> {
  const email = spelledEmail(typed);
  const limit = failedSignIns(email, address);
  await requireUnder(db, limit, clock.now());
  const checkedHash = (await findAccount(db, email))?.passwordHash;
  const matches = await passwordMatches(checkedHash, password);

  // Hashing is slow, so it runs outside the lock, and what it rested on is read again inside.
  const signedIn = await writeAsOwner(db, async (owner) => {
    await requireUnder(owner, limit, clock.now());
    const account = await findAccount(owner, email);
    if (matches && account && account.passwordHash === checkedHash) {
      // Only someone who knows the password learns this.
      if (account.active === false) throw deactivated('deactivated');
      return issueToken(owner, account.id, clock.now());
    }
    await addStrike(owner, limit, clock.now());
    return null;
  });
  if (!signedIn) throw new Refusal(401, { code: 'wrong_password', message: 'Wrong e-mail or password' });
  return signedIn;
}

export async function signOut(owner: WritingDb, { tokenHash }: Caller): Promise<void> {
  await owner.deleteFrom('signIns').where('tokenHash', '=', tokenHash).execute();
}
