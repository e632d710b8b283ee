import { SECOND_MS } from '@lotkeeper/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isDatabaseUnavailable, isDiskFull } from '../db/engine';
import { WriteLockBusyError } from '../db/transactions';
import { invalid, notFound, Refusal } from '../services/refusals';

export const BODY_LIMIT_KB = 256;

const unavailable = (message: string) => new Refusal(503, { code: 'unavailable', message }, SECOND_MS);

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields: Record<string, string> = {};
    for (const { instancePath, message = 'This is not valid' } of error.validation) {
      const path = instancePath.slice(1).replaceAll('/', '.');
      fields[path || 'body'] ??= path ? message : 'Send a JSON object';
    }
    return invalid(fields);
  }
  if (error instanceof WriteLockBusyError) {
    return unavailable('The server is busy with a long change, so this was not saved. Try again in a moment');
  }
  if (isDiskFull(error)) {
    return unavailable("The server's disk is full, so nothing can be saved. Ask whoever runs it to free some space");
  }
  if (isDatabaseUnavailable(error)) return unavailable('The server cannot reach its database. Try again in a moment');

  const { statusCode = 500, code = '' } = error;
  if (statusCode === 413) return new Refusal(413, { code: 'too_large', message: `Send at most ${BODY_LIMIT_KB} KB` });
  if (statusCode === 403 || statusCode === 404) return notFound('The page');
  if (statusCode >= 500) {
    return new Refusal(500, { code: 'server_error', message: 'Something went wrong on the server. Try again' });
  }
  return invalid(
    code.startsWith('FST_ERR_CTP')
      ? { body: 'Send a JSON object, with Content-Type: application/json' }
      : { request: 'The server cannot read this request' },
  );
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = refusalFor(error);
  if (refusal.status >= 500) request.log.error({ err: error, req: request }, `A request failed. ${refusal.message}`);
  if (refusal.retryAfterMs) reply.header('retry-after', Math.ceil(refusal.retryAfterMs / SECOND_MS));
  return reply.code(refusal.status).header('cache-control', 'no-store').send(refusal.reply);
}
