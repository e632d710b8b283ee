import { dateInput, ENTRY_SIGNS, entryTitle, reversalInput, type Entry } from '@lotkeeper/core';
import { useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { reverseEntry } from '@/api/ledger';
import { useMoney } from '@/hooks/useMember';
import { useServerForm } from '@/hooks/useServerForm';
import { useToday } from '@/hooks/useToday';
import { wholeCents } from '@/utils/ledgerRows';
import { DateField } from '@/components/form/DateField';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

// A half-typed date is blank, which the API would take for none.
const typedReversalInput = reversalInput.extend({ date: dateInput.optional() });

export function ReverseDialog({ entry, onClose }: { entry: Entry; onClose: () => void }) {
  const amount = useMoney()(wholeCents(entry));
  const today = useToday();
  const name = entryTitle(entry).toLowerCase();
  const form = useServerForm({
    schema: typedReversalInput,
    defaultValues: { reason: '' },
    send: (reversal) => reverseEntry(entry.id, reversal),
    what: 'The reversal',
    success: `The ${name} of ${amount} is reversed`,
    onDone: onClose,
  });
  const dated = useWatch({ control: form.control, name: 'date' }) !== undefined;

  return (
    <Dialog title={`Reverse this ${name}?`} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Column>
          <Text>
            The balance of {entry.dealerName} goes {ENTRY_SIGNS[entry.kind] < 0 ? 'up' : 'down'} by {amount}. The entry
            stays in the history, and so does its reversal.
          </Text>
          <Chips
            label="Date of the reversal"
            options={[
              { value: false, label: 'A mistake' },
              { value: true, label: entry.kind === 'settlement' ? 'Bounced later' : 'Undone later' },
            ]}
            value={dated}
            onChange={(later) => form.setValue('date', later ? today : undefined)}
          />
          {dated && <DateField form={form} name="date" label="Date" min={entry.date} />}
          <TextField form={form} name="reason" label="Reason" hint="The dealer sees it" last />
          <SaveButton form={form} danger label={`Reverse ${amount}`} />
          <Button variant="text" label="Cancel" onPress={onClose} />
        </Column>
      </ScrollView>
    </Dialog>
  );
}
