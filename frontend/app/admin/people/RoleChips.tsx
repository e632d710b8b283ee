import type { Role } from '@lotkeeper/core';
import { Chips } from '@/components/ui/Chips';
import { FieldFrame } from '@/components/form/FieldFrame';
import { ROLE_NAMES } from '@/utils/wording';

export const DUTIES: Record<Role, string> = {
  dealer: 'Requests spaces, and sees the cars and fees of their own dealer alone.',
  manager: 'Runs the floor: assigns and releases spaces, and records payments.',
  admin: 'All that a Manager does, and lots, terms and users.',
};
const OPTIONS = (['dealer', 'manager', 'admin'] as const).map((value) => ({ value, label: ROLE_NAMES[value] }));

export function RoleChips({ value, onChange }: { value: Role; onChange: (role: Role) => void }) {
  return (
    <FieldFrame label="Role" hint={DUTIES[value]}>
      <Chips label="Role" options={OPTIONS} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
