import type { Me, profileInput } from '@lotkeeper/core';
import type * as z from 'zod';
import type { WritingDb } from '../../db/database';
import { callAs, reading, type Context, type Reader, type Transaction } from '../context';
import { requireExpected } from '../expected';
import { organisationOf } from '../organisation';
import type { Caller } from './callers';
import { findMember } from './members';

const NOBODY_YET: Me = { member: null, organisation: null };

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

export async function changeProfile(work: Transaction, { expected, ...change }: ProfileChange): Promise<Me> {
  const { db, actor } = work;
  if (expected) requireExpected(expected, await findMember(work, actor.id));
  if (Object.keys(change).length > 0) await db.updateTable('members').set(change).where('id', '=', actor.id).execute();
  return meIn(work);
}
