import { randomUUID } from 'node:crypto';
import { toDecimal, type Cents, type Entry, type EntryKind } from '@lotkeeper/core';
import { sql, type InferResult } from 'kysely';
import { byId } from '../../db/by-id';
import type { ReadingDb } from '../../db/database';
import { authorship, type Reader, type Transaction } from '../context';

/** An entry is shown under the space that its assignment is now or was last in, so the money follows the car. */
export const selectEntries = (db: ReadingDb) =>
  db
    .selectFrom('ledgerEntries as e')
    .innerJoin('assignments as a', 'a.id', 'e.assignmentId')
    .innerJoin('spaces as s', 's.id', 'a.spaceId')
    .innerJoin('members as d', 'd.id', 'e.dealerId')
    .select(['e.id', 'e.seq', 'e.kind', 'e.amountCents', 'e.dealerId', 'd.displayName as dealerName'])
    .select(['a.spaceId', 's.label as spaceLabel', 'e.assignmentId', 'e.paymentId', 'e.paymentCents', 'e.reversesId'])
    .select(['e.reference', 'e.createdBy', 'e.createdByName', 'e.createdAt'])
    .select(sql<boolean>`(select true from ledger_entries r where r.reverses_id = e.id) is not null`.as('reversed'));

export type EntryRow = InferResult<ReturnType<typeof selectEntries>>[number];

// Spelled out, since spreading the rest of a row is slow.
export const toEntry = (row: EntryRow): Entry => ({
  id: row.id,
  kind: row.kind,
  amount: toDecimal(row.amountCents),
  dealerId: row.dealerId,
  dealerName: row.dealerName,
  spaceId: row.spaceId,
  spaceLabel: row.spaceLabel,
  assignmentId: row.assignmentId,
  paymentId: row.paymentId,
  paymentAmount: row.paymentCents === null ? null : toDecimal(row.paymentCents),
  reversesId: row.reversesId,
  reversed: row.reversed,
  reference: row.reference,
  createdBy: row.createdBy,
  createdByName: row.createdByName,
  createdAt: row.createdAt.toISOString(),
});

type EntryKey = 'id' | 'assignmentId' | 'paymentId' | 'reversesId';

const byKey = (key: EntryKey) => byId((db, id) => selectEntries(db).where(`e.${key}`, '=', id).orderBy('e.seq'));
const ENTRIES_BY = {
  id: byKey('id'),
  assignmentId: byKey('assignmentId'),
  paymentId: byKey('paymentId'),
  reversesId: byKey('reversesId'),
};

/** Oldest first. */
export const entryRowsWhere = ({ db }: Reader, key: EntryKey, id: string) => ENTRIES_BY[key](db, id);

export async function entriesWhere(work: Reader, key: EntryKey, id: string): Promise<Entry[]> {
  return (await entryRowsWhere(work, key, id)).map(toEntry);
}

export interface NewEntry {
  id?: string;
  kind: EntryKind;
  on: { id: string; dealerId: string; spaceId: string };
  amountCents: Cents;
  paymentId?: string | null;
  paymentCents?: Cents | null;
  reversesId?: string;
  reference?: string;
}

// A statement takes a limited number of parameters, and one payment can have thousands of parts.
const ROWS_A_STATEMENT = 1000;

/** The only way into the ledger. Its triggers keep the totals of each assignment and dealer. */
export async function appendEntries(work: Transaction, entries: NewEntry[]): Promise<void> {
  const rows = entries.map(({ id = randomUUID(), on, ...entry }) => ({
    ...authorship(work),
    ...entry,
    id,
    assignmentId: on.id,
    dealerId: on.dealerId,
    spaceId: on.spaceId,
  }));
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
    await work.db
      .insertInto('ledgerEntries')
      .values(rows.slice(start, start + ROWS_A_STATEMENT))
      .execute();
  }
}
