import { profileInput } from '@lotkeeper/core';
import { Switch } from 'react-native';
import { useDealers } from '@/api/dealers';
import { signOut, updateProfile } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card, Line } from '@/components/ui/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useEditForm } from '@/hooks/useEditForm';
import { useMember } from '@/hooks/useMember';
import { notifier } from '@/services/notifier';
import { openSystemSettings } from '@/services/systemSettings';
import { useIsOffline } from '@/store/connection';
import { useDevice } from '@/store/device';
import { useNotificationAccess } from '@/store/notifications';
import { colors, tones } from '@/theme';
import { dotted, ROLE_NAMES } from '@/utils/wording';

// A browser's switch takes the second, and is teal without it.
const THUMB = { thumbColor: colors.surface, activeThumbColor: colors.surface };

interface SwitchRowProps {
  label: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

function SwitchRow({ label, onChange, ...state }: SwitchRowProps) {
  return (
    <Row>
      <Text variant="cardTitle" style={layout.grow}>
        {label}
      </Text>
      <Switch
        {...state}
        {...THUMB}
        aria-label={label}
        onValueChange={onChange}
        trackColor={{ false: tones.grey.fill, true: colors.brand }}
      />
    </Row>
  );
}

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
      <SwitchRow
        label="Notifications"
        value={wanted}
        onChange={(notificationsOn) => void useDevice.setState({ notificationsOn })}
      />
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

function MailCard() {
  const { member, staff } = useMember();
  const offline = useIsOffline();
  const turn = useAction((mailOn: boolean) => updateProfile({ mailOn }), undefined, {
    what: 'The mail switch',
    toggles: () => 'mail',
  });
  return (
    <Card>
      <SwitchRow label="Mail" value={member.mailOn} disabled={offline || turn.held.length > 0} onChange={turn.run} />
      <Text ink="secondary">
        {staff ? 'A mail for each new space request.' : 'Fee notices, answers to requests, receipts and statements.'} A
        password link always reaches you.
      </Text>
    </Card>
  );
}

function DealerLine() {
  const [dealer] = useDealers().data ?? [];
  return dealer && <Line label="Dealer" value={dotted(dealer.name, !dealer.active && 'inactive')} />;
}

export function Settings() {
  const { member, organisation, staff } = useMember();
  const form = useEditForm({
    schema: profileInput,
    current: { displayName: member.displayName },
    send: updateProfile,
    what: 'Your name',
    success: 'Your name is saved',
  });
  return (
    <FormScreen form={form} title="Settings">
      <Card title="Profile">
        <Line label="E-mail" value={member.email} />
        <Line label="Role" value={ROLE_NAMES[member.role]} />
        {!staff && <DealerLine />}
        <Line label="Organisation" value={organisation.name} />
        <TextField form={form} name="displayName" kind="name" icon="person-outline" label="Name" last />
        <SaveButton form={form} variant="outlined" label="Save name" />
      </Card>
      <MailCard />
      <NotificationsCard />
      <Button guarded variant="outlined" danger icon="log-out-outline" label="Sign out" onPress={signOut} />
    </FormScreen>
  );
}
