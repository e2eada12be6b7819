import { expect, test } from 'vitest';
import { PUSH_NOTICE } from '../../test/notice-factories.ts';
import { startProviderStub } from '../../test/provider-stub.ts';
import { FixedClock } from '../../test/time.ts';
import { FcmTransport } from './FcmTransport.ts';

function sendPush(provider, overrides) {
  return new FcmTransport({
    baseUrl: provider.url,
    projectId: 'sira-sende',
    authClient: { getAccessToken: async () => ({ token: 'access-token' }) },
    clock: new FixedClock(),
    timeoutMs: 10_000,
    ...overrides,
  }).send('device-token', PUSH_NOTICE);
}

function createErrorReply(status, errorCode, headers) {
  const details = [
    {
      '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError',
      errorCode,
    },
  ];
  return {
    status,
    headers,
    body: { error: { code: status, status: 'ERROR', details } },
  };
}

test('the message has the text, channel, lifetime and tap data', async () => {
  const provider = await startProviderStub({
    body: { name: 'projects/sira-sende/messages/1' },
  });

  const result = await sendPush(provider);

  expect(result).toEqual({ status: 'delivered' });
  expect(provider.requests).toMatchObject([
    {
      url: '/v1/projects/sira-sende/messages:send',
      headers: { authorization: 'Bearer access-token' },
      body: {
        message: {
          token: 'device-token',
          notification: { title: 'Randevun onaylandı', body: 'Usta Makas' },
          data: {
            body: JSON.stringify({
              noticeId: PUSH_NOTICE.id,
              target: PUSH_NOTICE.target,
            }),
          },
          android: {
            priority: 'high',
            ttl: '3600s',
            notification: { channel_id: 'default', tag: PUSH_NOTICE.id },
          },
        },
      },
    },
  ]);
});

test.each([
  [404, 'UNREGISTERED', 'unregistered'],
  [404, undefined, 'failed'],
  [400, 'INVALID_ARGUMENT', 'failed'],
  [401, 'THIRD_PARTY_AUTH_ERROR', 'failed'],
  [403, 'SENDER_ID_MISMATCH', 'failed'],
  [503, 'UNAVAILABLE', 'retry'],
])('%i %s is %s', async (status, errorCode, expectedStatus) => {
  const provider = await startProviderStub(createErrorReply(status, errorCode));

  expect((await sendPush(provider)).status).toBe(expectedStatus);
});

test('a 429 passes on Retry-After', async () => {
  const provider = await startProviderStub(
    createErrorReply(429, 'QUOTA_EXCEEDED', { 'Retry-After': '120' }),
  );

  expect(await sendPush(provider)).toMatchObject({
    status: 'retry',
    retryAfterSec: 120,
  });
});

test('an error page that is not JSON is retried', async () => {
  const provider = await startProviderStub({ status: 502, body: '<html>' });

  expect(await sendPush(provider)).toEqual({
    status: 'retry',
    reason: 'FCM: 502 Bad Gateway',
  });
});

test('a timeout is retried', async () => {
  const provider = await startProviderStub(null);

  expect((await sendPush(provider, { timeoutMs: 50 })).status).toBe('retry');
});
