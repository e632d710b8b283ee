import { toCents, type Decimal, type Released } from '@lotkeeper/core';
import { useState } from 'react';
import { hasCode } from '@/api/client';
import { useMember, useMoney } from '@/hooks/useMember';
import { duration, nearDayAndTime } from '@/utils/formatTime';
import { counted } from '@/utils/wording';
import { Callout } from '@/components/ui/Callout';
import { Card, Line, Rule } from '@/components/ui/Card';
import { SaveButton, type SavingForm } from '@/components/form/SaveButton';
import { Hero } from '@/components/ui/Hero';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { ClockNotice } from '@/components/site/ClockNotice';
import { EffectCard } from '@/components/stays/EffectCard';
import { Deductions, dueAt } from './Deductions';

interface FinalFeeProps {
  quote: Released;
  /** A newer quote is on its way, so this one cannot be confirmed. */
  requoting: boolean;
  /** What ends the assignment, as in "Release". */
  action: string;
  form: SavingForm & { refusal: Error | null };
}

/** The server's quote for ending an assignment, and the button that confirms it. A changed quote is said first. */
export function FinalFee({ quote, requoting, action, form }: FinalFeeProps) {
  const money = useMoney();
  const { fee, effect, dealerName, spaceLabel } = quote;
  const { staff } = useMember();
  const [quoted, setQuoted] = useState<{ now: Decimal; before?: Decimal }>({ now: fee.amount });
  if (quoted.now !== fee.amount) setQuoted({ now: fee.amount, before: quoted.now });
  const change =
    quoted.before &&
    `The fee has changed from ${money(quoted.before)} to ${money(fee.amount)}. Nothing was charged. Confirm the new amount to go on.`;
  const alreadySaid = hasCode(form.refusal, 'fee_changed') && (requoting || change);
  const { next } = fee;

  return (
    <>
      <Hero label="Final fee, from the server" amount={money(fee.amount)} amountTestID="final-fee">
        {next && (
          <LiveText
            ink="onBrand"
            at={(nowMs) =>
              nowMs > Date.parse(next.after)
                ? 'The fee has stepped since. You will be asked again before it is charged.'
                : `Holds until ${nearDayAndTime(Date.parse(next.after), nowMs)}, then ${money(next.amount)}`
            }
          />
        )}
      </Hero>
      <Card>
        <Line label="Time on lot" value={duration(fee.elapsedMs)} />
        <Line label={`${counted(fee.chargedDays, 'day')} at ${money(quote.terms.rate)}`} value={money(fee.amount)} />
        <Deductions assignment={quote} />
        <Rule />
        <Line strong label={`Due from ${dealerName}`} value={money(dueAt(toCents(fee.amount), quote))} />
      </Card>
      {effect && <EffectCard effect={effect} />}
      <Text ink="secondary">
        This frees {spaceLabel} and posts the fee.{staff ? '' : ' Only the lot’s staff can undo it.'}
      </Text>
      <Callout tone="amber" text={change} />
      <ClockNotice charging />
      <SaveButton
        form={alreadySaid ? { ...form, problem: undefined } : form}
        disabled={requoting}
        label={`${action} and charge ${money(fee.amount)}`}
      />
    </>
  );
}
