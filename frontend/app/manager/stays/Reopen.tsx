import { reopenInput } from '@lotkeeper/core';
import type * as z from 'zod';
import { reopenAssignment, useFreeSpaces } from '@/api/corrections';
import { FormScreen } from '@/components/form/FormScreen';
import { CorrectionEnd } from '@/components/stays/CorrectionEnd';
import { FreeSpaceField } from '@/components/stays/FreeSpaceField';
import { Text } from '@/components/ui/Text';
import { useCorrectionEnd, useEffectPreview } from '@/hooks/useCorrection';
import { useServerForm } from '@/hooks/useServerForm';
import { assignmentScreen, type AssignmentFormProps } from './assignmentScreen';

function ReopenForm({ assignment: { id, spaceId, spaceLabel }, header }: AssignmentFormProps) {
  const spaces = useFreeSpaces(id, 'departure').data?.items;
  const send = (input: z.output<typeof reopenInput>) => reopenAssignment(id, input);
  const form = useServerForm({
    schema: reopenInput,
    defaultValues: { spaceId, reason: '', adjustOldBill: false },
    send,
    ...useCorrectionEnd('The stay is running again'),
  });
  const preview = useEffectPreview(form, reopenInput, send);
  return (
    <FormScreen form={form} {...header}>
      <Text ink="secondary">
        The clock runs on from the first arrival, the charge is taken back, and the vehicle is on the lot again.
      </Text>
      <FreeSpaceField
        form={form}
        name="spaceId"
        label="Where it is now"
        hint={`It was in ${spaceLabel}. Only spaces that have been free ever since are offered`}
        spaces={spaces}
        isFree={() => true}
      />
      <CorrectionEnd form={form} preview={preview} label="Reopen the stay" />
    </FormScreen>
  );
}

export const Reopen = assignmentScreen('Reopen', ReopenForm);
