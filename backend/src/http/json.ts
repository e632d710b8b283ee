import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

/** JSON in, checked by the contract's schemas, and JSON out. */
export function speakJson(scope: FastifyInstance): void {
  scope.setValidatorCompiler(validatorCompiler);
  // Replies are held to the contract by their types and by the tests. Checking each again doubles the cost of a list.
  scope.setSerializerCompiler(() => (reply) => JSON.stringify(reply));

  // A POST with nothing to say may leave its body out.
  const parse = scope.getDefaultJsonParser('error', 'error');
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    parse(request, text || '{}', done),
  );
  scope.addHook('preValidation', (request, _reply, done) => {
    if (request.body === undefined) request.body = {};
    done();
  });
}
