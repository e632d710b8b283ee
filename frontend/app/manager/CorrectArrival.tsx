import { arrivalInput, arrivalProblem } from '@lotkeeper/core';
import { useWatch } from 'react-hook-form';
import { correctArrival } from '../../src/api/assignments';
import { FeePreview } from '../../src/components/fee/FeePreview';
import { DateTimeField } from '../../src/components/form/DateTimeField';
import { FormScreen } from '../../src/components/form/FormScreen';
import { SaveButton } from '../../src/components/form/SaveButton';
import { TextField } from '../../src/components/form/TextField';
import { useLiveFee } from '../../src/hooks/useLiveFee';
import { useServerForm } from '../../src/hooks/useServerForm';
import { serverNow } from '../../src/services/serverClock';
import { assignmentScreen, type AssignmentFormProps } from './assignmentScreen';

function ArrivalForm({ assignment, header, navigation }: AssignmentFormProps) {
  const { amountCents } = useLiveFee(assignment);
  const form = useServerForm({
    schema: arrivalInput,
    defaultValues: { startedAt: assignment.startedAt, reason: '' },
    send: (correction) => correctArrival(assignment.id, correction),
    onDone: navigation.goBack,
  });
  const startedAt = useWatch({ control: form.control, name: 'startedAt' });
  const timeProblem = arrivalProblem(Date.parse(startedAt), serverNow()) ?? undefined;

  return (
    <FormScreen form={form} {...header}>
      <DateTimeField form={form} name="startedAt" label="Arrival date and time" error={timeProblem} />
      {startedAt !== '' && !timeProblem && (
        <FeePreview
          title="With this arrival"
          terms={assignment.terms}
          startedAt={startedAt}
          currentCents={amountCents}
        />
      )}
      <TextField form={form} name="reason" label="Reason" hint="The dealer sees it in the history" last />
      <SaveButton form={form} label="Correct the arrival" />
    </FormScreen>
  );
}

export const CorrectArrival = assignmentScreen('Correct the arrival', ArrivalForm);
