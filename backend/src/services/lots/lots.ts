import {
  DEFAULT_TERMS,
  labelDigits,
  type List,
  type Lot,
  type lotChangeInput,
  type lotInput,
  type LotMap,
  type lotsQuery,
} from '@lotkeeper/core';
import type * as z from 'zod';
import { byId } from '../../db/by-id';
import { reading, type Call, type Reader, type Transaction } from '../context';
import { requireExpected } from '../expected';
import { namesake, nameTaken } from '../names';
import { pageBySeq } from '../paging';
import { found, notFound } from '../refusals';
import { toTerms, toTermsColumns } from '../terms';
import { addSpaces, fitSpaces, type LotRow } from './grid';
import { SPACE_COLUMNS } from './spaces';

export const toLot = (row: LotRow): Lot => ({
  id: row.id,
  name: row.name,
  rows: row.rows,
  cols: row.cols,
  terms: toTerms(row),
  archived: row.archived,
});

const lotWithId = byId((db, id) => db.selectFrom('lots').selectAll().where('id', '=', id));

export async function findLot({ db }: Reader, id: string): Promise<LotRow> {
  return found((await lotWithId(db, id))[0], 'The lot');
}

export const allLots = async ({ db, actor }: Reader) =>
  (await db.selectFrom('lots').selectAll().where('orgId', '=', actor.orgId).execute()).map(toLot);

export function listLots(call: Call, query: z.output<typeof lotsQuery>): Promise<List<Lot>> {
  return reading(call, ({ db, actor }) => {
    const lots = db
      .selectFrom('lots')
      .selectAll()
      .where('orgId', '=', actor.orgId)
      .where('archived', '=', query.archived ?? false)
      .orderBy('seq');
    return pageBySeq(query, (after = 0, count) => lots.where('seq', '>', after).limit(count).execute(), toLot);
  });
}

async function readMap(work: Reader, id: string): Promise<{ revision: string; map: LotMap }> {
  const lot = await findLot(work, id);
  const spaces = await work.db
    .selectFrom('spaces')
    .select(SPACE_COLUMNS)
    .where('lotId', '=', id)
    .where('archived', '=', false)
    .orderBy('row')
    .orderBy('col')
    .execute();
  return { revision: lot.revision, map: { lot: toLot(lot), spaces } };
}

/** `revision` is the lot's as the caller was identified, or null for no lot of theirs. Every role gets the same map. */
export async function showMap(call: Call, id: string, revision: string | null) {
  if (revision === null) throw notFound('The lot');
  return call.caches.mapsByLot.get(id, revision, () => reading(call, (work) => readMap(work, id)));
}

async function requireUnusedName(work: Reader, name: string, ownId?: string): Promise<void> {
  const other = namesake(await allLots(work), name, ownId);
  if (other) throw nameTaken(other.archived ? 'an archived lot' : 'a lot', other.name);
}

export async function createLot(
  work: Transaction,
  { terms = DEFAULT_TERMS, ...size }: z.output<typeof lotInput>,
): Promise<Lot> {
  await requireUnusedName(work, size.name);
  const lot = await work.db
    .insertInto('lots')
    .values({ orgId: work.actor.orgId, ...size, labelDigits: labelDigits(size.cols), ...toTermsColumns(terms) })
    .returningAll()
    .executeTakeFirstOrThrow();
  await addSpaces(work, lot);
  return toLot(lot);
}

export async function changeLot(work: Transaction, id: string, change: z.output<typeof lotChangeInput>): Promise<Lot> {
  const before = toLot(await findLot(work, id));
  requireExpected(change.expected, before);
  const { name, rows, cols, terms, archived } = { ...before, ...change };
  if (name !== before.name) await requireUnusedName(work, name, id);
  const lot = await work.db
    .updateTable('lots')
    .set({ name, rows, cols, archived, ...toTermsColumns(terms) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await fitSpaces(work, lot);
  if (rows > before.rows || cols > before.cols) await addSpaces(work, lot);
  return toLot(lot);
}
