import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import type { Tables } from '../../src/db/database.ts';
import type { BookingStatus } from '../../src/db/tables/bookings.ts';
import { priceSelection } from '../../src/features/availability/pricing.ts';
import type {
  Occupancy,
  Schedule,
} from '../../src/features/availability/schedule.ts';
import {
  resolveSelection,
  type Selection,
} from '../../src/features/availability/selection.ts';
import {
  generateSlots,
  type Slot,
} from '../../src/features/availability/slots.ts';
import {
  getReminderDueAt,
  toBookingValues,
} from '../../src/features/bookings/booking-values.ts';
import {
  DAY_MS,
  getDayStartMs,
  MINUTE_MS,
  parseTimeOfDay,
} from '../../src/utils/local-time.ts';

export interface DemoCustomer {
  id: string;
  phone: string | null;
  userId: string | null;
  name: string;
}

export type DemoBooking = Insertable<Tables['bookings']> & { id: string };

interface BookingPlan {
  date: string;
  selection: Selection;
  customer: DemoCustomer;
  /** By default completed once it has ended, and confirmed before. */
  status?: BookingStatus;
  seriesId?: string;
  totalKurus?: number;
}

export function toInstantMs(date: string, time: string): number {
  return getDayStartMs(date) + parseTimeOfDay(time) * MINUTE_MS;
}

/** Collects one business's bookings in memory, each on a slot that its own grid offers. */
export class DemoAgenda {
  readonly bookings: DemoBooking[] = [];

  constructor(
    readonly schedule: Schedule,
    readonly ownerId: string,
    readonly customers: DemoCustomer[],
    readonly occupancy: Occupancy,
    readonly now: Date,
  ) {}

  /** Selects services and, optionally, a resource by their catalog index. */
  selectServices(serviceIndexes: number[], resourceIndex?: number): Selection {
    const { services, resources } = this.schedule;
    return resolveSelection(
      this.schedule,
      serviceIndexes.flatMap((index) => services[index]?.id ?? []),
      resourceIndex === undefined ? null : resources[resourceIndex]?.id,
    );
  }

  listFreeSlots(date: string, selection: Selection): Slot[] {
    const { schedule, occupancy } = this;
    const query = { schedule, selection, occupancy, earliestStartMs: 0 };
    return generateSlots(query, date).slots.filter(
      ({ freeResourceId }) => freeResourceId,
    );
  }

  /** Books the first free slot at or after `time`. A cancelled booking's slot is then left free. */
  bookSlot(plan: BookingPlan, time: string): DemoBooking {
    const slot = this.listFreeSlots(plan.date, plan.selection).find(
      ({ start }) => start >= toInstantMs(plan.date, time),
    );
    if (!slot) throw new Error(`No free slot on ${plan.date} from ${time}`);
    const booking = this.addBooking(plan, slot);
    this.occupancy.bookings.push({ ...slot, resourceId: booking.resourceId });
    return booking;
  }

  /** Adds a booking without marking its slot as taken in `occupancy`. */
  addBooking(plan: BookingPlan, slot: Slot): DemoBooking {
    const { customer, seriesId = null } = plan;
    const nowMs = this.now.getTime();
    const status =
      plan.status ?? (slot.end <= nowMs ? 'completed' : 'confirmed');
    const price = priceSelection(plan.selection, slot.start);
    const appUserId = seriesId ? null : customer.userId;
    const createdBy = appUserId ?? this.ownerId;
    const booking: DemoBooking = {
      ...toBookingValues({
        ...slot,
        resourceId: slot.freeResourceId as string,
        businessDate: plan.date,
        services: price.services,
        totalKurus: plan.totalKurus ?? price.totalKurus,
      }),
      id: randomUUID(),
      businessId: this.schedule.businessId,
      customerId: customer.id,
      userId: customer.userId,
      seriesId,
      status,
      source: appUserId ? 'app' : 'manual',
      reminderDueAt:
        status === 'confirmed'
          ? getReminderDueAt(slot.start, customer.phone, this.now)
          : null,
      createdBy,
      cancelledBy: status === 'cancelled' ? createdBy : null,
      createdAt: new Date(Math.min(slot.start, nowMs) - DAY_MS),
    };
    this.bookings.push(booking);
    return booking;
  }
}
