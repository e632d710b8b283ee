import { useNavigation } from '@react-navigation/native';
import { useMember } from '@/hooks/useMember';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoLots() {
  const navigation = useNavigation();
  if (useMember().member.role !== 'admin') {
    return <EmptyState icon="grid-outline" title="No lots yet" hint="An Admin draws the lots. They show up here." />;
  }
  return (
    <EmptyState
      icon="grid-outline"
      title="Create your first lot"
      hint="Give its rows, columns and terms. Spaces and chargers can be changed afterwards."
      action={{ label: 'Create lot', writes: true, onPress: () => navigation.navigate('NewLot') }}
    />
  );
}
