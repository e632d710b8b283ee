import { comingFees } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useOwnRunning } from '@/api/assignments';
import { useLots } from '@/api/lots';
import { useMoney } from '@/hooks/useMember';
import { useTick } from '@/hooks/useTick';
import { notifier } from '@/services/notifier';
import { serverNow, toServerTime } from '@/services/serverClock';
import { useNotificationAccess } from '@/store/notifications';
import { carName } from '@/utils/carName';
import { nearDayAndTime } from '@/utils/formatTime';
import { counted, dotted } from '@/utils/wording';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';

const MOST_ROWS = 3;

/** A Dealer's reminders, on the dashboard, wherever they cannot come as notifications. */
export function ComingFeesCard() {
  const navigation = useNavigation();
  const money = useMoney();
  const severalLots = (useLots().data?.length ?? 0) > 1;
  const { data: running, dataUpdatedAt } = useOwnRunning();
  const reminded = useNotificationAccess(({ allowed }) => notifier.canSchedule && allowed !== false);
  const coming = useMemo(() => comingFees(running ?? [], toServerTime(dataUpdatedAt)), [running, dataUpdatedAt]);
  const due = useTick((nowMs) =>
    coming.filter(({ step, warnings }) => nowMs <= step.afterMs && warnings.some(({ atMs }) => atMs <= nowMs)),
  );
  if (reminded || due.length === 0) return null;

  return (
    <Card edge="amber" title={`A fee starts soon on ${counted(due.length, 'space')}`} testID="coming-fees">
      {due.slice(0, MOST_ROWS).map(({ assignment, step }) => (
        <MenuRow
          key={assignment.id}
          title={`${assignment.spaceLabel}: ${money(step.amountCents)} after ${nearDayAndTime(step.afterMs, serverNow())}`}
          detail={dotted(
            severalLots && assignment.lotName,
            (assignment.vehicle ?? assignment.description) && carName(assignment),
            'Leave by then and pay nothing',
          )}
          onPress={() => navigation.navigate('Space', { id: assignment.spaceId })}
        />
      ))}
      {due.length > MOST_ROWS && <Text ink="secondary">And {due.length - MOST_ROWS} more in the list below.</Text>}
    </Card>
  );
}
