import { ENTRY_SIGNS, toCents, toDecimal, type Entry, type ledgerExportQuery } from '@lotkeeper/core';
import { sql } from 'kysely';
import type * as z from 'zod';
import { reading, type Call, type Reader } from '../context';
import { presentEntries } from '../ledger/entries';
import { entriesMatching } from '../ledger/history';
import { pageBySeq, type PageQuery } from '../paging';
import { csvStream, type CsvColumns } from './csv';

type Filters = z.output<typeof ledgerExportQuery>;

const COLUMNS: CsvColumns<Entry> = {
  Date: (entry) => entry.date,
  Dealer: (entry) => entry.dealerName,
  // Apart from the rest, since it is no new income.
  Kind: (entry) => (entry.opening ? 'opening_balance' : entry.kind),
  Amount: ({ kind, amount }) => ({ amount: toDecimal(ENTRY_SIGNS[kind] * toCents(amount)) }),
  Lot: (entry) => entry.lotName,
  Space: (entry) => entry.spaceLabel,
  VIN: (entry) => entry.vin,
  Reference: (entry) => entry.reference,
  By: (entry) => entry.createdByName,
};

async function latestSeq({ db, actor }: Reader): Promise<number> {
  const entries = db.selectFrom('ledgerEntries').select('seq').orderBy('seq', 'desc').limit(1);
  const own = actor.dealerId
    ? entries.where('dealerId', '=', actor.dealerId)
    : entries.where('orgId', '=', actor.orgId);
  return (await own.executeTakeFirst())?.seq ?? 0;
}

async function pageByDate(work: Reader, filters: Filters, lastSeq: number, page: PageQuery) {
  const { orgId } = work.actor;
  const { entries: matching, scope } = entriesMatching(work, filters);
  const entries = matching.where('e.seq', '<=', lastSeq);

  function fetch(after: number | undefined, count: number) {
    const itsDate = sql`(select dated_at from ledger_entries where org_id = ${orgId} and seq = ${after})`;
    const rest =
      after === undefined ? entries : entries.where(sql<boolean>`(e.dated_at, e.seq) > (${itsDate}, ${after})`);
    return rest.orderBy('e.datedAt').orderBy('e.seq').limit(count).execute();
  }
  const { items, nextCursor } = await pageBySeq(page, fetch, (row) => row);
  return { items: await presentEntries(work, items, scope), nextCursor };
}

/** Oldest first. It leaves out what is written meanwhile, so it never holds half of a correction. */
export async function exportLedger(call: Call, filters: Filters) {
  const lastSeq = await reading(call, latestSeq);
  return csvStream(COLUMNS, (page) => reading(call, (work) => pageByDate(work, filters, lastSeq, page)));
}
