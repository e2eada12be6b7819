import { expect } from 'vitest';
import { listRows } from '../../../test/booking-factories.ts';
import {
  createTestBusiness,
  createTestMember,
  createTestUser,
  postBooking,
  postManualBooking,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  holdTransaction,
  waitForBlockedQueries,
} from '../../../test/lock-races.ts';
import { sendAsOwner } from '../../../test/panel-factories.ts';
import { receiveCode, verifyCode } from '../../../test/sign-in.ts';
import { toInstant, TUESDAY } from '../../../test/time.ts';

const START = toInstant(TUESDAY, '14:00');

/** Sends `request` while `statement` is uncommitted, and commits once the request waits for its lock. */
async function sendDuring(server, statement, values, request) {
  const commit = await holdTransaction(server, statement, values);
  const responsePromise = request.then();
  await waitForBlockedQueries(server, 1);
  await commit();
  return responsePromise;
}

function sendDuringDeletion(server, user, request) {
  const statement = 'delete from users where id = $1';
  return sendDuring(server, statement, [user.id], request);
}

test("a booking that waits for its user's deletion gets 401", async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server);

  const response = await sendDuringDeletion(
    server,
    user,
    postBooking(user, business, START),
  );

  expect(response.status).toBe(401);
});

test("a manual booking that waits for its customer's deletion is saved without an account", async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server);
  const request = postManualBooking(business, START, {
    customerPhone: user.phone,
  });

  await sendDuringDeletion(server, user, request);

  expect(await listRows(server, 'bookings')).toMatchObject([{ userId: null }]);
});

test("a manual booking that waits for its author's deletion gets 401", async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const member = await createTestMember(server, business, ['bookings']);
  const request = postManualBooking({ ...business, owner: member }, START);

  const response = await sendDuringDeletion(server, member, request);

  expect(response.status).toBe(401);
});

test('a booking succeeds while a member whom it notifies is deleted', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const member = await createTestMember(server, business, ['agenda']);
  const request = postBooking(await createTestUser(server), business, START);

  const response = await sendDuringDeletion(server, member, request);

  expect(response.status).toBe(201);
});

test('a customer record that commits during the deletion is anonymized', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server);

  await sendDuring(
    server,
    'insert into customers (business_id, user_id, phone, name, created_at) values ($1, $2, $3, $4, $5)',
    [business.id, user.id, user.phone, user.name, START],
    user.api.delete('/me').expect(204),
  );

  expect(await listRows(server, 'customers')).toMatchObject([
    { name: '', phone: null },
  ]);
});

test("an invitation that waits for its phone's account deletion stays pending", async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server);
  const request = sendAsOwner(business, 'post', '/members', {
    phone: user.phone,
    permissions: ['agenda'],
  });

  const response = await sendDuringDeletion(server, user, request);

  expect(response.body).toMatchObject({ isPending: true });
});

test('a sign-in and the deletion of its account do not deadlock', async ({
  server,
}) => {
  const user = await createTestUser(server);
  const code = await receiveCode(server, user.phone);
  const commit = await holdTransaction(
    server,
    'lock table sessions in share mode',
  );
  const signInPromise = verifyCode(server, code, user.phone).then();
  await waitForBlockedQueries(server, 1);
  const deletionPromise = user.api.delete('/me').then();
  await waitForBlockedQueries(server, 2);

  await commit();

  expect((await deletionPromise).status).toBe(204);
  expect((await signInPromise).status).toBeLessThan(500);
});

test('a first booking that commits just before the anonymization is cancelled', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server);
  const commit = await holdTransaction(
    server,
    'lock table booking_series in share mode',
  );
  const deletionPromise = user.api.delete('/me').expect(204).then();
  await waitForBlockedQueries(server, 1);
  await postBooking(user, business, START).expect(201);

  await commit();
  await deletionPromise;

  expect(await listRows(server, 'bookings')).toMatchObject([
    { status: 'cancelled' },
  ]);
});
