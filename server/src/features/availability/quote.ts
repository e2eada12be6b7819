import { MINUTE_MS } from '../../utils/local-time.ts';
import {
  containsRange,
  hasOverlap,
  type TimeRange,
} from '../../utils/time-range.ts';
import {
  filterResourceClosures,
  getBusinessDate,
  getClosedRanges,
  getWorkingRanges,
} from './opening-hours.ts';
import { priceSelection, type SelectionPrice } from './pricing.ts';
import type { BookedRange, ScheduleResource } from './schedule.ts';
import type { SlotQuery } from './slots.ts';

export type HoursWarning = 'outside_hours' | 'in_closure';

export interface Quote extends BookedRange, SelectionPrice {
  businessDate: string;
  isTaken: boolean;
  warnings: HoursWarning[];
}

type QuoteQuery = Omit<SlotQuery, 'earliestStartMs'>;

/** Describes a booking at any start, on the grid or not. The selection must name one resource. */
export function createQuote(query: QuoteQuery, startMs: number): Quote {
  const { schedule, selection, occupancy } = query;
  const resource = selection.resources[0] as ScheduleResource;
  const businessDate = getBusinessDate(schedule, startMs);
  const range = {
    start: startMs,
    end: startMs + selection.durationMin * MINUTE_MS,
  };
  return {
    ...range,
    ...priceSelection(selection, startMs),
    resourceId: resource.id,
    businessDate,
    isTaken: occupancy.bookings.some(
      (booking) =>
        booking.resourceId === resource.id && hasOverlap(booking, range),
    ),
    warnings: listHoursWarnings(query, resource, businessDate, range),
  };
}

function listHoursWarnings(
  { schedule, occupancy }: QuoteQuery,
  resource: ScheduleResource,
  date: string,
  range: TimeRange,
): HoursWarning[] {
  const isWithinHours = getWorkingRanges(schedule, resource, date, []).some(
    (workingRange) => containsRange(workingRange, range),
  );
  const isInClosure = filterResourceClosures(
    occupancy.closures,
    resource.id,
  ).some((closure) => getClosedRanges(closure, date, range).length > 0);

  const warnings: HoursWarning[] = [];
  if (!isWithinHours) warnings.push('outside_hours');
  if (isInClosure) warnings.push('in_closure');
  return warnings;
}
