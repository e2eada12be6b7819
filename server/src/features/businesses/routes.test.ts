import { expect } from 'vitest';
import {
  createTestBusiness,
  createTestUser,
  createWeeklyHours,
  postBooking,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  createTestBooking,
  createUserWithAlert,
  sendAsOwner,
} from '../../../test/panel-factories.ts';
import { MONDAY, toInstant, TUESDAY } from '../../../test/time.ts';

const DETAILS = {
  type: 'barber',
  name: 'Usta Makas',
  phone: '0216 345 00 00',
  address: 'Moda Caddesi No: 48',
  district: 'Kadıköy',
  lat: 40.9833,
  lng: 29.0256,
  slotStepMin: 30,
};
const SETUP = {
  weeklyHours: createWeeklyHours('09:00', '19:00', [1, 2, 3, 4, 5, 6]),
  resources: [{ name: 'Emre' }, { name: 'Hakan' }],
  services: [{ name: 'Saç kesimi', durationMin: 30, priceKurus: 25000 }],
};

test('a business with details alone gets the default cutoff and is not listed', async ({
  server,
}) => {
  const user = await createTestUser(server);

  const { body } = await user.api.post('/businesses').send(DETAILS).expect(201);

  expect(body).toMatchObject({
    phone: '+902163450000',
    cancelCutoffMin: 120,
    isListed: false,
    utcOffsetMin: 180,
  });
});

test('the creator becomes the owner', async ({ server }) => {
  const user = await createTestUser(server);

  const { body } = await user.api.post('/businesses').send(DETAILS);

  expect((await user.api.get('/me')).body.memberships).toMatchObject([
    { businessId: body.id, isOwner: true },
  ]);
});

test('one request with hours and a catalog makes the business bookable', async ({
  server,
}) => {
  const user = await createTestUser(server);

  const { body } = await user.api
    .post('/businesses')
    .send({ ...DETAILS, ...SETUP })
    .expect(201);

  const booking = await postBooking(user, body, toInstant(MONDAY, '10:00'));
  expect(booking.body).toMatchObject({
    resourceName: 'Emre',
    totalKurus: 25000,
  });
});

test.for([
  ['name', { name: '   ' }],
  ['phone', { phone: '0532' }],
  ['lat', { lat: 91 }],
  ['slotStepMin', { slotStepMin: 20 }],
  ['cancelCutoffMin', { cancelCutoffMin: -1 }],
  [
    'services.0.durationMin',
    { services: [{ name: 'Fön', durationMin: 0, priceKurus: 100 }] },
  ],
])(
  'an invalid %s is named in the refusal',
  async ([field, values], { server }) => {
    const user = await createTestUser(server);

    const { body } = await user.api
      .post('/businesses')
      .send({ ...DETAILS, ...values })
      .expect(400);

    expect(Object.keys(body.fieldErrors)).toEqual([field]);
  },
);

test('simultaneous requests cannot give a user more than ten businesses', async ({
  server,
}) => {
  const user = await createTestUser(server);

  const replies = await Promise.all(
    Array.from({ length: 12 }, () =>
      user.api.post('/businesses').send(DETAILS),
    ),
  );

  const refusals = replies.filter(({ status }) => status !== 201);
  expect(refusals.map(({ body }) => body.code)).toEqual([
    'item_limit_reached',
    'item_limit_reached',
  ]);
});

test('an update changes only the given settings', async ({ server }) => {
  const business = await createTestBusiness(server, { cancelCutoffMin: 60 });

  const { body } = await sendAsOwner(business, 'patch', '', {
    name: 'Yeni Makas',
    slotStepMin: 15,
  }).expect(200);

  expect(body).toMatchObject({
    name: 'Yeni Makas',
    slotStepMin: 15,
    cancelCutoffMin: 60,
  });
});

test('an empty update succeeds', async ({ server }) => {
  const business = await createTestBusiness(server);

  const { body } = await sendAsOwner(business, 'patch', '', {}).expect(200);

  expect(body.name).toBe('Usta Makas');
});

test('closing lists the future bookings first', async ({ server }) => {
  const business = await createTestBusiness(server);
  const booking = await createTestBooking(
    business,
    toInstant(TUESDAY, '10:00'),
  );

  const { body } = await sendAsOwner(business, 'delete', '').expect(409);

  expect(body).toMatchObject({
    code: 'bookings_affected',
    affectedBookings: [{ id: booking.id }],
  });
});

test('closing cannot keep bookings', async ({ server }) => {
  const business = await createTestBusiness(server);

  const { body } = await sendAsOwner(
    business,
    'delete',
    '?onAffected=keep',
  ).expect(400);

  expect(body.fieldErrors).toHaveProperty('onAffected');
});

test('closing cancels the future bookings and tells their customers', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const customer = await createTestUser(server);
  await postBooking(customer, business, toInstant(TUESDAY, '10:00'));

  await sendAsOwner(business, 'delete', '?onAffected=cancel').expect(204);

  const notices = await customer.api.get('/notices');
  expect(notices.body.items.map(({ kind }) => kind)).toEqual([
    'cancel',
    'confirm',
  ]);
});

test('closing expires the alerts on the business', async ({ server }) => {
  const business = await createTestBusiness(server);
  const customer = await createUserWithAlert(
    server,
    business,
    toInstant(TUESDAY, '10:00'),
  );

  await sendAsOwner(business, 'delete', '?onAffected=cancel').expect(204);

  expect((await customer.api.get('/alerts')).body.items).toEqual([]);
});

test('a closed business is gone from Discover, its page and its panel', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const { api } = business.owner;

  await sendAsOwner(business, 'delete', '').expect(204);

  expect((await api.get('/businesses')).body.items).toEqual([]);
  expect((await api.get(`/businesses/${business.id}`)).status).toBe(404);
  expect((await sendAsOwner(business, 'get', '/catalog')).status).toBe(403);
});
