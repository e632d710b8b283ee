import { checkDigitOk, typedVehicleInput, type DecodedVin, type vehicleInput } from '@lotkeeper/core';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { Callout } from '@/components/ui/Callout';
import { Card, Line } from '@/components/ui/Card';
import { TextField, type FormHandle } from '@/components/form/TextField';

export type VehicleForm = FormHandle<z.input<typeof vehicleInput>, z.output<typeof vehicleInput>>;

const CHECK_DIGIT_WARNING =
  'The check digit does not match, so a character may be wrong. It can still be saved, as unverified.';

export function DecodedVehicle({ decoded }: { decoded: DecodedVin }) {
  return (
    <>
      <Card edge={decoded.checkDigitOk ? 'green' : 'amber'} title="Is this the vehicle?" testID="decoded-vehicle">
        <Line label="Make" value={decoded.make} />
        <Line label="Model" value={decoded.model} />
        <Line label="Year" value={String(decoded.year)} />
      </Card>
      {!decoded.checkDigitOk && <Callout tone="amber" text={CHECK_DIGIT_WARNING} />}
    </>
  );
}

/** These fields are part of the form only while they show, so a decoded vehicle is never sent as typed. */
export function TypedVehicle({ form, vin }: { form: VehicleForm; vin: string }) {
  const year = typedVehicleInput.shape.year.safeParse(useWatch({ control: form.control, name: 'year' })).data;
  return (
    <>
      <Callout tone="amber" text="This VIN could not be decoded. Type the details, and it is saved as unverified." />
      <TextField passing form={form} name="make" kind="name" label="Make" />
      <TextField passing form={form} name="model" kind="name" label="Model" />
      <TextField passing form={form} name="year" kind="count" label="Year" />
      {year !== undefined && !checkDigitOk(vin, year) && <Callout tone="amber" text={CHECK_DIGIT_WARNING} />}
    </>
  );
}
