import type { BookingStatus } from '../../db/tables/bookings.ts';
import { ApiError } from '../../http/errors.ts';
import { getDayStartMs } from '../../utils/local-time.ts';
import { bookingStatusSchema } from './booking-fields.ts';

interface BookingState {
  id: string;
  status: BookingStatus;
  startAt: Date;
  businessDate: string;
}

/** Whether a booking in this status blocks its time range. */
export function isOccupyingStatus(status: BookingStatus): boolean {
  return status === 'confirmed' || status === 'completed';
}

/** The other statuses that staff can set now. Cancellation is final. */
export function listAllowedStatuses(
  booking: BookingState,
  now: Date,
): BookingStatus[] {
  if (booking.status === 'cancelled') return [];
  return bookingStatusSchema.options.filter(
    (status) =>
      status !== booking.status && !isTooEarly({ ...booking, status }, now),
  );
}

export function assertStatusNotTooEarly(
  booking: BookingState,
  now: Date,
): void {
  if (isTooEarly(booking, now)) {
    throw new ApiError(
      'status_too_early',
      `status ${booking.status} cannot be set yet for start ${booking.startAt.toISOString()}`,
    );
  }
}

export function createNotActiveError({ id, status }: BookingState): ApiError {
  return new ApiError(
    'booking_not_active',
    `bookingId ${id} cannot be changed in status ${status}`,
  );
}

function isTooEarly(booking: BookingState, now: Date): boolean {
  if (booking.status === 'noshow') return now < booking.startAt;
  if (booking.status === 'completed') {
    return now.getTime() < getDayStartMs(booking.businessDate);
  }
  return false;
}
