import type { Screens } from '../../routes';

export const statementsScreens: Screens = {};
