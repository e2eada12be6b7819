import type { Database } from '../../db/database.ts';
import { notifyOverlappingAlerts } from '../alerts/notify-alerts.ts';
import type { Schedule } from '../availability/schedule.ts';
import { createNotices } from '../notices/create-notices.ts';
import { draftCustomerNotices, draftStaffNotices } from './booking-notices.ts';
import { toBookedRange } from './booking-values.ts';
import { selectPanelBookings, type PanelBookingRow } from './repository.ts';
import { isOccupyingStatus } from './status.ts';

interface Release {
  schedule: Schedule;
  bookingIds: string[];
  cancelledBy: string | null;
  /** False when the freed time cannot be booked, as in a closure. */
  notifyAlerts: boolean;
  now: Date;
}

interface Cancellation extends Release {
  /** When false, the members who can see the agenda are notified too. */
  isByBusiness: boolean;
}

/** Cancels bookings and writes their notices. The caller holds the business lock. */
export async function cancelBookings(
  transaction: Database,
  cancellation: Cancellation,
): Promise<void> {
  const { schedule, isByBusiness, now } = cancellation;
  const bookings = await releaseBookings(transaction, cancellation);
  const customerDrafts = bookings.flatMap((booking) =>
    draftCustomerNotices(
      schedule,
      booking,
      { event: 'booking_cancelled', isByBusiness },
      now,
    ),
  );
  const staffDrafts = isByBusiness
    ? []
    : await draftStaffNotices(transaction, schedule, bookings, {
        event: 'customer_cancelled',
      });
  await createNotices(transaction, [...customerDrafts, ...staffDrafts], now);
}

/**
 * Cancels bookings without notifying their customers, and returns the ones
 * that were not cancelled before, soonest first.
 */
export async function releaseBookings(
  transaction: Database,
  { schedule, bookingIds, cancelledBy, notifyAlerts, now }: Release,
): Promise<PanelBookingRow[]> {
  if (bookingIds.length === 0) return [];
  const bookings = await selectPanelBookings(transaction, schedule.businessId)
    .where('bookings.id', 'in', bookingIds)
    .where('bookings.status', '!=', 'cancelled')
    .orderBy('bookings.startAt')
    .execute();
  await transaction
    .updateTable('bookings')
    .set({ status: 'cancelled', cancelledBy, reminderDueAt: null })
    .where('businessId', '=', schedule.businessId)
    .where('id', 'in', bookingIds)
    .where('status', '!=', 'cancelled')
    .execute();

  if (notifyAlerts) {
    const freedRanges = bookings
      .filter(({ status }) => isOccupyingStatus(status))
      .map(toBookedRange);
    await notifyOverlappingAlerts(transaction, schedule, freedRanges, now);
  }
  return bookings;
}
