import type { Database } from '../../db/database.ts';
import type { Schedule } from '../availability/schedule.ts';
import type { NoticeDraft } from '../notices/create-notices.ts';
import type { BookingFieldsRow } from './booking-fields.ts';
import { listAgendaUserIds } from './repository.ts';

export type CustomerEvent =
  | { event: 'booking_confirmed' | 'series_confirmed' | 'series_ended' }
  | { event: 'booking_moved'; previousStart: string }
  | { event: 'booking_updated'; totalKurus: number }
  | { event: 'booking_cancelled'; isByBusiness: boolean };

type StaffEvent =
  | { event: 'customer_booked' | 'customer_cancelled' }
  | { event: 'customer_moved'; previousStart: string };

type NoticeBooking = Pick<
  BookingFieldsRow,
  'id' | 'userId' | 'startAt' | 'endAt' | 'businessDate'
>;

/** Empty when the customer has no account or the booking is over. */
export function draftCustomerNotices(
  schedule: Schedule,
  booking: NoticeBooking,
  event: CustomerEvent,
  now: Date,
): NoticeDraft[] {
  if (!booking.userId || booking.endAt <= now) return [];
  return [
    {
      userId: booking.userId,
      businessId: schedule.businessId,
      bookingId: booking.id,
      params: { ...event, ...toSlotParams(schedule, booking) },
    },
  ];
}

/** One notice per booking for each member who can see the agenda, except the booking's own customer. */
export async function draftStaffNotices(
  db: Database,
  schedule: Schedule,
  bookings: BookingFieldsRow[],
  event: StaffEvent,
): Promise<NoticeDraft[]> {
  const staffUserIds = await listAgendaUserIds(db, schedule.businessId);
  return draftNoticesForStaff(staffUserIds, schedule, bookings, event);
}

export function draftNoticesForStaff(
  staffUserIds: string[],
  schedule: Schedule,
  bookings: BookingFieldsRow[],
  event: StaffEvent,
): NoticeDraft[] {
  return bookings.flatMap((booking) =>
    staffUserIds
      .filter((userId) => userId !== booking.userId)
      .map((userId) => ({
        userId,
        businessId: schedule.businessId,
        bookingId: booking.id,
        params: {
          ...event,
          ...toSlotParams(schedule, booking),
          customerName: booking.customerName,
          resourceName: booking.resourceName,
        },
      })),
  );
}

function toSlotParams(
  { businessName }: Schedule,
  { startAt, businessDate }: NoticeBooking,
): { businessName: string; start: string; businessDate: string } {
  return { businessName, start: startAt.toISOString(), businessDate };
}
