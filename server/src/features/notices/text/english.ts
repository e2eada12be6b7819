import {
  formatInstant,
  formatPrice,
  type NoticeText,
  type TranslatedParams,
} from './format.ts';

function formatTime(instant: string): string {
  return formatInstant(instant, 'en', 'dddd, MMMM D [at] HH:mm');
}

/** `customerName` is empty once the account is deleted. */
function formatCustomer(customerName: string, resourceName: string): string {
  return `${customerName || 'A customer'} · ${resourceName}`;
}

export function renderEnglishText(params: TranslatedParams): NoticeText {
  const { businessName, start } = params;
  const slot = `${businessName} · ${formatTime(start)}`;
  switch (params.event) {
    case 'booking_confirmed':
      return { title: 'Booking confirmed', body: slot };
    case 'booking_moved':
      return {
        title: 'Your booking has moved',
        body: `${slot}. It was on ${formatTime(params.previousStart)}.`,
      };
    case 'booking_updated':
      return {
        title: 'Your booking was updated',
        body: `${slot}. Total: ${formatPrice(params.totalKurus, 'en')}`,
      };
    case 'booking_cancelled':
      return {
        title: params.isByBusiness
          ? 'The business cancelled your booking'
          : 'Booking cancelled',
        body: slot,
      };
    case 'booking_reminder':
      return { title: 'Your booking is coming up', body: slot };
    case 'series_confirmed':
      return {
        title: 'Weekly booking confirmed',
        body: `${businessName} · The same time is yours every week, starting ${formatTime(start)}.`,
      };
    case 'series_ended':
      return {
        title: 'Your weekly booking has ended',
        body: `${businessName} · ${formatInstant(start, 'en', 'dddd[s at] HH:mm')}. The remaining weeks are cancelled.`,
      };
    case 'customer_booked':
      return {
        title: 'New booking',
        body: `${formatCustomer(params.customerName, params.resourceName)}\n${slot}`,
      };
    case 'customer_moved':
      return {
        title: 'A customer moved their booking',
        body: `${formatCustomer(params.customerName, params.resourceName)}\n${slot}. It was on ${formatTime(params.previousStart)}.`,
      };
    case 'customer_cancelled':
      return {
        title: params.isSeriesEnded
          ? 'A customer ended their weekly booking'
          : 'A customer cancelled',
        body: `${formatCustomer(params.customerName, params.resourceName)}\n${slot}`,
      };
    case 'slot_freed':
      return params.isFullyFree
        ? {
            title: "It's your turn! Your slot is free",
            body: `${slot}. The first to book gets it.`,
          }
        : {
            title: params.hasFreeTime
              ? 'Part of your slot is free'
              : 'A booking changed, but your slot is not free',
            body: `${slot}. Look at nearby times or set the alert again.`,
          };
  }
}
