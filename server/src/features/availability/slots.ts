import {
  addDays,
  getLocalDate,
  listDates,
  MINUTE_MS,
} from '../../utils/local-time.ts';
import {
  containsRange,
  hasOverlap,
  type TimeRange,
} from '../../utils/time-range.ts';
import {
  getBusinessDate,
  getOpeningRange,
  getWorkingRanges,
  isBusinessClosed,
} from './opening-hours.ts';
import { priceSelection, type SelectionPrice } from './pricing.ts';
import type { Occupancy, Schedule } from './schedule.ts';
import type { Selection } from './selection.ts';

export const BOOKING_WINDOW_DAYS = 14;

export interface Slot extends TimeRange, SelectionPrice {
  /** The first free qualified resource in catalog order; null when the slot is taken. */
  freeResourceId: string | null;
}

interface DaySlots {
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

interface ResourceDay {
  id: string;
  workingRanges: TimeRange[];
  bookings: TimeRange[];
}

/** The slot grid of one business date. */
export function generateSlots(query: SlotQuery, date: string): DaySlots {
  const resourceDays = listResourceDays(query, date);
  const slots = listCandidateStarts(query, date)
    .map((start) => createSlot(query.selection, resourceDays, start))
    .filter((slot) => slot !== undefined);
  const { schedule, selection, occupancy } = query;
  // With no qualified resource the grid is empty, but the business may be open.
  const isClosed =
    selection.resources.length > 0
      ? resourceDays.every(({ workingRanges }) => workingRanges.length === 0)
      : isBusinessClosed(schedule, date, occupancy.closures);
  return { isClosed, slots };
}

/** The slot that the grid offers at `startMs`, if any. */
export function findSlot(query: SlotQuery, startMs: number): Slot | undefined {
  const date = getBusinessDate(query.schedule, startMs);
  return listCandidateStarts(query, date).includes(startMs)
    ? createSlot(query.selection, listResourceDays(query, date), startMs)
    : undefined;
}

/** The start of the first free slot in the grid of one business date, if any. */
export function findFirstFreeStart(
  query: SlotQuery,
  date: string,
): number | undefined {
  const resourceDays = listResourceDays(query, date);
  return listCandidateStarts(query, date).find(
    (start) => createSlot(query.selection, resourceDays, start)?.freeResourceId,
  );
}

function listCandidateStarts(
  { schedule, selection, earliestStartMs }: SlotQuery,
  date: string,
): number[] {
  const opening = getOpeningRange(schedule, date);
  if (!opening) return [];
  const lastStart = opening.end - selection.durationMin * MINUTE_MS;
  const stepMs = schedule.slotStepMin * MINUTE_MS;
  const starts: number[] = [];
  for (let start = opening.start; start <= lastStart; start += stepMs) {
    if (start >= earliestStartMs) starts.push(start);
  }
  return starts;
}

function listResourceDays(
  { schedule, selection, occupancy }: SlotQuery,
  date: string,
): ResourceDay[] {
  const opening = getOpeningRange(schedule, date);
  if (!opening) return [];
  const dayBookings = occupancy.bookings.filter((booking) =>
    hasOverlap(booking, opening),
  );
  return selection.resources.map((resource) => ({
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
}

/** Undefined when no qualified resource works for the slot's whole length. */
function createSlot(
  selection: Selection,
  resourceDays: ResourceDay[],
  start: number,
): Slot | undefined {
  const range = { start, end: start + selection.durationMin * MINUTE_MS };
  const workingResources = resourceDays.filter(({ workingRanges }) =>
    workingRanges.some((workingRange) => containsRange(workingRange, range)),
  );
  if (workingResources.length === 0) return undefined;
  const freeResource = workingResources.find(
    ({ bookings }) => !bookings.some((booking) => hasOverlap(booking, range)),
  );
  const { services, totalKurus } = priceSelection(selection, start);
  const freeResourceId = freeResource?.id ?? null;
  return { start, end: range.end, freeResourceId, services, totalKurus };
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
