import type { Screens } from '../routes';
import { lotsScreens } from './lots/screens';
import { peopleScreens } from './people/screens';
import { staysScreens } from './stays/screens';

export const adminScreens: Screens = {
  ...lotsScreens,
  ...peopleScreens,
  ...staysScreens,
};
