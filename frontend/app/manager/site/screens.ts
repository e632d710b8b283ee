import type { Screens } from '../../routes';
import { FutureStays } from './FutureStays';

export const siteScreens: Screens = { FutureStays };
