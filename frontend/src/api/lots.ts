import {
  emptySchema,
  lotMapSchema,
  lotSchema,
  spaceDetailSchema,
  type cellInput,
  type lotChangeInput,
  type lotInput,
  type LotMap,
} from '@lotkeeper/core';
import { skipToken, type QueryFunctionContext, type UseQueryOptions } from '@tanstack/react-query';
import type * as z from 'zod';
import { exchange, get, patch, post, put, readReply } from './client';
import { SLOW_POLL_MS, useScreenQuery, wholeList } from './queries';
import { queryClient } from './queryClient';

type TaggedMap = LotMap & { etag?: string };

export const useLots = () => useScreenQuery({ ...wholeList('/lots', lotSchema), refetchInterval: SLOW_POLL_MS });

export const useArchivedLots = () =>
  useScreenQuery({ ...wholeList('/lots', lotSchema, { archived: 'true' }), refetchInterval: SLOW_POLL_MS });

async function loadMap(lotId: string, { client, queryKey, signal }: QueryFunctionContext): Promise<TaggedMap> {
  const held = client.getQueryData<TaggedMap>(queryKey);
  const response = await exchange({ url: `/lots/${lotId}/map`, headers: { 'If-None-Match': held?.etag }, signal });
  if (held && response.status === 304) return held;
  return { ...readReply(lotMapSchema, response), etag: response.headers.etag as string | undefined };
}

const mapQuery = (lotId: string | undefined): UseQueryOptions<TaggedMap> => ({
  queryKey: ['map', lotId],
  queryFn: lotId ? (call) => loadMap(lotId, call) : skipToken,
});

export const useLotMap = (lotId: string | undefined) => useScreenQuery(mapQuery(lotId));

/** Loads a map that is not held yet. */
export async function fetchMapAhead(lotId: string): Promise<void> {
  const query = mapQuery(lotId);
  if (!queryClient.getQueryData(query.queryKey)) await queryClient.prefetchQuery(query);
}

export const useSpace = (id: string) =>
  useScreenQuery({
    queryKey: ['space', id],
    queryFn: ({ signal }) => get(`/spaces/${encodeURIComponent(id)}`, spaceDetailSchema, { signal }),
  });

export const createLot = (input: z.output<typeof lotInput>) => post('/lots', lotSchema, input);

export const changeLot = (id: string, input: z.output<typeof lotChangeInput>) => patch(`/lots/${id}`, lotSchema, input);

export const setCell = (lotId: string, row: number, col: number, cell: z.output<typeof cellInput>) =>
  put(`/lots/${lotId}/cells/${row}/${col}`, emptySchema, cell);
