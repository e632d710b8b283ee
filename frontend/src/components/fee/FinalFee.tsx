import { toCents, type Assignment } from '@lotkeeper/core';
import { useState } from 'react';
import { useMoney } from '../../hooks/useMember';
import { duration, nearDayAndTime } from '../../utils/formatTime';
import { counted } from '../../utils/wording';
import { Callout } from '../Callout';
import { Card, Line, Rule } from '../Card';
import { Hero } from '../Hero';
import { LiveText } from '../LiveText';

/** The server's quote for ending an assignment. If a new quote differs, it says so before anything is posted. */
export function FinalFee({ quote, leavingNow }: { quote: Assignment; leavingNow: boolean }) {
  const money = useMoney();
  const { fee, paid, waived, due, dealerName } = quote;
  const [firstQuoted] = useState(fee.amount);
  const next = leavingNow ? fee.next : null;

  return (
    <>
      {firstQuoted !== fee.amount && (
        <Callout
          tone="amber"
          text={`The fee has changed from ${money(firstQuoted)} to ${money(fee.amount)}. Nothing was charged. Confirm the new amount to go on.`}
        />
      )}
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
        {toCents(paid) > 0 && <Line ink="green" label="Paid" value={`−${money(paid)}`} />}
        {toCents(waived) > 0 && <Line ink="green" label="Waived" value={`−${money(waived)}`} />}
        <Rule />
        <Line strong label={`Due from ${dealerName}`} value={money(due)} />
      </Card>
    </>
  );
}
