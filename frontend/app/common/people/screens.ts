import type { Screens } from '../../routes';
import { Settings } from './Settings';

export const peopleScreens: Screens = { Settings };
