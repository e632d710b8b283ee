import type { EventKind, Phase } from '@lotkeeper/core';
import type { GeneratedAlways } from 'kysely';
import type { Authored, Ordered, TermsColumns } from './columns';

export interface AssignmentTables {
  assignments: Ordered &
    TermsColumns & {
      lotId: string;
      spaceId: string;
      dealerId: string;
      vehicleId: string | null;
      startedAt: Date;
      endedAt: Date | null;
      originalId: string | null;
      finalPhase: Phase | null;
      stockNumber: string | null;
      description: string | null;
      voidedAt: Date | null;
      billedThrough: string | null;
      billedThroughAt: Date | null;
      billedBeforeCents: GeneratedAlways<number>;
      chargedCents: GeneratedAlways<number | null>;
      paidCents: GeneratedAlways<number>;
      waivedCents: GeneratedAlways<number>;
      revision: GeneratedAlways<number>;
    };
  assignmentEvents: Authored & {
    seq: GeneratedAlways<number>;
    orgId: string;
    dealerId: string;
    assignmentId: string;
    kind: EventKind;
    fromValue: string | null;
    toValue: string | null;
    reason: string | null;
    leftSpaceId: string | null;
    leftAt: Date | null;
  };
}

const CORRECTABLE = `space_id, vehicle_id, started_at, ended_at, final_phase, included_days, grace_hours, rate_cents,
  stock_number, description, billed_through, billed_through_at, voided_at`;

export const ASSIGNMENT_PRIVILEGES = {
  assignments: `select, insert (id, org_id, lot_id, dealer_id, original_id, ${CORRECTABLE}),
    update (${CORRECTABLE})`,
  assignment_events: 'select, insert',
};
