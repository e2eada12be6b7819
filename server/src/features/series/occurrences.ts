import type { Database } from '../../db/database.ts';
import {
  addDays,
  getDayStartMs,
  getWeekday,
  listDates,
  MINUTE_MS,
  parseTimeOfDay,
} from '../../utils/local-time.ts';
import { createQuote } from '../availability/quote.ts';
import { getOccupancy } from '../availability/occupancy-repository.ts';
import type { Schedule } from '../availability/schedule.ts';
import type { Selection } from '../availability/selection.ts';
import type { BookingTerms } from '../bookings/booking-values.ts';
import type { SeriesConflict, SeriesPattern } from './schemas.ts';

export interface Occurrence extends BookingTerms {
  conflict: SeriesConflict | null;
}

interface OccurrenceQuery {
  schedule: Schedule;
  selection: Selection;
  pattern: Omit<SeriesPattern, 'startDate'> & { startsNextDay: boolean };
  /** Inclusive business dates. */
  from: string;
  horizonDate: string;
  now: Date;
}

/** The future weeks of a pattern up to its end date or the horizon, each with what prevents it. */
export async function listOccurrences(
  db: Database,
  { schedule, selection, pattern, from, horizonDate, now }: OccurrenceQuery,
): Promise<Occurrence[]> {
  const { weekday, startTime, startsNextDay, endDate, agreedPriceKurus } =
    pattern;
  const to = endDate && endDate < horizonDate ? endDate : horizonDate;
  const startTimes = listDates(from, to)
    .filter((date) => getWeekday(date) === weekday)
    .map((date) => (startsNextDay ? addDays(date, 1) : date))
    .map((date) => getDayStartMs(date) + parseTimeOfDay(startTime) * MINUTE_MS)
    .filter((startMs) => startMs >= now.getTime());
  if (startTimes.length === 0) return [];

  const occupancy = await getOccupancy(db, {
    businessId: schedule.businessId,
    // An occurrence near midnight can lie in the opening of an adjacent date.
    from: addDays(from, -1),
    to: addDays(to, 1),
  });
  return startTimes.map((startMs) => {
    const quote = createQuote({ schedule, selection, occupancy }, startMs);
    return {
      ...quote,
      totalKurus: agreedPriceKurus ?? quote.totalKurus,
      conflict: quote.isTaken ? 'slot_taken' : (quote.warnings[0] ?? null),
    };
  });
}
