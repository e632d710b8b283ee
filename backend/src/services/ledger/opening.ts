import { randomUUID } from 'node:crypto';
import { ENTRY_SIGNS, type Cents } from '@lotkeeper/core';
import { sql } from 'kysely';
import { wholeEntries } from '../../db/entry-rows';
import { isAnyOf } from '../../db/many-rows';
import type { Reader, Transaction } from '../context';
import { appendEntries } from './append';
import { datingFor } from './dating';
import { rebalance } from './rebalance';
import { takeBack } from './reversals';

export interface OpeningBalance {
  dealerId: string;
  /** Below zero it is a credit. */
  cents: Cents;
}

/** Records what stood when the lot moved in, and gives the entries' ids. A balance of zero needs none. */
export async function addOpeningBalances(
  work: Transaction,
  balances: readonly OpeningBalance[],
  date?: string,
  reference = 'Opening balance',
): Promise<string[]> {
  const datedAt = (await datingFor(work)).on(date);
  const entries = balances
    .filter(({ cents }) => cents !== 0)
    .map(({ dealerId, cents }) => ({
      id: randomUUID(),
      kind: cents > 0 ? ('other_charge' as const) : ('other_credit' as const),
      dealerId,
      amountCents: Math.abs(cents),
      datedAt,
      reference,
      opening: true,
    }));
  await appendEntries(work, entries);
  await rebalance(
    work,
    entries.map(({ dealerId }) => dealerId),
  );
  return entries.map(({ id }) => id);
}

async function standing({ db }: Reader, column: 'e.id' | 'e.dealerId', ids: readonly string[]) {
  const rows = await wholeEntries(db)
    .where(sql<boolean>`e.opening`)
    .where(isAnyOf(column, ids))
    .orderBy('e.seq')
    .execute();
  return rows.filter(({ reversesId, reversed }) => reversesId === null && !reversed);
}

export async function openingBalancesOf(reader: Reader, dealerIds: readonly string[]) {
  const rows = await standing(reader, 'e.dealerId', dealerIds);
  return rows.map(({ id, dealerId, kind, amountCents }) => ({ id, dealerId, cents: ENTRY_SIGNS[kind] * amountCents }));
}

/** Those that staff have already reversed are left alone. */
export async function takeBackOpeningBalances(work: Transaction, entryIds: readonly string[], reason: string) {
  await takeBack(work, await standing(work, 'e.id', entryIds), { reason });
}
