import { createHash } from 'node:crypto';
import type { AppContext } from '../../context.ts';
import { withBusinessLock } from '../../db/business-lock.ts';
import type { Database } from '../../db/database.ts';
import { ApiError, createDeletedUserError } from '../../http/errors.ts';
import type { SessionUser } from '../auth/sessions.ts';
import { resolveOfferedSlot } from '../availability/lookup.ts';
import { resolveSchedule } from '../availability/schedule-cache.ts';
import type { Schedule, ScheduleKey } from '../availability/schedule.ts';
import { resolveSelection } from '../availability/selection.ts';
import { getResource } from '../catalog/catalog.ts';
import { createNotices } from '../notices/create-notices.ts';
import { MAX_FUTURE_BOOKING_COUNT } from './booking-customers.ts';
import {
  draftCustomerNotices,
  draftNoticesForStaff,
} from './booking-notices.ts';
import { loadBookingState } from './booking-state.ts';
import {
  assertExpectedTotal,
  assertNotBlocked,
  assignFreeResource,
} from './guards.ts';
import {
  toBookingResponse,
  type BookingInput,
  type BookingResponse,
} from './schemas.ts';
import {
  findBookingByIdempotencyKey,
  getUserBookingRow,
  type UserBookingRow,
} from './user-repository.ts';
import { insertBooking, type BookingRow } from './write-bookings.ts';

interface BookingRequest extends BookingInput {
  user: SessionUser;
  idempotencyKey: string | undefined;
}

export async function createBooking(
  { db, clock }: AppContext,
  request: BookingRequest,
): Promise<BookingResponse> {
  const booking = await withBusinessLock(
    db,
    request.businessId,
    (transaction, scheduleKey) =>
      bookSlot(transaction, scheduleKey, request, clock.now()),
  ).catch(async (error) => {
    // A repeated request always fails, at the latest on the unique index of its key.
    const repeatedBooking = await findRepeatedBooking(db, request);
    if (!repeatedBooking) throw error;
    return repeatedBooking;
  });
  return toBookingResponse(booking);
}

async function findRepeatedBooking(
  db: Database,
  request: BookingRequest,
): Promise<UserBookingRow | undefined> {
  const { user, idempotencyKey } = request;
  if (!idempotencyKey) return undefined;
  const booking = await findBookingByIdempotencyKey(
    db,
    user.id,
    idempotencyKey,
  );
  if (!booking) return undefined;
  if (booking.requestHash !== hashRequest(request)) {
    throw new ApiError(
      'idempotency_key_reused',
      `Idempotency-Key ${idempotencyKey} was used for a different request`,
    );
  }
  return getUserBookingRow(db, user.id, booking.id);
}

async function bookSlot(
  transaction: Database,
  scheduleKey: ScheduleKey,
  request: BookingRequest,
  now: Date,
): Promise<UserBookingRow> {
  const { user, businessId, serviceIds, resourceId, start } = request;
  const schedule = await resolveSchedule(transaction, scheduleKey);
  const selection = resolveSelection(schedule, serviceIds, resourceId);
  const startRequest = { schedule, selection, start };
  const { customer, occupancy, staffUserIds } = await loadBookingState(
    transaction,
    user,
    startRequest,
    now,
  );
  if (customer.userId !== user.id) throw createDeletedUserError(user.id);
  assertNotBlocked(customer.isBlocked, businessId);
  if (customer.hasReachedBookingLimit) {
    throw new ApiError(
      'booking_limit_reached',
      `A customer can hold ${MAX_FUTURE_BOOKING_COUNT} future bookings at businessId ${businessId}`,
    );
  }
  const terms = assignFreeResource(
    resolveOfferedSlot(startRequest, occupancy, now),
  );
  assertExpectedTotal(terms.totalKurus, request.expectedTotalKurus);

  const row = await insertBooking(
    transaction,
    {
      businessId,
      customer,
      source: 'app',
      createdBy: user.id,
      idempotencyKey: request.idempotencyKey,
      requestHash: hashRequest(request),
      now,
    },
    terms,
  );
  const booking = toUserBookingRow(row, schedule, user);
  const customerDrafts = draftCustomerNotices(
    schedule,
    booking,
    { event: 'booking_confirmed' },
    now,
  );
  const staffDrafts = draftNoticesForStaff(
    staffUserIds,
    schedule,
    [{ ...booking, customerName: customer.name }],
    { event: 'customer_booked' },
  );
  await createNotices(transaction, [...customerDrafts, ...staffDrafts], now);
  return booking;
}

function toUserBookingRow(
  row: BookingRow,
  schedule: Schedule,
  user: SessionUser,
): UserBookingRow {
  return {
    ...row,
    ...schedule.venue,
    resourceName: getResource(schedule, row.resourceId).name,
    customerName: user.name,
    customerPhone: user.phone,
    businessName: schedule.businessName,
    businessType: schedule.type,
    cancelCutoffMin: schedule.cancelCutoffMin,
  };
}

function hashRequest(input: BookingInput): string {
  const { businessId, serviceIds, resourceId, start } = input;
  return createHash('sha256')
    .update(JSON.stringify([businessId, serviceIds, resourceId, start]))
    .digest('base64url');
}
