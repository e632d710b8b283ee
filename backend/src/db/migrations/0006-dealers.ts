import { domainToUnicode } from 'node:url';
import { searchKey, unusedName } from '@lotkeeper/core';
import { sql, type Kysely, type Migration } from 'kysely';
import { runScript } from './script';

const IN_MY_ORG = 'org_id = (select acting_org(null))';
const AS_STAFF = `org_id = (select acting_org('{admin,manager}'))`;
const ADMINS_ORG = `(select acting_org('{admin}'))`;
const MY_DEALER = '(select acting_dealer())';

const OF_A_DEALER = [
  'space_requests',
  'vehicles',
  'assignments',
  'assignment_events',
  'ledger_entries',
  'dealer_debts',
];

const dealersFromMembers = `
create table dealers (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  name text not null,
  email text,
  -- Terms of its own, which replace every lot's.
  included_days int check (included_days between 0 and 365),
  grace_hours int check (grace_hours between 0 and 72),
  rate_cents int check (rate_cents between 0 and 1000000),
  active boolean not null default true,
  -- New at each change to the dealer, or to what it holds or owes.
  revision uuid not null default gen_random_uuid(),
  unique (org_id, id),
  check (num_nulls(included_days, grace_hours, rate_cents) in (0, 3))
);

-- Each takes its member's id, so every stored id stays good. Someone who has changed role leaves an inactive one.
insert into dealers (id, org_id, name, active)
select id, org_id, display_name, active and role = 'dealer' from members m
where role = 'dealer'
  or exists (select from assignments where dealer_id = m.id)
  or exists (select from vehicles where dealer_id = m.id)
  or exists (select from space_requests where dealer_id = m.id);

drop trigger revise on members;
drop trigger revise_assignments on members;
alter table members
  drop revision,
  add dealer_id uuid,
  add mail_on boolean not null default true,
  add invite_expires_at timestamptz;
update members m set
  dealer_id = case when role = 'dealer' then id end,
  invite_expires_at = (select max(expires_at) from password_links where account_id = m.account_id and not m.accepted);
alter table members
  add foreign key (org_id, dealer_id) references dealers (org_id, id),
  add constraint only_dealers_have_one check ((role = 'dealer') = (dealer_id is not null));
create index on members (dealer_id) where dealer_id is not null;

create trigger revise before update on dealers for each row execute function draw_revision();
create trigger revise_assignments after update on dealers
for each row when (new.name <> old.name) execute function revise_assignments_of_dealer();

create or replace function revise_dealer() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update dealers set revision = default where id = new.dealer_id;
  return null;
end $$;`;

const policiesByDealer = `
-- The business that the acting member works for. Null for staff.
create function acting_dealer() returns uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select dealer_id from members
    where id = nullif(current_setting('lotkeeper.member', true), '')::uuid and active);
end $$;

${OF_A_DEALER.map(
  (table) => `
alter table ${table} drop constraint ${table}_org_id_dealer_id_fkey,
  add foreign key (org_id, dealer_id) references dealers (org_id, id);
alter policy reading on ${table} using (${AS_STAFF} or dealer_id = ${MY_DEALER});`,
).join('')}

alter table dealers enable row level security;
create policy reading on dealers for select using (${AS_STAFF} or id = ${MY_DEALER});
create policy adding on dealers for insert with check (${AS_STAFF} and (rate_cents is null or org_id = ${ADMINS_ORG}));
create policy changing on dealers for update using (${AS_STAFF});
create trigger admin_only before update of included_days, grace_hours, rate_cents on dealers
for each row execute function require_admin();

drop trigger admin_only on members;
create trigger admin_only before update of role, active, dealer_id, email, invite_expires_at on members
for each row execute function require_admin();`;

const organisationSettings = `
alter table organisations
  add payment_days int not null default 30 check (payment_days between 0 and 365),
  -- Its address and how to pay it.
  add details text;
create policy changing on organisations for update using (id = ${ADMINS_ORG});

alter table strikes
  add id uuid primary key default gen_random_uuid(),
  -- Whose sign-in failed, from whichever address, so that a new password lifts all of their lockouts.
  add email_hash text;`;

const lotsAndRequests = `
alter table lots add archived boolean not null default false;

-- A space is archived while it is a gap, lies outside the lot's size, or its lot is archived.
alter table spaces add gap boolean not null default false;
update spaces s set gap = true from lots l where l.id = s.lot_id and s.archived and s."row" <= l.rows and s.col <= l.cols;
drop trigger admin_only on spaces;
create trigger admin_only before update of has_charger, archived, gap on spaces
for each row execute function require_admin();

alter table space_requests add awaits_dismissal boolean not null default false;
-- Those that the app was still showing.
update space_requests set awaits_dismissal = true where status = 'rejected' and decided_at > now() - interval '4 days';
create index on space_requests (dealer_id) where awaits_dismissal;

create policy adding on space_requests for insert with check (${IN_MY_ORG} and dealer_id = ${MY_DEALER});

-- A Dealer cannot change a space, so their request marks it.
create function hold_space() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update spaces set state = 'requested' where id = new.space_id and state = 'available';
  if not found then
    raise check_violation using message = 'only an available space can be requested';
  end if;
  return null;
end $$;

create trigger hold_space after insert on space_requests
for each row when (new.status = 'pending') execute function hold_space();`;

/** The first in `order` keeps a name, and each repeat gains a number. */
async function numberRepeatedNames(db: Kysely<unknown>, table: string, order: string): Promise<void> {
  type Named = { id: string; name: string };
  const { rows } = await sql<Named>`select id, name from ${sql.id(table)} order by ${sql.raw(order)}`.execute(db);
  const taken = new Set(rows.map(({ name }) => searchKey(name)));
  const unclaimed = new Set(taken);
  for (const { id, name } of rows) {
    if (unclaimed.delete(searchKey(name))) continue;
    const numbered = unusedName(name, taken);
    taken.add(searchKey(numbered));
    await sql`update ${sql.id(table)} set name = ${numbered} where id = ${id}`.execute(db);
  }
}

/** An international domain could be given only in its ASCII form. Both forms now mean the one that people read. */
async function spellOutDomains(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ email: string }>`select email from accounts where email like '%@%xn--%'`.execute(db);
  for (const { email } of rows) {
    const spelled = email.replace(/[^@]+$/, (domain) => domainToUnicode(domain) || domain);
    await sql`update accounts set email = ${spelled} where email = ${email}`.execute(db);
    await sql`update members set email = ${spelled} where email = ${email}`.execute(db);
  }
}

const ACTIVE_THEN_OLDEST = 'active desc, (select min(seq) from assignments where dealer_id = dealers.id), id';

export const dealers: Migration = {
  async up(db) {
    await runScript(db, dealersFromMembers + policiesByDealer + organisationSettings + lotsAndRequests);
    await numberRepeatedNames(db, 'dealers', ACTIVE_THEN_OLDEST);
    await numberRepeatedNames(db, 'lots', 'seq');
    await spellOutDomains(db);
  },
};
