import { correctionInput, sameTerms, type Assignment } from '@lotkeeper/core';
import { correctAssignment } from '@/api/corrections';
import { DealerField } from '@/components/dealers/DealerField';
import { FormScreen } from '@/components/form/FormScreen';
import { TermsCard } from '@/components/lots/TermsFields';
import { CorrectionEnd, PRIVATE_REASON } from '@/components/stays/CorrectionEnd';
import { Text } from '@/components/ui/Text';
import { useCorrectionEnd, useEffectPreview } from '@/hooks/useCorrection';
import { useServerForm } from '@/hooks/useServerForm';
import { assignmentScreen, type AssignmentFormProps } from './assignmentScreen';

function DealerForm({ assignment: { id, dealerId, dealerName, terms }, header }: AssignmentFormProps) {
  const form = useServerForm({
    schema: correctionInput,
    defaultValues: { dealerId: '', reason: '', adjustOldBill: false },
    send: (correction): Promise<Assignment> =>
      correctAssignment(id, { ...correction, expectedFee: preview.data?.fee.amount }),
    ...useCorrectionEnd('The dealer is corrected'),
  });
  const preview = useEffectPreview(form, correctionInput, (correction) => correctAssignment(id, correction));
  return (
    <FormScreen form={form} {...header}>
      <Text ink="secondary">
        {`The right dealer takes over the car and its clock. Payments stay with ${dealerName}, and waivers end.`}
      </Text>
      <DealerField form={form} name="dealerId" label="Right dealer" exceptId={dealerId} />
      {preview.data && !sameTerms(preview.data.terms, terms) && (
        <TermsCard terms={preview.data.terms} title="The terms change too" />
      )}
      <CorrectionEnd form={form} preview={preview} reasonHint={PRIVATE_REASON} label="Correct the dealer" />
    </FormScreen>
  );
}

export const CorrectDealer = assignmentScreen('Wrong dealer', DealerForm);
