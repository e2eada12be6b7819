import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

const BUSINESS_TIME_ZONE = 'Europe/Istanbul';
export const MINUTE_MS = 60_000;
export const DAY_MIN = 1440;
export const DAY_MS = DAY_MIN * MINUTE_MS;

// The timezone plugin builds an Intl formatter on each call, which would
// dominate slot generation.
const utcOffsetMinByEpochDay = new Map<number, number>();

export function getUtcOffsetMin(instantMs: number): number {
  const epochDay = Math.floor(instantMs / DAY_MS);
  let offsetMin = utcOffsetMinByEpochDay.get(epochDay);
  if (offsetMin === undefined) {
    offsetMin = dayjs(epochDay * DAY_MS)
      .tz(BUSINESS_TIME_ZONE)
      .utcOffset();
    utcOffsetMinByEpochDay.set(epochDay, offsetMin);
  }
  return offsetMin;
}

/** The instant of local midnight at the start of `date` (YYYY-MM-DD). */
export function getDayStartMs(date: string): number {
  const utcMidnightMs = Date.parse(date);
  return utcMidnightMs - getUtcOffsetMin(utcMidnightMs) * MINUTE_MS;
}

/** The local calendar date (YYYY-MM-DD) of an instant. */
export function getLocalDate(instantMs: number): string {
  return formatUtcDate(instantMs + getUtcOffsetMin(instantMs) * MINUTE_MS);
}

/** Minutes since local Sunday 00:00. */
export function getMinuteOfWeek(instantMs: number): number {
  const local = new Date(instantMs + getUtcOffsetMin(instantMs) * MINUTE_MS);
  return (
    local.getUTCDay() * DAY_MIN +
    local.getUTCHours() * 60 +
    local.getUTCMinutes()
  );
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** The number of dates from `from` to `to`, both inclusive. */
export function countDates(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

/** The dates from `from` to `to`, both inclusive. */
export function listDates(from: string, to: string): string[] {
  return Array.from({ length: countDates(from, to) }, (_, index) =>
    addDays(from, index),
  );
}

/** Converts HH:mm to minutes since midnight. */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** An `endTime` at or before `startTime` is on the next day. */
export function getSpanMin(startTime: string, endTime: string): number {
  const spanMin = parseTimeOfDay(endTime) - parseTimeOfDay(startTime);
  return spanMin > 0 ? spanMin : spanMin + DAY_MIN;
}

// Date's own formatting would be the largest cost of a slot grid or an agenda.
const dateByEpochDay = new Map<number, string>();
const TIME_BY_MINUTE_OF_DAY = Array.from({ length: DAY_MIN }, (_, minute) =>
  new Date(minute * MINUTE_MS).toISOString().slice(10, 17),
);

/** The UTC date (YYYY-MM-DD) of an instant. */
function formatUtcDate(instantMs: number): string {
  const epochDay = Math.floor(instantMs / DAY_MS);
  let date = dateByEpochDay.get(epochDay);
  if (date === undefined) {
    date = new Date(instantMs).toISOString().slice(0, 10);
    dateByEpochDay.set(epochDay, date);
  }
  return date;
}

/** Equals `new Date(instantMs).toISOString()` for instants since 1970. */
export function toIsoInstant(instantMs: number): string {
  const minuteOfDay = Math.floor((instantMs % DAY_MS) / MINUTE_MS);
  const digits = String(instantMs % MINUTE_MS).padStart(5, '0');
  const seconds = `${digits.slice(0, 2)}.${digits.slice(2)}Z`;
  return (
    formatUtcDate(instantMs) + TIME_BY_MINUTE_OF_DAY[minuteOfDay] + seconds
  );
}
