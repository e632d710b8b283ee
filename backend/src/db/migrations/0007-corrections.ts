import { script } from './script';

const AS_STAFF = `org_id = (select acting_org('{admin,manager}'))`;

/**
 * A change to a table that assignments are read with gives them a new revision. It names the columns that do not
 * count, so that one which is added later cannot be forgotten.
 */
const revisingAssignments = (table: string, noun: string, rows: string, ignored = '') => `
drop function if exists revise_assignments_of_${noun} cascade;
create function revise_assignments_of_${noun}() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  changed uuid[] := array(
    select distinct id from (
      select id, to_jsonb(new_rows) - '{${ignored}}'::text[] from new_rows
      except select id, to_jsonb(old_rows) - '{${ignored}}'::text[] from old_rows
    ) as differing
  );
begin
  if changed <> '{}' then
    update assignments set revision = default where ${noun}_id = any (changed) and ${rows};
  end if;
  return null;
end $$;
create trigger revise_assignments after update on ${table}
referencing old table as old_rows new table as new_rows execute function revise_assignments_of_${noun}();`;

export const corrections = script(`
alter table assignments
  drop earliest_arrival,
  add stock_number text,
  add description text,
  add voided_at timestamptz,
  -- The day as it was given, and the instant up to which it was billed.
  add billed_through date,
  add billed_through_at timestamptz,
  -- Where it replaces a stay that was entered for the wrong dealer: the first of them.
  add original_id uuid references assignments,
  add check ((billed_through is null) = (billed_through_at is null)),
  add constraint void_has_no_length check (voided_at is null or ended_at is not distinct from started_at);
create index on assignments (original_id) where original_id is not null;
drop index assignments_space_id_idx;
create index on assignments (space_id, ended_at);

alter table assignment_events
  drop constraint assignment_events_kind_check,
  add check (kind in (
    'assigned', 'approved', 'imported', 'moved', 'vehicle_linked', 'released', 'sold', 'reopened', 'voided',
    'arrival_corrected', 'departure_corrected', 'terms_corrected', 'space_corrected', 'dealer_corrected',
    'billed_through_corrected', 'stock_number_changed', 'description_changed'
  ));

-- A correction reaches ended stays and sold vehicles. Only a void stay is final.
alter policy changing on assignments using (${AS_STAFF} and voided_at is null);
alter policy changing on vehicles using (${AS_STAFF});

-- It holds both dealers' names, and the reason as staff typed it.
create policy staff_only on assignment_events as restrictive for select
using (kind <> 'dealer_corrected' or ${AS_STAFF});

create trigger admin_only before update on assignments for each row
when ((new.included_days, new.grace_hours, new.rate_cents) <> (old.included_days, old.grace_hours, old.rate_cents))
execute function require_admin();

${revisingAssignments('dealers', 'dealer', 'ended_at is null', 'revision')}
${revisingAssignments('lots', 'lot', 'ended_at is null', 'revision')}
${revisingAssignments('spaces', 'space', 'ended_at is null', 'state')}
${revisingAssignments('vehicles', 'vehicle', 'true')}

-- These run once a statement, since updating one dealer or lot for each of thousands of rows takes quadratic time.
drop function revise_dealer cascade;
create function revise_dealers() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update dealers set revision = default where id in (select dealer_id from changed);
  return null;
end $$;
create trigger revise_dealers_of_new after insert on assignments
referencing new table as changed execute function revise_dealers();
create trigger revise_dealers after update on assignments
referencing new table as changed execute function revise_dealers();

drop function revise_lot_of_space cascade;
create function revise_lots_of_spaces() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update lots set revision = default where id in (select lot_id from (table new_rows except table old_rows) as differing);
  return null;
end $$;
create trigger revise_lots after update on spaces
referencing old table as old_rows new table as new_rows execute function revise_lots_of_spaces();
`);
