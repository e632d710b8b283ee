import { LIMITS, listOf, MINUTE_MS, SECOND_MS, type List } from '@lotkeeper/core';
import { hashKey, keepPreviousData, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import type * as z from 'zod';
import { useIsOffline } from '@/store/connection';
import { get } from './client';
import { searchHeld, type Filters } from './held';
import { endAlike, itemsOf, reloadInView, type Dated, type Pages, type PagesInView } from './pages';
import { queryClient } from './queryClient';
import { useIsOnShow } from './useIsOnShow';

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
  return useQuery({ refetchInterval: POLL_MS, subscribed: useIsOnShow(), ...options });
}

export interface Paging {
  loadMore(): void;
  /** The rows on show, of `count` in all. Any rows of the screen's own must come before the list's. */
  noteInView(rows: { first: number; last: number; count: number }): void;
}

export interface RemoteList<Page extends List<unknown>> extends Remote<Page>, Paging {
  /** The items that the latest poll checked, or that were loaded since. */
  checked: Page['items'];
}

const TOP: PagesInView = [0, 0];

/** A screen's list, loaded a page at a time as it is scrolled. Offline, it is picked out of the lists that are held. */
export function useScreenList<Page extends List<object>>(
  url: string,
  schema: z.ZodType<Page>,
  filters: Filters,
  { holdWhileLoading = false, pollMs = POLL_MS } = {},
): RemoteList<Page> {
  const queryKey = [url, filters];
  const name = hashKey(queryKey);
  const scroll = useRef({ name, inView: TOP, wantsMore: false, loadingMore: false });
  useEffect(() => {
    if (scroll.current.name !== name) scroll.current = { name, inView: TOP, wantsMore: false, loadingMore: false };
  }, [name]);

  const held = () => queryClient.getQueryData<Pages<Page>>(queryKey)?.pages ?? [];
  async function load(cursor?: string, signal?: AbortSignal): Promise<Dated<Page>> {
    const page = await get(url, schema, { params: { ...filters, limit: PAGE_SIZE, cursor }, signal });
    return { ...page, loadedAt: Date.now() };
  }

  const { data, error, dataUpdatedAt, isStale, refetch } = useScreenQuery<Pages<Page>>({
    queryKey,
    queryFn({ signal }) {
      const doubted = queryClient.getQueryState(queryKey)?.isInvalidated;
      return reloadInView(held, scroll.current.inView, (cursor) => load(cursor, signal), !doubted);
    },
    placeholderData: holdWhileLoading ? keepPreviousData : undefined,
    refetchInterval: pollMs,
    // A search is not worth keeping, in memory or for offline use.
    ...(filters.q && { gcTime: 0 }),
  });

  const joined = useMemo(
    () => data && ({ ...data.pages[0], items: itemsOf(data.pages), nextCursor: data.pages.at(-1)?.nextCursor } as Page),
    [data],
  );
  const checked = useMemo(() => itemsOf(data?.pages.filter(({ loadedAt }) => loadedAt >= data.polledAt) ?? []), [data]);

  async function loadMore(): Promise<void> {
    const own = scroll.current;
    const last = held().at(-1);
    own.wantsMore = !!last?.nextCursor;
    if (!last?.nextCursor || own.loadingMore) return;
    own.loadingMore = true;
    // A failure is left to the poll to report, and the page is asked for again after the next that succeeds.
    const next = await load(last.nextCursor).catch(() => undefined);
    own.loadingMore = false;
    const state = queryClient.getQueryState<Pages<Page>>(queryKey);
    if (!next || !state?.data || state.isInvalidated) return;
    if (!endAlike(last, held().at(-1))) return loadMore();
    own.wantsMore = false;
    queryClient.setQueryData(queryKey, { ...state.data, pages: [...held(), next] }, { updatedAt: state.dataUpdatedAt });
  }

  function catchUp(): void {
    const [first, last] = scroll.current.inView;
    const { pages = [], polledAt = 0 } = queryClient.getQueryData<Pages<Page>>(queryKey) ?? {};
    const behind = pages.slice(first, last + 1).some(({ loadedAt }) => loadedAt < polledAt);
    if (behind) void refetch({ cancelRefetch: false });
  }

  const noteInView: Paging['noteInView'] = ({ first, last, count }) => {
    const ownRows = Math.max(0, count - (joined?.items.length ?? 0));
    const pageOf = (row: number) => Math.floor(Math.max(0, row - ownRows) / PAGE_SIZE);
    scroll.current.inView = [pageOf(first), pageOf(last)];
    catchUp();
  };

  const afterPoll = useEffectEvent(() => (scroll.current.wantsMore ? void loadMore() : catchUp()));
  useEffect(() => afterPoll(), [dataUpdatedAt]);

  const list = { error, isStale, refetch, loadMore: () => void loadMore(), noteInView };

  const found = useIsOffline() ? searchHeld(url, filters) : undefined;
  // A list that comes with totals of its own cannot be made up from another.
  const standIn = found && schema.safeParse({ ...joined, items: [], nextCursor: null }).data;
  if (!found || !standIn || found.loadedAt <= dataUpdatedAt) return { ...list, data: joined, checked, dataUpdatedAt };
  return { ...list, data: { ...standIn, items: found.items }, checked: found.items, dataUpdatedAt: found.loadedAt };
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
