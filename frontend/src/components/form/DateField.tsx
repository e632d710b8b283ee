import { dateInput } from '@lotkeeper/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useController, type FieldValues } from 'react-hook-form';
import { useToday } from '@/hooks/useToday';
import { DateTimeInput } from './DateTimeInput';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import type { BoundProps } from './TextField';

interface DateInputProps extends FieldFrameProps {
  min?: string;
  /** Today, unless given. */
  max?: string;
}

/** While a year is typed, a browser gives the years 2, 20 and 202 on the way. */
const wholeDate = (ms: number) => !Number.isNaN(ms) && dateInput.safeParse(format(ms, 'yyyy-MM-dd')).data;

/** Holds a date such as "2026-11-30", and must start with one. It is blank while a browser's is half typed. */
export function DateInput(props: DateInputProps & { value: string; onChange: (date: string) => void }) {
  const today = useToday();
  const { value, onChange, min, max = today, error, ...frame } = props;
  return (
    <FieldFrame {...frame} error={value ? error : 'Fill in the whole date'}>
      <DateTimeInput
        label={frame.label}
        days={{ first: min ? parseISO(min) : undefined, last: parseISO(max) }}
        valueMs={parseISO(value).getTime()}
        onChange={(chosenMs) => onChange(wholeDate(chosenMs) || '')}
      />
    </FieldFrame>
  );
}

export function DateField<Typed extends FieldValues, Clean>(props: BoundProps<Typed, Clean> & DateInputProps) {
  const { form, name, ...input } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  return <DateInput error={fieldState.error?.message} {...input} value={field.value} onChange={field.onChange} />;
}
