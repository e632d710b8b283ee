import { dateInput, otherEntryInput, refundInput, toDecimal, type Balance } from '@lotkeeper/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { addEntry, useFreshBalance } from '@/api/ledger';
import { balanceCents, BalancePreview, typedCents } from '@/components/finance/BalancePreview';
import { DateField } from '@/components/form/DateField';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { Chips } from '@/components/ui/Chips';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { useHeldWhile } from '@/hooks/useHeldWhile';
import { useMoney } from '@/hooks/useMember';
import { useServerForm } from '@/hooks/useServerForm';
import { useToday } from '@/hooks/useToday';
import type { ScreenOf } from '../../routes';

const KINDS = {
  Charge: { title: 'Add a charge', noun: 'charge', url: '/charges', sign: 1, hint: 'Such as a tow or a wash' },
  Credit: { title: 'Give a credit', noun: 'credit', url: '/credits', sign: -1, hint: 'Such as a write-off' },
  Refund: { title: 'Refund', noun: 'refund', url: '/refunds', sign: 1, hint: 'A cheque or transfer number' },
} as const;

const AGES = [
  { value: false, label: 'New' },
  { value: true, label: 'Opening balance' },
];

const typedRefundInput = refundInput.omit({ dealerId: true }).extend({ date: dateInput });
const typedOtherInput = typedRefundInput.extend({ reference: otherEntryInput.shape.reference });
type TypedInput = z.ZodType<z.output<typeof typedRefundInput>, z.input<typeof typedRefundInput>>;

interface OtherEntryFormProps {
  kind: (typeof KINDS)[keyof typeof KINDS];
  balance: Balance;
  onDone: () => void;
}

function OtherEntryForm({ kind: { title, noun, url, sign, hint }, balance, onDone }: OtherEntryFormProps) {
  const { dealerId, displayName } = balance;
  const money = useMoney();
  const isRefund = noun === 'refund';
  const schema: TypedInput = isRefund ? typedRefundInput : typedOtherInput;
  const [opening, setOpening] = useState(false);
  const nowCents = balanceCents(balance);

  const form = useServerForm({
    schema,
    defaultValues: { amount: isRefund && nowCents < 0 ? toDecimal(-nowCents) : '', reference: '', date: useToday() },
    send: (typed) => addEntry(url, { ...typed, dealerId, opening: opening || undefined }),
    what: `The ${noun}`,
    success: ({ amount }) => `A ${noun} of ${money(amount)} is recorded for ${displayName}`,
    onDone,
  });
  const beforeCents = useHeldWhile(form.busy, nowCents);
  const cents = typedCents(useWatch({ control: form.control, name: 'amount' }));

  return (
    <FormScreen form={form} title={title} subtitle={displayName}>
      <TextField form={form} name="amount" kind="amount" label={isRefund ? 'Amount paid back' : 'Amount'} />
      <DateField form={form} name="date" label="Date" />
      <TextField
        form={form}
        name="reference"
        label={isRefund ? 'Reference (optional)' : 'What it is for'}
        hint={`${hint}. The dealer sees it`}
        last
      />
      {!isRefund && (
        <FieldFrame label="Counts as" hint="An opening balance stood when the lot moved in, and is no new income">
          <Chips label="Counts as" options={AGES} value={opening} onChange={setOpening} />
        </FieldFrame>
      )}
      <BalancePreview
        beforeCents={beforeCents}
        changeLabel={`This ${noun}`}
        changeCents={sign * cents}
        mostCents={isRefund ? Math.max(0, -beforeCents) : undefined}
      />
      <SaveButton form={form} label={cents > 0 ? `Record ${noun} of ${money(cents)}` : `Record ${noun}`} />
    </FormScreen>
  );
}

/** An entry that belongs to no stay. */
export function OtherEntry({ navigation, route }: ScreenOf<keyof typeof KINDS>) {
  const kind = KINDS[route.name];
  return (
    <LoadedScreen title={kind.title} source={useFreshBalance(route.params.dealerId)}>
      {(balance) => <OtherEntryForm kind={kind} balance={balance} onDone={navigation.goBack} />}
    </LoadedScreen>
  );
}
