import type { Member } from '@lotkeeper/core';
import { Badge } from '@/components/ui/Badge';
import { serverNow } from '@/services/serverClock';

export const hasLiveInvitation = ({ inviteExpiresAt }: Member) =>
  inviteExpiresAt !== null && Date.parse(inviteExpiresAt) > serverNow();

/** Marks someone who cannot sign in, with why. */
export function MemberBadge({ member }: { member: Member }) {
  if (!member.active) return <Badge label="Deactivated" tone="grey" />;
  if (member.accepted) return null;
  if (hasLiveInvitation(member)) return <Badge label="Invited" tone="amber" />;
  return <Badge label={member.inviteExpiresAt ? 'Invitation expired' : 'Needs a new link'} tone="red" />;
}
