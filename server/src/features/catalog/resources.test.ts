import { expect } from 'vitest';
import {
  createTestBusiness,
  createTestPitch,
  postBooking,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  createAsOwner,
  createTestBooking,
  getAsOwner,
  getBookingStatus,
  getDaySlots,
  sendAsOwner,
} from '../../../test/panel-factories.ts';
import { MONDAY, toInstant, TUESDAY } from '../../../test/time.ts';

async function createBookedBarber(server) {
  const business = await createTestBusiness(server, {
    resourceNames: ['Emre', 'Hakan'],
  });
  const booking = await createTestBooking(
    business,
    toInstant(TUESDAY, '10:00'),
  );
  return { business, booking, path: `/resources/${booking.resourceId}` };
}

test('a new resource is active, last in the catalog and of the kind of its business', async ({
  server,
}) => {
  const pitch = await createTestPitch(server);

  await createAsOwner(pitch, '/resources', { name: 'Kapalı saha' });

  expect((await getAsOwner(pitch, '/catalog')).resources).toMatchObject([
    { name: 'Saha 1' },
    { name: 'Kapalı saha', kind: 'pitch', active: true, weeklyHours: null },
  ]);
});

test('a barbershop cannot have a pitch', async ({ server }) => {
  const business = await createTestBusiness(server);

  const { body } = await sendAsOwner(business, 'post', '/resources', {
    name: 'Saha',
    kind: 'pitch',
  }).expect(400);

  expect(body.fieldErrors).toHaveProperty('kind');
});

test('a business holds at most 30 resources', async ({ server }) => {
  const business = await createTestBusiness(server, {
    resourceNames: Array(30).fill('Emre'),
  });

  const { body } = await sendAsOwner(business, 'post', '/resources', {
    name: 'Hakan',
  });

  expect(body.code).toBe('item_limit_reached');
});

test("setting a resource's services leaves the other resources' as they were", async ({
  server,
}) => {
  const business = await createTestBusiness(server, {
    resourceNames: ['Emre', 'Hakan'],
  });
  const [haircut, shave] = business.services;

  await sendAsOwner(
    business,
    'patch',
    `/resources/${business.resources[0].id}`,
    { name: 'Emre Usta', serviceIds: [shave.id] },
  ).expect(200);

  expect((await getAsOwner(business, '/catalog')).resources).toMatchObject([
    { name: 'Emre Usta', serviceIds: [shave.id] },
    { name: 'Hakan', serviceIds: [haircut.id, shave.id] },
  ]);
});

test('a new order decides who gets a booking for any staff', async ({
  server,
}) => {
  const business = await createTestBusiness(server, {
    resourceNames: ['Emre', 'Hakan'],
  });
  const ids = business.resources.map(({ id }) => id).reverse();

  await sendAsOwner(business, 'put', '/resource-order', { ids }).expect(204);

  const { body } = await postBooking(
    business.owner,
    business,
    toInstant(MONDAY, '10:00'),
  );
  expect(body.resourceName).toBe('Hakan');
});

test('an order that omits a resource is refused', async ({ server }) => {
  const business = await createTestBusiness(server, {
    resourceNames: ['Emre', 'Hakan'],
  });

  const { body } = await sendAsOwner(business, 'put', '/resource-order', {
    ids: [business.resources[1].id],
  }).expect(400);

  expect(body.fieldErrors).toHaveProperty('ids');
});

test('deactivating a resource lists its future bookings first', async ({
  server,
}) => {
  const { business, booking, path } = await createBookedBarber(server);

  const { body } = await sendAsOwner(business, 'patch', path, {
    active: false,
  }).expect(409);

  expect(body.affectedBookings).toMatchObject([
    { id: booking.id, customerName: 'Burak Işık', resourceName: 'Emre' },
  ]);
});

test('a reactivated resource offers its slots again', async ({ server }) => {
  const business = await createTestBusiness(server);
  const path = `/resources/${business.resources[0].id}`;
  await sendAsOwner(business, 'patch', path, { active: false }).expect(200);

  await sendAsOwner(business, 'patch', path, { active: true }).expect(200);

  expect((await getDaySlots(business, MONDAY)).slots).toHaveLength(20);
});

test('a deletion that is refused changes nothing', async ({ server }) => {
  const { business, path } = await createBookedBarber(server);

  await sendAsOwner(business, 'delete', path).expect(409);

  expect((await getAsOwner(business, '/catalog')).resources[0]).toMatchObject({
    name: 'Emre',
    active: true,
  });
});

test.for([
  ['keep', 'confirmed'],
  ['cancel', 'cancelled'],
])(
  'deleting a resource with onAffected=%s leaves its booking %s',
  async ([onAffected, expectedStatus], { server }) => {
    const { business, booking, path } = await createBookedBarber(server);

    await sendAsOwner(business, 'delete', path)
      .query({ onAffected })
      .expect(204);

    expect(await getBookingStatus(business, booking)).toBe(expectedStatus);
  },
);

test('a deleted resource leaves the catalog and its services', async ({
  server,
}) => {
  const { business } = await createBookedBarber(server);
  const [emre, hakan] = business.resources;

  await sendAsOwner(business, 'delete', `/resources/${hakan.id}`).expect(204);

  expect(await getAsOwner(business, '/catalog')).toMatchObject({
    resources: [{ name: 'Emre' }],
    services: [{ resourceIds: [emre.id] }, { resourceIds: [emre.id] }],
  });
});
