import type { Space } from '@lotkeeper/core';
import type { FieldValues } from 'react-hook-form';
import { PickerField } from '@/components/form/Picker';
import type { BoundProps } from '@/components/form/TextField';

interface FreeSpaceFieldProps<Typed extends FieldValues, Clean> extends BoundProps<Typed, Clean> {
  label: string;
  spaces: Space[] | undefined;
}

export function FreeSpaceField<Typed extends FieldValues, Clean>({
  spaces,
  ...field
}: FreeSpaceFieldProps<Typed, Clean>) {
  const options = spaces
    ?.filter(({ state }) => state === 'available')
    .map(({ id, label, hasCharger }) => ({ value: id, label, detail: hasCharger ? 'Has a charger' : undefined }));
  return (
    <PickerField {...field} icon="grid-outline" options={options} emptyText="No space in this lot is available." />
  );
}
