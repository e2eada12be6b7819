import { act, renderHook } from '@testing-library/react-native';
import { useDeviceLocation } from './use-device-location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: () => new Promise(() => {}),
}));

jest.useFakeTimers();

test('a position request that never settles times out as unavailable', async () => {
  const { result } = renderHook(() => useDeviceLocation());

  await act(async () => {
    void result.current.requestLocation();
    await jest.advanceTimersByTimeAsync(15_000);
  });

  expect(result.current.status).toBe('unavailable');
});
