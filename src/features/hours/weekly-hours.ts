import type { DayHours } from '@/services/api/generated';
import { addDays, getWeekday } from '@/utils/dates';

export function endsNextDay(startTime: string, endTime: string): boolean {
  return endTime <= startTime;
}

/** Gives each of `days` the same hours, or closes them when `hours` is null. */
export function setDayHours(
  week: DayHours[],
  days: number[],
  hours: Omit<DayHours, 'day'> | null,
): DayHours[] {
  const changedDays = hours
    ? days.map((day) => ({ day, open: hours.open, close: hours.close }))
    : [];
  return [
    ...week.filter(({ day }) => !days.includes(day)),
    ...changedDays,
  ].sort((left, right) => left.day - right.day);
}

/** The days that close after the next day has opened. */
export function listOverlappingDays(week: DayHours[]): number[] {
  return week
    .filter(({ day, open, close }) => {
      const next = week.find((hours) => hours.day === (day + 1) % 7);
      return next && endsNextDay(open, close) && close > next.open;
    })
    .map(({ day }) => day);
}

function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/**
 * The calendar date of an HH:mm time on a business date. When the opening runs
 * past midnight, a time nearer to its close than to its open is on the next day.
 */
export function getCalendarDate(
  week: DayHours[],
  businessDate: string,
  time: string,
): string {
  const hours = week.find(({ day }) => day === getWeekday(businessDate));
  if (!hours || !endsNextDay(hours.open, hours.close)) return businessDate;
  const midpointMin =
    (toMinuteOfDay(hours.close) + toMinuteOfDay(hours.open)) / 2;
  return addDays(businessDate, toMinuteOfDay(time) < midpointMin ? 1 : 0);
}
