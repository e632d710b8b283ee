import { randomUUID } from 'node:crypto';
import {
  arrivalProblem,
  feeAt,
  termsFor,
  toInstant,
  usesOf,
  type AssignmentDetail,
  type assignmentInput,
} from '@lotkeeper/core';
import type * as z from 'zod';
import type { Transaction } from '../context';
import { requireActiveDealer } from '../dealers/dealers';
import { reconcileStays } from '../ledger/reconcile';
import { findLot, toLot } from '../lots/lots';
import { findSpace, type SpaceRow } from '../lots/spaces';
import { toTermsColumns } from '../terms';
import { billedThroughColumns } from './billed-through';
import { withVehicleIds, type StayWithCar } from './cars';
import { linkVehicle } from './check-in';
import { findAssignment, findDetail } from './detail';
import { recordEvents } from './events';
import { LATER_ARRIVAL, requireFree, requireUnused } from './space-rules';
import { idsOf, insertStays, setSpacesOf } from './store';
import { refuseTime } from './time-rules';

export type NewStay = Omit<StayWithCar, 'id' | 'voidedAtMs'> & { id?: string };

interface Beginning {
  kind: 'assigned' | 'approved' | 'imported';
  reason?: string;
}

/** Stores stays with their vehicles and first events. Their spaces and the ledger are left to the caller. */
export async function enterStays(work: Transaction, given: readonly NewStay[], beginning: Beginning) {
  const identified = given.map((stay) => ({ ...stay, id: stay.id ?? randomUUID() }));
  const stays = await withVehicleIds(work, identified);
  await insertStays(work, stays);
  const events = stays.map((on) => ({ on, ...beginning, to: toInstant(on.startedAtMs) }));
  await recordEvents(work, events);
  return stays;
}

/** Starts any number of stays, ended ones too, in a few statements. The caller has checked them. Gives their ids. */
export async function startAssignments(work: Transaction, given: readonly NewStay[], beginning: Beginning) {
  const stays = await enterStays(work, given, beginning);
  await setSpacesOf(work, stays, 'occupied');
  const withMoney = stays.filter((stay) => stay.endedAtMs !== null || feeAt(stay, work.nowMs).amountCents > 0);
  if (withMoney.length > 0) await reconcileStays(work, idsOf(withMoney));
  return idsOf(stays);
}

type AssignmentInput = z.output<typeof assignmentInput>;

/** Starts the clock under the dealer's own terms, or else the lot's. Gives the assignment's id. */
export async function startAssignment(
  work: Transaction,
  space: SpaceRow,
  dealerId: string,
  arrivalMs: number,
  kind: 'assigned' | 'approved',
  { stockNumber, description, billedThrough }: Partial<AssignmentInput> = {},
): Promise<string> {
  const dealer = await requireActiveDealer(work, dealerId);
  const lot = toLot(await findLot(work, space.lotId));
  // An approved request has been holding the space.
  if (kind === 'assigned') await requireFree(work, space);
  refuseTime(arrivalProblem(arrivalMs, work.nowMs), 'startedAt');
  const stay = {
    ...{ id: randomUUID(), lotId: lot.id, spaceId: space.id, dealerId, stockNumber, description },
    ...{ startedAtMs: arrivalMs, endedAtMs: null },
    ...toTermsColumns(termsFor(dealer, lot)),
    ...billedThroughColumns(work, billedThrough),
  };
  if (arrivalMs < work.nowMs) await requireUnused(work, usesOf(stay, []), () => LATER_ARRIVAL);
  await startAssignments(work, [stay], { kind });
  return stay.id;
}

export async function assignSpace(work: Transaction, input: AssignmentInput): Promise<AssignmentDetail> {
  const { spaceId, dealerId, startedAt, vehicle } = input;
  const arrivalMs = startedAt === undefined ? work.nowMs : Date.parse(startedAt);
  const id = await startAssignment(work, await findSpace(work, spaceId), dealerId, arrivalMs, 'assigned', input);
  if (vehicle) await linkVehicle(work, await findAssignment(work, id), vehicle);
  return findDetail(work, id);
}
