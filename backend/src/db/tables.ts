import type { EntryKind, EventKind, Phase, RequestStatus, Role, SpaceState, VehicleStatus } from '@lotkeeper/core';
import type { Generated, GeneratedAlways } from 'kysely';

interface InOrganisation {
  id: Generated<string>;
  orgId: string;
}

interface Ordered extends InOrganisation {
  seq: GeneratedAlways<number>;
}

export interface TermsColumns {
  includedDays: number;
  graceHours: number;
  rateCents: number;
}

interface Authored {
  createdBy: string;
  createdByName: string;
  createdAt: Date;
}

interface Token {
  tokenHash: string;
  accountId: string;
  expiresAt: Date;
}

/** The tables as the migrations leave them, in camelCase. */
export interface Tables {
  migrations: { name: string };
  organisations: { id: Generated<string>; name: string; currency: string; createdAt: Date };
  accounts: { id: Generated<string>; email: string; passwordHash: string | null; signUpName: string | null };
  signIns: Token;
  passwordLinks: Token;
  strikes: { keyHash: string; expiresAt: Date };
  members: InOrganisation & {
    accountId: string;
    email: string;
    displayName: string;
    role: Role;
    active: Generated<boolean>;
    accepted: Generated<boolean>;
    pushToken: string | null;
  };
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
  vehicles: Ordered & {
    dealerId: string;
    vin: string;
    make: string;
    model: string;
    year: number;
    verified: boolean;
    status: VehicleStatus;
    soldAt: Date | null;
  };
  assignments: Ordered &
    TermsColumns & {
      lotId: string;
      spaceId: string;
      dealerId: string;
      vehicleId: string | null;
      startedAt: Date;
      endedAt: Date | null;
      earliestArrival: Date | null;
      finalPhase: Phase | null;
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
