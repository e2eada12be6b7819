import { isDeepStrictEqual } from 'node:util';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { BookingStatus } from '../../db/tables/bookings.ts';
import { containsRange } from '../../utils/time-range.ts';
import {
  assertWithinHorizon,
  getHorizonDate,
} from '../availability/horizon.ts';
import { getQuote } from '../availability/lookup.ts';
import type { Quote } from '../availability/quote.ts';
import { resolveSelection } from '../availability/selection.ts';
import { createNotices } from '../notices/create-notices.ts';
import { draftCustomerNotices, type CustomerEvent } from './booking-notices.ts';
import { toBookedRange } from './booking-values.ts';
import { cancelBookings } from './cancel-bookings.ts';
import {
  assertExpectedTotal,
  assertNoWarnings,
  createSlotTakenError,
} from './guards.ts';
import { withLockedBooking, type LockedBooking } from './locked-booking.ts';
import type { PanelBookingUpdate } from './panel-schemas.ts';
import type { BookingKey, PanelBookingRow } from './repository.ts';
import {
  assertStatusNotTooEarly,
  createNotActiveError,
  isOccupyingStatus,
} from './status.ts';
import { saveBookingChange } from './write-bookings.ts';

export function updatePanelBooking(
  context: AppContext,
  key: BookingKey,
  memberUserId: string,
  update: PanelBookingUpdate,
): Promise<void> {
  return withLockedBooking(context, key, (transaction, locked) =>
    update.status === 'cancelled'
      ? cancelBookings(transaction, {
          schedule: locked.schedule,
          bookingIds: [key.bookingId],
          cancelledBy: memberUserId,
          isByBusiness: true,
          notifyAlerts: true,
          now: locked.now,
        })
      : changeBooking(transaction, locked, update),
  );
}

async function changeBooking(
  transaction: Database,
  locked: LockedBooking,
  update: PanelBookingUpdate,
): Promise<void> {
  const { schedule, booking, now } = locked;
  if (booking.status === 'cancelled') throw createNotActiveError(booking);

  const status = update.status ?? booking.status;
  const quote = await getUpdateQuote(transaction, locked, update);
  await assertChangeAllowed(transaction, locked, quote, status);
  if (!update.ignoreWarnings && extendsBeyond(quote, booking)) {
    assertNoWarnings(quote.warnings);
  }
  const totalKurus = update.totalKurus ?? quote.totalKurus;
  assertExpectedTotal(totalKurus, update.expectedTotalKurus);

  const changedBooking = await saveBookingChange(transaction, {
    ...locked,
    terms: { ...quote, totalKurus },
    status,
  });
  const event = describeChange(booking, changedBooking);
  if (event && status === 'confirmed') {
    const drafts = draftCustomerNotices(schedule, changedBooking, event, now);
    await createNotices(transaction, drafts, now);
  }
}

/** Quotes the booking with the update applied; omitted fields keep their values. */
async function getUpdateQuote(
  transaction: Database,
  { schedule, booking }: LockedBooking,
  update: PanelBookingUpdate,
): Promise<Quote> {
  const selection = resolveSelection(
    schedule,
    update.serviceIds ?? booking.services.map(({ id }) => id),
    update.resourceId ?? booking.resourceId,
    booking,
  );
  const start = update.start ?? booking.startAt;
  const quote = await getQuote(transaction, { schedule, selection, start });
  // A later change of hours must not shift the booking to another date's report.
  return update.start
    ? quote
    : { ...quote, businessDate: booking.businessDate };
}

async function assertChangeAllowed(
  transaction: Database,
  { booking, now }: LockedBooking,
  { start, businessDate, isTaken }: Quote,
  status: BookingStatus,
): Promise<void> {
  if (businessDate > booking.businessDate) {
    assertWithinHorizon(
      businessDate,
      await getHorizonDate(transaction, booking.businessId, now),
    );
  }
  assertStatusNotTooEarly(
    { id: booking.id, status, startAt: new Date(start), businessDate },
    now,
  );
  if (isTaken && isOccupyingStatus(status)) throw createSlotTakenError(start);
}

/** Whether the quote covers time that the booking did not; only such time raises warnings. */
function extendsBeyond(quote: Quote, booking: PanelBookingRow): boolean {
  return (
    quote.resourceId !== booking.resourceId ||
    !containsRange(toBookedRange(booking), quote)
  );
}

function describeChange(
  previous: PanelBookingRow,
  current: PanelBookingRow,
): CustomerEvent | undefined {
  if (previous.startAt.getTime() !== current.startAt.getTime()) {
    return {
      event: 'booking_moved',
      previousStart: previous.startAt.toISOString(),
    };
  }
  const isUpdated =
    previous.resourceId !== current.resourceId ||
    previous.totalKurus !== current.totalKurus ||
    !isDeepStrictEqual(previous.services, current.services);
  return isUpdated
    ? { event: 'booking_updated', totalKurus: current.totalKurus }
    : undefined;
}
