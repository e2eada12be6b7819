import { describe, expect } from 'vitest';
import {
  createTestBooking,
  createTestManualBooking,
  getSlots,
  insertEveningPrice,
  insertHoliday,
  updateRow,
} from '../../../test/booking-factories.ts';
import {
  createTestBusiness,
  createTestPitch,
  createTestUser,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  FRIDAY,
  MONDAY,
  SATURDAY,
  toInstant,
  toLocalTime,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/time.ts';

function findSlotAt({ slots }, time) {
  return slots.find(({ start }) => toLocalTime(start) === time);
}

describe('slot grid', () => {
  test('a 09:00–19:00 day offers 30-minute slots from 09:00 to 18:30', async ({
    server,
  }) => {
    const business = await createTestBusiness(server);

    const { body } = await getSlots(business.owner, business, MONDAY);

    expect(body.slots).toHaveLength(20);
    expect(toLocalTime(body.slots[0].start)).toBe('09:00');
    expect(toLocalTime(body.slots.at(-1).start)).toBe('18:30');
  });

  test('an opening past midnight keeps its last starts on the opening day', async ({
    server,
  }) => {
    const pitch = await createTestPitch(server);

    const { body } = await getSlots(pitch.owner, pitch, FRIDAY);

    expect(body.slots).toHaveLength(31);
    expect(body.slots.at(-1).start).toBe(toInstant(SATURDAY, '01:00'));
  });

  test('an impossible date is refused with the field name', async ({
    server,
  }) => {
    const business = await createTestBusiness(server);

    const response = await getSlots(business.owner, business, '2027-02-30');

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fieldErrors)).toEqual(['date']);
  });

  test('a booking across midnight takes 00:00 and leaves 00:30 free', async ({
    server,
  }) => {
    const pitch = await createTestPitch(server);
    await createTestBooking(server, pitch, toInstant(FRIDAY, '23:30'));

    const { body } = await getSlots(pitch.owner, pitch, FRIDAY);

    expect(findSlotAt(body, '00:00').status).toBe('taken');
    expect(findSlotAt(body, '00:30').status).toBe('free');
  });

  test('a holiday is closed and has no slots', async ({ server }) => {
    const business = await createTestBusiness(server);
    await insertHoliday(server, business, TUESDAY, TUESDAY);

    const { body } = await getSlots(business.owner, business, TUESDAY);

    expect(body).toMatchObject({ isClosed: true, slots: [] });
  });

  test('the fifteenth date has no slots', async ({ server }) => {
    const business = await createTestBusiness(server);

    const { body } = await getSlots(business.owner, business, '2027-01-25');

    expect(body).toMatchObject({ isClosed: false, slots: [] });
  });

  test('a slot carries the price of each service at its start', async ({
    server,
  }) => {
    const business = await createTestBusiness(server);
    await insertEveningPrice(server, business, 30000);
    const serviceIds = business.services.map(({ id }) => id).join(',');

    const { body } = await getSlots(business.owner, business, MONDAY, {
      serviceIds,
    });

    expect(findSlotAt(body, '17:00')).toMatchObject({
      totalKurus: 45000,
      servicePricesKurus: [30000, 15000],
    });
  });
});

describe('availability', () => {
  function getAvailability(business) {
    return business.owner.api
      .get(`/businesses/${business.id}/availability`)
      .query({ serviceIds: business.services[0].id });
  }

  test('covers 14 dates from today, with the cutoff', async ({ server }) => {
    const business = await createTestBusiness(server);

    const { body } = await getAvailability(business);

    expect(body.items).toHaveLength(14);
    expect(body.items[0].date).toBe(MONDAY);
    expect(body).toMatchObject({ cancelCutoffMin: 120, utcOffsetMin: 180 });
  });

  test("starts with yesterday while yesterday's opening runs", async ({
    server,
  }) => {
    const pitch = await createTestPitch(server);
    server.clock.setTime(TUESDAY, '00:10');

    const [firstDay] = (await getAvailability(pitch)).body.items;

    expect(firstDay.date).toBe(MONDAY);
    expect(firstDay.slots.map(({ start }) => toLocalTime(start))).toEqual([
      '00:30',
      '01:00',
    ]);
  });

  test('a closure from Monday to Wednesday leaves Thursday open', async ({
    server,
  }) => {
    const business = await createTestBusiness(server);
    await insertHoliday(server, business, MONDAY, WEDNESDAY);

    const { body } = await getAvailability(business);

    expect(body.items.slice(0, 4).map(({ slots }) => slots.length)).toEqual([
      0, 0, 0, 20,
    ]);
  });
});

describe('grid for a move', () => {
  const start = toInstant(TUESDAY, '10:00');

  test("the booking's own time is free", async ({ server }) => {
    const business = await createTestBusiness(server);
    const { id, user } = await createTestBooking(server, business, start);

    const { body } = await getSlots(user, business, TUESDAY, { bookingId: id });

    expect(findSlotAt(body, '10:00').status).toBe('free');
  });

  test("another user's bookingId is not found", async ({ server }) => {
    const business = await createTestBusiness(server);
    const { id } = await createTestBooking(server, business, start);
    const stranger = await createTestUser(server);

    const response = await getSlots(stranger, business, TUESDAY, {
      bookingId: id,
    });

    expect(response.status).toBe(404);
  });

  test('an archived service keeps its booked price', async ({ server }) => {
    const business = await createTestBusiness(server);
    const { id, user } = await createTestBooking(server, business, start);
    await updateRow(server, 'services', business.services[0].id, {
      archivedAt: server.clock.now(),
    });

    const { body } = await getSlots(user, business, TUESDAY, { bookingId: id });

    expect(findSlotAt(body, '12:00').totalKurus).toBe(25000);
  });
});

describe('panel slots', () => {
  function getPanelSlots(business, date) {
    return business.owner.api
      .get(`${business.panelPath}/slots`)
      .query({ date, serviceIds: business.services[0].id });
  }

  test('name the first free resource', async ({ server }) => {
    const business = await createTestBusiness(server, {
      resourceNames: ['Emre', 'Hakan'],
    });
    await createTestManualBooking(business, toInstant(MONDAY, '10:00'));

    const { body } = await getPanelSlots(business, MONDAY);

    expect(findSlotAt(body, '10:00').resourceId).toBe(business.resources[1].id);
  });

  test('mark the starts that have passed', async ({ server }) => {
    const business = await createTestBusiness(server);
    server.clock.setTime(MONDAY, '09:10');

    const { body } = await getPanelSlots(business, MONDAY);

    expect(body.slots.slice(0, 2).map(({ isPast }) => isPast)).toEqual([
      true,
      false,
    ]);
  });

  test('reach the last date of 26 weeks', async ({ server }) => {
    const pitch = await createTestPitch(server);

    const { body } = await getPanelSlots(pitch, '2027-07-11');

    expect(body.slots).toHaveLength(31);
    expect(body.horizonDate).toBe('2027-07-11');
  });

  test('refuse a date beyond 26 weeks', async ({ server }) => {
    const pitch = await createTestPitch(server);

    const { body } = await getPanelSlots(pitch, '2027-07-12');

    expect(body.code).toBe('booking_too_far_ahead');
  });
});

test('a day is not closed when no resource performs the service', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  await updateRow(server, 'services', business.services[0].id, {
    resourceIds: [],
  });

  const { body } = await getSlots(business.owner, business, TUESDAY);

  expect(body).toMatchObject({ isClosed: false, slots: [] });
});
