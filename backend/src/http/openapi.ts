import swagger from '@fastify/swagger';
import { errorSchema } from '@lotkeeper/core';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Describes the routes of this scope from their own schemas. `x-who` is each one's rule. */
export async function describeRoutes(scope: FastifyInstance): Promise<void> {
  await scope.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lotkeeper', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) => {
      const who = document.route.config?.who;
      const schema = {
        ...document.schema,
        response: { ...(document.schema.response as object), default: errorSchema },
        security: who === 'anyone' ? [] : [{ token: [] }],
        'x-who': who,
      };
      return jsonSchemaTransform({ ...document, schema });
    },
  });
}
