import { toDecimal, type VehicleRecord } from '@lotkeeper/core';
import { useMutation } from '@tanstack/react-query';
import { useQuote } from '../../src/api/assignments';
import { sellVehicle, useVehicle } from '../../src/api/vehicles';
import { Callout } from '../../src/components/Callout';
import { FinalFee } from '../../src/components/fee/FinalFee';
import { SaveButton } from '../../src/components/form/SaveButton';
import { Loaded } from '../../src/components/Loaded';
import { Screen } from '../../src/components/Screen';
import { showToast } from '../../src/store/overlays';
import { vehicleName } from '../../src/utils/wording';
import type { ScreenOf } from '../routes';

function Confirmation({ vehicle, onSold }: { vehicle: VehicleRecord; onSold: () => void }) {
  const parked = vehicle.status === 'on_lot';
  const quote = useQuote(parked ? vehicle.assignmentId : null);
  // Zero where it is not parked, so that a check-in meanwhile cannot post a fee that nobody saw.
  const fee = quote.data?.fee.amount ?? toDecimal(0);
  const sale = useMutation({ mutationFn: () => sellVehicle(vehicle.id, fee), onSuccess: onSold });
  const form = { submit: sale.mutate, busy: sale.isPending, refusal: sale.error, problem: sale.error?.message };

  if (vehicle.status === 'sold') return <Callout tone="green" text="This vehicle is sold." />;
  if (!parked) {
    return (
      <>
        <Callout
          tone="amber"
          text="This vehicle is not checked in to a space. Selling it frees no space and stops no fee."
        />
        <SaveButton form={form} label="Mark sold" />
      </>
    );
  }
  return (
    <Loaded source={quote}>
      {(assignment) => (
        <FinalFee quote={assignment} requoting={quote.isFetching} leavingNow action="Mark sold" form={form} />
      )}
    </Loaded>
  );
}

export function MarkSold({ navigation, route }: ScreenOf<'MarkSold'>) {
  const record = useVehicle(route.params.id);
  function leave() {
    showToast('Marked sold');
    navigation.goBack();
  }
  return (
    <Screen title="Mark sold" subtitle={record.data && vehicleName(record.data)} source={record}>
      <Loaded source={record}>{(vehicle) => <Confirmation vehicle={vehicle} onSold={leave} />}</Loaded>
    </Screen>
  );
}
