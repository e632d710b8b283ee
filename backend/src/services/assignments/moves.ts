import { toInstant, type SpaceDetail } from '@lotkeeper/core';
import { sql, type InferResult } from 'kysely';
import { epochMs } from '../../db/assignment-rows';
import { byId } from '../../db/by-id';
import type { ReadingDb } from '../../db/database';
import { isAnyOf } from '../../db/many-rows';
import type { Reader } from '../context';

const MOVES_SHOWN = 20;

/** The moves that count. A corrected space says that the car was there all along, which cancels the moves before it. */
export const selectMoves = (db: ReadingDb) =>
  db
    .selectFrom('assignmentEvents as e')
    .where('e.kind', '=', sql.lit('moved'))
    .where(
      sql<boolean>`not exists (select from assignment_events later
        where later.assignment_id = e.assignment_id and later.seq > e.seq and later.kind = 'space_corrected')`,
    );

const selectWholeMoves = (db: ReadingDb) =>
  selectMoves(db)
    .select(['e.assignmentId', 'e.leftSpaceId', 'e.fromValue as from', 'e.toValue as to'])
    .select(epochMs<number>('e.leftAt').as('atMs'))
    .$narrowType<{ leftSpaceId: string; from: string; to: string }>();

export type MoveRow = InferResult<ReturnType<typeof selectWholeMoves>>[number];

/** Gives a way to look up each assignment's moves, in the order of writing. */
export async function movesOf({ db }: Reader, assignmentIds: readonly string[]): Promise<(id: string) => MoveRow[]> {
  const moves = new Map(assignmentIds.map((id) => [id, [] as MoveRow[]]));
  const theirs = selectWholeMoves(db).where(isAnyOf('e.assignmentId', assignmentIds)).orderBy('e.seq');
  for (const move of moves.size > 0 ? await theirs.execute() : []) moves.get(move.assignmentId)?.push(move);
  return (id) => moves.get(id) ?? [];
}

const movesOutOfSpace = byId((db, id) =>
  selectWholeMoves(db)
    .innerJoin('assignments as a', 'a.id', 'e.assignmentId')
    .innerJoin('dealers as d', 'd.id', 'e.dealerId')
    .select('d.name as dealerName')
    .where('e.leftSpaceId', '=', id)
    .where('a.voidedAt', 'is', null)
    .orderBy('e.seq', 'desc')
    .limit(sql.lit(MOVES_SHOWN)),
);

export async function movesOutOf({ db }: Reader, spaceId: string): Promise<SpaceDetail['moves']> {
  const moves = await movesOutOfSpace(db, spaceId);
  return moves.map(({ assignmentId, dealerName, atMs, to }) => ({ assignmentId, dealerName, at: toInstant(atMs), to }));
}
