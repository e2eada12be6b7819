import { act } from '@testing-library/react-native';
import { createFakeCacheStorage } from '@test/fake-cache-storage';
import { renderScreen } from '@test/render-screen';
import { confirmDiscard } from '@/components/confirmation-store';
import { queryClient } from '@/services/api/query-client';
import { endSession, useIsSignedIn } from '@/services/session/session-store';
import { SessionEffects } from './SessionEffects';

jest.mock('./use-live-updates', () => ({ useLiveUpdates: jest.fn() }));
jest.mock('./use-user-sync');

const BOOKINGS_KEY = [{ _id: 'listBookings' }];

function SignedInEffects() {
  return useIsSignedIn() && <SessionEffects />;
}

async function renderSession() {
  const cacheStorage = createFakeCacheStorage();
  const { unmount } = renderScreen(<SignedInEffects />, {
    deviceServices: { cacheStorage },
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  queryClient.setQueryData(BOOKINGS_KEY, ['booking-1']);
  await act(() => jest.runAllTimersAsync());
  return { cacheStorage, unmount };
}

beforeEach(() => jest.useFakeTimers());

test('keeps the offline cache when the app unmounts while signed in', async () => {
  const { cacheStorage, unmount } = await renderSession();

  unmount();
  await jest.runAllTimersAsync();

  expect(cacheStorage.json).toContain('booking-1');
});

test('signing out erases the offline cache', async () => {
  const { cacheStorage } = await renderSession();

  act(endSession);
  await act(() => jest.runAllTimersAsync());

  expect(cacheStorage.json).toBeNull();
  expect(queryClient.getQueryData(BOOKINGS_KEY)).toBeUndefined();
});

test('signing out declines an open confirmation', async () => {
  await renderSession();
  let confirmation;
  act(() => void (confirmation = confirmDiscard()));

  act(endSession);

  expect(await confirmation).toBe(false);
});
