import { FormScreen } from '@/components/form/FormScreen';
import { BilledThroughField } from '@/components/stays/BilledThroughField';
import { CorrectionEnd } from '@/components/stays/CorrectionEnd';
import { useFieldCorrection } from '@/hooks/useCorrection';
import { assignmentScreen, type AssignmentFormProps } from './assignmentScreen';

function BilledForm({ assignment, header }: AssignmentFormProps) {
  const { form, preview } = useFieldCorrection(assignment, ['billedThrough'], 'The billed days are corrected');
  return (
    <FormScreen form={form} {...header}>
      <BilledThroughField form={form} name="billedThrough" />
      <CorrectionEnd form={form} preview={preview} label="Correct the billed days" />
    </FormScreen>
  );
}

export const CorrectBilled = assignmentScreen('Days billed before', BilledForm);
