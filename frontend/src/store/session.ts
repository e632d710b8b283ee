import type { Me } from '@lotkeeper/core';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secretStorage } from '@/services/secretStorage';

export interface Session {
  token: string;
  me: Me;
}

/** The member is stored with the token, so that the app can start offline without signing anyone out. */
export const useSession = create<{ session: Session | null }>()(
  persist((): { session: Session | null } => ({ session: null }), {
    name: 'lotkeeper.session',
    storage: createJSONStorage(() => secretStorage),
    skipHydration: true,
  }),
);

/** Whose data the app may hold. When it changes, all that was cached for the old one must go. */
export function identityOf(session: Session | null): string | null {
  const member = session?.me.member;
  return member ? `${member.id}:${member.role}` : null;
}
