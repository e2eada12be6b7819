import { expect } from 'vitest';
import {
  createTestBusiness,
  createTestMember,
  createTestUser,
  postBooking,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { listNoticesOfKind } from '../../../test/notice-factories.ts';
import { signIn } from '../../../test/sign-in.ts';
import { MONDAY, toInstant, TUESDAY } from '../../../test/time.ts';
import { runSweeps } from '../../jobs/sweeps.ts';

const START = toInstant(MONDAY, '09:00');

async function createBookedCustomer(server) {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server, { name: 'Zeynep Arslan' });
  await postBooking(user, business, START).expect(201);
  return { business, user };
}

function listConfirmedBookings(server) {
  return server.db
    .selectFrom('bookings')
    .select('id')
    .where('status', '=', 'confirmed')
    .execute();
}

async function dumpDatabase(server) {
  const { rows } = await server.pool.query(
    "select schema_to_xml('public', false, false, '')::text as dump",
  );
  return rows[0].dump;
}

test('deletion cancels future bookings, also past the cutoff', async ({
  server,
}) => {
  const { user } = await createBookedCustomer(server);

  await user.api.delete('/me').expect(204);

  expect(await listConfirmedBookings(server)).toEqual([]);
});

test('deletion notifies the alerts on the freed slots', async ({ server }) => {
  const { business, user } = await createBookedCustomer(server);
  const waitingUser = await createTestUser(server);
  await waitingUser.api.post('/alerts').send({
    businessId: business.id,
    serviceIds: [business.services[0].id],
    start: START,
  });

  await user.api.delete('/me');

  expect(await listNoticesOfKind(waitingUser, 'freed')).toHaveLength(1);
});

test('no table keeps the name, phone, id or note of a deleted user', async ({
  server,
}) => {
  const { business, user } = await createBookedCustomer(server);
  await createTestMember(server, business, ['agenda'], user);
  await server.db
    .updateTable('customers')
    .set({ note: 'Zeynep, kısa' })
    .execute();
  expect(await dumpDatabase(server)).toContain(user.phone);

  await user.api.delete('/me');

  const personalData = new RegExp(
    `zeynep|${user.phone.slice(3)}|${user.id}`,
    'i',
  );
  expect(await dumpDatabase(server)).not.toMatch(personalData);
});

test("the business's revenue stays", async ({ server }) => {
  const { business, user } = await createBookedCustomer(server);
  server.clock.setTime(TUESDAY, '08:00');
  await runSweeps(server.context);

  await user.api.delete('/me').expect(204);

  const { body } = await business.owner.api
    .get(`${business.panelPath}/reports`)
    .query({ from: MONDAY, to: MONDAY });
  expect(body.revenueKurus).toBe(25000);
});

test('a series of the deleted user is not extended', async ({ server }) => {
  const { business, user } = await createBookedCustomer(server);
  await business.owner.api
    .post(`${business.panelPath}/series`)
    .send({
      customerName: user.name,
      customerPhone: user.phone,
      serviceIds: [business.services[0].id],
      resourceId: business.resources[0].id,
      weekday: 2,
      startTime: '15:00',
      startDate: TUESDAY,
    })
    .expect(201);

  await user.api.delete('/me');
  server.clock.setTime('2027-03-01', '08:00');
  await runSweeps(server.context);

  expect(await listConfirmedBookings(server)).toEqual([]);
});

test('an owner is refused and keeps their bookings', async ({ server }) => {
  const { user } = await createBookedCustomer(server);
  await createTestBusiness(server, { owner: user });

  const response = await user.api.delete('/me');

  expect(response.body.code).toBe('business_owned');
  expect(await listConfirmedBookings(server)).toHaveLength(1);
});

test('the phone starts a new account afterwards', async ({ server }) => {
  const { user } = await createBookedCustomer(server);
  await user.api.delete('/me');

  const { isNew, token } = await signIn(server, user.phone);

  const { body } = await server.api
    .get('/bookings?period=past')
    .auth(token, { type: 'bearer' });
  expect(isNew).toBe(true);
  expect(body.items).toEqual([]);
});

test('a booking made during the deletion does not survive it', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server);

  await Promise.all([
    postBooking(user, business, START),
    user.api.delete('/me').expect(204),
  ]);

  expect(await listConfirmedBookings(server)).toEqual([]);
});
