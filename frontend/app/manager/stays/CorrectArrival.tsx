import { arrivalInput, arrivalProblem } from '@lotkeeper/core';
import { useWatch } from 'react-hook-form';
import { correctArrival } from '@/api/assignments';
import { FeePreview } from '@/components/fee/FeePreview';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { useLiveFee } from '@/hooks/useLiveFee';
import { useServerForm } from '@/hooks/useServerForm';
import { serverNow } from '@/services/serverClock';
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
