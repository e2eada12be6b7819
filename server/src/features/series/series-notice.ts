import type { Database } from '../../db/database.ts';
import type { Schedule } from '../availability/schedule.ts';
import { draftCustomerNotices } from '../bookings/booking-notices.ts';
import type { BookingRow } from '../bookings/write-bookings.ts';
import { createNotices } from '../notices/create-notices.ts';

interface SeriesEvent {
  schedule: Schedule;
  event: 'series_confirmed' | 'series_ended';
  /** Soonest first. */
  bookings: BookingRow[];
  now: Date;
}

/** Writes one notice for the whole series, which names its first occurrence. */
export async function createSeriesNotice(
  transaction: Database,
  { schedule, event, bookings: [firstBooking], now }: SeriesEvent,
): Promise<void> {
  if (!firstBooking) return;
  const drafts = draftCustomerNotices(schedule, firstBooking, { event }, now);
  await createNotices(transaction, drafts, now);
}
