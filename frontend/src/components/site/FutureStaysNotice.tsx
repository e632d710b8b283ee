import { useNavigation } from '@react-navigation/native';
import { useFutureAssignments } from '@/api/site';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';

/** For staff. It shows only while there are any. */
export function FutureStaysNotice() {
  const { navigate } = useNavigation();
  const count = useFutureAssignments().data?.length;
  if (!count) return null;
  return (
    <Card edge="red">
      <MenuRow
        icon="alarm-outline"
        title={`${count} ${count === 1 ? 'stay is' : 'stays are'} dated in the future`}
        detail="A wrong clock on the server gives wrong fees"
        onPress={() => navigate('FutureStays')}
      />
    </Card>
  );
}
