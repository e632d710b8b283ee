import { monthInWords, organisationChangeInput, type Close } from '@lotkeeper/core';
import { useState } from 'react';
import { hasCode } from '@/api/client';
import { changeOrganisation } from '@/api/organisation';
import { closeMonth, type MonthsToClose } from '@/api/statements';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useMember, useMoney } from '@/hooks/useMember';
import { useServerForm } from '@/hooks/useServerForm';
import { counted } from '@/utils/wording';

const detailsAlone = organisationChangeInput.pick({ details: true });

interface CloseDialogProps {
  months: MonthsToClose;
  /** As they were read. */
  drafts: Close;
  send: boolean;
  onClosed: () => void;
  onCancel: () => void;
}

export function CloseDialog({ months, drafts, send, onClosed, onCancel }: CloseDialogProps) {
  const { member, organisation } = useMember();
  const money = useMoney();
  const [asksHowToPay] = useState(member.role === 'admin' && !organisation.details);
  const name = monthInWords(months.month);
  const mailed = send ? drafts.items.length - drafts.withoutAddress.length : 0;

  const form = useServerForm({
    schema: detailsAlone,
    defaultValues: { details: '' },
    async send({ details }) {
      if (details && details !== organisation.details) {
        await changeOrganisation({ details, expected: { details: organisation.details } });
      }
      return closeMonth(months, drafts, send);
    },
    what: `The close of ${name}`,
    success: ({ items }) => `${name} is closed, with ${counted(items.length, 'statement')}`,
    onDone: onClosed,
  });

  if (hasCode(form.refusal, 'state_changed')) {
    return (
      <Dialog title={`${name} is not closed`} onClose={onCancel}>
        <Text>Something changed after you read the drafts. Nothing was sent.</Text>
        <Button label="Read them again" onPress={onCancel} />
      </Dialog>
    );
  }
  return (
    <Dialog title={`Close ${name}?`} onClose={onCancel}>
      <Text>
        This makes {counted(drafts.items.length, 'statement')} for {money(drafts.total)}, and mails {mailed || 'none'}.
        From then on, nothing can be dated in {name}.
      </Text>
      {asksHowToPay && (
        <TextField
          form={form}
          name="details"
          multiline
          label="Your address and how to pay"
          hint="It is printed on every statement"
        />
      )}
      <SaveButton form={form} label={mailed > 0 ? `Close and send ${mailed}` : `Close ${name}`} />
      <Button variant="text" label="Cancel" onPress={onCancel} />
    </Dialog>
  );
}
