import { CompiledQuery } from 'kysely';
import { requireRoom } from '../../db/engine/room';
import type { Context } from '../context';

export async function checkDatabase({ db, pool, settings }: Context): Promise<void> {
  await requireRoom(pool, settings);
  await db.executeQuery(CompiledQuery.raw('select 1'));
}
