import {
  addDays,
  DAY_MS,
  getLocalDate,
  isValidDate,
  MINUTE_MS,
} from '@/utils/dates';

export interface BookingTime {
  /** The business date whose grid is shown. */
  date: string;
  start?: string;
}

const STRIP_DAY_COUNT = 14;
const NOW_STEP_MS = 5 * MINUTE_MS;

/** The two-week page of dates, counted from `currentDate`, that contains `date`. */
export function listStripDates(date: string, currentDate: string): string[] {
  const dayOffset = (Date.parse(date) - Date.parse(currentDate)) / DAY_MS;
  const firstOffset = Math.floor(dayOffset / STRIP_DAY_COUNT) * STRIP_DAY_COUNT;
  return Array.from({ length: STRIP_DAY_COUNT }, (_, index) =>
    addDays(currentDate, firstOffset + index),
  );
}

/** The current instant, rounded down to five minutes. */
export function getCurrentStart(): string {
  return new Date(
    Math.floor(Date.now() / NOW_STEP_MS) * NOW_STEP_MS,
  ).toISOString();
}

/** Reads a link's `date` and `start`, ignoring a malformed one. */
export function parseBookingTime(
  link: Partial<BookingTime>,
  currentDate: string,
): BookingTime {
  const startMs = Date.parse(link.start ?? '');
  const start = Number.isNaN(startMs)
    ? undefined
    : new Date(startMs).toISOString();
  const defaultDate = start ? getLocalDate(start) : currentDate;
  return { date: isValidDate(link.date) ? link.date : defaultDate, start };
}
