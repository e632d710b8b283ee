import { correctionInput } from '@lotkeeper/core';
import { correctAssignment } from '@/api/corrections';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { CarDetailFields } from '@/components/stays/CarDetailFields';
import { useCorrectionEnd } from '@/hooks/useCorrection';
import { useEditForm } from '@/hooks/useEditForm';
import { assignmentScreen, type AssignmentFormProps } from './assignmentScreen';

function DetailsForm({ assignment: { id, stockNumber, description }, header }: AssignmentFormProps) {
  const form = useEditForm({
    schema: correctionInput,
    current: { stockNumber, description },
    send: (changes) => correctAssignment(id, changes),
    ...useCorrectionEnd('The details are saved'),
  });
  return (
    <FormScreen form={form} {...header}>
      <CarDetailFields form={form} />
      <SaveButton form={form} label="Save" />
    </FormScreen>
  );
}

export const CarDetails = assignmentScreen('Car details', DetailsForm);
