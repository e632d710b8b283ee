import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMember } from '@/hooks/useMember';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { AdminTabs } from './admin/AdminTabs';
import { Invite } from './admin/people/Invite';
import { LotEditor } from './admin/lots/LotEditor';
import { Lots } from './admin/lots/Lots';
import { LotSize } from './admin/lots/LotSize';
import { NewLot } from './admin/lots/NewLot';
import { RentalTerms } from './admin/lots/RentalTerms';
import { User } from './admin/people/User';
import { Users } from './admin/people/Users';
import { AssignmentPage } from './common/stays/AssignmentPage';
import { Finance } from './common/finance/Finance';
import { MarkSold } from './common/stays/MarkSold';
import { CheckIn } from './common/vehicles/Scan';
import { Settings } from './common/people/Settings';
import { SpacePage } from './common/stays/SpacePage';
import { VehiclePage } from './common/vehicles/VehiclePage';
import { DealerTabs } from './dealer/DealerTabs';
import { Assign } from './manager/stays/Assign';
import { CorrectArrival } from './manager/stays/CorrectArrival';
import { Move } from './manager/stays/Move';
import { Release } from './manager/stays/Release';
import { Settle } from './manager/finance/Settle';
import { StaffDashboard } from './manager/StaffDashboard';
import { ManagerTabs } from './manager/StaffTabs';
import { Waive } from './manager/finance/Waive';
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
