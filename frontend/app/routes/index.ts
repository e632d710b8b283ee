import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';

type ById = { id: string };

export type TabRoutes = {
  Dashboard: undefined;
  Map: undefined;
  Scan: undefined;
  Requests: undefined;
  Vehicles: undefined;
  OwnFinance: undefined;
};

export type MemberRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Space: ById;
  Assignment: ById;
  CheckIn: { assignmentId: string };
  Vehicle: ById;
  MarkSold: ById;
  Finance: { dealerId?: string; spaceId?: string } | undefined;
  Settings: undefined;
  // Staff
  TimeOnLot: undefined;
  Assign: { lotId: string; spaceId?: string };
  CorrectArrival: ById;
  Move: ById;
  Release: ById;
  Waive: ById;
  Settle: { dealerId: string; assignmentId?: string };
  // Admin
  Lots: undefined;
  NewLot: undefined;
  LotEditor: ById;
  LotSize: ById;
  RentalTerms: undefined;
  Users: undefined;
  Invite: undefined;
  User: ById;
};

export type EntryRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: undefined;
  SetPassword: { token?: string } | undefined;
  CreateOrganisation: undefined;
  Member: NavigatorScreenParams<MemberRoutes> | undefined;
};

type AllRoutes = EntryRoutes & MemberRoutes;
export type ScreenOf<Name extends keyof AllRoutes> = NativeStackScreenProps<AllRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns an app's routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends AllRoutes {}
  }
}

export const APP_SCHEME = 'lotkeeper://';

export const linking: LinkingOptions<EntryRoutes> = {
  prefixes: Platform.OS === 'web' ? [] : [APP_SCHEME, createURL('/')],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    screens: {
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      ForgotPassword: 'forgot-password',
      SetPassword: 'set-password',
      CreateOrganisation: 'create-organisation',
      Member: {
        // A page that is opened directly still has somewhere to go back to.
        initialRouteName: 'Tabs',
        screens: {
          Tabs: {
            screens: {
              Dashboard: 'dashboard',
              Map: 'map',
              Scan: 'scan',
              Requests: 'requests',
              Vehicles: 'vehicles',
              OwnFinance: 'my-finance',
            },
          },
          Space: 'spaces/:id',
          Assignment: 'assignments/:id',
          CheckIn: 'assignments/:assignmentId/check-in',
          Vehicle: 'vehicles/:id',
          MarkSold: 'vehicles/:id/sell',
          Finance: 'finance',
          Settings: 'settings',
          TimeOnLot: 'time-on-lot',
          Assign: 'lots/:lotId/assign',
          CorrectArrival: 'assignments/:id/arrival',
          Move: 'assignments/:id/move',
          Release: 'assignments/:id/release',
          Waive: 'assignments/:id/waive',
          Settle: 'dealers/:dealerId/settle',
          Lots: 'lots',
          NewLot: 'new-lot',
          LotEditor: 'lots/:id',
          LotSize: 'lots/:id/size',
          RentalTerms: 'rental-terms',
          Users: 'users',
          Invite: 'invite',
          User: 'users/:id',
        },
      },
    },
  },
};
