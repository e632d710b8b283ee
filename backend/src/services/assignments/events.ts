import type { AssignmentEvent, EventKind, Move } from '@lotkeeper/core';
import { sql } from 'kysely';
import { byId } from '../../db/by-id';
import { insertRows, isAnyOf } from '../../db/many-rows';
import { authorship, type Reader, type Transaction } from '../context';

export interface Happening {
  kind: EventKind;
  from?: string | null;
  to?: string | null;
  reason?: string;
  move?: Move;
}

export interface NewEvent extends Happening {
  on: { id: string; dealerId: string };
}

export function recordEvents(work: Transaction, events: readonly NewEvent[]): Promise<void> {
  const author = authorship(work);
  const rows = events.map(({ on, kind, from, to, reason, move }) => ({
    ...author,
    assignmentId: on.id,
    dealerId: on.dealerId,
    kind,
    fromValue: from,
    toValue: to,
    reason,
    leftSpaceId: move?.leftSpaceId,
    leftAt: move && new Date(move.atMs),
  }));
  return insertRows(work.db, 'assignmentEvents', rows);
}

export const recordEvent = (work: Transaction, on: NewEvent['on'], happening: Happening) =>
  recordEvents(work, [{ on, ...happening }]);

const eventsOfAssignment = byId((db, id) =>
  db
    .selectFrom('assignmentEvents')
    .select(['kind', 'createdByName as by', 'fromValue as from', 'toValue as to', 'reason'])
    // A correction can write a move later than it happened.
    .select(sql<Date>`case kind when 'moved' then left_at else created_at end`.as('at'))
    .where('assignmentId', '=', id)
    .orderBy('seq'),
);

export async function eventsOf({ db }: Reader, assignmentId: string): Promise<AssignmentEvent[]> {
  const events = await eventsOfAssignment(db, assignmentId);
  return events.map((event) => ({ ...event, at: event.at.toISOString() }));
}

/** For each of the assignments, its latest event of one of the kinds. */
export function latestEvents({ db }: Reader, assignmentIds: readonly string[], kinds: readonly EventKind[]) {
  return db
    .selectFrom('assignmentEvents')
    .distinctOn('assignmentId')
    .select(['assignmentId', 'kind', 'reason'])
    .where(isAnyOf('assignmentId', assignmentIds))
    .where('kind', 'in', kinds)
    .orderBy('assignmentId')
    .orderBy('seq', 'desc');
}

const CAN_CHANGE_A_FEE = [
  'assigned',
  'released',
  'reopened',
  'voided',
  'arrival_corrected',
  'departure_corrected',
  'terms_corrected',
  'billed_through_corrected',
] as const;

/** Why each fee was last corrected, in words that its dealer may read. */
export async function correctionReasons(work: Reader, assignmentIds: readonly string[]): Promise<Map<string, string>> {
  const events = await latestEvents(work, assignmentIds, CAN_CHANGE_A_FEE)
    .where('reason', 'is not', null)
    .$narrowType<{ reason: string }>()
    .execute();
  return new Map(events.map(({ assignmentId, reason }) => [assignmentId, reason]));
}
