import { i18n } from '@/i18n';
import { formatWeekday, WEEKDAYS } from '@/utils/dates';
import { joinDetails } from '@/utils/join-details';

/** The recurring time of a break or a price rule. */
export interface WeeklyPeriod {
  weekdays: number[];
  startTime: string;
  endTime: string;
}

export const WORKWEEK_DAYS = [1, 2, 3, 4, 5];
export const WEEKEND_DAYS = [6, 0];

export function formatWeekdays(weekdays: number[]): string {
  const sortedDays = WEEKDAYS.filter((day) => weekdays.includes(day));
  switch (sortedDays.join()) {
    case WEEKDAYS.join():
      return i18n.t('hours.weekdays.everyDay');
    case WORKWEEK_DAYS.join():
      return i18n.t('hours.weekdays.workweek');
    case WEEKEND_DAYS.join():
      return i18n.t('hours.weekdays.weekend');
    default:
      return sortedDays
        .map((day) => formatWeekday(day, 'weekdayShort'))
        .join(', ');
  }
}

export function formatClockRange(startTime: string, endTime: string): string {
  return startTime === '00:00' && endTime === '00:00'
    ? i18n.t('hours.range.fullDay')
    : `${startTime} – ${endTime}`;
}

export function formatWeeklyPeriod(period: WeeklyPeriod): string {
  return joinDetails(
    formatWeekdays(period.weekdays),
    formatClockRange(period.startTime, period.endTime),
  );
}

export function validateWeekdays({
  weekdays,
}: WeeklyPeriod): string | undefined {
  if (weekdays.length === 0) return i18n.t('hours.weekdays.required');
}
