import type { Screens } from '../../routes';

export const dealersScreens: Screens = {};
