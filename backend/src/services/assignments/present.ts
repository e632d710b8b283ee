import { dueCents, standingFee, toDecimal, toFee, toInstant, type Assignment } from '@lotkeeper/core';
import { hasVehicle, type AssignmentRow } from '../../db/assignment-rows';
import { toTerms } from '../terms';
import { toVehicle } from '../vehicles/vehicles';

export function toAssignment(row: AssignmentRow, nowMs: number, fee = standingFee(row, nowMs)): Assignment {
  return {
    id: row.id,
    lotId: row.lotId,
    lotName: row.lotName,
    spaceId: row.spaceId,
    spaceLabel: row.spaceLabel,
    dealerId: row.dealerId,
    dealerName: row.dealerName,
    vehicle: hasVehicle(row) ? toVehicle(row.vehicleId, row) : null,
    startedAt: toInstant(row.startedAtMs),
    endedAt: row.endedAtMs === null ? null : toInstant(row.endedAtMs),
    stockNumber: row.stockNumber,
    description: row.description,
    voidedAt: row.voidedAtMs === null ? null : toInstant(row.voidedAtMs),
    billedThrough: row.billedThrough,
    billedBefore: toDecimal(row.billedBeforeCents),
    terms: toTerms(row),
    fee: toFee(fee),
    paid: toDecimal(row.paidCents),
    waived: toDecimal(row.waivedCents),
    due: toDecimal(dueCents(fee.amountCents, row.paidCents, row.waivedCents, row.billedBeforeCents)),
  };
}
