import type { NoticeDraft } from './create-notices.ts';
import type { NoticeTarget } from './schemas.ts';

export function getNoticeTarget({
  businessId,
  bookingId,
  params,
}: Omit<NoticeDraft, 'userId'>): NoticeTarget {
  switch (params.event) {
    case 'slot_freed':
      return {
        type: 'slot',
        businessId,
        serviceIds: params.serviceIds,
        resourceId: params.resourceId,
        start: params.start,
        businessDate: params.businessDate,
        isFullyFree: params.isFullyFree,
      };
    case 'customer_booked':
    case 'customer_moved':
    case 'customer_cancelled':
      return {
        type: 'agenda',
        businessId,
        date: params.businessDate,
        bookingId,
      };
    default:
      return bookingId
        ? { type: 'booking', bookingId }
        : { type: 'business', businessId };
  }
}
