import { getLocale, i18n } from '@/i18n';
import type { BookableService, OpenState } from '@/services/api/generated';
import {
  addDays,
  DAY_MS,
  formatRelativeDateTime,
  formatTime,
  getLocalDate,
  getToday,
} from '@/utils/dates';
import { joinDetails } from '@/utils/join-details';
import { formatPrice } from '@/utils/money';

const MIN_DISTANCE_KM = 0.1;

/** "Kadıköy · 0,4 km", or the district alone when `distanceM` is null. */
export function formatLocation(
  district: string,
  distanceM: number | null,
): string {
  if (distanceM === null) return district;
  const distanceKm = Math.max(distanceM / 1000, MIN_DISTANCE_KM);
  const numberFormat = new Intl.NumberFormat(getLocale(), {
    maximumFractionDigits: distanceKm < 10 ? 1 : 0,
  });
  return joinDetails(district, `${numberFormat.format(distanceKm)} km`);
}

/** "Today 14:30". A weekday names only the coming six days; later ones get their date. */
export function formatUpcomingTime(instant: string): string {
  const date = getLocalDate(instant);
  const dateFormat = date < addDays(getToday(), 7) ? 'weekdayShort' : 'short';
  return formatRelativeDateTime(instant, dateFormat);
}

/** The next closing or opening; null when closed on every bookable date. */
export function formatNextOpenChange({
  isOpen,
  closesAt,
  opensAt,
}: OpenState): string | null {
  if (closesAt) {
    const isWithinDay = Date.parse(closesAt) - Date.now() < DAY_MS;
    const time = isWithinDay
      ? formatTime(closesAt)
      : formatUpcomingTime(closesAt);
    return i18n.t('business.closesAt', { time });
  }
  if (opensAt)
    return i18n.t('business.opensAt', { time: formatUpcomingTime(opensAt) });
  return isOpen ? i18n.t('business.openAllDay') : null;
}

export function formatPriceRange({
  minPriceKurus,
  maxPriceKurus,
}: BookableService): string {
  return minPriceKurus === maxPriceKurus
    ? formatPrice(minPriceKurus)
    : `${formatPrice(minPriceKurus)} – ${formatPrice(maxPriceKurus)}`;
}

export function formatCancelPolicy(cancelCutoffMin: number): string {
  if (cancelCutoffMin === 0)
    return i18n.t('business.policies.cancelUntilStart');
  return cancelCutoffMin % 60 === 0
    ? i18n.t('business.policies.cancelUntilHours', {
        hours: cancelCutoffMin / 60,
      })
    : i18n.t('business.policies.cancelUntilMinutes', {
        minutes: cancelCutoffMin,
      });
}

export function hasPassed(instant: string | null, nowMs: number): boolean {
  return instant !== null && Date.parse(instant) < nowMs;
}
