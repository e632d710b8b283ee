import type { Screens } from '../../routes';
import { Finance } from './Finance';

export const financeScreens: Screens = { Finance };
