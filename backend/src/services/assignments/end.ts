import {
  departureProblem,
  feeAt,
  toCents,
  toFee,
  toInstant,
  type Decimal,
  type FeeState,
  type Released,
  type releaseInput,
} from '@lotkeeper/core';
import type * as z from 'zod';
import type { AssignmentRow } from '../../db/assignment-rows';
import type { Transaction } from '../context';
import { reconcileStays } from '../ledger/reconcile';
import { setSpaceState } from '../lots/spaces';
import { feeChanged } from '../refusals';
import { takeVehiclesOffLot } from './cars';
import { correctingOne } from './correcting';
import { findDetail, findRunning } from './detail';
import { recordEvent } from './events';
import { updateStays } from './store';
import { refuseTime } from './time-rules';

type Departure = z.output<typeof releaseInput>;
type Ending = 'released' | 'sold';

export function requireFee(fee: FeeState, expectedFee: Decimal | undefined): void {
  if (expectedFee !== undefined && toCents(expectedFee) !== fee.amountCents) throw feeChanged(toFee(fee));
}

async function stopClock(work: Transaction, assignment: AssignmentRow, kind: Ending, departure: Departure) {
  const { expectedFee, endedAt, reason } = departure;
  const departureMs = endedAt === undefined ? work.nowMs : Date.parse(endedAt);
  if (endedAt !== undefined) refuseTime(departureProblem(departureMs, assignment.startedAtMs, work.nowMs), 'endedAt');
  const fee = feeAt(assignment, departureMs);
  requireFee(fee, expectedFee);
  await updateStays(work, [{ ...assignment, endedAtMs: fee.asOfMs }]);
  await setSpaceState(work, assignment.spaceId, 'available');
  await recordEvent(work, assignment, { kind, to: toInstant(fee.asOfMs), reason });
}

/** Frees the space and posts the one charge, also when that is 0.00. */
export async function endAssignment(work: Transaction, assignment: AssignmentRow, kind: Ending, departure: Departure) {
  await stopClock(work, assignment, kind, departure);
  await reconcileStays(work, [assignment.id]);
}

export const takeVehicleOffLot = (work: Transaction, running: AssignmentRow) => takeVehiclesOffLot(work, [running]);

export async function releaseAssignment(work: Transaction, id: string, departure: Departure): Promise<Released> {
  const assignment = await findRunning(work, id);
  await takeVehicleOffLot(work, assignment);
  if (departure.endedAt !== undefined) {
    return correctingOne(work, assignment, departure, () => stopClock(work, assignment, 'released', departure));
  }
  await endAssignment(work, assignment, 'released', departure);
  return findDetail(work, id);
}
