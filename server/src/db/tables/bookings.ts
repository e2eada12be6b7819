import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';
import type { PricedService } from '../../features/availability/pricing.ts';

export type BookingStatus = 'confirmed' | 'cancelled' | 'completed' | 'noshow';

export interface BookingTables {
  customers: {
    id: Generated<string>;
    businessId: string;
    phone: string | null;
    userId: string | null;
    name: string;
    note: Generated<string>;
    isBlocked: Generated<boolean>;
    searchText: GeneratedAlways<string>;
    createdAt: Date;
  };
  bookingSeries: {
    id: Generated<string>;
    businessId: string;
    resourceId: string;
    customerId: string;
    serviceIds: string[];
    serviceDurationsMin: number[];
    weekday: number;
    startTime: string;
    startsNextDay: Generated<boolean>;
    agreedPriceKurus: number | null;
    startDate: string;
    endDate: string | null;
    generatedUntilDate: string;
    createdBy: string | null;
    createdAt: Date;
    endedAt: Date | null;
  };
  bookings: {
    id: Generated<string>;
    businessId: string;
    resourceId: string;
    customerId: string;
    userId: string | null;
    seriesId: string | null;
    services: JSONColumnType<PricedService[]>;
    startAt: Date;
    endAt: Date;
    businessDate: string;
    totalKurus: number;
    status: BookingStatus;
    source: 'app' | 'manual';
    idempotencyKey: string | null;
    requestHash: string | null;
    reminderDueAt: Date | null;
    createdBy: string | null;
    cancelledBy: string | null;
    createdAt: Date;
  };
  slotAlerts: {
    id: Generated<string>;
    userId: string;
    businessId: string;
    resourceId: string | null;
    serviceIds: string[];
    startAt: Date;
    durationMin: number;
    status: 'active' | 'notified' | 'expired';
    createdAt: Date;
  };
}
