import { MINUTE_MS } from '@lotkeeper/core';
import { useNotificationAccess } from '@/store/notifications';
import type { Reminder } from '@/utils/reminderPlan';
import { notifier } from './notifier';
import { toDeviceTime } from './serverClock';

let scheduledPlan: string | null = null;
// Changes take turns, or a slow plan could outlive the sign-out that cancels it.
let turn = Promise.resolve();

function inTurn(change: () => Promise<void>): Promise<void> {
  turn = turn.then(change).catch(() => {
    scheduledPlan = null;
    // The dashboard carries the warning wherever notifications cannot.
    useNotificationAccess.setState({ allowed: false });
  });
  return turn;
}

export function scheduleReminders(reminders: Reminder[]): Promise<void> {
  const offsetMinutes = Math.round(toDeviceTime(0) / MINUTE_MS);
  const plan = JSON.stringify([reminders, offsetMinutes]);
  if (plan === scheduledPlan) return turn;
  scheduledPlan = plan;

  const messages = reminders.map(({ atMs, title, body, assignmentId }) => ({
    title,
    body,
    target: { kind: 'fee_reminder', assignmentId } as const,
    deviceMs: toDeviceTime(atMs),
  }));
  return inTurn(() => notifier.schedule(messages));
}

export function clearReminders(): Promise<void> {
  scheduledPlan = null;
  return inTurn(() => notifier.clear());
}
