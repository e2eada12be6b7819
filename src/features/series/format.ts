import { i18n } from '@/i18n';
import type { Series, SeriesOccurrence } from '@/services/api/generated';
import { formatDate, formatWeekday } from '@/utils/dates';
import { joinDetails } from '@/utils/join-details';
import { formatPrice } from '@/utils/money';

const MAX_LISTED_CONFLICT_COUNT = 8;

export function formatPattern({
  weekday,
  startTime,
}: Pick<Series, 'weekday' | 'startTime'>): string {
  return i18n.t('series.pattern', {
    weekday: formatWeekday(weekday),
    time: startTime,
  });
}

export function formatSelection({
  resourceName,
  serviceNames,
}: Series): string {
  return joinDetails(resourceName, serviceNames.join(', '));
}

export function formatAgreedPrice({ agreedPriceKurus }: Series): string {
  return agreedPriceKurus === null
    ? i18n.t('series.catalogPrice')
    : i18n.t('series.weeklyPrice', { price: formatPrice(agreedPriceKurus) });
}

export function formatEnd({ endDate }: Series): string {
  return endDate
    ? i18n.t('series.endsOn', { date: formatDate(endDate, 'withYear') })
    : i18n.t('series.openEnded');
}

/** One line for each of the first weeks that cannot be booked, then the count of the others. */
export function formatConflicts(occurrences: SeriesOccurrence[]): string {
  const lines = occurrences.flatMap(({ date, conflict }) =>
    conflict
      ? joinDetails(formatDate(date), i18n.t(`series.conflicts.${conflict}`))
      : [],
  );
  const otherCount = lines.length - MAX_LISTED_CONFLICT_COUNT;
  return (
    otherCount > 0
      ? [...lines.slice(0, MAX_LISTED_CONFLICT_COUNT), `+${otherCount}`]
      : lines
  ).join('\n');
}
