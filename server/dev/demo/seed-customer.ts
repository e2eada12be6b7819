import { addDays, MINUTE_MS } from '../../src/utils/local-time.ts';
import {
  toInstantMs,
  type DemoAgenda,
  type DemoBooking,
  type DemoCustomer,
} from './DemoAgenda.ts';
import type { SeedContext } from './seed-business.ts';

const HOUR_MS = 60 * MINUTE_MS;

/** The bookings that the demo customer's alerts and notices refer to. */
export interface CustomerScenario {
  barber: DemoAgenda;
  pitch: DemoAgenda;
  upcoming: DemoBooking;
  lastVisit: DemoBooking;
  cancelled: DemoBooking;
  /** Another customer's booking, in a slot that no barber has free. */
  taken: DemoBooking;
  /** Another customer's cancelled match. */
  freed: DemoBooking;
}

/** The demo customer is the first customer of both businesses. */
export function planCustomerBookings(
  { today }: SeedContext,
  barber: DemoAgenda,
  pitch: DemoAgenda,
): CustomerScenario {
  const customer = barber.customers[0] as DemoCustomer;
  const tomorrow = addDays(today, 1);
  const visit = { customer, selection: barber.selectServices([0, 1], 0) };
  for (const daysAgo of [72, 51, 30]) {
    barber.bookSlot({ ...visit, date: addDays(today, -daysAgo) }, '11:00');
  }
  const lastVisit = barber.bookSlot(
    { ...visit, date: addDays(today, -12) },
    '11:00',
  );
  const cancelled = barber.bookSlot(
    { ...visit, date: addDays(today, -13), status: 'cancelled' },
    '15:00',
  );
  cancelled.cancelledBy = barber.ownerId;
  const upcoming = barber.bookSlot({ ...visit, date: tomorrow }, '14:30');

  const selection = barber.selectServices([0]);
  const takenBookings: DemoBooking[] = [];
  while (
    barber
      .listFreeSlots(tomorrow, selection)
      .some(({ start }) => start === toInstantMs(tomorrow, '17:30'))
  ) {
    const other = barber.customers.at(
      -1 - takenBookings.length,
    ) as DemoCustomer;
    takenBookings.push(
      barber.bookSlot({ date: tomorrow, selection, customer: other }, '17:30'),
    );
  }

  const freed = pitch.bookSlot(
    {
      date: addDays(today, 2),
      selection: pitch.selectServices([0], 0),
      customer: pitch.customers.at(-1) as DemoCustomer,
      status: 'cancelled',
    },
    '22:00',
  );
  const taken = takenBookings[0] as DemoBooking;
  return { barber, pitch, upcoming, lastVisit, cancelled, taken, freed };
}

export async function seedFavoritesAndAlerts(
  { db, now }: SeedContext,
  { barber, pitch, upcoming, taken, freed }: CustomerScenario,
): Promise<void> {
  const userId = upcoming.userId as string;
  await db
    .insertInto('favorites')
    .values([
      { userId, businessId: barber.schedule.businessId },
      { userId, businessId: pitch.schedule.businessId },
    ])
    .execute();
  const alerts = [
    { agenda: barber, booking: taken, status: 'active' as const },
    { agenda: pitch, booking: freed, status: 'notified' as const },
  ];
  await db
    .insertInto('slotAlerts')
    .values(
      alerts.map(({ agenda, booking, status }) => {
        const { services, durationMin } = agenda.selectServices([0]);
        return {
          userId,
          businessId: booking.businessId,
          serviceIds: services.map(({ id }) => id),
          startAt: booking.startAt,
          durationMin,
          status,
          createdAt: new Date(now.getTime() - 5 * HOUR_MS),
        };
      }),
    )
    .execute();
}
