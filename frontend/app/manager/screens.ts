import type { Screens } from '../routes';
import { dealersScreens } from './dealers/screens';
import { financeScreens } from './finance/screens';
import { importsScreens } from './imports/screens';
import { mailScreens } from './mail/screens';
import { reportsScreens } from './reports/screens';
import { siteScreens } from './site/screens';
import { statementsScreens } from './statements/screens';
import { staysScreens } from './stays/screens';
import { StaffDashboard } from './StaffDashboard';

export const managerScreens: Screens = {
  TimeOnLot: StaffDashboard,
  ...dealersScreens,
  ...financeScreens,
  ...importsScreens,
  ...mailScreens,
  ...reportsScreens,
  ...siteScreens,
  ...statementsScreens,
  ...staysScreens,
};
