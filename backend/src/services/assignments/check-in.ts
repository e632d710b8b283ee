import { isStaff, type DecodedVin, type vehicleInput, type VehicleRecord } from '@lotkeeper/core';
import { sql } from 'kysely';
import type * as z from 'zod';
import type { AssignmentRow } from '../../db/assignment-rows';
import { findRunning } from './detail';
import { takeVehicleOffLot } from './end';
import { recordEvent } from './events';
import { onBehalfOf, type Call, type Reader, type Transaction } from '../context';
import { requireActiveDealer } from '../dealers/dealers';
import { invalid, Refusal, ruleRefuses } from '../refusals';
import { findVehicle } from '../vehicles/vehicles';
import { decodeVin } from '../vehicles/vin-decoder';

type CheckIn = z.output<typeof vehicleInput>;

const UNKNOWN_VIN = 'This VIN is not in the vehicle table. Type the make, model and year';

export function lookUpVin({ clock }: Call, vin: string): DecodedVin {
  const decoded = decodeVin(vin, clock.now());
  if (!decoded) throw new Refusal(404, { code: 'vin_unknown', message: UNKNOWN_VIN });
  return decoded;
}

/** Only the server's own decode, with a good check digit, is verified. */
function describe({ vin, make, model, year }: CheckIn, nowMs: number) {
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
  if (!dealerId && isStaff(work.actor.role)) throw invalid({ dealerId: 'Choose a space or a dealer' });
  const ownerId = dealerId ?? work.actor.id;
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

/** Saves a vehicle, and links it where an assignment is named. The dealer's unsold record of that VIN is reused. */
export async function checkIn(work: Transaction, input: CheckIn): Promise<VehicleRecord> {
  const { vin, assignmentId } = input;
  const assignment = assignmentId ? await findRunning(work, assignmentId) : null;
  const dealerId = await ownerOf(work, input, assignment);

  const vehicleId = await onBehalfOf(work, dealerId, async () => {
    await requireNotOnLot(work, vin);
    if (assignment?.vehicleId && !isStaff(work.actor.role)) {
      const message = `${assignment.spaceLabel} already has a vehicle. Ask a Manager to replace it`;
      throw ruleRefuses('has_vehicle', message, 'assignmentId');
    }
    const details = { ...describe(input, work.nowMs), status: assignment ? 'on_lot' : 'off_lot' } as const;
    const { id } = await work.db
      .insertInto('vehicles')
      .values({ orgId: work.actor.orgId, dealerId, vin, ...details })
      .onConflict((conflict) =>
        conflict.columns(['dealerId', 'vin']).where('status', '<>', sql.lit('sold')).doUpdateSet(details),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    if (assignment) {
      await takeVehicleOffLot(work, assignment);
      await work.db.updateTable('assignments').set({ vehicleId: id }).where('id', '=', assignment.id).execute();
      await recordEvent(work, assignment, { kind: 'vehicle_linked', from: assignment.vin, to: vin });
    }
    return id;
  });
  return findVehicle(work, vehicleId);
}
