import { dateInWords, dueCents, toCents, type Assignment, type Cents } from '@lotkeeper/core';
import { Line } from '@/components/ui/Card';
import { useMoney } from '@/hooks/useMember';

export const dueAt = (feeCents: Cents, { paid, waived, billedBefore }: Assignment): Cents =>
  dueCents(feeCents, toCents(paid), toCents(waived), toCents(billedBefore));

/** What is taken off a fee, where that is anything. */
export const deductionsOf = ({ billedBefore, waived, paid }: Assignment) =>
  (
    [
      { kind: 'billed_before', label: 'Billed before', amount: billedBefore },
      { kind: 'waiver', label: 'Waived', amount: waived },
      { kind: 'settlement', label: 'Paid', amount: paid },
    ] as const
  ).filter(({ amount }) => toCents(amount) > 0);

export function Deductions({ assignment }: { assignment: Assignment }) {
  const money = useMoney();
  const { billedThrough } = assignment;
  return deductionsOf(assignment).map(({ kind, label, amount }) => (
    <Line
      key={kind}
      ink="green"
      label={label}
      detail={
        kind === 'billed_before' && billedThrough ? `Outside this app, through ${dateInWords(billedThrough)}` : null
      }
      value={`−${money(amount)}`}
    />
  ));
}
