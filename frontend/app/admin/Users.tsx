import { useMembers } from '../../src/api/members';
import { Badge } from '../../src/components/Badge';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { ListScreen } from '../../src/components/ListScreen';
import { MenuRow } from '../../src/components/MenuRow';
import { dotted, memberStanding, ROLE_NAMES } from '../../src/utils/wording';
import type { ScreenOf } from '../routes';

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
