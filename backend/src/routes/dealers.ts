import { dealerChangeInput, dealerInput, dealerSchema, dealersQuery, idParams, listOf } from '@lotkeeper/core';
import { callOf } from '../http/access';
import { write } from '../http/write';
import { changeDealer, createDealer, listDealers } from '../services/dealers/dealers';
import { cancellingOutdatedRequests } from '../services/requests/outdated';
import { route, type Api } from './route';

export function dealerRoutes(api: Api): void {
  api.get(
    '/dealers',
    route('member', 'Dealers, by name', { querystring: dealersQuery }, listOf(dealerSchema)),
    (request) => listDealers(callOf(request), request.query),
  );

  api.post('/dealers', route('staff', 'Add a dealer', { body: dealerInput }, dealerSchema), (request) =>
    write(request, (work) => createDealer(work, request.body)),
  );

  api.patch(
    '/dealers/:id',
    route(
      'staff',
      "Change a dealer's name, address, standing or terms",
      { params: idParams, body: dealerChangeInput },
      dealerSchema,
    ),
    (request) =>
      write(request, (work) =>
        cancellingOutdatedRequests(work, () => changeDealer(work, request.params.id, request.body)),
      ),
  );
}
