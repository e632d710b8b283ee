import type { Screens } from '../../routes';
import { Ageing } from './Ageing';
import { CloseMonth } from './CloseMonth';
import { DraftStatement } from './DraftStatement';

export const statementsScreens: Screens = { CloseMonth, DraftStatement, Ageing };
