import type { Screens } from '../../routes';

export const staysScreens: Screens = {};
