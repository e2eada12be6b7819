import type { DateRange } from '@/components/DatePickerSheet';
import type {
  CreateClosureData,
  DayHours,
  TimeRange,
} from '@/services/api/generated';
import { addDays, toInstant } from '@/utils/dates';
import type { ClockRange } from './TimeRangeFields';
import { endsNextDay, getCalendarDate } from './weekly-hours';

export interface ClosureValues {
  mode: 'wholeDays' | 'timeRange';
  /** A time range uses `from` only. */
  dates: DateRange;
  times: ClockRange;
  resourceId: string | null;
  reason: string;
}

/** A range that lies wholly after the midnight of its business date is on the next day. */
export function toClosureRange(
  {
    dates,
    times: { startTime, endTime },
  }: Pick<ClosureValues, 'dates' | 'times'>,
  week: DayHours[],
): TimeRange {
  if (endsNextDay(startTime, endTime)) {
    return {
      start: toInstant(dates.from, startTime),
      end: toInstant(addDays(dates.from, 1), endTime),
    };
  }
  const date = getCalendarDate(week, dates.from, endTime);
  return { start: toInstant(date, startTime), end: toInstant(date, endTime) };
}

export function toClosureBody(
  values: ClosureValues,
  week: DayHours[],
): CreateClosureData['body'] {
  const { mode, dates, resourceId, reason } = values;
  const period =
    mode === 'wholeDays'
      ? { startDate: dates.from, endDate: dates.to }
      : toClosureRange(values, week);
  return { ...period, resourceId, reason: reason.trim() };
}
