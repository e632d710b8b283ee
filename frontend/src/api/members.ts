import {
  invitationSchema,
  memberSchema,
  passwordLinkSchema,
  type inviteInput,
  type memberChangeInput,
} from '@lotkeeper/core';
import type * as z from 'zod';
import { patch, post } from './client';
import { SLOW_POLL_MS, useScreenQuery, wholeList } from './queries';

export const useMembers = () =>
  useScreenQuery({ ...wholeList('/members', memberSchema), refetchInterval: SLOW_POLL_MS });

export const inviteMember = (input: z.output<typeof inviteInput>) => post('/members', invitationSchema, input);

export const makePasswordLink = (id: string) => post(`/members/${id}/link`, passwordLinkSchema);

export const changeMember = (id: string, input: z.output<typeof memberChangeInput>) =>
  patch(`/members/${id}`, memberSchema, input);
