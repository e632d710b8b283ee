import { ENTRY_SIGNS, entryTitle, toCents, type Decimal, type Entry } from '@lotkeeper/core';
import type { MoneyFormat } from './formatMoney';
import { counted, dotted } from './wording';

const MOST_LABELS = 4;
const VIN_END = 6;

export function describeEntry(entry: Entry) {
  const lowers = ENTRY_SIGNS[entry.kind] < 0;
  return {
    title: entryTitle(entry) + (entry.reversed ? ', reversed' : ''),
    sign: lowers ? '−' : entry.kind === 'reversal' ? '+' : '',
    ink: lowers ? 'green' : 'text',
  } as const;
}

/** Where `amount` is only a part of the entry's payment, says of what. */
export const partOfPayment = ({ paymentAmount }: Entry, amount: Decimal, money: MoneyFormat) =>
  paymentAmount !== null && paymentAmount !== amount && `part of ${money(paymentAmount)}`;

/** With a payment's excess: all that a reversal takes back. */
export const wholeCents = ({ amount, paymentAmount, excess }: Entry) =>
  toCents(paymentAmount ?? amount) + (excess ? toCents(excess) : 0);

/** A cheque's excess, or its reversal, which shows in the payment's own row. */
export const isExcess = ({ kind, reversedKind, paymentId }: Entry) =>
  (reversedKind ?? kind) === 'other_credit' && paymentId !== null;

/** "A2", "A1, A2" or "12 cars". */
export function spacesOf({ spaceLabel, allocations }: Entry): string {
  if (allocations.length > MOST_LABELS) return counted(allocations.length, 'car');
  return spaceLabel ?? [...new Set(allocations.map((allocation) => allocation.spaceLabel))].join(', ');
}

export const carAndLot = ({ car, vin, lotName }: Pick<Entry, 'car' | 'vin' | 'lotName'>) =>
  dotted(car, vin && `…${vin.slice(-VIN_END)}`, lotName);
