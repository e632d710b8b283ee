import type { FieldValues, Path } from 'react-hook-form';
import { TextField, type FormHandle } from '@/components/form/TextField';

export function CarDetailFields<Typed extends FieldValues, Clean>({ form }: { form: FormHandle<Typed, Clean> }) {
  return (
    <>
      <TextField form={form} name={'stockNumber' as Path<Typed>} kind="code" label="Stock number (optional)" />
      <TextField
        form={form}
        name={'description' as Path<Typed>}
        label="Description (optional)"
        hint="It names a car that has no VIN, as in “1972 Ford Bronco, green”"
      />
    </>
  );
}
