import type { RequestStatus, SpaceState } from '@lotkeeper/core';
import type { Generated, GeneratedAlways } from 'kysely';
import type { InOrganisation, Ordered, TermsColumns } from './columns';

export interface LotTables {
  lots: Ordered &
    TermsColumns & {
      name: string;
      rows: number;
      cols: number;
      labelDigits: number;
      archived: Generated<boolean>;
      revision: GeneratedAlways<string>;
    };
  spaces: InOrganisation & {
    lotId: string;
    label: string;
    row: number;
    col: number;
    hasCharger: Generated<boolean>;
    state: Generated<SpaceState>;
    gap: Generated<boolean>;
    archived: Generated<boolean>;
  };
  spaceRequests: Ordered & {
    spaceId: string;
    dealerId: string;
    note: string | null;
    status: Generated<RequestStatus>;
    reason: string | null;
    createdAt: Date;
    decidedBy: string | null;
    decidedAt: Date | null;
    assignmentId: string | null;
    awaitsDismissal: Generated<boolean>;
  };
}

export const LOT_PRIVILEGES = {
  lots: 'select, insert, update (name, rows, cols, included_days, grace_hours, rate_cents, archived)',
  spaces: 'select, insert, update (state, has_charger, gap, archived)',
  space_requests: `select, insert (org_id, space_id, dealer_id, note, created_at),
    update (status, reason, decided_by, decided_at, assignment_id, awaits_dismissal)`,
};
