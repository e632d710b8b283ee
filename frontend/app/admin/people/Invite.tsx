import { inviteInput, isolate, searchKey, type Invitation } from '@lotkeeper/core';
import { useController, useWatch } from 'react-hook-form';
import { useDealers } from '@/api/dealers';
import { inviteMember, useMembers } from '@/api/members';
import { DealerField } from '@/components/dealers/DealerField';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { Callout } from '@/components/ui/Callout';
import { useServerForm } from '@/hooks/useServerForm';
import type { ScreenOf } from '../../routes';
import { RoleChips } from './RoleChips';
import { InviteLink } from './UserLinks';

function Invited({ invitation }: { invitation: Invitation }) {
  const user = useMembers().data?.find(({ id }) => id === invitation.member.id) ?? invitation.member;
  return user.active && !user.accepted && <InviteLink user={user} made={invitation} />;
}

function SecondDealerWarning({ name }: { name: string }) {
  const key = searchKey(name);
  const known = useDealers().data?.find((dealer) => searchKey(dealer.name) === key);
  const text = known && `${isolate(known.name)} is already a dealer. Choose it above, or this makes a second one.`;
  return <Callout tone="amber" text={text} />;
}

export function Invite({ route }: ScreenOf<'Invite'>) {
  const blank = { email: '', displayName: '', dealerId: route.params?.dealerId ?? '' };
  const form = useServerForm({
    schema: inviteInput,
    defaultValues: { ...blank, role: 'dealer' },
    send: ({ dealerId, ...person }) => inviteMember(person.role === 'dealer' ? { ...person, dealerId } : person),
    nextValues: ({ member }) => ({ ...blank, role: member.role }),
    what: 'The invitation',
  });
  const role = useController({ control: form.control, name: 'role' }).field;
  const [dealerId, displayName] = useWatch({ control: form.control, name: ['dealerId', 'displayName'] });
  const makesDealer = role.value === 'dealer' && !dealerId;
  const { result } = form;
  return (
    <FormScreen form={form} title="Invite">
      {result && <Invited key={`${result.member.id} ${result.member.inviteExpiresAt}`} invitation={result} />}
      <RoleChips value={role.value} onChange={role.onChange} />
      {role.value === 'dealer' && (
        <DealerField form={form} name="dealerId" label="Works for" noneLabel="A new dealer, under the name below" />
      )}
      <TextField form={form} name="email" kind="email" autoComplete="off" label="E-mail" />
      <TextField
        form={form}
        name="displayName"
        kind="name"
        icon="person-outline"
        label="Name (optional)"
        hint={makesDealer ? 'The business name that staff will look for' : undefined}
        last
      />
      {makesDealer && !!displayName && !form.busy && <SecondDealerWarning name={displayName} />}
      <SaveButton form={form} label="Send invitation" />
    </FormScreen>
  );
}
