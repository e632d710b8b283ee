import { spaceRequestSchema, type spaceRequestInput } from '@lotkeeper/core';
import type * as z from 'zod';
import { post } from './client';
import { useScreenQuery, wholeList } from './queries';

export const pendingRequestsQuery = wholeList('/requests', spaceRequestSchema, { status: 'pending' });

export const usePendingRequests = () => useScreenQuery(pendingRequestsQuery);

/** A Dealer's own that wait, and those that the lot turned down and they have not dismissed. */
export const useOpenRequests = () => useScreenQuery(wholeList('/requests', spaceRequestSchema, { open: 'true' }));

export const requestSpace = (input: z.output<typeof spaceRequestInput>) => post('/requests', spaceRequestSchema, input);
export const approveRequest = (id: string) => post(`/requests/${id}/approve`, spaceRequestSchema);
export const rejectRequest = (id: string, reason?: string) =>
  post(`/requests/${id}/reject`, spaceRequestSchema, { reason });
export const cancelRequest = (id: string) => post(`/requests/${id}/cancel`, spaceRequestSchema);
export const dismissRequest = (id: string) => post(`/requests/${id}/dismiss`, spaceRequestSchema);
