import { vehicleInput, vinInput, type Assignment, type VehicleRecord } from '@lotkeeper/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useAssignment } from '@/api/assignments';
import { saveVehicle, useDecodedVin } from '@/api/vehicles';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { LoadingBlocks } from '@/components/ui/Loaded';
import { DecodedVehicle, TypedVehicle } from '@/components/scan/VehicleDetails';
import { ReplacementWarning, SpaceForVehicle } from '@/components/scan/SpaceForVehicle';
import { VinCamera } from '@/components/scan/VinCamera';
import { useServerForm } from '@/hooks/useServerForm';
import { showToast } from '@/store/overlays';
import { dotted, vehicleName } from '@/utils/wording';
import type { ScreenOf } from '../../routes';

interface VinFormProps {
  title: string;
  /** Given where the space was chosen before the scan. */
  assignmentId?: string;
  /** That assignment, once it has loaded. */
  assignment?: Assignment;
  onSaved: (vehicle: VehicleRecord) => void;
}

function VinForm({ title, assignmentId, assignment, onSaved }: VinFormProps) {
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
  const empty = typed.trim() === '';
  const decoded = useDecodedVin(vin).data;

  return (
    <FormScreen form={form} title={title} subtitle={assignment && dotted(assignment.spaceLabel, assignment.dealerName)}>
      <TextField
        form={form}
        name="vin"
        kind="code"
        icon="barcode-outline"
        label="VIN"
        hint={empty ? 'Scan the barcode, or type its 17 characters' : undefined}
        error={empty ? undefined : vinError?.issues[0]?.message}
      />
      {/* Only while the field is empty, or it would read the barcode again over a correction. */}
      {focused && empty && <VinCamera onVin={(scanned) => form.setValue('vin', scanned, { shouldDirty: true })} />}
      {vin && decoded === undefined && <LoadingBlocks count={1} />}
      {vin && decoded && <DecodedVehicle decoded={decoded} />}
      {vin && decoded === null && <TypedVehicle key={vin} form={form} vin={vin} />}
      {vin && !assignmentId && <SpaceForVehicle form={form} />}
      <ReplacementWarning assignment={assignment} />
      <Callout text={form.formState.errors.assignmentId?.message} />
      <SaveButton form={form} label="Save" disabled={!vin || decoded === undefined || chosenAssignment === undefined} />
      {!empty && <Button variant="text" label="Scan again" onPress={() => form.reset(blank)} />}
    </FormScreen>
  );
}

export function Scan() {
  const { navigate } = useNavigation();
  return <VinForm title="Scan VIN" onSaved={({ id }) => navigate('Vehicle', { id })} />;
}

export function CheckIn({ navigation, route }: ScreenOf<'CheckIn'>) {
  const { assignmentId } = route.params;
  const assignment = useAssignment(assignmentId).data;
  return <VinForm title="Check in" assignmentId={assignmentId} assignment={assignment} onSaved={navigation.goBack} />;
}
