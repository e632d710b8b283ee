import { standingFee, toCents, toDecimal, waivableCents, type Entry, type waiverInput } from '@lotkeeper/core';
import type * as z from 'zod';
import { selectAssignments } from '../../db/assignment-rows';
import type { Transaction } from '../context';
import { found, ruleRefuses } from '../refusals';
import { appendEntries } from './append';
import { claimId } from './claimed-ids';
import { datingFor } from './dating';
import { findEntry } from './entries';
import { rebalance } from './rebalance';

/** Forgives part of a fee. What was paid of that part goes to the oldest due, or becomes credit. */
export async function waive(
  work: Transaction,
  assignmentId: string,
  input: z.output<typeof waiverInput>,
): Promise<Entry> {
  const { id, amount, reason } = input;
  const stay = found(
    await selectAssignments(work.db).where('a.id', '=', assignmentId).executeTakeFirst(),
    'The assignment',
  );
  if (await claimId(work, id, ['waiver', assignmentId, amount, reason])) {
    const { dealerId, spaceId, spaceLabel } = stay;
    const amountCents = toCents(amount);
    const mostCents = waivableCents(
      standingFee(stay, work.nowMs).amountCents,
      stay.waivedCents,
      stay.billedBeforeCents,
    );
    if (amountCents > mostCents) {
      const message =
        mostCents === 0
          ? `No fee is left on ${spaceLabel}, so there is nothing to waive`
          : `${toDecimal(mostCents)} of the fee is left on ${spaceLabel}. Waive that amount or less`;
      throw ruleRefuses('exceeds_fee', message, 'amount');
    }
    const { today } = await datingFor(work);
    await appendEntries(work, [
      { id, kind: 'waiver', dealerId, assignmentId, spaceId, amountCents, datedAt: today, reference: reason },
    ]);
    await rebalance(work, [dealerId]);
  }
  return findEntry(work, id);
}
