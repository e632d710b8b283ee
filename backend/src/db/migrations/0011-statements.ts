import { script } from './script';

const AS_STAFF = `org_id = (select acting_org('{admin,manager}'))`;
const AS_ADMIN = `org_id = (select acting_org('{admin}'))`;

const dealersReadTheirOwn = (table: string) => `
alter table ${table} enable row level security;
create policy reading on ${table} for select using (${AS_STAFF} or dealer_id = (select acting_dealer()));
create policy adding on ${table} for insert with check (${AS_STAFF});`;

/** An Admin can mark a row, with a reason, once. Nobody can do more to it, the database's owner included. */
const fixedButFor = (table: string, mark: string) => `
create policy changing on ${table} for update using (${AS_ADMIN} and ${mark}_at is null) with check (${AS_ADMIN});
create trigger append_only before delete or truncate on ${table} execute function refuse_change();
create trigger fixed before update on ${table} for each row when (
  old.${mark}_at is not null
  or to_jsonb(new) - '${mark}_at' - '${mark}_reason' <> to_jsonb(old) - '${mark}_at' - '${mark}_reason'
) execute function refuse_change();`;

export const statements = script(`
create table closed_months (
  seq bigint generated always as identity primary key,
  org_id uuid not null references organisations,
  month text not null,
  -- The end of the close before. Both are instants, so a change of zone loses no entry and bills no day twice.
  starts_at timestamptz,
  ends_at timestamptz not null check (ends_at > starts_at),
  -- The assignments' newest revision. A stay that had ended, and has not changed since, can have no later line.
  seen_revision bigint not null,
  created_by uuid not null,
  created_by_name text not null,
  created_at timestamptz not null,
  reopened_at timestamptz,
  reopened_reason text check ((reopened_at is null) = (reopened_reason is null)),
  unique (org_id, seq),
  foreign key (org_id, created_by) references members (org_id, id)
);
create unique index one_close_a_month on closed_months (org_id, month) where reopened_at is null;
alter table closed_months enable row level security;
-- A Dealer's sale posts a charge, which must not be dated in a closed month.
create policy reading on closed_months for select using (org_id = (select acting_org(null)));
create policy adding on closed_months for insert with check (${AS_STAFF} and created_by = (select acting_member()));
${fixedButFor('closed_months', 'reopened')}

create table statements (
  id uuid primary key,
  org_id uuid not null,
  close_seq bigint not null,
  number bigint not null check (number > 0),
  month text not null,
  from_month text,
  dealer_id uuid not null,
  dealer_name text not null,
  dealer_email text,
  organisation_name text not null,
  details text not null,
  currency text not null,
  issued_on date not null,
  due_on date not null,
  opening_cents bigint not null,
  closing_cents bigint not null,
  -- Each stay's lines summed, none under zero, so that ageing need not read the lines.
  stay_charges_cents bigint not null,
  replaces int[] not null,
  -- In the row itself, so that no line can be added later.
  lines jsonb not null,
  withdrawn_at timestamptz,
  withdrawn_reason text check ((withdrawn_at is null) = (withdrawn_reason is null)),
  unique (org_id, number),
  unique (close_seq, dealer_id),
  foreign key (org_id, close_seq) references closed_months (org_id, seq),
  foreign key (org_id, dealer_id) references dealers (org_id, id)
);
create index on statements (dealer_id, number);
create index on statements (org_id, month);
create index on statements (org_id, due_on);
${dealersReadTheirOwn('statements')}
${fixedButFor('statements', 'withdrawn')}

-- What a close hands on to the next, also where it made no statements: each dealer's balance, and for each stay that
-- had a line, the sums of all that has been given for it.
create table closing_balances (
  close_seq bigint not null,
  org_id uuid not null,
  dealer_id uuid not null,
  closing_cents bigint not null,
  primary key (close_seq, dealer_id),
  foreign key (org_id, close_seq) references closed_months (org_id, seq),
  foreign key (org_id, dealer_id) references dealers (org_id, id)
);
${dealersReadTheirOwn('closing_balances')}
create trigger append_only before update or delete or truncate on closing_balances execute function refuse_change();

create table billed_stays (
  assignment_id uuid not null,
  close_seq bigint not null,
  org_id uuid not null,
  dealer_id uuid not null,
  fee_cents bigint not null,
  waived_cents bigint not null,
  primary key (assignment_id, close_seq),
  foreign key (org_id, close_seq) references closed_months (org_id, seq),
  foreign key (assignment_id, dealer_id) references assignments (id, dealer_id)
);
${dealersReadTheirOwn('billed_stays')}
create trigger append_only before update or delete or truncate on billed_stays execute function refuse_change();

create index other_charges_by_dealer on ledger_entries (dealer_id, dated_at) where kind = 'other_charge';
`);
