import { voidInput } from '@lotkeeper/core';
import type * as z from 'zod';
import { voidAssignment } from '@/api/corrections';
import { FormScreen } from '@/components/form/FormScreen';
import { CorrectionEnd } from '@/components/stays/CorrectionEnd';
import { Text } from '@/components/ui/Text';
import { useCorrectionEnd, useEffectPreview } from '@/hooks/useCorrection';
import { useServerForm } from '@/hooks/useServerForm';
import { assignmentScreen, type AssignmentFormProps } from './assignmentScreen';

function VoidForm({ assignment: { id, spaceLabel, endedAt }, header }: AssignmentFormProps) {
  const send = (input: z.output<typeof voidInput>) => voidAssignment(id, input);
  const form = useServerForm({
    schema: voidInput,
    defaultValues: { reason: '', adjustOldBill: false },
    send,
    ...useCorrectionEnd('The stay is void'),
  });
  const preview = useEffectPreview(form, voidInput, send);
  return (
    <FormScreen form={form} {...header}>
      <Text ink="secondary">
        {endedAt ? '' : `This frees ${spaceLabel}. `}The stay will cost nothing and count nowhere, and what was paid for
        it stays on the dealer’s account. It can still be read, and entered again.
      </Text>
      <CorrectionEnd form={form} preview={preview} danger label="Void the stay" />
    </FormScreen>
  );
}

export const Void = assignmentScreen('It never happened', VoidForm);
