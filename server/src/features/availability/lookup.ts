import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/errors.ts';
import { getLocalDate, MINUTE_MS } from '../../utils/local-time.ts';
import { getBusinessDate } from './opening-hours.ts';
import { createQuote, type Quote } from './quote.ts';
import { getOccupancy, type OccupancyFilter } from './occupancy-repository.ts';
import type { Occupancy, Schedule } from './schedule.ts';
import type { Selection } from './selection.ts';
import { findSlot, listBookableDates, type Slot } from './slots.ts';

export interface StartRequest {
  schedule: Schedule;
  selection: Selection;
  start: Date;
}

type OfferedSlot = Slot & { businessDate: string };

/** The slot, free or taken, that a customer's grid offers at `start`. */
export async function getOfferedSlot(
  db: Database,
  request: StartRequest,
  now: Date,
): Promise<OfferedSlot> {
  return resolveOfferedSlot(
    request,
    await getOccupancyAtStart(db, request),
    now,
  );
}

/** Throws `slot_unavailable` unless the grid offers `start`. */
export function resolveOfferedSlot(
  { schedule, selection, start }: StartRequest,
  occupancy: Occupancy,
  now: Date,
): OfferedSlot {
  const businessDate = getBusinessDate(schedule, start.getTime());
  const slot = findSlot(
    { schedule, selection, occupancy, earliestStartMs: now.getTime() },
    start.getTime(),
  );
  const bookableDates = listBookableDates(schedule, now.getTime());
  if (!slot || !bookableDates.includes(businessDate)) {
    throw new ApiError(
      'slot_unavailable',
      `The slot grid does not offer start ${start.toISOString()}`,
    );
  }
  return { ...slot, businessDate };
}

export async function getQuote(
  db: Database,
  request: StartRequest,
): Promise<Quote> {
  const { schedule, selection, start } = request;
  const occupancy = await getOccupancyAtStart(db, request);
  return createQuote({ schedule, selection, occupancy }, start.getTime());
}

function getOccupancyAtStart(
  db: Database,
  request: StartRequest,
): Promise<Occupancy> {
  const { businessId } = request.schedule;
  return getOccupancy(db, { businessId, ...createStartFilter(request) });
}

/** Selects only the bookings that overlap the selection at `start`. */
export function createStartFilter({
  schedule,
  selection,
  start,
}: StartRequest): OccupancyFilter {
  return {
    from: getBusinessDate(schedule, start.getTime()),
    to: getLocalDate(start.getTime()),
    bookingRange: {
      start: start.getTime(),
      end: start.getTime() + selection.durationMin * MINUTE_MS,
    },
    excludedBookingId: selection.booking?.id,
  };
}
