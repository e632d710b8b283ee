import { arrivalProblem, assignmentInput, type Assignment, type LotMap, type Vehicle } from '@lotkeeper/core';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { assignSpace, useAssignment } from '@/api/assignments';
import { useTermsFor } from '@/api/dealers';
import { useLotMap, useLots } from '@/api/lots';
import { DealerField } from '@/components/dealers/DealerField';
import { FeePreview } from '@/components/fee/FeePreview';
import { FormScreen } from '@/components/form/FormScreen';
import { NowOrEarlierField } from '@/components/form/NowOrEarlierField';
import { SaveButton } from '@/components/form/SaveButton';
import { LotPicker } from '@/components/lots/LotPicker';
import { BilledThroughField } from '@/components/stays/BilledThroughField';
import { CarDetailFields } from '@/components/stays/CarDetailFields';
import { CheckRow } from '@/components/stays/CheckRow';
import { FreeSpaceField } from '@/components/stays/FreeSpaceField';
import { StayInTheWay } from '@/components/stays/StayInTheWay';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { chooseLot } from '@/hooks/useCurrentLot';
import { useMoney } from '@/hooks/useMember';
import { usePreview } from '@/hooks/usePreview';
import { useServerForm } from '@/hooks/useServerForm';
import { serverNow } from '@/services/serverClock';
import { nextFreeSpace } from '@/utils/nextFreeSpace';
import { vehicleName } from '@/utils/wording';
import type { ScreenOf } from '../../routes';

const TITLE = 'Assign a space';
const NO_CAR = { vehicle: undefined, stockNumber: '', description: '' };

type Typed = z.input<typeof assignmentInput>;

const asEntered = ({ vin, make, model, year, verified }: Vehicle) => (verified ? { vin } : { vin, make, model, year });

const likeBefore = (stay: Assignment): Partial<Typed> => ({
  dealerId: stay.dealerId,
  startedAt: stay.startedAt,
  billedThrough: stay.billedThrough ?? undefined,
  vehicle: stay.vehicle ? asEntered(stay.vehicle) : undefined,
  stockNumber: stay.stockNumber ?? '',
  description: stay.description ?? '',
});

interface AssignFormProps extends ScreenOf<'Assign'> {
  map: LotMap;
  /** What the form starts from, beside its space. */
  typed?: Partial<Typed>;
  formerVehicle?: Vehicle | null;
  onSwitchLot: (lotId: string, typed: Typed) => void;
}

function AssignForm({ map, typed, formerVehicle, onSwitchLot, navigation, route }: AssignFormProps) {
  const money = useMoney();
  const lots = useLots();
  const addingNext = useRef(false);
  const form = useServerForm({
    schema: assignmentInput,
    defaultValues: {
      ...{ dealerId: '', startedAt: undefined, billedThrough: undefined, ...NO_CAR, ...typed },
      spaceId: route.params.spaceId ?? nextFreeSpace(map),
    },
    what: 'The assignment',
    send: (values) => assignSpace(values.startedAt ? values : { ...values, billedThrough: undefined }),
    nextValues: ({ spaceId }: Assignment, last) => ({ ...last, ...NO_CAR, spaceId: nextFreeSpace(map, spaceId) }),
    onDone({ spaceId }) {
      if (!addingNext.current) navigation.popTo('Space', { id: spaceId });
    },
  });
  const { spaceId, dealerId, startedAt, billedThrough, vehicle } = useWatch({ control: form.control });
  const terms = useTermsFor(map.lot, dealerId);
  const timeProblem = startedAt ? arrivalProblem(Date.parse(startedAt), serverNow()) : null;
  // Only the server knows when a day ends in the organisation's zone.
  const billedStay =
    startedAt && billedThrough && assignmentInput.safeParse({ spaceId, dealerId, startedAt, billedThrough }).data;
  const billed = usePreview('assign', billedStay || null, (stay) => assignSpace({ ...stay, dryRun: true }));

  function save(andAddNext: boolean) {
    addingNext.current = andAddNext;
    form.submit();
  }
  const saved = form.result;

  return (
    <FormScreen form={form} title={TITLE} subtitle={map.lot.name}>
      <LotPicker lots={lots.data} value={map.lot.id} onChange={(lotId) => onSwitchLot(lotId, form.getValues())} />
      <FreeSpaceField form={form} name="spaceId" label="Space" spaces={map.spaces} />
      <DealerField form={form} name="dealerId" />
      <NowOrEarlierField
        form={form}
        name="startedAt"
        label="Arrival"
        earlierLabel="Already parked"
        error={timeProblem}
      />
      {startedAt !== undefined && <BilledThroughField form={form} name="billedThrough" />}
      {terms && startedAt !== '' && !timeProblem && (
        <FeePreview
          title="With this arrival"
          terms={terms}
          startedAt={startedAt}
          billedBefore={billed.error ? undefined : billed.data?.billedBefore}
        />
      )}
      {formerVehicle && !saved && (
        <CheckRow
          title={`With its ${vehicleName(formerVehicle)}`}
          detail={formerVehicle.vin}
          checked={!!vehicle}
          onChange={(kept) => form.setValue('vehicle', kept ? asEntered(formerVehicle) : undefined)}
        />
      )}
      <CarDetailFields form={form} />
      <Callout
        tone="green"
        text={
          saved &&
          `${saved.spaceLabel} is assigned to ${saved.dealerName}, with a fee of ${money(saved.fee.amount)} so far.`
        }
      />
      <SaveButton form={{ ...form, submit: () => save(false) }} label="Save" />
      <Button writes variant="outlined" label="Save and add next" disabled={form.busy} onPress={() => save(true)} />
      <StayInTheWay refusal={form.refusal} />
    </FormScreen>
  );
}

/** What was typed goes along to another lot. `former` is a void stay that is being entered again. */
function AssignInLot({ former, ...screen }: ScreenOf<'Assign'> & { former?: Assignment }) {
  const [typed, setTyped] = useState(former && likeBefore(former));
  function switchLot(lotId: string, soFar: Typed) {
    setTyped(soFar);
    chooseLot(lotId);
    screen.navigation.setParams({ lotId, spaceId: undefined });
  }
  const { lotId } = screen.route.params;
  return (
    <LoadedScreen title={TITLE} source={useLotMap(lotId)}>
      {(map) => (
        <AssignForm
          key={lotId}
          map={map}
          typed={typed}
          formerVehicle={former?.vehicle}
          onSwitchLot={switchLot}
          {...screen}
        />
      )}
    </LoadedScreen>
  );
}

export function Assign(screen: ScreenOf<'Assign'>) {
  const { again } = screen.route.params;
  const former = useAssignment(again ?? null);
  if (!again) return <AssignInLot {...screen} />;
  return (
    <LoadedScreen title={TITLE} source={former}>
      {(stay) => <AssignInLot former={stay} {...screen} />}
    </LoadedScreen>
  );
}
