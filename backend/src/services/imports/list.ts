import { toDecimal, type List, type PastImport } from '@lotkeeper/core';
import { sql } from 'kysely';
import { reading, type Call } from '../context';
import { pageBySeq, type PageQuery } from '../paging';
import { selectStandingOpenings } from './imported';

const COUNT = sql<number>`count(*)`.as('count');
const THIS_IMPORT = sql.ref<string>('imports.id');
// Look-ups by key, as in `imported.ts`. A stay that replaced a wrong dealer's stands for the first.
const RUNNING = sql<number>`(select count(*) from imported_stays i where i.import_id = ${THIS_IMPORT} and coalesce(
  (select true from assignments a where a.id = i.assignment_id and a.ended_at is null),
  (select true from assignments a where a.original_id = i.assignment_id and a.ended_at is null limit 1)))`;

export function listImports(call: Call, query: PageQuery): Promise<List<PastImport>> {
  return reading(call, async ({ db, actor }) => {
    const openings = selectStandingOpenings(db).where('o.importId', '=', THIS_IMPORT);
    const imports = db
      .selectFrom('imports')
      .select(['id', 'seq', 'fileName', 'counts', 'newDealers', 'dueCents', 'billedThrough'])
      .select(['createdByName', 'createdAt', 'undoneAt'])
      .select([openings.select(COUNT).as('openingBalances'), RUNNING.as('running')])
      .where('orgId', '=', actor.orgId)
      .orderBy('seq', 'desc');
    return pageBySeq(
      query,
      (before, count) => (before === undefined ? imports : imports.where('seq', '<', before)).limit(count).execute(),
      ({ seq, dueCents, openingBalances, createdAt, undoneAt, ...row }) => ({
        ...row,
        due: toDecimal(dueCents),
        openingBalances: openingBalances ?? 0,
        createdAt: createdAt.toISOString(),
        undoneAt: undoneAt?.toISOString() ?? null,
      }),
    );
  });
}
