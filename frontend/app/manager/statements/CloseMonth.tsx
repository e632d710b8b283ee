import { monthInWords, type Months } from '@lotkeeper/core';
import { useState } from 'react';
import { useMonths } from '@/api/statements';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Picker } from '@/components/form/Picker';
import { TimeZoneNotice } from '@/components/people/TimeZoneNotice';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/useMember';
import { Drafts } from './Drafts';

const TITLE = 'Close a month';

interface MonthChoiceProps {
  label: string;
  hint?: string;
  months: string[];
  value: string;
  onChange: (month: string) => void;
}

function MonthChoice({ label, hint, months, ...picker }: MonthChoiceProps) {
  if (months.length < 2) return null;
  const options = months.map((value) => ({ value, label: monthInWords(value) })).reverse();
  return (
    <FieldFrame label={label} hint={hint}>
      <Picker label={label} icon="calendar-outline" options={options} {...picker} />
    </FieldFrame>
  );
}

function OpenMonths({ months }: { months: Months }) {
  // As they were when the screen opened: the close itself changes them, and so may a colleague.
  const [{ open, lastClosed }] = useState(months);
  const { member, organisation } = useMember();
  const [month, setMonth] = useState(open.at(-1));
  const [start, setStart] = useState<string>();
  const admin = member.role === 'admin';

  if (!month) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="calendar-outline"
          title="No month to close"
          hint="The dashboard offers the next one once it has ended."
        />
      </Screen>
    );
  }
  if (admin && !organisation.timeZoneChosen) {
    return (
      <Screen title={TITLE}>
        <TimeZoneNotice />
        <Text ink="secondary">A month ends at midnight in that zone. The drafts follow once it is chosen.</Text>
      </Screen>
    );
  }

  const from = lastClosed ? undefined : start && start < month ? start : month;
  return (
    <Drafts key={`${month} ${from}`} months={{ month, from }}>
      <MonthChoice label="Month to close" months={open} value={month} onChange={setMonth} />
      {from && (
        <MonthChoice
          label="Start from"
          hint="What was owed before it is the opening balance"
          months={open.filter((earlier) => earlier <= month)}
          value={from}
          onChange={setStart}
        />
      )}
      <TimeZoneNotice />
      {!admin && !organisation.details && (
        <Callout tone="amber" text="The statements will not say how to pay. Ask an Admin to add that first." />
      )}
    </Drafts>
  );
}

export function CloseMonth() {
  return (
    <LoadedScreen title={TITLE} source={useMonths()}>
      {(months) => <OpenMonths months={months} />}
    </LoadedScreen>
  );
}
