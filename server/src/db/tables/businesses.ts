import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';
import type {
  DayHours,
  RecurringBreak,
} from '../../features/availability/schedule.ts';
import type { Permission } from '../../http/access.ts';

export type BusinessType = 'barber' | 'pitch';
export type ResourceKind = 'staff' | 'pitch';

export interface BusinessTables {
  businesses: {
    id: Generated<string>;
    ownerId: string | null;
    type: BusinessType;
    name: string;
    phone: string;
    address: string;
    district: string;
    lat: number;
    lng: number;
    slotStepMin: 15 | 30 | 60;
    cancelCutoffMin: Generated<number>;
    photoId: string | null;
    scheduleVersion: GeneratedAlways<string>;
    isListed: GeneratedAlways<boolean>;
    searchText: GeneratedAlways<string>;
    createdAt: Date;
    archivedAt: Date | null;
  };
  businessPhotos: { id: Generated<string>; businessId: string; image: Buffer };
  members: {
    id: Generated<string>;
    businessId: string;
    phone: string;
    name: Generated<string>;
    userId: string | null;
    permissions: Permission[];
    createdAt: Date;
  };
  favorites: { userId: string; businessId: string };
  resources: {
    id: Generated<string>;
    businessId: string;
    name: string;
    kind: ResourceKind;
    sortOrder: number;
    archivedAt: Date | null;
  };
  services: {
    id: Generated<string>;
    businessId: string;
    name: string;
    durationMin: number;
    priceKurus: number;
    resourceIds: string[];
    sortOrder: number;
    archivedAt: Date | null;
  };
  priceRules: {
    id: Generated<string>;
    businessId: string;
    serviceId: string;
    weekdays: number[];
    startTime: string;
    endTime: string;
    priceKurus: number;
  };
  hoursVersions: {
    businessId: string;
    effectiveDate: string;
    weeklyHours: JSONColumnType<DayHours[]>;
  };
  resourceVersions: {
    resourceId: string;
    effectiveDate: string;
    active: boolean;
    weeklyHours: JSONColumnType<
      DayHours[] | null,
      string | null,
      string | null
    >;
    breaks: JSONColumnType<RecurringBreak[], string | undefined>;
  };
  closures: {
    id: Generated<string>;
    businessId: string;
    resourceId: string | null;
    startAt: Date;
    endAt: Date;
    startDate: string | null;
    endDate: string | null;
    reason: string;
  };
}
