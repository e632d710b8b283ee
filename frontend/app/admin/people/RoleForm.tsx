import { isolate, memberChangeInput, type Member } from '@lotkeeper/core';
import { useController, useWatch } from 'react-hook-form';
import { useDealers } from '@/api/dealers';
import { changeMember } from '@/api/members';
import { DealerField } from '@/components/dealers/DealerField';
import { SaveButton } from '@/components/form/SaveButton';
import { Card } from '@/components/ui/Card';
import { useEditForm } from '@/hooks/useEditForm';
import { ask } from '@/store/overlays';
import { ROLE_NAMES } from '@/utils/wording';
import { DUTIES, RoleChips } from './RoleChips';

export const LEAVING_A_DEALER =
  'Their dealer keeps its cars and its balance. If nobody else signs in for it, its waiting requests are cancelled.';

const roleChangeInput = memberChangeInput.pick({ role: true, dealerId: true }).required({ role: true });

/** What someone may see and do. A change is confirmed first. */
export function RoleForm({ user }: { user: Member }) {
  const form = useEditForm({
    schema: roleChangeInput,
    current: { role: user.role, dealerId: user.dealerId },
    send: ({ dealerId, ...change }) =>
      changeMember(user.id, (change.role ?? user.role) === 'dealer' ? { ...change, dealerId } : change),
    what: 'The change of role',
    success: ({ role }) => (role === user.role ? 'Their dealer is changed' : 'The role is changed'),
  });
  const role = useController({ control: form.control, name: 'role' }).field;
  const dealerId = useWatch({ control: form.control, name: 'dealerId' });
  const dealer = useDealers().data?.find(({ id }) => role.value === 'dealer' && id === dealerId);
  const sameRole = role.value === user.role;
  const label = sameRole && dealer && dealer.id !== user.dealerId ? 'Change dealer' : 'Change role';

  const confirm = () =>
    ask({
      title: `Make ${isolate(user.displayName)} ${ROLE_NAMES[role.value]}${dealer ? ` for ${isolate(dealer.name)}` : ''}?`,
      message: `${DUTIES[role.value]}${user.dealerId ? ` ${LEAVING_A_DEALER}` : ''}`,
      confirmLabel: label,
      onConfirm: form.submit,
    });

  return (
    <Card>
      <RoleChips value={role.value} onChange={role.onChange} />
      {role.value === 'dealer' && (
        <DealerField
          form={form}
          name="dealerId"
          label="Works for"
          noneLabel={user.dealerId ? undefined : 'A dealer of their own'}
        />
      )}
      <SaveButton
        form={{ ...form, submit: confirm }}
        variant="outlined"
        label={label}
        disabled={sameRole && label === 'Change role'}
      />
    </Card>
  );
}
