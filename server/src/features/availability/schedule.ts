import type { BusinessType, ResourceKind } from '../../db/tables/businesses.ts';
import type { TimeRange } from '../../utils/time-range.ts';

/** `day` 0 is Sunday. A `close` at or before `open` is on the next day. */
export interface DayHours {
  day: number;
  open: string;
  close: string;
}

export interface RecurringBreak {
  weekdays: number[];
  startTime: string;
  endTime: string;
  label: string;
}

export interface HoursVersion {
  effectiveDate: string;
  weeklyHours: DayHours[];
}

export interface ResourceVersion {
  effectiveDate: string;
  active: boolean;
  /** Null when the resource follows the business's hours. */
  weeklyHours: DayHours[] | null;
  breaks: RecurringBreak[];
}

export interface ScheduleResource {
  id: string;
  name: string;
  kind: ResourceKind;
  isArchived: boolean;
  /** Oldest first. */
  versions: ResourceVersion[];
}

export interface PriceRule {
  id: string;
  weekdays: number[];
  startTime: string;
  endTime: string;
  priceKurus: number;
}

export interface ScheduleService {
  id: string;
  name: string;
  durationMin: number;
  priceKurus: number;
  resourceIds: string[];
  priceRules: PriceRule[];
}

/** What a booking shows of its business, apart from name and type. */
export interface Venue {
  businessPhone: string;
  address: string;
  district: string;
  lat: number;
  lng: number;
  photoId: string | null;
}

export interface ScheduleKey {
  businessId: string;
  scheduleVersion: string;
}

/**
 * A business's configuration: all that slots and prices depend on, apart from
 * `Occupancy`. Requests share one cached object, so it must not be mutated.
 */
export interface Schedule extends ScheduleKey {
  businessName: string;
  type: BusinessType;
  slotStepMin: number;
  cancelCutoffMin: number;
  venue: Venue;
  /** Oldest first. */
  hoursVersions: HoursVersion[];
  /** In catalog order, archived resources included. */
  resources: ScheduleResource[];
  /** In catalog order, archived services excluded. */
  services: ScheduleService[];
}

export interface ClosureRange extends TimeRange {
  /** Null when the whole business is closed. */
  resourceId: string | null;
  /** Set for a holiday, which closes whole business dates. */
  startDate: string | null;
  endDate: string | null;
}

export interface Closure extends ClosureRange {
  reason: string;
}

export interface BookedRange extends TimeRange {
  resourceId: string;
}

/** The closures and the confirmed or completed bookings of a period. */
export interface Occupancy {
  closures: ClosureRange[];
  bookings: BookedRange[];
}
