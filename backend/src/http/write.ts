import { idInput } from '@lotkeeper/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { WritingDb } from '../db/database';
import type { Transaction } from '../services/context';
import { invalid } from '../services/refusals';
import { digest } from '../services/secrets';
import { writing, writingAsAccount, type Intent } from '../services/writing';
import { actorOf, callerOf } from './access';

const keyInput = idInput();

const isDryRun = ({ body }: FastifyRequest) => (body as { dryRun?: unknown } | null)?.dryRun === true;

function intentOf(request: FastifyRequest): Intent {
  if (isDryRun(request)) return { dryRun: true };
  const header = request.headers['idempotency-key'];
  if (header === undefined) return {};
  const key = keyInput.safeParse(header).data;
  if (!key) throw invalid({ 'Idempotency-Key': 'Send a UUID as the Idempotency-Key' });
  // The parsed body, whose fields are in the schema's order however they were sent.
  const requestHash = digest(JSON.stringify([request.method, request.url, request.body]));
  return { key: { accountId: callerOf(request).accountId, key, requestHash } };
}

/** Runs a route's write as its member: once for an Idempotency-Key, and rolled back for a `dryRun`. */
export function write<Reply extends object>(request: FastifyRequest, job: (work: Transaction) => Promise<Reply>) {
  return writing(request.server.context, actorOf(request), intentOf(request), job);
}

export function writeAsAccount<Reply extends object>(
  request: FastifyRequest,
  job: (owner: WritingDb, nowMs: number) => Promise<Reply>,
) {
  return writingAsAccount(request.server.context, intentOf(request), job);
}

/** A schema drops the fields that it does not know, which would turn a preview into the real write. */
export function refuseUnknownDryRuns(scope: FastifyInstance): void {
  const asked = new WeakSet<FastifyRequest>();
  scope.addHook('preValidation', (request, _reply, done) => {
    if (isDryRun(request)) asked.add(request);
    done();
  });
  scope.addHook('preHandler', (request, _reply, done) => {
    done(asked.has(request) && !isDryRun(request) ? invalid({ dryRun: 'This route has no dry run' }) : undefined);
  });
}
