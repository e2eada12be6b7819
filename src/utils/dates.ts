import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/tr';
import updateLocale from 'dayjs/plugin/updateLocale';
import utc from 'dayjs/plugin/utc';
import { getLocale, i18n } from '@/i18n';
import type { common } from '@/i18n/tr/common';
import { useSessionStore } from '@/services/session/session-store';

// Dates are YYYY-MM-DD and instants ISO 8601. Instants are shown in the
// business time zone, never the device's. The dayjs timezone plugin gives
// wrong results on Hermes, so the offset comes from the server.
dayjs.extend(utc);
dayjs.extend(updateLocale);

// dayjs abbreviates Monday and Saturday as the uncommon Pts and Cts.
dayjs.updateLocale('tr', {
  weekdaysShort: ['Paz', 'Pzt', 'Sal', 'Çar', 'Per', 'Cum', 'Cmt'],
});

const DATE_PATTERN = 'YYYY-MM-DD';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Monday first; 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

type DateFormat = keyof typeof common.dateFormats;

function getUtcOffsetMin(): number {
  return useSessionStore.getState().user.utcOffsetMin;
}

function toWallClock(instant: string | number): Dayjs {
  return dayjs.utc(instant).add(getUtcOffsetMin(), 'minute');
}

/** The calendar date of an instant. */
export function getLocalDate(instant: string | number): string {
  return toWallClock(instant).format(DATE_PATTERN);
}

export function getToday(): string {
  return getLocalDate(Date.now());
}

/** The instant of an HH:mm time on a calendar date. */
export function toInstant(date: string, time: string): string {
  return dayjs
    .utc(`${date}T${time}`)
    .subtract(getUtcOffsetMin(), 'minute')
    .toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_PATTERN);
}

/** True for a YYYY-MM-DD date that exists in the calendar. */
export function isValidDate(date: string | undefined): date is string {
  return (
    date !== undefined &&
    /^\d{4}-\d\d-\d\d$/.test(date) &&
    addDays(date, 0) === date
  );
}

export function getWeekday(date: string): number {
  return dayjs.utc(date).day();
}

/** The Monday of the week that contains `date`. */
export function getMonday(date: string): string {
  return addDays(date, -WEEKDAYS.indexOf(getWeekday(date)));
}

/** The seven dates, Monday first, of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const monday = getMonday(date);
  return WEEKDAYS.map((_, index) => addDays(monday, index));
}

export function formatTime(instant: string | number): string {
  return toWallClock(instant).format('HH:mm');
}

export function formatTimeRange(start: string, end: string): string {
  return `${formatTime(start)} – ${formatTime(end)}`;
}

export function formatDate(date: string, format: DateFormat = 'long'): string {
  return dayjs
    .utc(date)
    .locale(getLocale())
    .format(i18n.t(`common.dateFormats.${format}`));
}

/** "Today", "Tomorrow" or "Yesterday" where one applies; otherwise the date in `format`. */
export function formatRelativeDate(
  date: string,
  format: DateFormat = 'long',
): string {
  const today = getToday();
  if (date === today) return i18n.t('common.today');
  if (date === addDays(today, 1)) return i18n.t('common.tomorrow');
  if (date === addDays(today, -1)) return i18n.t('common.yesterday');
  return formatDate(date, format);
}

/** "Today 14:30", or the date in `format` and the time. */
export function formatRelativeDateTime(
  instant: string,
  format: DateFormat = 'short',
): string {
  return `${formatRelativeDate(getLocalDate(instant), format)} ${formatTime(instant)}`;
}

export function formatDateTime(
  instant: string,
  format: DateFormat = 'long',
): string {
  return `${formatDate(getLocalDate(instant), format)}, ${formatTime(instant)}`;
}

export function formatDateRange(from: string, to: string): string {
  const format = from.slice(0, 4) === to.slice(0, 4) ? 'short' : 'withYear';
  return from === to
    ? formatDate(from, format)
    : `${formatDate(from, format)} – ${formatDate(to, format)}`;
}

export function formatWeekday(
  weekday: number,
  format: 'weekday' | 'weekdayShort' = 'weekday',
): string {
  return formatDate(dayjs.utc().day(weekday).format(DATE_PATTERN), format);
}
