import type { EntryKind } from '@lotkeeper/core';
import type { GeneratedAlways } from 'kysely';
import type { Authored, InOrganisation, Ordered } from './columns';

export interface LedgerTables {
  ledgerEntries: Ordered &
    Authored & {
      dealerId: string;
      assignmentId: string;
      spaceId: string;
      kind: EntryKind;
      amountCents: number;
      paymentId: string | null;
      paymentCents: number | null;
      reversesId: string | null;
      reference: string | null;
    };
  receipts: InOrganisation & { bodyHash: string };
  dealerDebts: { dealerId: string; orgId: string; dueCents: GeneratedAlways<number> };
}

export const LEDGER_PRIVILEGES = {
  ledger_entries: 'select, insert',
  receipts: 'select, insert',
  dealer_debts: 'select',
};
