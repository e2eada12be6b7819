import { expect } from 'vitest';
import {
  createAlertUser,
  createTestBooking,
  listNoticeEvents,
  listRows,
} from '../../../test/booking-factories.ts';
import { createTestBusiness } from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { toInstant, TUESDAY } from '../../../test/time.ts';

const START = toInstant(TUESDAY, '10:00');

/** A Tuesday 10:00 booking; `postHoliday` closes that Tuesday. */
async function createBookedBusiness(server) {
  const business = await createTestBusiness(server);
  const booking = await createTestBooking(server, business, START);
  const postHoliday = (query = {}) =>
    business.owner.api
      .post(`${business.panelPath}/closures`)
      .query(query)
      .send({ startDate: TUESDAY, endDate: TUESDAY, reason: 'Bayram' });
  return { business, booking, postHoliday };
}

test('a change that hits a booking lists it and is not saved', async ({
  server,
}) => {
  const { booking, postHoliday } = await createBookedBusiness(server);

  const { body } = await postHoliday();

  expect(body.affectedBookings).toEqual([
    {
      id: booking.id,
      start: START,
      end: toInstant(TUESDAY, '10:30'),
      customerName: 'Ali Demir',
      resourceName: 'Emre',
    },
  ]);
  expect(await listRows(server, 'closures')).toEqual([]);
});

test.for([
  ['keep', 'confirmed', ['booking_confirmed']],
  ['cancel', 'cancelled', ['booking_confirmed', 'booking_cancelled']],
])(
  'onAffected=%s leaves the booking %s',
  async ([onAffected, expectedStatus, expectedEvents], { server }) => {
    const { booking, postHoliday } = await createBookedBusiness(server);

    await postHoliday({ onAffected }).expect(201);

    expect(await listRows(server, 'bookings')).toMatchObject([
      { status: expectedStatus },
    ]);
    expect(await listNoticeEvents(server, booking.user)).toEqual(
      expectedEvents,
    );
  },
);

test('a cancellation caused by a closure notifies no alert', async ({
  server,
}) => {
  const { business, postHoliday } = await createBookedBusiness(server);
  const user = await createAlertUser(server, business, START);

  await postHoliday({ onAffected: 'cancel' }).expect(201);

  expect(await listNoticeEvents(server, user)).toEqual([]);
});
