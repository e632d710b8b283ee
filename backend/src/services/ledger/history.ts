import type { Entry, ledgerQuery, List } from '@lotkeeper/core';
import { sql } from 'kysely';
import type * as z from 'zod';
import { wholeEntries } from '../../db/entry-rows';
import { dayEndMs, instantOn } from '../calendar';
import { dealerScope, type Reader } from '../context';
import { pageOf, readCursor, toCursor } from '../paging';
import { entriesWithin, presentEntries, type Scope } from './entries';

type Query = z.output<typeof ledgerQuery>;

export function entriesMatching(reader: Reader, query: Pick<Query, 'dealerId' | 'spaceId' | 'from' | 'to' | 'zeros'>) {
  const { db, actor } = reader;
  const { spaceId, from, to } = query;
  const dealerId = dealerScope(reader, query.dealerId);
  const scope: Scope | undefined = spaceId ? { by: 'spaceId', id: spaceId } : undefined;

  let entries = scope ? entriesWithin(db, scope) : wholeEntries(db);
  if (dealerId) entries = entries.where('e.dealerId', '=', dealerId);
  if (!scope && !dealerId) entries = entries.where('e.orgId', '=', actor.orgId);
  if (from) entries = entries.where('e.datedAt', '>=', new Date(instantOn(from, actor.timeZone)));
  if (to) entries = entries.where('e.datedAt', '<', new Date(dayEndMs(to, actor.timeZone)));
  if (query.zeros === 'hide') entries = entries.where(sql<boolean>`e.amount_cents > 0`);
  return { entries, scope };
}

/** Newest first: as they were written, or by their dates. */
export async function listEntries(reader: Reader, { limit, cursor, sort, ...filters }: Query): Promise<List<Entry>> {
  const { entries: matching, scope } = entriesMatching(reader, filters);
  const byDate = sort === 'date';
  let entries = byDate ? matching.orderBy('e.datedAt', 'desc') : matching;

  const [seq] = readCursor(cursor, 1);
  if (seq !== undefined) {
    const datedAt = sql`(select dated_at from ledger_entries where org_id = ${reader.actor.orgId} and seq = ${seq})`;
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
