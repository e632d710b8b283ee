import type { Screens } from '../../routes';
import { Report } from './Report';

export const reportsScreens: Screens = { Report };
