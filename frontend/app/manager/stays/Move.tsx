import { moveInput } from '@lotkeeper/core';
import { moveAssignment } from '@/api/assignments';
import { useLotMap } from '@/api/lots';
import { FeePreview } from '@/components/fee/FeePreview';
import { FormScreen } from '@/components/form/FormScreen';
import { FreeSpaceField } from '@/components/stays/FreeSpaceField';
import { SaveButton } from '@/components/form/SaveButton';
import { useServerForm } from '@/hooks/useServerForm';
import { assignmentScreen, type AssignmentFormProps } from './assignmentScreen';

function MoveForm({ assignment, header, navigation }: AssignmentFormProps) {
  const map = useLotMap(assignment.lotId);
  const form = useServerForm({
    schema: moveInput,
    defaultValues: { spaceId: '' },
    send: ({ spaceId }) => moveAssignment(assignment.id, spaceId),
    what: 'The move',
    onDone: ({ spaceId }) => navigation.popTo('Space', { id: spaceId }),
  });
  return (
    <FormScreen form={form} {...header}>
      <FreeSpaceField form={form} name="spaceId" label="Move to" spaces={map.data?.spaces} />
      <FeePreview
        title="The clock and the fee go with the car"
        terms={assignment.terms}
        startedAt={assignment.startedAt}
      />
      <SaveButton form={form} label="Move" />
    </FormScreen>
  );
}

export const Move = assignmentScreen('Move', MoveForm);
