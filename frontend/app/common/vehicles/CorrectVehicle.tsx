import { vehicleChangeInput, type VehicleRecord } from '@lotkeeper/core';
import { changeVehicle, useVehicle } from '@/api/vehicles';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { Text } from '@/components/ui/Text';
import { useEditForm } from '@/hooks/useEditForm';
import { useMember } from '@/hooks/useMember';
import type { ScreenOf } from '../../routes';

const TITLE = 'Correct the vehicle';

function VehicleForm({ vehicle, onDone }: { vehicle: VehicleRecord; onDone: () => void }) {
  const { staff } = useMember();
  const { id, vin, make, model, year } = vehicle;
  const form = useEditForm({
    schema: vehicleChangeInput,
    current: { vin, make, model, year },
    send: (changes) => changeVehicle(id, changes),
    what: 'The correction',
    success: () => 'The vehicle is corrected',
    onDone,
  });
  return (
    <FormScreen form={form} title={TITLE} subtitle={vin}>
      {staff && (
        <TextField
          form={form}
          name="vin"
          kind="code"
          icon="barcode-outline"
          label="VIN"
          hint="Another VIN brings its own make, model and year, unless you change those too"
        />
      )}
      <TextField form={form} name="make" kind="name" label="Make" />
      <TextField form={form} name="model" kind="name" label="Model" />
      <TextField form={form} name="year" kind="count" label="Year" last />
      <Text variant="caption" ink="secondary">
        Details that differ from what the VIN says are marked unverified. The clock and the fee stay as they are.
      </Text>
      <SaveButton form={form} label="Save" />
    </FormScreen>
  );
}

export function CorrectVehicle({ navigation, route }: ScreenOf<'CorrectVehicle'>) {
  return (
    <LoadedScreen title={TITLE} source={useVehicle(route.params.id)}>
      {(vehicle) => <VehicleForm vehicle={vehicle} onDone={navigation.goBack} />}
    </LoadedScreen>
  );
}
