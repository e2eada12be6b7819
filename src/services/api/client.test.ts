import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { createErrorReply, mockApi } from '@test/api-mock';
import { useToastStore } from '@/components/toast-store';
import { i18n } from '@/i18n';
import {
  startSession,
  useSessionStore,
} from '@/services/session/session-store';
import { apiAxios } from './client';
import { getMe } from './generated';

const UNAUTHORIZED_REPLY = createErrorReply(401, 'unauthorized');

function sendRequest() {
  return getMe({ throwOnError: false });
}

beforeEach(async () => {
  await i18n.changeLanguage('en');
  onlineManager.setOnline(true);
  startSession('current-token', { id: 'user-1' });
});

test('goes offline when a request times out after 10 seconds', async () => {
  const adapter = jest
    .fn()
    .mockRejectedValue(new AxiosError('Timeout', AxiosError.ECONNABORTED));
  apiAxios.defaults.adapter = adapter;

  await sendRequest();

  expect(adapter.mock.lastCall[0].timeout).toBe(10_000);
  expect(onlineManager.isOnline()).toBe(false);
});

test.each([
  [502, 'sms_failed', true],
  [503, 'service_unavailable', false],
])('after %d %s, isOnline is %s', async (status, code, expectedIsOnline) => {
  mockApi({ 'GET /me': createErrorReply(status, code) });

  await sendRequest();

  expect(onlineManager.isOnline()).toBe(expectedIsOnline);
});

test('a 401 ends the session and says so', async () => {
  mockApi({ 'GET /me': UNAUTHORIZED_REPLY });

  await sendRequest();

  expect(useSessionStore.getState().token).toBeNull();
  expect(useToastStore.getState().toast.message).toBe(
    'You were signed out. Sign in again.',
  );
});

test('a 401 for an old token keeps the new session', async () => {
  mockApi({
    'GET /me': () => {
      startSession('new-token', { id: 'user-1' });
      return UNAUTHORIZED_REPLY;
    },
  });

  await sendRequest();

  expect(useSessionStore.getState().token).toBe('new-token');
});
