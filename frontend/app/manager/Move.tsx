import { moveInput } from '@lotkeeper/core';
import { moveAssignment } from '../../src/api/assignments';
import { useLotMap } from '../../src/api/lots';
import { FeePreview } from '../../src/components/fee/FeePreview';
import { FormScreen } from '../../src/components/form/FormScreen';
import { FreeSpaceField } from '../../src/components/form/FreeSpaceField';
import { SaveButton } from '../../src/components/form/SaveButton';
import { useServerForm } from '../../src/hooks/useServerForm';
import { assignmentScreen, type AssignmentFormProps } from './assignmentScreen';

function MoveForm({ assignment, header, navigation }: AssignmentFormProps) {
  const map = useLotMap(assignment.lotId);
  const form = useServerForm({
    schema: moveInput,
    defaultValues: { spaceId: '' },
    send: ({ spaceId }) => moveAssignment(assignment.id, spaceId),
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
