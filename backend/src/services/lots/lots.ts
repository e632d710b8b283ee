import {
  DEFAULT_TERMS,
  labelDigits,
  spaceLabel,
  type cellInput,
  type cellParams,
  type List,
  type Lot,
  type lotChangeInput,
  type lotInput,
  type LotMap,
} from '@lotkeeper/core';
import { sql, type Selectable } from 'kysely';
import type * as z from 'zod';
import { byId } from '../../db/by-id';
import type { Tables } from '../../db/tables';
import { reading, type Call, type Reader, type Transaction } from '../context';
import { pageBySeq, type PageQuery } from '../paging';
import { found, notFound, ruleRefuses } from '../refusals';
import { SPACE_COLUMNS } from './spaces';
import { toTerms, toTermsColumns } from '../terms';

type LotRow = Selectable<Tables['lots']>;

export const toLot = (row: LotRow): Lot => ({
  id: row.id,
  name: row.name,
  rows: row.rows,
  cols: row.cols,
  terms: toTerms(row),
});

const lotWithId = byId((db, id) => db.selectFrom('lots').selectAll().where('id', '=', id));

export async function findLot({ db }: Reader, id: string): Promise<LotRow> {
  return found((await lotWithId(db, id))[0], 'The lot');
}

export function listLots(call: Call, query: PageQuery): Promise<List<Lot>> {
  return reading(call, ({ db, actor }) => {
    const lots = db.selectFrom('lots').selectAll().where('orgId', '=', actor.orgId).orderBy('seq');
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
  return call.mapsByLot.get(id, revision, () => reading(call, (work) => readMap(work, id)));
}

/** Makes a real space of every cell outside the former size. One that was archived comes back with its history. */
async function addSpaces({ db }: Transaction, lot: LotRow, former: { rows: number; cols: number }): Promise<void> {
  const cells = Array.from({ length: lot.rows * lot.cols }, (_, index) => ({
    row: Math.floor(index / lot.cols) + 1,
    col: (index % lot.cols) + 1,
  })).filter(({ row, col }) => row > former.rows || col > former.cols);
  if (cells.length === 0) return;
  await db
    .insertInto('spaces')
    .values(
      cells.map(({ row, col }) => ({
        orgId: lot.orgId,
        lotId: lot.id,
        row,
        col,
        label: spaceLabel(row, col, lot.labelDigits),
      })),
    )
    .onConflict((conflict) => conflict.columns(['lotId', 'row', 'col']).doUpdateSet({ archived: false }))
    .execute();
}

const inUse = ({ label, state }: { label: string; state: string }) =>
  ruleRefuses(
    'space_in_use',
    state === 'requested'
      ? `${label} is requested. Answer the request before removing the space`
      : `${label} is assigned. Release it or move its car before removing the space`,
  );

async function archiveSpacesOutside({ db }: Transaction, lot: LotRow): Promise<void> {
  const outside = sql<boolean>`lot_id = ${lot.id} and not archived and ("row" > ${lot.rows} or col > ${lot.cols})`;
  const taken = await db
    .selectFrom('spaces')
    .select(['label', 'state'])
    .where(outside)
    .where('state', '<>', 'available')
    .executeTakeFirst();
  if (taken) throw inUse(taken);
  await db.updateTable('spaces').set({ archived: true }).where(outside).execute();
}

export async function createLot(
  work: Transaction,
  { terms = DEFAULT_TERMS, ...size }: z.output<typeof lotInput>,
): Promise<Lot> {
  const lot = await work.db
    .insertInto('lots')
    .values({ orgId: work.actor.orgId, ...size, labelDigits: labelDigits(size.cols), ...toTermsColumns(terms) })
    .returningAll()
    .executeTakeFirstOrThrow();
  await addSpaces(work, lot, { rows: 0, cols: 0 });
  return toLot(lot);
}

export async function changeLot(work: Transaction, id: string, change: z.output<typeof lotChangeInput>): Promise<Lot> {
  const before = await findLot(work, id);
  const { name, rows, cols, terms } = { ...toLot(before), ...change };
  const lot = await work.db
    .updateTable('lots')
    .set({ name, rows, cols, ...toTermsColumns(terms) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (rows < before.rows || cols < before.cols) await archiveSpacesOutside(work, lot);
  await addSpaces(work, lot, before);
  return toLot(lot);
}

export async function changeCell(
  work: Transaction,
  { id, row, col }: z.output<typeof cellParams>,
  { isSpace, hasCharger }: z.output<typeof cellInput>,
): Promise<void> {
  const lot = await findLot(work, id);
  if (row > lot.rows || col > lot.cols) throw notFound('The cell');
  const space = await work.db
    .selectFrom('spaces')
    .select(SPACE_COLUMNS)
    .where((where) => where.and({ lotId: id, row, col }))
    .executeTakeFirstOrThrow();
  if (!isSpace && space.state !== 'available') throw inUse(space);
  if (!hasCharger && space.state === 'recharging') {
    throw ruleRefuses('space_in_use', `${space.label} is recharging. Stop that before removing the charger`);
  }
  await work.db.updateTable('spaces').set({ archived: !isSpace, hasCharger }).where('id', '=', space.id).execute();
}
