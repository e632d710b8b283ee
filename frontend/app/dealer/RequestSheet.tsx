import { LIMITS, spaceRequestInput, type Lot, type Space } from '@lotkeeper/core';
import { requestSpace } from '../../src/api/requests';
import { SaveButton } from '../../src/components/form/SaveButton';
import { SheetTextInput } from '../../src/components/form/SheetTextInput';
import { TermsCard } from '../../src/components/form/TermsFields';
import { TextField } from '../../src/components/form/TextField';
import { Sheet } from '../../src/components/Sheet';
import { Text } from '../../src/components/Text';
import { useServerForm } from '../../src/hooks/useServerForm';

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
