import type { Screens } from '../../routes';

export const importsScreens: Screens = {};
