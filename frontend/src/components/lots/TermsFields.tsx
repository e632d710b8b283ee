import { DAY_MS, feeAt, HOUR_MS, stayOf, termsInput, toInstant, type Terms } from '@lotkeeper/core';
import { useWatch, type FieldValues, type Path } from 'react-hook-form';
import { useMember, useMoney } from '@/hooks/useMember';
import { counted, termsSentence } from '@/utils/wording';
import { Card } from '@/components/ui/Card';
import { layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextField, type FormHandle } from '@/components/form/TextField';

function freeTime(freeMs: number): string {
  const spans = { day: Math.floor(freeMs / DAY_MS), hour: (freeMs % DAY_MS) / HOUR_MS };
  const parts = Object.entries(spans).flatMap(([unit, count]) => (count > 0 ? [counted(count, unit)] : []));
  return parts.length > 0 ? `Free for ${parts.join(' and ')}.` : 'No time is free.';
}

/** The terms in words, and the first fee that they lead to. */
export function TermsCard({ terms, title }: { terms: Terms; title: string }) {
  const money = useMoney();
  const { next } = feeAt(stayOf({ terms, startedAt: toInstant(0), endedAt: null }), 0);
  return (
    <Card title={title}>
      <Text>{termsSentence(terms, money)}</Text>
      <Text ink="secondary">
        {next
          ? `${freeTime(next.afterMs)} The first fee is ${money(next.amountCents)}, for ${counted(next.chargedDays, 'day')}.`
          : 'At this rate a stay never costs anything.'}
      </Text>
    </Card>
  );
}

/** Undefined while they are incomplete or out of range. */
export function useTypedTerms<Typed extends FieldValues, Clean>({ control }: FormHandle<Typed, Clean>) {
  return termsInput.safeParse(useWatch({ control, name: 'terms' as Path<Typed> })).data;
}

/** For any form that holds `terms`. */
export function TermsFields<Typed extends FieldValues, Clean>({ form }: { form: FormHandle<Typed, Clean> }) {
  const path = (name: string) => name as Path<Typed>;
  const { currency } = useMember().organisation;
  const terms = useTypedTerms(form);
  return (
    <>
      <Row gap="gap" style={layout.top}>
        <TextField grow form={form} name={path('terms.includedDays')} kind="count" label="Included days" />
        <TextField grow form={form} name={path('terms.graceHours')} kind="count" label="Grace hours" />
      </Row>
      <TextField
        form={form}
        name={path('terms.rate')}
        kind="amount"
        label={`Rate per started day (${currency})`}
        last
      />
      {terms && <TermsCard terms={terms} title="What a dealer will pay" />}
    </>
  );
}
