import { feeAt, type Assignment, type assignmentsQuery, type List, type Stay } from '@lotkeeper/core';
import type * as z from 'zod';
import { selectAssignments, type AssignmentRow } from '../../db/assignment-rows';
import { isAnyOf } from '../../db/many-rows';
import type { PastStay } from '../../db/search-copy';
import type { Snapshot } from '../context';
import { pageOf, readCursor, toCursor } from '../paging';
import { runningAssignments, within } from '../running';
import { carSearch } from '../search';
import { toAssignment } from './present';
import { firstRanked, ORDERS, type Ranked } from './ranking';

type Query = z.output<typeof assignmentsQuery>;
type Found = AssignmentRow | PastStay;

/** The copy of past stays only says which to read: the rows come through the member's policies. */
async function rowsOf({ db }: Snapshot, found: Found[]): Promise<AssignmentRow[]> {
  const ids = found.filter((stay) => 'text' in stay).map(({ id }) => id);
  const rows = ids.length ? await selectAssignments(db).where(isAnyOf('a.id', ids)).execute() : [];
  const byId = new Map(rows.map((row) => [row.id, row]));
  return found.flatMap((stay) => ('text' in stay ? (byId.get(stay.id) ?? []) : stay));
}

/** Parked cars come before those that have left, and within each an exact label first. Then the list's own order. */
export async function searchAssignments(work: Snapshot, query: Query, typed: string): Promise<List<Assignment>> {
  const { status, phase, limit } = query;
  const [rankedAtMs = work.nowMs, firstGroup = 0, value, seq] = readCursor(query.cursor, 4);
  const after = value === undefined || seq === undefined ? undefined : { value, seq };
  const search = await carSearch(work, typed);
  const inPhase = (stay: Stay) => !phase || feeAt(stay, rankedAtMs).phase === phase;

  const ranked: (Ranked<Found> & { group: number })[] = [];
  function take(stays: readonly Found[], group: number): void {
    const room = limit + 1 - ranked.length;
    if (group < firstGroup || room === 0) return;
    const order = ORDERS[query.sort ?? 'newest'];
    const best = firstRanked(stays.filter(inPhase), order, rankedAtMs, room, group === firstGroup ? after : undefined);
    ranked.push(...best.map((rank) => ({ ...rank, group })));
  }

  if (!status || status === 'active') search.amongParked(await runningAssignments(work, query)).forEach(take);
  if (status !== 'active' && ranked.length <= limit) {
    const { pastStays } = await work.copies.search.asOf(work.db, work.actor);
    const asked = (stays: PastStay[]) => within(stays, query).filter(({ voided }) => voided === (status === 'void'));
    search.among(pastStays).forEach((stays, index, { length }) => take(asked(stays), length + index));
  }

  const { items, nextCursor } = pageOf(
    ranked,
    limit,
    ({ row }) => row,
    (last) => toCursor(rankedAtMs, last.group, last.value, last.seq),
  );
  return { items: (await rowsOf(work, items)).map((row) => toAssignment(row, work.nowMs)), nextCursor };
}
