import type { Screens } from '../../routes';
import { CheckIn } from './Scan';
import { VehiclePage } from './VehiclePage';

export const vehiclesScreens: Screens = { CheckIn, Vehicle: VehiclePage };
