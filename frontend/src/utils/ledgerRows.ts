import type { Decimal, Entry } from '@lotkeeper/core';
import type { MoneyFormat } from './formatMoney';

export function describeEntry({ kind, paymentId, reversed }: Entry) {
  const standing = reversed ? ', reversed' : '';
  switch (kind) {
    case 'overtime_charge':
      return { title: 'Overtime charge', sign: '', ink: 'text' } as const;
    case 'settlement':
      return { title: `Payment${standing}`, sign: '−', ink: 'green' } as const;
    case 'waiver':
      return { title: `Waiver${standing}`, sign: '−', ink: 'green' } as const;
    case 'reversal':
      return { title: `Reversal of a ${paymentId ? 'payment' : 'waiver'}`, sign: '+', ink: 'text' } as const;
  }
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
    if (!row.spaceLabels.includes(entry.spaceLabel)) row.spaceLabels.unshift(entry.spaceLabel);
    rows.set(key, row);
  }
  return [...rows.values()];
}
