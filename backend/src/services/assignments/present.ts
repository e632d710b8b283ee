import { dueCents, feeAt, toDecimal, toFee, toInstant, type Assignment, type Vehicle } from '@lotkeeper/core';
import { hasVehicle, type AssignmentRow, type VehicleColumns } from '../../db/assignment-rows';
import { toTerms } from '../terms';

export function toVehicle(id: string, row: VehicleColumns): Vehicle {
  const { dealerId, vin, make, model, year, verified, status, soldAt } = row;
  return { id, dealerId, vin, make, model, year, verified, status, soldAt: soldAt && soldAt.toISOString() };
}

export function toAssignment(row: AssignmentRow, atMs: number): Assignment {
  const fee = feeAt(row, atMs);
  return {
    id: row.id,
    lotId: row.lotId,
    spaceId: row.spaceId,
    spaceLabel: row.spaceLabel,
    dealerId: row.dealerId,
    dealerName: row.dealerName,
    vehicle: hasVehicle(row) ? toVehicle(row.vehicleId, row) : null,
    startedAt: toInstant(row.startedAtMs),
    endedAt: row.endedAtMs === null ? null : toInstant(row.endedAtMs),
    terms: toTerms(row),
    fee: toFee(fee),
    paid: toDecimal(row.paidCents),
    waived: toDecimal(row.waivedCents),
    due: toDecimal(dueCents(fee.amountCents, row.paidCents, row.waivedCents)),
  };
}
