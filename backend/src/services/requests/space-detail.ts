import type { SpaceDetail } from '@lotkeeper/core';
import { sql } from 'kysely';
import { selectAssignments } from '../../db/assignment-rows';
import { byId } from '../../db/by-id';
import { detailOf } from '../assignments/detail';
import { reading, type Call, type Reader } from '../context';
import { findLot, toLot } from '../lots/lots';
import { notFound } from '../refusals';
import { pendingRequestFor } from './requests';
import { findSpace } from '../lots/spaces';

const MOVES_SHOWN = 20;

const runningInSpace = byId((db, id) =>
  selectAssignments(db).where('a.spaceId', '=', id).where('a.endedAt', 'is', null),
);

const movesOutOfSpace = byId((db, id) =>
  db
    .selectFrom('assignmentEvents as e')
    .innerJoin('dealers as d', 'd.id', 'e.dealerId')
    .select(['e.assignmentId', 'd.name as dealerName', 'e.createdAt', 'e.toValue'])
    .where('e.leftSpaceId', '=', id)
    .where('e.kind', '=', 'moved')
    .orderBy('e.seq', 'desc')
    .limit(sql.lit(MOVES_SHOWN))
    .$narrowType<{ toValue: string }>(),
);

async function runningIn(work: Reader, spaceId: string) {
  const [row] = await runningInSpace(work.db, spaceId);
  return row ? detailOf(work, row) : null;
}

async function movesOutOf({ db }: Reader, spaceId: string): Promise<SpaceDetail['moves']> {
  const moves = await movesOutOfSpace(db, spaceId);
  return moves.map(({ createdAt, toValue, ...move }) => ({ ...move, at: createdAt.toISOString(), to: toValue }));
}

/** Policies hide another dealer's assignment, request and moves, so a Dealer gets the bare space. */
export function showSpace(call: Call, id: string): Promise<SpaceDetail> {
  return reading(call, async (work) => {
    const { lotId, archived, ...space } = await findSpace(work, id);
    if (archived) throw notFound('The space');
    const assigned = space.state === 'occupied' || space.state === 'recharging';
    return {
      space,
      lot: toLot(await findLot(work, lotId)),
      assignment: assigned ? await runningIn(work, id) : null,
      request: space.state === 'requested' ? await pendingRequestFor(work, id) : null,
      moves: await movesOutOf(work, id),
    };
  });
}
