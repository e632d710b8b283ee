// What a correction makes of a stay, and whether that can be. Nothing here writes.
import { arrivalProblem, departureProblem, newlyUsed, usesOf, type Correction, type SpaceUse } from '@lotkeeper/core';
import type { AssignmentRow } from '../../db/assignment-rows';
import type { Reader } from '../context';
import { toTermsColumns } from '../terms';
import { billedThroughColumns } from './billed-through';
import type { Happening } from './events';
import type { MoveRow } from './moves';
import { findSpaceIn, LATER_ARRIVAL, requireFree, requireUnused, type WayOn } from './space-rules';
import { instantOrNull } from './store';
import { refuseTime } from './time-rules';
import { termsInWords } from './wording';

export interface Plan {
  before: AssignmentRow;
  after: AssignmentRow;
  /** Those that still count. */
  moves: MoveRow[];
  happenings: Happening[];
}

const RECORDED = {
  arrival_corrected: (stay) => instantOrNull(stay.startedAtMs),
  departure_corrected: (stay) => instantOrNull(stay.endedAtMs),
  terms_corrected: termsInWords,
  billed_through_corrected: (stay) => stay.billedThrough,
  stock_number_changed: (stay) => stay.stockNumber,
  description_changed: (stay) => stay.description,
} satisfies Partial<Record<Happening['kind'], (stay: AssignmentRow) => string | null>>;

function timesOf({ nowMs }: Reader, before: AssignmentRow, { startedAt, endedAt }: Correction) {
  const startedAtMs = startedAt === undefined ? before.startedAtMs : Date.parse(startedAt);
  const endedAtMs = endedAt === undefined ? before.endedAtMs : Date.parse(endedAt);
  if (startedAtMs !== before.startedAtMs) refuseTime(arrivalProblem(startedAtMs, nowMs), 'startedAt');
  if (endedAtMs !== null) {
    if (before.endedAtMs === null) refuseTime('This car is still parked. Release it to give a departure', 'endedAt');
    if (endedAtMs !== before.endedAtMs) refuseTime(departureProblem(endedAtMs, startedAtMs, nowMs), 'endedAt');
    if (startedAtMs > endedAtMs) refuseTime('The arrival cannot be after the departure', 'startedAt');
  }
  return { startedAtMs, endedAtMs };
}

async function spaceOf(work: Reader, before: AssignmentRow, spaceId: string) {
  const space = await findSpaceIn(work, before.lotId, spaceId);
  if (spaceId !== before.spaceId && (before.endedAtMs === null || space.archived)) await requireFree(work, space);
  return { spaceId, spaceLabel: space.label };
}

function wayOn(claim: SpaceUse, before: AssignmentRow, after: AssignmentRow): WayOn {
  const sameSpace = after.spaceId === before.spaceId;
  if (sameSpace && claim.fromMs < before.startedAtMs) {
    if (claim.spaceId === after.spaceId) return LATER_ARRIVAL;
    return {
      ...LATER_ARRIVAL,
      advice: `${LATER_ARRIVAL.advice}, say that this car was in ${after.spaceLabel} all along`,
    };
  }
  if (sameSpace && claim.fromMs >= (before.endedAtMs ?? Infinity)) {
    return { field: 'endedAt', advice: 'Choose an earlier departure' };
  }
  return { field: 'spaceId', advice: 'Choose a space that was free for the whole stay' };
}

/** `base` is the stay under its right dealer. */
export async function planCorrection(
  work: Reader,
  { before, base, moves }: { before: AssignmentRow; base: AssignmentRow; moves: MoveRow[] },
  correction: Correction,
): Promise<Plan> {
  const { spaceId, terms, billedThrough = before.billedThrough } = correction;
  const { stockNumber = before.stockNumber, description = before.description } = correction;
  const after = {
    ...{ ...base, stockNumber, description },
    ...timesOf(work, before, correction),
    ...(terms && toTermsColumns(terms)),
    ...(spaceId && (await spaceOf(work, before, spaceId))),
    ...(billedThrough !== before.billedThrough && billedThroughColumns(work, billedThrough)),
  };
  const movesAfter = spaceId ? [] : moves;
  const claims = newlyUsed(usesOf(before, moves), usesOf(after, movesAfter));
  await requireUnused(work, claims, (claim) => wayOn(claim, before, after));

  const placeOf = (stay: AssignmentRow, moved: MoveRow[]) =>
    [...moved.map(({ from }) => from), stay.spaceLabel].join(', ');
  const happenings = (Object.keys(RECORDED) as (keyof typeof RECORDED)[])
    .map((kind): Happening => ({ kind, from: RECORDED[kind](before), to: RECORDED[kind](after) }))
    .concat({ kind: 'space_corrected', from: placeOf(before, moves), to: placeOf(after, movesAfter) })
    .filter(({ from, to }) => from !== to);
  return { before, after, moves: movesAfter, happenings };
}
