import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { createErrorReply, mockApi } from '@test/api-mock';
import { startConnectivityMonitor } from './connectivity';

const UNAVAILABLE_REPLY = createErrorReply(503, 'service_unavailable');
let stopMonitor;

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  stopMonitor = startConnectivityMonitor();
});

afterEach(() => stopMonitor());

test("turns off NetInfo's own reachability request", () => {
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('goes offline when the API fails after a network change', async () => {
  mockApi({ 'GET /health': UNAVAILABLE_REPLY });

  await addEventListener.mock.lastCall[0]({ isConnected: true });

  expect(onlineManager.isOnline()).toBe(false);
});

test('comes back online once the API answers', async () => {
  onlineManager.setOnline(false);
  mockApi({ 'GET /health': UNAVAILABLE_REPLY });
  await jest.advanceTimersByTimeAsync(3000);
  expect(onlineManager.isOnline()).toBe(false);

  mockApi({ 'GET /health': {} });
  await jest.advanceTimersByTimeAsync(3000);

  expect(onlineManager.isOnline()).toBe(true);
});

test.each([
  ['online', true, true],
  ['in the background', false, false],
])('does not poll while %s', async (_, isOnline, isFocused) => {
  const requests = mockApi({});
  onlineManager.setOnline(isOnline);
  focusManager.setFocused(isFocused);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(requests).toEqual([]);
});
