import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { TabBar } from '@/components/ui/TabBar';
import type { TabRoutes } from '../routes';
import { LotMapPage } from './LotMapPage';
import { routeOf, type Menu } from './menu/menu';
import { useMenuState } from './menu/menuState';
import { Vehicles } from './vehicles/Vehicles';

const Tabs = createBottomTabNavigator();

/** A role's tabs, in its menu's order. `screens` are those that differ by role. */
export function RoleTabs({ menu, screens }: { menu: Menu; screens: { [Name in keyof TabRoutes]?: ComponentType } }) {
  const waiting = useMenuState((state) => state.requestsWaiting);
  const tabs = menu.tabs.map((tab) => ({
    ...tab,
    name: routeOf(tab),
    count: routeOf(tab) === 'Requests' ? waiting : 0,
  }));
  const all: Record<string, unknown> = { Map: LotMapPage, Vehicles, ...screens };
  return (
    <Tabs.Navigator tabBar={(bar) => <TabBar {...bar} tabs={tabs} />} screenOptions={{ headerShown: false }}>
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} component={all[name] as ComponentType} />
      ))}
    </Tabs.Navigator>
  );
}
