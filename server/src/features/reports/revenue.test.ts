import { expect } from 'vitest';
import {
  createTestBusiness,
  createTestPitch,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  createTestBooking,
  getAsOwner,
  listNames,
  sendAsOwner,
} from '../../../test/panel-factories.ts';
import {
  FRIDAY,
  MONDAY,
  SATURDAY,
  THURSDAY,
  toInstant,
  TUESDAY,
} from '../../../test/time.ts';

const COMPLETED = { status: 'completed' };

async function createBusinessInFebruary(
  server,
  createBusiness = createTestBusiness,
) {
  const business = await createBusiness(server);
  server.clock.setTime('2027-02-02', '12:00');
  return business;
}

function getReport(business, from, to = from) {
  return getAsOwner(business, '/reports', { from, to });
}

function listServiceIds(business) {
  return business.services.map(({ id }) => id);
}

test('revenue is the total of the completed bookings', async ({ server }) => {
  const business = await createBusinessInFebruary(server);
  await createTestBooking(business, toInstant(MONDAY, '09:00'), COMPLETED);
  await createTestBooking(business, toInstant(MONDAY, '10:00'), {
    ...COMPLETED,
    serviceIds: listServiceIds(business),
  });
  await createTestBooking(business, toInstant(MONDAY, '11:00'), {
    status: 'noshow',
  });

  expect(await getReport(business, MONDAY)).toMatchObject({
    revenueKurus: 65000,
    bookingCount: 3,
    noShowCount: 1,
  });
});

test('the last date of the range counts, and a cancelled booking does not', async ({
  server,
}) => {
  const business = await createBusinessInFebruary(server);
  await createTestBooking(
    business,
    toInstant('2027-01-31', '18:00'),
    COMPLETED,
  );
  await createTestBooking(business, toInstant('2027-01-31', '16:00'), {
    status: 'cancelled',
    serviceIds: listServiceIds(business),
  });
  await createTestBooking(
    business,
    toInstant('2027-02-01', '09:00'),
    COMPLETED,
  );

  expect(await getReport(business, '2027-01-01', '2027-01-31')).toMatchObject({
    revenueKurus: 25000,
    bookingCount: 1,
    cancelledCount: 1,
  });
});

test('each date has a total, and a match past midnight counts on the day before', async ({
  server,
}) => {
  const pitch = await createBusinessInFebruary(server, createTestPitch);
  await createTestBooking(pitch, toInstant(SATURDAY, '01:00'), COMPLETED);

  expect((await getReport(pitch, FRIDAY, SATURDAY)).dailyTotals).toEqual([
    { date: FRIDAY, revenueKurus: 240000, bookingCount: 1 },
    { date: SATURDAY, revenueKurus: 0, bookingCount: 0 },
  ]);
});

test('revenue is compared with the equally long period before', async ({
  server,
}) => {
  const business = await createBusinessInFebruary(server);
  await createTestBooking(business, toInstant(MONDAY, '10:00'), COMPLETED);
  await createTestBooking(business, toInstant(TUESDAY, '10:00'), COMPLETED);
  await createTestBooking(business, toInstant(FRIDAY, '10:00'), {
    ...COMPLETED,
    totalKurus: 28000,
  });

  expect(await getReport(business, THURSDAY, FRIDAY)).toMatchObject({
    revenueKurus: 28000,
    previousRevenueKurus: 25000,
    revenueChangePercent: 12,
  });
});

test('there is no change figure after a period without revenue', async ({
  server,
}) => {
  const business = await createBusinessInFebruary(server);
  await createTestBooking(business, toInstant(MONDAY, '10:00'), COMPLETED);

  expect((await getReport(business, MONDAY)).revenueChangePercent).toBeNull();
});

test("a corrected total is shared among the booking's services by price", async ({
  server,
}) => {
  const business = await createBusinessInFebruary(server);
  await createTestBooking(business, toInstant(MONDAY, '09:00'), COMPLETED);
  await createTestBooking(business, toInstant(MONDAY, '10:00'), {
    ...COMPLETED,
    serviceIds: listServiceIds(business),
    totalKurus: 32000,
  });

  expect((await getReport(business, MONDAY)).topServices).toMatchObject([
    { name: 'Saç kesimi', bookingCount: 2, revenueKurus: 45000 },
    { name: 'Sakal tıraşı', bookingCount: 1, revenueKurus: 12000 },
  ]);
});

test('a price that staff set on a free service counts for it', async ({
  server,
}) => {
  const business = await createTestBusiness(server, {
    services: [{ name: 'Danışma', durationMin: 30, priceKurus: 0 }],
  });
  await createTestBooking(business, toInstant(MONDAY, '09:00'), {
    ...COMPLETED,
    totalKurus: 5000,
  });

  expect((await getReport(business, MONDAY)).topServices).toMatchObject([
    { revenueKurus: 5000 },
  ]);
});

test('a deleted service stays among the top services', async ({ server }) => {
  const business = await createBusinessInFebruary(server);
  await createTestBooking(business, toInstant(MONDAY, '09:00'), COMPLETED);

  await sendAsOwner(
    business,
    'delete',
    `/services/${business.services[0].id}`,
  ).expect(204);

  expect(listNames((await getReport(business, MONDAY)).topServices)).toEqual([
    'Saç kesimi',
  ]);
});

test.for([
  ['2026-01-01', '2027-01-01', 200],
  ['2026-01-01', '2027-01-02', 400],
  ['2027-01-02', '2027-01-01', 400],
  ['2027-02-30', '2027-03-01', 400],
])(
  'the range %s to %s gets %i',
  async ([from, to, expectedStatus], { server }) => {
    const business = await createTestBusiness(server);

    const { status } = await sendAsOwner(business, 'get', '/reports').query({
      from,
      to,
    });

    expect(status).toBe(expectedStatus);
  },
);
