import { dueCents, feeAt, stayOf, toCents, toInstant, type Decimal, type Terms } from '@lotkeeper/core';
import { useMoney } from '@/hooks/useMember';
import { useTick } from '@/hooks/useTick';
import { duration, nearDayAndTime } from '@/utils/formatTime';
import { PHASE_MARKINGS } from '@/utils/wording';
import { Card, Line } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface FeePreviewProps {
  title: string;
  terms: Terms;
  /** Undefined for a car that arrives now. */
  startedAt: string | undefined;
  billedBefore?: Decimal;
}

/** The fee that an arrival would lead to, before it is saved. */
export function FeePreview({ title, terms, startedAt, billedBefore }: FeePreviewProps) {
  const money = useMoney();
  const { phase, elapsed, amount, due, next } = useTick((nowMs) => {
    const fee = feeAt(stayOf({ terms, startedAt: startedAt ?? toInstant(nowMs), endedAt: null }), nowMs);
    return {
      phase: fee.phase,
      elapsed: duration(fee.elapsedMs),
      amount: money(fee.amountCents),
      due: billedBefore && money(dueCents(fee.amountCents, toCents(billedBefore))),
      next: fee.next && `Becomes ${money(fee.next.amountCents)} after ${nearDayAndTime(fee.next.afterMs, nowMs)}`,
    };
  });
  const { tone, label } = PHASE_MARKINGS[phase];
  return (
    <Card title={title} edge={tone}>
      <Line label={`Time on lot (${label.toLowerCase()})`} value={elapsed} />
      <Line strong label="Fee now" value={amount} testID="fee-preview" />
      {billedBefore && <Line ink="green" label="Billed before" value={`−${money(billedBefore)}`} />}
      {!!due && <Line strong label="Still to bill" value={due} testID="due-preview" />}
      {next && <Text ink="secondary">{next}</Text>}
    </Card>
  );
}
