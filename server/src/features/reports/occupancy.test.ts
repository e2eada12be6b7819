import { expect } from 'vitest';
import {
  createTestBusiness,
  createTestUser,
  createWeeklyHours,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  createAsOwner,
  createTestBooking,
  getAsOwner,
  sendAsOwner,
} from '../../../test/panel-factories.ts';
import { MONDAY, SUNDAY, toInstant, WEDNESDAY } from '../../../test/time.ts';

/** One barber, booked for 30 of Monday's 600 open minutes, seen from Wednesday. */
async function createBookedBusiness(server, bookingOptions = {}) {
  const business = await createTestBusiness(server);
  server.clock.setTime(WEDNESDAY, '08:00');
  await createTestBooking(business, toInstant(MONDAY, '10:00'), bookingOptions);
  return business;
}

async function getOccupancyPercent(business, date = MONDAY) {
  return (await getAsOwner(business, '/reports', { from: date, to: date }))
    .occupancyPercent;
}

test.for([
  ['completed', 5],
  ['noshow', 5],
  ['cancelled', 0],
])(
  'a %s half hour in ten open hours gives %i percent',
  async ([status, expectedPercent], { server }) => {
    const business = await createBookedBusiness(server, { status });

    expect(await getOccupancyPercent(business)).toBe(expectedPercent);
  },
);

test("a no-show's rebooked time counts once", async ({ server }) => {
  const business = await createBookedBusiness(server, { status: 'noshow' });

  await createTestBooking(business, toInstant(MONDAY, '10:15'));

  expect(await getOccupancyPercent(business)).toBe(7.5);
});

test('booked minutes outside the hours do not count', async ({ server }) => {
  const business = await createBookedBusiness(server);

  await createTestBooking(business, toInstant(MONDAY, '18:45'));

  expect(await getOccupancyPercent(business)).toBe(7.5);
});

test('closed minutes are not open minutes', async ({ server }) => {
  const business = await createBookedBusiness(server);

  await createAsOwner(business, '/closures', {
    start: toInstant(MONDAY, '14:00'),
    end: toInstant(MONDAY, '19:00'),
  });

  expect(await getOccupancyPercent(business)).toBe(10);
});

test("a resource's breaks are not open minutes", async ({ server }) => {
  const business = await createTestBusiness(server);
  await createTestBooking(business, toInstant(MONDAY, '10:00'));

  await sendAsOwner(
    business,
    'put',
    `/resources/${business.resources[0].id}/hours`,
    {
      weeklyHours: null,
      breaks: [
        { weekdays: [1], startTime: '12:00', endTime: '17:00', label: '' },
      ],
    },
  ).expect(200);

  expect(await getOccupancyPercent(business)).toBe(10);
});

test('a period with no open minute has no figure', async ({ server }) => {
  const business = await createTestBusiness(server);

  expect(await getOccupancyPercent(business, SUNDAY)).toBeNull();
});

test.for([
  [
    'new hours',
    'put',
    '/hours',
    { weeklyHours: createWeeklyHours('09:00', '12:00') },
  ],
  ['a new resource', 'post', '/resources', { name: 'Hakan' }],
  ['a deleted resource', 'delete', '/resources/:resourceId', {}],
  [
    "a resource's new hours",
    'put',
    '/resources/:resourceId/hours',
    { weeklyHours: [], breaks: [] },
  ],
])(
  'a past figure is unchanged by %s',
  async ([, method, pathPattern, body], { server }) => {
    const business = await createBookedBusiness(server);
    const path = pathPattern.replace(':resourceId', business.resources[0].id);

    const { ok } = await sendAsOwner(business, method, path, body);

    expect(ok).toBe(true);
    expect(await getOccupancyPercent(business)).toBe(5);
  },
);

test('the hours and resources of the first set-up count on earlier dates', async ({
  server,
}) => {
  const owner = await createTestUser(server);
  const { body } = await owner.api.post('/businesses').send({
    type: 'barber',
    name: 'Usta Makas',
    phone: '02163450000',
    address: 'Moda',
    district: 'Kadıköy',
    lat: 41,
    lng: 29,
    slotStepMin: 30,
  });
  const business = { owner, panelPath: `/panel/businesses/${body.id}` };
  await sendAsOwner(business, 'put', '/hours', {
    weeklyHours: createWeeklyHours('09:00', '19:00'),
  });
  business.resources = [
    await createAsOwner(business, '/resources', { name: 'Emre' }),
  ];
  business.services = [
    await createAsOwner(business, '/services', {
      name: 'Saç kesimi',
      durationMin: 30,
      priceKurus: 25000,
    }),
  ];

  await createTestBooking(business, toInstant('2027-01-04', '10:00'));

  expect(await getOccupancyPercent(business, '2027-01-04')).toBe(5);
});
