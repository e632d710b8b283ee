import { groupWarnings, type Assignment, type ComingFee, type WarningGroup } from '@lotkeeper/core';
import type { MoneyFormat } from './formatMoney';
import { weekdayAndTime } from './formatTime';

const MOST_LINES = 3;

export interface Reminder {
  /** By the server's clock. */
  atMs: number;
  title: string;
  body: string;
  assignmentId: string;
}

export const planReminders = (assignments: Assignment[], nowMs: number, money: MoneyFormat): Reminder[] =>
  groupWarnings(assignments, nowMs).map((group) => toReminder(group, money));

function toReminder(group: WarningGroup, money: MoneyFormat): Reminder {
  const [{ atMs, headline, coming: first }] = group;
  const cars = [...new Set(group.map(({ coming }) => coming))];
  const cost = ({ step }: ComingFee) => `${money(step.amountCents)} after ${weekdayAndTime(step.afterMs, atMs)}`;
  const reminder = { atMs, assignmentId: first.assignment.id };

  if (cars.length === 1) {
    const title = `Space ${first.assignment.spaceLabel}: ${headline}`;
    return { ...reminder, title, body: `If it is still there, it costs ${cost(first)}.` };
  }
  const lines = cars.slice(0, MOST_LINES).map((car) => `${car.assignment.spaceLabel}: ${cost(car)}`);
  if (cars.length > MOST_LINES) lines.push(`and ${cars.length - MOST_LINES} more`);
  const body = ['If they are still there:', ...lines].join('\n');
  return { ...reminder, title: `Fees start soon on ${cars.length} spaces`, body };
}
