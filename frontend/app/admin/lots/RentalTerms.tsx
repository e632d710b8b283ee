import { lotInput, type Lot } from '@lotkeeper/core';
import { changeLot } from '@/api/lots';
import { askBeforeLosing, FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { ApplyTermsButton } from '@/components/lots/ApplyTermsButton';
import { TermsFields, useTypedTerms } from '@/components/lots/TermsFields';
import { Callout } from '@/components/ui/Callout';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { LotPicker } from '@/components/lots/LotPicker';
import { NoLots } from '@/components/lots/NoLots';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCancellationWarning } from '@/hooks/useCancellationWarning';
import { chooseLot, useCurrentLot } from '@/hooks/useCurrentLot';
import { useEditForm } from '@/hooks/useEditForm';

const TITLE = 'Rental terms';
const termsChangeInput = lotInput.pick({ terms: true });

function TermsForm({ lot, lots }: { lot: Lot; lots: Lot[] }) {
  const form = useEditForm({
    schema: termsChangeInput,
    current: { terms: lot.terms },
    send: (change) => changeLot(lot.id, change),
    what: 'The change of terms',
    success: 'The terms are saved',
  });
  const terms = useTypedTerms(form);
  const warning = useCancellationWarning({ lot: terms && { ...lot, terms } });
  return (
    <FormScreen form={form} title={TITLE} subtitle={lot.name}>
      <LotPicker lots={lots} value={lot.id} onChange={(id) => askBeforeLosing(form, () => chooseLot(id))} />
      <TermsFields form={form} />
      <Text ink="secondary">
        New terms apply to later arrivals, unless their dealer has terms of its own. Cars that are parked now keep the
        terms they came under.
      </Text>
      <Callout tone="amber" text={warning} />
      <SaveButton form={form} label="Save terms" />
      <ApplyTermsButton form={form} lotId={lot.id} />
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
