import { decisionInput, idParams, listOf, requestsQuery, spaceRequestInput, spaceRequestSchema } from '@lotkeeper/core';
import { callOf } from '../http/access';
import { write } from '../http/write';
import { decideRequest, dismissRequest } from '../services/requests/decisions';
import { listRequests, requestSpace } from '../services/requests/requests';
import { route, type Api } from './route';

const decision = { params: idParams, body: decisionInput };

export function requestRoutes(api: Api): void {
  api.post(
    '/requests',
    route('dealer', 'Request a space', { body: spaceRequestInput }, spaceRequestSchema),
    (request) => write(request, (work) => requestSpace(work, request.body)),
  );

  api.get(
    '/requests',
    route('member', 'Requests, oldest first', { querystring: requestsQuery }, listOf(spaceRequestSchema)),
    (request) => listRequests(callOf(request), request.query),
  );

  api.post(
    '/requests/:id/approve',
    route('staff', 'Approve a request, which starts the clock', decision, spaceRequestSchema),
    (request) => write(request, (work) => decideRequest(work, request.params.id, 'approved', request.body.reason)),
  );

  api.post('/requests/:id/reject', route('staff', 'Reject a request', decision, spaceRequestSchema), (request) =>
    write(request, (work) => decideRequest(work, request.params.id, 'rejected', request.body.reason)),
  );

  api.post(
    '/requests/:id/cancel',
    route('dealer', 'Cancel your own request', { params: idParams }, spaceRequestSchema),
    (request) => write(request, (work) => decideRequest(work, request.params.id, 'cancelled')),
  );

  api.post(
    '/requests/:id/dismiss',
    route('dealer', 'Put a rejected or cancelled request out of sight', { params: idParams }, spaceRequestSchema),
    (request) => write(request, (work) => dismissRequest(work, request.params.id)),
  );
}
