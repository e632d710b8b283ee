import { toCents, toDecimal, type Entry, type Payment, type settlementInput, type waiverInput } from '@lotkeeper/core';
import type * as z from 'zod';
import { findAssignment } from '../assignments/detail';
import type { Transaction } from '../context';
import { findDealer } from '../dealers/dealers';
import { found, ruleRefuses } from '../refusals';
import { findSpace } from '../lots/spaces';
import { dueOn, openStaysOf, totalDue } from './dues';
import { appendEntries, entriesWhere, entryRowsWhere, type NewEntry } from './entries';
import { claimId } from './claimed-ids';

/** Records a payment as an entry for each assignment that it pays: the named space's first, then the oldest. */
export async function settle(work: Transaction, input: z.output<typeof settlementInput>): Promise<Payment> {
  const { id: paymentId, dealerId, amount, reference, spaceId } = input;
  const paymentCents = toCents(amount);

  const isNew = await claimId(work, paymentId, ['settlement', dealerId, amount, reference, spaceId]);
  const { displayName } = await findDealer(work, dealerId);
  if (spaceId) await findSpace(work, spaceId);
  const stays = await openStaysOf(work, dealerId);
  const owedCents = totalDue(stays, work.nowMs);

  if (isNew) {
    if (paymentCents > owedCents) {
      const owes = owedCents === 0 ? 'nothing' : `${toDecimal(owedCents)}. Enter that amount or less`;
      throw ruleRefuses('exceeds_balance', `${displayName} owes ${owes}`, 'amount');
    }
    const parts: NewEntry[] = [];
    let leftCents = paymentCents;
    for (const on of stays.toSorted((a, b) => Number(b.spaceId === spaceId) - Number(a.spaceId === spaceId))) {
      const amountCents = Math.min(leftCents, dueOn(on, work.nowMs));
      if (amountCents > 0) parts.push({ kind: 'settlement', on, amountCents, paymentId, paymentCents, reference });
      leftCents -= amountCents;
    }
    await appendEntries(work, parts);
  }

  const entries = (await entriesWhere(work, 'paymentId', paymentId)).filter(({ kind }) => kind === 'settlement');
  return { paymentId, entries, outstanding: toDecimal(isNew ? owedCents - paymentCents : owedCents) };
}

export async function waive(
  work: Transaction,
  assignmentId: string,
  input: z.output<typeof waiverInput>,
): Promise<Entry> {
  const { id, amount, reason } = input;
  const on = await findAssignment(work, assignmentId);
  if (await claimId(work, id, ['waiver', assignmentId, amount, reason])) {
    const due = dueOn(on, work.nowMs);
    if (toCents(amount) > due) {
      const message =
        due === 0
          ? `Nothing is due on ${on.spaceLabel}, so there is nothing to waive`
          : `${toDecimal(due)} is due on ${on.spaceLabel}. Waive that amount or less`;
      throw ruleRefuses('exceeds_fee', message, 'amount');
    }
    await appendEntries(work, [{ id, kind: 'waiver', on, amountCents: toCents(amount), reference: reason }]);
  }
  return found((await entriesWhere(work, 'id', id))[0], 'The waiver');
}

/** Takes back a waiver, or a whole payment by any of its parts. */
export async function reverse(work: Transaction, entryId: string, reason: string): Promise<{ entries: Entry[] }> {
  const entry = found((await entryRowsWhere(work, 'id', entryId))[0], 'The entry');
  if (entry.kind === 'overtime_charge') {
    throw ruleRefuses('not_reversible', 'A charge cannot be reversed. Waive what should not be paid');
  }
  if (entry.kind === 'reversal') {
    throw ruleRefuses('not_reversible', 'A reversal cannot be reversed. Record the payment or waiver again');
  }
  if (entry.reversed) throw ruleRefuses('already_reversed', 'This was already reversed. See the history');

  const { paymentId, paymentCents } = entry;
  const parts = paymentId ? await entryRowsWhere(work, 'paymentId', paymentId) : [entry];
  await appendEntries(
    work,
    parts.map(({ id, assignmentId, dealerId, spaceId, amountCents }) => ({
      kind: 'reversal',
      on: { id: assignmentId, dealerId, spaceId },
      amountCents,
      paymentId,
      paymentCents,
      reversesId: id,
      reference: reason,
    })),
  );
  const linked = await (paymentId
    ? entriesWhere(work, 'paymentId', paymentId)
    : entriesWhere(work, 'reversesId', entryId));
  return { entries: linked.filter(({ kind }) => kind === 'reversal') };
}
