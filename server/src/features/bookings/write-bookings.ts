import type { Insertable, Selectable } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import type { BookingStatus } from '../../db/tables/bookings.ts';
import { subtractRanges } from '../../utils/time-range.ts';
import { notifyOverlappingAlerts } from '../alerts/notify-alerts.ts';
import { deleteHeldAlerts } from '../alerts/repository.ts';
import type { Schedule } from '../availability/schedule.ts';
import type { BookingCustomer } from './booking-customers.ts';
import {
  getReminderDueAt,
  toBookedRange,
  toBookingValues,
  type BookingTerms,
} from './booking-values.ts';
import { getPanelBookingRow, type PanelBookingRow } from './repository.ts';
import { isOccupyingStatus } from './status.ts';

export type BookingRow = Selectable<Tables['bookings']>;

interface NewBookings extends Pick<
  Insertable<Tables['bookings']>,
  | 'businessId'
  | 'source'
  | 'createdBy'
  | 'seriesId'
  | 'idempotencyKey'
  | 'requestHash'
> {
  customer: BookingCustomer;
  now: Date;
}

/** Inserts one customer's bookings. The caller holds the business lock and has checked for overlaps. */
export async function insertBookings(
  transaction: Database,
  { customer, now, ...values }: NewBookings,
  termsList: BookingTerms[],
): Promise<BookingRow[]> {
  if (termsList.length === 0) return [];
  const bookings = await transaction
    .insertInto('bookings')
    .values(
      termsList.map((terms) => ({
        ...values,
        ...toBookingValues(terms),
        customerId: customer.id,
        userId: customer.userId,
        status: 'confirmed' as const,
        reminderDueAt: getReminderDueAt(terms.start, customer.phone, now),
        createdAt: now,
      })),
    )
    .returningAll()
    .execute();
  await deleteHeldAlerts(
    transaction,
    { userId: customer.userId, businessId: values.businessId },
    bookings.map(toBookedRange),
  );
  return bookings;
}

export async function insertBooking(
  transaction: Database,
  values: NewBookings,
  terms: BookingTerms,
): Promise<BookingRow> {
  const [booking] = await insertBookings(transaction, values, [terms]);
  return booking as BookingRow;
}

interface BookingChange {
  schedule: Schedule;
  booking: PanelBookingRow;
  terms: BookingTerms;
  status: BookingStatus;
  now: Date;
}

/**
 * Saves new terms or a new status. The reminder follows the start, and time
 * that the booking no longer occupies notifies alerts. The caller holds the
 * business lock and has checked for overlaps.
 */
export async function saveBookingChange(
  transaction: Database,
  { schedule, booking, terms, status, now }: BookingChange,
): Promise<PanelBookingRow> {
  const keepsReminder =
    status === booking.status && terms.start === booking.startAt.getTime();
  const reminderDueAt =
    status === 'confirmed'
      ? getReminderDueAt(terms.start, booking.customerPhone, now)
      : null;
  await transaction
    .updateTable('bookings')
    .set({
      ...toBookingValues(terms),
      status,
      ...(keepsReminder ? {} : { reminderDueAt }),
    })
    .where('id', '=', booking.id)
    .execute();
  const changedBooking = await getPanelBookingRow(transaction, {
    businessId: booking.businessId,
    bookingId: booking.id,
  });

  const heldRanges = isOccupyingStatus(status)
    ? [toBookedRange(changedBooking)]
    : [];
  await deleteHeldAlerts(transaction, booking, heldRanges);
  if (isOccupyingStatus(booking.status)) {
    const { resourceId } = booking;
    const freedRanges = subtractRanges(
      [toBookedRange(booking)],
      heldRanges.filter((range) => range.resourceId === resourceId),
    ).map((range) => ({ ...range, resourceId }));
    await notifyOverlappingAlerts(transaction, schedule, freedRanges, now);
  }
  return changedBooking;
}
