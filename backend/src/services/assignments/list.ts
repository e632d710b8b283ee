import { feeAt, isStaff, type Assignment, type assignmentsQuery, type List, type Stay } from '@lotkeeper/core';
import { sql } from 'kysely';
import type * as z from 'zod';
import { selectAssignments, type AssignmentRow, type RankedPage } from '../../db/assignment-rows';
import { dealerScope, reading, type Call, type Reader } from '../context';
import { pageOf, readCursor, toCursor } from '../paging';
import { toAssignment } from './present';
import { firstRanked, NO_STEP_MS, ORDERS, type Rank } from './ranking';
import { runningAlone, runningAssignments } from '../running';
import { searchAssignments } from './search';

type Query = z.output<typeof assignmentsQuery>;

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

function endedMatches(work: Reader, query: Query, after: Rank | undefined): Promise<AssignmentRow[]> {
  const sort = query.sort ?? 'newest';
  const { direction } = ORDERS[sort];
  const { column, at } = ENDED_VALUES[sort];
  const dealerId = dealerScope(work, query.dealerId);

  let ended = selectAssignments(work.db).where('a.orgId', '=', work.actor.orgId).where('a.endedAt', 'is not', null);
  if (dealerId) ended = ended.where('a.dealerId', '=', dealerId);
  if (query.lotId) ended = ended.where('a.lotId', '=', query.lotId);
  if (query.spaceId) ended = ended.where('a.spaceId', '=', query.spaceId);
  if (query.phase) ended = ended.where('a.finalPhase', '=', query.phase);
  ended = ended.where('a.voidedAt', query.status === 'void' ? 'is not' : 'is', null);
  if (after) {
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    ended = ended.where(sql<boolean>`(${column}, a.seq) ${beyond} (${at(after.value)}, ${after.seq})`);
  }
  // As a parameter, the limit would have the database plan these joins anew at every call.
  const limit = sql.lit(query.limit + 1);
  return ended.orderBy(column, direction).orderBy('a.seq', direction).limit(limit).execute();
}

async function candidates(call: Call, query: Query, after: Rank | undefined) {
  if (query.status === 'active') return { running: await runningAlone(call, query), ended: [] };
  return reading(call, async (work) => ({
    running: query.status ? [] : await runningAssignments(work, query),
    ended: await endedMatches(work, query, after),
  }));
}

/** The last instant at which every one of these fees is as it is at `atMs`. */
function unchangedUntil(running: readonly Stay[], atMs: number): number {
  let untilMs = Infinity;
  for (const stay of running) {
    const { phase, includedEndsAtMs, graceEndsAtMs, next } = feeAt(stay, atMs);
    const changeMs = phase === 'included' ? includedEndsAtMs : phase === 'grace' ? graceEndsAtMs : next?.afterMs;
    untilMs = Math.min(untilMs, changeMs ?? Infinity);
  }
  return untilMs;
}

async function rankPage(call: Call, query: Query): Promise<RankedPage> {
  const { phase, limit } = query;
  const order = ORDERS[query.sort ?? 'newest'];
  const [firstPageMs, value, seq] = readCursor(query.cursor, 3);
  const after = value === undefined || seq === undefined ? undefined : { value, seq };
  const { running, ended } = await candidates(call, query, after);
  // Later pages are ranked at the instant of the first, so a fee that steps meanwhile is neither skipped nor repeated.
  const rankedAtMs = firstPageMs ?? call.clock.now();
  const rows = (phase ? running.filter((row) => feeAt(row, rankedAtMs).phase === phase) : running).concat(ended);
  const page = pageOf(
    firstRanked(rows, order, rankedAtMs, limit + 1, after),
    limit,
    ({ row }) => row,
    (last) => toCursor(rankedAtMs, last.value, last.seq),
  );
  return { ...page, rankedAtMs, holdsUntilMs: phase || order.byFee ? unchangedUntil(running, rankedAtMs) : Infinity };
}

/** Every staff phone polls the same few first pages, so each is ranked once until a write or the clock changes it. */
function sharedPage(call: Call, query: Query): Promise<RankedPage> {
  const { actor, caches, clock } = call;
  return caches.firstPagesByQuery.get(
    JSON.stringify([actor.orgId, query]),
    actor.revision,
    () => rankPage(call, query),
    ({ rankedAtMs, holdsUntilMs }) => rankedAtMs <= clock.now() && clock.now() <= holdsUntilMs,
  );
}

export async function listAssignments(call: Call, query: Query): Promise<List<Assignment>> {
  const { q, cursor } = query;
  if (q) return reading(call, (work) => searchAssignments(work, query, q));
  const { items, nextCursor } = await (isStaff(call.actor.role) && !cursor ? sharedPage : rankPage)(call, query);
  const nowMs = call.clock.now();
  return { items: items.map((row) => toAssignment(row, nowMs)), nextCursor };
}
