import { matchesSearch, type Member } from '@lotkeeper/core';
import { useState } from 'react';
import { useDealers } from '@/api/dealers';
import { useMembers } from '@/api/members';
import { SearchBox } from '@/components/form/Input';
import { MemberBadge } from '@/components/people/MemberBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { MenuRow } from '@/components/ui/MenuRow';
import { dotted, ROLE_NAMES } from '@/utils/wording';
import type { ScreenOf } from '../../routes';

export function Users({ navigation }: ScreenOf<'Users'>) {
  const members = useMembers();
  const dealerNames = new Map(useDealers().data?.map(({ id, name }) => [id, name]));
  const [search, setSearch] = useState('');

  function describe({ role, dealerId, displayName, email }: Member): string {
    const dealerName = dealerId && dealerNames.get(dealerId);
    return dotted(ROLE_NAMES[role], dealerName !== displayName && dealerName, email);
  }

  return (
    <ListScreen
      title="Users"
      source={members}
      items={members.data?.filter((member) => matchesSearch(search, [member.displayName, describe(member)]))}
      keyOf={({ id }) => id}
      empty={<EmptyState icon="search-outline" title="Nobody matches" hint="Try a name, a role or an address." />}
      renderItem={(member) => (
        <Card>
          <MenuRow
            title={member.displayName}
            detail={describe(member)}
            trailing={<MemberBadge member={member} />}
            onPress={() => navigation.navigate('User', { id: member.id })}
          />
        </Card>
      )}
    >
      <Button writes icon="person-add-outline" label="Invite" onPress={() => navigation.navigate('Invite')} />
      <SearchBox label="Search users" value={search} onChangeText={setSearch} />
    </ListScreen>
  );
}
