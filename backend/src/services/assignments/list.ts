import { feeAt, type Assignment, type assignmentsQuery, type List } from '@lotkeeper/core';
import { sql } from 'kysely';
import type * as z from 'zod';
import { selectAssignments, type AssignmentRow } from '../../db/assignment-rows';
import { dealerScope, reading, type Call, type Work } from '../context';
import { pageOf, readCursor, toCursor } from '../paging';
import { toAssignment } from './present';
import { firstRanked, NO_STEP_MS, ORDERS, type Rank } from './ranking';
import { runningAssignments } from './running';

type Query = z.output<typeof assignmentsQuery>;

// A search reads one text an assignment, a line a field. Make and model share theirs, so "honda acc" is found.
const SEARCHED_SQL = sql`concat(s.label, chr(10), d.display_name, chr(10), v.make, ' ', v.model, chr(10), v.vin)`;
const searchedTexts = new WeakMap<AssignmentRow, string>();

function searchedText(row: AssignmentRow): string {
  let text = searchedTexts.get(row);
  if (text === undefined) {
    text = [row.spaceLabel, row.dealerName, [row.make, row.model].join(' '), row.vin].join('\n').toLowerCase();
    searchedTexts.set(row, text);
  }
  return text;
}

async function runningMatches(work: Work, query: Query, atMs: number): Promise<readonly AssignmentRow[]> {
  const sought = query.q?.toLowerCase();
  let rows = await runningAssignments(work, query);
  if (query.phase) rows = rows.filter((row) => feeAt(row, atMs).phase === query.phase);
  if (sought) rows = rows.filter((row) => searchedText(row).includes(sought));
  return rows;
}

/** An ended assignment's sort value no longer moves, so it is a column, and the database can page by it. */
const byArrival = (offsetMs: number) => ({
  column: sql.ref('a.startedAt'),
  // A made-up cursor must still be a time that the database can hold.
  at: (ms: number) => sql`timestamptz 'epoch' + ${`${Math.max(-NO_STEP_MS, ms - offsetMs)} milliseconds`}::interval`,
});
const ENDED_VALUES = {
  newest: byArrival(0),
  longest: byArrival(0),
  next: byArrival(NO_STEP_MS),
  fee: { column: sql.ref('a.chargedCents'), at: (cents: number) => sql`${cents}::bigint` },
};

/** The database's own `lower` knows only ASCII in some locales, so it is told the capitals of what is sought. */
function containsSql(q: string) {
  const sought = q.toLowerCase();
  const letters = [...sought].filter((letter) => letter.toUpperCase().toLowerCase() === letter).join('');
  return sql<boolean>`strpos(translate(${SEARCHED_SQL}, ${letters.toUpperCase()}, ${letters}), ${sought}) > 0`;
}

function endedMatches(work: Work, query: Query, after: Rank | undefined): Promise<AssignmentRow[]> {
  const sort = query.sort ?? 'newest';
  const { direction } = ORDERS[sort];
  const { column, at } = ENDED_VALUES[sort];
  const dealerId = dealerScope(work, query.dealerId);

  let ended = selectAssignments(work.db).where('a.orgId', '=', work.actor.orgId).where('a.endedAt', 'is not', null);
  if (dealerId) ended = ended.where('a.dealerId', '=', dealerId);
  if (query.lotId) ended = ended.where('a.lotId', '=', query.lotId);
  if (query.spaceId) ended = ended.where('a.spaceId', '=', query.spaceId);
  if (query.phase) ended = ended.where('a.finalPhase', '=', query.phase);
  if (query.q) ended = ended.where(containsSql(query.q));
  if (after) {
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    ended = ended.where(sql<boolean>`(${column}, a.seq) ${beyond} (${at(after.value)}, ${after.seq})`);
  }
  return ended
    .orderBy(column, direction)
    .orderBy('a.seq', direction)
    .limit(query.limit + 1)
    .execute();
}

export function listAssignments(call: Call, query: Query): Promise<List<Assignment>> {
  return reading(call, async (work) => {
    // Later pages are ranked at the instant of the first, so a fee that steps meanwhile is neither skipped nor repeated.
    const [rankedAtMs = work.nowMs, value, seq] = readCursor(query.cursor, 3);
    const after = value === undefined || seq === undefined ? undefined : { value, seq };
    const running = query.status === 'ended' ? [] : await runningMatches(work, query, rankedAtMs);
    const ended = query.status === 'active' ? [] : await endedMatches(work, query, after);
    const rows = ended.length > 0 ? running.concat(ended) : running;
    return pageOf(
      firstRanked(rows, ORDERS[query.sort ?? 'newest'], rankedAtMs, query.limit + 1, after),
      query.limit,
      ({ row }) => toAssignment(row, work.nowMs),
      (last) => toCursor(rankedAtMs, last.value, last.seq),
    );
  });
}
