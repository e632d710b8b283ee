import type { Screens } from '../../routes';

export const mailScreens: Screens = {};
