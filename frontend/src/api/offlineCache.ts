import { SECOND_MS } from '@lotkeeper/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { identityOf, useSession } from '@/store/session';
import type { Filters } from './held';
import { CACHE_LIFETIME_MS, queryClient } from './queryClient';
import { OFFLINE_CACHE_KEY } from './session';

/** Android cannot read back a stored value of over 2 MB. */
const MOST_CHARACTERS = 900_000;

/** Raise this when replies gain a field that screens rely on: an older copy is then dropped, not drawn. */
const SHAPES = 2;

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** What leaves the copy last: the dashboard's totals and a Dealer's fee warning, and before those the parked cars. */
function worth({ queryKey: [name, filters, whole] }: StoredQuery): number {
  if (name === 'summary' || name === '/balances' || name === '/lots') return 3;
  if (name !== '/assignments' || (filters as Filters).status !== 'active') return 0;
  return whole ? 2 : 1;
}

/** Keeps the answers that fit, by worth and then the newest, each marked as in need of checking. */
function serialize({ clientState, ...stamp }: PersistedClient): string {
  const dearestFirst = [...clientState.queries].sort(
    (one, other) => worth(other) - worth(one) || other.state.dataUpdatedAt - one.state.dataUpdatedAt,
  );
  let room = MOST_CHARACTERS;
  const kept = dearestFirst.flatMap(({ state, ...query }) => {
    const settled = { ...state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
    const json = JSON.stringify({ ...query, state: settled });
    if (json.length > room) return [];
    room -= json.length;
    return [json];
  });
  return `${JSON.stringify(stamp).slice(0, -1)},"clientState":{"mutations":[],"queries":[${kept.join(',')}]}}`;
}

/** The stored copy of what one member has loaded. Nobody else's sign-in can read it. */
export function offlineCacheFor(identity: string): PersistQueryClientOptions {
  const stillSignedIn = () => identityOf(useSession.getState().session) === identity;
  return {
    queryClient,
    buster: `${SHAPES}:${identity}`,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ state, gcTime }) => state.data !== undefined && gcTime > 0,
    },
    persister: createAsyncStoragePersister({
      key: OFFLINE_CACHE_KEY,
      throttleTime: SECOND_MS,
      serialize,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // A throttled save can come due after the sign-out that cleared the cache.
        setItem: (key, value) => (stillSignedIn() ? AsyncStorage.setItem(key, value) : undefined),
      },
    }),
  };
}

/** Keeps the copy, and says when it has been read. Screens that wait for that are drawn once, and not empty first. */
export function useOfflineCache(identity: string): boolean {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    const cache = offlineCacheFor(identity);
    let stopKeeping: (() => void) | undefined;
    let left = false;
    // A copy that cannot be read is dropped, and a new one begun.
    void persistQueryClientRestore(cache)
      .catch(() => undefined)
      .then(() => {
        if (left) return;
        stopKeeping = persistQueryClientSubscribe(cache);
        setRestored(true);
      });
    return () => {
      left = true;
      stopKeeping?.();
    };
  }, [identity]);
  return restored;
}
