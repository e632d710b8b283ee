import { useWatch, type FieldValues } from 'react-hook-form';
import { useTimeZones } from '@/api/organisation';
import { PickerField } from '@/components/form/Picker';
import type { BoundProps } from '@/components/form/TextField';
import { deviceTimeZone, zoneInWords } from '@/utils/timeZones';

export function TimeZoneField<Typed extends FieldValues, Clean>(bound: BoundProps<Typed, Clean>) {
  const chosen: string | undefined = useWatch({ control: bound.form.control, name: bound.name });
  const own = deviceTimeZone();
  const zones = new Set([own, ...(useTimeZones().data?.items ?? [])]);
  return (
    <PickerField
      {...bound}
      label="Time zone"
      icon="globe-outline"
      hint="Days and months end by this clock, and mail and statements give their times in it"
      valueLabel={chosen ? zoneInWords(chosen) : undefined}
      options={[...zones].map((value) => ({
        value,
        label: zoneInWords(value),
        detail: value === own ? "This device's" : undefined,
      }))}
    />
  );
}
