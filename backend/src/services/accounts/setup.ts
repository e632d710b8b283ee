import type { Organisation, organisationInput, signUpInput } from '@lotkeeper/core';
import type * as z from 'zod';
import type { WritingDb } from '../../db/database';
import { writeAsOwner } from '../../db/transactions';
import type { Context } from '../context';
import { spelledEmail } from '../email';
import { toOrganisation } from '../organisation';
import { forbidden, Refusal, ruleRefuses, signedOut } from '../refusals';
import type { Caller } from './callers';
import { hashPassword, sameSecret } from '../secrets';
import { issueToken } from './sign-ins';
import { addStrike, requireUnder, wrongSetupCodes } from './strikes';

/** Where a sign-up comes from. Only one made on the server's own machine is spared the setup code. */
export interface Origin {
  address: string;
  local: boolean;
}

const isOpen = async (db: WritingDb) =>
  !(await db.selectFrom('organisations').select('id').limit(1).executeTakeFirst());

async function requireOpen(db: WritingDb): Promise<void> {
  if (await isOpen(db)) return;
  throw forbidden('signup_closed', 'This server already has its organisation. Ask its Admin for an invitation');
}

export async function setupState({ db }: Context, origin: Origin) {
  const open = await isOpen(db);
  return { open, needsCode: open && !origin.local };
}

async function requireSetupCode({ db, clock, settings }: Context, address: string, typed = ''): Promise<void> {
  const right = sameSecret(typed.toUpperCase(), settings.setupCode.toUpperCase());
  await writeAsOwner(db, async (owner) => {
    const limit = wrongSetupCodes(address);
    await requireUnder(owner, limit, clock.now());
    if (!right) await addStrike(owner, limit, clock.now());
  });
  if (right) return;
  const message = 'Enter the setup code that the server printed when it started';
  throw new Refusal(403, { code: 'setup_code', message, fields: { setupCode: message } });
}

export async function signUp(context: Context, input: z.output<typeof signUpInput>, origin: Origin) {
  await requireOpen(context.db);
  if (!origin.local) await requireSetupCode(context, origin.address, input.setupCode);
  const passwordHash = await hashPassword(input.password);
  return writeAsOwner(context.db, async (owner) => {
    await requireOpen(owner);
    const account = await owner
      .insertInto('accounts')
      .values({ email: spelledEmail(input.email), passwordHash, signUpName: input.displayName })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!account) throw ruleRefuses('email_taken', 'This address has already signed up. Sign in with it', 'email');
    return issueToken(owner, account.id, context.clock.now());
  });
}

export async function createOrganisation(
  owner: WritingDb,
  { accountId }: Caller,
  input: z.output<typeof organisationInput>,
  nowMs: number,
): Promise<Organisation> {
  await requireOpen(owner);
  const account = await owner.selectFrom('accounts').selectAll().where('id', '=', accountId).executeTakeFirst();
  if (!account) throw signedOut();
  const organisation = await owner
    .insertInto('organisations')
    .values({ ...input, createdAt: new Date(nowMs) })
    .returningAll()
    .executeTakeFirstOrThrow();
  const { email, signUpName } = account;
  await owner
    .insertInto('members')
    .values({
      orgId: organisation.id,
      accountId,
      email,
      displayName: signUpName ?? email,
      role: 'admin',
      accepted: true,
    })
    .execute();
  await owner.deleteFrom('accounts').where('id', '<>', accountId).execute();
  return toOrganisation(organisation);
}
