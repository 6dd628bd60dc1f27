import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '@/platform';

const KEY_PREFIX = 'query-cache:';
/** Increment when a release changes the shape of cached data. */
const CACHE_VERSION = '1';
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const MAX_QUERY_COUNT = 60;

type PersistedQuery = DehydratedState['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the last data of a query without its error, and only the first page of a list. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data)
        ? {
            pageParams: data.pageParams.slice(0, 1),
            pages: data.pages.slice(0, 1),
          }
        : data,
      error: null,
      fetchFailureReason: null,
      status: 'success',
    },
  };
}

/** Ranks `me` first, because the app cannot start offline without it. */
function getRetentionRank(query: PersistedQuery): number {
  return query.queryKey[0] === 'me'
    ? Number.MAX_SAFE_INTEGER
    : query.state.dataUpdatedAt;
}

function serializeClient(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((a, b) => getRetentionRank(b) - getRetentionRank(a))
    .slice(0, MAX_QUERY_COUNT)
    .map((query) => trimQuery(query));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

interface PersistenceOptions {
  /** Names one user's cache of one organization. */
  cacheName: string;
  /** Writes are throttled, so one can fall due after sign-out has cleared the caches. */
  isWritable: () => boolean;
  storage: KeyValueStorage;
}

export function createPersistOptions({
  cacheName,
  isWritable,
  storage,
}: PersistenceOptions): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    buster: CACHE_VERSION,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.persist !== false,
    },
    maxAge: MAX_AGE_MS,
    persister: createAsyncStoragePersister({
      key: KEY_PREFIX + cacheName,
      retry: removeOldestQuery,
      serialize: serializeClient,
      storage: {
        ...storage,
        setItem: async (key, value) => {
          if (isWritable()) {
            await storage.setItem(key, value);
          }
        },
      },
    }),
  };
}

export async function clearPersistedCaches(
  storage: KeyValueStorage,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(
    keys
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => storage.removeItem(key)),
  );
}
