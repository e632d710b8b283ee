import type { Screens } from '../routes';
import { financeScreens } from './finance/screens';
import { peopleScreens } from './people/screens';
import { statementsScreens } from './statements/screens';
import { staysScreens } from './stays/screens';
import { vehiclesScreens } from './vehicles/screens';

export const commonScreens: Screens = {
  ...financeScreens,
  ...peopleScreens,
  ...statementsScreens,
  ...staysScreens,
  ...vehiclesScreens,
};
