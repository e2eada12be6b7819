import { expect } from 'vitest';
import {
  createTestBusiness,
  createTestUser,
  postManualBooking,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  PHONE,
  receiveCode,
  requestCode,
  signIn,
  verifyCode,
} from '../../../test/sign-in.ts';
import { MONDAY, toInstant } from '../../../test/time.ts';

function sendWrongCodes(server, attemptCount) {
  const isZeroCode = server.smsGateway.findLatestCode(PHONE) === '000000';
  return Promise.all(
    Array.from({ length: attemptCount }, () =>
      verifyCode(server, isZeroCode ? '111111' : '000000'),
    ),
  );
}

test('a first sign-in creates a user without a name', async ({ server }) => {
  const code = await receiveCode(server);

  const { body } = await server.api
    .post('/auth/verify')
    .send({ phone: PHONE, code, locale: 'en' });

  expect(body).toMatchObject({
    isNew: true,
    user: { phone: PHONE, name: '', locale: 'en', memberships: [] },
  });
});

test('a later sign-in returns the same user', async ({ server }) => {
  const { user } = await signIn(server);

  expect(await signIn(server)).toMatchObject({ isNew: false, user });
});

test('a code works once, also under parallel requests', async ({ server }) => {
  const code = await receiveCode(server);

  const responses = await Promise.all([
    verifyCode(server, code),
    verifyCode(server, code),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test.for([
  [599, 200],
  [600, 400],
])(
  '%i seconds after sending, the code gets %i',
  async ([seconds, expectedStatus], { server }) => {
    const code = await receiveCode(server);
    server.clock.advanceSeconds(seconds);

    expect((await verifyCode(server, code)).status).toBe(expectedStatus);
  },
);

test('a phone that was sent no code gets code_expired', async ({ server }) => {
  expect((await verifyCode(server, '123456')).body.code).toBe('code_expired');
});

test('a resend replaces the code', async ({ server }) => {
  const firstCode = await receiveCode(server);
  server.clock.advanceSeconds(60);
  await requestCode(server);

  expect((await verifyCode(server, firstCode)).body.code).toBe('invalid_code');
});

test('a wrong code reports the remaining attempts', async ({ server }) => {
  await requestCode(server);

  const [response] = await sendWrongCodes(server, 1);

  expect(response.body).toMatchObject({
    code: 'invalid_code',
    remainingAttemptCount: 4,
  });
});

test('five wrong codes lock both calls for 10 minutes', async ({ server }) => {
  const code = await receiveCode(server);
  await sendWrongCodes(server, 5);

  const expectedError = { code: 'phone_locked', retryAfterSec: 600 };
  expect((await verifyCode(server, code)).body).toMatchObject(expectedError);
  expect((await requestCode(server)).body).toMatchObject(expectedError);
});

test('sign-in works again after the lock', async ({ server }) => {
  await requestCode(server);
  await sendWrongCodes(server, 5);
  server.clock.advanceSeconds(600);

  expect((await signIn(server)).isNew).toBe(true);
});

test('a resend does not reset the count of wrong codes', async ({ server }) => {
  await requestCode(server);
  await sendWrongCodes(server, 4);
  server.clock.advanceSeconds(60);
  await requestCode(server);

  const [response] = await sendWrongCodes(server, 1);

  expect(response.body.code).toBe('phone_locked');
});

test('parallel guesses count one by one', async ({ server }) => {
  await requestCode(server);

  const responses = await sendWrongCodes(server, 30);

  const codes = responses.map(({ body }) => body.code);
  expect(codes.filter((code) => code === 'invalid_code')).toHaveLength(4);
  expect(codes.filter((code) => code === 'phone_locked')).toHaveLength(26);
});

test('an address is limited in its attempts', async ({ startInstance }) => {
  const server = await startInstance({
    environment: { VERIFY_HOURLY_LIMIT_PER_ADDRESS: '1' },
  });
  await verifyCode(server, '123456');

  expect((await verifyCode(server, '123456')).body.code).toBe('rate_limited');
});

test('a first sign-in links the bookings that staff made for the phone', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const { body: booking } = await postManualBooking(
    business,
    toInstant(MONDAY, '15:00'),
    { customerPhone: PHONE },
  );
  const { token } = await signIn(server);

  const { body } = await server.api
    .get('/bookings')
    .auth(token, { type: 'bearer' });

  expect(body.items).toMatchObject([{ id: booking.id }]);
});

test('a first sign-in accepts a waiting invitation', async ({ server }) => {
  const business = await createTestBusiness(server);
  await business.owner.api
    .post(`${business.panelPath}/members`)
    .send({ phone: PHONE, permissions: ['agenda'] });

  const { user } = await signIn(server);

  expect(user.memberships).toMatchObject([
    { businessId: business.id, permissions: ['agenda'] },
  ]);
});

test('sign-out revokes only its own token', async ({ server }) => {
  const user = await createTestUser(server);
  const { token: otherToken } = await signIn(server, user.phone);

  await user.api.delete('/auth/session').expect(204);

  expect((await user.api.get('/me')).status).toBe(401);
  expect(
    (await server.api.get('/me').auth(otherToken, { type: 'bearer' })).status,
  ).toBe(200);
});
