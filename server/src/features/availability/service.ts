import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { getUtcOffsetMin } from '../../utils/local-time.ts';
import { getPanelBookingRow } from '../bookings/repository.ts';
import { assertWithinHorizon, getHorizonDate } from './horizon.ts';
import { createGridFilter } from './grid-filter.ts';
import { getScheduleWithOccupancy } from './schedule-cache.ts';
import type { Schedule } from './schedule.ts';
import {
  toSlotResponse,
  type AvailabilityResponse,
  type PanelSlotGridResponse,
  type SelectionQuery,
  type SlotGridResponse,
} from './schemas.ts';
import { resolveSelection, type Selection } from './selection.ts';
import { generateSlots, listBookableDates, type SlotQuery } from './slots.ts';

interface GridRequest extends SelectionQuery {
  businessId: string;
  /** Restricts `bookingId` to this user's bookings. */
  userId?: string;
}

export async function getSlotGrid(
  { db, clock }: AppContext,
  request: GridRequest & { date: string },
): Promise<SlotGridResponse> {
  const { date } = request;
  const nowMs = clock.now().getTime();
  const query = await loadGridQuery(db, request, () => [date]);
  const { schedule } = query;
  const { isClosed, slots } = generateSlots(
    { ...query, earliestStartMs: nowMs },
    date,
  );
  const isBookable = listBookableDates(schedule, nowMs).includes(date);
  return {
    date,
    isClosed,
    slots: isBookable ? slots.map(toSlotResponse) : [],
    cancelCutoffMin: schedule.cancelCutoffMin,
    utcOffsetMin: getUtcOffsetMin(nowMs),
  };
}

export async function getAvailability(
  { db, clock }: AppContext,
  request: GridRequest,
): Promise<AvailabilityResponse> {
  const nowMs = clock.now().getTime();
  const listDates = (schedule: Schedule): string[] =>
    listBookableDates(schedule, nowMs);
  const query = await loadGridQuery(db, request, listDates);
  const { schedule } = query;
  return {
    items: listDates(schedule).map((date) => {
      const day = generateSlots({ ...query, earliestStartMs: nowMs }, date);
      return {
        date,
        isClosed: day.isClosed,
        slots: day.slots.map(toSlotResponse),
      };
    }),
    nextCursor: null,
    cancelCutoffMin: schedule.cancelCutoffMin,
    utcOffsetMin: getUtcOffsetMin(nowMs),
  };
}

/** Includes past starts, since staff may record a booking after it began. */
export async function getPanelSlotGrid(
  { db, clock }: AppContext,
  request: GridRequest & { date: string },
): Promise<PanelSlotGridResponse> {
  const { businessId, date } = request;
  const now = clock.now();
  const query = await loadGridQuery(db, request, () => [date]);
  const horizonDate = await getHorizonDate(db, businessId, now);
  assertWithinHorizon(date, horizonDate);

  const day = generateSlots({ ...query, earliestStartMs: -Infinity }, date);
  return {
    date,
    isClosed: day.isClosed,
    slots: day.slots.map((slot) => ({
      ...toSlotResponse(slot),
      resourceId: slot.freeResourceId,
      isPast: slot.start < now.getTime(),
    })),
    utcOffsetMin: getUtcOffsetMin(now.getTime()),
    horizonDate,
  };
}

/** Resolves a query's ids, with the booking that `bookingId` names. */
export async function loadSelection(
  db: Database,
  schedule: Schedule,
  { serviceIds, resourceId, bookingId, businessId, userId }: GridRequest,
): Promise<Selection> {
  const booking = bookingId
    ? await getPanelBookingRow(db, { businessId, bookingId, userId })
    : undefined;
  return resolveSelection(schedule, serviceIds, resourceId, booking);
}

async function loadGridQuery(
  db: Database,
  request: GridRequest,
  listDates: (schedule: Schedule) => string[],
): Promise<Omit<SlotQuery, 'earliestStartMs'>> {
  const { schedule, occupancy } = await getScheduleWithOccupancy(
    db,
    request.businessId,
    (schedule) => ({
      ...createGridFilter([schedule], listDates(schedule)),
      excludedBookingId: request.bookingId,
    }),
  );
  const selection = await loadSelection(db, schedule, request);
  return { schedule, selection, occupancy };
}
