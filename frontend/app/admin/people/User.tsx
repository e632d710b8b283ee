import { isolate, memberChangeInput, type Member } from '@lotkeeper/core';
import { changeMember, useMembers } from '@/api/members';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { MemberBadge } from '@/components/people/MemberBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useEditForm } from '@/hooks/useEditForm';
import { useMember } from '@/hooks/useMember';
import { ask } from '@/store/overlays';
import type { ScreenOf } from '../../routes';
import { LEAVING_A_DEALER, RoleForm } from './RoleForm';
import { InviteLink, PasswordLink } from './UserLinks';

function ActiveButton({ user: { id, displayName, dealerId, active } }: { user: Member }) {
  const turn = useAction(() => changeMember(id, { active: !active, expected: { active } }), undefined, {
    what: active ? 'The deactivation' : 'The reactivation',
  });
  const confirm = () =>
    ask({
      title: `Deactivate ${isolate(displayName)}?`,
      message: `They are signed out, and their links end. ${dealerId ? LEAVING_A_DEALER : ''}`,
      confirmLabel: 'Deactivate',
      onConfirm: turn.run,
    });
  if (useMember().member.id === id) {
    return <Text ink="secondary">This is your own account. Only another Admin can deactivate it.</Text>;
  }
  return (
    <Button
      writes
      variant="outlined"
      danger={active}
      label={active ? 'Deactivate' : 'Reactivate'}
      busy={turn.busy}
      onPress={active ? confirm : () => turn.run()}
    />
  );
}

function UserPage({ user }: { user: Member }) {
  const { id, email, displayName, role, active, accepted } = user;
  const form = useEditForm({
    schema: memberChangeInput,
    current: { displayName, email: accepted ? undefined : email },
    send: (change) => changeMember(id, change),
    what: 'The change to the user',
    success: (saved) => (saved.email === email ? 'The name is saved' : 'The address is saved. Make a new invite link'),
  });
  return (
    <FormScreen form={form} title={displayName} subtitle={email} accessory={<MemberBadge member={user} />}>
      {active && !accepted && <InviteLink user={user} />}
      <RoleForm key={`${role} ${user.dealerId}`} user={user} />
      <Card>
        <TextField form={form} name="displayName" kind="name" icon="person-outline" label="Name" last />
        {!accepted && (
          <TextField
            form={form}
            name="email"
            kind="email"
            autoComplete="off"
            label="E-mail"
            hint="A correction ends the links that went to the old address"
            last
          />
        )}
        <SaveButton form={form} variant="outlined" label="Save" disabled={!form.unsaved} />
      </Card>
      {active && accepted && role !== 'admin' && <PasswordLink user={user} />}
      <ActiveButton user={user} />
    </FormScreen>
  );
}

export function User({ route }: ScreenOf<'User'>) {
  return (
    <LoadedScreen title="User" source={useMembers()}>
      {(members) => {
        const user = members.find(({ id }) => id === route.params.id);
        if (user) return <UserPage key={user.id} user={user} />;
        return (
          <Screen title="User">
            <EmptyState icon="person-outline" title="There is no such user" />
          </Screen>
        );
      }}
    </LoadedScreen>
  );
}
