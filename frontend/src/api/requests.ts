import { spaceRequestSchema, type spaceRequestInput } from '@lotkeeper/core';
import type * as z from 'zod';
import { post } from './client';
import { useScreenQuery, wholeList } from './queries';

export const pendingRequestsQuery = wholeList('/requests', spaceRequestSchema, { status: 'pending' });

export const usePendingRequests = () => useScreenQuery(pendingRequestsQuery);

const rejectedRequestsQuery = wholeList('/requests', spaceRequestSchema, { status: 'rejected' });

/** A Dealer's own. Rejections are asked for again whenever the pending ones change, and so need no poll. */
export function useRequestHistory() {
  const pending = usePendingRequests().data ?? [];
  const queryKey = [...rejectedRequestsQuery.queryKey, pending.map(({ id }) => id)];
  const rejected = useScreenQuery({ ...rejectedRequestsQuery, queryKey, refetchInterval: false, gcTime: 0 }).data ?? [];
  return { pending, rejected };
}

export const requestSpace = (input: z.output<typeof spaceRequestInput>) => post('/requests', spaceRequestSchema, input);
export const approveRequest = (id: string) => post(`/requests/${id}/approve`, spaceRequestSchema);
export const rejectRequest = (id: string, reason?: string) =>
  post(`/requests/${id}/reject`, spaceRequestSchema, { reason });
export const cancelRequest = (id: string) => post(`/requests/${id}/cancel`, spaceRequestSchema);
