import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';

const BASE = '/app/';
// Expo names every file in these two folders by a hash of its content.
const HASHED_ASSET = /^(_expo|assets)\//;
const FILE_NAME = /\.\w+$/;

export async function serveWebApp(app: FastifyInstance, webRoot: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: webRoot,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'deny',
    // A packed release gives every file the same date, so a date cannot tell one release's page from the next.
    etag: false,
    lastModified: false,
  });

  const toApp = (_request: unknown, reply: FastifyReply) => reply.redirect(BASE);
  app.get('/', toApp);
  app.get('/app', toApp);

  app.get<{ Params: { '*': string } }>(`${BASE}*`, ({ params: { '*': place } }, reply) => {
    reply.header('vary', 'accept-encoding');
    if (HASHED_ASSET.test(place)) {
      return reply.header('cache-control', 'public, max-age=31536000, immutable').sendFile(place);
    }
    // Every other address is a page of the app, which finds its own way there.
    return reply.header('cache-control', 'no-store').sendFile(FILE_NAME.test(place) ? place : 'index.html');
  });
}
