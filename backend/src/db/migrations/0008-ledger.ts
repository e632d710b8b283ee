import { ledgerTotals } from './0008-ledger-totals';
import { script } from './script';

const AS_STAFF = `org_id = (select acting_org('{admin,manager}'))`;

const entries = `
drop function total_entry, total_debt cascade;
drop index one_charge_an_assignment;

alter table ledger_entries
  drop constraint ledger_entries_kind_check,
  drop constraint ledger_entries_check,
  drop constraint ledger_entries_check1,
  drop constraint ledger_entries_check2,
  alter assignment_id drop not null,
  alter space_id drop not null,
  -- An instant on the entry's date, so that a change of zone cannot move it into or out of a closed month.
  add dated_at timestamptz,
  add opening boolean not null default false,
  add reversed_kind text,
  -- On a payment and its reversal: the credit that came with it.
  add excess_cents bigint check (excess_cents > 0),
  -- Written to fit a correction of its stay.
  add automatic boolean not null default false,
  -- On a waiver that was cut or restored: the one that staff gave.
  add origin_id uuid references ledger_entries,
  -- Release 0.1.0 stored a payment in parts, each with the whole in payment_cents. The first now stands for all.
  add later_part boolean not null default false,
  disable trigger append_only;

update ledger_entries e set dated_at = known.dated_at, reversed_kind = known.reversed_kind, later_part = known.later_part
from (
  select e.id, taken.kind as reversed_kind,
    date_trunc('milliseconds', case e.kind when 'overtime_charge' then a.ended_at else e.created_at end) as dated_at,
    e.payment_id is not null and row_number() over (partition by e.payment_id, e.kind order by e.seq) > 1 as later_part
  from ledger_entries e
  join assignments a on a.id = e.assignment_id
  left join ledger_entries taken on taken.id = e.reverses_id
) known
where known.id = e.id;

alter table ledger_entries
  enable trigger append_only,
  alter dated_at set not null,
  add constraint known_kind check (case kind
    when 'reversal' then reversed_kind in ('settlement', 'other_credit', 'waiver', 'billed_before')
    when 'charge_reversal' then reversed_kind in ('overtime_charge', 'other_charge', 'refund')
    else reversed_kind is null
      and kind in ('overtime_charge', 'other_charge', 'refund', 'settlement', 'other_credit', 'waiver', 'billed_before')
    end is true),
  add constraint reversal_names_its_entry check ((reversed_kind is null) = (reverses_id is null)),
  add constraint amount_above_zero
    check (amount_cents > 0 or (amount_cents = 0 and coalesce(reversed_kind, kind) = 'overtime_charge')),
  add constraint columns_fit_the_kind check (case coalesce(reversed_kind, kind)
    when 'settlement' then payment_id is not null and not opening
    when 'other_credit' then assignment_id is null
    when 'other_charge' then assignment_id is null and payment_id is null
    when 'refund' then assignment_id is null and payment_id is null and not opening
    else assignment_id is not null and payment_id is null and not opening
    end);
create index on ledger_entries (org_id, dated_at, seq);
create index on ledger_entries (dealer_id, dated_at, seq);
create index on ledger_entries (dealer_id) where opening;

alter table receipts rename to claimed_ids;
alter table claimed_ids rename constraint receipts_pkey to claimed_ids_pkey;
alter table claimed_ids rename constraint receipts_org_id_fkey to claimed_ids_org_id_fkey;`;

const allocations = `
-- What a payment or a credit pays: a stay, or an other charge or a refund. A row below zero frees money again.
create table allocations (
  seq bigint generated always as identity primary key,
  org_id uuid not null,
  dealer_id uuid not null,
  source_id uuid not null,
  assignment_id uuid,
  charge_id uuid,
  amount_cents bigint not null check (amount_cents <> 0),
  -- Frees money that was taken back. Without these rows, the sums say what it had paid until then.
  source_reversed boolean not null default false,
  check (num_nonnulls(assignment_id, charge_id) = 1)
);

insert into allocations (org_id, dealer_id, source_id, assignment_id, amount_cents, source_reversed)
select org_id, dealer_id, first_value(id) over (partition by payment_id order by seq), assignment_id,
  case kind when 'reversal' then -amount_cents else amount_cents end, kind = 'reversal'
from ledger_entries where payment_id is not null order by seq;

alter table allocations
  add foreign key (org_id, dealer_id) references dealers (org_id, id),
  add foreign key (source_id) references ledger_entries,
  add foreign key (charge_id) references ledger_entries,
  add foreign key (assignment_id, dealer_id) references assignments (id, dealer_id);
create index on allocations (source_id, assignment_id);
create index on allocations (assignment_id);
create index on allocations (charge_id) where charge_id is not null;
create trigger append_only before update or delete or truncate on allocations execute function refuse_change();

alter table allocations enable row level security;
create policy reading on allocations for select using (${AS_STAFF} or dealer_id = (select acting_dealer()));
create policy adding on allocations for insert with check (${AS_STAFF});`;

const placesForTotals = `
alter table assignments
  drop constraint charged_only_when_ended,
  drop constraint due_never_negative,
  drop unpaid,
  add billed_before_cents bigint not null default 0 check (billed_before_cents >= 0),
  add unsettled boolean generated always as
    (ended_at is not null and coalesce(charged_cents, 0) <> paid_cents + waived_cents + billed_before_cents) stored,
  add constraint one_charge_stands check (charged_cents >= 0);
create index unsettled_by_dealer on assignments (dealer_id) where unsettled;

-- What is unused of a payment or a credit, and unpaid of an other charge or a refund. At zero the row goes.
create table open_entries (
  entry_id uuid primary key references ledger_entries,
  org_id uuid not null,
  dealer_id uuid not null,
  left_cents bigint not null,
  foreign key (org_id, dealer_id) references dealers (org_id, id)
);
create index on open_entries (dealer_id);
alter table open_entries enable row level security;
create policy reading on open_entries for select using (${AS_STAFF});

-- The sum of a dealer's entries. Their balance is this and their running fees.
drop table dealer_debts;
create table dealer_totals (
  dealer_id uuid primary key,
  org_id uuid not null,
  posted_cents bigint not null,
  foreign key (org_id, dealer_id) references dealers (org_id, id)
);
alter table dealer_totals enable row level security;
create policy reading on dealer_totals for select using (${AS_STAFF} or dealer_id = (select acting_dealer()));`;

export const ledger = script([entries, allocations, placesForTotals, ledgerTotals].join('\n'));
