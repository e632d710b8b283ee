import {
  assignmentDetailSchema,
  assignmentSchema,
  listOf,
  summarySchema,
  type arrivalInput,
  type Assignment,
  type assignmentInput,
  type assignmentsQuery,
  type List,
  type releaseInput,
} from '@lotkeeper/core';
import { skipToken, type InfiniteData } from '@tanstack/react-query';
import type * as z from 'zod';
import { get, patch, post, put } from './client';
import { useScreenList, useScreenQuery, wholeList, type Remote } from './queries';
import { queryClient } from './queryClient';

const PATH = '/assignments';
const pageSchema = listOf(assignmentSchema);

export type AssignmentFilters = Omit<z.output<typeof assignmentsQuery>, 'limit' | 'cursor'>;

export const useAssignments = (filters: AssignmentFilters, pollMs?: number) =>
  useScreenList(PATH, pageSchema, filters, { holdWhileLoading: !filters.spaceId, pollMs });

/** For a Dealer, who gets only their own. */
export const ownRunningQuery = wholeList(PATH, assignmentSchema, { status: 'active' });

export const useOwnRunning = () => useScreenQuery(ownRunningQuery);

export const useSummary = (lotId?: string) =>
  useScreenQuery({
    queryKey: ['summary', lotId],
    queryFn: ({ signal }) => get(`${PATH}/summary`, summarySchema, { params: { lotId }, signal }),
  });

const loadAssignment = (id: string, signal: AbortSignal, at?: string) =>
  get(`${PATH}/${encodeURIComponent(id)}`, assignmentDetailSchema, { params: { at }, signal });

export const useAssignment = (id: string | null) =>
  useScreenQuery({
    queryKey: ['assignment', id],
    queryFn: id ? ({ signal }) => loadAssignment(id, signal) : skipToken,
  });

/**
 * The server's fee for leaving now, or at `at`. It is never taken from a cache, and it does not poll:
 * the amount must not change under a thumb that is about to confirm it.
 */
export const useQuote = (id: string | null, at?: string) =>
  useScreenQuery({
    queryKey: ['quote', id, at],
    queryFn: id ? ({ signal }) => loadAssignment(id, signal, at) : skipToken,
    refetchInterval: false,
    gcTime: 0,
  });

type CachedList = Assignment[] | InfiniteData<List<Assignment>>;

/** The freshest copy in any loaded list, to show a car at once, and offline, before its own page has loaded. */
export function findListedAssignment(
  matches: (assignment: Assignment) => boolean,
): Pick<Remote<Assignment>, 'data' | 'dataUpdatedAt'> | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [PATH] })
    .map(({ state }) => {
      const list = (state.data ?? []) as CachedList;
      const items = Array.isArray(list) ? list : list.pages.flatMap((page) => page.items);
      return { data: items.find(matches), dataUpdatedAt: state.dataUpdatedAt };
    })
    .filter(({ data }) => data)
    .sort((one, other) => other.dataUpdatedAt - one.dataUpdatedAt)[0];
}

export const assignSpace = (input: z.output<typeof assignmentInput>) => post(PATH, assignmentSchema, input);

export const correctArrival = (id: string, input: z.output<typeof arrivalInput>) =>
  patch(`${PATH}/${id}`, assignmentSchema, input);

export const moveAssignment = (id: string, spaceId: string) =>
  post(`${PATH}/${id}/move`, assignmentSchema, { spaceId });

export const setRecharging = (id: string, recharging: boolean) =>
  put(`${PATH}/${id}/recharging`, assignmentSchema, { recharging });

export const releaseAssignment = (id: string, input: z.output<typeof releaseInput>) =>
  post(`${PATH}/${id}/release`, assignmentSchema, input);
