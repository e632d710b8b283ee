import { settlementInput, toCents, type Assignment, type Balance } from '@lotkeeper/core';
import { useWatch } from 'react-hook-form';
import { useAssignment } from '@/api/assignments';
import { settle, useFreshBalance } from '@/api/ledger';
import { Button } from '@/components/ui/Button';
import { CreditPreview } from '@/components/finance/CreditPreview';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/useMember';
import { useRetrySafe } from '@/hooks/useRetrySafe';
import { useServerForm } from '@/hooks/useServerForm';
import { showToast } from '@/store/overlays';
import type { ScreenOf } from '../../routes';

const TITLE = 'Settle';
const typedPaymentInput = settlementInput.pick({ amount: true, reference: true });

interface SettleFormProps {
  balance: Balance;
  /** The stay that the payment was opened from. Its space is paid first. */
  stay: Assignment | undefined;
  onDone: () => void;
}

function SettleForm({ balance: { dealerId, displayName, outstanding }, stay, onDone }: SettleFormProps) {
  const money = useMoney();
  const retrySafe = useRetrySafe();
  const form = useServerForm({
    schema: typedPaymentInput,
    defaultValues: { amount: outstanding, reference: '' },
    send: (payment) => retrySafe((id) => settle({ id, dealerId, spaceId: stay?.spaceId, ...payment })),
    onDone(payment) {
      showToast(`Payment recorded. ${displayName} owes ${money(payment.outstanding)}`);
      onDone();
    },
  });
  const typed = useWatch({ control: form.control, name: 'amount' });
  const amount = typedPaymentInput.shape.amount.safeParse(typed).data;
  const onlyThisStay = stay && toCents(stay.due) > 0 && stay.due !== outstanding;

  return (
    <FormScreen form={form} title={TITLE} subtitle={displayName}>
      <TextField form={form} name="amount" kind="amount" label="Amount received" selectTextOnFocus />
      {onlyThisStay && (
        <Button
          variant="outlined"
          label={`Only ${stay.spaceLabel}: ${money(stay.due)}`}
          onPress={() => form.setValue('amount', stay.due, { shouldDirty: true, shouldValidate: true })}
        />
      )}
      <TextField form={form} name="reference" label="Reference (optional)" hint="A cheque or transfer number" last />
      <CreditPreview
        owedLabel="Outstanding balance"
        owed={outstanding}
        creditLabel="This payment"
        typed={typed}
        refusal={form.refusal}
      />
      <Text ink="secondary">
        It pays {stay ? `${stay.spaceLabel} first, then ` : ''}the oldest fees{stay ? '' : ' first'}. A parked
        car&apos;s clock keeps running.
      </Text>
      <SaveButton form={form} label={amount ? `Record payment of ${money(amount)}` : 'Record payment'} />
    </FormScreen>
  );
}

export function Settle({ navigation, route }: ScreenOf<'Settle'>) {
  const { dealerId, assignmentId = null } = route.params;
  const stay = useAssignment(assignmentId).data;
  return (
    <LoadedScreen title={TITLE} source={useFreshBalance(dealerId)}>
      {(balance) => <SettleForm balance={balance} stay={stay} onDone={navigation.goBack} />}
    </LoadedScreen>
  );
}
