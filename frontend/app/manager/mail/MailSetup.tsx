import type { MailHealth } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMailHealth } from '@/api/mails';
import { withoutAddressTitle } from '@/components/mail/MailNotice';
import { TimeZoneNotice } from '@/components/people/TimeZoneNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';
import { counted } from '@/utils/wording';

const SHOWN_AT_FIRST = 3;

function WithoutAddress({ dealers }: { dealers: MailHealth['withoutAddress'] }) {
  const { navigate } = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? dealers : dealers.slice(0, SHOWN_AT_FIRST);
  return (
    <Card edge="amber" title={withoutAddressTitle(dealers.length)}>
      {shown.map(({ id, name }) => (
        <MenuRow
          key={id}
          writes
          title={name}
          detail="Add an address"
          onPress={() => navigate('DealerDetails', { id })}
        />
      ))}
      {shown.length < dealers.length && (
        <Button variant="text" label={`Show all ${dealers.length}`} onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}

/** What keeps mail from reaching dealers, each with what mends it. */
export function MailSetup() {
  const health = useMailHealth({ watching: true }).data;
  if (!health) return null;
  const { hasServer, hasLinks, failing, latestError, withoutAddress } = health;
  return (
    <>
      {failing > 0 && (
        <Card edge="red" title={`${counted(failing, 'mail')} could not be sent`}>
          <Text selectable>{latestError}</Text>
        </Card>
      )}
      {!hasServer && (
        <Card edge="amber" title="Mail is not set up">
          <Text>
            Each mail only becomes a file in the server’s outbox folder. Have whoever runs the server set SMTP_URL and
            MAIL_FROM.
          </Text>
        </Card>
      )}
      <TimeZoneNotice />
      {withoutAddress.length > 0 && <WithoutAddress dealers={withoutAddress} />}
      {hasServer && !hasLinks && (
        <Text ink="secondary">Notices carry no link to the app until the server’s PUBLIC_URL is set.</Text>
      )}
    </>
  );
}
