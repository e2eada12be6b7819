import { LRUCache } from 'lru-cache';
import type { Database } from '../../db/database.ts';
import { createNotFoundError } from '../../http/errors.ts';
import {
  getOccupancy,
  type OccupancyFilter,
  type VersionedOccupancy,
} from './occupancy-repository.ts';
import { listScheduleVersions, readSchedules } from './schedule-repository.ts';
import type { Occupancy, Schedule, ScheduleKey } from './schedule.ts';

/** In characters of JSON: about 6,000 typical businesses. */
const MAX_CACHE_SIZE = 20_000_000;

/**
 * By business id. An entry is used only together with a read that returns its
 * `scheduleVersion`, which triggers replace on every change, so nothing expires.
 */
const cache = new LRUCache<string, Schedule>({
  maxSize: MAX_CACHE_SIZE,
  sizeCalculation: (schedule) => JSON.stringify(schedule).length,
});

/** The schedules in the versions that the caller has just read, or newer ones, in no particular order. */
export async function resolveSchedules(
  db: Database,
  keys: ScheduleKey[],
): Promise<Schedule[]> {
  const schedules: Schedule[] = [];
  const missingIds: string[] = [];
  for (const { businessId, scheduleVersion } of keys) {
    const schedule = cache.get(businessId);
    if (schedule?.scheduleVersion === scheduleVersion) schedules.push(schedule);
    else missingIds.push(businessId);
  }
  if (missingIds.length === 0) return schedules;

  for (const schedule of await readSchedules(db, missingIds)) {
    cache.set(schedule.businessId, schedule);
    schedules.push(schedule);
  }
  return schedules;
}

export async function resolveSchedule(
  db: Database,
  key: ScheduleKey,
): Promise<Schedule> {
  return getOnlySchedule(await resolveSchedules(db, [key]), key.businessId);
}

/** Archived businesses are omitted. */
export async function listSchedules(
  db: Database,
  businessIds: string[],
): Promise<Schedule[]> {
  return resolveSchedules(db, await listScheduleVersions(db, businessIds));
}

export async function getSchedule(
  db: Database,
  businessId: string,
): Promise<Schedule> {
  return getOnlySchedule(await listSchedules(db, [businessId]), businessId);
}

/** Takes one round trip while the cached schedule is current. */
export async function getScheduleWithOccupancy(
  db: Database,
  businessId: string,
  createFilter: (schedule: Schedule) => OccupancyFilter,
): Promise<{ schedule: Schedule; occupancy: Occupancy }> {
  const readOccupancy = (schedule: Schedule): Promise<VersionedOccupancy> =>
    getOccupancy(db, { businessId, ...createFilter(schedule) });

  const cachedSchedule = cache.get(businessId);
  if (cachedSchedule) {
    const occupancy = await readOccupancy(cachedSchedule);
    if (occupancy.scheduleVersion === cachedSchedule.scheduleVersion) {
      return { schedule: cachedSchedule, occupancy };
    }
  }
  const schedule = await getSchedule(db, businessId);
  return { schedule, occupancy: await readOccupancy(schedule) };
}

function getOnlySchedule([schedule]: Schedule[], businessId: string): Schedule {
  if (!schedule) throw createNotFoundError('businessId', businessId);
  return schedule;
}
