import type { AssignmentDetail } from '@lotkeeper/core';
import type { Transaction } from '../context';
import { findSpace, setSpaceState } from '../lots/spaces';
import { ruleRefuses } from '../refusals';
import { findDetail, findRunning } from './detail';
import { recordEvent } from './events';
import { findSpaceIn, requireFree } from './space-rules';

export async function moveAssignment(work: Transaction, id: string, spaceId: string): Promise<AssignmentDetail> {
  const assignment = await findRunning(work, id);
  const target = await findSpaceIn(work, assignment.lotId, spaceId);
  await requireFree(work, target);
  await work.db.updateTable('assignments').set({ spaceId }).where('id', '=', id).execute();
  await setSpaceState(work, assignment.spaceId, 'available');
  await setSpaceState(work, spaceId, 'occupied');
  await recordEvent(work, assignment, {
    kind: 'moved',
    from: assignment.spaceLabel,
    to: target.label,
    move: { leftSpaceId: assignment.spaceId, atMs: work.nowMs },
  });
  return findDetail(work, id);
}

export async function setRecharging(work: Transaction, id: string, recharging: boolean): Promise<AssignmentDetail> {
  const space = await findSpace(work, (await findRunning(work, id)).spaceId);
  if (recharging && !space.hasCharger) {
    throw ruleRefuses('no_charger', `${space.label} has no charger. Move the car to a space that has one`);
  }
  await setSpaceState(work, space.id, recharging ? 'recharging' : 'occupied');
  return findDetail(work, id);
}
