import { saleInput, type VehicleRecord } from '@lotkeeper/core';
import { useQuote } from '@/api/assignments';
import { reopenAssignment } from '@/api/corrections';
import { sellVehicle, useVehicle } from '@/api/vehicles';
import { FinalFee } from '@/components/fee/FinalFee';
import { SaveButton } from '@/components/form/SaveButton';
import { Callout } from '@/components/ui/Callout';
import { Loaded } from '@/components/ui/Loaded';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { Screen } from '@/components/ui/Screen';
import { useMember } from '@/hooks/useMember';
import { useServerForm } from '@/hooks/useServerForm';
import { vehicleName } from '@/utils/wording';
import type { ScreenOf } from '../../routes';

const TITLE = 'Mark sold';

function Confirmation({ vehicle, onSold }: { vehicle: VehicleRecord; onSold: () => void }) {
  const { staff } = useMember();
  const assignmentId = vehicle.status === 'on_lot' ? vehicle.assignmentId : null;
  const quote = useQuote(assignmentId);
  const form = useServerForm({
    schema: saleInput,
    defaultValues: {},
    send: () => sellVehicle(vehicle.id, { assignmentId, expectedFee: quote.data?.fee.amount }),
    what: 'The sale',
    success: 'Marked sold',
    undo:
      staff && assignmentId ? () => reopenAssignment(assignmentId, { reason: 'Marked sold by mistake' }) : undefined,
    onDone: onSold,
  });

  if (vehicle.status === 'sold') return <Callout tone="green" text="This vehicle is sold." />;
  if (!assignmentId) {
    return (
      <>
        <Callout
          tone="amber"
          text="This vehicle is not checked in to a space. Selling it frees no space and stops no fee."
        />
        <SaveButton form={form} label={TITLE} />
      </>
    );
  }
  return (
    <Loaded source={quote}>
      {(assignment) => <FinalFee quote={assignment} requoting={!quote.ready} action={TITLE} form={form} />}
    </Loaded>
  );
}

export function MarkSold({ navigation, route }: ScreenOf<'MarkSold'>) {
  const record = useVehicle(route.params.id);
  return (
    <LoadedScreen title={TITLE} source={record}>
      {(vehicle) => (
        <Screen title={TITLE} subtitle={vehicleName(vehicle)} source={record}>
          <Confirmation vehicle={vehicle} onSold={() => navigation.goBack()} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
