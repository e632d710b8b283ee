import {
  correctedManySchema,
  correctedSchema,
  freeSpacesSchema,
  type Correction,
  type correctionsInput,
  type freeSpacesQuery,
  type reopenInput,
  type voidInput,
} from '@lotkeeper/core';
import type * as z from 'zod';
import { get, patch, post } from './client';
import { useScreenQuery } from './queries';

export const correctAssignment = (id: string, input: Correction) => patch(`/assignments/${id}`, correctedSchema, input);

export const correctAssignments = (input: z.output<typeof correctionsInput>) =>
  post('/assignments/corrections', correctedManySchema, input);

export const reopenAssignment = (id: string, input: z.output<typeof reopenInput>) =>
  post(`/assignments/${id}/reopen`, correctedSchema, input);

export const voidAssignment = (id: string, input: z.output<typeof voidInput>) =>
  post(`/assignments/${id}/void`, correctedSchema, input);

export const useFreeSpaces = (id: string, since: z.output<typeof freeSpacesQuery>['since']) =>
  useScreenQuery({
    queryKey: ['freeSpaces', id, since],
    queryFn: ({ signal }) => get(`/assignments/${id}/free-spaces`, freeSpacesSchema, { params: { since }, signal }),
    gcTime: 0,
  });
