import type { Assignment } from '../contract/assignments';
import { stayOf } from '../contract/stay';
import { feeAt } from '../fee';
import { HOUR_MS, MINUTE_MS } from '../time';
import { FAIR_WARNING_MS, firstFeeOf, type FirstFee } from './first-fee';

/** iOS keeps 64 scheduled notifications and silently drops the rest. */
const MOST_REMINDERS = 60;

/** A car that is still free, and the first step of its fee. */
export interface ComingFee {
  assignment: Assignment;
  step: FirstFee;
  /** The instants at which its dealer is warned. */
  warnings: { atMs: number; headline: string }[];
}

type Warning = ComingFee['warnings'][number] & { coming: ComingFee };

/** The warnings of one reminder. It fires at the first one's time, so grouping makes it early and never late. */
export type WarningGroup = [Warning, ...Warning[]];

/** Soonest first. */
export function comingFees(assignments: Assignment[], nowMs: number): ComingFee[] {
  return assignments
    .flatMap((assignment) => {
      const stay = stayOf(assignment);
      const { phase, next, includedEndsAtMs } = feeAt(stay, nowMs);
      if (phase === 'overtime' || !next) return [];
      const step = firstFeeOf(stay);
      const warnings = [
        { atMs: includedEndsAtMs, headline: 'the included days are over' },
        { atMs: step.afterMs - FAIR_WARNING_MS, headline: 'the fee starts in 24 hours' },
        { atMs: step.afterMs - 2 * HOUR_MS, headline: 'the fee starts in 2 hours' },
      ];
      return [{ assignment, step, warnings }];
    })
    .sort((one, other) => one.step.afterMs - other.step.afterMs);
}

/** The warnings still to come, in no more groups than a phone will schedule. */
export function groupWarnings(assignments: Assignment[], nowMs: number): WarningGroup[] {
  const warnings = comingFees(assignments, nowMs)
    .flatMap((coming) => coming.warnings.map((warning) => ({ ...warning, coming })))
    .filter(({ atMs }) => atMs > nowMs)
    .sort((one, other) => one.atMs - other.atMs);

  let groups = groupWithin(warnings, MINUTE_MS);
  for (let windowMs = 2 * MINUTE_MS; groups.length > MOST_REMINDERS; windowMs *= 2) {
    groups = groupWithin(warnings, windowMs);
  }
  return groups;
}

function groupWithin(warnings: Warning[], windowMs: number): WarningGroup[] {
  const groups: WarningGroup[] = [];
  for (const warning of warnings) {
    const open = groups.at(-1);
    if (open && warning.atMs - open[0].atMs < windowMs) open.push(warning);
    else groups.push([warning]);
  }
  return groups;
}
