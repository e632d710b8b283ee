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

/** The member is stored with the token, so that the app can start offline without signing anyone out. */
export const useSession = create<SessionState>()(
  persist((): SessionState => ({ session: null, signedOutBecause: null }), {
    name: 'lotkeeper.session',
    storage: createJSONStorage(() => secretStorage),
    partialize: ({ session }) => ({ session }),
    skipHydration: true,
  }),
);

/** Whose data the app may hold. When it changes, all that was cached for the old one must go. */
export function identityOf(session: Session | null): string | null {
  const member = session?.me.member;
  return member ? `${member.id}:${member.role}` : null;
}
