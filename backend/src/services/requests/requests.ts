import {
  LIMITS,
  sameTerms,
  termsFor,
  type List,
  type requestsQuery,
  type SpaceRequest,
  type spaceRequestInput,
} from '@lotkeeper/core';
import type { InferResult } from 'kysely';
import type * as z from 'zod';
import { dealerScope, reading, type Call, type Reader, type Transaction } from '../context';
import { requireActiveDealer } from '../dealers/dealers';
import { findLot, toLot } from '../lots/lots';
import { findSpace, isFree } from '../lots/spaces';
import { mailStaff } from '../mail/queue';
import { pageBySeq } from '../paging';
import { forbidden, found, Refusal, ruleRefuses, spaceUnavailable } from '../refusals';
import { newRequestLetter } from './letters';

const selectRequests = ({ db }: Reader) =>
  db
    .selectFrom('spaceRequests as r')
    .innerJoin('spaces as s', 's.id', 'r.spaceId')
    .innerJoin('lots as l', 'l.id', 's.lotId')
    .innerJoin('dealers as d', 'd.id', 'r.dealerId')
    .select(['r.id', 'r.seq', 'r.spaceId', 's.label as spaceLabel', 's.lotId', 'l.name as lotName'])
    .select(['r.dealerId', 'd.name as dealerName', 'r.note', 'r.status', 'r.reason'])
    .select(['r.createdAt', 'r.assignmentId', 'r.awaitsDismissal']);

type RequestRow = InferResult<ReturnType<typeof selectRequests>>[number];

const toRequest = ({ seq: _seq, createdAt, ...request }: RequestRow): SpaceRequest => ({
  ...request,
  createdAt: createdAt.toISOString(),
});

export async function findRequest(work: Reader, id: string): Promise<SpaceRequest> {
  return toRequest(found(await selectRequests(work).where('r.id', '=', id).executeTakeFirst(), 'The request'));
}

const selectPending = (work: Reader) => selectRequests(work).where('r.status', '=', 'pending');

export async function pendingRequestFor(work: Reader, spaceId: string): Promise<SpaceRequest | null> {
  const row = await selectPending(work).where('r.spaceId', '=', spaceId).executeTakeFirst();
  return row ? toRequest(row) : null;
}

export async function pendingRequests(work: Reader, dealerId?: string): Promise<SpaceRequest[]> {
  const pending = selectPending(work).where('r.orgId', '=', work.actor.orgId).orderBy('r.seq');
  return (await (dealerId ? pending.where('r.dealerId', '=', dealerId) : pending).execute()).map(toRequest);
}

export function listRequests(call: Call, query: z.output<typeof requestsQuery>): Promise<List<SpaceRequest>> {
  return reading(call, (work) => {
    const dealerId = dealerScope(work);
    let requests = selectRequests(work).orderBy('r.seq');
    requests = dealerId
      ? requests.where('r.dealerId', '=', dealerId)
      : requests.where('r.orgId', '=', work.actor.orgId);
    if (query.status) requests = requests.where('r.status', '=', query.status);
    if (query.open) requests = requests.where((is) => is('r.status', '=', 'pending').or(is.ref('r.awaitsDismissal')));
    if (query.decidedSince) requests = requests.where('r.decidedAt', '>=', new Date(query.decidedSince));
    return pageBySeq(
      query,
      (after = 0, count) => requests.where('r.seq', '>', after).limit(count).execute(),
      toRequest,
    );
  });
}

export async function requestSpace(
  work: Transaction,
  { spaceId, note, expectedTerms }: z.output<typeof spaceRequestInput>,
): Promise<SpaceRequest> {
  const { dealerId, orgId } = work.actor;
  if (dealerId === null) throw forbidden();
  const space = await findSpace(work, spaceId);
  const dealer = await requireActiveDealer(work, dealerId);
  if (!isFree(space)) throw spaceUnavailable();
  if ((await pendingRequests(work, dealerId)).length >= LIMITS.pendingRequests) {
    const message = `You have ${LIMITS.pendingRequests} requests waiting. Cancel one, or wait for an answer`;
    throw ruleRefuses('too_many_requests', message);
  }
  const terms = termsFor(dealer, toLot(await findLot(work, space.lotId)));
  if (expectedTerms && !sameTerms(expectedTerms, terms)) {
    const message = 'The terms have just changed. Read the new ones, then send the request again';
    throw new Refusal(409, { code: 'terms_changed', message, terms });
  }
  const { id } = await work.db
    .insertInto('spaceRequests')
    .values({ orgId, spaceId, dealerId, note, createdAt: new Date(work.nowMs) })
    .returning('id')
    .executeTakeFirstOrThrow();
  const request = await findRequest(work, id);
  await mailStaff(work, newRequestLetter(request));
  return request;
}
