import type { AppContext } from '../../context.ts';
import { withBusinessLock } from '../../db/business-lock.ts';
import type { Membership } from '../../http/access.ts';
import { toIsoRange } from '../../utils/time-range.ts';
import {
  assertWithinHorizon,
  getHorizonDate,
} from '../availability/horizon.ts';
import { getQuote } from '../availability/lookup.ts';
import type { Quote } from '../availability/quote.ts';
import {
  getSchedule,
  resolveSchedule,
} from '../availability/schedule-cache.ts';
import { resolveSelection } from '../availability/selection.ts';
import { loadSelection } from '../availability/service.ts';
import { getCustomer } from '../customers/service.ts';
import { createNotices } from '../notices/create-notices.ts';
import {
  getBookingCustomer,
  resolveCustomer,
  type BookingCustomer,
} from './booking-customers.ts';
import { draftCustomerNotices } from './booking-notices.ts';
import {
  assertNoWarnings,
  createSlotTakenError,
  type BookingWarning,
} from './guards.ts';
import {
  toPanelBookingResponse,
  type PanelBookingDetail,
  type PanelBookingInput,
  type QuoteInput,
  type QuoteResponse,
} from './panel-schemas.ts';
import { getPanelBookingRow, type BookingKey } from './repository.ts';
import { listAllowedStatuses } from './status.ts';
import { insertBooking } from './write-bookings.ts';

export async function getPanelBooking(
  { db, clock }: AppContext,
  key: BookingKey,
  member: Membership,
): Promise<PanelBookingDetail> {
  const booking = await getPanelBookingRow(db, key);
  const { visitCount, noShowCount } = await getCustomer(db, booking);
  const canWrite = member.permissions.includes('bookings');
  return {
    ...toPanelBookingResponse(booking),
    visitCount,
    noShowCount,
    allowedStatuses: canWrite ? listAllowedStatuses(booking, clock.now()) : [],
    isEditable: canWrite && booking.status !== 'cancelled',
  };
}

export async function getPanelQuote(
  { db, clock }: AppContext,
  businessId: string,
  input: QuoteInput,
): Promise<QuoteResponse> {
  const { start, customerId } = input;
  const now = clock.now();
  const schedule = await getSchedule(db, businessId);
  const selection = await loadSelection(db, schedule, { ...input, businessId });
  const customer = customerId
    ? await getBookingCustomer(db, businessId, customerId, now)
    : undefined;
  const quote = await getQuote(db, { schedule, selection, start });
  assertWithinHorizon(
    quote.businessDate,
    await getHorizonDate(db, businessId, now),
  );
  return {
    ...toIsoRange(quote),
    businessDate: quote.businessDate,
    services: quote.services,
    totalKurus: quote.totalKurus,
    isTaken: quote.isTaken,
    warnings:
      customer && !selection.booking
        ? listNewBookingWarnings(quote, customer, now)
        : quote.warnings,
  };
}

/** Returns the new booking's id. */
export function createPanelBooking(
  { db, clock }: AppContext,
  { businessId, createdBy }: { businessId: string; createdBy: string },
  input: PanelBookingInput,
): Promise<string> {
  const { serviceIds, resourceId, start } = input;
  return withBusinessLock(db, businessId, async (transaction, scheduleKey) => {
    const now = clock.now();
    const schedule = await resolveSchedule(transaction, scheduleKey);
    const selection = resolveSelection(schedule, serviceIds, resourceId);
    const customer = await resolveCustomer(transaction, businessId, input, now);
    const quote = await getQuote(transaction, { schedule, selection, start });
    assertWithinHorizon(
      quote.businessDate,
      await getHorizonDate(transaction, businessId, now),
    );
    if (quote.isTaken) throw createSlotTakenError(quote.start);
    if (!input.ignoreWarnings) {
      assertNoWarnings(listNewBookingWarnings(quote, customer, now));
    }

    const booking = await insertBooking(
      transaction,
      { businessId, customer, source: 'manual', createdBy, now },
      quote,
    );
    const drafts = draftCustomerNotices(
      schedule,
      booking,
      { event: 'booking_confirmed' },
      now,
    );
    await createNotices(transaction, drafts, now);
    return booking.id;
  });
}

function listNewBookingWarnings(
  quote: Quote,
  customer: BookingCustomer,
  now: Date,
): BookingWarning[] {
  const isOverLimit =
    quote.start >= now.getTime() && customer.hasReachedBookingLimit;
  return isOverLimit
    ? [...quote.warnings, 'over_customer_limit']
    : quote.warnings;
}
