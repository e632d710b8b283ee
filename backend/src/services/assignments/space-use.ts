import { overlaps, usesOf, type freeSpacesQuery, type Space, type SpaceUse } from '@lotkeeper/core';
import type * as z from 'zod';
import { epochMs } from '../../db/assignment-rows';
import { isAnyOf } from '../../db/many-rows';
import { reading, type Call, type Reader } from '../context';
import { SPACE_COLUMNS } from '../lots/spaces';
import { findAssignment } from './detail';
import { movesOf, selectMoves } from './moves';
import { idsOf } from './store';

/** When the spaces were in use after an instant, moves counted. For staff, who see every dealer's stays. */
export async function spaceUses(work: Reader, spaceIds: readonly string[], sinceMs: number): Promise<SpaceUse[]> {
  const since = new Date(sinceMs);
  const columns = [
    'a.id',
    'a.spaceId',
    epochMs<number>('a.startedAt').as('startedAtMs'),
    epochMs<number | null>('a.endedAt').as('endedAtMs'),
  ] as const;
  const movedOut = selectMoves(work.db)
    .innerJoin('assignments as a', 'a.id', 'e.assignmentId')
    .select(columns)
    .where(isAnyOf('e.leftSpaceId', spaceIds))
    .where('e.leftAt', '>', since);
  const stays = await work.db
    .selectFrom('assignments as a')
    .select(columns)
    .where(isAnyOf('a.spaceId', spaceIds))
    .where(({ eb, or }) => or([eb('a.endedAt', 'is', null), eb('a.endedAt', '>', since)]))
    .union(movedOut)
    .execute();

  const moves = await movesOf(work, idsOf(stays));
  const asked = new Set(spaceIds);
  // A car that has left holds nothing beyond now, though a clock that ran ahead may have written so.
  const untilNowAtMost = (use: SpaceUse) =>
    use.untilMs === Infinity ? use : { ...use, untilMs: Math.min(use.untilMs, work.nowMs) };
  return stays
    .flatMap((stay) => usesOf(stay, moves(stay.id)).map(untilNowAtMost))
    .filter((use) => asked.has(use.spaceId) && overlaps(use, { fromMs: sinceMs, untilMs: Infinity }));
}

/** The spaces of its lot that a car can have stood in: throughout its stay, or ever since its departure. */
export function listFreeSpaces(call: Call, id: string, { since }: z.output<typeof freeSpacesQuery>) {
  return reading(call, async (work): Promise<{ items: Space[] }> => {
    const { lotId, startedAtMs, endedAtMs } = await findAssignment(work, id);
    const span =
      since === 'arrival'
        ? { fromMs: startedAtMs, untilMs: endedAtMs ?? Infinity }
        : { fromMs: Math.min(endedAtMs ?? Infinity, work.nowMs), untilMs: Infinity };
    const spaces = await work.db
      .selectFrom('spaces')
      .select(SPACE_COLUMNS)
      .where((where) => where.and({ lotId, archived: false }))
      .orderBy('row')
      .orderBy('col')
      .execute();
    const uses = await spaceUses(work, idsOf(spaces), span.fromMs);
    const used = new Set(
      uses.filter((use) => use.assignmentId !== id && overlaps(use, span)).map((use) => use.spaceId),
    );
    const promised = ({ state }: Space) => state === 'requested' && span.untilMs === Infinity;
    return { items: spaces.filter((space) => !used.has(space.id) && !promised(space)) };
  });
}
