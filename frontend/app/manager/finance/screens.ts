import type { Screens } from '../../routes';
import { Settle } from './Settle';
import { Waive } from './Waive';

export const financeScreens: Screens = { Waive, Settle };
