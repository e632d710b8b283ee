import {
  decodedVinSchema,
  idParams,
  listOf,
  saleInput,
  vehicleChangeInput,
  vehicleInput,
  vehicleRecordSchema,
  vehiclesQuery,
  vinParams,
} from '@lotkeeper/core';
import { callOf } from '../http/access';
import { write } from '../http/write';
import { checkIn, lookUpVin } from '../services/assignments/check-in';
import { sellVehicle } from '../services/assignments/sale';
import { changeVehicle } from '../services/assignments/vehicle-change';
import { listVehicles, showVehicle } from '../services/vehicles/vehicles';
import { route, type Api } from './route';

export function vehicleRoutes(api: Api): void {
  api.get('/vin/:vin', route('member', 'Decode a VIN', { params: vinParams }, decodedVinSchema), async (request) =>
    lookUpVin(callOf(request), request.params.vin),
  );

  api.post(
    '/vehicles',
    route('member', 'Save a vehicle, and link it', { body: vehicleInput }, vehicleRecordSchema),
    (request) => write(request, (work) => checkIn(work, request.body)),
  );

  api.get(
    '/vehicles',
    route('member', 'Vehicles, newest first', { querystring: vehiclesQuery }, listOf(vehicleRecordSchema)),
    (request) => listVehicles(callOf(request), request.query),
  );

  api.get('/vehicles/:id', route('member', 'A vehicle', { params: idParams }, vehicleRecordSchema), (request) =>
    showVehicle(callOf(request), request.params.id),
  );

  api.patch(
    '/vehicles/:id',
    route(
      'member',
      'Correct a vehicle. Only staff change its VIN',
      { params: idParams, body: vehicleChangeInput },
      vehicleRecordSchema,
    ),
    (request) => write(request, (work) => changeVehicle(work, request.params.id, request.body)),
  );

  api.post(
    '/vehicles/:id/sell',
    route(
      'member',
      'Mark sold, which frees its space and posts the fee',
      { params: idParams, body: saleInput },
      vehicleRecordSchema,
    ),
    (request) => write(request, (work) => sellVehicle(work, request.params.id, request.body)),
  );
}
