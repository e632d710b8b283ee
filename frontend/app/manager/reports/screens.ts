import type { Screens } from '../../routes';

export const reportsScreens: Screens = {};
