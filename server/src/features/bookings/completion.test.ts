import { expect } from 'vitest';
import {
  createTestManualBooking,
  listRows,
  patchPanelBooking,
} from '../../../test/booking-factories.ts';
import { createTestPitch } from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { MONDAY, toInstant, TUESDAY, WEDNESDAY } from '../../../test/time.ts';
import { completeEndedBookings } from './completion.ts';

test.for([
  ['21:00', MONDAY, '23:59', 'confirmed'],
  ['21:00', TUESDAY, '00:00', 'completed'],
  ['23:00', TUESDAY, '00:00', 'confirmed'],
  ['23:00', WEDNESDAY, '00:00', 'completed'],
  ['23:30', TUESDAY, '01:00', 'confirmed'],
  ['23:30', WEDNESDAY, '00:00', 'completed'],
])(
  'a Monday %s match on %s at %s is %s',
  async ([startTime, date, time, expectedStatus], { server }) => {
    const pitch = await createTestPitch(server);
    await createTestManualBooking(pitch, toInstant(MONDAY, startTime));
    server.clock.setTime(date, time);

    await completeEndedBookings(server.context);

    expect(await listRows(server, 'bookings')).toMatchObject([
      { status: expectedStatus },
    ]);
  },
);

test('a no-show stays a no-show', async ({ server }) => {
  const pitch = await createTestPitch(server);
  const booking = await createTestManualBooking(
    pitch,
    toInstant(MONDAY, '21:00'),
  );
  server.clock.setTime(TUESDAY, '00:00');
  await patchPanelBooking(pitch, booking, { status: 'noshow' });

  await completeEndedBookings(server.context);

  expect(await listRows(server, 'bookings')).toMatchObject([
    { status: 'noshow' },
  ]);
});
