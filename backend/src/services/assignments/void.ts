import type { Corrected } from '@lotkeeper/core';
import type { AssignmentRow } from '../../db/assignment-rows';
import type { Transaction } from '../context';
import { takeVehiclesOffLot } from './cars';
import { correcting, correctingOne, type Circumstances } from './correcting';
import { findAssignment, findAssignments, requireNotVoid } from './detail';
import { recordEvents } from './events';
import { instantOrNull, setSpacesOf, updateStays } from './store';

/** A void stay ends as it starts, so at every instant it has no fee and holds no space. */
export async function strikeOut(work: Transaction, stays: readonly AssignmentRow[], reason?: string): Promise<void> {
  await takeVehiclesOffLot(work, stays);
  await updateStays(
    work,
    stays.map((stay) => ({ ...stay, endedAtMs: stay.startedAtMs, voidedAtMs: work.nowMs })),
  );
  await recordEvents(
    work,
    stays.map((on) => ({ on, kind: 'voided', from: instantOrNull(on.endedAtMs), reason })),
  );
}

async function strikeOutAndFree(work: Transaction, stays: AssignmentRow[], { reason }: Circumstances): Promise<void> {
  stays.forEach(requireNotVoid);
  await strikeOut(work, stays, reason);
  await setSpacesOf(work, stays, 'available');
}

export async function voidAssignment(work: Transaction, id: string, why: Circumstances): Promise<Corrected> {
  const stay = await findAssignment(work, id);
  return correctingOne(work, stay, why, () => strikeOutAndFree(work, [stay], why));
}

export async function voidAssignments(work: Transaction, ids: readonly string[], why: Circumstances): Promise<void> {
  if (ids.length === 0) return;
  const stays = await findAssignments(work, ids);
  await correcting(work, stays, why, () => strikeOutAndFree(work, stays, why));
}
