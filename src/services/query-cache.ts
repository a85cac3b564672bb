import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { millisecondsInWeek } from 'date-fns/constants';

import type { ChangedMessage } from '@/types/api';

export type Resource = ChangedMessage['resource'];

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** `false` keeps the query out of the offline cache. */
      persist?: boolean;
      /** The query is refetched when one of these changes, on this phone or on the server. */
      resources?: Resource[];
    };
  }
}

export interface CacheStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export const QUERY_CACHE_KEY = 'query-cache';
const STALE_TIME_MS = 10_000;
const WRITE_INTERVAL_MS = 10_000;
const LARGE_CACHE_LENGTH = 500_000;
const LARGE_CACHE_WRITE_DELAY_MS = 50_000;
const MAX_CACHE_AGE_MS = millisecondsInWeek;
const MAX_PERSISTED_QUERY_COUNT = 100;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: MAX_CACHE_AGE_MS,
      },
      // The default mode queues an offline mutation and sends it later: unsafe for an engine lock.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Invalidates each query whose `meta.resources` includes one of `resources`. */
export function invalidateResources(
  queryClient: QueryClient,
  resources: Resource[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) => resources.some((resource) => meta?.resources?.includes(resource)),
  });
}

/** Keeps the most recently updated queries, each without the error of a failed refetch. */
function serializeClient(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createCachePersister(storage: CacheStorage): Persister {
  // Each write replaces the whole cache, which is 2 MB for 5,000 vehicles. The persister starts its
  // interval when this resolves.
  async function setItem(key: string, value: string): Promise<void> {
    await storage.setItem(key, value);
    if (value.length > LARGE_CACHE_LENGTH) {
      await new Promise((resolve) => setTimeout(resolve, LARGE_CACHE_WRITE_DELAY_MS));
    }
  }

  return createAsyncStoragePersister({
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      setItem,
    },
    key: QUERY_CACHE_KEY,
    throttleTime: WRITE_INTERVAL_MS,
    serialize: serializeClient,
  });
}

/** A stored cache that was written under another `scope` is discarded instead of restored. */
export function buildPersistOptions(
  persister: Persister,
  scope: string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister,
    buster: scope,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which would empty the cache offline.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false,
    },
  };
}
