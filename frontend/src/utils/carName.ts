import type { Assignment } from '@lotkeeper/core';
import { vehicleName } from './wording';

/** A car with no VIN goes by its description. */
export const carName = ({ vehicle, description }: Pick<Assignment, 'vehicle' | 'description'>) =>
  !vehicle && description ? description : vehicleName(vehicle);

export const stockLabel = ({ stockNumber }: Pick<Assignment, 'stockNumber'>) => stockNumber && `Stock ${stockNumber}`;
