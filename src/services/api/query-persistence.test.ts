import { createFakeCacheStorage } from '@test/fake-cache-storage';
import { queryClient } from './query-client';
import { eraseQueryCache, startQueryPersistence } from './query-persistence';

const BOOKINGS_KEY = [{ _id: 'listBookings' }];
const SAVE_INTERVAL_MS = 1000;

/** Returns what is stored for user-1 after `changeCache`, and empties the memory as a restart would. */
async function saveCache(changeCache) {
  const storage = createFakeCacheStorage();
  const stopSaving = startQueryPersistence(storage, 'user-1');
  await jest.advanceTimersByTimeAsync(0);
  await changeCache();
  await jest.advanceTimersByTimeAsync(2 * SAVE_INTERVAL_MS);
  const { json } = storage;
  await stopSaving();
  await eraseQueryCache(storage);
  return json;
}

let eraseRestoredCache;

async function restoreCache(json, userId = 'user-1') {
  const storage = createFakeCacheStorage(json);
  const stopSaving = startQueryPersistence(storage, userId);
  eraseRestoredCache = () => stopSaving().then(() => eraseQueryCache(storage));
  await jest.advanceTimersByTimeAsync(0);
  return storage;
}

function storeBookings() {
  queryClient.setQueryData(BOOKINGS_KEY, ['booking-1']);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => eraseRestoredCache?.());

test('restores a list after a restart', async () => {
  await restoreCache(await saveCache(storeBookings));

  expect(queryClient.getQueryData(BOOKINGS_KEY)).toEqual(['booking-1']);
});

test("discards another user's cache", async () => {
  const storage = await restoreCache(await saveCache(storeBookings), 'user-2');

  expect(queryClient.getQueryData(BOOKINGS_KEY)).toBeUndefined();
  expect(storage.json).toBeNull();
});

test('keeps a list whose refetch failed, without the error', async () => {
  const json = await saveCache(() => {
    storeBookings();
    return queryClient.prefetchQuery({
      queryKey: BOOKINGS_KEY,
      queryFn: () => Promise.reject({ authorization: 'Bearer secret' }),
    });
  });

  expect(json).toContain('booking-1');
  expect(json).not.toContain('secret');
});

test('stores no write', async () => {
  const json = await saveCache(() => {
    queryClient
      .getMutationCache()
      .build(queryClient, {}, { status: 'pending', isPaused: true });
  });

  expect(JSON.parse(json).clientState.mutations).toEqual([]);
});

test('drops the oldest queries beyond the size limit', async () => {
  const json = await saveCache(() => {
    for (const ageMin of [3, 1, 2]) {
      queryClient.setQueryData(
        [{ _id: 'getAgenda', ageMin }],
        'x'.repeat(400_000),
        {
          updatedAt: Date.now() - ageMin * 60_000,
        },
      );
    }
  });

  const { queries } = JSON.parse(json).clientState;
  expect(queries.map(({ queryKey }) => queryKey[0].ageMin)).toEqual([1, 2]);
});

test('erasing also cancels a save that is still throttled', async () => {
  const storage = await restoreCache(null);
  storeBookings();
  await jest.advanceTimersByTimeAsync(0);
  storeBookings();

  await eraseRestoredCache();
  await jest.advanceTimersByTimeAsync(2 * SAVE_INTERVAL_MS);

  expect(storage.json).toBeNull();
  expect(queryClient.getQueryData(BOOKINGS_KEY)).toBeUndefined();
});
