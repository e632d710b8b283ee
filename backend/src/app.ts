import compress from '@fastify/compress';
import { SECOND_MS } from '@lotkeeper/core';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Clock } from './clock';
import { newCopies } from './db/copies';
import { databaseOn } from './db/database';
import type { Pool } from './db/engine/pool';
import { RevisionCache } from './db/revision-cache';
import { guardRoutes } from './http/access';
import { BODY_LIMIT_KB, replyWithError } from './http/errors';
import { addHeaders, stamp } from './http/headers';
import { speakJson } from './http/json';
import { loggerOptions, logReplies, type LogStream } from './http/logging';
import { describeRoutes } from './http/openapi';
import { refuseUnknownDryRuns } from './http/write';
import type { Mailer } from './mailer';
import { assignmentRoutes } from './routes/assignments';
import { authRoutes } from './routes/auth';
import { dealerRoutes } from './routes/dealers';
import { exportRoutes } from './routes/exports';
import { importRoutes } from './routes/imports';
import { ledgerRoutes } from './routes/ledger';
import { lotRoutes } from './routes/lots';
import { mailRoutes } from './routes/mails';
import { mapRoutes } from './routes/map';
import { memberRoutes } from './routes/members';
import { reportRoutes } from './routes/reports';
import { requestRoutes } from './routes/requests';
import { statementRoutes } from './routes/statements';
import { systemRoutes } from './routes/system';
import { vehicleRoutes } from './routes/vehicles';
import type { Context } from './services/context';
import { Postbox } from './services/postbox';
import { notFound } from './services/refusals';
import type { Settings } from './settings';

export interface AppParts {
  pool: Pool;
  clock: Clock;
  mailer: Mailer;
  settings: Settings;
  /** Standard output, unless given. */
  logStream?: LogStream;
}

const REQUEST_MS = 30 * SECOND_MS;
const FIRST_PAGES_KEPT = 50;

const RESOURCES = [
  systemRoutes,
  authRoutes,
  memberRoutes,
  lotRoutes,
  mapRoutes,
  requestRoutes,
  assignmentRoutes,
  vehicleRoutes,
  ledgerRoutes,
  dealerRoutes,
  importRoutes,
  exportRoutes,
  statementRoutes,
  reportRoutes,
  mailRoutes,
];

/** The API, not yet listening. Pages added to it later need no token, and get its headers, compression and 404. */
export async function buildApp({ pool, clock, mailer, settings, logStream }: AppParts): Promise<FastifyInstance> {
  const app = fastify({
    logger: loggerOptions(settings, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: BODY_LIMIT_KB * 1024,
    requestTimeout: REQUEST_MS,
    // Node takes the longer of its two limits for a body, and by default looks only every 30 s.
    http: { headersTimeout: REQUEST_MS, connectionsCheckingInterval: SECOND_MS / 2 },
    // A request that arrives while the server stops is served, not answered outside the error shape.
    return503OnClosing: false,
    // An address that cannot be decoded is answered before any hook runs.
    frameworkErrors: (error, request, reply) => {
      stamp(reply, clock);
      replyWithError(error, request, reply);
    },
  });
  const postbox = new Postbox(mailer, (error) => app.log.error({ err: error }, 'A mail could not be sent'));
  const context: Context = {
    db: databaseOn(pool),
    pool,
    clock,
    settings,
    log: app.log,
    mailer,
    postbox,
    copies: newCopies(),
    caches: {
      mapsByLot: new RevisionCache(),
      holdingsByDealer: new RevisionCache(),
      firstPagesByQuery: new RevisionCache(FIRST_PAGES_KEPT),
    },
  };

  app.decorate('context', context);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw notFound('The page');
  });
  app.addHook('onClose', () => postbox.drain());
  logReplies(app);
  await addHeaders(app, clock);
  await app.register(compress, {
    encodings: ['gzip'],
    // Replies are mostly ids, which a higher level barely shrinks. Up to this size, a stream costs more than the packing.
    zlibOptions: { level: 1 },
    syncThreshold: 128 * 1024,
    globalDecompression: false,
  });

  await app.register(async (api) => {
    speakJson(api);
    guardRoutes(api, context);
    refuseUnknownDryRuns(api);
    await describeRoutes(api);
    for (const addRoutes of RESOURCES) addRoutes(api.withTypeProvider<ZodTypeProvider>());
  });
  return app;
}
