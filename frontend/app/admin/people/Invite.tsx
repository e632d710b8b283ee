import { inviteInput } from '@lotkeeper/core';
import { useController } from 'react-hook-form';
import { inviteMember } from '@/api/members';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { useServerForm } from '@/hooks/useServerForm';
import { InviteLink } from './InviteLink';
import { RoleChips } from './RoleChips';

const BLANK = { email: '', displayName: '' };

export function Invite() {
  const form = useServerForm({
    schema: inviteInput,
    defaultValues: { ...BLANK, role: 'dealer' },
    send: inviteMember,
    nextValues: ({ member }) => ({ ...BLANK, role: member.role }),
  });
  const role = useController({ control: form.control, name: 'role' }).field;
  return (
    <FormScreen form={form} title="Invite">
      {form.result && <InviteLink {...form.result} />}
      <RoleChips value={role.value} onChange={role.onChange} />
      <TextField form={form} name="email" kind="email" autoComplete="off" label="E-mail" />
      <TextField
        form={form}
        name="displayName"
        kind="name"
        icon="person-outline"
        label="Name (optional)"
        hint="For a Dealer, the business name that staff will look for"
        last
      />
      <SaveButton form={form} label="Send invitation" />
    </FormScreen>
  );
}
