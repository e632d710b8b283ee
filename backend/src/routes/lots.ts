import { gzipSync } from 'node:zlib';
import {
  cellInput,
  cellParams,
  emptySchema,
  idParams,
  listOf,
  lotChangeInput,
  lotInput,
  lotMapSchema,
  lotSchema,
  lotsQuery,
  spaceDetailSchema,
  type LotMap,
} from '@lotkeeper/core';
import * as z from 'zod';
import { callerOf, callOf } from '../http/access';
import { write } from '../http/write';
import { changeCell } from '../services/lots/grid';
import { changeLot, createLot, findLot, listLots, showMap } from '../services/lots/lots';
import { cancellingOutdatedRequests } from '../services/requests/outdated';
import { showSpace } from '../services/requests/space-detail';
import { route, type Api } from './route';

// Weak, since compression changes the bytes but not the map.
const etagOf = (revision: string) => `W/"${revision}"`;

const gzippedMaps = new WeakMap<LotMap, Buffer>();

/** Every phone on a lot fetches the same map after a change, so it is packed once. */
function gzipped(map: LotMap): Buffer {
  const bytes = gzippedMaps.get(map) ?? gzipSync(JSON.stringify(map));
  gzippedMaps.set(map, bytes);
  return bytes;
}

export function lotRoutes(api: Api): void {
  api.get('/lots', route('member', 'Lots, oldest first', { querystring: lotsQuery }, listOf(lotSchema)), (request) =>
    listLots(callOf(request), request.query),
  );

  api.post('/lots', route('admin', 'Create a lot and its spaces', { body: lotInput }, lotSchema), (request) =>
    write(request, (work) => createLot(work, request.body)),
  );

  api.patch(
    '/lots/:id',
    route(
      'admin',
      'Rename, resize or archive a lot, or set its terms',
      { params: idParams, body: lotChangeInput },
      lotSchema,
    ),
    (request) =>
      write(request, (work) =>
        cancellingOutdatedRequests(work, () => changeLot(work, request.params.id, request.body)),
      ),
  );

  api.put(
    '/lots/:id/cells/:row/:col',
    route(
      'admin',
      'Say whether a cell is a space, and has a charger',
      { params: cellParams, body: cellInput },
      emptySchema,
    ),
    (request) =>
      write(request, async (work) => {
        await changeCell(work, await findLot(work, request.params.id), request.params, request.body);
        return {};
      }),
  );

  api.get(
    '/lots/:id/map',
    {
      config: { who: 'member', withLotRevision: true },
      schema: {
        summary: 'The state of every space, or 304 for the ETag in If-None-Match',
        params: idParams,
        response: { 200: lotMapSchema, 304: z.undefined() },
      },
    },
    async (request, reply) => {
      const { lotRevision } = callerOf(request);
      if (lotRevision && request.headers['if-none-match']?.includes(lotRevision)) {
        return reply.code(304).header('etag', etagOf(lotRevision)).send(undefined);
      }
      const { revision, map } = await showMap(callOf(request), request.params.id, lotRevision);
      reply.header('etag', etagOf(revision));
      if (!/\bgzip(,|$)/.test(request.headers['accept-encoding'] ?? '')) return reply.send(map);
      // Fastify sends bytes as they are, which the reply's type does not know.
      const bytes = gzipped(map) as unknown as LotMap;
      return reply.type('application/json; charset=utf-8').header('content-encoding', 'gzip').send(bytes);
    },
  );

  api.get(
    '/spaces/:id',
    route('member', 'A space with its assignment or request', { params: idParams }, spaceDetailSchema),
    (request) => showSpace(callOf(request), request.params.id),
  );
}
