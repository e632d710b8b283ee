import { LIMITS, listOf, MINUTE_MS, SECOND_MS, type List } from '@lotkeeper/core';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type * as z from 'zod';
import { get } from './client';

export const POLL_MS = 10 * SECOND_MS;
/** For what rarely changes, or is not on show. */
export const SLOW_POLL_MS = MINUTE_MS;
const PAGE_SIZE = 30;

/** What a screen needs to know of something loaded from the server. */
export interface Remote<Data = unknown> {
  data: Data | undefined;
  error: Error | null;
  /** By the device's clock. */
  dataUpdatedAt: number;
  isStale: boolean;
  refetch(options?: { cancelRefetch: boolean }): Promise<unknown>;
}

/** Loads when its screen comes into view and polls while it stays there. A hidden screen asks nothing. */
export function useScreenQuery<Data>(options: UseQueryOptions<Data>) {
  return useQuery({ refetchInterval: POLL_MS, subscribed: useIsFocused(), ...options });
}

export interface Paging {
  loadMore(): void;
  noteInView?(rows: { first: number; last: number; count: number }): void;
}

export interface RemoteList<Page extends List<unknown>> extends Remote<Page>, Paging {}

/** The first page, with the items of all. An item that moved between two pages' loads shows once. */
function joinPages<Page extends List<object>>({ pages }: InfiniteData<Page>): Page {
  const byId = new Map(pages.flatMap(({ items }) => items).map((item) => ['id' in item ? item.id : item, item]));
  return { ...pages[0], items: [...byId.values()] } as Page;
}

type Filters = Record<string, string | undefined>;

/** A screen's list, loaded a page at a time as it is scrolled. */
export function useScreenList<Page extends List<object>>(
  url: string,
  schema: z.ZodType<Page>,
  filters: Filters,
  { holdWhileLoading = false, pollMs = POLL_MS } = {},
): RemoteList<Page> {
  const query = useInfiniteQuery({
    queryKey: [url, filters],
    queryFn: ({ pageParam, signal }) =>
      get(url, schema, { params: { ...filters, limit: PAGE_SIZE, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor ?? undefined,
    select: joinPages<Page>,
    placeholderData: holdWhileLoading ? keepPreviousData : undefined,
    refetchInterval: pollMs,
    subscribed: useIsFocused(),
    // A search is not worth keeping, in memory or for offline use.
    ...(filters.q && { gcTime: 0 }),
  });
  const { data, error, dataUpdatedAt, isStale, refetch, fetchNextPage } = query;
  return { data, error, dataUpdatedAt, isStale, refetch, loadMore: () => void fetchNextPage({ cancelRefetch: false }) };
}

/** Query options for the whole of a list that stays short. */
export function wholeList<Item>(url: string, itemSchema: z.ZodType<Item>, filters: Filters = {}) {
  const schema = listOf(itemSchema);
  return {
    queryKey: [url, filters, 'whole'],
    async queryFn({ signal }: { signal: AbortSignal }) {
      const items: Item[] = [];
      let cursor: string | null | undefined;
      while (cursor !== null) {
        const page = await get(url, schema, { params: { ...filters, limit: LIMITS.pageMax, cursor }, signal });
        items.push(...page.items);
        cursor = page.nextCursor;
      }
      return items;
    },
  };
}
