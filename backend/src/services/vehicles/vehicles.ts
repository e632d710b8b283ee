import { toCents, type List, type saleInput, type VehicleRecord, type vehiclesQuery } from '@lotkeeper/core';
import { sql, type InferResult } from 'kysely';
import type * as z from 'zod';
import { findRunning } from '../assignments/detail';
import { endAssignment } from '../assignments/end';
import { toVehicle } from '../assignments/present';
import { dealerScope, onBehalfOf, reading, writing, type Call, type Work } from '../context';
import { pageBySeq } from '../paging';
import { found, stateChanged } from '../refusals';

const selectVehicles = ({ db }: Work) =>
  db
    .selectFrom('vehicles as v')
    .innerJoin('members as d', 'd.id', 'v.dealerId')
    .leftJoinLateral(
      ({ selectFrom }) =>
        selectFrom('assignments as a')
          .innerJoin('spaces as s', 's.id', 'a.spaceId')
          .select(['a.id', 's.label'])
          .whereRef('a.vehicleId', '=', 'v.id')
          .orderBy('a.endedAt', (order) => order.desc().nullsFirst())
          .orderBy('a.seq', 'desc')
          .limit(sql.lit(1))
          .as('latest'),
      (join) => join.onTrue(),
    )
    .select(['v.id', 'v.seq', 'v.dealerId', 'v.vin', 'v.make', 'v.model', 'v.year', 'v.verified', 'v.status'])
    .select(['v.soldAt', 'd.displayName as dealerName', 'latest.id as assignmentId', 'latest.label as spaceLabel']);

const toRecord = (row: InferResult<ReturnType<typeof selectVehicles>>[number]): VehicleRecord => ({
  ...toVehicle(row.id, row),
  dealerName: row.dealerName,
  assignmentId: row.assignmentId,
  spaceLabel: row.spaceLabel,
});

export async function findVehicle(work: Work, id: string): Promise<VehicleRecord> {
  return toRecord(found(await selectVehicles(work).where('v.id', '=', id).executeTakeFirst(), 'The vehicle'));
}

export function showVehicle(call: Call, id: string): Promise<VehicleRecord> {
  return reading(call, (work) => findVehicle(work, id));
}

export function listVehicles(call: Call, query: z.output<typeof vehiclesQuery>): Promise<List<VehicleRecord>> {
  return reading(call, (work) => {
    const dealerId = dealerScope(work);
    let vehicles = selectVehicles(work).orderBy('v.seq', 'desc');
    vehicles = dealerId
      ? vehicles.where('v.dealerId', '=', dealerId)
      : vehicles.where('v.orgId', '=', work.actor.orgId);
    if (query.status) vehicles = vehicles.where('v.status', '=', query.status);
    return pageBySeq(
      query,
      (before, count) =>
        (before === undefined ? vehicles : vehicles.where('v.seq', '<', before)).limit(count).execute(),
      toRecord,
    );
  });
}

/** Selling a vehicle on the lot ends its assignment and posts the fee. Selling any other frees no space. */
export function sellVehicle(call: Call, id: string, { expectedFee }: z.output<typeof saleInput>) {
  return writing(call, async (work): Promise<VehicleRecord> => {
    const { status, dealerId, assignmentId } = await findVehicle(work, id);
    if (status === 'sold') throw stateChanged();
    const assignment = status === 'on_lot' && assignmentId ? await findRunning(work, assignmentId) : null;
    // A fee was confirmed, so the seller expects a clock to stop. This sale would stop none.
    if (!assignment && expectedFee !== undefined && toCents(expectedFee) > 0) throw stateChanged();
    await onBehalfOf(work, dealerId, async () => {
      if (assignment) await endAssignment(work, assignment, 'sold', { expectedFee });
      await work.db
        .updateTable('vehicles')
        .set({ status: 'sold', soldAt: new Date(work.nowMs) })
        .where('id', '=', id)
        .execute();
    });
    return findVehicle(work, id);
  });
}
