import { useNavigation } from '@react-navigation/native';
import { useCallback, type ComponentType } from 'react';
import { useRequestAlerts } from '@/hooks/useRequestAlerts';
import { RoleTabs, Tabs } from '../common/RoleTabs';
import { Vehicles } from '../common/vehicles/Vehicles';
import { Requests } from './Requests';
import { StaffDashboard } from './StaffDashboard';

export function StaffTabs({ dashboard }: { dashboard: ComponentType }) {
  const navigation = useNavigation();
  const waiting = useRequestAlerts(
    useCallback(() => navigation.navigate('Tabs', { screen: 'Requests' }, { pop: true }), [navigation]),
  );
  return (
    <RoleTabs dashboard={dashboard}>
      <Tabs.Screen name="Requests" component={Requests} options={{ tabBarBadge: waiting || undefined }} />
      <Tabs.Screen name="Vehicles" component={Vehicles} />
    </RoleTabs>
  );
}

export const ManagerTabs = () => <StaffTabs dashboard={StaffDashboard} />;
