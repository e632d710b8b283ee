import type { Screens } from '../../routes';
import { CorrectVehicle } from './CorrectVehicle';
import { CheckIn } from './Scan';
import { VehiclePage } from './VehiclePage';

export const vehiclesScreens: Screens = { CheckIn, CorrectVehicle, Vehicle: VehiclePage };
