import { describe, expect } from 'vitest';
import {
  countOutcomes,
  createTestManualBooking,
  insertEveningPrice,
  insertHoliday,
  listNoticeEvents,
  listRows,
  patchPanelBooking,
} from '../../../test/booking-factories.ts';
import {
  createTestBusiness,
  createTestMember,
  createTestPhone,
  createTestPitch,
  createTestUser,
  postManualBooking,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  FRIDAY,
  MONDAY,
  THURSDAY,
  toInstant,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/time.ts';

const START = toInstant(MONDAY, '10:00');

describe('manual booking', () => {
  test('a walk-in needs no name or phone', async ({ server }) => {
    const business = await createTestBusiness(server);

    const booking = await createTestManualBooking(business, START, {
      customerName: undefined,
    });

    expect(booking).toMatchObject({
      source: 'manual',
      customerName: '',
      customerPhone: null,
    });
  });

  test.for([
    ['10:15', { slot_taken: 1 }],
    ['10:30', { 201: 1 }],
  ])(
    '%s after a 10:00–10:30 booking gives %j',
    async ([time, expectedOutcome], { server }) => {
      const business = await createTestBusiness(server);
      await createTestManualBooking(business, START);

      const response = await postManualBooking(
        business,
        toInstant(MONDAY, time),
        { ignoreWarnings: true },
      );

      expect(countOutcomes([response])).toEqual(expectedOutcome);
    },
  );

  test('three spellings of a phone make one customer', async ({ server }) => {
    const business = await createTestBusiness(server);

    for (const [date, customerPhone] of [
      [MONDAY, '0532 000 00 00'],
      [TUESDAY, '5320000000'],
      [WEDNESDAY, '+90 (532) 000-00-00'],
    ]) {
      await createTestManualBooking(business, toInstant(date, '10:00'), {
        customerPhone,
      });
    }

    expect(await listRows(server, 'customers')).toMatchObject([
      { phone: '+905320000000' },
    ]);
  });

  test('customerId reuses the record of a walk-in', async ({ server }) => {
    const business = await createTestBusiness(server);
    const { customerId } = await createTestManualBooking(business, START);

    const booking = await createTestManualBooking(
      business,
      toInstant(FRIDAY, '10:00'),
      { customerId },
    );

    expect(booking.customerId).toBe(customerId);
  });

  test("another business's customerId is not found", async ({ server }) => {
    const business = await createTestBusiness(server);
    const { customerId } = await createTestManualBooking(
      await createTestPitch(server),
      START,
    );

    const response = await postManualBooking(business, START, { customerId });

    expect(response.status).toBe(404);
  });

  test("an account's phone notifies that user", async ({ server }) => {
    const business = await createTestBusiness(server);
    const user = await createTestUser(server);

    await createTestManualBooking(business, START, {
      customerPhone: user.phone,
    });

    expect(await listNoticeEvents(server, user)).toEqual(['booking_confirmed']);
  });

  test("an account's phone does not reveal its name", async ({ server }) => {
    const business = await createTestBusiness(server);
    const user = await createTestUser(server);

    const booking = await createTestManualBooking(business, START, {
      customerName: undefined,
      customerPhone: user.phone,
    });

    expect(booking.customerName).toBe('');
  });

  test('a booking that has ended can be recorded', async ({ server }) => {
    const business = await createTestBusiness(server);
    server.clock.setTime(MONDAY, '12:00');

    const response = await postManualBooking(business, START);

    expect(response.status).toBe(201);
  });

  test('ignoreWarnings does not lift the horizon', async ({ server }) => {
    const business = await createTestBusiness(server);

    const { body } = await postManualBooking(
      business,
      toInstant('2027-07-12', '10:00'),
      { ignoreWarnings: true },
    );

    expect(body.code).toBe('booking_too_far_ahead');
  });
});

describe('warnings', () => {
  const LATE_START = toInstant(MONDAY, '18:45');

  test('a booking that ends after closing is outside hours', async ({
    server,
  }) => {
    const business = await createTestBusiness(server);

    const { body } = await postManualBooking(business, LATE_START);

    expect(body).toMatchObject({
      code: 'booking_has_warnings',
      warnings: ['outside_hours'],
    });
  });

  test('a booking on a holiday is in a closure', async ({ server }) => {
    const business = await createTestBusiness(server);
    await insertHoliday(server, business, MONDAY, MONDAY);

    const { body } = await postManualBooking(business, START);

    expect(body.warnings).toEqual(['in_closure']);
  });

  test("a customer's fourth booking is over the limit", async ({ server }) => {
    const business = await createTestBusiness(server);
    const customer = { customerPhone: createTestPhone() };
    for (const date of [TUESDAY, WEDNESDAY, THURSDAY]) {
      await createTestManualBooking(
        business,
        toInstant(date, '10:00'),
        customer,
      );
    }

    const { body } = await postManualBooking(business, START, customer);

    expect(body.warnings).toEqual(['over_customer_limit']);
  });

  test('a refused booking leaves no customer record', async ({ server }) => {
    const business = await createTestBusiness(server);

    await postManualBooking(business, LATE_START).expect(409);

    expect(await listRows(server, 'customers')).toEqual([]);
  });

  test('ignoreWarnings saves the booking', async ({ server }) => {
    const business = await createTestBusiness(server);

    const response = await postManualBooking(business, LATE_START, {
      ignoreWarnings: true,
    });

    expect(response.status).toBe(201);
  });

  test('a quote gives end, total and warnings before saving', async ({
    server,
  }) => {
    const business = await createTestBusiness(server);
    await insertEveningPrice(server, business, 30000);

    const { body } = await business.owner.api
      .get(`${business.panelPath}/quote`)
      .query({
        serviceIds: business.services[0].id,
        resourceId: business.resources[0].id,
        start: LATE_START,
      });

    expect(body).toMatchObject({
      end: toInstant(MONDAY, '19:15'),
      totalKurus: 30000,
      isTaken: false,
      warnings: ['outside_hours'],
    });
  });
});

describe('booking detail', () => {
  function getDetail(user, business, booking) {
    return user.api.get(`${business.panelPath}/bookings/${booking.id}`);
  }

  test("counts the customer's visits and no-shows", async ({ server }) => {
    const business = await createTestBusiness(server);
    const booking = await createTestManualBooking(
      business,
      toInstant(FRIDAY, '10:00'),
    );
    server.clock.setTime(MONDAY, '15:00');
    for (const [time, status] of [
      ['09:00', 'completed'],
      ['10:00', 'completed'],
      ['11:00', 'noshow'],
    ]) {
      const pastBooking = await createTestManualBooking(
        business,
        toInstant(MONDAY, time),
        { customerId: booking.customerId },
      );
      await patchPanelBooking(business, pastBooking, { status }).expect(200);
    }

    const { body } = await getDetail(business.owner, business, booking);

    expect(body).toMatchObject({ visitCount: 2, noShowCount: 1 });
  });

  test.for([
    [MONDAY, '23:59', ['cancelled']],
    [TUESDAY, '00:00', ['cancelled', 'completed']],
    [TUESDAY, '10:00', ['cancelled', 'completed', 'noshow']],
  ])(
    'on %s at %s a Tuesday 10:00 booking allows %j',
    async ([date, time, expectedStatuses], { server }) => {
      const business = await createTestBusiness(server);
      const booking = await createTestManualBooking(
        business,
        toInstant(TUESDAY, '10:00'),
      );
      server.clock.setTime(date, time);

      const { body } = await getDetail(business.owner, business, booking);

      expect(body.allowedStatuses).toEqual(expectedStatuses);
    },
  );

  test('is read-only for a member with only the agenda permission', async ({
    server,
  }) => {
    const business = await createTestBusiness(server);
    const booking = await createTestManualBooking(business, START);
    const member = await createTestMember(server, business, ['agenda']);

    const { body } = await getDetail(member, business, booking);

    expect(body).toMatchObject({ allowedStatuses: [], isEditable: false });
  });
});
