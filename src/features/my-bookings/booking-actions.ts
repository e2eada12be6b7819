import { router } from 'expo-router';
import { showToast } from '@/components/toast-store';
import { formatAddress } from '@/features/booking/format';
import { i18n } from '@/i18n';
import type { Booking } from '@/services/api/generated';
import type { CalendarService } from '@/services/device/calendar';
import { formatDate, formatTimeRange, getLocalDate } from '@/utils/dates';
import { joinDetails } from '@/utils/join-details';
import { getMapUrl, shareText } from '@/utils/links';
import { formatPrice } from '@/utils/money';
import { formatPhone } from '@/utils/phone';

export function isUpcoming(booking: Booking, nowMs: number): boolean {
  return booking.status === 'confirmed' && nowMs < Date.parse(booking.end);
}

export function isChangeable(booking: Booking, nowMs: number): boolean {
  return (
    booking.status === 'confirmed' &&
    nowMs <= Date.parse(booking.cancelDeadline)
  );
}

export function formatServices({ services, resourceName }: Booking): string {
  return joinDetails(services.map(({ name }) => name).join(', '), resourceName);
}

export function openReschedule({ id, businessId }: Booking): void {
  router.push({
    pathname: '/book/[businessId]',
    params: { businessId, bookingId: id },
  });
}

export function openRebooking(booking: Booking): void {
  router.push({
    pathname: '/book/[businessId]',
    params: {
      businessId: booking.businessId,
      serviceIds: booking.serviceIds.join(','),
      resourceId: booking.resourceId,
      step: 'time',
    },
  });
}

/** The message links to a map, because its readers may not have the app. */
export function shareBooking(booking: Booking): void {
  const { business, start, end } = booking;
  const message = [
    joinDetails(business.name, booking.resourceName),
    `${formatDate(getLocalDate(start))}, ${formatTimeRange(start, end)}`,
    `${i18n.t('common.total')}: ${formatPrice(booking.totalKurus)}`,
    formatAddress(business),
    getMapUrl(business),
  ].join('\n');
  shareText(message);
}

export function addToCalendar(
  calendar: CalendarService,
  booking: Booking,
): void {
  const { business, start, end } = booking;
  calendar
    .addEvent({
      title: business.name,
      location: formatAddress(business),
      notes: `${formatServices(booking)}\n${formatPhone(business.phone)}`,
      start,
      end,
    })
    .catch(() => showToast(i18n.t('myBookings.calendarFailed'), 'error'));
}
