import dayjs from 'dayjs';
import type { DateRange } from '@/components/DatePickerSheet';
import { addDays } from '@/utils/dates';

export const MAX_PERIOD_DAYS = 366;

export const PRESETS = [
  'today',
  'last7Days',
  'thisMonth',
  'lastMonth',
  'last12Months',
] as const;

export type Preset = (typeof PRESETS)[number];

function getMonthStart(date: string, monthsAgo = 0): string {
  return dayjs.utc(date).subtract(monthsAgo, 'month').format('YYYY-MM-01');
}

/** No preset reaches past `today`, since days still to come would lower the figures. */
export function getPresetRange(preset: Preset, today: string): DateRange {
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'last7Days':
      return { from: addDays(today, -6), to: today };
    case 'thisMonth':
      return { from: getMonthStart(today), to: today };
    case 'lastMonth':
      return {
        from: getMonthStart(today, 1),
        to: addDays(getMonthStart(today), -1),
      };
    case 'last12Months':
      return { from: getMonthStart(today, 11), to: today };
  }
}

export function isPeriodTooLong({ from, to }: DateRange): boolean {
  return to >= addDays(from, MAX_PERIOD_DAYS);
}
