import { LIMITS, spaceRequestInput, type Lot, type Space } from '@lotkeeper/core';
import { requestSpace } from '@/api/requests';
import { SaveButton } from '@/components/form/SaveButton';
import { SheetTextInput } from '@/components/form/SheetTextInput';
import { TermsCard } from '@/components/lots/TermsFields';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useServerForm } from '@/hooks/useServerForm';

interface RequestSheetProps {
  space: Space;
  lot: Lot;
  onSent: () => void;
  onClose: () => void;
}

export function RequestSheet({ space, lot, onSent, onClose }: RequestSheetProps) {
  const form = useServerForm({
    schema: spaceRequestInput,
    defaultValues: { spaceId: space.id, note: '' },
    send: requestSpace,
    onDone: onSent,
  });
  return (
    <Sheet title={`Request ${space.label}`} onClose={onClose}>
      <TermsCard terms={lot.terms} title="Terms" />
      <Text variant="strong">The clock starts when a manager approves, with or without a car in the space.</Text>
      <TextField
        form={form}
        name="note"
        label="Note (optional)"
        hint={`Up to ${LIMITS.noteLength} characters`}
        Control={SheetTextInput}
        last
      />
      <SaveButton form={form} label="Send request" />
    </Sheet>
  );
}
