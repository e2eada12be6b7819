import {
  addDays,
  getLocalDate,
  listDates,
  MINUTE_MS,
} from '../../utils/local-time.ts';
import {
  containsRange,
  rangesOverlap,
  type TimeRange,
} from '../../utils/time-range.ts';
import {
  getBusinessDate,
  getOpeningRange,
  getWorkingRanges,
} from './opening-hours.ts';
import { priceSelection, type SelectionPrice } from './pricing.ts';
import type { Occupancy, Schedule } from './schedule.ts';
import type { Selection } from './selection.ts';

export const BOOKING_WINDOW_DAYS = 14;

export interface Slot extends TimeRange, SelectionPrice {
  /** The first free qualified resource in catalog order; null when the slot is taken. */
  freeResourceId: string | null;
}

export interface DaySlots {
  /** True when hours and closures leave no open minute. */
  isClosed: boolean;
  slots: Slot[];
}

export interface SlotQuery {
  schedule: Schedule;
  selection: Selection;
  occupancy: Occupancy;
  /** Earlier starts are omitted. */
  earliestStartMs: number;
}

/** The slot grid of one business date. */
export function generateSlots(query: SlotQuery, date: string): DaySlots {
  const { schedule, selection, occupancy, earliestStartMs } = query;
  const opening = getOpeningRange(schedule, date);
  if (!opening) return { isClosed: true, slots: [] };

  const dayBookings = occupancy.bookings.filter((booking) =>
    rangesOverlap(booking, opening),
  );
  const resourceDays = selection.resources.map((resource) => ({
    id: resource.id,
    workingRanges: getWorkingRanges(
      schedule,
      resource,
      date,
      occupancy.closures,
    ),
    bookings: dayBookings.filter(
      ({ resourceId }) => resourceId === resource.id,
    ),
  }));

  const durationMs = selection.durationMin * MINUTE_MS;
  const stepMs = schedule.slotStepMin * MINUTE_MS;
  const slots: Slot[] = [];
  for (
    let start = opening.start;
    start + durationMs <= opening.end;
    start += stepMs
  ) {
    if (start < earliestStartMs) continue;
    const range = { start, end: start + durationMs };
    const workingResources = resourceDays.filter(({ workingRanges }) =>
      workingRanges.some((workingRange) => containsRange(workingRange, range)),
    );
    if (workingResources.length === 0) continue;
    const freeResource = workingResources.find(
      ({ bookings }) =>
        !bookings.some((booking) => rangesOverlap(booking, range)),
    );
    slots.push({
      start,
      end: range.end,
      freeResourceId: freeResource?.id ?? null,
      ...priceSelection(selection, start),
    });
  }

  const isClosed = resourceDays.every(
    ({ workingRanges }) => workingRanges.length === 0,
  );
  return { isClosed, slots };
}

/** The slot that the grid offers at `startMs`, if any. */
export function findSlot(query: SlotQuery, startMs: number): Slot | undefined {
  const date = getBusinessDate(query.schedule, startMs);
  return generateSlots(query, date).slots.find(
    ({ start }) => start === startMs,
  );
}

/**
 * The business dates on which customers can book: 14 from today, preceded by
 * yesterday while its opening still runs past midnight.
 */
export function listBookableDates(schedule: Schedule, nowMs: number): string[] {
  return listDates(
    getBusinessDate(schedule, nowMs),
    addDays(getLocalDate(nowMs), BOOKING_WINDOW_DAYS - 1),
  );
}
