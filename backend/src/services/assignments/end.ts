import { departureProblem, feeAt, toCents, toFee, toInstant, type releaseInput } from '@lotkeeper/core';
import type * as z from 'zod';
import type { AssignmentRow } from '../../db/assignment-rows';
import type { Transaction } from '../context';
import { appendEntries } from '../ledger/entries';
import { feeChanged } from '../refusals';
import { setSpaceState } from '../lots/spaces';
import { changeRunning } from './change';
import { recordEvent } from './events';
import { checkFeeCoversPayments, refuseTime } from './time-rules';

type Departure = z.output<typeof releaseInput>;

/** The one way that an assignment ends: its space is freed and its one charge is posted, also when that is 0.00. */
export async function endAssignment(
  work: Transaction,
  assignment: AssignmentRow,
  kind: 'released' | 'sold',
  { expectedFee, endedAt, reason }: Departure,
): Promise<void> {
  const { id, spaceId, startedAtMs } = assignment;
  const departureMs = endedAt === undefined ? work.nowMs : Date.parse(endedAt);
  if (endedAt !== undefined) refuseTime(departureProblem(departureMs, startedAtMs, work.nowMs), 'endedAt');

  const fee = feeAt(assignment, departureMs);
  checkFeeCoversPayments(assignment, departureMs, 'endedAt');
  if (expectedFee !== undefined && toCents(expectedFee) !== fee.amountCents) throw feeChanged(toFee(fee));

  await work.db
    .updateTable('assignments')
    .set({ endedAt: new Date(fee.asOfMs), finalPhase: fee.phase })
    .where('id', '=', id)
    .execute();
  await appendEntries(work, [{ kind: 'overtime_charge', on: assignment, amountCents: fee.amountCents }]);
  await setSpaceState(work, spaceId, 'available');
  await recordEvent(work, assignment, { kind, to: toInstant(fee.asOfMs), reason, left: { spaceId, atMs: fee.asOfMs } });
}

export async function takeVehicleOffLot({ db }: Transaction, { vehicleId }: AssignmentRow): Promise<void> {
  if (vehicleId) await db.updateTable('vehicles').set({ status: 'off_lot' }).where('id', '=', vehicleId).execute();
}

export function releaseAssignment(work: Transaction, id: string, departure: Departure) {
  return changeRunning(work, id, async (assignment) => {
    await endAssignment(work, assignment, 'released', departure);
    await takeVehicleOffLot(work, assignment);
  });
}
