import { profileInput } from '@lotkeeper/core';
import { Switch } from 'react-native';
import { signOut, updateProfile } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card, Line } from '@/components/ui/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/useMember';
import { useServerForm } from '@/hooks/useServerForm';
import { notifier } from '@/services/notifier';
import { openSystemSettings } from '@/services/systemSettings';
import { useDevice } from '@/store/device';
import { useNotificationAccess } from '@/store/notifications';
import { showToast } from '@/store/overlays';
import { colors, tones } from '@/theme';
import { ROLE_NAMES } from '@/utils/wording';

// A browser's switch takes the second, and is teal without it.
const THUMB = { thumbColor: colors.surface, activeThumbColor: colors.surface };

function NotificationsCard() {
  const { staff } = useMember();
  const wanted = useDevice((device) => device.notificationsOn);
  const blocked = useNotificationAccess(({ allowed }) => allowed === false) && wanted;

  if (!staff && !notifier.canSchedule) {
    return (
      <Card title="Fee reminders">
        <Text ink="secondary">A browser cannot schedule them, so your dashboard warns you before a fee starts.</Text>
      </Card>
    );
  }
  return (
    <Card>
      <Row>
        <Text variant="cardTitle" style={layout.grow}>
          Notifications
        </Text>
        <Switch
          aria-label="Notifications"
          value={wanted}
          onValueChange={(notificationsOn) => void useDevice.setState({ notificationsOn })}
          trackColor={{ false: tones.grey.fill, true: colors.brand }}
          {...THUMB}
        />
      </Row>
      <Text ink="secondary">
        {staff
          ? 'A notice for each new space request, while the app is running.'
          : 'A reminder when the included days end, and 24 hours and 2 hours before a fee starts.'}
      </Text>
      {blocked && openSystemSettings && (
        <>
          <Callout tone="amber" text="This phone does not allow Lotkeeper to notify you." />
          <Button variant="outlined" label="Open settings" onPress={openSystemSettings} />
        </>
      )}
    </Card>
  );
}

export function Settings() {
  const { member, organisation } = useMember();
  const form = useServerForm({
    schema: profileInput,
    defaultValues: { displayName: member.displayName },
    send: updateProfile,
    onDone: () => showToast('Your name is saved'),
  });
  return (
    <FormScreen form={form} title="Settings">
      <Card title="Profile">
        <Line label="E-mail" value={member.email} />
        <Line label="Role" value={ROLE_NAMES[member.role]} />
        <Line label="Organisation" value={organisation.name} />
        <TextField form={form} name="displayName" kind="name" icon="person-outline" label="Name" last />
        <SaveButton form={form} variant="outlined" label="Save name" />
      </Card>
      <NotificationsCard />
      <Button variant="outlined" danger icon="log-out-outline" label="Sign out" onPress={signOut} />
    </FormScreen>
  );
}
