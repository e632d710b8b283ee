import {
  assignmentDetailSchema,
  assignmentSchema,
  listOf,
  releasedSchema,
  summarySchema,
  type Assignment,
  type assignmentInput,
  type assignmentsQuery,
  type releaseInput,
} from '@lotkeeper/core';
import { skipToken } from '@tanstack/react-query';
import type * as z from 'zod';
import { saysTheSame } from '@/utils/shownFee';
import { get, post, put } from './client';
import { findHeld } from './held';
import { SLOW_POLL_MS, useScreenList, useScreenQuery, wholeList, type Remote } from './queries';

const PATH = '/assignments';
const pageSchema = listOf(assignmentSchema);

export type AssignmentFilters = Omit<z.output<typeof assignmentsQuery>, 'limit' | 'cursor'>;

export const useAssignments = (filters: AssignmentFilters, pollMs?: number) =>
  useScreenList(PATH, pageSchema, filters, { holdWhileLoading: !filters.spaceId, pollMs });

export const useAllAssignments = (filters: AssignmentFilters) =>
  useScreenQuery({ ...wholeList(PATH, assignmentSchema, filters), refetchInterval: SLOW_POLL_MS, gcTime: 0 });

/** For a Dealer, who gets only their own. */
export const ownRunningQuery = wholeList(PATH, assignmentSchema, { status: 'active' });

export const useOwnRunning = () => useScreenQuery(ownRunningQuery);

export const useSummary = (lotId?: string) =>
  useScreenQuery({
    queryKey: ['summary', lotId],
    queryFn: ({ signal }) => get(`${PATH}/summary`, summarySchema, { params: { lotId }, signal }),
  });

const loadAssignment = (id: string, signal: AbortSignal) =>
  get(`${PATH}/${encodeURIComponent(id)}`, assignmentDetailSchema, { signal });

export const useAssignment = (id: string | null) =>
  useScreenQuery({
    queryKey: ['assignment', id],
    queryFn: id ? ({ signal }) => loadAssignment(id, signal) : skipToken,
  });

/**
 * The stay as it stands, with the server's fee for leaving now. That fee is never taken from a cache, and does not
 * poll: it must not change under a thumb that is about to confirm it. What was paid meanwhile does show.
 */
export function useQuote(id: string | null) {
  const stay = useAssignment(id);
  const { data, error, dataUpdatedAt, isStale, isFetching, refetch } = useScreenQuery({
    queryKey: ['quote', id],
    queryFn: id ? ({ signal }) => loadAssignment(id, signal) : skipToken,
    refetchInterval: false,
    gcTime: 0,
  });
  const quote = data && stay.data && stay.dataUpdatedAt > dataUpdatedAt ? { ...data, ...coverOf(stay.data) } : data;
  return { data: quote, error, dataUpdatedAt, isStale, refetch, ready: !isFetching };
}

const coverOf = ({ paid, waived, billedBefore }: Assignment) => ({ paid, waived, billedBefore });

/** A list's copy of a stay, where it has news for a page: so a car shows at once, and offline is never older than its card. */
export function newerInLists(page: Remote, own: Assignment | null | undefined, matches: (stay: Assignment) => boolean) {
  const listed = findHeld(PATH, matches);
  if (!listed || listed.dataUpdatedAt <= page.dataUpdatedAt) return undefined;
  return own && saysTheSame(own, { ...own, ...listed.data }) ? undefined : listed;
}

export const assignSpace = (input: z.output<typeof assignmentInput>) => post(PATH, assignmentSchema, input);

export const moveAssignment = (id: string, spaceId: string) =>
  post(`${PATH}/${id}/move`, assignmentSchema, { spaceId });

export const setRecharging = (id: string, recharging: boolean) =>
  put(`${PATH}/${id}/recharging`, assignmentSchema, { recharging });

export const releaseAssignment = (id: string, input: z.output<typeof releaseInput>) =>
  post(`${PATH}/${id}/release`, releasedSchema, input);
