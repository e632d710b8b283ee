import { listTables, withRulesLifted } from '../catalog';
import { markAsRun } from '../migrate';
import type { Run } from '../session';
import type { Books } from './books';
import { cutDanglingRows, listReferences } from './references';
import { addStandIns } from './stand-ins';

const FREE_WHAT_NOTHING_HOLDS = `
  update spaces set state = 'available' where state <> 'available' and id not in (
    select space_id from assignments where ended_at is null
    union all select space_id from space_requests where status = 'pending');
  update lots set revision = default`;

/** The old files have torn pages, and indexes that would find other rows in place of the lost ones. */
async function moveToNewFiles(run: Run): Promise<void> {
  for (const { name, columns } of await listTables(run)) {
    await run(`create temporary table survivors as table ${name}; truncate ${name};
      insert into ${name} (${columns}) overriding system value select ${columns} from survivors;
      drop table survivors; analyze ${name}`);
  }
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
