import type { Assignment } from '@lotkeeper/core';
import { useMoney } from '@/hooks/useMember';
import { useTick } from '@/hooks/useTick';
import { nearDayAndTime } from '@/utils/formatTime';
import { ownFee } from '@/utils/shownFee';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

/** A first fee of several days looks like a mistake unless it was explained beforehand. */
export function GraceAdvice({ assignment }: { assignment: Assignment }) {
  const money = useMoney();
  const advice = useTick((nowMs) => {
    const { phase, next } = ownFee(assignment, nowMs);
    return phase === 'grace' && next ? { ...next, deadline: nearDayAndTime(next.afterMs, nowMs) } : null;
  });
  if (!advice) return null;

  const { deadline, chargedDays, amountCents } = advice;
  const { graceHours, rate } = assignment.terms;
  return (
    <Card edge="amber" title={`Leave by ${deadline} and pay nothing`}>
      <Text>
        {chargedDays > 1
          ? `After that the ${graceHours} h of grace are charged too, so the fee starts at ${chargedDays} days of ${money(rate)}: ${money(amountCents)}.`
          : `After that the fee starts at ${money(amountCents)}, for a day counted from the end of the included days.`}
      </Text>
    </Card>
  );
}
