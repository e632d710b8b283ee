import { feeAt, type AssignmentDetail } from '@lotkeeper/core';
import { selectAssignments, type AssignmentRow } from '../../db/assignment-rows';
import { byId } from '../../db/by-id';
import { isAnyOf } from '../../db/many-rows';
import { momentInWords } from '../calendar';
import { reading, type Call, type Reader } from '../context';
import { entriesOfStay } from '../ledger/entries';
import { noticesOf } from '../mail/notices';
import { found, stateChanged } from '../refusals';
import { eventsOf } from './events';
import { toAssignment } from './present';

const assignmentWithId = byId((db, id) => selectAssignments(db).where('a.id', '=', id));

export async function findAssignment({ db }: Reader, id: string): Promise<AssignmentRow> {
  return found((await assignmentWithId(db, id))[0], 'The assignment');
}

/** In the order of `ids`. */
export async function findAssignments({ db }: Reader, ids: readonly string[]): Promise<AssignmentRow[]> {
  const rows = await selectAssignments(db).where(isAnyOf('a.id', ids)).execute();
  const withId = new Map(rows.map((row) => [row.id, row]));
  return ids.map((id) => found(withId.get(id), 'The assignment'));
}

export function requireNotVoid({ voidedAtMs, spaceLabel }: AssignmentRow): void {
  if (voidedAtMs !== null) throw stateChanged(`This stay in ${spaceLabel} is now void`);
}

export async function findRunning(work: Reader, id: string): Promise<AssignmentRow> {
  const assignment = await findAssignment(work, id);
  const { endedAtMs, spaceLabel } = assignment;
  requireNotVoid(assignment);
  if (endedAtMs === null) return assignment;
  throw stateChanged(`This car left ${spaceLabel} on ${momentInWords(endedAtMs, work.actor.timeZone)}`);
}

/** Policies hide it from the dealer that it was taken from. */
async function replacementOf({ db }: Reader, { id, originalId, seq }: AssignmentRow): Promise<string | null> {
  const next = await db
    .selectFrom('assignments')
    .select('id')
    .where('originalId', '=', originalId ?? id)
    .where('seq', '>', seq)
    .orderBy('seq')
    .executeTakeFirst();
  return next?.id ?? null;
}

export async function detailOf(work: Reader, row: AssignmentRow, atMs?: number): Promise<AssignmentDetail> {
  return {
    ...toAssignment(row, work.nowMs, atMs === undefined ? undefined : feeAt(row, atMs)),
    events: await eventsOf(work, row.id),
    entries: await entriesOfStay(work, row.id),
    notices: await noticesOf(work, row.id),
    replacedById: row.voidedAtMs === null ? null : await replacementOf(work, row),
  };
}

export async function findDetail(work: Reader, id: string, atMs?: number): Promise<AssignmentDetail> {
  return detailOf(work, await findAssignment(work, id), atMs);
}

export function showAssignment(call: Call, id: string, at?: string): Promise<AssignmentDetail> {
  return reading(call, (work) => findDetail(work, id, at === undefined ? undefined : Date.parse(at)));
}
