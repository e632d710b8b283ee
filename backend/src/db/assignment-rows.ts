import type { List, Vehicle } from '@lotkeeper/core';
import { sql, type InferResult } from 'kysely';
import type { ReadingDb } from './database';

export const epochMs = <Value>(column: string) => sql<Value>`(date_part('epoch', ${sql.ref(column)}) * 1000)::bigint`;

/** Assignments with what their money depends on. A row is a `Stay`, so the fee function takes it as it is. */
export function selectStays(db: ReadingDb) {
  return db
    .selectFrom('assignments as a')
    .select([
      'a.id',
      'a.seq',
      'a.lotId',
      'a.spaceId',
      'a.dealerId',
      'a.includedDays',
      'a.graceHours',
      'a.rateCents',
      'a.paidCents',
      'a.waivedCents',
      'a.billedBeforeCents',
      epochMs<number | null>('a.billedThroughAt').as('billedThroughMs'),
      epochMs<number | null>('a.voidedAt').as('voidedAtMs'),
      epochMs<number>('a.startedAt').as('startedAtMs'),
      epochMs<number | null>('a.endedAt').as('endedAtMs'),
    ]);
}
export type StayRow = InferResult<ReturnType<typeof selectStays>>[number];

/** Assignments with all that their API form needs. */
export function selectAssignments(db: ReadingDb) {
  return selectStays(db)
    .innerJoin('spaces as s', 's.id', 'a.spaceId')
    .innerJoin('lots as l', 'l.id', 'a.lotId')
    .innerJoin('dealers as d', 'd.id', 'a.dealerId')
    .leftJoin('vehicles as v', 'v.id', 'a.vehicleId')
    .select(['a.originalId', 'a.vehicleId', 's.label as spaceLabel', 'd.name as dealerName'])
    .select(['l.name as lotName', 'a.stockNumber', 'a.description', 'a.billedThrough'])
    .select(['v.vin', 'v.make', 'v.model', 'v.year', 'v.verified', 'v.status', 'v.soldAt']);
}
export type AssignmentRow = InferResult<ReturnType<typeof selectAssignments>>[number];

/** A page of a list as it was at one instant, and as it stays until the next fee steps or changes its phase. */
export interface RankedPage extends List<AssignmentRow> {
  rankedAtMs: number;
  holdsUntilMs: number;
}

export type VehicleColumns = Omit<Vehicle, 'id' | 'soldAt'> & { soldAt: Date | null };

/** The columns of the left join are there together or not at all. */
export const hasVehicle = (row: AssignmentRow): row is AssignmentRow & VehicleColumns & { vehicleId: string } =>
  row.vehicleId !== null;
