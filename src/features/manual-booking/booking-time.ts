import type { PanelSlot } from '@/services/api/generated';
import { addDays, getLocalDate, getToday, toInstant } from '@/utils/dates';

export interface BookingTime {
  /** The business date whose grid is shown. */
  date: string;
  start?: string;
}

const STRIP_DAY_COUNT = 14;
const NOW_STEP_MS = 5 * 60_000;

/** The two-week page of dates, counted from today, that contains `date`. */
export function listStripDates(date: string): string[] {
  const today = getToday();
  const dayOffset = (Date.parse(date) - Date.parse(today)) / 86_400_000;
  const firstOffset = Math.floor(dayOffset / STRIP_DAY_COUNT) * STRIP_DAY_COUNT;
  return Array.from({ length: STRIP_DAY_COUNT }, (_, index) =>
    addDays(today, firstOffset + index),
  );
}

/** The instant of an HH:mm time on a business date. It is on the next day when `slots` run that far past midnight. */
export function toBusinessInstant(
  date: string,
  time: string,
  slots: Pick<PanelSlot, 'end'>[],
): string {
  const nextDayInstant = toInstant(addDays(date, 1), time);
  return slots.some(({ end }) => nextDayInstant < end)
    ? nextDayInstant
    : toInstant(date, time);
}

/** The current instant, rounded down to five minutes. */
export function getCurrentStart(): string {
  return new Date(
    Math.floor(Date.now() / NOW_STEP_MS) * NOW_STEP_MS,
  ).toISOString();
}

/** Reads a link's `date` and `start`, ignoring a malformed one. */
export function parseBookingTime(dateText = '', startText = ''): BookingTime {
  const startMs = Date.parse(startText);
  const start = Number.isNaN(startMs)
    ? undefined
    : new Date(startMs).toISOString();
  const isValidDate =
    /^\d{4}-\d\d-\d\d$/.test(dateText) && addDays(dateText, 0) === dateText;
  return {
    date: isValidDate ? dateText : getLocalDate(start ?? Date.now()),
    start,
  };
}
