import { memberChangeInput, type Invitation, type Member } from '@lotkeeper/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { changeMember, inviteMember, useMembers } from '@/api/members';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SaveButton } from '@/components/form/SaveButton';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useMember } from '@/hooks/useMember';
import { useServerForm } from '@/hooks/useServerForm';
import { ask, showToast } from '@/store/overlays';
import { memberStanding } from '@/utils/wording';
import type { ScreenOf } from '../../routes';
import { InviteLink } from './InviteLink';
import { RoleChips } from './RoleChips';

const roleChangeInput = memberChangeInput.pick({ role: true }).required();

function RoleForm({ user }: { user: Member }) {
  const form = useServerForm({
    schema: roleChangeInput,
    defaultValues: { role: user.role },
    send: (change) => changeMember(user.id, change),
    onDone: () => showToast('The role is changed'),
  });
  const role = useController({ control: form.control, name: 'role' }).field;
  return (
    <>
      <RoleChips value={role.value} onChange={role.onChange} />
      <SaveButton form={form} label="Change role" disabled={role.value === user.role} />
    </>
  );
}

function UserControls({ user }: { user: Member }) {
  const { id, email, displayName, active, accepted } = user;
  const isSelf = useMember().member.id === id;
  const [invitation, setInvitation] = useState<Invitation>();
  const setActive = useAction((becomesActive: boolean) => changeMember(id, { active: becomesActive }));
  const reinvite = useAction(() => inviteMember({ email, role: user.role }), setInvitation);

  const deactivate = () =>
    ask({
      title: `Deactivate ${displayName}?`,
      message: 'They are signed out and their requests are cancelled. Cars that are parked keep running up fees.',
      confirmLabel: 'Deactivate',
      onConfirm: () => setActive.run(false),
    });

  return (
    <>
      <RoleForm key={user.role} user={user} />
      {active && !accepted && (
        <Button writes variant="outlined" label="New invite link" busy={reinvite.busy} onPress={() => reinvite.run()} />
      )}
      {invitation && active && <InviteLink {...invitation} />}
      {isSelf ? (
        <Text ink="secondary">This is your own account. Only another Admin can deactivate it.</Text>
      ) : (
        <Button
          writes
          variant="outlined"
          danger={active}
          label={active ? 'Deactivate' : 'Reactivate'}
          busy={setActive.busy}
          onPress={active ? deactivate : () => setActive.run(true)}
        />
      )}
    </>
  );
}

export function User({ route }: ScreenOf<'User'>) {
  const members = useMembers();
  const user = members.data?.find(({ id }) => id === route.params.id);
  const standing = user && memberStanding(user);
  return (
    <Screen
      title={user?.displayName ?? 'User'}
      subtitle={user?.email}
      accessory={standing && <Badge {...standing} />}
      source={members}
    >
      <Loaded source={members}>
        {() =>
          user ? <UserControls user={user} /> : <EmptyState icon="person-outline" title="There is no such user" />
        }
      </Loaded>
    </Screen>
  );
}
