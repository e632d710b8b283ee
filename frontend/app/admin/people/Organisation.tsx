import { organisationChangeInput, type Organisation as Settings } from '@lotkeeper/core';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { changeOrganisation, useFreshOrganisation } from '@/api/organisation';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { TimeZoneField } from '@/components/people/TimeZoneField';
import { Callout } from '@/components/ui/Callout';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { useEditForm } from '@/hooks/useEditForm';

const TITLE = 'Organisation';

// The server checks these two, and only when they change: the zone may be unchosen, and an old currency unknown.
const formInput = organisationChangeInput.extend({ timeZone: z.string(), currency: z.string().trim().toUpperCase() });

function OrganisationForm({ name, currency, timeZone, timeZoneChosen, paymentDays, details }: Settings) {
  const form = useEditForm({
    schema: formInput,
    current: { name, currency, timeZone: timeZoneChosen ? timeZone : '', paymentDays, details },
    send({ expected, ...changes }) {
      const unchosen = expected.timeZone === '' && { timeZone: undefined, timeZoneChosen: false };
      return changeOrganisation({ ...changes, expected: { ...expected, ...unchosen } });
    },
    what: 'The organisation',
    success: 'The organisation is saved',
  });
  const picked = useWatch({ control: form.control, name: 'timeZone' });
  return (
    <FormScreen form={form} title={TITLE}>
      <TextField form={form} name="name" kind="name" icon="business-outline" label="Organisation name" />
      <TimeZoneField form={form} name="timeZone" />
      {!picked && (
        <Callout tone="amber" text="No time zone is chosen yet. Days are counted in UTC, and timed mail waits." />
      )}
      <TextField
        form={form}
        name="currency"
        kind="code"
        icon="cash-outline"
        label="Currency"
        hint="A change converts no amounts. It is fixed once the first statement is issued"
      />
      <TextField
        form={form}
        name="paymentDays"
        kind="count"
        icon="calendar-outline"
        label="Days to pay"
        hint="A statement is due this many days after it is issued"
      />
      <TextField
        form={form}
        name="details"
        multiline
        numberOfLines={5}
        textAlignVertical="top"
        label="Address and how to pay"
        hint="Printed on statements"
      />
      <SaveButton form={form} label="Save" />
    </FormScreen>
  );
}

export function Organisation() {
  return (
    <LoadedScreen title={TITLE} source={useFreshOrganisation()}>
      {(organisation) => <OrganisationForm {...organisation} />}
    </LoadedScreen>
  );
}
