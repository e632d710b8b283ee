import { toInstant } from '@lotkeeper/core';
import { useController, type FieldValues } from 'react-hook-form';
import { DateTimeInput } from './DateTimeInput';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import type { BoundProps } from './TextField';

/** Shows the device's local time, and holds an instant. */
export function DateTimeField<Typed extends FieldValues, Clean>({
  form,
  name,
  error,
  ...frame
}: BoundProps<Typed, Clean> & FieldFrameProps) {
  const { field, fieldState } = useController({ control: form.control, name });
  const valueMs = Date.parse(field.value);
  const incomplete = Number.isNaN(valueMs) ? 'Fill in the whole date and time' : undefined;
  return (
    <FieldFrame {...frame} error={incomplete ?? error ?? fieldState.error?.message}>
      <DateTimeInput
        label={frame.label}
        valueMs={valueMs}
        onChange={(chosenMs) => field.onChange(Number.isNaN(chosenMs) ? '' : toInstant(chosenMs))}
      />
    </FieldFrame>
  );
}
