/** Amounts are never negative. The kind says which way an entry moves the balance. */
export const ENTRY_SIGNS = {
  overtime_charge: 1,
  other_charge: 1,
  refund: 1,
  settlement: -1,
  other_credit: -1,
  waiver: -1,
  billed_before: -1,
  reversal: 1,
  charge_reversal: -1,
} as const;

export type EntryKind = keyof typeof ENTRY_SIGNS;
export const ENTRY_KINDS = Object.keys(ENTRY_SIGNS) as EntryKind[];

export const reversalKindOf = (kind: EntryKind): EntryKind => (ENTRY_SIGNS[kind] > 0 ? 'charge_reversal' : 'reversal');

/** Whether an entry of this kind pays for things. */
export const isMoney = (kind: string) => kind === 'settlement' || kind === 'other_credit';

/** What staff may take back themselves. The other kinds change only with a correction of their stay. */
export const isReversible = (kind: EntryKind) =>
  isMoney(kind) || kind === 'waiver' || kind === 'other_charge' || kind === 'refund';

const TITLES: Partial<Record<string, string>> = {
  overtime_charge: 'Overtime charge',
  other_charge: 'Other charge',
  refund: 'Refund',
  settlement: 'Payment',
  other_credit: 'Credit',
  waiver: 'Waiver',
  billed_before: 'Billed before',
};

interface Titled {
  kind: string;
  reversedKind?: string | null;
  opening?: boolean;
  paymentId?: string | null;
}

export function entryTitle({ kind, reversedKind, opening, paymentId }: Titled): string {
  if (reversedKind === 'billed_before') return 'Reversal of what was billed before';
  if (reversedKind) {
    const taken = entryTitle({ kind: reversedKind, opening, paymentId }).toLowerCase();
    return `Reversal of ${taken.startsWith('o') ? 'an' : 'a'} ${taken}`;
  }
  if (opening) return kind === 'other_credit' ? 'Opening credit' : 'Opening balance';
  if (kind === 'other_credit' && paymentId) return 'Overpayment';
  return TITLES[kind] ?? 'Entry';
}
