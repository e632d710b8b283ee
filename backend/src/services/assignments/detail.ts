import type { AssignmentDetail } from '@lotkeeper/core';
import { selectAssignments, type AssignmentRow } from '../../db/assignment-rows';
import { reading, type Call, type Reader } from '../context';
import { entriesWhere } from '../ledger/entries';
import { found, stateChanged } from '../refusals';
import { eventsOf } from './events';
import { toAssignment } from './present';

export async function findAssignment({ db }: Reader, id: string): Promise<AssignmentRow> {
  return found(await selectAssignments(db).where('a.id', '=', id).executeTakeFirst(), 'The assignment');
}

export async function findRunning(work: Reader, id: string): Promise<AssignmentRow> {
  const assignment = await findAssignment(work, id);
  if (assignment.endedAtMs !== null) throw stateChanged();
  return assignment;
}

export async function detailOf(work: Reader, row: AssignmentRow, atMs = work.nowMs): Promise<AssignmentDetail> {
  return {
    ...toAssignment(row, atMs),
    events: await eventsOf(work, row.id),
    entries: await entriesWhere(work, 'assignmentId', row.id),
  };
}

export async function findDetail(work: Reader, id: string, atMs?: number): Promise<AssignmentDetail> {
  return detailOf(work, await findAssignment(work, id), atMs);
}

export function showAssignment(call: Call, id: string, at?: string): Promise<AssignmentDetail> {
  return reading(call, (work) => findDetail(work, id, at === undefined ? undefined : Date.parse(at)));
}
