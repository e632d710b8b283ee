import type { Assignment } from '@lotkeeper/core';
import type { Remote } from '@/api/queries';
import { useLiveFee, useReplacedAmount } from '@/hooks/useLiveFee';
import { useMoney } from '@/hooks/useMember';
import { useTick } from '@/hooks/useTick';
import { answerForAssignments } from '@/utils/feeCheck';
import { countdown, nearDayAndTime } from '@/utils/formatTime';
import { Badge } from '@/components/ui/Badge';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { FeeCheckLine } from './FeeCheckLine';
import { stayMarking } from './stayMarking';

// No-break spaces keep "(in 21 h 59 min)" on one line.
const unbroken = (text: string) => text.replaceAll(' ', '\u00a0');

function NextStep({ afterMs, amount }: { afterMs: number; amount: string }) {
  const when = useTick(
    (nowMs) => `${nearDayAndTime(afterMs, nowMs)} ${unbroken(`(in ${countdown(afterMs - nowMs)})`)}`,
  );
  return (
    <Text ink="onBrand" testID="fee-next">
      Becomes{' '}
      <Text variant="strong" ink="onBrand">
        {amount}
      </Text>{' '}
      after {when}
    </Text>
  );
}

export function FeeHero({ assignment, source }: { assignment: Assignment; source: Remote }) {
  const money = useMoney();
  const { phase, amountCents, nextAfterMs, nextAmountCents } = useLiveFee(assignment);
  const replacedCents = useReplacedAmount(assignment);
  const ended = assignment.endedAt !== null;

  return (
    <Hero
      label={ended && !assignment.voidedAt ? 'Overtime fee charged' : 'Overtime fee'}
      amount={money(amountCents)}
      amountTestID="fee-amount"
      badge={<Badge {...stayMarking(assignment, phase)} onBrand testID="fee-phase" />}
    >
      {replacedCents !== null && (
        <Text variant="strong" ink="onBrand" role="alert">
          Updated from {money(replacedCents)}
        </Text>
      )}
      {nextAfterMs !== null && <NextStep afterMs={nextAfterMs} amount={money(nextAmountCents)} />}
      {nextAfterMs === null && !ended && (
        <Text ink="onBrand" testID="fee-next">
          The rate is zero, so this stays as it is
        </Text>
      )}
      <FeeCheckLine answer={answerForAssignments([assignment])} source={source} onBrand testID="fee-check" />
    </Hero>
  );
}
