import {
  dateInWords,
  dueCents,
  entryTitle,
  toCents,
  type Assignment,
  type Cents,
  type Decimal,
  type Entry,
} from '@lotkeeper/core';
import { Line } from '@/components/ui/Card';
import { useMoney } from '@/hooks/useMember';
import { partOfPayment } from '@/utils/ledgerRows';
import { dotted } from '@/utils/wording';

export const dueAt = (feeCents: Cents, { paid, waived, billedBefore }: Assignment): Cents =>
  dueCents(feeCents, toCents(paid), toCents(waived), toCents(billedBefore));

/** What is taken off a fee, where that is anything. */
export function deductionsOf({ billedBefore, waived, paid }: Assignment) {
  const sums: { label: string; amount: Decimal; kinds: Entry['kind'][] }[] = [
    { label: 'Billed before', amount: billedBefore, kinds: [] },
    { label: 'Waived', amount: waived, kinds: ['waiver'] },
    { label: 'Paid', amount: paid, kinds: ['settlement', 'other_credit'] },
  ];
  return sums.filter(({ amount }) => toCents(amount) > 0);
}

function EntryLine({ entry }: { entry: Entry }) {
  const money = useMoney();
  return (
    <Line
      ink="green"
      label={dotted(entryTitle(entry), dateInWords(entry.date))}
      detail={dotted(entry.reference, partOfPayment(entry, entry.amount, money), `by ${entry.createdByName}`)}
      value={`−${money(entry.amount)}`}
    />
  );
}

/** Each sum is shown as the entries that make it up, where those are at hand. Either way the lines add up to what is due. */
export function Deductions({ assignment, entries = [] }: { assignment: Assignment; entries?: Entry[] }) {
  const money = useMoney();
  const { billedThrough } = assignment;
  return deductionsOf(assignment).map(({ kinds, label, amount }) => {
    const parts = entries.filter((entry) => kinds.includes(entry.kind) && !entry.reversed && toCents(entry.amount) > 0);
    if (parts.reduce((sum, part) => sum + toCents(part.amount), 0) === toCents(amount)) {
      return parts.map((entry) => <EntryLine key={entry.id} entry={entry} />);
    }
    const detail =
      kinds.length === 0 && billedThrough ? `Outside this app, through ${dateInWords(billedThrough)}` : null;
    return <Line key={label} ink="green" label={label} detail={detail} value={`−${money(amount)}`} />;
  });
}
