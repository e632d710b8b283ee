import { toDecimal, type List, type Member, type memberChangeInput } from '@lotkeeper/core';
import type * as z from 'zod';
import { withOwnerRights } from '../../db/restricted';
import { reading, type Call, type Reader, type Transaction } from '../context';
import { openStaysOf, totalDue } from '../ledger/dues';
import { pageByName, type PageQuery } from '../paging';
import { found, ruleRefuses } from '../refusals';
import { cancelRequestsOf } from '../requests/requests';
import { revokeAccess } from './password-links';

export const selectMembers = ({ db, actor }: Reader) =>
  db
    .selectFrom('members')
    .select(['id', 'email', 'displayName', 'role', 'active', 'accepted'])
    .where('orgId', '=', actor.orgId);

export async function findMember(work: Reader, id: string): Promise<Member> {
  return found(await selectMembers(work).where('id', '=', id).executeTakeFirst(), 'The member');
}

export function listMembers(call: Call, query: PageQuery): Promise<List<Member>> {
  return reading(call, async (work) => pageByName(query, await selectMembers(work).execute(), (member) => member.id));
}

type MemberChange = z.output<typeof memberChangeInput>;

export async function changeMember(work: Transaction, id: string, change: MemberChange): Promise<Member> {
  const member = await findMember(work, id);
  const changed = { ...member, role: change.role ?? member.role, active: change.active ?? member.active };
  const accountId = await saveMember(work, member, changed);
  if (!changed.active) await withOwnerRights(work.db, () => revokeAccess(work.db, accountId));
  return changed;
}

/** Applies every rule on a change of role or standing, and returns the member's account. */
export async function saveMember(work: Transaction, before: Member, { id, displayName, role, active }: Member) {
  if (!active && id === work.actor.id) {
    throw ruleRefuses('own_account', 'You cannot deactivate yourself. Ask another Admin');
  }
  if (role !== before.role) {
    if (before.role === 'admin') await requireAnotherAdmin(work, id);
    if (before.role === 'dealer') await requireNoBusiness(work, before);
  }
  if (!active || role !== before.role) await cancelRequestsOf(work, id);
  const { accountId } = await work.db
    .updateTable('members')
    .set({ displayName, role, active })
    .where('id', '=', id)
    .returning('accountId')
    .executeTakeFirstOrThrow();
  return accountId;
}

async function requireAnotherAdmin(work: Reader, leavingId: string): Promise<void> {
  const admins = await selectMembers(work).where('role', '=', 'admin').execute();
  if (admins.some((admin) => admin.id !== leavingId && admin.active && admin.accepted)) return;
  throw ruleRefuses('last_admin', 'This is the only Admin who can sign in. Make another member an Admin first');
}

async function requireNoBusiness(work: Reader, dealer: Member): Promise<void> {
  const stays = await openStaysOf(work, dealer.id);
  if (stays.length === 0) return;
  const obstacle = stays.some((stay) => stay.endedAtMs === null)
    ? 'still holds a space. Release it'
    : `still owes ${toDecimal(totalDue(stays, work.nowMs))}. Settle or waive that`;
  throw ruleRefuses('dealer_has_business', `${dealer.displayName} ${obstacle} before changing the role`);
}
