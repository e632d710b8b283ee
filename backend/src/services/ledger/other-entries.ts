import { randomUUID } from 'node:crypto';
import { isolate, toCents, toDecimal, type Entry, type refundInput } from '@lotkeeper/core';
import type * as z from 'zod';
import type { Transaction } from '../context';
import { findDealer } from '../dealers/dealers';
import { ruleRefuses } from '../refusals';
import { appendEntries } from './append';
import { balanceOf } from './balances';
import { datingFor } from './dating';
import { findEntry } from './entries';
import { rebalance } from './rebalance';

/** Records an entry that belongs to no stay. */
export async function addOtherEntry(
  work: Transaction,
  kind: 'other_charge' | 'other_credit' | 'refund',
  { dealerId, amount, reference, date, opening }: z.output<typeof refundInput> & { opening?: boolean },
): Promise<Entry> {
  const { name } = await findDealer(work, dealerId);
  const datedAt = (await datingFor(work)).given(date);
  const amountCents = toCents(amount);

  if (kind === 'refund') {
    const creditCents = -(await balanceOf(work, dealerId));
    if (amountCents > creditCents) {
      const has = creditCents <= 0 ? 'no credit' : `a credit of ${toDecimal(creditCents)}. Refund that amount or less`;
      throw ruleRefuses('exceeds_credit', `${isolate(name)} has ${has}`, 'amount');
    }
  }

  const id = randomUUID();
  await appendEntries(work, [{ id, kind, dealerId, amountCents, datedAt, reference, opening }]);
  await rebalance(work, [dealerId]);
  return findEntry(work, id);
}
