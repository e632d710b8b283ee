import { useMembers } from '@/api/members';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListScreen } from '@/components/ui/ListScreen';
import { MenuRow } from '@/components/ui/MenuRow';
import { dotted, memberStanding, ROLE_NAMES } from '@/utils/wording';
import type { ScreenOf } from '../../routes';

export function Users({ navigation }: ScreenOf<'Users'>) {
  const members = useMembers();
  return (
    <ListScreen
      title="Users"
      source={members}
      items={members.data}
      keyOf={({ id }) => id}
      renderItem={(member) => {
        const standing = memberStanding(member);
        return (
          <Card>
            <MenuRow
              title={member.displayName}
              detail={dotted(ROLE_NAMES[member.role], member.email)}
              trailing={standing && <Badge {...standing} />}
              onPress={() => navigation.navigate('User', { id: member.id })}
            />
          </Card>
        );
      }}
    >
      <Button writes icon="person-add-outline" label="Invite" onPress={() => navigation.navigate('Invite')} />
    </ListScreen>
  );
}
