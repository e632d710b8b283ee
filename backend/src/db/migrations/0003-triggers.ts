/** A trigger function that gives other rows a new revision, which their own trigger then draws. */
const reviser = (name: string, table: string, rows: string) => `
create function ${name}() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update ${table} set revision = default where ${rows};
  return null;
end $$;`;

export const triggers = `
create function refuse_change() returns trigger language plpgsql as $$
begin
  raise insufficient_privilege using message = tg_table_name || ' is append-only';
end $$;

create trigger append_only before update or delete or truncate on ledger_entries execute function refuse_change();
create trigger append_only before update or delete or truncate on assignment_events execute function refuse_change();
create trigger append_only before update or delete or truncate on receipts execute function refuse_change();

create function total_entry() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  counted_as text := new.kind;
  cents bigint := new.amount_cents;
begin
  if new.kind = 'reversal' then
    select kind, -amount_cents into counted_as, cents from ledger_entries
    where id = new.reverses_id and assignment_id = new.assignment_id and amount_cents = new.amount_cents
      and kind in ('settlement', 'waiver');
    if not found then
      raise check_violation using message = 'a reversal takes back exactly one settlement or waiver';
    end if;
  end if;
  update assignments set
    charged_cents = case counted_as when 'overtime_charge' then cents else charged_cents end,
    paid_cents = paid_cents + case counted_as when 'settlement' then cents else 0 end,
    waived_cents = waived_cents + case counted_as when 'waiver' then cents else 0 end
  where id = new.assignment_id;
  return null;
end $$;

create trigger total_entry after insert on ledger_entries for each row execute function total_entry();

create function total_debt() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into dealer_debts as debts (dealer_id, org_id, due_cents)
  values (new.dealer_id, new.org_id, new.charged_cents - new.paid_cents - new.waived_cents
    - coalesce(old.charged_cents - old.paid_cents - old.waived_cents, 0))
  on conflict (dealer_id) do update set due_cents = debts.due_cents + excluded.due_cents;
  return null;
end $$;

create trigger total_debt after update on assignments
for each row when (new.charged_cents is not null) execute function total_debt();

-- Writes hold one lock until they commit, so revisions become visible in the order in which they are drawn.
create sequence assignment_revisions;

-- A line a field. Only ASCII is lowered, since the rest would depend on the database's locale.
create function searched_text(space_id uuid, vehicle_id uuid) returns text
language plpgsql stable set search_path = public, pg_temp as $$
begin
  return lower(concat(
    (select label from spaces where id = space_id),
    (select concat(chr(10), make, ' ', model, chr(10), vin) from vehicles where id = vehicle_id)
  ) collate "C");
end $$;

create function revise_assignment() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  new.revision := nextval('assignment_revisions');
  if new.ended_at is not null then
    new.searched := searched_text(new.space_id, new.vehicle_id);
  end if;
  return new;
end $$;

create trigger revise before insert or update on assignments for each row execute function revise_assignment();

${reviser('revise_assignments_of_dealer', 'assignments', 'dealer_id = new.id and ended_at is null')}
create trigger revise_assignments after update on members
for each row when (new.display_name <> old.display_name) execute function revise_assignments_of_dealer();

${reviser('revise_assignments_of_vehicle', 'assignments', 'vehicle_id = new.id')}
create trigger revise_assignments after update on vehicles
for each row when ((new.make, new.model) <> (old.make, old.model)) execute function revise_assignments_of_vehicle();

create function draw_revision() returns trigger language plpgsql as $$
begin
  new.revision := gen_random_uuid();
  return new;
end $$;

create trigger revise before update on lots for each row execute function draw_revision();
create trigger revise before update on members for each row execute function draw_revision();

${reviser('revise_dealer', 'members', 'id = new.dealer_id')}
create trigger revise_dealer after insert or update on assignments for each row execute function revise_dealer();

${reviser('revise_lot_of_space', 'lots', 'id = new.lot_id')}
-- Spaces are only ever inserted along with a change to their lot.
create trigger revise_lot after update on spaces
for each row when (new.* is distinct from old.*) execute function revise_lot_of_space();
`;
