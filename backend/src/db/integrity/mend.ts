import { listTables, withRulesLifted } from '../catalog';
import { markAsRun } from '../migrate';
import type { Run } from '../session';
import { READS_EVERY_VALUE, type Books } from './books';
import { cutDanglingRows, listReferences } from './references';
import { addStandIns } from './stand-ins';

const FREE_WHAT_NOTHING_HOLDS = `
  update spaces set state = 'available' where state <> 'available' and id not in (
    select space_id from assignments where ended_at is null
    union all select space_id from space_requests where status = 'pending');
  update lots set revision = default`;

const IS_READABLE = `
  create function pg_temp.is_readable(source regclass, place tid) returns boolean language plpgsql as $$
  begin
    execute format('select from %s t where ctid = $1 and ${READS_EVERY_VALUE}', source) using place;
    return true;
  exception when data_corrupted or index_corrupted or undefined_file then return false;
  end $$`;

/** The old files have torn pages, and indexes that would find other rows in place of the lost ones. */
async function moveToNewFiles(run: Run): Promise<void> {
  await run(IS_READABLE);
  for (const { name, columns, spills } of await listTables(run)) {
    const survives = spills ? 'pg_temp.is_readable(tableoid, ctid)' : true;
    await run(`create temporary table survivors as select * from ${name} where ${survives}; truncate ${name};
      insert into ${name} (${columns}) overriding system value select ${columns} from survivors;
      drop table survivors; analyze ${name}`);
  }
  await run('drop function pg_temp.is_readable');
}

/** Makes what is left agree with itself, taking the ledger's word for every total. Says what it changed for that. */
export async function mend(run: Run, books: Books): Promise<string[]> {
  const references = await listReferences(run);
  return withRulesLifted(run, async () => {
    await moveToNewFiles(run);
    await markAsRun(run, books.lastMigration);
    const changes = [...(await addStandIns(run, references)), ...(await cutDanglingRows(run, references))];
    await run(FREE_WHAT_NOTHING_HOLDS);
    await run(books.recount);
    return changes;
  });
}
