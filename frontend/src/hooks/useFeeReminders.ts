import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ownRunningQuery } from '@/api/assignments';
import { SLOW_POLL_MS } from '@/api/queries';
import { notifier } from '@/services/notifier';
import { scheduleReminders } from '@/services/reminders';
import { serverNow } from '@/services/serverClock';
import { useDevice } from '@/store/device';
import { useNotificationAccess } from '@/store/notifications';
import { planReminders } from '@/utils/reminderPlan';
import { useMoney } from './useMember';

/** Plans a Dealer's reminders again at every sync, behind every screen. */
export function useFeeReminders(openAssignment: (id: string) => void): void {
  const money = useMoney();
  const allowed = useNotificationAccess((access) => access.allowed);
  const clockOffsetMs = useDevice((device) => device.clockOffsetMs);
  const { data: running } = useQuery({ ...ownRunningQuery, refetchInterval: SLOW_POLL_MS });

  useEffect(() => {
    if (!notifier.canSchedule) return;
    if (allowed === false) void scheduleReminders([]);
    else if (allowed && running) void scheduleReminders(planReminders(running, serverNow(), money));
  }, [allowed, running, money, clockOffsetMs]);

  useEffect(
    () =>
      notifier.onOpen((target) => {
        if (target.kind === 'fee_reminder') openAssignment(target.assignmentId);
      }),
    [openAssignment],
  );
}
