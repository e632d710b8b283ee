import type { Screens } from '../../routes';
import { OtherEntry } from './OtherEntry';
import { Settle } from './Settle';
import { Waive } from './Waive';

export const financeScreens: Screens = { Waive, Settle, Charge: OtherEntry, Credit: OtherEntry, Refund: OtherEntry };
