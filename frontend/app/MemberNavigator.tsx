import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useMember } from '@/hooks/useMember';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { AdminTabs } from './admin/AdminTabs';
import { adminScreens } from './admin/screens';
import { commonScreens } from './common/screens';
import { DealerTabs } from './dealer/DealerTabs';
import { managerScreens } from './manager/screens';
import { ManagerTabs } from './manager/StaffTabs';

const Stack = createNativeStackNavigator();

const SCREENS = {
  dealer: { Tabs: DealerTabs, ...commonScreens },
  manager: { Tabs: ManagerTabs, ...commonScreens, ...managerScreens },
  admin: { Tabs: AdminTabs, ...commonScreens, ...managerScreens, ...adminScreens },
};

/** A role has only its own screens, so no link can reach another's. The server checks every call all the same. */
export function MemberNavigator() {
  const { member } = useMember();
  usePushRegistration();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(SCREENS[member.role]).map(([name, screen]) => (
        <Stack.Screen key={name} name={name} component={screen as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
