import { organisationInput } from '@lotkeeper/core';
import { createOrganisation, signOut } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/ui/Text';
import { useServerForm } from '@/hooks/useServerForm';
import { deviceTimeZone, zoneInWords } from '@/utils/timeZones';
import { EntryPage } from './EntryPage';

export function CreateOrganisation() {
  const timeZone = organisationInput.shape.timeZone.safeParse(deviceTimeZone()).data;
  const form = useServerForm({
    schema: organisationInput,
    defaultValues: { name: '', currency: 'USD' },
    // A device that names no real zone leaves the choice to the Admin's dashboard.
    send: (typed) => createOrganisation({ ...typed, timeZone }),
    what: 'The organisation',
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
        hint="Three letters, like USD or EUR. It can be changed until the first statement."
        last
      />
      {!!timeZone && (
        <Text ink="secondary">
          Days and months follow the time zone of this device, {zoneInWords(timeZone)}. You can change it under
          Organisation.
        </Text>
      )}
      <SaveButton form={form} label="Create organisation" />
      <Button guarded variant="text" label="Sign out" onPress={signOut} />
    </EntryPage>
  );
}
