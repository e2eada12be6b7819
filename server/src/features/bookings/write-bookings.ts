import { sql, type Insertable } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import type { BookingStatus } from '../../db/tables/bookings.ts';
import { subtractRanges } from '../../utils/time-range.ts';
import { notifyOverlappingAlerts } from '../alerts/notify-alerts.ts';
import { createHeldAlertDeletion } from '../alerts/repository.ts';
import type { Schedule } from '../availability/schedule.ts';
import { bookingColumnsSql, type BookingRow } from './booking-columns.ts';
import type { BookingCustomer } from './booking-customers.ts';
import {
  getReminderDueAt,
  toBookedRange,
  toBookingValues,
  type BookingTerms,
} from './booking-values.ts';
import { getPanelBookingRow, type PanelBookingRow } from './repository.ts';
import { isOccupyingStatus } from './status.ts';

export type { BookingRow };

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
  const rows = termsList.map((terms) => {
    const row = toBookingValues(terms);
    return sql`(
      ${values.businessId}, ${row.resourceId}, ${customer.id}, ${customer.userId},
      ${values.seriesId ?? null}, ${row.services}, ${row.startAt}, ${row.endAt}, ${row.businessDate},
      ${row.totalKurus}, 'confirmed', ${values.source}, ${values.idempotencyKey ?? null},
      ${values.requestHash ?? null}, ${getReminderDueAt(terms.start, customer.phone, now)},
      ${values.createdBy ?? null}, ${now}
    )`;
  });
  const alertDeletion = createHeldAlertDeletion(
    { userId: customer.userId, businessId: values.businessId },
    termsList.map(({ resourceId, start, end }) => ({ resourceId, start, end })),
  );
  const { rows: bookings } = await sql<BookingRow>`
    with deleted_alerts as (${alertDeletion})
    insert into bookings (
      business_id, resource_id, customer_id, user_id,
      series_id, services, start_at, end_at, business_date,
      total_kurus, status, source, idempotency_key,
      request_hash, reminder_due_at,
      created_by, created_at
    )
    values ${sql.join(rows)}
    returning ${bookingColumnsSql}
  `.execute(transaction);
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
  await createHeldAlertDeletion(booking, heldRanges).execute(transaction);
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
