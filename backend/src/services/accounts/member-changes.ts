import type { Member, memberChangeInput } from '@lotkeeper/core';
import type * as z from 'zod';
import { withOwnerRights } from '../../db/restricted';
import type { Reader, Transaction } from '../context';
import { allDealers, changeDealer, ensureOwnDealer, findDealer } from '../dealers/dealers';
import { spelledEmail } from '../email';
import { requireExpected } from '../expected';
import { namesake } from '../names';
import { invalid, ruleRefuses } from '../refusals';
import { cancelRequests } from '../requests/decisions';
import { pendingRequests } from '../requests/requests';
import { findMemberRow, selectMembers, toMember, type MemberRow } from './members';
import { endLinks, revokeAccess } from './password-links';

export const alreadyMember = () =>
  ruleRefuses('already_member', 'This address already has an account. They can reset a forgotten password', 'email');

/** The dealer that a person is to work for: the chosen one, else one of their own. Staff have none. */
export async function dealerIdFor(
  work: Transaction,
  { id, role, displayName }: Pick<Member, 'id' | 'role' | 'displayName'>,
  chosenId: string | undefined,
): Promise<string | null> {
  if (role === 'dealer')
    return chosenId ? (await findDealer(work, chosenId)).id : ensureOwnDealer(work, id, displayName);
  if (chosenId) throw invalid({ dealerId: 'Only someone with the role of Dealer works for a dealer' });
  return null;
}

async function requireAnotherAdmin(work: Reader, leavingId: string): Promise<void> {
  const admins = await selectMembers(work).where('role', '=', 'admin').execute();
  if (admins.some((admin) => admin.id !== leavingId && admin.active && admin.accepted)) return;
  throw ruleRefuses('last_admin', 'This is the only Admin who can sign in. Make another member an Admin first');
}

/** A request that nobody is left to follow up would hold its space for nothing. */
async function leaveDealer(work: Transaction, memberId: string, dealerId: string): Promise<void> {
  const colleagues = await selectMembers(work).where('dealerId', '=', dealerId).where('id', '<>', memberId).execute();
  if (colleagues.some(({ active }) => active)) return;
  await cancelRequests(work, await pendingRequests(work, dealerId), 'Nobody signs in for the dealer any more');
}

async function correctAddress(work: Transaction, before: MemberRow, email: string): Promise<void> {
  const { db } = work;
  if (before.accepted) {
    throw ruleRefuses('already_member', 'They have accepted, so their address stays. Invite the new one', 'email');
  }
  await withOwnerRights(db, async () => {
    if (await db.selectFrom('accounts').select('id').where('email', '=', email).executeTakeFirst())
      throw alreadyMember();
    await db.updateTable('accounts').set({ email }).where('id', '=', before.accountId).execute();
  });
  // With no name given, their dealer was named after the wrong address.
  const dealers = await allDealers(work);
  const namedAfterIt = dealers.some(({ id, name }) => id === before.id && name === before.email);
  if (namedAfterIt && !namesake(dealers, email)) await changeDealer(work, before.id, { name: email });
}

type MemberChange = z.output<typeof memberChangeInput>;

export async function changeMember(work: Transaction, id: string, change: MemberChange): Promise<Member> {
  const { db, actor } = work;
  const before = await findMemberRow(work, id);
  requireExpected(change.expected, toMember(before));
  const { role = before.role, active = before.active } = change;
  const email = spelledEmail(change.email ?? before.email);
  const displayName = change.displayName ?? (before.displayName === before.email ? email : before.displayName);

  if (!active && id === actor.id) throw ruleRefuses('own_account', 'You cannot deactivate yourself. Ask another Admin');
  if (before.role === 'admin' && role !== 'admin') await requireAnotherAdmin(work, id);
  if (email !== before.email) await correctAddress(work, before, email);

  const staysPut = role === before.role && change.dealerId === undefined;
  const dealerId = staysPut ? before.dealerId : await dealerIdFor(work, { id, role, displayName }, change.dealerId);
  if (before.dealerId && (!active || dealerId !== before.dealerId)) await leaveDealer(work, id, before.dealerId);

  const linksEnd = !active || email !== before.email;
  if (linksEnd) await withOwnerRights(db, () => endLinks(db, before.accountId));
  // A deactivated person's sign-ins are kept only to tell them why they are out.
  if (active && !before.active) await withOwnerRights(db, () => revokeAccess(db, before.accountId));

  // Last, since an Admin who changes their own role loses the right to the steps above.
  const after = { email, displayName, role, active, dealerId, ...(linksEnd && { inviteExpiresAt: null }) };
  await db.updateTable('members').set(after).where('id', '=', id).execute();
  return toMember({ ...before, ...after });
}
