import { settlementInput, toCents, type Decimal } from '@lotkeeper/core';
import { hasCode } from '@/api/client';
import { useMoney } from '@/hooks/useMember';
import { Card, Line, Rule } from '@/components/ui/Card';

interface CreditPreviewProps {
  owedLabel: string;
  owed: Decimal;
  creditLabel: string;
  typed: string;
  refusal: Error | null;
}

/** What a payment or a waiver leaves owing, read from the amount as it is typed. */
export function CreditPreview({ owedLabel, owed, creditLabel, typed, refusal }: CreditPreviewProps) {
  const money = useMoney();
  // After a lost reply, what is owed may already have this amount taken off.
  if (hasCode(refusal, 'offline')) return null;
  const credit = settlementInput.shape.amount.safeParse(typed).data;
  const leftCents = toCents(owed) - (credit ? toCents(credit) : 0);
  return (
    <Card testID="credit-preview">
      <Line label={owedLabel} value={money(owed)} />
      {credit && <Line ink="green" label={creditLabel} value={`−${money(credit)}`} />}
      <Rule />
      {leftCents < 0 ? (
        <Line strong ink="red" label="Too much by" value={money(-leftCents)} />
      ) : (
        <Line strong label="Left to pay" value={money(leftCents)} />
      )}
    </Card>
  );
}
