import { isolate, type Invitation, type Member } from '@lotkeeper/core';
import { inviteMember, makePasswordLink } from '@/api/members';
import { hasLiveInvitation } from '@/components/people/MemberBadge';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { LinkCard } from './LinkCard';

/** For someone who has yet to accept: the link that was just made, for as long as it works, and a way to a new one. */
export function InviteLink({ user, made }: { user: Member; made?: Invitation }) {
  const renew = useAction(() => inviteMember({ email: user.email, role: user.role }), undefined, {
    what: 'The new invitation',
  });
  const latest = renew.result ?? made;
  const works = latest?.member.inviteExpiresAt === user.inviteExpiresAt && hasLiveInvitation(user);
  return (
    <>
      {latest && works && (
        <LinkCard
          title={`${isolate(user.displayName)} is invited`}
          life="7 days"
          url={latest.inviteUrl}
          mailId={latest.mailId}
        />
      )}
      {!(made && works && latest?.inviteUrl) && (
        <Button writes variant="outlined" label="New invite link" busy={renew.busy} onPress={() => renew.run()} />
      )}
    </>
  );
}

export function PasswordLink({ user }: { user: Member }) {
  const make = useAction(() => makePasswordLink(user.id), undefined, { what: 'The password link' });
  return (
    <>
      {make.result && (
        <LinkCard title={`Password link for ${isolate(user.displayName)}`} life="1 hour" {...make.result} />
      )}
      <Button writes variant="outlined" label="New password link" busy={make.busy} onPress={() => make.run()} />
    </>
  );
}
