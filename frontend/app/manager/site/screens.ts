import type { Screens } from '../../routes';

export const siteScreens: Screens = {};
