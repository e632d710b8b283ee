import type { Space } from '@lotkeeper/core';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Picker } from '@/components/form/Picker';
import { useBoundField, type BoundProps } from '@/components/form/TextField';

interface FreeSpaceFieldProps<Typed extends FieldValues, Clean> extends BoundProps<Typed, Clean> {
  form: BoundProps<Typed, Clean>['form'] & { busy: boolean };
  label: string;
  hint?: string;
  spaces: Space[] | undefined;
  /** Which of them can be chosen: those that are available now, unless given. */
  isFree?: (space: Space) => boolean;
}

const isAvailable = ({ state }: Space) => state === 'available';

/** A choice that is taken meanwhile is said to be so, and never swapped for another behind the user's back. */
export function FreeSpaceField<Typed extends FieldValues, Clean>(props: FreeSpaceFieldProps<Typed, Clean>) {
  const { label, hint, spaces, isFree = isAvailable } = props;
  const { field, fieldState } = useBoundField(props);
  const options = spaces
    ?.filter(isFree)
    .map((space) => ({ value: space.id, label: space.label, detail: space.hasCharger ? 'Has a charger' : undefined }));
  const chosen = spaces?.find(({ id }) => id === field.value);
  const lost = chosen && !isFree(chosen) && !props.form.busy;
  const error = lost ? `${chosen.label} is now ${chosen.state}. Choose another space` : fieldState.error?.message;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Picker
        label={label}
        icon="grid-outline"
        options={options}
        emptyText="No space in this lot is available."
        value={field.value}
        onChange={field.onChange}
        invalid={error !== undefined}
      />
    </FieldFrame>
  );
}
