import type { Database } from '../../db/database.ts';
import { notifyOverlappingAlerts } from '../alerts/notify-alerts.ts';
import type { Schedule } from '../availability/schedule.ts';
import { createNotices, type NoticeDraft } from '../notices/create-notices.ts';
import { updateSeries } from '../series/repository.ts';
import {
  draftCustomerNotices,
  draftStaffNotices,
  type CustomerEvent,
} from './booking-notices.ts';
import { toBookedRange } from './booking-values.ts';
import { selectPanelBookings, type PanelBookingRow } from './repository.ts';
import { isOccupyingStatus } from './status.ts';

interface Cancellation {
  schedule: Schedule;
  bookingIds: string[];
  /** The series that end with this cancellation. */
  endedSeriesIds?: string[];
  cancelledBy: string | null;
  /** When false, the members who can see the agenda are notified too. */
  isByBusiness: boolean;
  /** False when the freed time cannot be booked, as in a closure. */
  notifyAlerts: boolean;
  now: Date;
}

/**
 * Cancels bookings and writes their notices: one for each series that ends,
 * and one for each other booking. The caller holds the business lock.
 */
export async function cancelBookings(
  transaction: Database,
  cancellation: Cancellation,
): Promise<void> {
  const { endedSeriesIds = [], now } = cancellation;
  for (const seriesId of endedSeriesIds) {
    await updateSeries(transaction, seriesId, { endedAt: now });
  }
  const bookings = await releaseBookings(transaction, cancellation);
  const firstOccurrences = endedSeriesIds.flatMap(
    (id) => bookings.find(({ seriesId }) => seriesId === id) ?? [],
  );
  const otherBookings = bookings.filter(
    ({ seriesId }) => !seriesId || !endedSeriesIds.includes(seriesId),
  );
  const drafts = [
    ...(await draftNotices(transaction, cancellation, otherBookings, {
      isSeriesEnded: false,
    })),
    ...(await draftNotices(transaction, cancellation, firstOccurrences, {
      isSeriesEnded: true,
    })),
  ];
  await createNotices(transaction, drafts, now);
}

async function draftNotices(
  transaction: Database,
  { schedule, isByBusiness, now }: Cancellation,
  bookings: PanelBookingRow[],
  { isSeriesEnded }: { isSeriesEnded: boolean },
): Promise<NoticeDraft[]> {
  if (bookings.length === 0) return [];
  const customerEvent: CustomerEvent = isSeriesEnded
    ? { event: 'series_ended' }
    : { event: 'booking_cancelled', isByBusiness };
  const customerDrafts = bookings.flatMap((booking) =>
    draftCustomerNotices(schedule, booking, customerEvent, now),
  );
  if (isByBusiness) return customerDrafts;

  const staffEvent = { event: 'customer_cancelled', isSeriesEnded } as const;
  return [
    ...customerDrafts,
    ...(await draftStaffNotices(transaction, schedule, bookings, staffEvent)),
  ];
}

/**
 * Cancels bookings without notifying their customers, and returns the ones
 * that were not cancelled before, soonest first.
 */
async function releaseBookings(
  transaction: Database,
  { schedule, bookingIds, cancelledBy, notifyAlerts, now }: Cancellation,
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
