import type { Me } from '@lotkeeper/core';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secretStorage } from '@/services/secretStorage';

export interface Session {
  token: string;
  me: Me;
}

interface SessionState {
  session: Session | null;
  /** What the server said as it ended the sign-in. */
  signedOutBecause: string | null;
}

/** 0.1.0 stored fewer fields. Until the server answers, they are what its own upgrade gives them. */
function fromFirstRelease(stored: unknown): Pick<SessionState, 'session'> {
  const { session } = stored as SessionState;
  const { member, organisation } = session?.me ?? {};
  if (!session || !member || !organisation) return { session };
  const newInMember = { dealerId: member.role === 'dealer' ? member.id : null, mailOn: true, inviteExpiresAt: null };
  const newInOrganisation = { timeZone: 'UTC', timeZoneChosen: false, paymentDays: 30, details: null };
  const me = { member: { ...newInMember, ...member }, organisation: { ...newInOrganisation, ...organisation } };
  return { session: { ...session, me } };
}

/** The member is stored with the token, so that the app can start offline without signing anyone out. */
export const useSession = create<SessionState>()(
  persist((): SessionState => ({ session: null, signedOutBecause: null }), {
    name: 'lotkeeper.session',
    storage: createJSONStorage(() => secretStorage),
    version: 1,
    migrate: fromFirstRelease,
    partialize: ({ session }) => ({ session }),
    skipHydration: true,
  }),
);

/** Whose data the app may hold. When it changes, all that was cached for the old one must go. */
export function identityOf(session: Session | null): string | null {
  const member = session?.me.member;
  return member ? `${member.id}:${member.role}:${member.dealerId}` : null;
}
