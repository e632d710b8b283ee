import type { StatementHead, StatementLine } from '@lotkeeper/core';
import type { GeneratedAlways } from 'kysely';
import type { Authored } from './columns';

/** The description is made of the title and the notes, so it is not stored. */
export type StoredLine = Omit<StatementLine, 'description'>;

interface OfClose {
  orgId: string;
  closeSeq: number;
  dealerId: string;
}

export interface StatementTables {
  closedMonths: Authored & {
    seq: GeneratedAlways<number>;
    orgId: string;
    month: string;
    startsAt: Date | null;
    endsAt: Date;
    seenRevision: number;
    reopenedAt: Date | null;
    reopenedReason: string | null;
  };
  statements: OfClose &
    Omit<StatementHead, 'from' | 'opening' | 'closing' | 'withdrawnAt'> & {
      fromMonth: string | null;
      openingCents: number;
      closingCents: number;
      stayChargesCents: number;
      lines: StoredLine[];
      withdrawnAt: Date | null;
    };
  closingBalances: OfClose & { closingCents: number };
  billedStays: OfClose & { assignmentId: string; feeCents: number; waivedCents: number };
}

export const STATEMENT_PRIVILEGES = {
  closed_months: `select (seq, org_id, month, starts_at, ends_at, seen_revision, reopened_at), insert,
    update (reopened_at, reopened_reason)`,
  statements: 'select, insert, update (withdrawn_at, withdrawn_reason)',
  closing_balances: 'select, insert',
  billed_stays: 'select, insert',
};
