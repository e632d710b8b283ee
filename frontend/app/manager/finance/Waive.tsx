import { toCents, toDecimal, waivableCents, waiverInput } from '@lotkeeper/core';
import { useWatch } from 'react-hook-form';
import { waive } from '@/api/ledger';
import { BalancePreview, typedCents } from '@/components/finance/BalancePreview';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useHeldWhile } from '@/hooks/useHeldWhile';
import { useMoney } from '@/hooks/useMember';
import { useServerForm } from '@/hooks/useServerForm';
import { assignmentScreen, type AssignmentFormProps } from '../stays/assignmentScreen';

const typedWaiverInput = waiverInput.omit({ id: true });

function WaiveForm({ assignment, header, navigation }: AssignmentFormProps) {
  const money = useMoney();
  const form = useServerForm({
    schema: typedWaiverInput,
    defaultValues: { amount: '', reason: '' },
    send: (waiver, { id }) => waive(assignment.id, { id, ...waiver }),
    what: 'The waiver',
    success: ({ amount }) => `${money(amount)} is waived on ${assignment.spaceLabel}`,
    onDone: navigation.goBack,
  });
  const { fee, waived, billedBefore, paid, due } = useHeldWhile(form.busy, assignment);
  const mostCents = waivableCents(toCents(fee.amount), toCents(waived), toCents(billedBefore));
  const cents = typedCents(useWatch({ control: form.control, name: 'amount' }));

  return (
    <FormScreen form={form} {...header}>
      <TextField form={form} name="amount" kind="amount" label="Amount to waive" />
      {mostCents > 0 && (
        <Button
          variant="outlined"
          label={`All of it: ${money(mostCents)}`}
          onPress={() => form.setValue('amount', toDecimal(mostCents), { shouldDirty: true, shouldValidate: true })}
        />
      )}
      <TextField form={form} name="reason" label="Reason" hint="The dealer sees it beside the fee" last />
      <BalancePreview
        owedLabel="Due on this stay"
        beforeCents={toCents(due)}
        changeLabel="This waiver"
        changeCents={-cents}
        mostCents={mostCents}
        creditLabel="Back to the account"
      />
      {toCents(paid) > 0 && (
        <Text ink="secondary">
          {money(paid)} of this fee is paid. What you waive of that pays the dealer&apos;s other fees, or becomes
          credit.
        </Text>
      )}
      <SaveButton form={form} label="Waive" />
    </FormScreen>
  );
}

export const Waive = assignmentScreen('Waive part of the fee', WaiveForm);
