import { randomUUID } from 'node:crypto';
import { isolate, type Invitation, type inviteInput, type PasswordLink } from '@lotkeeper/core';
import type * as z from 'zod';
import { withOwnerRights } from '../../db/restricted';
import type { Transaction } from '../context';
import { spelledEmail } from '../email';
import type { Letter } from '../mail/letter';
import { sendOnce } from '../mail/once';
import { organisationOf } from '../organisation';
import { forbidden, ruleRefuses } from '../refusals';
import { adminLinkLetter, AS_ROLE, invitationLetter } from './letters';
import { alreadyMember, changeMember, dealerIdFor } from './member-changes';
import { findMemberRow, selectMembers, toMember, type MemberRow } from './members';
import { endLinks, INVITE_LINK_MS, issueLink, RESET_LINK_MS } from './password-links';

type Invite = z.output<typeof inviteInput>;

async function addMember(work: Transaction, { email, role, displayName = email, ...invite }: Invite): Promise<string> {
  const { db, actor } = work;
  const account = await withOwnerRights(db, () =>
    db
      .insertInto('accounts')
      .values({ email })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst(),
  );
  if (!account) throw alreadyMember();
  const person = { id: randomUUID(), role, displayName };
  const dealerId = await dealerIdFor(work, person, invite.dealerId);
  await db
    .insertInto('members')
    .values({ ...person, orgId: actor.orgId, accountId: account.id, email, dealerId })
    .execute();
  return person.id;
}

/** What someone may see is changed on purpose, and never by inviting them again. */
async function inviteAgain(work: Transaction, before: MemberRow, { role, dealerId, displayName }: Invite) {
  if (before.accepted) throw alreadyMember();
  if (role !== before.role || (dealerId && dealerId !== before.dealerId)) {
    const how = role === before.role && before.dealerId ? 'for another dealer' : `as ${AS_ROLE[before.role]}`;
    throw ruleRefuses('already_member', `This address is already invited ${how}. Change that under Users`, 'email');
  }
  return (await changeMember(work, before.id, { displayName, active: true })).id;
}

/** A link that ends their others. */
function freshLink(work: Transaction, { accountId }: MemberRow, lifeMs: number): Promise<string> {
  return withOwnerRights(work.db, async () => {
    await endLinks(work.db, accountId);
    return issueLink(work, accountId, lifeMs);
  });
}

async function invitationFor(work: Transaction, row: MemberRow) {
  const url = await freshLink(work, row, INVITE_LINK_MS);
  const inviteExpiresAt = new Date(work.nowMs + INVITE_LINK_MS);
  await work.db.updateTable('members').set({ inviteExpiresAt }).where('id', '=', row.id).execute();
  const member = toMember({ ...row, inviteExpiresAt });
  const { name } = await organisationOf(work);
  return { member, url, letter: invitationLetter(member, work.actor.displayName, name, url) };
}

async function resetFor(work: Transaction, row: MemberRow) {
  const url = await freshLink(work, row, RESET_LINK_MS);
  return { url, letter: adminLinkLetter(row.email, work.actor.displayName, url) };
}

/** Mails the link once it is saved. The reply then names that mail, so that the Admin can see what became of it. */
function withMail<Reply extends { mailId?: string }>(
  work: Transaction,
  to: string,
  letter: Letter,
  reply: Reply,
): Reply {
  work.afterCommit(async (context) => {
    reply.mailId = (await sendOnce(context, { orgId: work.actor.orgId, to, letter })).id;
  });
  return reply;
}

export async function inviteMember(work: Transaction, typed: Invite): Promise<Invitation> {
  const invite = { ...typed, email: spelledEmail(typed.email) };
  const before = await selectMembers(work).where('email', '=', invite.email).executeTakeFirst();
  const id = before ? await inviteAgain(work, before, invite) : await addMember(work, invite);
  const { member, url, letter } = await invitationFor(work, await findMemberRow(work, id));
  return withMail<Invitation>(work, member.email, letter, { member, inviteUrl: url });
}

/** A link that an Admin can pass on to someone whom no mail reaches. */
export async function makePasswordLink(work: Transaction, id: string): Promise<PasswordLink> {
  const row = await findMemberRow(work, id);
  if (row.role === 'admin') throw forbidden('forbidden', 'An Admin resets their own password, with Forgot password');
  if (!row.active)
    throw ruleRefuses('deactivated', `${isolate(row.displayName)} is deactivated. Reactivate them first`);
  const { url, letter } = await (row.accepted ? resetFor(work, row) : invitationFor(work, row));
  return withMail<PasswordLink>(work, row.email, letter, { url });
}
