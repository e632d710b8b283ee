// Foreign keys carry the organisation, so that no row can point into another one. `seq` is the order of writing.
export const lotTables = `
create table lots (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  org_id uuid not null references organisations,
  name text not null,
  rows int not null check (rows between 1 and 30),
  cols int not null check (cols between 1 and 30),
  label_digits int not null,
  included_days int not null check (included_days between 0 and 365),
  grace_hours int not null check (grace_hours between 0 and 72),
  rate_cents int not null check (rate_cents between 0 and 1000000),
  -- Random, not counted, so that a restored backup cannot repeat an ETag with another map.
  revision uuid not null default gen_random_uuid(),
  unique (org_id, id)
);

create table spaces (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  lot_id uuid not null,
  label text not null,
  "row" int not null,
  col int not null,
  has_charger boolean not null default false,
  state text not null default 'available' check (state in ('available', 'requested', 'occupied', 'recharging')),
  archived boolean not null default false,
  unique (org_id, id),
  unique (lot_id, "row", col),
  foreign key (org_id, lot_id) references lots (org_id, id),
  check (state <> 'recharging' or has_charger),
  check (state = 'available' or not archived)
);

create table vehicles (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  org_id uuid not null,
  dealer_id uuid not null,
  vin text not null check (length(vin) = 17),
  make text not null,
  model text not null,
  year int not null,
  verified boolean not null,
  status text not null check (status in ('on_lot', 'sold', 'off_lot')),
  sold_at timestamptz,
  unique (id, dealer_id),
  foreign key (org_id, dealer_id) references members (org_id, id),
  check ((status = 'sold') = (sold_at is not null))
);
create unique index one_vin_on_lot on vehicles (org_id, vin) where status = 'on_lot';
create unique index one_unsold_vin_a_dealer on vehicles (dealer_id, vin) where status <> 'sold';
create index on vehicles (org_id, seq);
create index on vehicles (org_id, status, seq);
create index on vehicles (dealer_id, seq);

create table assignments (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  org_id uuid not null,
  lot_id uuid not null,
  space_id uuid not null,
  dealer_id uuid not null,
  vehicle_id uuid,
  started_at timestamptz not null,
  ended_at timestamptz check (ended_at >= started_at),
  -- When another dealer's car last left the space that this one arrived in.
  earliest_arrival timestamptz,
  included_days int not null,
  grace_hours int not null,
  rate_cents int not null,
  -- Kept so that ended assignments can be filtered without a second fee formula.
  final_phase text check (final_phase in ('included', 'grace', 'overtime')),
  -- The label and vehicle of an ended assignment, kept by a trigger so that a search needs no join.
  searched text,
  -- Running totals of the ledger, written by its trigger alone.
  charged_cents bigint,
  paid_cents bigint not null default 0 check (paid_cents >= 0),
  waived_cents bigint not null default 0 check (waived_cents >= 0),
  unpaid boolean generated always as (charged_cents > paid_cents + waived_cents) stored,
  revision bigint not null default 0,
  unique (id, dealer_id),
  foreign key (org_id, lot_id) references lots (org_id, id),
  foreign key (org_id, space_id) references spaces (org_id, id),
  foreign key (org_id, dealer_id) references members (org_id, id),
  foreign key (vehicle_id, dealer_id) references vehicles (id, dealer_id),
  check ((ended_at is null) = (final_phase is null)),
  constraint charged_only_when_ended check (charged_cents is null or ended_at is not null),
  constraint due_never_negative check (paid_cents + waived_cents <= charged_cents)
);
create unique index one_running_a_space on assignments (space_id) where ended_at is null;
create unique index one_running_a_vehicle on assignments (vehicle_id) where ended_at is null;
create index running_by_dealer on assignments (dealer_id) where ended_at is null;
create index unpaid_by_dealer on assignments (dealer_id) where unpaid;
create index ended_by_arrival on assignments (org_id, started_at, seq) where ended_at is not null;
create index ended_by_charge on assignments (org_id, charged_cents, seq) where ended_at is not null;
create index ended_by_dealer on assignments (dealer_id, started_at, seq) where ended_at is not null;
create index on assignments (space_id);
create index on assignments (vehicle_id) where vehicle_id is not null;
create index on assignments (org_id, revision);

create table space_requests (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  org_id uuid not null,
  space_id uuid not null,
  dealer_id uuid not null,
  note text,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected', 'cancelled')),
  reason text,
  created_at timestamptz not null,
  decided_by uuid,
  decided_at timestamptz,
  assignment_id uuid,
  foreign key (org_id, space_id) references spaces (org_id, id),
  foreign key (org_id, dealer_id) references members (org_id, id),
  foreign key (org_id, decided_by) references members (org_id, id),
  foreign key (assignment_id, dealer_id) references assignments (id, dealer_id)
);
create unique index one_pending_a_space on space_requests (space_id) where status = 'pending';
create index on space_requests (org_id, seq);
create index on space_requests (org_id, status, seq);
create index on space_requests (dealer_id, status, seq);
create index on space_requests (org_id, decided_at);

-- Names are copied into events and entries: a Dealer may read who acted, but not that member's record.
create table assignment_events (
  seq bigint generated always as identity primary key,
  org_id uuid not null,
  dealer_id uuid not null,
  assignment_id uuid not null,
  kind text not null
    check (kind in ('assigned', 'approved', 'arrival_corrected', 'moved', 'vehicle_linked', 'released', 'sold')),
  from_value text,
  to_value text,
  reason text,
  left_space_id uuid,
  left_at timestamptz,
  created_by uuid not null,
  created_by_name text not null,
  created_at timestamptz not null,
  foreign key (org_id, dealer_id) references members (org_id, id),
  foreign key (org_id, created_by) references members (org_id, id),
  foreign key (org_id, left_space_id) references spaces (org_id, id),
  foreign key (assignment_id, dealer_id) references assignments (id, dealer_id)
);
create index on assignment_events (assignment_id, seq);
create index on assignment_events (left_space_id, left_at) where left_space_id is not null;

create table ledger_entries (
  id uuid primary key,
  seq bigint generated always as identity,
  org_id uuid not null,
  dealer_id uuid not null,
  assignment_id uuid not null,
  -- Where the car stood when the entry was written.
  space_id uuid not null,
  kind text not null check (kind in ('overtime_charge', 'settlement', 'waiver', 'reversal')),
  amount_cents bigint not null check (amount_cents > 0 or (amount_cents = 0 and kind = 'overtime_charge')),
  payment_id uuid,
  payment_cents bigint,
  reverses_id uuid references ledger_entries,
  reference text,
  created_by uuid not null,
  created_by_name text not null,
  created_at timestamptz not null,
  foreign key (org_id, dealer_id) references members (org_id, id),
  foreign key (org_id, created_by) references members (org_id, id),
  foreign key (org_id, space_id) references spaces (org_id, id),
  foreign key (assignment_id, dealer_id) references assignments (id, dealer_id),
  check ((kind = 'reversal') = (reverses_id is not null)),
  check (kind = 'reversal' or (kind = 'settlement') = (payment_id is not null))
);
create unique index one_charge_an_assignment on ledger_entries (assignment_id) where kind = 'overtime_charge';
create unique index one_reversal_an_entry on ledger_entries (reverses_id) where reverses_id is not null;
create index on ledger_entries (org_id, seq);
create index on ledger_entries (dealer_id, seq);
create index on ledger_entries (assignment_id, seq);
create index on ledger_entries (payment_id) where payment_id is not null;

-- One for each payment or waiver id, to tell a retry from a reuse.
create table receipts (
  id uuid primary key,
  org_id uuid not null references organisations,
  body_hash text not null
);

-- What a dealer still owes on ended assignments, so that a balance never sums the ledger.
create table dealer_debts (
  dealer_id uuid primary key,
  org_id uuid not null,
  due_cents bigint not null,
  foreign key (org_id, dealer_id) references members (org_id, id)
);
`;
