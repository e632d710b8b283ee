import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useFeeReminders } from '@/hooks/useFeeReminders';
import { FinanceHistory } from '../common/finance/FinanceHistory';
import { RoleTabs } from '../common/RoleTabs';
import { Scan } from '../common/vehicles/Scan';
import { DealerDashboard } from './DealerDashboard';
import { DEALER_MENU } from './menu';

const OwnFinance = () => <FinanceHistory />;

export function DealerTabs() {
  const navigation = useNavigation();
  useFeeReminders(useCallback((id) => navigation.navigate('Assignment', { id }), [navigation]));
  return <RoleTabs menu={DEALER_MENU} screens={{ Dashboard: DealerDashboard, Scan, OwnFinance }} />;
}
