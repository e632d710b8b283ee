import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemberRefresh } from '@/api/session';
import { guardPresses } from '@/store/pressGuard';
import { identityOf, useSession } from '@/store/session';
import { colors } from '@/theme';
import { linking, type EntryRoutes } from '../routes';
import { CreateOrganisation } from './CreateOrganisation';
import { ForgotPassword } from './ForgotPassword';
import { Member } from './Member';
import { SetPassword } from './SetPassword';
import { SignIn } from './SignIn';
import { SignUp } from './SignUp';

const Stack = createNativeStackNavigator<EntryRoutes>();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page } };

export function EntryNavigator() {
  const signedIn = useSession(({ session }) => session !== null);
  const identity = useSession(({ session }) => identityOf(session));
  useMemberRefresh();

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      onStateChange={guardPresses}
      documentTitle={{ formatter: () => 'Lotkeeper' }}
    >
      {/* A link that needed a sign-in first is followed after it. */}
      <Stack.Navigator screenOptions={{ headerShown: false }} UNSTABLE_routeNamesChangeBehavior="lastUnhandled">
        {identity ? (
          <Stack.Screen name="Member" component={Member} navigationKey={identity} />
        ) : signedIn ? (
          <Stack.Screen name="CreateOrganisation" component={CreateOrganisation} />
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignIn} />
            <Stack.Screen name="SignUp" component={SignUp} />
            <Stack.Screen name="ForgotPassword" component={ForgotPassword} />
          </>
        )}
        <Stack.Screen name="SetPassword" component={SetPassword} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
