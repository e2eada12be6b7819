import type { Database } from '../../db/database.ts';
import { getBusinessDate } from '../availability/opening-hours.ts';
import type {
  DayHours,
  ResourceVersion,
  Schedule,
  ScheduleResource,
} from '../availability/schedule.ts';
import type { ScheduleChange } from './schedule-change.ts';

/** Precedes every date that the API accepts, so that a first set-up also applies to earlier dates. */
export const FIRST_EFFECTIVE_DATE = '2000-01-01';

/** No version starts in the future, so the latest one is in force. */
export function getCurrentWeeklyHours(schedule: Schedule): DayHours[] {
  return schedule.hoursVersions.at(-1)?.weeklyHours ?? [];
}

export function getCurrentVersion(resource: ScheduleResource): ResourceVersion {
  return resource.versions.at(-1) as ResourceVersion;
}

export async function saveHoursVersion(
  db: Database,
  businessId: string,
  effectiveDate: string,
  hours: DayHours[],
): Promise<void> {
  const weeklyHours = JSON.stringify(hours);
  await db
    .insertInto('hoursVersions')
    .values({ businessId, effectiveDate, weeklyHours })
    .onConflict((conflict) =>
      conflict
        .columns(['businessId', 'effectiveDate'])
        .doUpdateSet({ weeklyHours }),
    )
    .execute();
}

export async function saveResourceVersion(
  db: Database,
  resourceId: string,
  { effectiveDate, active, weeklyHours, breaks }: ResourceVersion,
): Promise<void> {
  const values = {
    active,
    weeklyHours: weeklyHours && JSON.stringify(weeklyHours),
    breaks: JSON.stringify(breaks),
  };
  await db
    .insertInto('resourceVersions')
    .values({ resourceId, effectiveDate, ...values })
    .onConflict((conflict) =>
      conflict.columns(['resourceId', 'effectiveDate']).doUpdateSet(values),
    )
    .execute();
}

/** Applies `changes` from the current business date on; earlier dates keep their version. */
export function reviseResource(
  { transaction, schedule, now }: ScheduleChange,
  resource: ScheduleResource,
  changes: Partial<Omit<ResourceVersion, 'effectiveDate'>>,
): Promise<void> {
  return saveResourceVersion(transaction, resource.id, {
    ...getCurrentVersion(resource),
    ...changes,
    effectiveDate: getBusinessDate(schedule, now.getTime()),
  });
}
