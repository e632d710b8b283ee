import { toCents, type saleInput, type VehicleRecord } from '@lotkeeper/core';
import type * as z from 'zod';
import { onBehalfOf, type Transaction } from '../context';
import { stateChanged } from '../refusals';
import { findVehicle } from '../vehicles/vehicles';
import { findRunning } from './detail';
import { endAssignment } from './end';

/** Selling a vehicle on the lot ends its assignment and posts the fee. Selling any other frees no space. */
export async function sellVehicle(
  work: Transaction,
  id: string,
  { expectedFee, assignmentId: seenIn }: z.output<typeof saleInput>,
): Promise<VehicleRecord> {
  const { status, dealerId, assignmentId } = await findVehicle(work, id);
  if (status === 'sold') throw stateChanged('This vehicle is now sold');
  const assignment = status === 'on_lot' && assignmentId ? await findRunning(work, assignmentId) : null;
  // A fee was confirmed, so the seller expects a clock to stop. This sale would stop none.
  const stopsNoClock = !assignment && expectedFee !== undefined && toCents(expectedFee) > 0;
  if (stopsNoClock || (seenIn !== undefined && seenIn !== (assignment?.id ?? null))) {
    throw stateChanged(`This vehicle ${assignment ? `is now in ${assignment.spaceLabel}` : 'no longer holds a space'}`);
  }
  await onBehalfOf(work, dealerId, async () => {
    if (assignment) await endAssignment(work, assignment, 'sold', { expectedFee });
    await work.db
      .updateTable('vehicles')
      .set({ status: 'sold', soldAt: new Date(work.nowMs) })
      .where('id', '=', id)
      .execute();
  });
  return findVehicle(work, id);
}
