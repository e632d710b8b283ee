import { isolate, readVin, type Lot, type VehicleRecord } from '@lotkeeper/core';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useAssignment } from '@/api/assignments';
import { useTermsFor } from '@/api/dealers';
import { useStaysOnMap } from '@/api/map';
import { DealerField } from '@/components/dealers/DealerField';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Picker } from '@/components/form/Picker';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { LotPicker } from '@/components/lots/LotPicker';
import { NoLots } from '@/components/lots/NoLots';
import type { Place } from '@/components/scan/places';
import { ReplacementWarning } from '@/components/scan/ReplacementWarning';
import { scannedCarInput } from '@/components/scan/scanForm';
import { useScan } from '@/components/scan/useScan';
import { VinEntry } from '@/components/scan/VinEntry';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { layout, Row } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { chooseLot, useCurrentLot } from '@/hooks/useCurrentLot';
import { useMoney } from '@/hooks/useMember';
import { useServerForm } from '@/hooks/useServerForm';
import { serverNow } from '@/services/serverClock';
import { dayAndTime } from '@/utils/formatTime';
import { termsSentence } from '@/utils/wording';
import { saveArrival, type Arrival } from './saveArrival';
import { usePlaces } from './usePlaces';

const TITLE = 'Scan VIN';
const arrivalInput = scannedCarInput.refine(({ dealerId }) => dealerId, {
  path: ['dealerId'],
  error: 'Choose a dealer',
});

function lastHereWarning(records: VehicleRecord[] = [], dealerId?: string): string | undefined {
  const [last] = records
    .filter(({ leftAt }) => leftAt)
    .sort((a, b) => Date.parse(b.leftAt ?? '') - Date.parse(a.leftAt ?? ''));
  if (!last || last.dealerId === dealerId) return undefined;
  return `This VIN was last here for ${dealerId ? 'another dealer, ' : ''}${isolate(last.dealerName)}.`;
}

function runningClockNotice(place: Place | undefined): string | undefined {
  if (place?.kind !== 'waiting') return undefined;
  const since = dayAndTime(Date.parse(place.startedAt), serverNow());
  return `${place.label} has been this dealer's since ${since}, and keeps that clock. For a new one, choose a free space.`;
}

function ArrivalForm({ lot, lots }: { lot: Lot; lots: Lot[] | undefined }) {
  const money = useMoney();
  // Not the form's own result, which is gone as soon as the next save starts.
  const [last, setLast] = useState<Arrival>();
  const form = useServerForm({
    schema: arrivalInput,
    defaultValues: { vin: '', stockNumber: '', dealerId: '' },
    async send({ dealerId = '', ...car }): Promise<Arrival> {
      if (!place) throw new Error('Choose a space.');
      const saved = await saveArrival({ ...car, dealerId }, place, replaced?.vehicle?.id ?? null);
      setLast(saved);
      return saved;
    },
    // A scanner may have sent the next VIN while this one was being saved.
    nextValues: (saved, { vin, dealerId }) => ({
      vin: vin && readVin(vin).vin !== saved.vin ? vin : '',
      stockNumber: '',
      dealerId,
    }),
    what: 'The check-in',
    success: ({ notice }) => notice,
  });
  const { setValue } = form;
  const [dealerId, description] = useWatch({ control: form.control, name: ['dealerId', 'description'] });
  const described = description !== undefined;
  const scan = useScan(form, true, last);
  const entered = described || !!scan.vin;
  const { places, place, lapsed, choose } = usePlaces({ lotId: lot.id, dealerId, last, entered });
  const replaced = useAssignment(place?.kind === 'taken' ? place.assignmentId : null).data;
  const terms = useTermsFor(lot, dealerId || undefined);
  const warning = lastHereWarning(scan.records, dealerId);

  // Where just one space in the lot waits for a car, the first car is most likely that dealer's.
  const stays = useStaysOnMap(lot.id);
  const [waiting, ...alsoWaiting] =
    (stays.isFetchedAfterMount && stays.data?.items.filter(({ hasCar }) => !hasCar)) || [];
  const likelyDealerId = alsoWaiting.length === 0 ? waiting?.dealerId : undefined;
  useEffect(() => {
    if (!dealerId && likelyDealerId) setValue('dealerId', likelyDealerId);
  }, [dealerId, likelyDealerId, setValue]);

  const startOver = (description?: string) => form.reset({ vin: '', stockNumber: '', dealerId, description });
  const spaceProblem = lapsed ? `${lapsed} has just been filled` : places && !place ? 'The lot is full' : undefined;

  return (
    <Screen title={TITLE} subtitle={lot.name}>
      {described ? (
        <TextField
          autoFocus
          form={form}
          name="description"
          label="Description"
          hint="Year, make, colour, and any old VIN"
        />
      ) : (
        <VinEntry form={form} scan={scan} enterSaves={!!dealerId && place?.kind === 'free'} doubted={!!warning} />
      )}
      <Callout tone="amber" text={warning} />
      <LotPicker lots={lots} value={lot.id} onChange={chooseLot} />
      <DealerField form={form} name="dealerId" />
      <Row gap="gap" style={layout.top}>
        <FieldFrame grow label="Space" error={form.busy ? undefined : spaceProblem}>
          <Picker label="Space" icon="grid-outline" options={places} value={place?.value} onChange={choose} />
        </FieldFrame>
        {place?.kind !== 'none' && (
          <TextField
            grow
            last={described || scan.settled}
            form={form}
            name="stockNumber"
            kind="code"
            label="Stock number"
          />
        )}
      </Row>
      <ReplacementWarning assignment={replaced} />
      <Callout tone="blue" text={runningClockNotice(place)} />
      <SaveButton form={form} label="Save" disabled={!described && !scan.settled} />
      <Row style={[layout.spread, layout.wrap]}>
        {!described && (
          <Button variant="text" label="No VIN, or an old one" onPress={() => startOver(scan.vin ? '' : scan.typed)} />
        )}
        {(described || !scan.empty) && <Button variant="text" label="Scan again" onPress={() => startOver()} />}
      </Row>
      <Text variant="caption" ink="secondary">
        {place?.kind === 'free' && terms && `The clock starts on Save: ${termsSentence(terms, money)}`}
      </Text>
    </Screen>
  );
}

/** Staff's Scan tab: one pass starts a car's stay and saves its vehicle, and is then ready for the next car. */
export function Arrivals() {
  const { lots, lot } = useCurrentLot();
  if (lot) return <ArrivalForm lot={lot} lots={lots.data} />;
  return (
    <Screen title={TITLE} source={lots}>
      <Loaded source={lots}>{() => <NoLots />}</Loaded>
    </Screen>
  );
}
