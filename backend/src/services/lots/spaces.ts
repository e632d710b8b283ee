import type { SpaceState } from '@lotkeeper/core';
import { byId } from '../../db/by-id';
import type { Reader, Transaction } from '../context';
import { found, stateChanged } from '../refusals';

export const SPACE_COLUMNS = ['id', 'label', 'row', 'col', 'hasCharger', 'state'] as const;

const spaceWithId = byId((db, id) =>
  db
    .selectFrom('spaces')
    .select([...SPACE_COLUMNS, 'lotId', 'archived'])
    .where('id', '=', id),
);

export async function findSpace({ db }: Reader, id: string) {
  return found((await spaceWithId(db, id))[0], 'The space');
}
export type SpaceRow = Awaited<ReturnType<typeof findSpace>>;

export const isFree = (space: SpaceRow) => space.state === 'available' && !space.archived;

export const spaceChanged = ({ label, state, archived }: SpaceRow) =>
  stateChanged(`${label} is now ${archived ? 'removed' : state}`);

export async function setSpaceState({ db }: Transaction, id: string, state: SpaceState): Promise<void> {
  await db.updateTable('spaces').set({ state }).where('id', '=', id).execute();
}
