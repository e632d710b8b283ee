// The statements that write assignments: one each, for one stay or for thousands. They check nothing.
import { standingFee, toInstant, type SpaceState, type Stay } from '@lotkeeper/core';
import { sql } from 'kysely';
import { insertRows, isAnyOf, recordsOf } from '../../db/many-rows';
import type { Transaction } from '../context';

export interface StoredStay extends Stay {
  id: string;
  lotId: string;
  spaceId: string;
  dealerId: string;
  vehicleId?: string | null;
  stockNumber?: string | null;
  description?: string | null;
  billedThrough?: string | null;
  billedThroughMs?: number | null;
  /** Where it replaces a stay that was entered for the wrong dealer: the first of them. */
  originalId?: string | null;
  voidedAtMs?: number | null;
}

export const idsOf = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);

export const instantOrNull = (ms: number | null) => (ms === null ? null : toInstant(ms));
const dateOrNull = (ms: number | null = null) => (ms === null ? null : new Date(ms));

const toColumns = (stay: StoredStay, nowMs: number) => ({
  spaceId: stay.spaceId,
  vehicleId: stay.vehicleId,
  startedAt: new Date(stay.startedAtMs),
  endedAt: dateOrNull(stay.endedAtMs),
  finalPhase: stay.endedAtMs === null ? null : standingFee(stay, nowMs).phase,
  includedDays: stay.includedDays,
  graceHours: stay.graceHours,
  rateCents: stay.rateCents,
  stockNumber: stay.stockNumber,
  description: stay.description,
  billedThrough: stay.billedThrough,
  billedThroughAt: dateOrNull(stay.billedThroughMs),
  voidedAt: dateOrNull(stay.voidedAtMs),
});

export function insertStays({ db, actor: { orgId }, nowMs }: Transaction, stays: readonly StoredStay[]): Promise<void> {
  const rows = stays.map((stay) => {
    const { id, lotId, dealerId, originalId } = stay;
    return { id, orgId, lotId, dealerId, originalId, ...toColumns(stay, nowMs) };
  });
  return insertRows(db, 'assignments', rows);
}

export async function updateStays({ db, nowMs }: Transaction, stays: readonly StoredStay[]): Promise<void> {
  if (!stays[0]) return;
  const rows = stays.map((stay) => ({ id: stay.id, ...toColumns(stay, nowMs) }));
  const settings = Object.keys(toColumns(stays[0], nowMs)).map(
    (name) => sql`${sql.id(name)} = ${sql.id('given', name)}`,
  );
  await sql`update assignments a set ${sql.join(settings)}
    from ${recordsOf('assignments', rows).source} as given
    where a.id = given.id and ${isAnyOf('a.id', idsOf(stays))}`.execute(db);
}

/** Sets the spaces of those stays that are running. */
export async function setSpacesOf({ db }: Transaction, stays: readonly StoredStay[], state: SpaceState): Promise<void> {
  const ids = stays.filter(({ endedAtMs }) => endedAtMs === null).map(({ spaceId }) => spaceId);
  if (ids.length > 0) await db.updateTable('spaces').set({ state }).where(isAnyOf('id', ids)).execute();
}
