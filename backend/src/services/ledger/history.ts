import type { Entry, ledgerQuery, List } from '@lotkeeper/core';
import { sql } from 'kysely';
import type * as z from 'zod';
import { wholeEntries } from '../../db/entry-rows';
import { dayEndMs, instantOn } from '../calendar';
import { dealerScope, type Reader } from '../context';
import { pageOf, readCursor, toCursor } from '../paging';
import { entriesWithin, presentEntries, type Scope } from './entries';

/** Newest first: as they were written, or by their dates. */
export async function listEntries(reader: Reader, query: z.output<typeof ledgerQuery>): Promise<List<Entry>> {
  const { db, actor } = reader;
  const { spaceId, from, to, limit } = query;
  const dealerId = dealerScope(reader, query.dealerId);
  const scope: Scope | undefined = spaceId ? { by: 'spaceId', id: spaceId } : undefined;
  const byDate = query.sort === 'date';

  let entries = scope ? entriesWithin(db, scope) : wholeEntries(db);
  if (dealerId) entries = entries.where('e.dealerId', '=', dealerId);
  if (!scope && !dealerId) entries = entries.where('e.orgId', '=', actor.orgId);
  if (from) entries = entries.where('e.datedAt', '>=', new Date(instantOn(from, actor.timeZone)));
  if (to) entries = entries.where('e.datedAt', '<', new Date(dayEndMs(to, actor.timeZone)));
  if (query.zeros === 'hide') entries = entries.where(sql<boolean>`e.amount_cents > 0`);
  if (byDate) entries = entries.orderBy('e.datedAt', 'desc');

  const [seq] = readCursor(query.cursor, 1);
  if (seq !== undefined) {
    const datedAt = sql`(select dated_at from ledger_entries where org_id = ${actor.orgId} and seq = ${seq})`;
    entries = entries.where(
      byDate ? sql<boolean>`(e.dated_at, e.seq) < (${datedAt}, ${seq})` : sql<boolean>`e.seq < ${seq}`,
    );
  }

  const rows = await entries
    .orderBy('e.seq', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = pageOf(
    rows,
    limit,
    (row) => row,
    (row) => toCursor(row.seq),
  );
  return { items: await presentEntries(reader, items, scope), nextCursor };
}
