import type { Screens } from '../../routes';
import { LotEditor } from './LotEditor';
import { LotSize } from './LotSize';
import { Lots } from './Lots';
import { NewLot } from './NewLot';
import { RentalTerms } from './RentalTerms';

export const lotsScreens: Screens = { Lots, NewLot, LotEditor, LotSize, RentalTerms };
