import {
  NOTICE_KIND_BY_EVENT,
  type NoticeParams,
} from '../../src/features/notices/notice-params.ts';
import { getLocalDate, MINUTE_MS } from '../../src/utils/local-time.ts';
import type { DemoAgenda, DemoBooking } from './DemoAgenda.ts';
import { PERSON_BY_ROLE } from './people.ts';
import type { SeedContext } from './seed-business.ts';
import type { CustomerScenario } from './seed-customer.ts';

const HOUR_MS = 60 * MINUTE_MS;
const BROADCAST = {
  title: 'Pazar günleri de açığız',
  body: 'Artık pazar günleri 10:00–18:00 arası buradayız. Randevunu uygulamadan alabilirsin.',
};

interface DemoNotice {
  /** The demo customer when absent. */
  userId?: string;
  businessId: string;
  bookingId?: string;
  sentAt: Date;
  params: NoticeParams;
}

/** One notice of each kind for the demo customer, and one for the barber. Those of the last day are unread. */
export async function seedNotices(
  { db, now }: SeedContext,
  scenario: CustomerScenario,
): Promise<void> {
  const { barber, upcoming } = scenario;
  const { businessId, businessName } = barber.schedule;
  const broadcastAt = subtractHours(now, 72);
  await db
    .insertInto('broadcasts')
    .values({
      ...BROADCAST,
      businessId,
      sentDate: getLocalDate(broadcastAt.getTime()),
      recipientCount: barber.customers.filter(({ userId }) => userId).length,
      sentAt: broadcastAt,
    })
    .execute();

  const notices: DemoNotice[] = [
    ...listBookingNotices(scenario, now),
    {
      businessId,
      sentAt: broadcastAt,
      params: { event: 'broadcast', businessName, ...BROADCAST },
    },
  ];
  await db
    .insertInto('notices')
    .values(
      notices.map(({ params, ...notice }) => ({
        userId: upcoming.userId as string,
        ...notice,
        kind: NOTICE_KIND_BY_EVENT[params.event],
        params: JSON.stringify(params),
        read: notice.sentAt < subtractHours(now, 24),
        deliveryState: 'delivered' as const,
      })),
    )
    .execute();
}

function listBookingNotices(
  { barber, pitch, upcoming, lastVisit, cancelled, freed }: CustomerScenario,
  now: Date,
): DemoNotice[] {
  const { businessId } = barber.schedule;
  return [
    {
      businessId,
      bookingId: cancelled.id,
      sentAt: subtractHours(cancelled.startAt, 5),
      params: {
        event: 'booking_cancelled',
        isByBusiness: true,
        ...toSlotParams(barber, cancelled),
      },
    },
    {
      businessId,
      bookingId: lastVisit.id,
      sentAt: subtractHours(lastVisit.startAt, 2),
      params: { event: 'booking_reminder', ...toSlotParams(barber, lastVisit) },
    },
    {
      businessId,
      bookingId: upcoming.id,
      sentAt: upcoming.createdAt,
      params: { event: 'booking_confirmed', ...toSlotParams(barber, upcoming) },
    },
    {
      userId: barber.ownerId,
      businessId,
      bookingId: upcoming.id,
      sentAt: upcoming.createdAt,
      params: {
        event: 'customer_booked',
        customerName: PERSON_BY_ROLE.customer.name,
        resourceName: barber.schedule.resources[0]?.name as string,
        ...toSlotParams(barber, upcoming),
      },
    },
    {
      businessId: freed.businessId,
      sentAt: subtractHours(now, 0.2),
      params: {
        event: 'slot_freed',
        serviceIds: pitch.selectServices([0]).services.map(({ id }) => id),
        resourceId: null,
        isFullyFree: true,
        hasFreeTime: true,
        ...toSlotParams(pitch, freed),
      },
    },
  ];
}

function toSlotParams(
  agenda: DemoAgenda,
  booking: DemoBooking,
): { businessName: string; start: string; businessDate: string } {
  return {
    businessName: agenda.schedule.businessName,
    start: booking.startAt.toISOString(),
    businessDate: booking.businessDate,
  };
}

function subtractHours(instant: Date, hourCount: number): Date {
  return new Date(instant.getTime() - hourCount * HOUR_MS);
}
