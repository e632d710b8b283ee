import { script } from './script';

const AS_STAFF = `org_id = (select acting_org('{admin,manager}'))`;
const AS_ADMIN = `org_id = (select acting_org('{admin}'))`;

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
`);
