import { useNavigation } from '@react-navigation/native';
import { useDealers } from '@/api/dealers';
import { useLots } from '@/api/lots';
import { EmptyState } from '@/components/ui/EmptyState';
import { ComingFeesCard } from '@/components/fee/ComingFeesCard';
import { OutstandingCard } from '../common/OutstandingCard';
import { TimeOnLotList } from '../common/TimeOnLotList';
import { OwnRequests } from './OwnRequests';

export function DealerDashboard() {
  const { navigate } = useNavigation();
  const openFinance = () => navigate('Tabs', { screen: 'OwnFinance' });
  return (
    <TimeOnLotList
      lots={useLots().data}
      whose={useDealers().data?.[0]?.name}
      onOpenFinance={openFinance}
      empty={
        <EmptyState
          icon="car-outline"
          title="You have no spaces"
          hint="Tap a green space on the map to request it."
          action={{ label: 'Open the map', onPress: () => navigate('Tabs', { screen: 'Map' }) }}
        />
      }
    >
      <OutstandingCard onPress={openFinance} />
      <ComingFeesCard />
      <OwnRequests />
    </TimeOnLotList>
  );
}
