import { FormScreen } from '@/components/form/FormScreen';
import { TermsFields } from '@/components/lots/TermsFields';
import { CorrectionEnd } from '@/components/stays/CorrectionEnd';
import { useFieldCorrection } from '@/hooks/useCorrection';
import { assignmentScreen, type AssignmentFormProps } from '../../manager/stays/assignmentScreen';

function TermsForm({ assignment, header }: AssignmentFormProps) {
  const { form, preview } = useFieldCorrection(assignment, ['terms'], 'The terms are corrected');
  return (
    <FormScreen form={form} {...header}>
      <TermsFields form={{ control: form.control, submit: () => form.setFocus('reason') }} />
      <CorrectionEnd form={form} preview={preview} label="Correct the terms" />
    </FormScreen>
  );
}

export const CorrectTerms = assignmentScreen('Wrong terms', TermsForm);
