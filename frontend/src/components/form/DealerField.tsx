import type { FieldValues } from 'react-hook-form';
import { useMembers } from '../../api/members';
import { dotted } from '../../utils/wording';
import { PickerField } from './Picker';
import type { BoundProps } from './TextField';

export function DealerField<Typed extends FieldValues, Clean>(bound: BoundProps<Typed, Clean>) {
  const options = useMembers()
    .data?.filter(({ role, active }) => role === 'dealer' && active)
    .map(({ id, displayName, email, accepted }) => ({
      value: id,
      label: displayName,
      detail: dotted(email, !accepted && 'invited'),
    }));
  return (
    <PickerField
      {...bound}
      label="Dealer"
      icon="business-outline"
      options={options}
      emptyText="There are no dealers yet. An Admin invites them under Users."
    />
  );
}
