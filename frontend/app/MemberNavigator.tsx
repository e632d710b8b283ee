import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import { layout } from '@/components/ui/Layout';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useMember } from '@/hooks/useMember';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { AdminTabs } from './admin/AdminTabs';
import { adminScreens } from './admin/screens';
import { DeskMenu } from './common/menu/DeskMenu';
import { goTo } from './common/menu/menu';
import { commonScreens } from './common/screens';
import { DealerTabs } from './dealer/DealerTabs';
import { DEALER_MENU } from './dealer/menu';
import { staffMenu } from './manager/menu';
import { managerScreens } from './manager/screens';
import { ManagerTabs } from './manager/StaffTabs';

const Stack = createNativeStackNavigator();

// Functions, so that a Dealer's start runs none of the staff's modules.
const SCREENS = {
  dealer: () => ({ Tabs: DealerTabs, ...commonScreens }),
  manager: () => ({ Tabs: ManagerTabs, ...commonScreens, ...managerScreens }),
  admin: () => ({ Tabs: AdminTabs, ...commonScreens, ...managerScreens, ...adminScreens }),
};

function screenOnShow({ routes, index }: NavigationState): string {
  const route = routes[index];
  return route && route.name !== 'Tabs' ? route.name : (getFocusedRouteNameFromRoute(route ?? {}) ?? 'Dashboard');
}

/** A role has only its own screens, so no link can reach another's. The server checks every call all the same. */
export function MemberNavigator() {
  const { member, staff } = useMember();
  const menu = useIsDesk() && (staff ? staffMenu(member.role) : DEALER_MENU);
  usePushRegistration();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, navigation, children }) => (
        <View style={layout.grow}>
          {menu && (
            <DeskMenu menu={menu} current={screenOnShow(state)} onOpen={(item) => navigation.dispatch(goTo(item))} />
          )}
          {children}
        </View>
      )}
    >
      {Object.entries(SCREENS[member.role]()).map(([name, screen]) => (
        <Stack.Screen key={name} name={name} component={screen as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
