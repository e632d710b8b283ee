import { idParams, staysOnMapSchema } from '@lotkeeper/core';
import { callOf } from '../http/access';
import { staysOnMap } from '../services/assignments/on-map';
import { route, type Api } from './route';

export function mapRoutes(api: Api): void {
  api.get(
    '/lots/:id/stays',
    route('member', "The arrival and terms of each of a lot's running stays", { params: idParams }, staysOnMapSchema),
    (request) => staysOnMap(callOf(request), request.params.id),
  );
}
