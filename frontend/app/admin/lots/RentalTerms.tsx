import { lotInput, type Lot } from '@lotkeeper/core';
import { useEffect } from 'react';
import { changeLot } from '@/api/lots';
import { askBeforeLosing, FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { TermsFields } from '@/components/lots/TermsFields';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { LotPicker } from '@/components/lots/LotPicker';
import { NoLots } from '@/components/lots/NoLots';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { chooseLot, useCurrentLot } from '@/hooks/useCurrentLot';
import { useServerForm } from '@/hooks/useServerForm';
import { showToast } from '@/store/overlays';

const TITLE = 'Rental terms';
const termsChangeInput = lotInput.pick({ terms: true });

function TermsForm({ lot, lots }: { lot: Lot; lots: Lot[] }) {
  const form = useServerForm({
    schema: termsChangeInput,
    defaultValues: { terms: lot.terms },
    send: (change) => changeLot(lot.id, change),
    onDone: () => showToast('The terms are saved'),
  });
  // The form opens on cached terms, which another Admin may have changed since.
  const { reset } = form;
  useEffect(() => reset({ terms: lot.terms }, { keepDirtyValues: true }), [reset, lot.terms]);
  return (
    <FormScreen form={form} title={TITLE} subtitle={lot.name}>
      <LotPicker lots={lots} value={lot.id} onChange={(id) => askBeforeLosing(form, () => chooseLot(id))} />
      <TermsFields form={form} />
      <Text ink="secondary">
        New terms apply to later arrivals. Cars that are parked now keep the terms they came under.
      </Text>
      <SaveButton form={form} label="Save terms" />
    </FormScreen>
  );
}

export function RentalTerms() {
  const { lots, lot } = useCurrentLot();
  return (
    <LoadedScreen title={TITLE} source={lots}>
      {(all) =>
        lot ? (
          <TermsForm key={lot.id} lot={lot} lots={all} />
        ) : (
          <Screen title={TITLE}>
            <NoLots />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
