import { isStaff, type vehicleChangeInput, type VehicleRecord } from '@lotkeeper/core';
import type * as z from 'zod';
import { onBehalfOf, type Transaction } from '../context';
import { requireExpected } from '../expected';
import { forbidden, ruleRefuses } from '../refusals';
import { findVehicle } from '../vehicles/vehicles';
import { decodeVin } from '../vehicles/vin-decoder';
import { recordEvent } from './events';

type Change = z.output<typeof vehicleChangeInput>;

async function requireVinUnused({ db, actor }: Transaction, { dealerId, status }: VehicleRecord, vin: string) {
  if (status === 'sold') return;
  const others = await db
    .selectFrom('vehicles')
    .select(['dealerId', 'status'])
    .where((where) => where.and({ orgId: actor.orgId, vin }))
    .execute();
  if (others.some((other) => other.status === 'on_lot')) {
    throw ruleRefuses('duplicate_vin', 'A vehicle with this VIN is already on the lot. Check the VIN', 'vin');
  }
  if (others.some((other) => other.status === 'off_lot' && other.dealerId === dealerId)) {
    const message = 'This dealer already has a vehicle with this VIN. Use Replace the vehicle, on the space';
    throw ruleRefuses('duplicate_vin', message, 'vin');
  }
}

/** A new VIN brings its own details, unless they are given. It is verified while it says what the VIN decodes to. */
export async function changeVehicle(work: Transaction, id: string, { expected, ...change }: Change) {
  const before = await findVehicle(work, id);
  if (change.vin !== undefined && !isStaff(work.actor.role))
    throw forbidden('forbidden', 'Ask a Manager to change a VIN');
  requireExpected(expected, before);

  const vin = change.vin ?? before.vin;
  const newVin = vin !== before.vin;
  if (newVin) await requireVinUnused(work, before, vin);
  const decoded = decodeVin(vin, work.nowMs);
  const { make, model, year } = { ...before, ...(newVin && decoded), ...change };
  const verified = !!decoded?.checkDigitOk && decoded.make === make && decoded.model === model && decoded.year === year;

  await onBehalfOf(work, before.dealerId, () =>
    work.db.updateTable('vehicles').set({ vin, make, model, year, verified }).where('id', '=', id).execute(),
  );
  if (newVin && before.assignmentId) {
    const stay = { id: before.assignmentId, dealerId: before.dealerId };
    await recordEvent(work, stay, { kind: 'vehicle_linked', from: before.vin, to: vin });
  }
  return findVehicle(work, id);
}
