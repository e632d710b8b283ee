import { dateInput, settlementInput, toCents, toDecimal, type Balance, type Cents } from '@lotkeeper/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { useAssignment } from '@/api/assignments';
import { addEntry, settle, useFreshBalance } from '@/api/ledger';
import { useLastStatementUnpaid } from '@/api/statements';
import { BalancePreview, typedCents } from '@/components/finance/BalancePreview';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { Text } from '@/components/ui/Text';
import { useHeldWhile } from '@/hooks/useHeldWhile';
import { useMoney } from '@/hooks/useMember';
import { useServerForm } from '@/hooks/useServerForm';
import { useToday } from '@/hooks/useToday';
import type { ScreenOf } from '../../routes';

const TITLE = 'Settle';
const typedPaymentInput = settlementInput.pick({ amount: true, reference: true }).extend({ date: dateInput });

interface SettleFormProps {
  balance: Balance;
  /** The stay that the payment was opened from. It is paid first. */
  assignmentId: string | undefined;
  onDone: () => void;
}

function SettleForm({ balance: { dealerId, displayName, outstanding }, assignmentId, onDone }: SettleFormProps) {
  const money = useMoney();
  const stay = useAssignment(assignmentId ?? null).data;
  const statement = useLastStatementUnpaid(dealerId);
  // The amount for which the offer of a credit was taken, so that a later slip of the finger is refused again.
  const [acceptedCents, setAcceptedCents] = useState<Cents>();

  const form = useServerForm({
    schema: typedPaymentInput,
    defaultValues: { amount: toCents(outstanding) > 0 ? outstanding : '', reference: '', date: useToday() },
    send,
    what: 'The payment',
    success: (outcome) => outcome,
    onDone,
  });
  const owedCents = useHeldWhile(form.busy, toCents(outstanding));
  const cents = typedCents(useWatch({ control: form.control, name: 'amount' }));
  const overCents = Math.max(0, cents - owedCents);
  const excessCents = cents === acceptedCents ? overCents : 0;
  const paidCents = cents - excessCents;

  async function send(typed: z.output<typeof typedPaymentInput>, { id }: { id: string }): Promise<string> {
    if (excessCents > 0 && paidCents === 0) {
      await addEntry('/credits', { ...typed, dealerId, reference: typed.reference ?? 'Paid ahead' });
      return `A credit of ${money(cents)} is recorded for ${displayName}`;
    }
    const split = excessCents > 0 && { amount: toDecimal(paidCents), excess: toDecimal(excessCents) };
    const after = await settle({ id, dealerId, assignmentId, ...typed, ...split });
    const stands =
      toCents(after.credit) > 0 ? `has a credit of ${money(after.credit)}` : `owes ${money(after.outstanding)}`;
    return `Payment recorded. ${displayName} ${stands}`;
  }

  const parts = [
    ...(stay ? [{ name: `Only ${stay.spaceLabel}`, cents: toCents(stay.due) }] : []),
    ...(statement ? [{ name: `Statement ${statement.number}`, cents: toCents(statement.unpaid) }] : []),
  ].filter((part) => part.cents > 0 && part.cents < owedCents);
  const offers = parts.length > 0 ? [...parts, { name: 'Whole balance', cents: owedCents }] : [];
  const recorded = [
    paidCents > 0 && `payment of ${money(paidCents)}`,
    excessCents > 0 && `credit of ${money(excessCents)}`,
  ].filter(Boolean);

  return (
    <FormScreen form={form} title={TITLE} subtitle={displayName}>
      <TextField form={form} name="amount" kind="amount" label="Amount received" selectTextOnFocus />
      {overCents > excessCents ? (
        <Button
          variant="outlined"
          label={`Keep ${owedCents > 0 ? 'the other ' : ''}${money(overCents)} as credit`}
          onPress={() => {
            setAcceptedCents(cents);
            form.clearErrors('amount');
          }}
        />
      ) : (
        overCents === 0 &&
        offers.map((offer) => (
          <Button
            key={offer.name}
            variant="outlined"
            icon={offer.cents === cents ? 'checkmark-circle' : undefined}
            label={`${offer.name}: ${money(offer.cents)}`}
            onPress={() => form.setValue('amount', toDecimal(offer.cents), { shouldDirty: true, shouldValidate: true })}
          />
        ))
      )}
      <DateField form={form} name="date" label="Date received" />
      <TextField form={form} name="reference" label="Reference (optional)" hint="A cheque or transfer number" last />
      <BalancePreview
        beforeCents={owedCents}
        changeLabel="This payment"
        changeCents={-cents}
        mostCents={owedCents + excessCents}
        creditLabel="Kept as credit"
      />
      <Text ink="secondary">
        It pays {stay ? `${stay.spaceLabel} first, then the oldest fees` : 'the oldest fees first'}. A parked car&apos;s
        clock keeps running.
      </Text>
      <SaveButton form={form} label={`Record ${recorded.join(' and ') || 'payment'}`} />
    </FormScreen>
  );
}

export function Settle({ navigation, route }: ScreenOf<'Settle'>) {
  const { dealerId, assignmentId } = route.params;
  return (
    <LoadedScreen title={TITLE} source={useFreshBalance(dealerId)}>
      {(balance) => <SettleForm balance={balance} assignmentId={assignmentId} onDone={navigation.goBack} />}
    </LoadedScreen>
  );
}
