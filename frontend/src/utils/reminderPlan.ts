import { feeAt, HOUR_MS, MINUTE_MS, stayOf, type Assignment, type FeeStep } from '@lotkeeper/core';
import type { MoneyFormat } from './formatMoney';
import { weekdayAndTime } from './formatTime';

/** iOS keeps 64 scheduled notifications and silently drops the rest. */
const MOST_REMINDERS = 60;
const MOST_LINES = 3;

export interface Reminder {
  /** By the server's clock. */
  atMs: number;
  title: string;
  body: string;
  assignmentId: string;
}

/** A car that is still free, and the first step of its fee. */
export interface ComingFee {
  assignment: Assignment;
  step: FeeStep;
  /** The instants at which its dealer is warned. */
  warnings: { atMs: number; headline: string }[];
}

type Warning = ComingFee['warnings'][number] & { coming: ComingFee };

/** Soonest first. */
export function comingFees(assignments: Assignment[], nowMs: number): ComingFee[] {
  return assignments
    .flatMap((assignment) => {
      const { phase, next: step, includedEndsAtMs } = feeAt(stayOf(assignment), nowMs);
      if (phase === 'overtime' || !step) return [];
      const warnings = [
        { atMs: includedEndsAtMs, headline: 'the included days are over' },
        { atMs: step.afterMs - 24 * HOUR_MS, headline: 'the fee starts in 24 hours' },
        { atMs: step.afterMs - 2 * HOUR_MS, headline: 'the fee starts in 2 hours' },
      ];
      return [{ assignment, step, warnings }];
    })
    .sort((one, other) => one.step.afterMs - other.step.afterMs);
}

export function planReminders(assignments: Assignment[], nowMs: number, money: MoneyFormat): Reminder[] {
  const warnings = comingFees(assignments, nowMs)
    .flatMap((coming) => coming.warnings.map((warning) => ({ ...warning, coming })))
    .filter(({ atMs }) => atMs > nowMs)
    .sort((one, other) => one.atMs - other.atMs);

  let groups = groupWithin(warnings, MINUTE_MS);
  for (let windowMs = 2 * MINUTE_MS; groups.length > MOST_REMINDERS; windowMs *= 2) {
    groups = groupWithin(warnings, windowMs);
  }
  return groups.map((group) => toReminder(group, money));
}

type Group = [Warning, ...Warning[]];

function groupWithin(warnings: Warning[], windowMs: number): Group[] {
  const groups: Group[] = [];
  for (const warning of warnings) {
    const open = groups.at(-1);
    if (open && warning.atMs - open[0].atMs < windowMs) open.push(warning);
    else groups.push([warning]);
  }
  return groups;
}

/** A group fires at its first warning's time, so grouping makes a reminder early and never late. */
function toReminder(group: Group, money: MoneyFormat): Reminder {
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
