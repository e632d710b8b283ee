import type { SpaceDetail } from '@lotkeeper/core';
import { selectAssignments } from '../../db/assignment-rows';
import { byId } from '../../db/by-id';
import { detailOf } from '../assignments/detail';
import { movesOutOf } from '../assignments/moves';
import { reading, type Call, type Reader } from '../context';
import { findLot, toLot } from '../lots/lots';
import { pendingRequestFor } from './requests';
import { findSpace } from '../lots/spaces';

const runningInSpace = byId((db, id) =>
  selectAssignments(db).where('a.spaceId', '=', id).where('a.endedAt', 'is', null),
);

async function runningIn(work: Reader, spaceId: string) {
  const [row] = await runningInSpace(work.db, spaceId);
  return row ? detailOf(work, row) : null;
}

/** Policies hide another dealer's assignment, request and moves, so a Dealer gets the bare space. */
export function showSpace(call: Call, id: string): Promise<SpaceDetail> {
  return reading(call, async (work) => {
    const { lotId, archived, ...space } = await findSpace(work, id);
    const assigned = space.state === 'occupied' || space.state === 'recharging';
    return {
      space,
      removed: archived,
      lot: toLot(await findLot(work, lotId)),
      assignment: assigned ? await runningIn(work, id) : null,
      request: space.state === 'requested' ? await pendingRequestFor(work, id) : null,
      moves: await movesOutOf(work, id),
    };
  });
}
