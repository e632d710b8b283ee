import { CompiledQuery } from 'kysely';
import type { Context } from '../context';

export async function checkDatabase({ db }: Context): Promise<void> {
  await db.executeQuery(CompiledQuery.raw('select 1'));
}
