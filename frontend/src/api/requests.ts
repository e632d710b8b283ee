import { spaceRequestSchema, type spaceRequestInput } from '@lotkeeper/core';
import type * as z from 'zod';
import { post } from './client';
import { useScreenQuery, wholeList } from './queries';

export const pendingRequestsQuery = wholeList('/requests', spaceRequestSchema, { status: 'pending' });

export const usePendingRequests = () => useScreenQuery(pendingRequestsQuery);

/** A Dealer's own. Rejections are asked for again whenever the pending ones change, and so need no poll. */
export function useRequestHistory(decidedSince: string) {
  const pending = usePendingRequests().data ?? [];
  const { queryKey, queryFn } = wholeList('/requests', spaceRequestSchema, { status: 'rejected', decidedSince });
  const rejected = useScreenQuery({
    queryKey: [...queryKey, pending.map(({ id }) => id)],
    queryFn,
    refetchInterval: false,
    gcTime: 0,
  });
  return [...pending, ...(rejected.data ?? [])];
}

export const requestSpace = (input: z.output<typeof spaceRequestInput>) => post('/requests', spaceRequestSchema, input);
export const approveRequest = (id: string) => post(`/requests/${id}/approve`, spaceRequestSchema);
export const rejectRequest = (id: string, reason?: string) =>
  post(`/requests/${id}/reject`, spaceRequestSchema, { reason });
export const cancelRequest = (id: string) => post(`/requests/${id}/cancel`, spaceRequestSchema);
