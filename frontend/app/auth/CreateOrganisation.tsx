import { organisationInput } from '@lotkeeper/core';
import { createOrganisation, signOut } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { useServerForm } from '@/hooks/useServerForm';
import { EntryPage } from './EntryPage';

export function CreateOrganisation() {
  const form = useServerForm({
    schema: organisationInput,
    defaultValues: { name: '', currency: 'USD' },
    send: createOrganisation,
  });
  return (
    <EntryPage title="Create organisation" intro="The business that rents out the spaces. You draw its first lot next.">
      <TextField form={form} name="name" kind="name" icon="business-outline" label="Organisation name" />
      <TextField
        form={form}
        name="currency"
        kind="code"
        icon="cash-outline"
        label="Currency"
        hint="Three letters, like USD or EUR. It cannot be changed later."
        last
      />
      <SaveButton form={form} label="Create organisation" />
      <Button variant="text" label="Sign out" onPress={signOut} />
    </EntryPage>
  );
}
