import { toDecimal, type VehicleRecord } from '@lotkeeper/core';
import { useMutation } from '@tanstack/react-query';
import { useQuote } from '@/api/assignments';
import { sellVehicle, useVehicle } from '@/api/vehicles';
import { Callout } from '@/components/ui/Callout';
import { FinalFee } from '@/components/fee/FinalFee';
import { SaveButton } from '@/components/form/SaveButton';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/store/overlays';
import { vehicleName } from '@/utils/wording';
import type { ScreenOf } from '../../routes';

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
