import { randomUUID } from 'node:crypto';
import { reversalKindOf, type Cents, type EntryKind } from '@lotkeeper/core';
import type { EntryRow } from '../../db/entry-rows';
import { insertRows } from '../../db/many-rows';
import { authorship, type Transaction } from '../context';

export interface NewEntry {
  id?: string;
  kind: EntryKind;
  dealerId: string;
  amountCents: Cents;
  datedAt: Date;
  reference?: string | null;
  assignmentId?: string | null;
  spaceId?: string;
  opening?: boolean;
  paymentId?: string | null;
  excessCents?: Cents | null;
  reversesId?: string;
  reversedKind?: EntryKind;
  automatic?: boolean;
  originId?: string;
}

/** The only way into the ledger. Its triggers keep the totals; `rebalance` must follow before the write ends. */
export function appendEntries(work: Transaction, entries: NewEntry[]): Promise<void> {
  const author = authorship(work);
  return insertRows(
    work.db,
    'ledgerEntries',
    entries.map((entry) => ({
      ...author,
      id: entry.id ?? randomUUID(),
      kind: entry.kind,
      dealerId: entry.dealerId,
      amountCents: entry.amountCents,
      datedAt: entry.datedAt,
      reference: entry.reference,
      assignmentId: entry.assignmentId,
      spaceId: entry.spaceId,
      opening: entry.opening ?? false,
      paymentId: entry.paymentId,
      excessCents: entry.excessCents,
      reversesId: entry.reversesId,
      reversedKind: entry.reversedKind,
      automatic: entry.automatic ?? false,
      originId: entry.originId,
    })),
  );
}

export const reversalOf = (taken: EntryRow, datedAt: Date, reference: string | undefined): NewEntry => ({
  kind: reversalKindOf(taken.kind),
  reversesId: taken.rowId,
  reversedKind: taken.kind,
  dealerId: taken.dealerId,
  amountCents: taken.amountCents,
  assignmentId: taken.assignmentId,
  opening: taken.opening,
  paymentId: taken.paymentId,
  excessCents: taken.excessCents,
  datedAt,
  reference,
});
