import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMember } from '../src/hooks/useMember';
import { usePushRegistration } from '../src/hooks/usePushRegistration';
import { AdminTabs } from './admin/AdminTabs';
import { Invite } from './admin/Invite';
import { LotEditor } from './admin/LotEditor';
import { Lots } from './admin/Lots';
import { LotSize } from './admin/LotSize';
import { NewLot } from './admin/NewLot';
import { RentalTerms } from './admin/RentalTerms';
import { User } from './admin/User';
import { Users } from './admin/Users';
import { AssignmentPage } from './common/AssignmentPage';
import { Finance } from './common/Finance';
import { MarkSold } from './common/MarkSold';
import { CheckIn } from './common/Scan';
import { Settings } from './common/Settings';
import { SpacePage } from './common/SpacePage';
import { VehiclePage } from './common/VehiclePage';
import { DealerTabs } from './dealer/DealerTabs';
import { Assign } from './manager/Assign';
import { CorrectArrival } from './manager/CorrectArrival';
import { Move } from './manager/Move';
import { Release } from './manager/Release';
import { Settle } from './manager/Settle';
import { StaffDashboard } from './manager/StaffDashboard';
import { ManagerTabs } from './manager/StaffTabs';
import { Waive } from './manager/Waive';
import type { MemberRoutes } from './routes';

const Stack = createNativeStackNavigator<MemberRoutes>();
const TABS = { admin: AdminTabs, manager: ManagerTabs, dealer: DealerTabs };

/** A role has only its own screens, so no link can reach another's. The server checks every call all the same. */
export function MemberNavigator() {
  const { member, staff } = useMember();
  usePushRegistration();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TABS[member.role]} />
      <Stack.Screen name="Space" component={SpacePage} />
      <Stack.Screen name="Assignment" component={AssignmentPage} />
      <Stack.Screen name="CheckIn" component={CheckIn} />
      <Stack.Screen name="Vehicle" component={VehiclePage} />
      <Stack.Screen name="MarkSold" component={MarkSold} />
      <Stack.Screen name="Finance" component={Finance} />
      <Stack.Screen name="Settings" component={Settings} />
      {staff && (
        <Stack.Group>
          <Stack.Screen name="TimeOnLot" component={StaffDashboard} />
          <Stack.Screen name="Assign" component={Assign} />
          <Stack.Screen name="CorrectArrival" component={CorrectArrival} />
          <Stack.Screen name="Move" component={Move} />
          <Stack.Screen name="Release" component={Release} />
          <Stack.Screen name="Waive" component={Waive} />
          <Stack.Screen name="Settle" component={Settle} />
        </Stack.Group>
      )}
      {member.role === 'admin' && (
        <Stack.Group>
          <Stack.Screen name="Lots" component={Lots} />
          <Stack.Screen name="NewLot" component={NewLot} />
          <Stack.Screen name="LotEditor" component={LotEditor} />
          <Stack.Screen name="LotSize" component={LotSize} />
          <Stack.Screen name="RentalTerms" component={RentalTerms} />
          <Stack.Screen name="Users" component={Users} />
          <Stack.Screen name="Invite" component={Invite} />
          <Stack.Screen name="User" component={User} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
