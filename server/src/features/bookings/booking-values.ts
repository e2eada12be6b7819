import { MINUTE_MS } from '../../utils/local-time.ts';
import { toTimeRange } from '../../utils/time-range.ts';
import type { SelectionPrice } from '../availability/pricing.ts';
import type { BookedRange } from '../availability/schedule.ts';

const REMINDER_LEAD_MIN = 120;

/** When, on which resource and at what price a booking takes place. */
export interface BookingTerms extends BookedRange, SelectionPrice {
  businessDate: string;
}

interface BookingTermValues {
  resourceId: string;
  services: string;
  startAt: Date;
  endAt: Date;
  businessDate: string;
  totalKurus: number;
}

export function toBookingValues(terms: BookingTerms): BookingTermValues {
  return {
    resourceId: terms.resourceId,
    services: JSON.stringify(terms.services),
    startAt: new Date(terms.start),
    endAt: new Date(terms.end),
    businessDate: terms.businessDate,
    totalKurus: terms.totalKurus,
  };
}

export function toBookedRange(booking: {
  resourceId: string;
  startAt: Date;
  endAt: Date;
}): BookedRange {
  return { resourceId: booking.resourceId, ...toTimeRange(booking) };
}

/** Null when the time has passed, or when no phone could ever link the customer to an account. */
export function getReminderDueAt(
  startMs: number,
  customerPhone: string | null,
  now: Date,
): Date | null {
  const dueAt = new Date(startMs - REMINDER_LEAD_MIN * MINUTE_MS);
  return customerPhone && dueAt > now ? dueAt : null;
}

export function getCancelDeadline(start: Date, cancelCutoffMin: number): Date {
  return new Date(start.getTime() - cancelCutoffMin * MINUTE_MS);
}
