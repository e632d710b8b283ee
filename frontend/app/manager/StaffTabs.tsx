import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, type ComponentType } from 'react';
import { useMember } from '@/hooks/useMember';
import { useRequestAlerts } from '@/hooks/useRequestAlerts';
import { useMenuState } from '../common/menu/menuState';
import { RoleTabs } from '../common/RoleTabs';
import { staffMenu } from './menu';
import { WithMoreSheet } from './MoreSheet';
import { Requests } from './Requests';
import { StaffDashboard } from './StaffDashboard';
import { Arrivals } from './vehicles/Arrivals';

export function StaffTabs({ dashboard }: { dashboard: ComponentType }) {
  const navigation = useNavigation();
  const { member } = useMember();
  const requestsWaiting = useRequestAlerts(
    useCallback(() => navigation.navigate('Tabs', { screen: 'Requests' }, { pop: true }), [navigation]),
  );
  useEffect(() => useMenuState.setState({ requestsWaiting }), [requestsWaiting]);
  return (
    <WithMoreSheet>
      <RoleTabs menu={staffMenu(member.role)} screens={{ Dashboard: dashboard, Scan: Arrivals, Requests }} />
    </WithMoreSheet>
  );
}

export const ManagerTabs = () => <StaffTabs dashboard={StaffDashboard} />;
