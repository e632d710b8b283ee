import { useNavigation } from '@react-navigation/native';
import type { FieldValues } from 'react-hook-form';
import { useMembers } from '@/api/members';
import { useMember } from '@/hooks/useMember';
import { dotted } from '@/utils/wording';
import { Button } from '@/components/ui/Button';
import { PickerField } from '@/components/form/Picker';
import type { BoundProps } from '@/components/form/TextField';

export function DealerField<Typed extends FieldValues, Clean>(bound: BoundProps<Typed, Clean>) {
  const { navigate } = useNavigation();
  const { member } = useMember();
  const options = useMembers()
    .data?.filter(({ role, active }) => role === 'dealer' && active)
    .map(({ id, displayName, email, accepted }) => ({
      value: id,
      label: displayName,
      detail: dotted(email, !accepted && 'invited'),
    }));
  return (
    <>
      <PickerField
        {...bound}
        label="Dealer"
        icon="business-outline"
        options={options}
        emptyText="There are no dealers yet. An Admin invites them under Users."
      />
      {options?.length === 0 && member.role === 'admin' && (
        <Button
          writes
          variant="outlined"
          icon="person-add-outline"
          label="Invite a dealer first"
          onPress={() => navigate('Invite')}
        />
      )}
    </>
  );
}
