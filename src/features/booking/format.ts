import { i18n } from '@/i18n';
import type { BookingBusiness } from '@/services/api/generated';
import { formatDate, getLocalDate } from '@/utils/dates';

export function formatAddress({ address, district }: BookingBusiness): string {
  return `${address}, ${district}`;
}

/** "Friday night" for a start after the midnight that ends its business date. */
export function formatNightOf(
  start: string,
  businessDate: string,
): string | undefined {
  if (getLocalDate(start) === businessDate) return undefined;
  return i18n.t('booking.nightOf', {
    weekday: formatDate(businessDate, 'weekday'),
  });
}
