import { waiverInput } from '@lotkeeper/core';
import { useWatch } from 'react-hook-form';
import { waive } from '@/api/ledger';
import { CreditPreview } from '@/components/finance/CreditPreview';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { useRetrySafe } from '@/hooks/useRetrySafe';
import { useServerForm } from '@/hooks/useServerForm';
import { assignmentScreen, type AssignmentFormProps } from '../stays/assignmentScreen';

const typedWaiverInput = waiverInput.omit({ id: true });

function WaiveForm({ assignment, header, navigation }: AssignmentFormProps) {
  const retrySafe = useRetrySafe();
  const form = useServerForm({
    schema: typedWaiverInput,
    defaultValues: { amount: '', reason: '' },
    send: (waiver) => retrySafe((id) => waive(assignment.id, { id, ...waiver })),
    onDone: navigation.goBack,
  });
  const typed = useWatch({ control: form.control, name: 'amount' });
  return (
    <FormScreen form={form} {...header}>
      <TextField form={form} name="amount" kind="amount" label="Amount to waive" />
      <TextField form={form} name="reason" label="Reason" hint="The dealer sees it beside the fee" last />
      <CreditPreview
        owedLabel="Due on this stay"
        owed={assignment.due}
        creditLabel="This waiver"
        typed={typed}
        refusal={form.refusal}
      />
      <SaveButton form={form} label="Waive" />
    </FormScreen>
  );
}

export const Waive = assignmentScreen('Waive part of the fee', WaiveForm);
