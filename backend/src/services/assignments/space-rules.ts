import { isolate, overlaps, type SpaceUse } from '@lotkeeper/core';
import { momentInWords } from '../calendar';
import type { Reader } from '../context';
import { findSpace, isFree, spaceChanged, type SpaceRow } from '../lots/spaces';
import { Refusal, ruleRefuses, stateChanged } from '../refusals';
import { findAssignment } from './detail';
import { spaceUses } from './space-use';
import { carInWords } from './wording';

export const leadingTo = (assignmentId: string, { status, reply }: Refusal) =>
  new Refusal(status, { ...reply, assignmentId });

export async function findSpaceIn(work: Reader, lotId: string, spaceId: string): Promise<SpaceRow> {
  const space = await findSpace(work, spaceId);
  if (space.lotId === lotId) return space;
  throw ruleRefuses('other_lot', `${space.label} is in another lot. Choose a space in the same one`, 'spaceId');
}

/** For staff, since the refusal names whoever holds the space. */
export async function requireFree(work: Reader, space: SpaceRow): Promise<void> {
  if (isFree(space)) return;
  const [use] = await spaceUses(work, [space.id], work.nowMs);
  if (!use) throw spaceChanged(space);
  const { id, dealerName } = await findAssignment(work, use.assignmentId);
  throw leadingTo(id, stateChanged(`${space.label} is now taken by ${isolate(dealerName)}`));
}

/** The input that led to a clash, and what to do about it. */
export interface WayOn {
  field: 'startedAt' | 'endedAt' | 'spaceId';
  advice: string;
}

export const LATER_ARRIVAL: WayOn = { field: 'startedAt', advice: 'Choose a later arrival' };

/** No two stays overlap in one space, whoever's they are. The refusal names the latest that is in the way. */
export async function requireUnused(work: Reader, claims: SpaceUse[], wayOn: (claim: SpaceUse) => WayOn) {
  for (const claim of claims) {
    const [clash] = (await spaceUses(work, [claim.spaceId], claim.fromMs))
      .filter((use) => use.assignmentId !== claim.assignmentId && overlaps(use, claim))
      .sort((one, other) => other.fromMs - one.fromMs);
    if (!clash) continue;

    const other = await findAssignment(work, clash.assignmentId);
    const { label } = await findSpace(work, claim.spaceId);
    const { timeZone } = work.actor;
    const from = momentInWords(clash.fromMs, timeZone);
    const held =
      clash.untilMs === Infinity
        ? `has been in ${label} since ${from}`
        : `was in ${label} from ${from} until ${momentInWords(clash.untilMs, timeZone)}`;
    const { field, advice } = wayOn(claim);
    const message = `The ${carInWords(other) ?? 'car'} of ${isolate(other.dealerName)} ${held} (${timeZone} time). ${advice}, or put that stay right first`;
    throw leadingTo(other.id, ruleRefuses('bad_time', message, field));
  }
}
