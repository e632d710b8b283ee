import type {
  FastifyInstance,
  FastifyBaseLogger,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type * as z from 'zod';
import type { Who } from '../http/access';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

interface Inputs {
  params?: z.ZodType;
  querystring?: z.ZodType;
  body?: z.ZodType;
}

/** A route's options: who may call it, what it does, what it takes and what it replies with. */
export function route<Takes extends Inputs, Reply extends z.ZodType>(
  who: Who,
  summary: string,
  takes: Takes,
  reply: Reply,
) {
  return { config: { who }, schema: { summary, ...takes, response: { 200: reply } } };
}

/** The same for a route that replies with `sendDownload`. */
export function downloadRoute<Takes extends Inputs>(who: Who, summary: string, takes: Takes) {
  return { config: { who }, schema: { summary, ...takes } };
}
