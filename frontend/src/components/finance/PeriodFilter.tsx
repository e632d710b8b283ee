import { addDays, addMonths } from '@lotkeeper/core';
import { useState } from 'react';
import { useToday } from '@/hooks/useToday';
import { DateInput } from '@/components/form/DateField';
import { Chips } from '@/components/ui/Chips';
import { layout, Row } from '@/components/ui/Layout';

/** Both days are included. */
export interface Period {
  from?: string;
  to?: string;
}

export function PeriodFilter({ period, onChange }: { period: Period; onChange: (period: Period) => void }) {
  const today = useToday();
  const month = today.slice(0, 7);
  const thisMonth = { from: `${month}-01`, to: today };
  const periods: Record<string, Period> = {
    'All dates': {},
    'This month': { from: thisMonth.from },
    'Last month': { from: `${addMonths(month, -1)}-01`, to: addDays(thisMonth.from, -1) },
    Other: { ...thisMonth, ...period },
  };
  const [chosen, setChosen] = useState('All dates');

  function choose(label: string) {
    setChosen(label);
    onChange(periods[label] ?? {});
  }
  return (
    <>
      <Chips
        label="Dates"
        options={Object.keys(periods).map((label) => ({ label, value: label }))}
        value={chosen}
        onChange={choose}
      />
      {chosen === 'Other' && (
        <Row style={layout.top}>
          <DateInput grow label="From" value={period.from ?? ''} onChange={(from) => onChange({ ...period, from })} />
          <DateInput grow label="To" value={period.to ?? ''} onChange={(to) => onChange({ ...period, to })} />
        </Row>
      )}
    </>
  );
}
