import { toDecimal, type List, type PastImport } from '@lotkeeper/core';
import { sql } from 'kysely';
import { reading, type Call } from '../context';
import { pageBySeq, type PageQuery } from '../paging';
import { asImported, selectStandingOpenings } from './imported';

const COUNT = sql<number>`count(*)`.as('count');
const THIS_IMPORT = sql.ref<string>('imports.id');

export function listImports(call: Call, query: PageQuery): Promise<List<PastImport>> {
  return reading(call, async ({ db, actor }) => {
    const counts = await db
      .selectFrom('assignments as a')
      .select([asImported<string>('import_id').as('importId'), COUNT])
      .where('a.orgId', '=', actor.orgId)
      .where('a.endedAt', 'is', null)
      .groupBy('importId')
      .execute();
    const running = new Map(counts.map(({ importId, count }) => [importId, count]));
    const openings = selectStandingOpenings(db).where('o.importId', '=', THIS_IMPORT);
    const imports = db
      .selectFrom('imports')
      .select(['id', 'seq', 'fileName', 'counts', 'newDealers', 'dueCents', 'billedThrough'])
      .select(['createdByName', 'createdAt', 'undoneAt'])
      .select(openings.select(COUNT).as('openingBalances'))
      .where('orgId', '=', actor.orgId)
      .orderBy('seq', 'desc');
    return pageBySeq(
      query,
      (before, count) => (before === undefined ? imports : imports.where('seq', '<', before)).limit(count).execute(),
      ({ seq, dueCents, openingBalances, createdAt, undoneAt, ...row }) => ({
        ...row,
        due: toDecimal(dueCents),
        running: running.get(row.id) ?? 0,
        openingBalances: openingBalances ?? 0,
        createdAt: createdAt.toISOString(),
        undoneAt: undoneAt?.toISOString() ?? null,
      }),
    );
  });
}
