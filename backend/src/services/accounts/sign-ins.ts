import { DAY_MS, type Role, type signInInput } from '@lotkeeper/core';
import { CompiledQuery } from 'kysely';
import type * as z from 'zod';
import { writeAsOwner, type Database } from '../../db/database';
import type { Actor, Context } from '../context';
import { Refusal } from '../refusals';
import { digest, newToken, passwordMatches } from './secrets';
import { addStrike, failedSignIns, requireUnder } from './strikes';

const SIGN_IN_MS = 90 * DAY_MS;

export interface Caller {
  accountId: string;
  tokenHash: string;
  /** Null between sign-up and the creation of the organisation. */
  actor: Actor | null;
  /** Of the lot that was asked about, if it is in the caller's organisation. */
  lotRevision: string | null;
}

type CallerRow = { accountId: string; lotRevision: string | null } & (
  { id: null } | { id: string; orgId: string; role: Role; displayName: string }
);

// Every request runs this, so it is written out and not built each time.
const FIND_CALLER = `
  select t.account_id, m.id, m.org_id, m.role, m.display_name,
    (select revision from lots where id = $3 and org_id = m.org_id) as lot_revision
  from sign_ins t left join members m on m.account_id = t.account_id
  where t.token_hash = $1 and t.expires_at > $2 and m.active is not false`;

/** Who holds a token. It can bring a lot's revision along, so that an unchanged map costs one call in all. */
export async function findCaller({ db, clock }: Context, token: string, lotId: string | null): Promise<Caller | null> {
  const tokenHash = digest(token);
  const query = CompiledQuery.raw(FIND_CALLER, [tokenHash, new Date(clock.now()), lotId]);
  const [row] = (await db.executeQuery<CallerRow>(query)).rows;
  if (!row) return null;
  const actor = row.id === null ? null : { id: row.id, orgId: row.orgId, role: row.role, displayName: row.displayName };
  return { accountId: row.accountId, tokenHash, actor, lotRevision: row.lotRevision };
}

export async function issueToken(owner: Database, accountId: string, nowMs: number): Promise<{ token: string }> {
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

/** The account of an e-mail address, unless its member is deactivated. */
export function findUsableAccount(owner: Database, email: string) {
  return owner
    .selectFrom('accounts as a')
    .leftJoin('members as m', 'm.accountId', 'a.id')
    .select(['a.id', 'a.passwordHash'])
    .where('a.email', '=', email)
    .where('m.active', 'is not', false)
    .executeTakeFirst();
}

export async function signIn(
  { db, clock }: Context,
  { email, password }: z.output<typeof signInInput>,
  address: string,
): Promise<{ token: string }> {
  const limit = failedSignIns(email, address);
  await requireUnder(db, limit, clock.now());
  const checkedHash = (await findUsableAccount(db, email))?.passwordHash;
  const matches = await passwordMatches(checkedHash, password);

  // Hashing is slow, so it runs outside the lock, and what it rested on is read again inside.
  const signedIn = await writeAsOwner(db, async (owner) => {
    await requireUnder(owner, limit, clock.now());
    const account = await findUsableAccount(owner, email);
    if (matches && account && account.passwordHash === checkedHash) return issueToken(owner, account.id, clock.now());
    await addStrike(owner, limit, clock.now());
    return null;
  });
  if (!signedIn) throw new Refusal(401, { code: 'wrong_password', message: 'Wrong e-mail or password' });
  return signedIn;
}

export async function signOut({ db }: Context, { tokenHash }: Caller): Promise<void> {
  await db.deleteFrom('signIns').where('tokenHash', '=', tokenHash).execute();
}
