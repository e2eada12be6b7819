import { expect } from 'vitest';
import {
  createTestBooking,
  createTestManualBooking,
  insertClosure,
  insertHoliday,
  patchPanelBooking,
  updateResourceVersion,
} from '../../../test/booking-factories.ts';
import {
  createTestBusiness,
  createTestPitch,
  createWeeklyHours,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  FRIDAY,
  MONDAY,
  SATURDAY,
  SUNDAY,
  THURSDAY,
  toInstant,
  toLocalTime,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/time.ts';

function getAgenda(business, from, to = from) {
  return business.owner.api
    .get(`${business.panelPath}/agenda`)
    .query({ from, to });
}

async function getAgendaDay(business, date) {
  return (await getAgenda(business, date)).body.days[0];
}

test('a day has its opening, its resources and its bookings', async ({
  server,
}) => {
  const business = await createTestBusiness(server, {
    resourceNames: ['Emre', 'Hakan'],
  });
  const { user } = await createTestBooking(
    server,
    business,
    toInstant(MONDAY, '10:00'),
  );

  expect(await getAgendaDay(business, MONDAY)).toMatchObject({
    opening: {
      start: toInstant(MONDAY, '09:00'),
      end: toInstant(MONDAY, '19:00'),
    },
    isClosed: false,
    resources: [{ name: 'Emre', closedRanges: [] }, { name: 'Hakan' }],
    bookings: [
      {
        customerName: 'Ali Demir',
        customerPhone: user.phone,
        source: 'app',
        services: [{ name: 'Saç kesimi' }],
      },
    ],
  });
});

test('a cancelled booking is omitted', async ({ server }) => {
  const business = await createTestBusiness(server);
  const booking = await createTestManualBooking(
    business,
    toInstant(MONDAY, '10:00'),
  );
  await patchPanelBooking(business, booking, { status: 'cancelled' });

  const day = await getAgendaDay(business, MONDAY);

  expect(day.bookings).toEqual([]);
});

test('a booking after midnight is on the day its opening began', async ({
  server,
}) => {
  const pitch = await createTestPitch(server);
  await createTestManualBooking(pitch, toInstant(SATURDAY, '01:00'));

  const { body } = await getAgenda(pitch, FRIDAY, SATURDAY);

  expect(body.days.map(({ bookings }) => bookings.length)).toEqual([1, 0]);
});

test('the current date is yesterday while its opening runs', async ({
  server,
}) => {
  const pitch = await createTestPitch(server);
  server.clock.setTime(SATURDAY, '01:00');

  const { body } = await getAgenda(pitch, SATURDAY);

  expect(body.currentDate).toBe(FRIDAY);
});

test('a week with a closure from Monday to Wednesday loads', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  await insertHoliday(server, business, MONDAY, WEDNESDAY);

  const { body } = await getAgenda(business, MONDAY, SUNDAY);

  expect(
    body.days.filter(({ isClosed }) => !isClosed).map(({ date }) => date),
  ).toEqual([THURSDAY, FRIDAY, SATURDAY]);
});

test('closed ranges are labelled and do not overlap', async ({ server }) => {
  const business = await createTestBusiness(server);
  await updateResourceVersion(server, business.resources[0], {
    weeklyHours: JSON.stringify(createWeeklyHours('11:00', '19:00')),
    breaks: JSON.stringify([
      {
        weekdays: [1],
        startTime: '13:00',
        endTime: '14:00',
        label: 'Öğle arası',
      },
    ]),
  });
  await insertClosure(server, business, {
    startAt: toInstant(MONDAY, '13:30'),
    endAt: toInstant(MONDAY, '15:00'),
  });

  const { resources } = await getAgendaDay(business, MONDAY);

  expect(
    resources[0].closedRanges.map(({ start, end, kind, label }) => [
      toLocalTime(start),
      toLocalTime(end),
      kind,
      label,
    ]),
  ).toEqual([
    ['09:00', '11:00', 'off_shift', ''],
    ['13:00', '13:30', 'break', 'Öğle arası'],
    ['13:30', '15:00', 'closure', 'Tadilat'],
  ]);
});

test('an inactive resource appears only on days when it has bookings', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  await createTestManualBooking(business, toInstant(MONDAY, '10:00'));
  await updateResourceVersion(server, business.resources[0], { active: false });

  const { body } = await getAgenda(business, MONDAY, TUESDAY);

  expect(body.days).toMatchObject([
    { resources: [{ name: 'Emre', isActive: false }] },
    { resources: [] },
  ]);
});

test.for([
  ['a reversed range', TUESDAY, MONDAY],
  ['32 days', '2027-01-01', '2027-02-01'],
])('%s is refused', async ([, from, to], { server }) => {
  const business = await createTestBusiness(server);

  const { body } = await getAgenda(business, from, to);

  expect(Object.keys(body.fieldErrors)).toEqual(['to']);
});
