import { sql, type InferResult } from 'kysely';
import type { ReadingDb } from './database';

/** Entries, one row each. A payment that release 0.1.0 stored in parts is its first part, with the whole amount. */
export const wholeEntries = (db: ReadingDb) =>
  db
    .selectFrom('ledgerEntries as e')
    .select(['e.seq', 'e.kind', 'e.reversedKind', 'e.dealerId', 'e.paymentId', 'e.excessCents', 'e.opening'])
    .select(['e.automatic', 'e.originId', 'e.reference', 'e.datedAt', 'e.createdBy', 'e.createdByName', 'e.createdAt'])
    .select([
      // What allocations and reversals point at. It differs from `id` only for a payment in parts.
      'e.id as rowId',
      'e.reversesId as reversesRowId',
      sql<string>`case e.kind when 'settlement' then e.payment_id else e.id end`.as('id'),
      sql<string | null>`case e.reversed_kind when 'settlement' then e.payment_id else e.reverses_id end`.as(
        'reversesId',
      ),
      sql<string | null>`case when e.payment_id is null then e.assignment_id end`.as('assignmentId'),
      sql<number>`coalesce(e.payment_cents, e.amount_cents)`.as('amountCents'),
      sql<boolean>`(select true from ledger_entries r where r.reverses_id = e.id) is not null`.as('reversed'),
    ])
    .where(sql<boolean>`not e.later_part`);

export type EntryRow = InferResult<ReturnType<typeof wholeEntries>>[number];
