import type { DateRange } from '@/components/DatePickerSheet';
import type { CreateClosureData } from '@/services/api/generated';
import { addDays, toInstant } from '@/utils/dates';
import type { ClockRange } from './TimeRangeFields';
import { endsNextDay } from './weekly-hours';

export interface ClosureValues {
  mode: 'wholeDays' | 'timeRange';
  /** A time range uses `from` only. */
  dates: DateRange;
  times: ClockRange;
  resourceId: string | null;
  reason: string;
}

export function toClosureBody({
  mode,
  dates,
  times: { startTime, endTime },
  resourceId,
  reason,
}: ClosureValues): CreateClosureData['body'] {
  const details = { resourceId, reason: reason.trim() };
  if (mode === 'wholeDays')
    return { ...details, startDate: dates.from, endDate: dates.to };
  const endDate = addDays(dates.from, endsNextDay(startTime, endTime) ? 1 : 0);
  return {
    ...details,
    start: toInstant(dates.from, startTime),
    end: toInstant(endDate, endTime),
  };
}
