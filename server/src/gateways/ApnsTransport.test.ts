import { execFileSync } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { createSecureServer } from 'node:http2';
import { expect, test } from 'vitest';
import { PUSH_NOTICE } from '../../test/notice-factories.ts';
import { startProviderStub } from '../../test/provider-stub.ts';
import { ApnsTransport } from './ApnsTransport.ts';

/** A TLS key followed by its self-signed certificate. */
const TLS_PEM = execFileSync(
  'openssl',
  'req -x509 -newkey rsa:2048 -nodes -keyout - -subj /CN=apns -addext subjectAltName=IP:127.0.0.1'.split(
    ' ',
  ),
  { encoding: 'utf8', stdio: 'pipe' },
);
const SIGNING_KEY = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
}).privateKey.export({ type: 'pkcs8', format: 'pem' });

function startApnsStub(reply) {
  return startProviderStub(
    reply,
    createSecureServer({ key: TLS_PEM, cert: TLS_PEM }),
  );
}

function sendPush(provider, overrides) {
  return new ApnsTransport({
    token: { key: SIGNING_KEY, keyId: 'KEY123', teamId: 'TEAM123' },
    bundleId: 'app.sirasende',
    address: '127.0.0.1',
    port: provider.port,
    ca: [Buffer.from(TLS_PEM.slice(TLS_PEM.indexOf('-----BEGIN CERTIFICATE')))],
    ...overrides,
  }).send('a1b2', PUSH_NOTICE);
}

test('the request has the text, headers and tap data', async () => {
  const provider = await startApnsStub({});

  const result = await sendPush(provider);

  expect(result).toEqual({ status: 'delivered' });
  expect(provider.requests).toMatchObject([
    {
      url: '/3/device/a1b2',
      headers: {
        authorization: expect.stringMatching(/^bearer ey/),
        'apns-topic': 'app.sirasende',
        'apns-push-type': 'alert',
        'apns-collapse-id': PUSH_NOTICE.id,
        'apns-expiration': '1799647200',
      },
      body: {
        aps: { alert: { title: 'Randevun onaylandı', body: 'Usta Makas' } },
        body: { noticeId: PUSH_NOTICE.id, target: PUSH_NOTICE.target },
      },
    },
  ]);
});

test.each([
  [410, 'Unregistered', 'unregistered'],
  [400, 'BadDeviceToken', 'failed'],
  [403, 'InvalidProviderToken', 'failed'],
  [413, 'PayloadTooLarge', 'failed'],
  [403, 'ExpiredProviderToken', 'retry'],
  [429, 'TooManyRequests', 'retry'],
  [500, 'InternalServerError', 'retry'],
  [503, 'ServiceUnavailable', 'retry'],
])('%i %s is %s after one request', async (status, reason, expectedStatus) => {
  const provider = await startApnsStub({ status, body: { reason } });

  expect((await sendPush(provider)).status).toBe(expectedStatus);
  expect(provider.requests).toHaveLength(1);
});

test('a timeout is retried', async () => {
  const provider = await startApnsStub(null);

  expect(await sendPush(provider, { requestTimeout: 200 })).toEqual({
    status: 'retry',
    reason: 'APNs: apn write timeout',
  });
});
