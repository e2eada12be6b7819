import { getLocale } from '@/i18n';
import { formatDate, formatDateRange } from '@/utils/dates';
import type { BarUnit, ChartBar } from './chart-bars';

const MAX_LABEL_COUNTS: Record<BarUnit, number> = { day: 7, week: 5, month: 7 };

export function formatCount(count: number): string {
  return new Intl.NumberFormat(getLocale()).format(count);
}

export function formatPercent(percent: number): string {
  return new Intl.NumberFormat(getLocale(), {
    style: 'percent',
    maximumFractionDigits: 1,
  }).format(percent / 100);
}

export function formatBarPeriod({ from, to }: ChartBar): string {
  return from === to ? formatDate(from) : formatDateRange(from, to);
}

/** One axis label per bar; null where it would collide with its neighbors. */
export function formatAxisLabels(
  bars: ChartBar[],
  unit: BarUnit,
): (string | null)[] {
  const step = Math.ceil(bars.length / MAX_LABEL_COUNTS[unit]);
  const formats = {
    day: step === 1 ? 'weekdayShort' : 'dayOfMonth',
    week: 'short',
    month: 'monthShort',
  } as const;
  return bars.map(({ from }, index) =>
    index % step === 0 ? formatDate(from, formats[unit]) : null,
  );
}
