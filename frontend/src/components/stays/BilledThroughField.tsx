import { addDays } from '@lotkeeper/core';
import { useController, type FieldValues } from 'react-hook-form';
import { DateInput } from '@/components/form/DateField';
import type { BoundProps } from '@/components/form/TextField';
import { useToday } from '@/hooks/useToday';
import { CheckRow } from './CheckRow';

// A blank would be saved as "never billed", so a half-typed date is held as something that is no date.
const HALF_TYPED = '?';

/** Holds a date, or null for a car that was never billed. It starts at the end of last month. */
export function BilledThroughField<Typed extends FieldValues, Clean>({ form, name }: BoundProps<Typed, Clean>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const lastMonthEnd = addDays(`${useToday().slice(0, 7)}-01`, -1);
  return (
    <>
      <CheckRow
        title="Some of its days were already billed"
        detail="Outside this app. They are not billed again"
        checked={!!field.value}
        onChange={(billed) => field.onChange(billed ? lastMonthEnd : null)}
      />
      {!!field.value && (
        <DateInput
          label="Already billed through"
          error={fieldState.error?.message}
          value={field.value === HALF_TYPED ? '' : field.value}
          onChange={(date) => field.onChange(date || HALF_TYPED)}
        />
      )}
    </>
  );
}
