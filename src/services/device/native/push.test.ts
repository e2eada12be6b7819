import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { nativePush } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({
    remove: jest.fn(),
  })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const PUSH_DATA = {
  noticeId: 'notice-1',
  target: { type: 'booking', bookingId: 'booking-1' },
};
const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getLastNotificationResponse.mockReturnValue(null);
});

test.each([
  [
    'iOS before the prompt',
    'undetermined',
    { status: 'undetermined', granted: false, canAskAgain: true },
  ],
  [
    'Android 13 before the prompt',
    'undetermined',
    { status: 'denied', granted: false, canAskAgain: true },
  ],
  [
    'a final refusal',
    'denied',
    { status: 'denied', granted: false, canAskAgain: false },
  ],
  [
    'a grant',
    'granted',
    { status: 'granted', granted: true, canAskAgain: true },
  ],
])('reads %s as %s', async (_, expectedPermission, status) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await nativePush.getPermission()).toBe(expectedPermission);
});

test("creates the server's channel before it asks for permission", async () => {
  const calls = [];
  Notifications.setNotificationChannelAsync.mockImplementation(
    async (channelId) => calls.push(channelId),
  );
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    calls.push('prompt');
    return { granted: true };
  });

  await nativePush.requestPermission();

  expect(calls).toEqual(['default', 'prompt']);
});

test('returns the device token with its platform', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({
    type: Platform.OS,
    data: 'token-1',
  });

  expect(await nativePush.getToken()).toEqual({
    platform: Platform.OS,
    token: 'token-1',
  });
});

test('reports a replaced token', () => {
  const listener = jest.fn();
  nativePush.subscribeToToken(listener);

  Notifications.addPushTokenListener.mock.calls[0][0]({
    type: Platform.OS,
    data: 'token-2',
  });

  expect(listener).toHaveBeenCalledWith({
    platform: Platform.OS,
    token: 'token-2',
  });
});

test('reports the tap that launched the app, and clears it', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(
    createResponse(PUSH_DATA),
  );
  const listener = jest.fn();
  expect(nativePush.hasPendingTap()).toBe(true);

  nativePush.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  ['reports a tap while the app runs', PUSH_DATA, [[PUSH_DATA]]],
  ['ignores a tap on a notification without a target', {}, []],
])('%s', (_, data, expectedCalls) => {
  const listener = jest.fn();
  nativePush.subscribeToTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](
    createResponse(data),
  );

  expect(listener.mock.calls).toEqual(expectedCalls);
});

test('shows a push that arrives in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
  });
});
