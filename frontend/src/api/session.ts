import {
  emptySchema,
  linkOwnerSchema,
  meSchema,
  organisationSchema,
  resetReplySchema,
  SECOND_MS,
  setupSchema,
  tokenSchema,
  type organisationInput,
  type profileInput,
  type resetInput,
  type setPasswordInput,
  type signInInput,
  type signUpInput,
} from '@lotkeeper/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import type * as z from 'zod';
import { clearReminders } from '@/services/reminders';
import { showToast } from '@/store/overlays';
import { identityOf, useSession } from '@/store/session';
import { ROLE_NAMES } from '@/utils/wording';
import { get, hasCode, patch, post } from './client';
import { queryClient } from './queryClient';

export const OFFLINE_CACHE_KEY = 'lotkeeper.cache';
const ANONYMOUS = { token: null };

async function beginSession(url: string, credentials: object): Promise<void> {
  const { token } = await post(url, tokenSchema, credentials, ANONYMOUS);
  useSession.setState({ session: { token, me: await get('/me', meSchema, { token }) }, signedOutBecause: null });
}

export const signIn = (input: z.output<typeof signInInput>) => beginSession('/auth/login', input);

/** For a call that works once. If its reply was lost, now or at an earlier try, the password that it set signs in. */
async function beginOnce(url: string, input: z.output<typeof signInInput>, codeOfRepeat: string): Promise<void> {
  try {
    await beginSession(url, input);
  } catch (error) {
    if (!hasCode(error, 'offline') && !hasCode(error, codeOfRepeat)) throw error;
    await signIn({ email: input.email, password: input.password }).catch((second: unknown) => {
      throw hasCode(second, 'offline') ? new Error('Not confirmed yet. Send it again when the server is back.') : error;
    });
  }
}

export const signUp = (input: z.output<typeof signUpInput>) => beginOnce('/auth/signup', input, 'email_taken');
export const setPassword = (input: z.output<typeof setPasswordInput> & { email: string }) =>
  beginOnce('/auth/set-password', input, 'bad_link');

export const requestReset = (input: z.output<typeof resetInput>) =>
  post('/auth/reset', resetReplySchema, input, ANONYMOUS);

/** This device signs out at once, also when the server cannot be told. */
export function signOut(): void {
  post('/auth/logout', emptySchema, {}, { dispensable: true }).catch(() => undefined);
  useSession.setState({ session: null });
}

async function refreshMe(): Promise<null> {
  const token = useSession.getState().session?.token;
  const me = await get('/me', meSchema);
  const { session } = useSession.getState();
  if (session && session.token === token && JSON.stringify(session.me) !== JSON.stringify(me)) {
    useSession.setState({ session: { token, me } });
  }
  return null;
}

export async function createOrganisation(input: z.output<typeof organisationInput>): Promise<void> {
  await post('/organisation', organisationSchema, input);
  await refreshMe();
}

export const updateProfile = (input: z.output<typeof profileInput>) => patch('/me', meSchema, input);

export const savePushToken = (pushToken: string | null) => patch('/me', meSchema, { pushToken }, { dispensable: true });

/** Keeps the stored member current, so that a new role or a deactivation reaches this device. */
export function useMemberRefresh(): void {
  const signedIn = useSession(({ session }) => session !== null);
  useQuery({ queryKey: ['me'], queryFn: refreshMe, enabled: signedIn, refetchInterval: 60 * SECOND_MS, gcTime: 0 });
}

/** Whose a password link is. Asking does not use it up. */
export const useLinkOwner = (token: string) =>
  useQuery({
    queryKey: ['link', token],
    queryFn: () => post('/auth/link', linkOwnerSchema, { token }, ANONYMOUS),
    gcTime: 0,
  });

export const useSetup = () =>
  useQuery({ queryKey: ['setup'], queryFn: () => get('/setup', setupSchema, ANONYMOUS), gcTime: 0 });

/** Signing out, a 401, and a change of member or role all leave nothing of the old one behind. */
export function forgetOnIdentityChange(): () => void {
  return useSession.subscribe(({ session }, before) => {
    const previous = identityOf(before.session);
    if (previous === null || previous === identityOf(session)) return;
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'me' });
    void AsyncStorage.removeItem(OFFLINE_CACHE_KEY);
    const member = session?.me.member;
    // Said last, since clearing the notifications takes any toast with it.
    void clearReminders().then(() => {
      const former = before.session?.me.member;
      if (!member || member.id !== former?.id) return;
      showToast(
        member.role === former.role ? 'You now work for another dealer' : `Your role is now ${ROLE_NAMES[member.role]}`,
      );
    });
  });
}
