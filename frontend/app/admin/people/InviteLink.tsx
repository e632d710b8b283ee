import type { Invitation } from '@lotkeeper/core';
import { setStringAsync } from 'expo-clipboard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/store/overlays';

export function InviteLink({ member, inviteUrl }: Invitation) {
  const copy = () =>
    void setStringAsync(inviteUrl).then((copied) => showToast(copied ? 'Link copied' : 'Select the link to copy it'));
  return (
    <Card edge="green" title={`${member.displayName} is invited`}>
      <Text>
        The link below goes to {member.email} by e-mail, and you can pass it on yourself. It works once, for 7 days.
      </Text>
      <Text variant="caption" ink="brand" selectable testID="invite-link">
        {inviteUrl}
      </Text>
      <Button variant="outlined" icon="copy-outline" label="Copy link" onPress={copy} />
    </Card>
  );
}
