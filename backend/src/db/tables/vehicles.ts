import type { VehicleStatus } from '@lotkeeper/core';
import type { GeneratedAlways } from 'kysely';
import type { Ordered } from './columns';

export interface VehicleTables {
  vehicles: Ordered & {
    dealerId: string;
    vin: string;
    make: string;
    model: string;
    year: number;
    verified: boolean;
    status: VehicleStatus;
    soldAt: Date | null;
    revision: GeneratedAlways<number>;
  };
}

export const VEHICLE_PRIVILEGES = {
  vehicles: 'select, insert, update (vin, make, model, year, verified, status, sold_at)',
};
