import type { ById, PathsOf } from './shapes';

export type VehiclesRoutes = {
  CheckIn: { assignmentId: string };
  Vehicle: ById;
  CorrectVehicle: ById;
};

export const VEHICLES_PATHS: PathsOf<VehiclesRoutes> = {
  CheckIn: 'assignments/:assignmentId/check-in',
  Vehicle: 'vehicles/:id',
  CorrectVehicle: 'vehicles/:id/correct',
};
