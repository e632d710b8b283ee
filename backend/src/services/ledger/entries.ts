import { isMoney, toDecimal, type Entry, type StayAllocation } from '@lotkeeper/core';
import { sql } from 'kysely';
import type { ReadingDb } from '../../db/database';
import { wholeEntries, type EntryRow } from '../../db/entry-rows';
import { isAnyOf } from '../../db/many-rows';
import { dateAt } from '../calendar';
import type { Reader } from '../context';
import { found } from '../refusals';

/** One stay, or the stays that are now or were last in one space: the money follows the car. */
export interface Scope {
  by: 'assignmentId' | 'spaceId';
  id: string;
}

const NO_STAY = { assignmentId: null, spaceId: null, spaceLabel: null, lotName: null, car: null, vin: null };

/** The payment or credit that an entry is or takes back. */
const sourceOf = (row: EntryRow) => (isMoney(row.reversedKind ?? row.kind) ? (row.reversesRowId ?? row.rowId) : null);

const distinct = (ids: (string | null)[]) => [...new Set(ids)].filter((id) => id !== null);

/** What money pays, or had paid when it was taken back. */
const selectShares = (db: ReadingDb) =>
  db
    .selectFrom('allocations as x')
    .select('x.sourceId')
    .where(sql<boolean>`not x.source_reversed`)
    .groupBy('x.sourceId')
    .having(sql<boolean>`sum(x.amount_cents) > 0`);

async function sharesOf(db: ReadingDb, sourceIds: string[]) {
  if (sourceIds.length === 0) return [];
  const ofCharge = <Value>(column: string) =>
    sql<Value>`(select ${sql.ref(column)} from ledger_entries c where c.id = x.charge_id)`;
  return selectShares(db)
    .select(['x.assignmentId', 'x.chargeId', sql<number>`sum(x.amount_cents)::bigint`.as('cents')])
    .select([ofCharge<Entry['kind']>('c.kind').as('kind'), ofCharge<string | null>('c.reference').as('reference')])
    .where(isAnyOf('x.sourceId', sourceIds))
    .groupBy(['x.assignmentId', 'x.chargeId'])
    .orderBy(sql`min(x.seq)`)
    .execute();
}

async function staysById(db: ReadingDb, ids: string[]): Promise<Map<string | null, Omit<StayAllocation, 'amount'>>> {
  const stays = await db
    .selectFrom('assignments as a')
    .innerJoin('spaces as s', 's.id', 'a.spaceId')
    .innerJoin('lots as l', 'l.id', 's.lotId')
    .leftJoin('vehicles as v', 'v.id', 'a.vehicleId')
    .select(['a.id as assignmentId', 'a.spaceId', 's.label as spaceLabel', 'l.name as lotName', 'v.vin'])
    .select(sql<string | null>`coalesce(v.year || ' ' || v.make || ' ' || v.model, a.description)`.as('car'))
    .where(isAnyOf('a.id', ids))
    .execute();
  return new Map(stays.map((stay) => [stay.assignmentId, stay]));
}

async function dealerNames(db: ReadingDb, ids: string[]): Promise<Map<string, string>> {
  const dealers = await db.selectFrom('dealers').select(['id', 'name']).where(isAnyOf('id', ids)).execute();
  return new Map(dealers.map(({ id, name }) => [id, name]));
}

/** Rows in the API's form. Within a scope, a payment's amount is that scope's share. */
export async function presentEntries({ db, actor }: Reader, rows: EntryRow[], scope?: Scope): Promise<Entry[]> {
  if (rows.length === 0) return [];
  const allShares = await sharesOf(db, distinct(rows.map(sourceOf)));
  const stays = await staysById(db, distinct([...rows, ...allShares].map(({ assignmentId }) => assignmentId)));
  const names = await dealerNames(db, distinct(rows.map(({ dealerId }) => dealerId)));
  const bySource = new Map<string | null, typeof allShares>(allShares.map(({ sourceId }) => [sourceId, []]));
  for (const share of allShares) bySource.get(share.sourceId)?.push(share);

  return rows.map((row) => {
    const allocations: Entry['allocations'] = [];
    const otherAllocations: Entry['otherAllocations'] = [];
    const source = sourceOf(row);
    let scopeCents = 0;
    for (const { assignmentId, chargeId, cents, kind, reference } of bySource.get(source) ?? []) {
      const stay = stays.get(assignmentId);
      if (stay) allocations.push({ ...stay, amount: toDecimal(cents) });
      if (chargeId) otherAllocations.push({ entryId: chargeId, kind, reference, amount: toDecimal(cents) });
      if (scope && stay?.[scope.by] === scope.id) scopeCents += cents;
    }
    const stay = (allocations.length === 1 ? allocations[0] : stays.get(row.assignmentId)) ?? NO_STAY;
    const pays = isMoney(row.kind) && !row.reversed;
    // Spelled out, since spreading a row is slow.
    return {
      id: row.id,
      kind: row.kind,
      amount: toDecimal(scope && source ? scopeCents : row.amountCents),
      date: dateAt(row.datedAt.getTime(), actor.timeZone),
      opening: row.opening,
      dealerId: row.dealerId,
      dealerName: found(names.get(row.dealerId), 'The dealer'),
      assignmentId: stay.assignmentId,
      spaceId: stay.spaceId,
      spaceLabel: stay.spaceLabel,
      lotName: stay.lotName,
      car: stay.car,
      vin: stay.vin,
      paymentId: row.paymentId,
      paymentAmount: source ? toDecimal(row.amountCents) : null,
      excess: row.excessCents === null ? null : toDecimal(row.excessCents),
      allocations: pays ? allocations : [],
      otherAllocations: pays ? otherAllocations : [],
      reversesId: row.reversesId,
      reversedKind: row.reversedKind,
      reversed: row.reversed,
      automatic: row.automatic,
      reference: row.reference,
      createdBy: row.createdBy,
      createdByName: row.createdByName,
      createdAt: row.createdAt.toISOString(),
    };
  });
}

/** The entries of the scope's stays, the money that pays them, and the reversals of that money. */
export function entriesWithin(db: ReadingDb, { by, id }: Scope) {
  const stays =
    by === 'spaceId' ? sql`array(select id from assignments where space_id = ${id})` : sql`array[${id}::uuid]`;
  const sources = selectShares(db).where(sql<boolean>`x.assignment_id = any (${stays})`);
  return wholeEntries(db).where(sql<boolean>`e.id = any (array(
    with sources as ${sources}
    select id from ledger_entries where assignment_id = any (${stays}) and payment_id is null
    union all select source_id from sources
    union all select id from ledger_entries where reverses_id = any (array(select source_id from sources))))`);
}

/** Oldest first. */
export async function entriesOfStay(reader: Reader, assignmentId: string): Promise<Entry[]> {
  const scope = { by: 'assignmentId', id: assignmentId } as const;
  return presentEntries(reader, await entriesWithin(reader.db, scope).orderBy('e.seq').execute(), scope);
}

/** A payment, its excess and their reversals, oldest first. */
export const rowsOfPayment = ({ db }: Reader, paymentId: string) =>
  wholeEntries(db).where('e.paymentId', '=', paymentId).orderBy('e.seq').execute();

/** A payment in parts is found by its own id, or by any part's. */
export async function findEntryRow(reader: Reader, id: string): Promise<EntryRow> {
  const { db } = reader;
  const row = await wholeEntries(db).where('e.id', '=', id).executeTakeFirst();
  if (row) return row;
  const part = await db
    .selectFrom('ledgerEntries')
    .select(['paymentId', 'kind'])
    .where('id', '=', id)
    .executeTakeFirst();
  const rows = await rowsOfPayment(reader, part?.paymentId ?? id);
  return found(
    rows.find(({ kind }) => kind === (part?.kind ?? 'settlement')),
    'The entry',
  );
}

export async function findEntry(reader: Reader, id: string): Promise<Entry> {
  return found((await presentEntries(reader, [await findEntryRow(reader, id)]))[0], 'The entry');
}
