import type { Database } from '../../db/database.ts';
import { addDays, getLocalDate } from '../../utils/local-time.ts';
import { findOccupancies } from '../availability/repository.ts';
import type { Occupancy, Schedule } from '../availability/schedule.ts';
import { resolveSelection, type Selection } from '../availability/selection.ts';
import {
  BOOKING_WINDOW_DAYS,
  generateSlots,
  listBookableDates,
} from '../availability/slots.ts';
import { listBookableServices } from '../catalog/catalog.ts';

/** The last day of each batch, counted from today. Most businesses have a free slot in the first. */
const BATCH_END_DAY_OFFSETS = [0, 2, BOOKING_WINDOW_DAYS - 1];

/** The earliest free start by business id. A business with no free slot has no entry. */
export async function findNextFreeStarts(
  db: Database,
  schedules: Schedule[],
  nowMs: number,
): Promise<Map<string, number>> {
  const startMsByBusinessId = new Map<string, number>();
  let pending = schedules.map((schedule) => ({
    schedule,
    dates: listBookableDates(schedule, nowMs),
  }));

  for (const dayOffset of BATCH_END_DAY_OFFSETS) {
    if (pending.length === 0) break;
    const to = addDays(getLocalDate(nowMs), dayOffset);
    const occupancies = await findOccupancies(db, {
      businessIds: pending.map(({ schedule }) => schedule.businessId),
      from: pending.map(({ dates }) => dates[0]).sort()[0] as string,
      to,
    });
    for (const { schedule, dates } of pending) {
      const occupancy = occupancies.get(schedule.businessId) as Occupancy;
      const batchDates = dates.filter((date) => date <= to);
      const startMs = findFreeStart(schedule, occupancy, batchDates, nowMs);
      if (startMs) startMsByBusinessId.set(schedule.businessId, startMs);
    }
    pending = pending
      .filter(({ schedule }) => !startMsByBusinessId.has(schedule.businessId))
      .map(({ schedule, dates }) => ({
        schedule,
        dates: dates.filter((date) => date > to),
      }));
  }
  return startMsByBusinessId;
}

function findFreeStart(
  schedule: Schedule,
  occupancy: Occupancy,
  dates: string[],
  earliestStartMs: number,
): number | undefined {
  const selections = listShortestSelections(schedule);
  for (const date of dates) {
    const freeStarts = selections
      .map((selection) => ({ schedule, selection, occupancy, earliestStartMs }))
      .flatMap((query) => generateSlots(query, date).slots)
      .filter(({ freeResourceId }) => freeResourceId)
      .map(({ start }) => start);
    if (freeStarts.length > 0) return Math.min(...freeStarts);
  }
  return undefined;
}

/** Each resource's shortest service: if that fits nowhere, none of its services does. */
function listShortestSelections(schedule: Schedule): Selection[] {
  const services = listBookableServices(schedule).toSorted(
    (left, right) => left.durationMin - right.durationMin,
  );
  const shortestServices = schedule.resources.flatMap(
    ({ id }) =>
      services.find(({ resourceIds }) => resourceIds.includes(id)) ?? [],
  );
  return [...new Set(shortestServices)].map(({ id }) =>
    resolveSelection(schedule, [id]),
  );
}
