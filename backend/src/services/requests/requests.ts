import {
  LIMITS,
  type List,
  type requestsQuery,
  type RequestStatus,
  type SpaceRequest,
  type spaceRequestInput,
} from '@lotkeeper/core';
import type { InferResult } from 'kysely';
import type * as z from 'zod';
import { startAssignment } from '../assignments/start';
import { dealerScope, onBehalfOf, reading, type Call, type Reader, type Transaction } from '../context';
import { pageBySeq } from '../paging';
import { found, ruleRefuses, spaceUnavailable, stateChanged } from '../refusals';
import { findSpace, isFree, setSpaceState } from '../lots/spaces';

const selectRequests = ({ db }: Reader) =>
  db
    .selectFrom('spaceRequests as r')
    .innerJoin('spaces as s', 's.id', 'r.spaceId')
    .innerJoin('lots as l', 'l.id', 's.lotId')
    .innerJoin('members as d', 'd.id', 'r.dealerId')
    .select(['r.id', 'r.seq', 'r.spaceId', 's.label as spaceLabel', 'l.name as lotName'])
    .select(['r.dealerId', 'd.displayName as dealerName', 'r.note', 'r.status', 'r.reason'])
    .select(['r.createdAt', 'r.assignmentId']);

type RequestRow = InferResult<ReturnType<typeof selectRequests>>[number];

const toRequest = ({ seq: _seq, createdAt, ...request }: RequestRow): SpaceRequest => ({
  ...request,
  createdAt: createdAt.toISOString(),
});

async function findRequest(work: Reader, id: string): Promise<SpaceRequest> {
  return toRequest(found(await selectRequests(work).where('r.id', '=', id).executeTakeFirst(), 'The request'));
}

const selectPending = (work: Reader) => selectRequests(work).where('r.status', '=', 'pending');

export async function pendingRequestFor(work: Reader, spaceId: string): Promise<SpaceRequest | null> {
  const row = await selectPending(work).where('r.spaceId', '=', spaceId).executeTakeFirst();
  return row ? toRequest(row) : null;
}

const pendingRequestsOf = async (work: Reader, dealerId: string) =>
  (await selectPending(work).where('r.dealerId', '=', dealerId).execute()).map(toRequest);

export function listRequests(call: Call, query: z.output<typeof requestsQuery>): Promise<List<SpaceRequest>> {
  return reading(call, (work) => {
    const dealerId = dealerScope(work);
    let requests = selectRequests(work).orderBy('r.seq');
    requests = dealerId
      ? requests.where('r.dealerId', '=', dealerId)
      : requests.where('r.orgId', '=', work.actor.orgId);
    if (query.status) requests = requests.where('r.status', '=', query.status);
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
  { spaceId, note }: z.output<typeof spaceRequestInput>,
): Promise<SpaceRequest> {
  const { id: dealerId, orgId } = work.actor;
  if (!isFree(await findSpace(work, spaceId))) throw spaceUnavailable();
  if ((await pendingRequestsOf(work, dealerId)).length >= LIMITS.pendingRequests) {
    const message = `You have ${LIMITS.pendingRequests} requests waiting. Cancel one, or wait for an answer`;
    throw ruleRefuses('too_many_requests', message);
  }
  const { id } = await onBehalfOf(work, dealerId, async () => {
    await setSpaceState(work, spaceId, 'requested');
    return work.db
      .insertInto('spaceRequests')
      .values({ orgId, spaceId, dealerId, note, createdAt: new Date(work.nowMs) })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
  return findRequest(work, id);
}

type Outcome = Exclude<RequestStatus, 'pending'>;

async function close(
  work: Transaction,
  request: SpaceRequest,
  status: Outcome,
  reason: string | null,
): Promise<SpaceRequest> {
  const { id, spaceId, dealerId } = request;
  let assignmentId = null;
  if (status === 'approved') {
    assignmentId = await startAssignment(work, await findSpace(work, spaceId), dealerId, work.nowMs, 'approved');
  } else {
    await setSpaceState(work, spaceId, 'available');
  }
  await work.db
    .updateTable('spaceRequests')
    .set({ status, reason, assignmentId, decidedBy: work.actor.id, decidedAt: new Date(work.nowMs) })
    .where('id', '=', id)
    .execute();
  return { ...request, status, reason, assignmentId };
}

/** Routes let staff approve or reject, and a Dealer cancel. */
export async function decideRequest(
  work: Transaction,
  id: string,
  outcome: Outcome,
  reason?: string,
): Promise<SpaceRequest> {
  const request = await findRequest(work, id);
  if (request.status !== 'pending') throw stateChanged();
  return onBehalfOf(work, request.dealerId, () => close(work, request, outcome, reason ?? null));
}

export async function cancelRequestsOf(work: Transaction, dealerId: string): Promise<void> {
  for (const request of await pendingRequestsOf(work, dealerId)) await close(work, request, 'cancelled', null);
}
