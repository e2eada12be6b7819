import type { DailyTotal } from '@/services/api/generated';
import { listWeekDates } from '@/utils/dates';

export type BarUnit = 'day' | 'week' | 'month';

export interface ChartBar {
  from: string;
  to: string;
  revenueKurus: number;
  bookingCount: number;
}

const MAX_DAY_COUNT_FOR_DAYS = 31;
const MAX_DAY_COUNT_FOR_WEEKS = 122;

export function selectBarUnit(dayCount: number): BarUnit {
  if (dayCount <= MAX_DAY_COUNT_FOR_DAYS) return 'day';
  return dayCount <= MAX_DAY_COUNT_FOR_WEEKS ? 'week' : 'month';
}

function getGroupKey(date: string, unit: BarUnit): string | undefined {
  if (unit === 'week') return listWeekDates(date)[0];
  return unit === 'month' ? date.slice(0, 7) : date;
}

/** Sums consecutive days by calendar `unit`. The first and last bar may cover only part of one. */
export function groupDailyTotals(
  dailyTotals: DailyTotal[],
  unit: BarUnit,
): ChartBar[] {
  const bars: ChartBar[] = [];
  for (const { date, revenueKurus, bookingCount } of dailyTotals) {
    const bar = bars.at(-1);
    if (bar && getGroupKey(bar.from, unit) === getGroupKey(date, unit)) {
      bar.to = date;
      bar.revenueKurus += revenueKurus;
      bar.bookingCount += bookingCount;
    } else {
      bars.push({ from: date, to: date, revenueKurus, bookingCount });
    }
  }
  return bars;
}
