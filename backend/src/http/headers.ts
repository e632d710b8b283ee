import helmet from '@fastify/helmet';
import { toInstant } from '@lotkeeper/core';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Clock } from '../clock';

const SELF = "'self'";
const NONE = "'none'";

export function stamp(reply: FastifyReply, clock: Clock): void {
  reply.header('server-time', toInstant(clock.now()));
  if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
}

/** Set on the root, so that the web app's pages get them too. */
export async function addHeaders(app: FastifyInstance, clock: Clock): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // Helmet's defaults have upgrade-insecure-requests, which breaks plain http on a lot's own network.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // The barcode reader is WebAssembly, and react-native-web writes its styles inline.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:'],
        objectSrc: [NONE],
        baseUri: [NONE],
        frameAncestors: [NONE],
        formAction: [SELF],
      },
    },
    // Other names under the same domain are not ours to pin.
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });

  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('permissions-policy', 'camera=(self), microphone=(), geolocation=()');
    stamp(reply, clock);
    done();
  });
}
