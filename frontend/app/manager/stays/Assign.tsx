import { arrivalProblem, assignmentInput, type Assignment, type LotMap } from '@lotkeeper/core';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { assignSpace } from '@/api/assignments';
import { useLotMap, useLots } from '@/api/lots';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { FeePreview } from '@/components/fee/FeePreview';
import { DealerField } from '@/components/dealers/DealerField';
import { askBeforeLosing, FormScreen } from '@/components/form/FormScreen';
import { FreeSpaceField } from '@/components/stays/FreeSpaceField';
import { NowOrEarlierField } from '@/components/form/NowOrEarlierField';
import { SaveButton } from '@/components/form/SaveButton';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { LotPicker } from '@/components/lots/LotPicker';
import { useMoney } from '@/hooks/useMember';
import { useServerForm } from '@/hooks/useServerForm';
import { serverNow } from '@/services/serverClock';
import type { ScreenOf } from '../../routes';

const TITLE = 'Assign a space';

/** The next free space in walking order, for entering a row of cars that are already parked. */
function nextFreeSpace({ spaces }: LotMap, afterId?: string): string {
  const later = spaces.slice(spaces.findIndex(({ id }) => id === afterId) + 1);
  return [...later, ...spaces].find(({ id, state }) => state === 'available' && id !== afterId)?.id ?? '';
}

function AssignForm({ map, navigation, route }: ScreenOf<'Assign'> & { map: LotMap }) {
  const money = useMoney();
  const lots = useLots();
  const addingNext = useRef(false);
  const form = useServerForm({
    schema: assignmentInput,
    defaultValues: { spaceId: route.params.spaceId ?? nextFreeSpace(map), dealerId: '', startedAt: undefined },
    send: assignSpace,
    nextValues: ({ spaceId, dealerId }: Assignment, { startedAt }) => ({
      spaceId: nextFreeSpace(map, spaceId),
      dealerId,
      startedAt,
    }),
    onDone({ spaceId }) {
      if (!addingNext.current) navigation.popTo('Space', { id: spaceId });
    },
  });
  const startedAt = useWatch({ control: form.control, name: 'startedAt' });
  const timeProblem = startedAt ? arrivalProblem(Date.parse(startedAt), serverNow()) : null;

  function save(andAddNext: boolean) {
    addingNext.current = andAddNext;
    form.submit();
  }
  const switchLot = (lotId: string) => askBeforeLosing(form, () => navigation.setParams({ lotId, spaceId: undefined }));
  const saved = form.result;

  return (
    <FormScreen form={form} title={TITLE} subtitle={map.lot.name}>
      <LotPicker lots={lots.data} value={map.lot.id} onChange={switchLot} />
      <FreeSpaceField form={form} name="spaceId" label="Space" spaces={map.spaces} />
      <DealerField form={form} name="dealerId" />
      <NowOrEarlierField
        form={form}
        name="startedAt"
        label="Arrival"
        earlierLabel="Already parked"
        error={timeProblem}
      />
      {startedAt !== '' && !timeProblem && (
        <FeePreview title="With this arrival" terms={map.lot.terms} startedAt={startedAt} />
      )}
      <Callout
        tone="green"
        text={
          saved &&
          `${saved.spaceLabel} is assigned to ${saved.dealerName}, with a fee of ${money(saved.fee.amount)} so far.`
        }
      />
      <SaveButton form={{ ...form, submit: () => save(false) }} label="Save" />
      <Button writes variant="outlined" label="Save and add next" disabled={form.busy} onPress={() => save(true)} />
    </FormScreen>
  );
}

export function Assign(props: ScreenOf<'Assign'>) {
  return (
    <LoadedScreen title={TITLE} source={useLotMap(props.route.params.lotId)}>
      {(map) => <AssignForm key={map.lot.id} map={map} {...props} />}
    </LoadedScreen>
  );
}
