import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { FINANCE_PATHS, type FinanceRoutes } from './finance';
import { IMPORTS_PATHS, type ImportsRoutes } from './imports';
import { LOTS_PATHS, type LotsRoutes } from './lots';
import { MAIL_PATHS, type MailRoutes } from './mail';
import { PEOPLE_PATHS, type PeopleRoutes } from './people';
import { REPORTS_PATHS, type ReportsRoutes } from './reports';
import { SITE_PATHS, type SiteRoutes } from './site';
import { STATEMENTS_PATHS, type StatementsRoutes } from './statements';
import { STAYS_PATHS, type StaysRoutes } from './stays';
import { VEHICLES_PATHS, type VehiclesRoutes } from './vehicles';

export type TabRoutes = {
  Dashboard: undefined;
  Map: { spaceId?: string } | undefined;
  Scan: undefined;
  Requests: undefined;
  Vehicles: undefined;
  OwnFinance: undefined;
};

export type MemberRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TimeOnLot: undefined;
} & FinanceRoutes &
  ImportsRoutes &
  LotsRoutes &
  MailRoutes &
  PeopleRoutes &
  ReportsRoutes &
  SiteRoutes &
  StatementsRoutes &
  StaysRoutes &
  VehiclesRoutes;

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

/** One subject's screens for one role. */
export type Screens = { [Name in keyof MemberRoutes]?: ComponentType<ScreenOf<Name>> };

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
          TimeOnLot: 'time-on-lot',
          ...FINANCE_PATHS,
          ...IMPORTS_PATHS,
          ...LOTS_PATHS,
          ...MAIL_PATHS,
          ...PEOPLE_PATHS,
          ...REPORTS_PATHS,
          ...SITE_PATHS,
          ...STATEMENTS_PATHS,
          ...STAYS_PATHS,
          ...VEHICLES_PATHS,
        },
      },
    },
  },
};
