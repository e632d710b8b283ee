import { MAIL_STATUSES, type MailStatus } from '@lotkeeper/core';
import { useState } from 'react';
import { sendTestMail, useMailHealth, useMails } from '@/api/mails';
import { MailOutcome } from '@/components/mail/MailOutcome';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { TableScreen } from '@/components/ui/Table';
import { useAction } from '@/hooks/useAction';
import { MAIL_MARKINGS, MailCard, mailColumns } from './MailParts';
import { MailSetup } from './MailSetup';

const FILTERS = [
  { value: undefined, label: 'All' },
  ...MAIL_STATUSES.map((value) => ({ value, label: MAIL_MARKINGS[value].label })),
];

export function Mails() {
  const [status, setStatus] = useState<MailStatus>();
  const mails = useMails(status);
  const hasServer = useMailHealth().data?.hasServer ?? false;
  const test = useAction(sendTestMail, undefined, { what: 'The test mail' });
  return (
    <TableScreen
      title="Mail"
      subtitle="What became of each one"
      accessory={<Button writes variant="text" label="Send a test" busy={test.busy} onPress={() => test.run()} />}
      source={mails}
      items={mails.data?.items}
      keyOf={({ id }) => id}
      columns={mailColumns(hasServer)}
      card={(mail) => <MailCard mail={mail} hasServer={hasServer} />}
      rowTestID="mail-row"
      empty={
        <EmptyState
          icon="mail-outline"
          title={status ? 'No such mail' : 'No mail yet'}
          hint={
            status ? 'Choose All to see the rest.' : 'Fee notices, receipts and statements show up here as they go.'
          }
        />
      }
    >
      {test.result && <MailOutcome id={test.result.id} />}
      <MailSetup />
      <Chips label="Status" options={FILTERS} value={status} onChange={setStatus} />
    </TableScreen>
  );
}
