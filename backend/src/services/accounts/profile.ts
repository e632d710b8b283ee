import type { Me, profileInput } from '@lotkeeper/core';
import type * as z from 'zod';
import { reading, writing, type Context, type Work } from '../context';
import type { Caller } from './callers';
import { findMember } from './members';

const NOBODY_YET: Me = { member: null, organisation: null };

export function organisationOf({ db, actor }: Work) {
  return db
    .selectFrom('organisations')
    .select(['id', 'name', 'currency'])
    .where('id', '=', actor.orgId)
    .executeTakeFirstOrThrow();
}

const meIn = async (work: Work): Promise<Me> => ({
  member: await findMember(work, work.actor.id),
  organisation: await organisationOf(work),
});

export async function showProfile(context: Context, { actor }: Caller): Promise<Me> {
  return actor ? reading({ ...context, actor }, meIn) : NOBODY_YET;
}

export async function changeProfile(
  context: Context,
  { actor, accountId }: Caller,
  { displayName, pushToken }: z.output<typeof profileInput>,
): Promise<Me> {
  if (!actor) {
    if (displayName) {
      await context.db.updateTable('accounts').set({ signUpName: displayName }).where('id', '=', accountId).execute();
    }
    return NOBODY_YET;
  }
  return writing({ ...context, actor }, async (work) => {
    if (displayName !== undefined || pushToken !== undefined) {
      await work.db.updateTable('members').set({ displayName, pushToken }).where('id', '=', actor.id).execute();
    }
    return meIn(work);
  });
}
