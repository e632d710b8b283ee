import { script } from './script';

export const search = script(`
-- Search compares text in the server, by the one rule that the app uses too.
create or replace function revise_assignment() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  new.revision := nextval('assignment_revisions');
  return new;
end $$;
alter table assignments drop searched;
drop function searched_text;

alter table vehicles add revision bigint not null default 0;
create trigger revise before insert or update on vehicles for each row execute function revise_assignment();
create index on vehicles (org_id, revision);
create index on vehicles (org_id, vin);
`);
