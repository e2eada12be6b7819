import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClient,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import type { CacheStorage } from '@/services/device/DeviceServices';
import { getErrorCode } from './errors';
import { CACHE_MAX_AGE_MS, queryClient } from './query-client';
import { getOperationId } from './query-keys';

const STORAGE_KEY = 'queryCache';
const MAX_SERIALIZED_LENGTH = 1_000_000;
// The session stores the user, and an export is not shown on any screen.
const EXCLUDED_OPERATION_IDS = ['getMe', 'exportCustomers', 'exportBookings'];

/** Unlike the library's default, this keeps the data of a query whose refetch failed. */
function shouldPersistQuery({ queryKey, state }: Query): boolean {
  const operationId = getOperationId(queryKey);
  return (
    operationId !== undefined &&
    !EXCLUDED_OPERATION_IDS.includes(operationId) &&
    state.data !== undefined &&
    getErrorCode(state.error) !== 'not_found' &&
    Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS
  );
}

/** Keeps the most recently loaded queries that fit in `MAX_SERIALIZED_LENGTH`. */
function serializeClient(client: PersistedClient): string {
  const newestQueries = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingLength = MAX_SERIALIZED_LENGTH;
  for (const query of newestQueries) {
    // An axios error holds the request's bearer token, so no error is stored.
    const state = {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    };
    const { length } = JSON.stringify({ ...query, state });
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push({ ...query, state });
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/**
 * Restores the user's cache from `storage` and saves each later change. Returns
 * the function that stops saving; it resolves once the restoration has ended.
 */
export function startQueryPersistence(
  storage: CacheStorage,
  userId: string,
): () => Promise<void> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // The persister throttles saves, so one can still be due after saving has stopped.
      async setItem(key, json) {
        if (!isStopped) await storage.setItem(key, json);
      },
    },
    key: STORAGE_KEY,
    serialize: serializeClient,
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: CACHE_MAX_AGE_MS,
    // A cache written for another user or app version is discarded unread.
    buster: `${userId}:${Constants.expoConfig?.version}`,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });
  // The library reports and discards an unreadable cache before it rejects.
  const restorationEnd = Promise.allSettled([restoration]);

  return async () => {
    isStopped = true;
    unsubscribe();
    await restorationEnd;
  };
}

/** Erases the cache from memory and from `storage`. */
export async function eraseQueryCache(storage: CacheStorage): Promise<void> {
  queryClient.clear();
  await storage.removeItem(STORAGE_KEY);
}
