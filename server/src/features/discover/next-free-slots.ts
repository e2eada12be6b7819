import type { Database } from '../../db/database.ts';
import { addDays, getLocalDate, listDates } from '../../utils/local-time.ts';
import { createGridFilter } from '../availability/grid-filter.ts';
import { findOccupancies } from '../availability/occupancy-repository.ts';
import { getBusinessDate } from '../availability/opening-hours.ts';
import type { Occupancy, Schedule } from '../availability/schedule.ts';
import { resolveSelection, type Selection } from '../availability/selection.ts';
import {
  BOOKING_WINDOW_DAYS,
  findFirstFreeStart,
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
  const today = getLocalDate(nowMs);
  let pendingSchedules = schedules;
  // Yesterday, while one of the openings runs past midnight.
  let from = schedules
    .map((schedule) => getBusinessDate(schedule, nowMs))
    .sort()[0] as string;

  for (const dayOffset of BATCH_END_DAY_OFFSETS) {
    if (pendingSchedules.length === 0) break;
    const dates = listDates(from, addDays(today, dayOffset));
    const occupancies = await findOccupancies(db, {
      businessIds: pendingSchedules.map(({ businessId }) => businessId),
      ...createGridFilter(pendingSchedules, dates),
    });
    for (const schedule of pendingSchedules) {
      const occupancy = occupancies.get(schedule.businessId) as Occupancy;
      const startMs = findFreeStart(schedule, occupancy, dates, nowMs);
      if (startMs) startMsByBusinessId.set(schedule.businessId, startMs);
    }
    pendingSchedules = pendingSchedules.filter(
      ({ businessId }) => !startMsByBusinessId.has(businessId),
    );
    from = addDays(today, dayOffset + 1);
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
      .map((query) => findFirstFreeStart(query, date))
      .filter((start) => start !== undefined);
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
