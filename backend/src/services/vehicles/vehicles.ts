import type { List, Vehicle, VehicleRecord, vehiclesQuery } from '@lotkeeper/core';
import { sql, type InferResult } from 'kysely';
import type * as z from 'zod';
import type { VehicleColumns } from '../../db/assignment-rows';
import { isAnyOf } from '../../db/many-rows';
import type { Findable } from '../../db/search-copy';
import { dealerScope, reading, type Call, type Reader, type Snapshot } from '../context';
import { pageByPlace, pageBySeq, placeOf } from '../paging';
import { found } from '../refusals';
import { runningAssignments } from '../running';
import { carSearch } from '../search';

const selectVehicles = ({ db }: Reader) =>
  db
    .selectFrom('vehicles as v')
    .innerJoin('dealers as d', 'd.id', 'v.dealerId')
    .leftJoinLateral(
      ({ selectFrom }) =>
        selectFrom('assignments as a')
          .innerJoin('spaces as s', 's.id', 'a.spaceId')
          .innerJoin('lots as l', 'l.id', 'a.lotId')
          .select(['a.id', 'a.spaceId', 'a.stockNumber', 'a.endedAt', 's.label', 'l.name'])
          .where('a.voidedAt', 'is', null)
          .whereRef('a.vehicleId', '=', 'v.id')
          .orderBy('a.endedAt', (order) => order.desc().nullsFirst())
          .orderBy('a.seq', 'desc')
          .limit(sql.lit(1))
          .as('latest'),
      (join) => join.onTrue(),
    )
    .select(['v.id', 'v.seq', 'v.dealerId', 'v.vin', 'v.make', 'v.model', 'v.year', 'v.verified', 'v.status'])
    .select(['v.soldAt', 'd.name as dealerName', 'latest.id as assignmentId', 'latest.label as spaceLabel'])
    .select(['latest.spaceId', 'latest.name as lotName', 'latest.stockNumber', 'latest.endedAt']);

export function toVehicle(id: string, row: VehicleColumns): Vehicle {
  const { dealerId, vin, make, model, year, verified, status, soldAt } = row;
  return { id, dealerId, vin, make, model, year, verified, status, soldAt: soldAt && soldAt.toISOString() };
}

const toRecord = (row: InferResult<ReturnType<typeof selectVehicles>>[number]): VehicleRecord => ({
  ...toVehicle(row.id, row),
  dealerName: row.dealerName,
  assignmentId: row.assignmentId,
  spaceId: row.spaceId,
  spaceLabel: row.spaceLabel,
  lotName: row.lotName,
  stockNumber: row.stockNumber,
  leftAt: row.endedAt?.toISOString() ?? null,
});

export async function findVehicle(work: Reader, id: string): Promise<VehicleRecord> {
  return toRecord(found(await selectVehicles(work).where('v.id', '=', id).executeTakeFirst(), 'The vehicle'));
}

export function showVehicle(call: Call, id: string): Promise<VehicleRecord> {
  return reading(call, (work) => findVehicle(work, id));
}

type Query = z.output<typeof vehiclesQuery>;

/** A vehicle is found by any of its stays. Parked ones come first, an exact label before the rest, then the newest. */
async function searchVehicles(work: Snapshot, query: Query, typed: string): Promise<List<VehicleRecord>> {
  const { status } = query;
  const search = await carSearch(work, `${typed} ${query.vin ?? ''}`);
  const found = new Set<string>();
  const pageEnd = placeOf(query.cursor) + query.limit;
  const hasRoom = () => found.size <= pageEnd;
  function take(cars: Pick<Findable, 'seq' | 'vehicleId' | 'status'>[]): void {
    for (const car of cars.sort((a, b) => b.seq - a.seq)) {
      if (!hasRoom()) return;
      if (car.vehicleId && (!status || car.status === status)) found.add(car.vehicleId);
    }
  }

  search.amongParked(await runningAssignments(work, {})).forEach(take);
  if (status !== 'on_lot' && hasRoom()) {
    const { pastStays, neverParked } = await work.copies.search.asOf(work.db, work.actor);
    [...search.among(pastStays), ...search.among(neverParked)].forEach(take);
  }
  const { items: ids, nextCursor } = pageByPlace(query, [...found]);
  const rows = await selectVehicles(work).where(isAnyOf('v.id', ids)).execute();
  const byId = new Map(rows.map((row) => [row.id, toRecord(row)]));
  return { items: ids.flatMap((id) => byId.get(id) ?? []), nextCursor };
}

export function listVehicles(call: Call, query: Query): Promise<List<VehicleRecord>> {
  return reading(call, (work) => {
    if (query.q) return searchVehicles(work, query, query.q);
    const dealerId = dealerScope(work);
    let vehicles = selectVehicles(work).orderBy('v.seq', 'desc');
    vehicles = dealerId
      ? vehicles.where('v.dealerId', '=', dealerId)
      : vehicles.where('v.orgId', '=', work.actor.orgId);
    if (query.status) vehicles = vehicles.where('v.status', '=', query.status);
    if (query.vin) vehicles = vehicles.where('v.vin', '=', query.vin);
    return pageBySeq(
      query,
      (before, count) =>
        (before === undefined ? vehicles : vehicles.where('v.seq', '<', before)).limit(count).execute(),
      toRecord,
    );
  });
}
