import { expect } from 'vitest';
import {
  createTestBusiness,
  postManualBooking,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  holdTransaction,
  waitForBlockedQueries,
} from '../../../test/lock-races.ts';
import { sendAsOwner } from '../../../test/panel-factories.ts';
import { PHONE, receiveCode, verifyCode } from '../../../test/sign-in.ts';
import { toInstant, TUESDAY } from '../../../test/time.ts';

/** Sends `request` while a first sign-in has linked its records but not committed; returns the token. */
async function sendDuringFirstSignIn(server, request) {
  const code = await receiveCode(server);
  const commit = await holdTransaction(
    server,
    'lock table sessions in share mode',
  );
  const signInPromise = verifyCode(server, code).then();
  await waitForBlockedQueries(server, 1);
  const responsePromise = request.then();
  await waitForBlockedQueries(server, 2).finally(commit);
  await responsePromise;
  return (await signInPromise).body.token;
}

async function getWithToken(server, token, path) {
  return (await server.api.get(path).auth(token, { type: 'bearer' })).body;
}

test('a manual booking during a first sign-in is linked to the account', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const request = postManualBooking(business, toInstant(TUESDAY, '10:00'), {
    customerPhone: PHONE,
  });

  const token = await sendDuringFirstSignIn(server, request);

  expect((await getWithToken(server, token, '/bookings')).items).toHaveLength(
    1,
  );
});

test('an invitation during a first sign-in is linked to the account', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const request = sendAsOwner(business, 'post', '/members', {
    phone: PHONE,
    permissions: ['agenda'],
  });

  const token = await sendDuringFirstSignIn(server, request);

  expect((await getWithToken(server, token, '/me')).memberships).toMatchObject([
    { businessId: business.id },
  ]);
});
