import { correctionInput, type AssignmentDetail, type Correction } from '@lotkeeper/core';
import { correctAssignment, useFreeSpaces } from '@/api/corrections';
import { FormScreen } from '@/components/form/FormScreen';
import { CorrectionEnd } from '@/components/stays/CorrectionEnd';
import { FreeSpaceField } from '@/components/stays/FreeSpaceField';
import { useCorrectionEnd, useEffectPreview } from '@/hooks/useCorrection';
import { useServerForm } from '@/hooks/useServerForm';
import { assignmentScreen, type AssignmentFormProps } from './assignmentScreen';

export function hasMoved({ events }: AssignmentDetail): boolean {
  const kinds = events.map(({ kind }) => kind);
  return kinds.lastIndexOf('moved') > kinds.lastIndexOf('space_corrected');
}

function SpaceForm({ assignment, header }: AssignmentFormProps) {
  const { id, spaceId } = assignment;
  const moved = hasMoved(assignment);
  const send = (correction: Correction) => correctAssignment(id, { ...correction, expected: { spaceId } });
  const form = useServerForm({
    schema: correctionInput,
    defaultValues: { spaceId: '', reason: '', adjustOldBill: false },
    send,
    ...useCorrectionEnd('The space is corrected'),
  });
  const preview = useEffectPreview(form, correctionInput, send);
  return (
    <FormScreen form={form} {...header}>
      <FreeSpaceField
        form={form}
        name="spaceId"
        label="Where it was all along"
        hint={`Only spaces that were free for the whole stay are offered${moved ? '. Its moves will no longer count' : ''}`}
        spaces={useFreeSpaces(id, 'arrival').data?.items}
        isFree={(space) => moved || space.id !== spaceId}
      />
      <CorrectionEnd form={form} preview={preview} label="Correct the space" />
    </FormScreen>
  );
}

export const CorrectSpace = assignmentScreen('Wrong space', SpaceForm);
