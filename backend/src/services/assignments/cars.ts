// Keeps a vehicle's record in step with its stay.
import { randomUUID } from 'node:crypto';
import { isolate, type Vehicle } from '@lotkeeper/core';
import { sql } from 'kysely';
import { hasVehicle, selectAssignments, type AssignmentRow } from '../../db/assignment-rows';
import { isAnyOf, recordsOf } from '../../db/many-rows';
import type { Reader, Transaction } from '../context';
import { ruleRefuses } from '../refusals';
import { latestEvents } from './events';
import { leadingTo } from './space-rules';
import { instantOrNull, type StoredStay } from './store';

export interface StayWithCar extends StoredStay {
  /** `sold` is for a stay that ended with the sale. */
  vehicle?: (Pick<Vehicle, 'vin' | 'make' | 'model' | 'year' | 'verified'> & { sold?: boolean }) | null;
}

/** Gives each stay the `vehicleId` of its `vehicle`. A dealer's unsold record of a VIN is reused. */
export async function withVehicleIds(
  { db, actor: { orgId } }: Transaction,
  stays: readonly StayWithCar[],
): Promise<StoredStay[]> {
  const keyOf = ({ id, dealerId, vehicle }: StayWithCar) => (vehicle?.sold ? id : `${dealerId} ${vehicle?.vin}`);
  const runningLast = stays.toSorted((one, other) => Number(one.endedAtMs === null) - Number(other.endedAtMs === null));
  const records = new Map(
    runningLast.flatMap((stay) => {
      const { vehicle, dealerId, endedAtMs } = stay;
      if (!vehicle) return [];
      const status = vehicle.sold ? 'sold' : endedAtMs === null ? 'on_lot' : 'off_lot';
      const soldAt = vehicle.sold ? instantOrNull(endedAtMs) : null;
      const { vin, make, model, year, verified } = vehicle;
      const record = { id: randomUUID(), orgId, dealerId, vin, make, model, year, verified, status, soldAt };
      return [[keyOf(stay), record] as const];
    }),
  );
  if (records.size === 0) return [...stays];

  const { columns, source } = recordsOf('vehicles', [...records.values()]);
  const { rows } = await sql<{ id: string; unsold: string | null }>`
    insert into vehicles as kept (${columns}) select ${columns} from ${source}
    on conflict (dealer_id, vin) where status <> 'sold' do update set
      (make, model, year, verified) = (excluded.make, excluded.model, excluded.year, excluded.verified),
      status = case excluded.status when 'on_lot' then 'on_lot' else kept.status end
    returning id, case when status <> 'sold' then concat(dealer_id, ' ', vin) end as unsold`.execute(db);
  const unsoldIds = new Map(rows.map(({ id, unsold }) => [unsold, id]));
  return stays.map((stay) =>
    stay.vehicle ? { ...stay, vehicleId: unsoldIds.get(keyOf(stay)) ?? records.get(keyOf(stay))?.id } : stay,
  );
}

/** Those of the stays that ended with the sale of their vehicle. */
export async function endedBySale(work: Reader, stays: readonly AssignmentRow[]): Promise<Set<string>> {
  const ids = stays.filter(({ status }) => status === 'sold').map(({ id }) => id);
  const endings = ids.length > 0 ? await latestEvents(work, ids, ['released', 'sold']).execute() : [];
  return new Set(endings.filter(({ kind }) => kind === 'sold').map(({ assignmentId }) => assignmentId));
}

/** The vehicles of stays that are running, or ended in their sale. One whose VIN has come back keeps its sold record. */
export async function takeVehiclesOffLot(work: Transaction, stays: readonly AssignmentRow[]): Promise<void> {
  const sold = await endedBySale(work, stays);
  const held = stays.filter(hasVehicle).filter(({ id, endedAtMs }) => endedAtMs === null || sold.has(id));
  const runningLast = held.toSorted((one, other) => Number(sold.has(other.id)) - Number(sold.has(one.id)));
  const oneAVin = new Map(runningLast.map(({ dealerId, vin, vehicleId }) => [`${dealerId} ${vin}`, vehicleId]));
  if (oneAVin.size === 0) return;
  await work.db
    .updateTable('vehicles')
    .set({ status: 'off_lot', soldAt: null })
    .where(isAnyOf('id', [...oneAVin.values()]))
    .where(
      sql<boolean>`not exists (select from vehicles twin where twin.id <> vehicles.id
        and (twin.dealer_id, twin.vin) = (vehicles.dealer_id, vehicles.vin) and twin.status <> 'sold')`,
    )
    .execute();
}

export async function redateSale(work: Transaction, stay: AssignmentRow, soldAtMs: number): Promise<void> {
  if (!(await endedBySale(work, [stay])).has(stay.id)) return;
  const soldAt = new Date(soldAtMs);
  await work.db.updateTable('vehicles').set({ soldAt }).where('id', '=', stay.vehicleId).execute();
}

/** Puts an ended stay's vehicle on the lot again. Gives its id, which differs where the VIN was entered anew since. */
export async function bringVehicleBack({ db, actor }: Transaction, stay: AssignmentRow): Promise<string | null> {
  if (!hasVehicle(stay)) return null;
  const { dealerId, vin } = stay;
  const parked = await selectAssignments(db)
    .where((where) => where.and({ 'v.orgId': actor.orgId, 'v.vin': vin }))
    .where('v.status', '=', sql.lit('on_lot'))
    .where('a.endedAt', 'is', null)
    .executeTakeFirst();
  if (parked) {
    const message = `This vehicle is parked again, in ${parked.spaceLabel} for ${isolate(parked.dealerName)}. Void that stay first`;
    throw leadingTo(parked.id, ruleRefuses('duplicate_vin', message));
  }
  const unsold = await db
    .selectFrom('vehicles')
    .select('id')
    .where((where) => where.and({ dealerId, vin }))
    .where('status', '<>', sql.lit('sold'))
    .executeTakeFirst();
  const id = unsold?.id ?? stay.vehicleId;
  await db.updateTable('vehicles').set({ status: 'on_lot', soldAt: null }).where('id', '=', id).execute();
  return id;
}
