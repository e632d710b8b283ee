// When, and in which space, a car can have stood.
import type { Stay } from './fee';
import { LIMITS } from './limits';
import { DAY_MS } from './time';

/** Why an arrival cannot be, or null. Forms and the server both ask. */
export function arrivalProblem(arrivalMs: number, nowMs: number): string | null {
  if (arrivalMs > nowMs) return 'The arrival cannot be in the future';
  if (arrivalMs < nowMs - LIMITS.backdateDays * DAY_MS) return 'The arrival cannot be over 10 years ago';
  return null;
}

export function departureProblem(departureMs: number, arrivalMs: number, nowMs: number): string | null {
  if (departureMs > nowMs) return 'The departure cannot be in the future';
  if (departureMs < arrivalMs) return 'The departure cannot be before the arrival';
  return null;
}

export interface Span {
  fromMs: number;
  /** Infinity while the car is still there. */
  untilMs: number;
}

/** A time for which one assignment held one space. */
export interface SpaceUse extends Span {
  assignmentId: string;
  spaceId: string;
}

export interface Move {
  leftSpaceId: string;
  atMs: number;
}

/** `spaceId` is where the car is, or was last. */
export type PlacedStay = Pick<Stay, 'startedAtMs' | 'endedAtMs'> & { id: string; spaceId: string };

/** One car may arrive at the instant at which another leaves. */
export const overlaps = (one: Span, other: Span): boolean =>
  Math.max(one.fromMs, other.fromMs) < Math.min(one.untilMs, other.untilMs);

/**
 * Where a car stood, earliest first. `moves` are in the order of writing. A corrected time can leave a move outside the
 * stay, and the space on its far side was then never used.
 */
export function usesOf({ id, spaceId, startedAtMs, endedAtMs }: PlacedStay, moves: readonly Move[]): SpaceUse[] {
  const uses: SpaceUse[] = [];
  let held = { spaceId, untilMs: endedAtMs ?? Infinity };
  for (const { leftSpaceId, atMs } of [...moves].reverse()) {
    uses.unshift({ assignmentId: id, ...held, fromMs: Math.max(atMs, startedAtMs) });
    held = { spaceId: leftSpaceId, untilMs: Math.min(atMs, held.untilMs) };
  }
  uses.unshift({ assignmentId: id, ...held, fromMs: startedAtMs });
  return uses.filter(({ fromMs, untilMs }) => fromMs < untilMs);
}

function without(use: SpaceUse, held: SpaceUse): SpaceUse[] {
  if (use.spaceId !== held.spaceId || !overlaps(use, held)) return [use];
  const rest = [
    { ...use, untilMs: held.fromMs },
    { ...use, fromMs: held.untilMs },
  ];
  return rest.filter(({ fromMs, untilMs }) => fromMs < untilMs);
}

/** What a change claims beyond what was held. Only this must be free, so an old overlap blocks nothing but its growth. */
export function newlyUsed(before: readonly SpaceUse[], after: readonly SpaceUse[]): SpaceUse[] {
  return before.reduce((claimed, held) => claimed.flatMap((use) => without(use, held)), [...after]);
}
