import { describe, expect } from 'vitest';
import {
  createTestBooking,
  createTestManualBooking,
  insertEveningPrice,
  insertHoliday,
  listNoticeParams,
  listRows,
  patchPanelBooking,
  updateRow,
} from '../../../test/booking-factories.ts';
import { createTestBusiness } from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { MONDAY, toInstant, toLocalTime, TUESDAY } from '../../../test/time.ts';

const START = toInstant(MONDAY, '18:00');

/** A customer's Monday 18:00–18:30 booking; `patchBooking` updates it as the owner. */
async function createBookedBusiness(server) {
  const business = await createTestBusiness(server, {
    resourceNames: ['Emre', 'Hakan'],
  });
  const booking = await createTestBooking(server, business, START);
  return {
    business,
    booking,
    patchBooking: (update) => patchPanelBooking(business, booking, update),
  };
}

describe('status', () => {
  test('no-show is refused before the start', async ({ server }) => {
    const { patchBooking } = await createBookedBusiness(server);

    const { body } = await patchBooking({ status: 'noshow' });

    expect(body.code).toBe('status_too_early');
  });

  test.for(['completed', 'noshow', 'cancelled'])(
    'setting %s twice succeeds',
    async (status, { server }) => {
      const { patchBooking } = await createBookedBusiness(server);
      server.clock.setTime(MONDAY, '18:10');
      await patchBooking({ status });

      const { body } = await patchBooking({ status });

      expect(body.status).toBe(status);
    },
  );

  test('a no-show can be corrected to completed', async ({ server }) => {
    const { patchBooking } = await createBookedBusiness(server);
    server.clock.setTime(MONDAY, '18:10');
    await patchBooking({ status: 'noshow' }).expect(200);

    const { body } = await patchBooking({ status: 'completed' });

    expect(body.status).toBe('completed');
  });

  test('a no-show whose time was rebooked cannot be corrected', async ({
    server,
  }) => {
    const { business, patchBooking } = await createBookedBusiness(server);
    server.clock.setTime(MONDAY, '18:10');
    await patchBooking({ status: 'noshow' });
    await createTestManualBooking(business, toInstant(MONDAY, '18:15'));

    const { body } = await patchBooking({ status: 'completed' });

    expect(body.code).toBe('slot_taken');
  });

  test('undoing an early completion restores the reminder', async ({
    server,
  }) => {
    const { patchBooking } = await createBookedBusiness(server);
    await patchBooking({ status: 'completed' }).expect(200);

    await patchBooking({ status: 'confirmed' });

    const [{ reminderDueAt }] = await listRows(server, 'bookings');
    expect(toLocalTime(reminderDueAt)).toBe('16:00');
  });

  test('a cancelled booking cannot be restored', async ({ server }) => {
    const { patchBooking } = await createBookedBusiness(server);
    await patchBooking({ status: 'cancelled' });

    const { body } = await patchBooking({ status: 'confirmed' });

    expect(body.code).toBe('booking_not_active');
  });

  test('staff can cancel after the cutoff, and the customer is told', async ({
    server,
  }) => {
    const { booking, patchBooking } = await createBookedBusiness(server);
    server.clock.setTime(MONDAY, '17:50');

    await patchBooking({ status: 'cancelled' });

    expect((await listNoticeParams(server, booking.user)).at(-1)).toMatchObject(
      { event: 'booking_cancelled', isByBusiness: true },
    );
  });

  test('a cancellation by staff clears the reminder', async ({ server }) => {
    const { patchBooking } = await createBookedBusiness(server);
    server.clock.setTime(MONDAY, '15:00');

    await patchBooking({ status: 'cancelled' });

    expect(await listRows(server, 'bookings')).toMatchObject([
      { reminderDueAt: null },
    ]);
  });

  test('a cancellation cannot be combined with another change', async ({
    server,
  }) => {
    const { patchBooking } = await createBookedBusiness(server);

    const response = await patchBooking({ status: 'cancelled', totalKurus: 0 });

    expect(response.status).toBe(400);
  });

  test('a booking on an archived resource and service can be completed', async ({
    server,
  }) => {
    const { business, patchBooking } = await createBookedBusiness(server);
    const archived = { archivedAt: server.clock.now() };
    await updateRow(server, 'resources', business.resources[0].id, archived);
    await updateRow(server, 'services', business.services[0].id, archived);

    const { body } = await patchBooking({ status: 'completed' });

    expect(body).toMatchObject({ status: 'completed', totalKurus: 25000 });
  });
});

describe('move', () => {
  test('changes time and resource, and the customer is told', async ({
    server,
  }) => {
    const { business, booking, patchBooking } =
      await createBookedBusiness(server);
    const start = toInstant(TUESDAY, '11:05');

    const { body } = await patchBooking({
      start,
      resourceId: business.resources[1].id,
    });

    expect(body).toMatchObject({
      start,
      businessDate: TUESDAY,
      resourceName: 'Hakan',
    });
    expect((await listNoticeParams(server, booking.user)).at(-1)).toMatchObject(
      { event: 'booking_moved', previousStart: START, start },
    );
  });

  test('onto another booking is refused', async ({ server }) => {
    const { business, patchBooking } = await createBookedBusiness(server);
    await createTestManualBooking(business, toInstant(MONDAY, '12:00'));

    const { body } = await patchBooking({ start: toInstant(MONDAY, '11:45') });

    expect(body.code).toBe('slot_taken');
  });

  test('outside hours needs ignoreWarnings', async ({ server }) => {
    const { patchBooking } = await createBookedBusiness(server);

    const { body } = await patchBooking({ start: toInstant(MONDAY, '20:00') });

    expect(body.warnings).toEqual(['outside_hours']);
  });

  test('beyond the horizon is refused', async ({ server }) => {
    const { patchBooking } = await createBookedBusiness(server);

    const { body } = await patchBooking({
      start: toInstant('2027-07-12', '10:00'),
    });

    expect(body.code).toBe('booking_too_far_ahead');
  });

  test('to another price is reported first', async ({ server }) => {
    const { business, patchBooking } = await createBookedBusiness(server);
    await insertEveningPrice(server, business, 30000);
    await updateRow(server, 'services', business.services[0].id, {
      priceKurus: 20000,
    });

    const { body } = await patchBooking({
      start: toInstant(MONDAY, '10:00'),
      expectedTotalKurus: 25000,
    });

    expect(body).toMatchObject({ code: 'price_changed', totalKurus: 20000 });
  });
});

describe('correction', () => {
  test('an added service extends the end and the total', async ({ server }) => {
    const { business, patchBooking } = await createBookedBusiness(server);

    const { body } = await patchBooking({
      serviceIds: business.services.map(({ id }) => id),
    });

    expect(body).toMatchObject({
      end: toInstant(MONDAY, '19:00'),
      totalKurus: 40000,
    });
  });

  test('a final price survives completion', async ({ server }) => {
    const { patchBooking } = await createBookedBusiness(server);
    await patchBooking({ totalKurus: 20000 });

    const { body } = await patchBooking({ status: 'completed' });

    expect(body.totalKurus).toBe(20000);
  });

  test('a new price is announced to the customer once', async ({ server }) => {
    const { booking, patchBooking } = await createBookedBusiness(server);

    await patchBooking({ totalKurus: 20000 });
    await patchBooking({ totalKurus: 20000 });

    expect(await listNoticeParams(server, booking.user)).toMatchObject([
      { event: 'booking_confirmed' },
      { event: 'booking_updated', totalKurus: 20000 },
    ]);
  });

  test('a booking kept in a closure takes a new price without a warning', async ({
    server,
  }) => {
    const { business, patchBooking } = await createBookedBusiness(server);
    await insertHoliday(server, business, MONDAY, MONDAY);

    const response = await patchBooking({ totalKurus: 20000 });

    expect(response.status).toBe(200);
  });
});
