import { toCents, type Effect } from '@lotkeeper/core';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { SaveButton, type SavingForm } from '@/components/form/SaveButton';
import { TextField, type FormHandle } from '@/components/form/TextField';
import { ClockNotice } from '@/components/site/ClockNotice';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/useMember';
import type { Preview } from '@/hooks/usePreview';
import { hasCode, isServerFault } from '@/api/client';
import { CheckRow } from './CheckRow';
import { EffectCard } from './EffectCard';
import { StayInTheWay } from './StayInTheWay';

interface CorrectionEndProps<Typed extends FieldValues, Clean> {
  form: FormHandle<Typed, Clean> & SavingForm;
  preview: Preview<{ effect: Effect }>;
  label: string;
  feeLabel?: string;
  reasonHint?: string;
  danger?: boolean;
}

export const PRIVATE_REASON = 'Only staff see it. Dealers read “Entered for the wrong dealer”';

function OldBillOffer({
  effect,
  checked,
  onChange,
}: {
  effect: Effect;
  checked: boolean;
  onChange: (on: boolean) => void;
}) {
  const money = useMoney();
  const wronglyBilled = effect.balances.filter(({ oldBillDifference }) => toCents(oldBillDifference) !== 0);
  if (wronglyBilled.length === 0) return null;
  return (
    <Card edge="amber" title="The bill from before you moved in was wrong">
      {wronglyBilled.map(({ dealerId, dealerName, oldBillDifference }) => {
        const cents = toCents(oldBillDifference);
        return (
          <Text
            key={dealerId}
          >{`${dealerName} was billed ${money(Math.abs(cents))} too ${cents > 0 ? 'little' : 'much'}.`}</Text>
        );
      })}
      <CheckRow title="Add the difference as an opening charge or credit" checked={checked} onChange={onChange} />
    </Card>
  );
}

/** The end of every correction's form: what it would do to the money, the reason, and the button. */
export function CorrectionEnd<Typed extends FieldValues, Clean>(props: CorrectionEndProps<Typed, Clean>) {
  const { form, preview, feeLabel, reasonHint = 'The dealer sees it in the history', ...button } = props;
  const { field: adjust } = useController({ control: form.control, name: 'adjustOldBill' as Path<Typed> });
  const { error, ready } = preview;
  const effect = error ? undefined : preview.data?.effect;
  const problem = form.problem === error?.message ? undefined : form.problem;
  return (
    <>
      <Callout text={error?.message} testID="preview-problem" />
      <StayInTheWay refusal={error} />
      {(hasCode(error, 'offline') || isServerFault(error)) && (
        <Button variant="outlined" label="Try again" onPress={() => void preview.refetch()} />
      )}
      {effect && <EffectCard effect={effect} feeLabel={feeLabel} />}
      {effect && <OldBillOffer effect={effect} checked={!!adjust.value} onChange={adjust.onChange} />}
      <TextField form={form} name={'reason' as Path<Typed>} label="Reason" hint={reasonHint} last={ready} />
      <ClockNotice charging />
      <SaveButton form={{ ...form, problem }} disabled={!ready} {...button} />
    </>
  );
}
