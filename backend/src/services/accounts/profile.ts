import type { Me, profileInput } from '@lotkeeper/core';
import type * as z from 'zod';
import type { WritingDb } from '../../db/database';
import { callAs, reading, type Context, type Reader, type Transaction } from '../context';
import type { Caller } from './callers';
import { findMember } from './members';

const NOBODY_YET: Me = { member: null, organisation: null };

export function organisationOf({ db, actor }: Reader) {
  return db
    .selectFrom('organisations')
    .select(['id', 'name', 'currency'])
    .where('id', '=', actor.orgId)
    .executeTakeFirstOrThrow();
}

const meIn = async (work: Reader): Promise<Me> => ({
  member: await findMember(work, work.actor.id),
  organisation: await organisationOf(work),
});

export async function showProfile(context: Context, { actor }: Caller): Promise<Me> {
  return actor ? reading(callAs(context, actor), meIn) : NOBODY_YET;
}

type ProfileChange = z.output<typeof profileInput>;

export async function changeSignUpName(owner: WritingDb, accountId: string, { displayName }: ProfileChange) {
  if (displayName) {
    await owner.updateTable('accounts').set({ signUpName: displayName }).where('id', '=', accountId).execute();
  }
  return NOBODY_YET;
}

export async function changeProfile(work: Transaction, { displayName, pushToken }: ProfileChange): Promise<Me> {
  if (displayName !== undefined || pushToken !== undefined) {
    await work.db.updateTable('members').set({ displayName, pushToken }).where('id', '=', work.actor.id).execute();
  }
  return meIn(work);
}
