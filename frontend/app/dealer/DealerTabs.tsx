import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useFeeReminders } from '@/hooks/useFeeReminders';
import { FinanceHistory } from '../common/finance/FinanceHistory';
import { RoleTabs, Tabs } from '../common/RoleTabs';
import { Vehicles } from '../common/vehicles/Vehicles';
import { DealerDashboard } from './DealerDashboard';

export function DealerTabs() {
  const navigation = useNavigation();
  useFeeReminders(useCallback((id) => navigation.navigate('Assignment', { id }), [navigation]));
  return (
    <RoleTabs dashboard={DealerDashboard}>
      <Tabs.Screen name="Vehicles" component={Vehicles} />
      <Tabs.Screen name="OwnFinance" options={{ title: 'Finance' }}>
        {() => <FinanceHistory />}
      </Tabs.Screen>
    </RoleTabs>
  );
}
