import type { SpaceState } from '@lotkeeper/core';
import type { Work } from './context';
import { found } from './refusals';

export const SPACE_COLUMNS = ['id', 'label', 'row', 'col', 'hasCharger', 'state'] as const;

export async function findSpace({ db }: Work, id: string) {
  const space = db
    .selectFrom('spaces')
    .select([...SPACE_COLUMNS, 'lotId', 'archived'])
    .where('id', '=', id);
  return found(await space.executeTakeFirst(), 'The space');
}
export type SpaceRow = Awaited<ReturnType<typeof findSpace>>;

export const isFree = (space: SpaceRow) => space.state === 'available' && !space.archived;

export async function setSpaceState({ db }: Work, id: string, state: SpaceState): Promise<void> {
  await db.updateTable('spaces').set({ state }).where('id', '=', id).execute();
}
