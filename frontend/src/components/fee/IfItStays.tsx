import { DAY_MS, type Assignment } from '@lotkeeper/core';
import { useMoney } from '@/hooks/useMember';
import { useTick } from '@/hooks/useTick';
import { nearDayAndTime } from '@/utils/formatTime';
import { ownFee } from '@/utils/shownFee';
import { counted, dotted } from '@/utils/wording';
import { Card, Line } from '@/components/ui/Card';

const DAYS_ON = [1, 3, 7];

function Forecast({ assignment, days }: { assignment: Assignment; days: number }) {
  const money = useMoney();
  const line = useTick((nowMs) => {
    const atMs = ownFee(assignment, nowMs).asOfMs + days * DAY_MS;
    return {
      label: dotted(counted(days, 'more day'), nearDayAndTime(atMs, nowMs)),
      value: money(ownFee(assignment, atMs).amountCents),
    };
  });
  return <Line {...line} />;
}

export function IfItStays({ assignment }: { assignment: Assignment }) {
  return (
    <Card title="If it stays" testID="if-it-stays">
      {DAYS_ON.map((days) => (
        <Forecast key={days} assignment={assignment} days={days} />
      ))}
    </Card>
  );
}
