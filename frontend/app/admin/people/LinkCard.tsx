import type { PasswordLink } from '@lotkeeper/core';
import { setStringAsync } from 'expo-clipboard';
import { MailOutcome } from '@/components/mail/MailOutcome';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useWorkInHand } from '@/hooks/useWorkInHand';
import { showToast } from '@/store/overlays';

const copy = (url: string) =>
  void setStringAsync(url).then((copied) => showToast(copied ? 'Link copied' : 'Select the link to copy it'));

interface LinkCardProps extends PasswordLink {
  title: string;
  /** How long it works: "7 days". */
  life: string;
}

/** A link that was just made, and what became of its mail. */
export function LinkCard({ title, life, url, mailId }: LinkCardProps) {
  useWorkInHand(!!url);
  if (!url) {
    return (
      <Card edge="amber" title={title}>
        <Text>The reply with the link was lost on its way here. To pass one on, make a new link.</Text>
      </Card>
    );
  }
  return (
    <Card edge="green" title={title}>
      {!!mailId && <MailOutcome id={mailId} />}
      <Text>You can pass this link on yourself. It works once, for {life}.</Text>
      <Text variant="caption" ink="brand" selectable testID="invite-link">
        {url}
      </Text>
      <Button variant="outlined" icon="copy-outline" label="Copy link" onPress={() => copy(url)} />
    </Card>
  );
}
