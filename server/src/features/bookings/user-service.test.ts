import { describe, expect } from 'vitest';
import {
  countOutcomes,
  createTestBooking,
  createTestManualBooking,
  insertEveningPrice,
  listNoticeEvents,
  listNoticeParams,
  listRows,
  patchPanelBooking,
  updateRow,
} from '../../../test/booking-factories.ts';
import {
  createTestBusiness,
  createTestPitch,
  createTestUser,
  postBooking,
  postManualBooking,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { MONDAY, toInstant, toLocalTime } from '../../../test/time.ts';

const START = toInstant(MONDAY, '15:00');
const NEW_START = toInstant(MONDAY, '17:00');

async function createBookedBusiness(server, options) {
  const business = await createTestBusiness(server, options);
  const booking = await createTestBooking(server, business, START);
  return { business, booking, user: booking.user };
}

async function listStarts(user, period) {
  const { body } = await user.api.get('/bookings').query({ period });
  return body.items.map(({ start }) => start);
}

describe('reading', () => {
  test('upcoming bookings come soonest first', async ({ server }) => {
    const { business, user } = await createBookedBusiness(server);
    await postBooking(user, business, toInstant(MONDAY, '10:00')).expect(201);

    expect(await listStarts(user)).toEqual([toInstant(MONDAY, '10:00'), START]);
  });

  test.for([
    ['15:29', [START], []],
    ['15:30', [], [START]],
  ])(
    'at %s a 15:00–15:30 booking is in one period only',
    async ([time, expectedUpcoming, expectedPast], { server }) => {
      const { user } = await createBookedBusiness(server);

      server.clock.setTime(MONDAY, time);

      expect(await listStarts(user, 'upcoming')).toEqual(expectedUpcoming);
      expect(await listStarts(user, 'past')).toEqual(expectedPast);
    },
  );

  test('paging returns each of 21 cancelled bookings with one start once', async ({
    server,
  }) => {
    const business = await createTestBusiness(server);
    const user = await createTestUser(server);
    for (let index = 0; index < 21; index += 1) {
      const { body } = await postBooking(user, business, START);
      await user.api.delete(`/bookings/${body.id}`).expect(204);
    }

    const { body: firstPage } = await user.api.get('/bookings?period=past');
    const { body: secondPage } = await user.api
      .get('/bookings')
      .query({ period: 'past', cursor: firstPage.nextCursor });

    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(new Set(ids).size).toBe(21);
    expect(secondPage).toMatchObject({ items: [{}], nextCursor: null });
  });

  test('a booking keeps its services after the catalog changes', async ({
    server,
  }) => {
    const { business, booking, user } = await createBookedBusiness(server);
    await updateRow(server, 'services', business.services[0].id, {
      name: 'Kesim',
      priceKurus: 99900,
    });

    const { body } = await user.api.get(booking.path);

    expect(body.services).toMatchObject([
      { name: 'Saç kesimi', priceKurus: 25000 },
    ]);
  });

  test('the customer does not see the name that staff typed', async ({
    server,
  }) => {
    const business = await createTestBusiness(server);
    const user = await createTestUser(server);
    await createTestManualBooking(business, START, {
      customerName: 'Geç kalan Ali',
      customerPhone: user.phone,
    });

    const { body } = await user.api.get('/bookings');

    expect(body.items).toMatchObject([{ customerName: 'Ali Demir' }]);
  });

  test.for(['get', 'patch', 'delete'])(
    "%s of another user's booking is not found",
    async (method, { server }) => {
      const { booking } = await createBookedBusiness(server);
      const stranger = await createTestUser(server);

      const response = await stranger.api[method](booking.path).send({
        start: NEW_START,
      });

      expect(response.status).toBe(404);
    },
  );
});

describe('cancelling', () => {
  test.for([
    ['12:59', { 204: 1 }],
    ['13:00', { 204: 1 }],
    ['13:01', { cancel_cutoff_passed: 1 }],
  ])(
    'a 15:00 booking at %s gives %j',
    async ([time, expectedOutcome], { server }) => {
      const { booking, user } = await createBookedBusiness(server);
      server.clock.setTime(MONDAY, time);

      const response = await user.api.delete(booking.path);

      expect(countOutcomes([response])).toEqual(expectedOutcome);
    },
  );

  test('frees the slot', async ({ server }) => {
    const { business, booking, user } = await createBookedBusiness(server);
    await user.api.delete(booking.path);

    const response = await postManualBooking(business, START);

    expect(response.status).toBe(201);
  });

  test('records who cancelled and clears the reminder', async ({ server }) => {
    const { booking, user } = await createBookedBusiness(server);

    await user.api.delete(booking.path);

    expect(await listRows(server, 'bookings')).toMatchObject([
      { status: 'cancelled', cancelledBy: user.id, reminderDueAt: null },
    ]);
  });

  test('twice at once notifies each side once', async ({ server }) => {
    const { business, booking, user } = await createBookedBusiness(server);

    const responses = await Promise.all([
      user.api.delete(booking.path),
      user.api.delete(booking.path),
    ]);

    expect(countOutcomes(responses)).toEqual({ 204: 2 });
    expect(await listNoticeEvents(server, user)).toEqual([
      'booking_confirmed',
      'booking_cancelled',
    ]);
    expect(await listNoticeEvents(server, business.owner)).toEqual([
      'customer_booked',
      'customer_cancelled',
    ]);
  });

  test('a completed booking is refused', async ({ server }) => {
    const { business, booking, user } = await createBookedBusiness(server);
    await patchPanelBooking(business, booking, { status: 'completed' });

    const { body } = await user.api.delete(booking.path);

    expect(body.code).toBe('booking_not_active');
  });
});

describe('rescheduling', () => {
  function patchBooking(booking, update) {
    return booking.user.api.patch(booking.path).send(update);
  }

  test("the booking's own time does not block its move", async ({ server }) => {
    const pitch = await createTestPitch(server);
    const booking = await createTestBooking(server, pitch, START);

    const { body } = await patchBooking(booking, {
      start: toInstant(MONDAY, '15:30'),
    });

    expect(body).toMatchObject({
      id: booking.id,
      end: toInstant(MONDAY, '16:30'),
    });
  });

  test('a taken slot leaves the booking where it was', async ({ server }) => {
    const { business, booking, user } = await createBookedBusiness(server);
    await createTestManualBooking(business, NEW_START);

    const { body } = await patchBooking(booking, { start: NEW_START });

    expect(body.code).toBe('slot_taken');
    expect(await listStarts(user)).toEqual([START]);
  });

  test('one of two simultaneous moves gets the slot', async ({ server }) => {
    const { business, booking } = await createBookedBusiness(server);
    const otherBooking = await createTestBooking(
      server,
      business,
      toInstant(MONDAY, '16:00'),
    );

    const responses = await Promise.all(
      [booking, otherBooking].map((item) =>
        patchBooking(item, { start: NEW_START }),
      ),
    );

    expect(countOutcomes(responses)).toEqual({ 200: 1, slot_taken: 1 });
  });

  test('without resourceId the barber stays when free', async ({ server }) => {
    const business = await createTestBusiness(server, {
      resourceNames: ['Emre', 'Hakan'],
    });
    const booking = await createTestBooking(server, business, START, {
      resourceId: business.resources[1].id,
    });

    const { body } = await patchBooking(booking, { start: NEW_START });

    expect(body.resourceName).toBe('Hakan');
  });

  test('is refused after the cutoff', async ({ server }) => {
    const { booking } = await createBookedBusiness(server);
    server.clock.setTime(MONDAY, '13:01');

    const { body } = await patchBooking(booking, { start: NEW_START });

    expect(body.code).toBe('cancel_cutoff_passed');
  });

  test('a changed price is reported first', async ({ server }) => {
    const { business, booking } = await createBookedBusiness(server);
    await insertEveningPrice(server, business, 30000);

    const { body } = await patchBooking(booking, {
      start: NEW_START,
      expectedTotalKurus: 25000,
    });

    expect(body).toMatchObject({ code: 'price_changed', totalKurus: 30000 });
  });

  test('18:00 moved to 20:00 at noon has its reminder at 18:00', async ({
    server,
  }) => {
    const pitch = await createTestPitch(server);
    const booking = await createTestBooking(
      server,
      pitch,
      toInstant(MONDAY, '18:00'),
    );
    server.clock.setTime(MONDAY, '12:00');

    await patchBooking(booking, { start: toInstant(MONDAY, '20:00') });

    const [{ reminderDueAt }] = await listRows(server, 'bookings');
    expect(toLocalTime(reminderDueAt)).toBe('18:00');
  });

  test('a repeated request notifies staff once', async ({ server }) => {
    const { business, booking } = await createBookedBusiness(server);

    await patchBooking(booking, { start: NEW_START }).expect(200);
    await patchBooking(booking, { start: NEW_START }).expect(200);

    expect(await listNoticeParams(server, business.owner)).toMatchObject([
      { event: 'customer_booked' },
      { event: 'customer_moved', previousStart: START, start: NEW_START },
    ]);
  });
});
