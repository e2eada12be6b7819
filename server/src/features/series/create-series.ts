import type { AppContext } from '../../context.ts';
import { withBusinessLock } from '../../db/business-lock.ts';
import type { Database } from '../../db/database.ts';
import { ApiError, createValidationError } from '../../http/errors.ts';
import { addDays, getLocalDate, getWeekday } from '../../utils/local-time.ts';
import { toIsoRange } from '../../utils/time-range.ts';
import {
  assertWithinHorizon,
  getHorizonDate,
} from '../availability/horizon.ts';
import {
  getBusinessDate,
  getBusinessInstantMs,
} from '../availability/opening-hours.ts';
import { getSchedule } from '../availability/schedule-cache.ts';
import type { Schedule } from '../availability/schedule.ts';
import { resolveSelection, type Selection } from '../availability/selection.ts';
import { resolveCustomer } from '../bookings/booking-customers.ts';
import { draftCustomerNotices } from '../bookings/booking-notices.ts';
import { insertBookings } from '../bookings/write-bookings.ts';
import { assertBelowLimit } from '../businesses/item-limit.ts';
import { createNotices } from '../notices/create-notices.ts';
import { listOccurrences, type Occurrence } from './occurrences.ts';
import { countActiveSeries, insertSeries } from './repository.ts';
import type { SeriesInput, SeriesPattern, SeriesPreview } from './schemas.ts';

const MAX_ACTIVE_SERIES_COUNT = 500;

interface SeriesPlan {
  schedule: Schedule;
  selection: Selection;
  startsNextDay: boolean;
  startDate: string;
  horizonDate: string;
  occurrences: Occurrence[];
}

export async function previewSeries(
  { db, clock }: AppContext,
  businessId: string,
  pattern: SeriesPattern,
): Promise<SeriesPreview> {
  const plan = await planSeries(db, businessId, pattern, clock.now());
  return {
    occurrences: plan.occurrences.map((occurrence) => ({
      date: occurrence.businessDate,
      ...toIsoRange(occurrence),
      totalKurus: occurrence.totalKurus,
      conflict: occurrence.conflict,
    })),
    conflictCount: plan.occurrences.filter(({ conflict }) => conflict).length,
  };
}

/** Returns the new series's id. */
export function createSeries(
  { db, clock }: AppContext,
  { businessId, createdBy }: { businessId: string; createdBy: string },
  input: SeriesInput,
): Promise<string> {
  return withBusinessLock(db, businessId, async (transaction) => {
    const now = clock.now();
    const plan = await planSeries(transaction, businessId, input, now);
    const customer = await resolveCustomer(transaction, businessId, input, now);
    assertBelowLimit(
      'Active series',
      await countActiveSeries(transaction, businessId, now),
      MAX_ACTIVE_SERIES_COUNT,
    );
    const occurrences = getFreeOccurrences(plan, input);

    const { id: seriesId } = await insertSeries(transaction, {
      businessId,
      customerId: customer.id,
      resourceId: input.resourceId,
      serviceIds: input.serviceIds,
      serviceDurationsMin: plan.selection.services.map(
        ({ durationMin }) => durationMin,
      ),
      weekday: input.weekday,
      startTime: input.startTime,
      startsNextDay: plan.startsNextDay,
      agreedPriceKurus: input.agreedPriceKurus,
      startDate: plan.startDate,
      endDate: input.endDate,
      generatedUntilDate: plan.horizonDate,
      createdBy,
      createdAt: now,
    });
    const bookings = await insertBookings(
      transaction,
      { businessId, customer, seriesId, source: 'manual', createdBy, now },
      occurrences,
    );
    // One notice for the whole series, which names its first occurrence.
    const drafts = bookings
      .slice(0, 1)
      .flatMap((booking) =>
        draftCustomerNotices(
          plan.schedule,
          booking,
          { event: 'series_confirmed' },
          now,
        ),
      );
    await createNotices(transaction, drafts, now);
    return seriesId;
  });
}

async function planSeries(
  db: Database,
  businessId: string,
  pattern: SeriesPattern,
  now: Date,
): Promise<SeriesPlan> {
  const { serviceIds, resourceId } = pattern;
  const schedule = await getSchedule(db, businessId);
  const selection = resolveSelection(schedule, serviceIds, resourceId);
  const horizonDate = await getHorizonDate(db, businessId, now);
  const currentDate = getBusinessDate(schedule, now.getTime());
  const startDate =
    pattern.startDate && pattern.startDate > currentDate
      ? pattern.startDate
      : currentDate;
  assertWithinHorizon(startDate, horizonDate);

  const startsNextDay = isAfterMidnight(schedule, pattern, startDate);
  const occurrences = await listOccurrences(db, {
    schedule,
    selection,
    pattern: { ...pattern, startsNextDay },
    from: startDate,
    horizonDate,
    now,
  });
  if (occurrences.length === 0) {
    throw createValidationError(
      pattern.endDate ? 'endDate' : 'startDate',
      `must leave a future occurrence between ${startDate} and ${horizonDate}`,
    );
  }
  return {
    schedule,
    selection,
    startsNextDay,
    startDate,
    horizonDate,
    occurrences: occurrences.map((occurrence) =>
      requireWeekday(occurrence, pattern.weekday),
    ),
  };
}

/** Whether `startTime` is in the part of the weekday's opening that follows midnight. */
function isAfterMidnight(
  schedule: Schedule,
  { weekday, startTime }: SeriesPattern,
  startDate: string,
): boolean {
  const date = addDays(startDate, (weekday - getWeekday(startDate) + 7) % 7);
  return getLocalDate(getBusinessInstantMs(schedule, date, startTime)) !== date;
}

/** A start that only the previous day's opening covers is outside the hours of `weekday`. */
function requireWeekday(occurrence: Occurrence, weekday: number): Occurrence {
  return getWeekday(occurrence.businessDate) === weekday
    ? occurrence
    : { ...occurrence, conflict: 'outside_hours' };
}

/** Throws `series_conflict` unless conflicts may be skipped and a week is free. */
function getFreeOccurrences(
  { occurrences }: SeriesPlan,
  { skipConflicts }: SeriesInput,
): Occurrence[] {
  const freeOccurrences = occurrences.filter(({ conflict }) => !conflict);
  const conflictDates = occurrences
    .filter(({ conflict }) => conflict)
    .map(({ businessDate }) => businessDate);
  const canSkip = skipConflicts && freeOccurrences.length > 0;
  if (conflictDates.length > 0 && !canSkip) {
    throw new ApiError(
      'series_conflict',
      `These dates cannot be booked: ${conflictDates.join(', ')}`,
    );
  }
  return freeOccurrences;
}
