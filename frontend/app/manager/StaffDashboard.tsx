import { useNavigation, useRoute } from '@react-navigation/native';
import { NoLots } from '@/components/lots/NoLots';
import { Button } from '@/components/ui/Button';
import { useCurrentLot } from '@/hooks/useCurrentLot';
import { useMember } from '@/hooks/useMember';
import { OutstandingCard } from '../common/OutstandingCard';
import { TimeOnLotList } from '../common/TimeOnLotList';
import { MoreButton } from './MoreSheet';
import { NoCars } from './NoCars';
import { StaffNotices } from './StaffNotices';

export function StaffDashboard() {
  const { navigate } = useNavigation();
  const { lots, lot } = useCurrentLot();
  // An Admin opens this from a dashboard of their own, which has the menu and the notices.
  const isTab = useRoute().name === 'Dashboard';
  const openFinance = () => navigate('Finance');
  return (
    <TimeOnLotList
      lots={lots.data}
      whose={useMember().organisation.name}
      onOpenFinance={openFinance}
      accessory={(lotId = lot?.id) => (
        <>
          {lotId && (
            <Button writes variant="text" icon="add" label="Assign" onPress={() => navigate('Assign', { lotId })} />
          )}
          {isTab && <MoreButton />}
        </>
      )}
      empty={lot ? <NoCars lotId={lot.id} /> : lots.data && <NoLots />}
    >
      <OutstandingCard onPress={openFinance} />
      {isTab && <StaffNotices />}
    </TimeOnLotList>
  );
}
