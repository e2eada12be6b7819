import type { DayHours } from '@/services/api/generated';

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
