import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoLots } from '@/components/lots/NoLots';
import { useCurrentLot } from '@/hooks/useCurrentLot';
import { TimeOnLotList } from '../common/TimeOnLotList';

export function StaffDashboard() {
  const { navigate } = useNavigation();
  const { lots, lot } = useCurrentLot();
  const assign = lot && { writes: true, onPress: () => navigate('Assign', { lotId: lot.id }) };
  return (
    <TimeOnLotList
      lots={lots.data}
      onOpenFinance={() => navigate('Finance')}
      accessory={assign && <Button {...assign} variant="text" icon="add" label="Assign" />}
      empty={
        assign ? (
          <EmptyState
            icon="car-outline"
            title="No cars on the lot"
            hint="Approve a dealer's request, or assign a space yourself. Cars that are already parked can have an earlier arrival."
            action={{ ...assign, label: 'Assign a space' }}
          />
        ) : (
          lots.data && <NoLots />
        )
      }
    />
  );
}
