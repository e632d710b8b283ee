import type { Screens } from '../../routes';
import { DealerDetails, NewDealer } from './DealerForms';
import { DealerPage } from './DealerPage';
import { Dealers } from './Dealers';

export const dealersScreens: Screens = { Dealers, Dealer: DealerPage, NewDealer, DealerDetails };
