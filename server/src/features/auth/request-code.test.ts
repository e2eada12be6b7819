import { expect, vi } from 'vitest';
import { createTestPhone } from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  PHONE,
  receiveCode,
  requestCode,
  verifyCode,
} from '../../../test/sign-in.ts';
import { runSweeps } from '../../jobs/sweeps.ts';

function failNextSms(server) {
  vi.spyOn(server.smsGateway, 'send').mockRejectedValueOnce(new Error('down'));
}

async function requestStatusFrom(server, forwardedFor) {
  const response = await requestCode(server, createTestPhone()).set(
    'X-Forwarded-For',
    forwardedFor,
  );
  return response.status;
}

test.for(['0532 000 00 00', '5320000000', '+90 (532) 000-00-00'])(
  'the spelling %s is sent a code as E.164',
  async (phone, { server }) => {
    const response = await requestCode(server, phone);

    expect(response.body).toEqual({ phone: PHONE, resendAfterSec: 60 });
    expect(server.smsGateway.findLatestCode(PHONE)).toMatch(/^\d{6}$/);
  },
);

test.for(['abc', '0532', '0216 345 00 00'])(
  'the phone %s gets a field error and no SMS',
  async (phone, { server }) => {
    const response = await requestCode(server, phone);

    expect(response.body.fieldErrors).toHaveProperty('phone');
    expect(server.smsGateway.messages).toEqual([]);
  },
);

test.for([
  ['tr', /^Sira Sende giris kodun: \d{6}\. Kimseyle paylasma\.$/],
  ['en', /^Your Sira Sende code: \d{6}\. Do not share it\.$/],
])(
  'the SMS is ASCII text in the locale %s',
  async ([locale, expectedText], { server }) => {
    await server.api.post('/auth/code').send({ phone: PHONE, locale });

    expect(server.smsGateway.messages[0].text).toMatch(expectedText);
  },
);

test('a country outside the configured list is refused', async ({ server }) => {
  const response = await requestCode(server, '+33612345678');

  expect(response.body.code).toBe('country_not_supported');
});

test('the database does not hold the code', async ({ server }) => {
  const code = await receiveCode(server);

  const { codeHash } = await server.db
    .selectFrom('signInCodes')
    .select('codeHash')
    .executeTakeFirstOrThrow();

  expect(codeHash).not.toContain(code);
});

test('a resend within 60 seconds is refused with the remaining time', async ({
  server,
}) => {
  await requestCode(server);
  server.clock.advanceSeconds(45);

  const response = await requestCode(server);

  expect(response.body).toMatchObject({
    code: 'resend_too_soon',
    retryAfterSec: 15,
  });
  expect(response.headers['retry-after']).toBe('15');
});

test('parallel requests send one SMS', async ({ server }) => {
  await Promise.all(Array.from({ length: 30 }, () => requestCode(server)));

  expect(server.smsGateway.messages).toHaveLength(1);
});

test('a failed SMS uses up neither the resend timer nor the limit of the phone', async ({
  startInstance,
}) => {
  const server = await startInstance({
    environment: { SMS_HOURLY_LIMIT_PER_PHONE: '1', LOG_LEVEL: 'silent' },
  });
  failNextSms(server);

  const failure = await requestCode(server);
  const retry = await requestCode(server);

  expect(failure.body.code).toBe('sms_failed');
  expect(retry.status).toBe(200);
});

test('a failed resend leaves the previous code valid', async ({
  startInstance,
}) => {
  const server = await startInstance({ environment: { LOG_LEVEL: 'silent' } });
  const code = await receiveCode(server);
  server.clock.advanceSeconds(60);
  failNextSms(server);
  await requestCode(server).expect(502);

  expect((await verifyCode(server, code)).status).toBe(200);
});

test('a phone is limited per hour', async ({ startInstance }) => {
  const server = await startInstance({
    environment: { SMS_HOURLY_LIMIT_PER_PHONE: '1' },
  });
  await requestCode(server);
  server.clock.advanceSeconds(60);

  const response = await requestCode(server);

  expect(response.body).toMatchObject({
    code: 'rate_limited',
    retryAfterSec: expect.any(Number),
  });
});

test('the daily limit counts the messages of every instance', async ({
  startInstance,
}) => {
  const environment = { SMS_DAILY_LIMIT: '1' };
  await requestCode(await startInstance({ environment }), createTestPhone());

  const response = await requestCode(await startInstance({ environment }));

  expect(response.body.code).toBe('rate_limited');
});

test('without a trusted proxy, X-Forwarded-For does not change the address', async ({
  startInstance,
}) => {
  const server = await startInstance({
    environment: { SMS_HOURLY_LIMIT_PER_ADDRESS: '1' },
  });
  await requestStatusFrom(server, '192.0.2.1');

  expect(await requestStatusFrom(server, '192.0.2.2')).toBe(429);
});

test.for([
  ['another client has its own limit', '192.0.2.1', '192.0.2.2', 200],
  [
    'a value that the client adds is ignored',
    '192.0.2.1',
    '192.0.2.2, 192.0.2.1',
    429,
  ],
  ['an IPv6 /64 shares one limit', '2001:db8::1', '2001:db8::ffff', 429],
  ['another IPv6 /64 has its own limit', '2001:db8::1', '2001:db8:0:1::1', 200],
])(
  'behind a trusted proxy, %s',
  async ([, firstHeader, secondHeader, expectedStatus], { startInstance }) => {
    const server = await startInstance({
      environment: {
        SMS_HOURLY_LIMIT_PER_ADDRESS: '1',
        TRUSTED_PROXIES: '127.0.0.1',
      },
    });
    await requestStatusFrom(server, firstHeader);

    expect(await requestStatusFrom(server, secondHeader)).toBe(expectedStatus);
  },
);

test('the sweep deletes the phone of an abandoned sign-in', async ({
  server,
}) => {
  await requestCode(server);
  server.clock.advanceSeconds(25 * 3600);

  await runSweeps(server.context);

  expect(
    await server.db.selectFrom('signInCodes').selectAll().execute(),
  ).toEqual([]);
});

test.for([
  ['a refused message does not count', new Error('HTTP 503'), 200],
  [
    'a message that timed out counts',
    new DOMException('', 'TimeoutError'),
    429,
  ],
])(
  '%s toward the daily limit',
  async ([, error, expectedStatus], { startInstance }) => {
    const server = await startInstance({
      environment: { SMS_DAILY_LIMIT: '1', LOG_LEVEL: 'silent' },
    });
    vi.spyOn(server.smsGateway, 'send').mockRejectedValueOnce(error);
    await requestCode(server).expect(502);

    const response = await requestCode(server);

    expect(response.status).toBe(expectedStatus);
  },
);
