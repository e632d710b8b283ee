import { isolate, toCents, toDecimal, type Cents, type Payment, type settlementInput } from '@lotkeeper/core';
import type * as z from 'zod';
import type { Reader, Transaction } from '../context';
import { findDealer } from '../dealers/dealers';
import { mailDealer } from '../mail/queue';
import { found, ruleRefuses } from '../refusals';
import { appendEntries, type NewEntry } from './append';
import { balanceOf, sidesOf } from './balances';
import { claimId } from './claimed-ids';
import { datingFor } from './dating';
import { presentEntries, rowsOfPayment } from './entries';
import { receiptLetter } from './letters';
import { rebalance } from './rebalance';

type Settlement = z.output<typeof settlementInput>;

/** Without the later fields it is what release 0.1.0 claimed, so its payments can still be sent again. */
function claimedBody({ dealerId, amount, reference, spaceId, assignmentId, date, excess }: Settlement) {
  const later = [assignmentId, date, excess];
  return ['settlement', dealerId, amount, reference, spaceId, ...(later.some(Boolean) ? later : [])];
}

async function requireNamed({ db }: Reader, { dealerId, spaceId, assignmentId }: Settlement): Promise<void> {
  if (spaceId) {
    found(await db.selectFrom('spaces').select('id').where('id', '=', spaceId).executeTakeFirst(), 'The space');
  }
  if (assignmentId) {
    const theirs = db.selectFrom('assignments').select('id').where('dealerId', '=', dealerId);
    found(await theirs.where('id', '=', assignmentId).executeTakeFirst(), "The dealer's assignment");
  }
}

/** Gives the balance that the payment leaves. */
async function record(work: Transaction, input: Settlement): Promise<Cents> {
  const { id: paymentId, dealerId, reference, spaceId, assignmentId } = input;
  const { name } = await findDealer(work, dealerId);
  await requireNamed(work, input);
  const datedAt = (await datingFor(work)).given(input.date);

  const amountCents = toCents(input.amount);
  const owedCents = await balanceOf(work, dealerId);
  if (amountCents > owedCents) {
    const owes = owedCents <= 0 ? 'nothing' : `${toDecimal(owedCents)}. Enter that amount or less`;
    throw ruleRefuses('exceeds_balance', `${isolate(name)} owes ${owes}`, 'amount');
  }

  const excessCents = input.excess ? toCents(input.excess) : 0;
  const shared = { dealerId, paymentId, datedAt, reference };
  const entries: NewEntry[] = [
    { ...shared, id: paymentId, kind: 'settlement', amountCents, excessCents: excessCents || null },
  ];
  if (excessCents > 0) entries.push({ ...shared, kind: 'other_credit', amountCents: excessCents });
  await appendEntries(work, entries);
  await rebalance(work, [dealerId], { paymentId, assignmentId, spaceId });
  return owedCents - amountCents - excessCents;
}

/** Records a payment as one entry, and what came above the balance as a credit beside it. */
export async function settle(work: Transaction, input: Settlement): Promise<Payment> {
  const isNew = await claimId(work, input.id, claimedBody(input));
  const balanceCents = isNew ? await record(work, input) : await balanceOf(work, input.dealerId);
  const rows = (await rowsOfPayment(work, input.id)).filter(({ reversesId }) => reversesId === null);
  const entries = await presentEntries(work, rows);
  if (isNew) {
    const letter = receiptLetter(found(entries[0], 'The payment'), balanceCents, work.actor.currency);
    await mailDealer(work, input.dealerId, letter);
  }
  return { paymentId: input.id, entries, ...sidesOf(balanceCents) };
}
