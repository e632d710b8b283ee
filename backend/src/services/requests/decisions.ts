import { isStaff, type RequestStatus, type SpaceRequest } from '@lotkeeper/core';
import { startAssignment } from '../assignments/start';
import { onBehalfOf, type Transaction } from '../context';
import { findSpace, setSpaceState } from '../lots/spaces';
import { stateChanged } from '../refusals';
import { findRequest } from './requests';

type Outcome = Exclude<RequestStatus, 'pending'>;

async function close(work: Transaction, request: SpaceRequest, status: Outcome, reason: string | null) {
  const { id, spaceId, dealerId } = request;
  let assignmentId = null;
  if (status === 'approved') {
    assignmentId = await startAssignment(work, await findSpace(work, spaceId), dealerId, work.nowMs, 'approved');
  } else {
    await setSpaceState(work, spaceId, 'available');
  }
  const decision = { status, reason, assignmentId, awaitsDismissal: status !== 'approved' && isStaff(work.actor.role) };
  await work.db
    .updateTable('spaceRequests')
    .set({ ...decision, decidedBy: work.actor.id, decidedAt: new Date(work.nowMs) })
    .where('id', '=', id)
    .execute();
  return { ...request, ...decision };
}

/** Routes let staff approve or reject, and a Dealer cancel. */
export async function decideRequest(
  work: Transaction,
  id: string,
  outcome: Outcome,
  reason?: string,
): Promise<SpaceRequest> {
  const request = await findRequest(work, id);
  if (request.status !== 'pending') {
    const { label, state } = await findSpace(work, request.spaceId);
    throw stateChanged(`The request was already ${request.status}, and ${label} is now ${state}`);
  }
  const decided = await onBehalfOf(work, request.dealerId, () => close(work, request, outcome, reason ?? null));
  return decided;
}

/** The lot's own cancellation, of requests that it can no longer grant as they were made. */
export async function cancelRequests(work: Transaction, requests: SpaceRequest[], reason: string): Promise<void> {
  for (const request of requests) await close(work, request, 'cancelled', reason);
}

export async function dismissRequest(work: Transaction, id: string): Promise<SpaceRequest> {
  const request = await findRequest(work, id);
  if (request.status === 'pending') throw stateChanged(`The request for ${request.spaceLabel} is still waiting`);
  await onBehalfOf(work, request.dealerId, () =>
    work.db.updateTable('spaceRequests').set({ awaitsDismissal: false }).where('id', '=', id).execute(),
  );
  return { ...request, awaitsDismissal: false };
}
