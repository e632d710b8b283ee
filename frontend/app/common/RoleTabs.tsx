import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { TabBar } from '@/components/ui/TabBar';
import { sizes } from '@/theme';
import type { TabRoutes } from '../routes';
import { LotMapPage } from './LotMapPage';
import { Scan } from './vehicles/Scan';

export const Tabs = createBottomTabNavigator<TabRoutes>();

/** The three tabs that every role starts with, and then the role's own. */
export function RoleTabs({ dashboard, children }: { dashboard: ComponentType; children: ReactNode }) {
  const side = useWindowDimensions().width >= sizes.wideScreen;
  return (
    <Tabs.Navigator
      tabBar={(bar) => <TabBar {...bar} side={side} />}
      screenOptions={{ headerShown: false, tabBarPosition: side ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="Dashboard" component={dashboard} />
      <Tabs.Screen name="Map" component={LotMapPage} />
      <Tabs.Screen name="Scan" component={Scan} />
      {children}
    </Tabs.Navigator>
  );
}
