import { addDays, dateInWords } from '@lotkeeper/core';
import { DateInput } from '@/components/form/DateField';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/useMember';
import { useToday } from '@/hooks/useToday';
import type { BilledAnswer, ImportDraft } from './useImportDraft';

/** It has no default, since a wrong answer bills days twice or not at all. */
export function BilledThroughCard({ draft: { choices, choose, preview } }: { draft: ImportDraft }) {
  const { billed } = choices;
  const money = useMoney();
  const today = useToday();
  const monthEnd = addDays(`${today.slice(0, 7)}-01`, -1);
  const dates = { month: monthEnd, today, other: billed?.date ?? monthEnd, nothing: undefined };
  const options: { value: BilledAnswer['choice'] | undefined; label: string }[] = [
    { value: 'month', label: dateInWords(monthEnd).replace(/ \d+$/, '') },
    { value: 'today', label: 'Today' },
    { value: 'other', label: 'Other day' },
    { value: 'nothing', label: 'Not billed' },
  ];

  let effect = 'Up to which day have you billed these cars yourself? Those days are not charged again.';
  if (billed?.choice === 'nothing') effect = 'Each car is charged in full, from its arrival.';
  if (billed?.date && preview.ready && preview.data) {
    effect = `${money(preview.data.billedBefore)} of fees, through ${dateInWords(billed.date)}, is not charged again.`;
  }
  return (
    <Card edge={billed ? undefined : 'amber'} title="Already billed through">
      <Chips
        label="Already billed through"
        options={options}
        value={billed?.choice}
        onChange={(choice) => choose({ billed: choice && { choice, date: dates[choice] } })}
      />
      {billed?.choice === 'other' && (
        <DateInput
          label="Last day billed"
          value={billed.date ?? ''}
          onChange={(date) => choose({ billed: { choice: 'other', date } })}
        />
      )}
      <Text ink="secondary">{effect}</Text>
    </Card>
  );
}
