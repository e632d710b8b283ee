import { dateInWords, isReversible, type Entry, type reversalInput } from '@lotkeeper/core';
import type * as z from 'zod';
import { wholeEntries, type EntryRow } from '../../db/entry-rows';
import { isAnyOf } from '../../db/many-rows';
import { dateAt } from '../calendar';
import type { Transaction } from '../context';
import { withdrawMail } from '../mail/queue';
import { ruleRefuses } from '../refusals';
import { appendEntries, reversalOf } from './append';
import { datingFor } from './dating';
import { findEntryRow, presentEntries, rowsOfPayment } from './entries';
import { paymentTopic } from './letters';
import { rebalance } from './rebalance';

type Reversal = z.output<typeof reversalInput>;

/** Each reversal has the date of what it takes back, unless staff give a later one. */
export async function takeBack(work: Transaction, rows: EntryRow[], { reason, date }: Reversal): Promise<void> {
  const dating = await datingFor(work);
  const givenAt = date && dating.given(date);

  function dateOfReversal({ datedAt }: EntryRow): Date {
    if (!givenAt) return dating.at(datedAt.getTime());
    const own = dateAt(datedAt.getTime(), work.actor.timeZone);
    if (date < own) {
      throw ruleRefuses('bad_time', `The entry is dated ${dateInWords(own)}. Give that date or a later one`, 'date');
    }
    return givenAt > datedAt ? givenAt : datedAt;
  }

  await appendEntries(
    work,
    rows.map((row) => reversalOf(row, dateOfReversal(row), reason)),
  );
  await rebalance(
    work,
    rows.map(({ dealerId }) => dealerId),
  );
}

function whyNotReversible({ kind }: EntryRow): string {
  if (kind === 'overtime_charge') return 'An overtime charge cannot be reversed. Put the stay right, or waive its fee';
  if (kind === 'billed_before') return "This cannot be reversed. Correct the stay's billed-through date";
  return 'A reversal cannot be reversed. Record the entry again';
}

/** Takes back one entry. A payment and its excess go together, by the id of either. */
export async function reverse(work: Transaction, entryId: string, input: Reversal): Promise<{ entries: Entry[] }> {
  const entry = await findEntryRow(work, entryId);
  if (!isReversible(entry.kind)) throw ruleRefuses('not_reversible', whyNotReversible(entry));
  if (entry.reversed) throw ruleRefuses('already_reversed', 'This was already reversed. See the history');

  const taken = entry.paymentId ? await rowsOfPayment(work, entry.paymentId) : [entry];
  await takeBack(work, taken, input);
  if (entry.paymentId) await withdrawMail(work, [paymentTopic(entry.paymentId)]);

  const takenIds = taken.map(({ rowId }) => rowId);
  const written = await wholeEntries(work.db).where(isAnyOf('e.reversesId', takenIds)).orderBy('e.seq').execute();
  return { entries: await presentEntries(work, written) };
}
