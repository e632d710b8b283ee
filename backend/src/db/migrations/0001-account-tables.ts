export const accountTables = `
create table organisations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  currency text not null check (currency ~ '^[A-Z]{3}$'),
  created_at timestamptz not null
);

create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  -- Null until an invitation is accepted.
  password_hash text,
  -- The name given at sign-up, kept until there is a member to carry it.
  sign_up_name text
);

create table members (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  account_id uuid not null unique references accounts,
  email text not null,
  display_name text not null,
  role text not null check (role in ('admin', 'manager', 'dealer')),
  active boolean not null default true,
  accepted boolean not null default false,
  push_token text,
  -- New at each change to the member or to an assignment of theirs, which includes every ledger entry.
  revision uuid not null default gen_random_uuid(),
  unique (org_id, id)
);

create table sign_ins (
  token_hash text primary key,
  account_id uuid not null references accounts on delete cascade,
  expires_at timestamptz not null
);
create index on sign_ins (account_id);

create table password_links (
  token_hash text primary key,
  account_id uuid not null references accounts on delete cascade,
  expires_at timestamptz not null
);
create index on password_links (account_id);

-- What counts against a limit, such as a failed sign-in. Here, so that every server sees the same count.
create table strikes (
  key_hash text not null,
  expires_at timestamptz not null
);
create index on strikes (key_hash);
create index on strikes (expires_at);
`;
