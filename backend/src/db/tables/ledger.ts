import type { EntryKind } from '@lotkeeper/core';
import type { GeneratedAlways } from 'kysely';
import type { Authored, InOrganisation, Ordered } from './columns';

interface OfDealer {
  orgId: string;
  dealerId: string;
}

export interface LedgerTables {
  ledgerEntries: Ordered &
    Authored & {
      dealerId: string;
      assignmentId: string | null;
      spaceId: string | null;
      kind: EntryKind;
      amountCents: number;
      datedAt: Date;
      opening: boolean;
      paymentId: string | null;
      excessCents: number | null;
      reversesId: string | null;
      reversedKind: EntryKind | null;
      automatic: boolean;
      originId: string | null;
      reference: string | null;
      paymentCents: GeneratedAlways<number | null>;
      laterPart: GeneratedAlways<boolean>;
    };
  allocations: OfDealer & {
    seq: GeneratedAlways<number>;
    sourceId: string;
    assignmentId: string | null;
    chargeId: string | null;
    amountCents: number;
    sourceReversed: boolean;
  };
  claimedIds: InOrganisation & { bodyHash: string };
  openEntries: OfDealer & { entryId: string; leftCents: GeneratedAlways<number> };
  dealerTotals: OfDealer & { postedCents: GeneratedAlways<number> };
}

export const LEDGER_PRIVILEGES = {
  ledger_entries: `select, insert (id, org_id, dealer_id, assignment_id, space_id, kind, amount_cents, dated_at, opening,
    payment_id, excess_cents, reverses_id, reversed_kind, automatic, origin_id, reference,
    created_by, created_by_name, created_at)`,
  allocations: 'select, insert',
  claimed_ids: 'select, insert',
  open_entries: 'select',
  dealer_totals: 'select',
};
