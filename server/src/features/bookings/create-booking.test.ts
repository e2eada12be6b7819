import { describe, expect } from 'vitest';
import {
  countOutcomes,
  createTestBooking,
  createTestManualBooking,
  createTestUsers,
  listNoticeEvents,
  listNoticeParams,
  listRows,
  updateRow,
} from '../../../test/booking-factories.ts';
import {
  createTestBusiness,
  createTestMember,
  createTestPitch,
  createTestUser,
  postBooking,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  FRIDAY,
  MONDAY,
  SATURDAY,
  SUNDAY,
  toInstant,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/time.ts';

const START = toInstant(TUESDAY, '10:00');

async function createBusinessAndUser(server, options) {
  return {
    business: await createTestBusiness(server, options),
    user: await createTestUser(server),
  };
}

test('two services are booked with their summed price and duration', async ({
  server,
}) => {
  const { business, user } = await createBusinessAndUser(server);
  const serviceIds = business.services.map(({ id }) => id);

  const response = await postBooking(user, business, START, { serviceIds });

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    status: 'confirmed',
    source: 'app',
    end: toInstant(TUESDAY, '11:00'),
    totalKurus: 40000,
    resourceName: 'Emre',
    cancelDeadline: toInstant(TUESDAY, '08:00'),
    business: { name: 'Usta Makas', district: 'Kadıköy', photoUrl: null },
  });
});

test('a start in another UTC offset is stored as the same instant', async ({
  server,
}) => {
  const pitch = await createTestPitch(server);

  const booking = await createTestBooking(
    server,
    pitch,
    '2027-01-12T17:00:00+01:00',
  );

  expect(booking).toMatchObject({
    start: toInstant(TUESDAY, '19:00'),
    utcOffsetMin: 180,
  });
});

test('a start after midnight belongs to the date on which the opening began', async ({
  server,
}) => {
  const pitch = await createTestPitch(server);

  const booking = await createTestBooking(
    server,
    pitch,
    toInstant(SATURDAY, '01:00'),
  );

  expect(booking.businessDate).toBe(FRIDAY);
});

test('the customer gets a confirmation notice', async ({ server }) => {
  const business = await createTestBusiness(server);

  const { user } = await createTestBooking(server, business, START);

  expect(await listNoticeParams(server, user)).toEqual([
    {
      event: 'booking_confirmed',
      businessName: 'Usta Makas',
      start: START,
      businessDate: TUESDAY,
    },
  ]);
});

test.for([
  ['agenda', ['customer_booked']],
  ['bookings', ['customer_booked']],
  ['reports', []],
])(
  'a member with the %s permission gets the notices %j',
  async ([permission, expectedEvents], { server }) => {
    const business = await createTestBusiness(server);
    const member = await createTestMember(server, business, [permission]);

    await createTestBooking(server, business, START);

    expect(await listNoticeEvents(server, member)).toEqual(expectedEvents);
  },
);

test.for([
  ['off the grid', toInstant(TUESDAY, '10:10')],
  ['in the past', toInstant('2027-01-09', '10:00')],
  ['at closing time', toInstant(TUESDAY, '19:00')],
  ['on a closed weekday', toInstant(SUNDAY, '10:00')],
  ['beyond 14 days', toInstant('2027-01-25', '10:00')],
])('a start %s is unavailable', async ([, start], { server }) => {
  const { business, user } = await createBusinessAndUser(server);

  const { body } = await postBooking(user, business, start);

  expect(body.code).toBe('slot_unavailable');
});

test("another business's service is not found", async ({ server }) => {
  const { business, user } = await createBusinessAndUser(server);
  const pitch = await createTestPitch(server);

  const response = await postBooking(user, business, START, {
    serviceIds: [pitch.services[0].id],
  });

  expect(response.status).toBe(404);
});

test('a total other than the expected one is refused with the new total', async ({
  server,
}) => {
  const { business, user } = await createBusinessAndUser(server);

  const { body } = await postBooking(user, business, START, {
    expectedTotalKurus: 20000,
  });

  expect(body).toMatchObject({ code: 'price_changed', totalKurus: 25000 });
});

test('a blocked customer cannot book', async ({ server }) => {
  const business = await createTestBusiness(server);
  const { user, customerId } = await createTestBooking(server, business, START);
  await updateRow(server, 'customers', customerId, { isBlocked: true });

  const { body } = await postBooking(
    user,
    business,
    toInstant(FRIDAY, '10:00'),
  );

  expect(body.code).toBe('customer_blocked');
});

test('"any" assigns the first barber who is free', async ({ server }) => {
  const business = await createTestBusiness(server, {
    resourceNames: ['Emre', 'Hakan'],
  });
  await createTestManualBooking(business, START);
  await createTestManualBooking(business, toInstant(TUESDAY, '11:00'), {
    resourceId: business.resources[1].id,
  });

  const booking = await createTestBooking(server, business, START);

  expect(booking.resourceName).toBe('Hakan');
});

test.for([
  ['12:00', new Date(toInstant(MONDAY, '16:00'))],
  ['17:15', null],
])(
  '18:00 booked at %s has the reminder time %s',
  async ([time, expectedDueAt], { server }) => {
    const business = await createTestBusiness(server);
    server.clock.setTime(MONDAY, time);

    await createTestBooking(server, business, toInstant(MONDAY, '18:00'));

    expect(await listRows(server, 'bookings')).toMatchObject([
      { reminderDueAt: expectedDueAt },
    ]);
  },
);

describe('simultaneous requests', () => {
  test('one of 50 customers gets the chair', async ({ server }) => {
    const business = await createTestBusiness(server);
    const users = await createTestUsers(server, 50);

    const responses = await Promise.all(
      users.map((user) => postBooking(user, business, START)),
    );

    expect(countOutcomes(responses)).toEqual({ 201: 1, slot_taken: 49 });
  });

  test('three of ten "any" requests get the three barbers', async ({
    server,
  }) => {
    const business = await createTestBusiness(server, {
      resourceNames: ['Emre', 'Hakan', 'Yusuf'],
    });
    const users = await createTestUsers(server, 10);

    const responses = await Promise.all(
      users.map((user) => postBooking(user, business, START)),
    );

    expect(countOutcomes(responses)).toEqual({ 201: 3, slot_taken: 7 });
    expect(
      responses.flatMap(({ body }) => body.resourceName ?? []).sort(),
    ).toEqual(['Emre', 'Hakan', 'Yusuf']);
  });

  test('a customer gets three of five slots', async ({ server }) => {
    const { business, user } = await createBusinessAndUser(server);
    const times = ['10:00', '11:00', '12:00', '13:00', '14:00'];

    const responses = await Promise.all(
      times.map((time) =>
        postBooking(user, business, toInstant(TUESDAY, time)),
      ),
    );

    expect(countOutcomes(responses)).toEqual({
      201: 3,
      booking_limit_reached: 2,
    });
  });
});

test('a booking that has started no longer counts toward the limit', async ({
  server,
}) => {
  const { business, user } = await createBusinessAndUser(server);
  for (const date of [MONDAY, TUESDAY, WEDNESDAY]) {
    await postBooking(user, business, toInstant(date, '10:00')).expect(201);
  }
  server.clock.setTime(MONDAY, '10:01');

  const response = await postBooking(
    user,
    business,
    toInstant(FRIDAY, '10:00'),
  );

  expect(response.status).toBe(201);
});

describe('Idempotency-Key', () => {
  function postWithKey(user, business, start) {
    return postBooking(user, business, start).set('Idempotency-Key', 'key-1');
  }

  test('five sends make one booking and one notice', async ({ server }) => {
    const { business, user } = await createBusinessAndUser(server);

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => postWithKey(user, business, START)),
    );

    const [booking] = await listRows(server, 'bookings');
    expect(responses.map(({ body }) => body.id)).toEqual(
      Array(5).fill(booking.id),
    );
    expect(await listNoticeEvents(server, user)).toEqual(['booking_confirmed']);
  });

  test('a key sent to two businesses at once is refused by one', async ({
    server,
  }) => {
    const { business, user } = await createBusinessAndUser(server);
    const pitch = await createTestPitch(server);

    const responses = await Promise.all([
      postWithKey(user, business, START),
      postWithKey(user, pitch, START),
    ]);

    expect(countOutcomes(responses)).toEqual({
      201: 1,
      idempotency_key_reused: 1,
    });
  });

  test("a key does not return another user's booking", async ({ server }) => {
    const business = await createTestBusiness(server);
    const [firstUser, secondUser] = await createTestUsers(server, 2);
    await postWithKey(firstUser, business, START).expect(201);

    const { body } = await postWithKey(secondUser, business, START);

    expect(body.code).toBe('slot_taken');
  });
});
