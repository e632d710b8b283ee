import { listTables, setTriggers } from '../catalog';
import type { Run } from '../session';
import type { Books } from './books';
import { cutDanglingRows } from './references';

const FREE_WHAT_NOTHING_HOLDS = `
  update spaces set state = 'available' where state <> 'available' and id not in (
    select space_id from assignments where ended_at is null
    union all select space_id from space_requests where status = 'pending');
  update lots set revision = default`;

/** Makes what is left agree with itself, taking the ledger's word for every total. Says what else had to go. */
export async function mend(run: Run, books: Books): Promise<string[]> {
  // An index still points at the lost rows, and would find others in their place.
  for (const { name } of await listTables(run)) await run(`reindex table ${name}`);
  await run('set constraints all immediate');
  await setTriggers(run, 'disable');
  const cut = await cutDanglingRows(run);
  await run(FREE_WHAT_NOTHING_HOLDS);
  await run(books.recount);
  await setTriggers(run, 'enable');
  await run('set constraints all deferred');
  return cut;
}
