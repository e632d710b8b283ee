import { spaceLabel, type cellInput } from '@lotkeeper/core';
import { sql, type Selectable } from 'kysely';
import type * as z from 'zod';
import type { Tables } from '../../db/tables';
import type { Transaction } from '../context';
import { notFound, ruleRefuses } from '../refusals';
import { SPACE_COLUMNS } from './spaces';

export type LotRow = Selectable<Tables['lots']>;

function inUse({ label, state }: { label: string; state: string }, lot: LotRow) {
  const wayOn = state === 'requested' ? 'requested. Answer the request' : 'assigned. Release it or move its car';
  const aim = lot.archived ? 'archiving the lot' : 'removing the space';
  return ruleRefuses('space_in_use', `${label} is ${wayOn} before ${aim}`);
}

/** Gives every cell that never had a space its own. */
export async function addSpaces({ db }: Transaction, lot: LotRow): Promise<void> {
  const spaces = Array.from({ length: lot.rows * lot.cols }, (_, index) => {
    const [row, col] = [Math.floor(index / lot.cols) + 1, (index % lot.cols) + 1];
    const label = spaceLabel(row, col, lot.labelDigits);
    return { orgId: lot.orgId, lotId: lot.id, row, col, label, archived: lot.archived };
  });
  await db
    .insertInto('spaces')
    .values(spaces)
    .onConflict((conflict) => conflict.columns(['lotId', 'row', 'col']).doNothing())
    .execute();
}

/** Archives the spaces that the lot no longer has, and brings back those that it has again. Gaps stay gaps. */
export async function fitSpaces({ db }: Transaction, lot: LotRow): Promise<void> {
  const away = sql<boolean>`(gap or "row" > ${lot.rows} or col > ${lot.cols} or ${lot.archived})`;
  const misfit = sql<boolean>`lot_id = ${lot.id} and archived <> ${away}`;
  const taken = await db
    .selectFrom('spaces')
    .select(['label', 'state'])
    .where(misfit)
    .where('state', '<>', 'available')
    .executeTakeFirst();
  if (taken) throw inUse(taken, lot);
  await db.updateTable('spaces').set({ archived: away }).where(misfit).execute();
}

export async function changeCell(
  { db }: Transaction,
  lot: LotRow,
  { row, col }: { row: number; col: number },
  { isSpace, hasCharger }: z.output<typeof cellInput>,
): Promise<void> {
  if (row > lot.rows || col > lot.cols) throw notFound('The cell');
  const space = await db
    .selectFrom('spaces')
    .select(SPACE_COLUMNS)
    .where((where) => where.and({ lotId: lot.id, row, col }))
    .executeTakeFirstOrThrow();
  if (!isSpace && space.state !== 'available') throw inUse(space, lot);
  if (!hasCharger && space.state === 'recharging') {
    throw ruleRefuses('space_in_use', `${space.label} is recharging. Stop that before removing the charger`);
  }
  const cell = { gap: !isSpace, archived: !isSpace || lot.archived, hasCharger };
  await db.updateTable('spaces').set(cell).where('id', '=', space.id).execute();
}
