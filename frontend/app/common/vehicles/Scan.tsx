import { isolate, type Assignment, type VehicleRecord } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useAssignment } from '@/api/assignments';
import { saveVehicle } from '@/api/vehicles';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { OwnSpaceField } from '@/components/scan/OwnSpaceField';
import { ReplacementWarning } from '@/components/scan/ReplacementWarning';
import { scannedCarInput } from '@/components/scan/scanForm';
import { useScan } from '@/components/scan/useScan';
import { VinEntry } from '@/components/scan/VinEntry';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { useServerForm } from '@/hooks/useServerForm';
import { dotted, vehicleName } from '@/utils/wording';
import type { ScreenOf } from '../../routes';

interface VinFormProps {
  title: string;
  /** Given where the space was chosen before the scan. */
  assignment?: Assignment;
  onSaved: (vehicle: VehicleRecord) => void;
}

function VinForm({ title, assignment, onSaved }: VinFormProps) {
  const blank = { vin: '', assignmentId: assignment?.id };
  const form = useServerForm({
    schema: scannedCarInput,
    defaultValues: blank,
    send: ({ vin = '', ...car }) => saveVehicle({ ...car, vin, expectedVehicleId: assignment?.vehicle?.id ?? null }),
    nextValues: () => blank,
    what: 'The check-in',
    success: (vehicle) =>
      `${isolate(vehicleName(vehicle))} is ${vehicle.status === 'on_lot' ? `checked in to ${vehicle.spaceLabel}` : 'saved, off lot'}`,
    onDone: onSaved,
  });
  const scan = useScan(form, !assignment, form.result);
  const complete = useWatch({ control: form.control, name: 'assignmentId' }) !== undefined && scan.settled;

  return (
    <FormScreen form={form} title={title} subtitle={assignment && dotted(assignment.spaceLabel, assignment.dealerName)}>
      <VinEntry
        form={{ ...form, submit: () => complete && form.submit() }}
        scan={scan}
        enterSaves={assignment?.vehicle === null}
      />
      {scan.vin && !assignment && <OwnSpaceField form={form} />}
      <ReplacementWarning assignment={assignment} />
      <Callout text={form.formState.errors.assignmentId?.message} />
      <SaveButton form={form} label="Save" disabled={!complete} />
      {!scan.empty && <Button variant="text" label="Scan again" onPress={() => form.reset(blank)} />}
    </FormScreen>
  );
}

/** A Dealer's. Staff have their own, which starts the stay too. */
export function Scan() {
  const { navigate } = useNavigation();
  return <VinForm title="Scan VIN" onSaved={({ id }) => navigate('Vehicle', { id })} />;
}

export function CheckIn({ navigation, route }: ScreenOf<'CheckIn'>) {
  return (
    <LoadedScreen title="Check in" source={useAssignment(route.params.assignmentId)}>
      {(assignment) => <VinForm title="Check in" assignment={assignment} onSaved={navigation.goBack} />}
    </LoadedScreen>
  );
}
