import type { Invitation, inviteInput } from '@lotkeeper/core';
import type * as z from 'zod';
import { withOwnerRights } from '../../db/restricted';
import type { Transaction } from '../context';
import { ruleRefuses } from '../refusals';
import { invitationMail } from './mails';
import { saveMember, selectMembers } from './members';
import { INVITE_LINK_MS, issueLink, revokeAccess } from './password-links';
import { organisationOf } from './profile';

type Invite = z.output<typeof inviteInput>;

// Long enough for the outbox or a nearby mail server. The Admin gets the link either way.
const MAIL_PATIENCE_MS = 500;

const alreadyMember = () =>
  ruleRefuses('already_member', 'This address already has an account. They can reset a forgotten password', 'email');

async function addMember({ db, actor }: Transaction, { email, role, displayName = email }: Invite): Promise<string> {
  const account = await withOwnerRights(db, () =>
    db
      .insertInto('accounts')
      .values({ email })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst(),
  );
  if (!account) throw alreadyMember();
  await db
    .insertInto('members')
    .values({ orgId: actor.orgId, accountId: account.id, email, displayName, role })
    .execute();
  return account.id;
}

export async function inviteMember(work: Transaction, invite: Invite): Promise<Invitation> {
  const byEmail = selectMembers(work).where('email', '=', invite.email);
  const before = await byEmail.executeTakeFirst();
  if (before?.accepted) throw alreadyMember();
  const accountId = before
    ? await saveMember(work, before, {
        ...before,
        role: invite.role,
        displayName: invite.displayName ?? before.displayName,
        active: true,
      })
    : await addMember(work, invite);

  const inviteUrl = await withOwnerRights(work.db, async () => {
    await revokeAccess(work.db, accountId);
    return issueLink(work, accountId, INVITE_LINK_MS);
  });
  const member = await byEmail.executeTakeFirstOrThrow();
  const { name } = await organisationOf(work);
  const mail = invitationMail(member, work.actor.displayName, name, inviteUrl);
  work.afterCommit(({ postbox }) => postbox.post(mail, MAIL_PATIENCE_MS));
  return { member, inviteUrl };
}
