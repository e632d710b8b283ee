import type { Generated, GeneratedAlways } from 'kysely';

export interface InOrganisation {
  id: Generated<string>;
  orgId: string;
}

export interface Ordered extends InOrganisation {
  seq: GeneratedAlways<number>;
}

export interface TermsColumns {
  includedDays: number;
  graceHours: number;
  rateCents: number;
}

export interface Authored {
  createdBy: string;
  createdByName: string;
  createdAt: Date;
}
