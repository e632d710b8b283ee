import { toDecimal, type List, type PastImport } from '@lotkeeper/core';
import { sql } from 'kysely';
import { reading, type Call } from '../context';
import { pageBySeq, type PageQuery } from '../paging';
import { selectImportedStays, selectStandingOpenings } from './imported';

const COUNT = sql<number>`count(*)`.as('count');
const THIS_IMPORT = sql.ref<string>('imports.id');

export function listImports(call: Call, query: PageQuery): Promise<List<PastImport>> {
  return reading(call, ({ db, actor }) => {
    const running = selectImportedStays(db).where('i.importId', '=', THIS_IMPORT).where('a.endedAt', 'is', null);
    const openings = selectStandingOpenings(db).where('o.importId', '=', THIS_IMPORT);
    const imports = db
      .selectFrom('imports')
      .select(['id', 'seq', 'fileName', 'counts', 'newDealers', 'dueCents', 'billedThrough'])
      .select(['createdByName', 'createdAt', 'undoneAt'])
      .select([running.select(COUNT).as('running'), openings.select(COUNT).as('openingBalances')])
      .where('orgId', '=', actor.orgId)
      .orderBy('seq', 'desc');
    return pageBySeq(
      query,
      (before, count) => (before === undefined ? imports : imports.where('seq', '<', before)).limit(count).execute(),
      ({ seq, dueCents, running, openingBalances, createdAt, undoneAt, ...row }) => ({
        ...row,
        due: toDecimal(dueCents),
        running: running ?? 0,
        openingBalances: openingBalances ?? 0,
        createdAt: createdAt.toISOString(),
        undoneAt: undoneAt?.toISOString() ?? null,
      }),
    );
  });
}
