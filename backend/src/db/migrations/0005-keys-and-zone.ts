import { script } from './script';

export const keysAndZone = script(`
-- The first reply to each Idempotency-Key, so that a write that is sent again happens once.
create table idempotency_keys (
  account_id uuid not null references accounts on delete cascade,
  key uuid not null,
  request_hash text not null,
  reply text not null,
  expires_at timestamptz not null,
  primary key (account_id, key)
);
create index on idempotency_keys (expires_at);
alter table idempotency_keys enable row level security;
create policy nobody on idempotency_keys using (false);

-- Null until one is chosen.
alter table organisations add time_zone text;
`);
