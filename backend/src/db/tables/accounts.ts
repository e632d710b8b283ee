import type { Role } from '@lotkeeper/core';
import type { Generated } from 'kysely';
import type { InOrganisation } from './columns';

interface Token {
  tokenHash: string;
  accountId: string;
  expiresAt: Date;
}

export interface AccountTables {
  organisations: { id: Generated<string>; name: string; currency: string; timeZone: string | null; createdAt: Date };
  accounts: { id: Generated<string>; email: string; passwordHash: string | null; signUpName: string | null };
  signIns: Token;
  passwordLinks: Token;
  strikes: { keyHash: string; expiresAt: Date };
  idempotencyKeys: { accountId: string; key: string; requestHash: string; reply: string; expiresAt: Date };
  members: InOrganisation & {
    accountId: string;
    email: string;
    displayName: string;
    role: Role;
    active: Generated<boolean>;
    accepted: Generated<boolean>;
    pushToken: string | null;
  };
}

export const ACCOUNT_PRIVILEGES = {
  organisations: 'select',
  members: `select (id, org_id, account_id, email, display_name, role, active, accepted),
    insert (org_id, account_id, email, display_name, role), update (display_name, role, active, push_token)`,
};
