import type { RequestStatus, SpaceState } from '@lotkeeper/core';
import type { Generated, GeneratedAlways } from 'kysely';
import type { InOrganisation, Ordered, TermsColumns } from './columns';

export interface LotTables {
  lots: Ordered &
    TermsColumns & { name: string; rows: number; cols: number; labelDigits: number; revision: GeneratedAlways<string> };
  spaces: InOrganisation & {
    lotId: string;
    label: string;
    row: number;
    col: number;
    hasCharger: Generated<boolean>;
    state: Generated<SpaceState>;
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
  };
}

export const LOT_PRIVILEGES = {
  lots: 'select, insert, update (name, rows, cols, included_days, grace_hours, rate_cents)',
  spaces: 'select, insert, update (state, has_charger, archived)',
  space_requests: 'select, update (status, reason, decided_by, decided_at, assignment_id)',
};
