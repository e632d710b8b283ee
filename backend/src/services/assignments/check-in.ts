import {
  isolate,
  isStaff,
  type DecodedVin,
  type NewVehicle,
  type vehicleInput,
  type VehicleRecord,
  type VehicleStatus,
} from '@lotkeeper/core';
import { sql } from 'kysely';
import type * as z from 'zod';
import type { AssignmentRow } from '../../db/assignment-rows';
import { findRunning } from './detail';
import { takeVehicleOffLot } from './end';
import { recordEvent } from './events';
import { onBehalfOf, type Call, type Reader, type Transaction } from '../context';
import { requireActiveDealer } from '../dealers/dealers';
import { invalid, Refusal, ruleRefuses, stateChanged } from '../refusals';
import { findVehicle } from '../vehicles/vehicles';
import { decodeVin, makeAndYearOf } from '../vehicles/vin-decoder';

type CheckIn = z.output<typeof vehicleInput>;

const UNKNOWN_VIN = 'This VIN is not in the vehicle table. Type the make, model and year';

export function lookUpVin({ clock }: Call, vin: string): DecodedVin {
  const decoded = decodeVin(vin, clock.now());
  if (decoded) return decoded;
  throw new Refusal(404, { code: 'vin_unknown', message: UNKNOWN_VIN, known: makeAndYearOf(vin, clock.now()) });
}

/** Only the server's own decode, with a good check digit, is verified. */
function describe({ vin, make, model, year }: NewVehicle, nowMs: number) {
  if (make && model && year) return { make, model, year, verified: false };
  if (make || model || year) {
    const missing = Object.entries({ make, model, year }).filter(([, value]) => !value);
    throw invalid(Object.fromEntries(missing.map(([field]) => [field, `Enter the ${field}`])));
  }
  const decoded = decodeVin(vin, nowMs);
  if (!decoded) throw ruleRefuses('vin_unknown', UNKNOWN_VIN, 'vin');
  return { make: decoded.make, model: decoded.model, year: decoded.year, verified: decoded.checkDigitOk };
}

async function ownerOf(work: Reader, { dealerId }: CheckIn, assignment: AssignmentRow | null): Promise<string> {
  if (assignment) {
    if (!dealerId || dealerId === assignment.dealerId) return assignment.dealerId;
    throw invalid({ dealerId: `${assignment.spaceLabel} is assigned to another dealer` });
  }
  const ownerId = dealerId ?? work.actor.dealerId;
  if (!ownerId) throw invalid({ dealerId: 'Choose a space or a dealer' });
  await requireActiveDealer(work, ownerId);
  return ownerId;
}

async function requireNotOnLot({ db, actor }: Reader, vin: string): Promise<void> {
  const onLot = await db
    .selectFrom('vehicles')
    .select('id')
    .where((where) => where.and({ orgId: actor.orgId, vin }))
    .where('status', '=', sql.lit('on_lot'))
    .executeTakeFirst();
  if (!onLot) return;
  throw ruleRefuses('duplicate_vin', 'A vehicle with this VIN is already on the lot. Check the VIN', 'vin');
}

/** The dealer's unsold record of that VIN is reused. */
async function saveVehicle(work: Transaction, dealerId: string, vehicle: NewVehicle, status: VehicleStatus) {
  await requireNotOnLot(work, vehicle.vin);
  const details = { ...describe(vehicle, work.nowMs), status };
  const { id } = await work.db
    .insertInto('vehicles')
    .values({ orgId: work.actor.orgId, dealerId, vin: vehicle.vin, ...details })
    .onConflict((conflict) =>
      conflict.columns(['dealerId', 'vin']).where('status', '<>', sql.lit('sold')).doUpdateSet(details),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Saves a vehicle as the one on a running assignment, in place of any other. Returns its id. */
export async function linkVehicle(work: Transaction, assignment: AssignmentRow, vehicle: NewVehicle): Promise<string> {
  const vehicleId = await saveVehicle(work, assignment.dealerId, vehicle, 'on_lot');
  await takeVehicleOffLot(work, assignment);
  await work.db.updateTable('assignments').set({ vehicleId }).where('id', '=', assignment.id).execute();
  await recordEvent(work, assignment, { kind: 'vehicle_linked', from: assignment.vin, to: vehicle.vin });
  return vehicleId;
}

function requireRoomFor({ actor }: Reader, { expectedVehicleId }: CheckIn, row: AssignmentRow): void {
  if (row.vehicleId && !isStaff(actor.role)) {
    throw ruleRefuses(
      'has_vehicle',
      `${row.spaceLabel} already has a vehicle. Ask a Manager to replace it`,
      'assignmentId',
    );
  }
  if (expectedVehicleId === undefined || expectedVehicleId === row.vehicleId) return;
  const held = row.vehicleId ? `a ${isolate(`${row.year} ${row.make} ${row.model}`)}` : 'no vehicle';
  throw stateChanged(`${row.spaceLabel} now has ${held}`);
}

/** Saves a vehicle, and links it where an assignment is named. */
export async function checkIn(work: Transaction, input: CheckIn): Promise<VehicleRecord> {
  const assignment = input.assignmentId ? await findRunning(work, input.assignmentId) : null;
  const dealerId = await ownerOf(work, input, assignment);
  const vehicleId = await onBehalfOf(work, dealerId, async () => {
    if (!assignment) return saveVehicle(work, dealerId, input, 'off_lot');
    // The same car again is a duplicate, and is refused as one.
    if (assignment.vin !== input.vin) requireRoomFor(work, input, assignment);
    const { stockNumber } = input;
    if (stockNumber)
      await work.db.updateTable('assignments').set({ stockNumber }).where('id', '=', assignment.id).execute();
    return linkVehicle(work, assignment, input);
  });
  return findVehicle(work, vehicleId);
}
