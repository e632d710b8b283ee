import { toInstant, type AssignmentDetail, type assignmentInput } from '@lotkeeper/core';
import type * as z from 'zod';
import type { Transaction } from '../context';
import { requireActiveDealer } from '../dealers/dealers';
import { findLot } from '../lots/lots';
import { stateChanged } from '../refusals';
import { findSpace, isFree, setSpaceState, type SpaceRow } from '../lots/spaces';
import { findDetail } from './detail';
import { lastLeftByOthers, recordEvent } from './events';
import { checkArrival } from './time-rules';

/** Starts the clock under the lot's present terms, which the assignment keeps for good. Returns its id. */
export async function startAssignment(
  work: Transaction,
  space: SpaceRow,
  dealerId: string,
  arrivalMs: number,
  kind: 'assigned' | 'approved',
): Promise<string> {
  const earliestArrival = await lastLeftByOthers(work, space.id, dealerId);
  checkArrival(arrivalMs, earliestArrival, work.nowMs);
  const { id: lotId, orgId, includedDays, graceHours, rateCents } = await findLot(work, space.lotId);
  const { id } = await work.db
    .insertInto('assignments')
    .values({
      orgId,
      lotId,
      spaceId: space.id,
      dealerId,
      startedAt: new Date(arrivalMs),
      earliestArrival,
      includedDays,
      graceHours,
      rateCents,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await setSpaceState(work, space.id, 'occupied');
  await recordEvent(work, { id, dealerId }, { kind, to: toInstant(arrivalMs) });
  return id;
}

export async function assignSpace(
  work: Transaction,
  { spaceId, dealerId, startedAt }: z.output<typeof assignmentInput>,
): Promise<AssignmentDetail> {
  const space = await findSpace(work, spaceId);
  await requireActiveDealer(work, dealerId);
  if (!isFree(space)) throw stateChanged();
  const arrivalMs = startedAt === undefined ? work.nowMs : Date.parse(startedAt);
  return findDetail(work, await startAssignment(work, space, dealerId, arrivalMs, 'assigned'));
}
