import { expect } from 'vitest';
import {
  createTestBusiness,
  createTestUser,
  postBooking,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  createAsOwner,
  createTestBooking,
  getAsOwner,
  listNames,
  sendAsOwner,
} from '../../../test/panel-factories.ts';
import { toInstant, TUESDAY } from '../../../test/time.ts';

const BLOW_DRY = { name: 'Fön', durationMin: 15, priceKurus: 10000 };

test('by default every resource performs a new service', async ({ server }) => {
  const business = await createTestBusiness(server, {
    resourceNames: ['Emre', 'Hakan'],
  });

  const service = await createAsOwner(business, '/services', BLOW_DRY);

  expect(service).toMatchObject({
    ...BLOW_DRY,
    resourceIds: business.resources.map(({ id }) => id),
  });
});

test.for([
  ['durationMin', 4],
  ['durationMin', 481],
  ['priceKurus', -1],
  ['priceKurus', 250.5],
])('a service with %s %d is refused', async ([field, value], { server }) => {
  const business = await createTestBusiness(server);

  const { body } = await sendAsOwner(business, 'post', '/services', {
    ...BLOW_DRY,
    [field]: value,
  }).expect(400);

  expect(body.fieldErrors).toHaveProperty(field);
});

test('a new price applies to new bookings only', async ({ server }) => {
  const business = await createTestBusiness(server);
  const earlier = await createTestBooking(
    business,
    toInstant(TUESDAY, '10:00'),
  );

  await sendAsOwner(business, 'patch', `/services/${business.services[0].id}`, {
    priceKurus: 30000,
  }).expect(200);

  const later = await createTestBooking(business, toInstant(TUESDAY, '11:00'));
  expect(later.totalKurus).toBe(30000);
  expect(
    (await getAsOwner(business, `/bookings/${earlier.id}`)).totalKurus,
  ).toBe(25000);
});

test('services follow a new order', async ({ server }) => {
  const business = await createTestBusiness(server);
  const ids = business.services.map(({ id }) => id).reverse();

  await sendAsOwner(business, 'put', '/service-order', { ids }).expect(204);

  expect(listNames((await getAsOwner(business, '/catalog')).services)).toEqual([
    'Sakal tıraşı',
    'Saç kesimi',
  ]);
});

test('deleting a service lists only the future bookings that include it', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const [haircut, shave] = business.services;
  await createTestBooking(business, toInstant(TUESDAY, '09:00'));
  const booking = await createTestBooking(
    business,
    toInstant(TUESDAY, '10:00'),
    { serviceIds: [haircut.id, shave.id] },
  );

  const { body } = await sendAsOwner(
    business,
    'delete',
    `/services/${shave.id}`,
  ).expect(409);

  expect(body.affectedBookings).toMatchObject([{ id: booking.id }]);
});

test('a deleted service cannot be booked', async ({ server }) => {
  const business = await createTestBusiness(server);

  await sendAsOwner(
    business,
    'delete',
    `/services/${business.services[0].id}`,
  ).expect(204);

  const { body } = await postBooking(
    business.owner,
    business,
    toInstant(TUESDAY, '10:00'),
  );
  expect(body.code).toBe('not_found');
});

test('time that a deleted service frees triggers alerts', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const customer = await createTestUser(server);
  const [haircut, shave] = business.services;
  const { start } = await createTestBooking(
    business,
    toInstant(TUESDAY, '10:00'),
  );
  await customer.api
    .post('/alerts')
    .send({ businessId: business.id, serviceIds: [shave.id], start })
    .expect(201);

  await sendAsOwner(
    business,
    'delete',
    `/services/${haircut.id}?onAffected=cancel`,
  ).expect(204);

  expect((await customer.api.get('/notices')).body.items).toMatchObject([
    { kind: 'freed' },
  ]);
});
