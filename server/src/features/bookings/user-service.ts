import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/errors.ts';
import { createPage, type Page } from '../../http/pagination.ts';
import { getOfferedSlot } from '../availability/lookup.ts';
import { resolveSelection } from '../availability/selection.ts';
import { createNotices } from '../notices/create-notices.ts';
import { draftCustomerNotices, draftStaffNotices } from './booking-notices.ts';
import { getCancelDeadline } from './booking-values.ts';
import { cancelBookings } from './cancel-bookings.ts';
import {
  assertExpectedTotal,
  assertNotBlocked,
  assignFreeResource,
} from './guards.ts';
import { withLockedBooking, type LockedBooking } from './locked-booking.ts';
import {
  toBookingResponse,
  type BookingResponse,
  type BookingsQuery,
  type RescheduleInput,
} from './schemas.ts';
import { createNotActiveError } from './status.ts';
import {
  getUserBookingRow,
  listPastBookingRows,
  listUpcomingBookingRows,
} from './user-repository.ts';
import { saveBookingChange } from './write-bookings.ts';

export async function listBookings(
  { db, clock }: AppContext,
  userId: string,
  { period, cursor }: BookingsQuery,
): Promise<Page<BookingResponse>> {
  const listRows =
    period === 'upcoming' ? listUpcomingBookingRows : listPastBookingRows;
  const rows = await listRows(db, userId, clock.now(), cursor);
  return createPage(rows, toBookingResponse, (row) => [row.startAt, row.id]);
}

export async function getBooking(
  { db }: AppContext,
  userId: string,
  bookingId: string,
): Promise<BookingResponse> {
  return toBookingResponse(await getUserBookingRow(db, userId, bookingId));
}

/** Cancelling a cancelled booking succeeds, so that a retry is safe. */
export async function cancelBooking(
  context: AppContext,
  userId: string,
  bookingId: string,
): Promise<void> {
  const { businessId } = await getUserBookingRow(context.db, userId, bookingId);
  const key = { businessId, bookingId, userId };
  await withLockedBooking(context, key, async (transaction, locked) => {
    if (locked.booking.status === 'cancelled') return;
    assertCustomerCanChange(locked);
    await cancelBookings(transaction, {
      schedule: locked.schedule,
      bookingIds: [bookingId],
      cancelledBy: userId,
      isByBusiness: false,
      notifyAlerts: true,
      now: locked.now,
    });
  });
}

export async function rescheduleBooking(
  context: AppContext,
  userId: string,
  bookingId: string,
  input: RescheduleInput,
): Promise<BookingResponse> {
  const { businessId } = await getUserBookingRow(context.db, userId, bookingId);
  const key = { businessId, bookingId, userId };
  await withLockedBooking(context, key, (transaction, locked) =>
    moveBooking(transaction, locked, input),
  );
  return getBooking(context, userId, bookingId);
}

async function moveBooking(
  transaction: Database,
  locked: LockedBooking,
  { start, resourceId, expectedTotalKurus }: RescheduleInput,
): Promise<void> {
  const { schedule, booking, now } = locked;
  const isAlreadyMoved =
    booking.status === 'confirmed' &&
    start.getTime() === booking.startAt.getTime() &&
    (resourceId ?? booking.resourceId) === booking.resourceId;
  if (isAlreadyMoved) return;
  assertCustomerCanChange(locked);
  assertNotBlocked(booking.isCustomerBlocked, booking.businessId);

  const serviceIds = booking.services.map(({ id }) => id);
  const selection = resolveSelection(schedule, serviceIds, resourceId, booking);
  const terms = assignFreeResource(
    await getOfferedSlot(transaction, { schedule, selection, start }, now),
  );
  assertExpectedTotal(terms.totalKurus, expectedTotalKurus);
  const movedBooking = await saveBookingChange(transaction, {
    ...locked,
    terms,
    status: 'confirmed',
  });

  const previousStart = booking.startAt.toISOString();
  const customerDrafts = draftCustomerNotices(
    schedule,
    movedBooking,
    { event: 'booking_moved', previousStart },
    now,
  );
  const staffDrafts = await draftStaffNotices(
    transaction,
    schedule,
    [movedBooking],
    { event: 'customer_moved', previousStart },
  );
  await createNotices(transaction, [...customerDrafts, ...staffDrafts], now);
}

function assertCustomerCanChange({
  schedule,
  booking,
  now,
}: LockedBooking): void {
  if (booking.status !== 'confirmed') throw createNotActiveError(booking);
  const deadline = getCancelDeadline(booking.startAt, schedule.cancelCutoffMin);
  if (now > deadline) {
    throw new ApiError(
      'cancel_cutoff_passed',
      `The cancelDeadline of bookingId ${booking.id} was ${deadline.toISOString()}`,
    );
  }
}
