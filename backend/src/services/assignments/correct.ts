import {
  standingFee,
  type Corrected,
  type CorrectedMany,
  type Correction,
  type correctionsInput,
} from '@lotkeeper/core';
import type * as z from 'zod';
import type { AssignmentRow } from '../../db/assignment-rows';
import type { Reader, Transaction } from '../context';
import { requireExpected } from '../expected';
import { forbidden } from '../refusals';
import { redateSale } from './cars';
import { correcting, correctingOne, type Circumstances } from './correcting';
import { findAssignment, findAssignments, requireNotVoid } from './detail';
import { requireFee } from './end';
import { recordEvents } from './events';
import { movesOf } from './moves';
import { planCorrection, type Plan } from './plan';
import { toAssignment } from './present';
import { idsOf, setSpacesOf, updateStays } from './store';
import { replaceStays, underDealer, WRONG_DEALER } from './wrong-dealer';

async function planAll(work: Reader, stays: AssignmentRow[], correction: Correction): Promise<Plan[]> {
  const moves = await movesOf(work, idsOf(stays));
  const rehome = correction.dealerId ? await underDealer(work, stays, correction.dealerId) : undefined;
  const plans = [];
  for (const before of stays) {
    requireNotVoid(before);
    const stay = { before, base: rehome?.(before) ?? before, moves: moves(before.id) };
    const plan = await planCorrection(work, stay, correction);
    requireFee(standingFee(plan.after, work.nowMs), correction.expectedFee);
    plans.push(plan);
  }
  return plans;
}

async function amendStays(work: Transaction, plans: Plan[], reason: string | undefined): Promise<void> {
  const amended = plans.map(({ after }) => after);
  const events = plans.flatMap(({ after, happenings }) => happenings.map((what) => ({ on: after, ...what, reason })));
  await updateStays(work, amended);
  await recordEvents(work, events);
  for (const { before, after } of plans) {
    if (after.endedAtMs !== null && after.endedAtMs !== before.endedAtMs)
      await redateSale(work, before, after.endedAtMs);
  }
}

/** The one path, for one stay or a thousand. What is already right is left alone, so a repeat changes nothing. */
async function applyCorrection(work: Transaction, stays: AssignmentRow[], correction: Correction) {
  const plans = await planAll(work, stays, correction);
  for (const { before, after } of plans.filter((plan) => plan.after.spaceId !== plan.before.spaceId)) {
    await setSpacesOf(work, [before], 'available');
    await setSpacesOf(work, [after], 'occupied');
  }
  const changesHands = ({ before, after }: Plan) => after.dealerId !== before.dealerId;
  const amended = plans.filter((plan) => !changesHands(plan) && plan.happenings.length > 0);
  await amendStays(work, amended, correction.reason);
  return replaceStays(work, plans.filter(changesHands), correction.reason);
}

function circumstancesOf(stays: AssignmentRow[], { reason, dealerId, adjustOldBill }: Correction): Circumstances {
  const wrongDealer = dealerId && stays.some((stay) => stay.dealerId !== dealerId);
  return { reason: wrongDealer ? WRONG_DEALER : reason, dealerId, adjustOldBill };
}

export async function correctAssignment(work: Transaction, id: string, correction: Correction): Promise<Corrected> {
  if (correction.terms && work.actor.role !== 'admin') throw forbidden('forbidden', 'Only an Admin can change terms');
  const stay = await findAssignment(work, id);
  requireNotVoid(stay);
  requireExpected(correction.expected, toAssignment(stay, work.nowMs));
  return correctingOne(work, stay, circumstancesOf([stay], correction), () =>
    applyCorrection(work, [stay], correction),
  );
}

export async function correctAssignments(
  work: Transaction,
  { ids, ...correction }: z.output<typeof correctionsInput>,
): Promise<CorrectedMany> {
  const before = await findAssignments(work, [...new Set(ids)]);
  const change = () => applyCorrection(work, before, correction);
  const { stays, effect } = await correcting(work, before, circumstancesOf(before, correction), change);
  return { items: stays.map((stay) => toAssignment(stay, work.nowMs)), effect };
}
