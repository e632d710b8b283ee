import type { AssignmentEvent, EventKind } from '@lotkeeper/core';
import { byId } from '../../db/by-id';
import { authorship, type Reader, type Transaction } from '../context';

interface Happening {
  kind: EventKind;
  from?: string | null;
  to: string;
  reason?: string;
  /** Where the event frees a space. */
  left?: { spaceId: string; atMs: number };
}

export async function recordEvent(
  work: Transaction,
  { id, dealerId }: { id: string; dealerId: string },
  { kind, from, to, reason, left }: Happening,
): Promise<void> {
  await work.db
    .insertInto('assignmentEvents')
    .values({
      ...authorship(work),
      assignmentId: id,
      dealerId,
      kind,
      fromValue: from ?? null,
      toValue: to,
      reason: reason ?? null,
      leftSpaceId: left?.spaceId ?? null,
      leftAt: left ? new Date(left.atMs) : null,
    })
    .execute();
}

const eventsOfAssignment = byId((db, id) =>
  db
    .selectFrom('assignmentEvents')
    .select(['kind', 'createdAt', 'createdByName as by', 'fromValue as from', 'toValue as to', 'reason'])
    .where('assignmentId', '=', id)
    .orderBy('seq'),
);

export async function eventsOf({ db }: Reader, assignmentId: string): Promise<AssignmentEvent[]> {
  const events = await eventsOfAssignment(db, assignmentId);
  return events.map(({ createdAt, ...event }) => ({ ...event, at: createdAt.toISOString() }));
}

/** When the car of any other dealer last left a space, by departure or by a move. */
export async function lastLeftByOthers({ db }: Reader, spaceId: string, dealerId: string): Promise<Date | null> {
  const { leftAt } = await db
    .selectFrom('assignmentEvents')
    .select(({ fn }) => fn.max('leftAt').as('leftAt'))
    .where('leftSpaceId', '=', spaceId)
    .where('dealerId', '<>', dealerId)
    .executeTakeFirstOrThrow();
  return leftAt;
}
