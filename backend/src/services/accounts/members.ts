import type { List, Member } from '@lotkeeper/core';
import type { InferResult } from 'kysely';
import { reading, type Call, type Reader } from '../context';
import { pageByName, type PageQuery } from '../paging';
import { found } from '../refusals';

export const selectMembers = ({ db, actor }: Reader) =>
  db
    .selectFrom('members')
    .select(['id', 'accountId', 'email', 'displayName', 'role', 'active', 'accepted'])
    .select(['dealerId', 'mailOn', 'inviteExpiresAt'])
    .where('orgId', '=', actor.orgId);

export type MemberRow = InferResult<ReturnType<typeof selectMembers>>[number];

export const toMember = ({ accountId: _accountId, inviteExpiresAt, ...member }: MemberRow): Member => ({
  ...member,
  inviteExpiresAt: inviteExpiresAt?.toISOString() ?? null,
});

export async function findMemberRow(work: Reader, id: string): Promise<MemberRow> {
  return found(await selectMembers(work).where('id', '=', id).executeTakeFirst(), 'The member');
}

export const findMember = async (work: Reader, id: string) => toMember(await findMemberRow(work, id));

export async function listMembers(call: Call, query: PageQuery): Promise<List<Member>> {
  const rows = await reading(call, (work) => selectMembers(work).execute());
  return pageByName(query, rows.map(toMember), (member) => member.id);
}
