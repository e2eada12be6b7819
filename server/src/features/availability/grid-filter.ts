import { DAY_MS, getDayStartMs } from '../../utils/local-time.ts';
import type { OccupancyFilter } from './occupancy-repository.ts';
import { getOpeningRange } from './opening-hours.ts';
import type { Schedule } from './schedule.ts';

/** Selects what the slot grids of consecutive `dates` depend on: only bookings from the first opening to the last close. */
export function createGridFilter(
  schedules: Schedule[],
  dates: string[],
): OccupancyFilter {
  const from = dates[0] as string;
  const to = dates.at(-1) as string;
  // An opening lasts at most a day, so the midnight after a closed date bounds its neighbours' openings.
  const starts = schedules.map(
    (schedule) =>
      getOpeningRange(schedule, from)?.start ?? getDayStartMs(from) + DAY_MS,
  );
  const ends = schedules.map(
    (schedule) =>
      getOpeningRange(schedule, to)?.end ?? getDayStartMs(to) + DAY_MS,
  );
  const bookingRange = { start: Math.min(...starts), end: Math.max(...ends) };
  return { from, to, bookingRange };
}
