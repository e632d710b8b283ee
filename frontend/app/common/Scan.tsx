import { vehicleInput, vinInput, type VehicleRecord } from '@lotkeeper/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { saveVehicle, useDecodedVin } from '../../src/api/vehicles';
import { Button } from '../../src/components/Button';
import { FormScreen } from '../../src/components/form/FormScreen';
import { SaveButton } from '../../src/components/form/SaveButton';
import { TextField } from '../../src/components/form/TextField';
import { LoadingBlocks } from '../../src/components/Loaded';
import { DecodedVehicle, TypedVehicle } from '../../src/components/scan/VehicleDetails';
import { SpaceForVehicle } from '../../src/components/scan/SpaceForVehicle';
import { VinCamera } from '../../src/components/scan/VinCamera';
import { useServerForm } from '../../src/hooks/useServerForm';
import { showToast } from '../../src/store/overlays';
import { vehicleName } from '../../src/utils/wording';
import type { ScreenOf } from '../routes';

interface VinFormProps {
  title: string;
  /** Given where the space was chosen before the scan. */
  assignmentId?: string;
  onSaved: (vehicle: VehicleRecord) => void;
}

function VinForm({ title, assignmentId, onSaved }: VinFormProps) {
  const focused = useIsFocused();
  const blank = { vin: '', assignmentId };
  const form = useServerForm({
    schema: vehicleInput,
    defaultValues: blank,
    send: saveVehicle,
    nextValues: () => blank,
    onDone(vehicle) {
      const where = vehicle.status === 'on_lot' ? `checked in to ${vehicle.spaceLabel}` : 'saved, off lot';
      showToast(`${vehicleName(vehicle)} is ${where}`);
      onSaved(vehicle);
    },
  });
  const [typed, chosenAssignment] = useWatch({ control: form.control, name: ['vin', 'assignmentId'] });
  const { data: vin, error: vinError } = vinInput.safeParse(typed);
  const decoded = useDecodedVin(vin).data;

  return (
    <FormScreen form={form} title={title}>
      {focused && !vin && <VinCamera onVin={(scanned) => form.setValue('vin', scanned, { shouldDirty: true })} />}
      <TextField
        form={form}
        name="vin"
        kind="code"
        icon="barcode-outline"
        label="VIN"
        hint={vin ? undefined : 'Or type its 17 characters'}
        error={typed.trim() ? vinError?.issues[0]?.message : undefined}
      />
      {vin && decoded === undefined && <LoadingBlocks count={1} />}
      {vin && decoded && <DecodedVehicle decoded={decoded} />}
      {vin && decoded === null && <TypedVehicle key={vin} form={form} vin={vin} />}
      {vin && !assignmentId && <SpaceForVehicle form={form} />}
      <SaveButton form={form} label="Save" disabled={!vin || decoded === undefined || chosenAssignment === undefined} />
      {!!vin && <Button variant="text" label="Scan again" onPress={() => form.reset(blank)} />}
    </FormScreen>
  );
}

export function Scan() {
  const { navigate } = useNavigation();
  return <VinForm title="Scan VIN" onSaved={({ id }) => navigate('Vehicle', { id })} />;
}

export function CheckIn({ navigation, route }: ScreenOf<'CheckIn'>) {
  return <VinForm title="Check in" assignmentId={route.params.assignmentId} onSaved={navigation.goBack} />;
}
