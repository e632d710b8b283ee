// Each call is wrapped in a select, so that it runs once a statement and not once a row.
const ME = '(select acting_member())';
const IN_MY_ORG = 'org_id = (select acting_org(null))';
const AS_STAFF = `org_id = (select acting_org('{admin,manager}'))`;
const AS_ADMIN = `org_id = (select acting_org('{admin}'))`;
const STAFF_OR_OWN = `${AS_STAFF} or dealer_id = ${ME}`;

const OWNER_ONLY = ['accounts', 'sign_ins', 'password_links', 'strikes', 'migrations', 'migration_lock'];
const DEALERS_READ_THEIR_OWN = [
  'space_requests',
  'vehicles',
  'assignments',
  'assignment_events',
  'ledger_entries',
  'dealer_debts',
];
const OTHERS = ['organisations', 'members', 'lots', 'spaces', 'receipts'];

const forEach = (tables: string[], statement: (table: string) => string) => tables.map(statement).join('\n');

export const policies = `
-- The server names the member. Their role, and whether they are still active, are read here.
create function acting_member() returns uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select id from members where id = nullif(current_setting('lotkeeper.member', true), '')::uuid and active);
end $$;

-- The acting member's organisation, if they hold one of the roles. Null stands for any role.
create function acting_org(roles text[]) returns uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select org_id from members where id = nullif(current_setting('lotkeeper.member', true), '')::uuid and active
    and (roles is null or role = any (roles)));
end $$;

${forEach([...OWNER_ONLY, ...DEALERS_READ_THEIR_OWN, ...OTHERS], (table) => `alter table ${table} enable row level security;`)}
${forEach(OWNER_ONLY, (table) => `create policy nobody on ${table} using (false);`)}
${forEach(DEALERS_READ_THEIR_OWN, (table) => `create policy reading on ${table} for select using (${STAFF_OR_OWN});`)}

create policy reading on organisations for select using (id = (select acting_org(null)));

create policy reading on members for select using (${AS_STAFF} or id = ${ME});
create policy adding on members for insert with check (${AS_ADMIN});
create policy changing on members for update using (${AS_ADMIN} or id = ${ME});

create policy reading on lots for select using (${IN_MY_ORG});
create policy adding on lots for insert with check (${AS_ADMIN});
create policy changing on lots for update using (${AS_ADMIN});

create policy reading on spaces for select using (${IN_MY_ORG});
create policy adding on spaces for insert with check (${AS_ADMIN});
create policy changing on spaces for update using (${AS_STAFF});

create policy changing on space_requests for update using (${AS_STAFF} and status = 'pending') with check (${AS_STAFF});

create policy adding on vehicles for insert with check (${AS_STAFF});
create policy changing on vehicles for update using (${AS_STAFF} and status <> 'sold') with check (${AS_STAFF});

create policy adding on assignments for insert with check (${AS_STAFF});
create policy changing on assignments for update using (${AS_STAFF} and ended_at is null) with check (${AS_STAFF});

create policy adding on assignment_events for insert with check (${AS_STAFF} and created_by = ${ME});
create policy adding on ledger_entries for insert with check (${AS_STAFF} and created_by = ${ME});

create policy reading on receipts for select using (${AS_STAFF});
create policy adding on receipts for insert with check (${AS_STAFF});

-- A policy chooses rows, not columns. These keep the Admin's columns from those who may change the rest of a row.
create function require_admin() returns trigger language plpgsql set search_path = public, pg_temp as $$
begin
  if row_security_active(tg_relid) and acting_org('{admin}') is null then
    raise insufficient_privilege using message = 'only an Admin may change this';
  end if;
  return new;
end $$;

create trigger admin_only before update of role, active on members for each row execute function require_admin();
create trigger admin_only before update of has_charger, archived on spaces
for each row execute function require_admin();
`;
