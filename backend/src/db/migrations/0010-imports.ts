import { script } from './script';

const AS_STAFF = `org_id = (select acting_org('{admin,manager}'))`;

export const imports = script(`
create table imports (
  id uuid primary key,
  seq bigint generated always as identity,
  org_id uuid not null,
  file_name text not null,
  counts jsonb not null,
  new_dealers jsonb not null,
  due_cents bigint not null,
  billed_through date,
  created_by uuid not null,
  created_by_name text not null,
  created_at timestamptz not null,
  undone_at timestamptz,
  unique (org_id, id),
  foreign key (org_id, created_by) references members (org_id, id)
);
create index on imports (org_id, seq);

-- Each stay as its file had it, so that the same file still knows the stay after a correction.
create table imported_stays (
  assignment_id uuid primary key,
  org_id uuid not null,
  import_id uuid not null,
  dealer_id uuid not null,
  dealer_name text not null,
  arrival_date date not null,
  vin text,
  stock_number text,
  foreign key (org_id, import_id) references imports (org_id, id),
  foreign key (assignment_id, dealer_id) references assignments (id, dealer_id)
);
create index on imported_stays (import_id);

create table imported_openings (
  entry_id uuid primary key references ledger_entries,
  org_id uuid not null,
  import_id uuid not null,
  foreign key (org_id, import_id) references imports (org_id, id)
);
create index on imported_openings (import_id);

${['imports', 'imported_stays', 'imported_openings']
  .map(
    (table) => `
alter table ${table} enable row level security;
create policy reading on ${table} for select using (${AS_STAFF});
create policy adding on ${table} for insert with check (${AS_STAFF});`,
  )
  .join('')}
create policy changing on imports for update using (${AS_STAFF});
`);
