import { ENTRY_SIGNS, entryTitle, type Decimal, type Entry } from '@lotkeeper/core';
import type { MoneyFormat } from './formatMoney';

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

export interface LedgerRow {
  entry: Entry;
  amount: Decimal;
  spaceLabels: string[];
}

/** A payment's parts make one row, as do their reversals. A space's history shows only its own parts. */
export function ledgerRows(entries: Entry[], bySpace: boolean): LedgerRow[] {
  const rows = new Map<string, LedgerRow>();
  for (const entry of entries) {
    const whole = bySpace ? null : entry.paymentAmount;
    const key = whole ? `${entry.kind} ${entry.paymentId}` : entry.id;
    const row = rows.get(key) ?? { entry, amount: whole ?? entry.amount, spaceLabels: [] };
    if (entry.spaceLabel && !row.spaceLabels.includes(entry.spaceLabel)) row.spaceLabels.unshift(entry.spaceLabel);
    rows.set(key, row);
  }
  return [...rows.values()];
}
