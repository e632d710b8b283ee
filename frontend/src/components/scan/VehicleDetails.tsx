import { checkDigitOk, typedVehicleInput, type DecodedVin } from '@lotkeeper/core';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import type { Decoding } from '@/api/vehicles';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card, Line } from '@/components/ui/Card';
import { LoadingBlocks } from '@/components/ui/Loaded';
import type { ScanForm } from './scanForm';

const CHECK_DIGIT_WARNING =
  'The check digit does not match, so a character may be wrong. It can still be saved, as unverified.';

function DecodedVehicle({ decoded }: { decoded: DecodedVin }) {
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

interface VehicleDetailsProps {
  form: ScanForm;
  vin: string;
  decoding: Decoding | undefined;
}

/** These fields are part of the form only while they show, so a decoded vehicle is never sent as typed. */
function TypedVehicle({ form, vin, known, retry }: Omit<VehicleDetailsProps, 'decoding'> & Decoding) {
  const year = typedVehicleInput.shape.year.safeParse(useWatch({ control: form.control, name: 'year' })).data;
  const { setValue } = form;
  useEffect(() => {
    if (known?.make) setValue('make', known.make);
    if (known?.year) setValue('year', known.year);
  }, [known?.make, known?.year, setValue]);

  const cause = retry
    ? 'The decoder gave no answer'
    : known?.make
      ? 'The model is not known'
      : 'This VIN could not be decoded';
  const todo = known?.make ? 'Type it, check the make and year' : 'Type the details';
  return (
    <>
      <Callout tone="amber" text={`${cause}. ${todo}, and it is saved as unverified.`} />
      {retry && <Button variant="outlined" label="Try decoding again" onPress={retry} />}
      <TextField passing form={form} name="make" kind="name" label="Make" />
      <TextField passing form={form} name="model" kind="name" label="Model" />
      <TextField passing form={form} name="year" kind="count" label="Year" />
      {year !== undefined && !checkDigitOk(vin, year) && <Callout tone="amber" text={CHECK_DIGIT_WARNING} />}
    </>
  );
}

/** What a VIN decodes to, or fields to type that. */
export function VehicleDetails({ decoding, ...props }: VehicleDetailsProps) {
  if (!decoding) return <LoadingBlocks count={1} />;
  return decoding.decoded ? (
    <DecodedVehicle decoded={decoding.decoded} />
  ) : (
    <TypedVehicle key={props.vin} {...props} {...decoding} />
  );
}
