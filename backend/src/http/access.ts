import { idParams, ROLES, type Role } from '@lotkeeper/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { callerFinder, type Caller } from '../services/accounts/callers';
import { callAs, type Actor, type Call, type Context } from '../services/context';
import { forbidden, signedOut } from '../services/refusals';

const MEMBER_RULES = {
  member: ROLES,
  staff: ['admin', 'manager'],
  admin: ['admin'],
  dealer: ['dealer'],
} satisfies Record<string, readonly Role[]>;

/** `anyone` needs no token. `account` needs one, but no organisation yet. */
export type Who = 'anyone' | 'account' | keyof typeof MEMBER_RULES;

declare module 'fastify' {
  interface FastifyContextConfig {
    who?: Who;
    /** The route's `id` is a lot, whose revision is to come along with the caller. */
    withLotRevision?: boolean;
  }
  interface FastifyInstance {
    context: Context;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Every route in this scope must say who may call it. The check comes before the body is read. */
export function guardRoutes(scope: FastifyInstance, context: Context): void {
  const findCaller = callerFinder(context);
  scope.decorateRequest('caller', null);

  scope.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.who) throw new Error(`${String(method)} ${url} does not say who may call it`);
  });

  scope.addHook('onRequest', async (request) => {
    const { who = 'admin', withLotRevision } = request.routeOptions.config;
    if (who === 'anyone') return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const lotId = withLotRevision ? idParams.safeParse(request.params).data?.id : undefined;
    request.caller = token ? await findCaller(token, lotId ?? null) : null;

    const { actor } = callerOf(request);
    if (who === 'account') return;
    if (!actor) throw forbidden('no_organisation', 'Create the organisation first');
    const allowed: readonly Role[] = MEMBER_RULES[who];
    if (!allowed.includes(actor.role)) throw forbidden();
  });
}

export function callerOf({ caller }: FastifyRequest): Caller {
  if (!caller) throw signedOut();
  return caller;
}

export function actorOf(request: FastifyRequest): Actor {
  const { actor } = callerOf(request);
  if (!actor) throw forbidden();
  return actor;
}

export const callOf = (request: FastifyRequest): Call => callAs(request.server.context, actorOf(request));
