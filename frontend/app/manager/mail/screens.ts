import type { Screens } from '../../routes';
import { Mails } from './Mails';

export const mailScreens: Screens = { Mails };
