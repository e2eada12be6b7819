import { createTestBooking } from './booking-factories.ts';
import { createTestPitch } from './factories.ts';
import { toInstant, TUESDAY } from './time.ts';

export const START = toInstant(TUESDAY, '20:00');

/** A pitch whose first resource is booked on Tuesday 20:00–21:00. */
export async function createBookedPitch(server, options) {
  const pitch = await createTestPitch(server, options);
  const booking = await createTestBooking(server, pitch, START);
  return {
    pitch,
    booking,
    cancelBooking: () => booking.user.api.delete(booking.path),
  };
}

export async function listAlerts(user) {
  return (await user.api.get('/alerts')).body.items;
}
