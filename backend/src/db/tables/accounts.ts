import type { Role } from '@lotkeeper/core';
import type { Generated } from 'kysely';
import type { InOrganisation } from './columns';

interface Token {
  tokenHash: string;
  accountId: string;
  expiresAt: Date;
}

export interface AccountTables {
  organisations: {
    id: Generated<string>;
    name: string;
    currency: string;
    timeZone: string | null;
    paymentDays: Generated<number>;
    details: string | null;
    createdAt: Date;
  };
  accounts: { id: Generated<string>; email: string; passwordHash: string | null; signUpName: string | null };
  signIns: Token;
  passwordLinks: Token;
  strikes: { id: Generated<string>; keyHash: string; emailHash: string | null; expiresAt: Date };
  idempotencyKeys: { accountId: string; key: string; requestHash: string; reply: string; expiresAt: Date };
  members: InOrganisation & {
    accountId: string;
    email: string;
    displayName: string;
    role: Role;
    active: Generated<boolean>;
    accepted: Generated<boolean>;
    dealerId: string | null;
    mailOn: Generated<boolean>;
    inviteExpiresAt: Date | null;
    pushToken: string | null;
  };
}

export const ACCOUNT_PRIVILEGES = {
  organisations: 'select, update (name, currency, time_zone, payment_days, details)',
  members: `select (id, org_id, account_id, email, display_name, role, active, accepted, dealer_id, mail_on,
      invite_expires_at),
    insert (org_id, account_id, email, display_name, role, id, dealer_id),
    update (email, display_name, role, active, dealer_id, mail_on, invite_expires_at, push_token)`,
};
