import type { FastifyError, FastifyInstance, FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

export interface LogStream {
  write(line: string): void;
}

/** Only named parts are logged. A link's token is in the query, and a database error's other fields quote rows. */
export function loggerOptions({ logLevel }: Settings, stream?: LogStream): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    stream,
    serializers: {
      req: ({ method, url, ip }: FastifyRequest) => ({ method, url: url.split(/[?;#]|%3f/i)[0], remoteAddress: ip }),
      err: ({ name, message, code, stack = '' }: FastifyError) => ({ type: name, message, code, stack }),
    },
  };
}

/** Phones poll all day, so reads that succeed are logged at `debug` alone. */
export function logReplies(app: FastifyInstance): void {
  app.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
    const level = request.method === 'GET' && statusCode < 400 ? 'debug' : 'info';
    request.log[level]({ req: request, statusCode, ms: Math.round(elapsedTime) }, 'Replied');
    done();
  });
}
