import { toInstant, type arrivalInput, type AssignmentDetail } from '@lotkeeper/core';
import type * as z from 'zod';
import type { AssignmentRow } from '../../db/assignment-rows';
import type { Transaction } from '../context';
import { ruleRefuses, stateChanged } from '../refusals';
import { findSpace, isFree, setSpaceState } from '../lots/spaces';
import { findDetail, findRunning } from './detail';
import { recordEvent } from './events';
import { checkArrival, checkFeeCoversPayments } from './time-rules';

/** One write on a running assignment, answered with the assignment as it then stands. */
export async function changeRunning(
  work: Transaction,
  id: string,
  change: (assignment: AssignmentRow) => Promise<void>,
): Promise<AssignmentDetail> {
  await change(await findRunning(work, id));
  return findDetail(work, id);
}

export function correctArrival(work: Transaction, id: string, { startedAt, reason }: z.output<typeof arrivalInput>) {
  return changeRunning(work, id, async (assignment) => {
    const startedAtMs = Date.parse(startedAt);
    // Sent twice, it is still one correction.
    if (startedAtMs === assignment.startedAtMs) return;
    checkArrival(startedAtMs, assignment.earliestArrival, work.nowMs);
    checkFeeCoversPayments({ ...assignment, startedAtMs }, work.nowMs, 'startedAt');
    await work.db
      .updateTable('assignments')
      .set({ startedAt: new Date(startedAtMs) })
      .where('id', '=', id)
      .execute();
    await recordEvent(work, assignment, {
      kind: 'arrival_corrected',
      from: toInstant(assignment.startedAtMs),
      to: toInstant(startedAtMs),
      reason,
    });
  });
}

export function moveAssignment(work: Transaction, id: string, spaceId: string) {
  return changeRunning(work, id, async (assignment) => {
    const target = await findSpace(work, spaceId);
    if (target.lotId !== assignment.lotId) {
      throw ruleRefuses('other_lot', `${target.label} is in another lot. Choose a space in the same one`, 'spaceId');
    }
    if (!isFree(target)) throw stateChanged();
    await work.db.updateTable('assignments').set({ spaceId }).where('id', '=', id).execute();
    await setSpaceState(work, assignment.spaceId, 'available');
    await setSpaceState(work, spaceId, 'occupied');
    await recordEvent(work, assignment, {
      kind: 'moved',
      from: assignment.spaceLabel,
      to: target.label,
      left: { spaceId: assignment.spaceId, atMs: work.nowMs },
    });
  });
}

export function setRecharging(work: Transaction, id: string, recharging: boolean) {
  return changeRunning(work, id, async ({ spaceId }) => {
    const space = await findSpace(work, spaceId);
    if (recharging && !space.hasCharger) {
      throw ruleRefuses('no_charger', `${space.label} has no charger. Move the car to a space that has one`);
    }
    await setSpaceState(work, spaceId, recharging ? 'recharging' : 'occupied');
  });
}
