import { organisationChangeInput } from '@lotkeeper/core';
import { changeOrganisation } from '@/api/organisation';
import { SaveButton } from '@/components/form/SaveButton';
import { TimeZoneField } from '@/components/people/TimeZoneField';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useServerForm } from '@/hooks/useServerForm';

const zoneAlone = organisationChangeInput.pick({ timeZone: true });

export function ZoneQuestion() {
  const form = useServerForm({
    schema: zoneAlone,
    defaultValues: { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone },
    send: (zone) => changeOrganisation(zone),
    what: 'The time zone',
  });
  return (
    <Card title="Where is the lot?">
      <Text ink="secondary">A month ends at midnight in the lot&apos;s time zone, so the drafts depend on it.</Text>
      <TimeZoneField form={form} name="timeZone" />
      <SaveButton form={form} label="Save and read the drafts" />
    </Card>
  );
}
