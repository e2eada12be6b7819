import { expect } from 'vitest';
import {
  createTestBusiness,
  createTestPitch,
  createWeeklyHours,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  createTestBooking,
  getAsOwner,
  getBookingStatus,
  getDaySlots,
  sendAsOwner,
} from '../../../test/panel-factories.ts';
import {
  FRIDAY,
  MONDAY,
  SATURDAY,
  toInstant,
  toLocalTime,
  TUESDAY,
} from '../../../test/time.ts';

const LUNCH = {
  weekdays: [1],
  startTime: '10:00',
  endTime: '11:00',
  label: 'Mola',
};

function putHours(business, weeklyHours) {
  return sendAsOwner(business, 'put', '/hours', { weeklyHours });
}

function putResourceHours(business, hours) {
  const path = `/resources/${business.resources[0].id}/hours`;
  return sendAsOwner(business, 'put', path, {
    weeklyHours: null,
    breaks: [],
    ...hours,
  });
}

async function listStartTimes(business, date) {
  const { slots } = await getDaySlots(business, date);
  return slots.map(({ start }) => toLocalTime(start));
}

test('new hours apply from today', async ({ server }) => {
  const business = await createTestBusiness(server);

  await putHours(business, createWeeklyHours('10:00', '11:00', [1])).expect(
    200,
  );

  expect(await listStartTimes(business, MONDAY)).toEqual(['10:00', '10:30']);
});

test('an absent day is closed', async ({ server }) => {
  const business = await createTestBusiness(server);

  await putHours(business, createWeeklyHours('10:00', '11:00', [1])).expect(
    200,
  );

  expect((await getDaySlots(business, TUESDAY)).isClosed).toBe(true);
});

test('a change past midnight applies to the opening that is under way', async ({
  server,
}) => {
  const pitch = await createTestPitch(server);
  server.clock.setTime(TUESDAY, '01:15');

  await putHours(pitch, createWeeklyHours('10:00', '03:00')).expect(200);

  expect(await listStartTimes(pitch, MONDAY)).toEqual(['01:30', '02:00']);
});

test.for([
  ['weeklyHours', createWeeklyHours('09:00', '19:00', [1, 1])],
  ['weeklyHours.0.open', createWeeklyHours('9:00', '19:00', [1])],
  [
    'weeklyHours.0.close',
    [
      { day: 6, open: '18:00', close: '10:00' },
      { day: 0, open: '09:00', close: '19:00' },
    ],
  ],
])('an invalid %s is refused', async ([field, weeklyHours], { server }) => {
  const business = await createTestBusiness(server);

  const { body } = await putHours(business, weeklyHours).expect(400);

  expect(Object.keys(body.fieldErrors)).toEqual([field]);
});

test('shorter hours list only the bookings that no longer fit', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  await createTestBooking(business, toInstant(TUESDAY, '16:30'));
  const late = await createTestBooking(business, toInstant(TUESDAY, '17:00'));

  const { body } = await putHours(
    business,
    createWeeklyHours('09:00', '17:15'),
  ).expect(409);

  expect(body.affectedBookings).toMatchObject([{ id: late.id }]);
});

test('an earlier close lists a booking past midnight', async ({ server }) => {
  const pitch = await createTestPitch(server);
  const booking = await createTestBooking(pitch, toInstant(SATURDAY, '01:00'));

  const { body } = await putHours(
    pitch,
    createWeeklyHours('10:00', '00:00'),
  ).expect(409);

  expect(body.affectedBookings).toMatchObject([{ id: booking.id }]);
});

test('a booking that was already outside hours is not listed again', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  await createTestBooking(business, toInstant(TUESDAY, '20:00'));

  const { status } = await putHours(
    business,
    createWeeklyHours('10:00', '19:00'),
  );

  expect(status).toBe(200);
});

test.for([
  ['keep', 'confirmed'],
  ['cancel', 'cancelled'],
])(
  'onAffected=%s leaves a booking outside the new hours %s',
  async ([onAffected, expectedStatus], { server }) => {
    const business = await createTestBusiness(server);
    const booking = await createTestBooking(
      business,
      toInstant(TUESDAY, '18:00'),
    );

    await putHours(business, createWeeklyHours('09:00', '17:00'))
      .query({ onAffected })
      .expect(200);

    expect(await getBookingStatus(business, booking)).toBe(expectedStatus);
  },
);

test("slots follow a resource's own hours and breaks", async ({ server }) => {
  const business = await createTestBusiness(server);

  await putResourceHours(business, {
    weeklyHours: createWeeklyHours('08:00', '12:00', [1]),
    breaks: [LUNCH],
  }).expect(200);

  expect(await listStartTimes(business, MONDAY)).toEqual([
    '09:00',
    '09:30',
    '11:00',
    '11:30',
  ]);
});

test("a new break lists only that resource's bookings", async ({ server }) => {
  const business = await createTestBusiness(server, {
    resourceNames: ['Emre', 'Hakan'],
  });
  const start = toInstant(MONDAY, '10:30');
  await createTestBooking(business, start);
  await createTestBooking(business, start, {
    resourceId: business.resources[1].id,
  });

  const { body } = await putResourceHours(business, { breaks: [LUNCH] }).expect(
    409,
  );

  expect(body.affectedBookings).toMatchObject([{ resourceName: 'Emre' }]);
});

test('a break that ends when it starts is refused', async ({ server }) => {
  const business = await createTestBusiness(server);

  const { body } = await putResourceHours(business, {
    breaks: [{ ...LUNCH, endTime: '10:00' }],
  }).expect(400);

  expect(Object.keys(body.fieldErrors)).toEqual(['breaks.0.endTime']);
});

test.for([
  [['10:00', '02:00'], ['00:00', '00:00'], SATURDAY],
  [['10:00', '00:00'], ['10:00', '02:00'], FRIDAY],
])(
  'when hours %j become %j, Saturday 01:00 moves to the business date %s',
  async ([hours, revisedHours, expectedDate], { server }) => {
    const pitch = await createTestPitch(server, {
      weeklyHours: createWeeklyHours(...hours),
    });
    const { id } = await createTestBooking(pitch, toInstant(SATURDAY, '01:00'));

    await putHours(pitch, createWeeklyHours(...revisedHours)).expect(200);

    expect((await getAsOwner(pitch, `/bookings/${id}`)).businessDate).toBe(
      expectedDate,
    );
  },
);

test('a day without open and close is closed', async ({ server }) => {
  const business = await createTestBusiness(server);
  const monday = { day: 1, open: '09:00', close: '19:00' };

  const { body } = await putHours(business, [
    { day: 0 },
    monday,
    { day: 2, open: null, close: null },
  ]);

  expect(body.weeklyHours).toEqual([monday]);
});

test('a day with open needs close', async ({ server }) => {
  const business = await createTestBusiness(server);

  const { body } = await putHours(business, [{ day: 1, open: '09:00' }]);

  expect(Object.keys(body.fieldErrors)).toEqual(['weeklyHours.0.close']);
});
