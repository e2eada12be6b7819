import type { Database } from '../../db/database.ts';
import { addDays, getWeekday, listDates } from '../../utils/local-time.ts';
import { getBusinessInstantMs } from '../availability/opening-hours.ts';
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
  pattern: Omit<SeriesPattern, 'startDate'>;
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
  const { weekday, startTime, endDate, agreedPriceKurus } = pattern;
  const to = endDate && endDate < horizonDate ? endDate : horizonDate;
  const startTimes = listDates(from, to)
    .filter((date) => getWeekday(date) === weekday)
    .map((date) => getBusinessInstantMs(schedule, date, startTime))
    .filter((startMs) => startMs >= now.getTime());
  if (startTimes.length === 0) return [];

  const occupancy = await getOccupancy(db, {
    businessId: schedule.businessId,
    from,
    // The last occurrence can start after midnight.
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
