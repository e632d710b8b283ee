import type { Generated, GeneratedAlways } from 'kysely';
import type { InOrganisation, TermsColumns } from './columns';

export interface DealerTables {
  dealers: InOrganisation &
    Record<keyof TermsColumns, number | null> & {
      name: string;
      email: string | null;
      active: Generated<boolean>;
      revision: GeneratedAlways<string>;
    };
}

export const DEALER_PRIVILEGES = {
  dealers: 'select, insert, update (name, email, active, included_days, grace_hours, rate_cents)',
};
