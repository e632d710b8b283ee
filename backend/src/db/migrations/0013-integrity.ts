import { script } from './script';

export const integrity = script(`
-- What became of each backup, for the Admin's dashboard.
create table backup_runs (
  seq bigint generated always as identity primary key,
  org_id uuid not null references organisations,
  kind text not null check (kind in ('daily', 'manual')),
  at timestamptz not null,
  file text,
  error text,
  check ((file is null) <> (error is null))
);
alter table backup_runs enable row level security;
create policy reading on backup_runs for select using (org_id = (select acting_org('{admin}')));

-- Finds the stays that a clock which ran ahead has dated.
create index by_departure on assignments (ended_at, started_at);

-- How many rows each table should have. PostgreSQL reads a file that was cut short as a table with fewer rows.
create table row_counts (
  table_name text primary key,
  rows bigint not null
);
alter table row_counts enable row level security;
create policy nobody on row_counts using (false);

create function count_rows() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  change bigint;
begin
  if tg_op = 'TRUNCATE' then
    update row_counts set rows = 0 where table_name = tg_table_name;
    return null;
  end if;
  select count(*) * case tg_op when 'INSERT' then 1 else -1 end into change from changed;
  if change <> 0 then
    update row_counts set rows = rows + change where table_name = tg_table_name;
  end if;
  return null;
end $$;

-- A later migration calls this for each table that it creates.
create function count_rows_of(counted text) returns void language plpgsql set search_path = public, pg_temp as $$
begin
  execute format('insert into row_counts select %L, count(*) from %1$I', counted);
  execute format('create trigger count_added after insert on %I referencing new table as changed
    execute function count_rows()', counted);
  -- A row that leaves an append-only table is lost, however it left.
  if not exists (select from pg_trigger where tgrelid = quote_ident(counted)::regclass and tgname = 'append_only') then
    execute format('create trigger count_removed after delete on %I referencing old table as changed
      execute function count_rows()', counted);
    execute format('create trigger count_emptied after truncate on %I execute function count_rows()', counted);
  end if;
end $$;

-- Takes the rows that are there for all that there should be: after a repair, or a load with the triggers off.
create function recount_rows() returns void language plpgsql set search_path = public, pg_temp as $$
declare
  counted text;
begin
  delete from row_counts;
  for counted in select relname from pg_trigger join pg_class on pg_class.oid = tgrelid where tgname = 'count_added' loop
    execute format('insert into row_counts select %L, count(*) from %1$I', counted);
  end loop;
end $$;

-- Row-level security tells our tables from any that the database's owner keeps beside them.
perform count_rows_of(tablename) from pg_tables
where schemaname = 'public' and rowsecurity and tablename <> 'row_counts';
`);
