import { isStaff, type RequestStatus, type SpaceRequest } from '@lotkeeper/core';
import { selectStays } from '../../db/assignment-rows';
import { startAssignment } from '../assignments/start';
import { onBehalfOf, type Transaction } from '../context';
import { findSpace, setSpaceState } from '../lots/spaces';
import { mailDealer, mailDealers, withdrawMail } from '../mail/queue';
import { stateChanged } from '../refusals';
import { approvalLetter, cancellationLetter, rejectionLetter, topicOf } from './letters';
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
  await withdrawMail(work, [topicOf(request)]);
  if (outcome === 'rejected') await mailDealer(work, request.dealerId, rejectionLetter(decided));
  if (decided.assignmentId) {
    const stay = await selectStays(work.db).where('a.id', '=', decided.assignmentId).executeTakeFirstOrThrow();
    await mailDealer(work, request.dealerId, approvalLetter(decided, stay, work.actor));
  }
  return decided;
}

/** The lot's own cancellation, of requests that it can no longer grant as they were made. */
export async function cancelRequests(work: Transaction, requests: SpaceRequest[], reason: string): Promise<void> {
  if (requests.length === 0) return;
  for (const request of requests) await close(work, request, 'cancelled', reason);
  await withdrawMail(work, requests.map(topicOf));
  const letters = [...new Set(requests.map(({ dealerId }) => dealerId))].map((dealerId) => {
    const own = requests.filter((request) => request.dealerId === dealerId);
    return { dealerId, letter: cancellationLetter(own, reason) };
  });
  await mailDealers(work, letters);
}

export async function dismissRequest(work: Transaction, id: string): Promise<SpaceRequest> {
  const request = await findRequest(work, id);
  if (request.status === 'pending') throw stateChanged(`The request for ${request.spaceLabel} is still waiting`);
  await onBehalfOf(work, request.dealerId, () =>
    work.db.updateTable('spaceRequests').set({ awaitsDismissal: false }).where('id', '=', id).execute(),
  );
  return { ...request, awaitsDismissal: false };
}
