import { script } from './script';

const AS_STAFF = `org_id = (select acting_org('{admin,manager}'))`;

export const mail = script(`
-- One row an address. The copies of a letter share its letter_id.
create table mails (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  org_id uuid not null references organisations,
  letter_id uuid not null,
  -- A notice, and a weekly one, are written anew when they are sent. A link's letter is never stored.
  kind text not null check (kind in ('letter', 'notice', 'weekly', 'link')),
  audience text not null check (audience in ('dealer', 'staff', 'person')),
  dealer_id uuid,
  address text not null,
  subject text not null,
  topic text,
  letter jsonb,
  status text not null default 'waiting' check (status in ('waiting', 'sent', 'failed', 'filed')),
  error text,
  refused boolean not null default false,
  outdated boolean not null default false,
  attempts int not null default 0,
  -- A server is sending it, and due_at is then when another may take over.
  claimed boolean not null default false,
  due_at timestamptz not null,
  give_up_at timestamptz not null,
  created_at timestamptz not null,
  tried_at timestamptz,
  foreign key (org_id, dealer_id) references dealers (org_id, id),
  check ((audience = 'dealer') = (dealer_id is not null)),
  check ((kind = 'letter') = (letter is not null))
);
create index on mails (org_id, seq);
create index on mails (org_id, status, seq);
create index on mails (letter_id);
create index on mails (topic) where topic is not null;
create index waiting_mails on mails (due_at) where status = 'waiting';
create index failed_mails on mails (org_id, tried_at) where status = 'failed';
create index sent_mails on mails (address, tried_at) where status = 'sent';

-- What a mail says of a stay's first fee. It repeats the address and the time, since a Dealer cannot read mails.
create table notices (
  seq bigint generated always as identity primary key,
  org_id uuid not null references organisations,
  dealer_id uuid not null,
  assignment_id uuid not null,
  mail_id uuid not null references mails,
  free_until timestamptz not null,
  amount_cents bigint not null,
  sent_to text,
  sent_at timestamptz,
  unique (mail_id, assignment_id),
  foreign key (assignment_id, dealer_id) references assignments (id, dealer_id)
);
create index on notices (assignment_id);

create table notice_rounds (
  org_id uuid primary key references organisations,
  -- The day of the last 08:00 that was dealt with.
  morning_on date,
  -- The last assignment that came from a release without notices, and when this one first ran, by the server's clock.
  upgraded_seq bigint not null default 0,
  upgraded_at timestamptz
);
insert into notice_rounds (org_id, upgraded_seq)
select id, coalesce((select max(seq) from assignments), 0) from organisations;

alter table mails enable row level security;
alter table notices enable row level security;
alter table notice_rounds enable row level security;
create policy reading on mails for select using (${AS_STAFF});
create policy reading on notices for select using (${AS_STAFF} or dealer_id = (select acting_dealer()));
create policy nobody on notice_rounds using (false);
`);
