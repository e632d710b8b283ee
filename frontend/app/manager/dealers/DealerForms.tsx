import { dealerInput, isolate, type Dealer } from '@lotkeeper/core';
import type * as z from 'zod';
import { changeDealer, createDealer } from '@/api/dealers';
import { WithDealer } from '@/components/dealers/WithDealer';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField, type FormHandle } from '@/components/form/TextField';
import { useEditForm } from '@/hooks/useEditForm';
import { useServerForm } from '@/hooks/useServerForm';
import type { ScreenOf } from '../../routes';

const DETAILS_TITLE = 'Name and e-mail';
const detailsInput = dealerInput.pick({ name: true, email: true });

function Fields({ form }: { form: FormHandle<z.input<typeof detailsInput>, z.output<typeof detailsInput>> }) {
  return (
    <>
      <TextField form={form} name="name" kind="name" icon="business-outline" label="Dealer name" />
      <TextField
        form={form}
        name="email"
        kind="email"
        autoComplete="off"
        label="E-mail (optional)"
        hint="Fee notices, receipts and statements go here, and to its people. It is no sign-in"
        last
      />
    </>
  );
}

export function NewDealer({ navigation }: ScreenOf<'NewDealer'>) {
  const form = useServerForm({
    schema: detailsInput,
    defaultValues: { name: '', email: '' },
    send: createDealer,
    what: 'The new dealer',
    success: ({ name }) => `${isolate(name)} is added`,
    onDone: ({ id }) => navigation.replace('Dealer', { id }),
  });
  return (
    <FormScreen form={form} title="Add dealer">
      <Fields form={form} />
      <SaveButton form={form} label="Add dealer" />
    </FormScreen>
  );
}

function DetailsForm({ dealer: { id, name, email }, onDone }: { dealer: Dealer; onDone: () => void }) {
  const form = useEditForm({
    schema: detailsInput,
    current: { name, email },
    send: (change) => changeDealer(id, change),
    what: 'The change to the dealer',
    onDone,
  });
  return (
    <FormScreen form={form} title={DETAILS_TITLE} subtitle={name}>
      <Fields form={form} />
      <SaveButton form={form} label="Save" />
    </FormScreen>
  );
}

export const DealerDetails = ({ navigation, route }: ScreenOf<'DealerDetails'>) => (
  <WithDealer id={route.params.id} title={DETAILS_TITLE}>
    {(dealer) => <DetailsForm dealer={dealer} onDone={navigation.goBack} />}
  </WithDealer>
);
