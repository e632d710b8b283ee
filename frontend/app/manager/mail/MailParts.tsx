import type { Mail, MailStatus } from '@lotkeeper/core';
import { retryMail } from '@/api/mails';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, layout, Row } from '@/components/ui/Layout';
import type { TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { serverNow } from '@/services/serverClock';
import { dayAndTime, recentTime } from '@/utils/formatTime';
import { orUnknown } from '@/utils/unknownKinds';
import { dotted, plainMarking, type Marking } from '@/utils/wording';

export const MAIL_MARKINGS = orUnknown<MailStatus, Marking>(plainMarking, {
  waiting: { label: 'Waiting', tone: 'blue' },
  sent: { label: 'Sent', tone: 'green' },
  failed: { label: 'Failed', tone: 'red' },
  filed: { label: 'Only filed', tone: 'amber' },
});
const NOT_NEEDED: Marking = { label: 'Not needed', tone: 'grey' };

const Status = ({ mail }: { mail: Mail }) => <Badge {...(mail.outdated ? NOT_NEEDED : MAIL_MARKINGS[mail.status])} />;

const recipientOf = ({ dealerName, to }: Mail) => dotted(dealerName, to);
const timeOf = ({ sentAt, createdAt }: Mail) => dayAndTime(Date.parse(sentAt ?? createdAt), serverNow());
const troubleInk = ({ outdated }: Mail) => (outdated ? 'secondary' : 'red');
const troubleOf = ({ error, nextTryAt }: Mail) =>
  error && dotted(error, nextTryAt && `Next try ${recentTime(Date.parse(nextTryAt), serverNow())}`);

interface RowProps {
  mail: Mail;
  /** Without one, another try would only make another file. */
  hasServer: boolean;
}

function Retry({ mail: { id, to, status, error, canRetry }, hasServer }: RowProps) {
  const retry = useAction(retryMail, undefined, { what: 'The retry', success: `Trying the mail to ${to} again` });
  if (!canRetry || (status === 'filed' ? !hasServer : error === null)) return null;
  return (
    <Button
      writes
      variant="text"
      label="Retry"
      description={`Retry the mail to ${to}`}
      busy={retry.busy}
      onPress={() => retry.run(id)}
    />
  );
}

export function MailCard({ mail, hasServer }: RowProps) {
  const trouble = troubleOf(mail);
  return (
    <Card testID="mail-row">
      <Row style={layout.top}>
        <Text variant="cardTitle" style={layout.grow}>
          {mail.subject}
        </Text>
        <Status mail={mail} />
      </Row>
      <Row>
        <Column gap="none" grow>
          <Text>{recipientOf(mail)}</Text>
          <Text variant="caption" ink="secondary">
            {timeOf(mail)}
          </Text>
        </Column>
        <Retry key={mail.id} mail={mail} hasServer={hasServer} />
      </Row>
      {!!trouble && (
        <Text variant="caption" ink={troubleInk(mail)} selectable>
          {trouble}
        </Text>
      )}
    </Card>
  );
}

export const mailColumns = (hasServer: boolean): TableColumn<Mail>[] => [
  { title: 'Subject', flex: 3, cell: ({ subject }) => subject },
  { title: 'To', flex: 3, cell: recipientOf },
  { title: 'When', flex: 1.5, cell: timeOf },
  { title: 'Status', flex: 1.5, cell: (mail) => <Status mail={mail} /> },
  { title: 'Why not sent', flex: 3, cell: troubleOf, ink: troubleInk },
  { title: 'Action', cell: (mail) => <Retry mail={mail} hasServer={hasServer} /> },
];
