import { isolate, lotInput, type Dealer } from '@lotkeeper/core';
import { changeDealer } from '@/api/dealers';
import { WithDealer } from '@/components/dealers/WithDealer';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { ApplyTermsButton } from '@/components/lots/ApplyTermsButton';
import { TermsFields, useTypedTerms } from '@/components/lots/TermsFields';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useCancellationWarning } from '@/hooks/useCancellationWarning';
import { useEditForm } from '@/hooks/useEditForm';
import { ask } from '@/store/overlays';
import { looksSame } from '@/utils/edits';
import type { ScreenOf } from '../../routes';

const TITLE = 'Own terms';
const NONE = { includedDays: '', graceHours: '', rate: '' };
const ownTermsInput = lotInput.pick({ terms: true });

function RemoveButton({ dealer }: { dealer: Dealer }) {
  const { id, name, terms } = dealer;
  const warning = useCancellationWarning({ dealer: { ...dealer, terms: null } });
  const remove = useAction(() => changeDealer(id, { terms: null, expected: { terms } }), undefined, {
    what: 'The change of terms',
    success: 'Its own terms are removed',
  });
  const confirm = () =>
    ask({
      title: `Remove the terms of ${isolate(name)}?`,
      message: `Its later arrivals get the terms of their lot. ${warning ?? ''}`,
      confirmLabel: 'Remove',
      onConfirm: remove.run,
    });
  return <Button writes danger variant="text" label="Remove its own terms" busy={remove.busy} onPress={confirm} />;
}

function OwnTermsForm({ dealer }: { dealer: Dealer }) {
  const form = useEditForm({
    schema: ownTermsInput,
    current: { terms: dealer.terms ?? NONE },
    send: ({ terms, expected }) =>
      changeDealer(dealer.id, { terms, expected: looksSame(expected.terms, NONE) ? { terms: null } : expected }),
    what: 'The change of terms',
    success: 'The terms are saved',
  });
  const terms = useTypedTerms(form);
  const warning = useCancellationWarning({ dealer: terms && { ...dealer, terms } });
  return (
    <FormScreen form={form} title={TITLE} subtitle={dealer.name}>
      <Text ink="secondary">
        {dealer.terms ? 'These' : 'This dealer gets the terms of each lot. Terms entered here'} replace those of every
        lot for its later arrivals. Other dealers cannot see them.
      </Text>
      <TermsFields form={form} />
      <Callout tone="amber" text={warning} />
      <SaveButton form={form} label="Save terms" />
      <ApplyTermsButton form={form} dealerId={dealer.id} />
      {dealer.terms && !form.unsaved && <RemoveButton dealer={dealer} />}
    </FormScreen>
  );
}

export const DealerTerms = ({ route }: ScreenOf<'DealerTerms'>) => (
  <WithDealer id={route.params.id} title={TITLE}>
    {(dealer) => <OwnTermsForm dealer={dealer} />}
  </WithDealer>
);
