import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { DAY_MS, getDayStartMs, MINUTE_MS } from '../../utils/local-time.ts';
import type { Occupancy, Schedule } from './schedule.ts';
import { MAX_BOOKING_DURATION_MIN } from './selection.ts';

/** The schedules of the given businesses, in no particular order; archived businesses are omitted. */
export async function findSchedules(
  db: Database,
  businessIds: string[],
): Promise<Schedule[]> {
  const { rows } = await sql<Schedule>`
    select b.id as business_id, b.name as business_name, b.type, b.slot_step_min, b.cancel_cutoff_min,
      (
        select coalesce(json_agg(json_build_object(
          'effectiveDate', h.effective_date, 'weeklyHours', h.weekly_hours
        ) order by h.effective_date), '[]')
        from hours_versions h where h.business_id = b.id
      ) as hours_versions,
      (
        select coalesce(json_agg(json_build_object(
          'id', r.id, 'name', r.name, 'kind', r.kind, 'isArchived', r.archived_at is not null,
          'versions', (
            select json_agg(json_build_object(
              'effectiveDate', v.effective_date, 'active', v.active,
              'weeklyHours', v.weekly_hours, 'breaks', v.breaks
            ) order by v.effective_date)
            from resource_versions v where v.resource_id = r.id
          )
        ) order by r.sort_order), '[]')
        from resources r where r.business_id = b.id
      ) as resources,
      (
        select coalesce(json_agg(json_build_object(
          'id', s.id, 'name', s.name, 'durationMin', s.duration_min,
          'priceKurus', s.price_kurus, 'resourceIds', s.resource_ids,
          'priceRules', (
            select coalesce(json_agg(json_build_object(
              'id', p.id, 'weekdays', p.weekdays, 'startTime', p.start_time,
              'endTime', p.end_time, 'priceKurus', p.price_kurus
            ) order by p.start_time, p.weekdays), '[]')
            from price_rules p where p.service_id = s.id
          )
        ) order by s.sort_order), '[]')
        from services s where s.business_id = b.id and s.archived_at is null
      ) as services
    from businesses b
    where b.id = any(${businessIds}::uuid[]) and b.archived_at is null
  `.execute(db);
  return rows;
}

export async function getSchedule(
  db: Database,
  businessId: string,
): Promise<Schedule> {
  const [schedule] = await findSchedules(db, [businessId]);
  if (!schedule) throw createNotFoundError('businessId', businessId);
  return schedule;
}

/** Encloses the inclusive business dates; the last opening can run until the end of the next day. */
export function getBusinessDateBounds(
  from: string,
  to: string,
): { start: Date; end: Date } {
  return {
    start: new Date(getDayStartMs(from)),
    end: new Date(getDayStartMs(to) + 2 * DAY_MS),
  };
}

interface OccupancyPeriod {
  /** Inclusive business dates. */
  from: string;
  to: string;
  /** A booking that is being moved does not block itself. */
  excludedBookingId?: string;
}

export async function getOccupancy(
  db: Database,
  { businessId, ...period }: OccupancyPeriod & { businessId: string },
): Promise<Occupancy> {
  const occupancies = await findOccupancies(db, {
    ...period,
    businessIds: [businessId],
  });
  return occupancies.get(businessId) as Occupancy;
}

/** The result has an entry for every id. */
export async function findOccupancies(
  db: Database,
  filter: OccupancyPeriod & { businessIds: string[] },
): Promise<Map<string, Occupancy>> {
  const { businessIds, from, to, excludedBookingId } = filter;
  const { start, end } = getBusinessDateBounds(from, to);
  const earliestBookingStart = new Date(
    start.getTime() - MAX_BOOKING_DURATION_MIN * MINUTE_MS,
  );
  const { rows } = await sql<Occupancy & { id: string }>`
    select business.id,
      (
        select coalesce(json_agg(json_build_object(
          'resourceId', resource_id, 'startDate', start_date, 'endDate', end_date,
          'start', date_part('epoch', start_at) * 1000, 'end', date_part('epoch', end_at) * 1000
        )), '[]')
        from closures
        where business_id = business.id and end_at > ${start} and start_at < ${end}
      ) as closures,
      (
        select coalesce(json_agg(json_build_object(
          'resourceId', resource_id,
          'start', date_part('epoch', start_at) * 1000, 'end', date_part('epoch', end_at) * 1000
        )), '[]')
        from bookings
        where business_id = business.id
          and start_at > ${earliestBookingStart} and start_at < ${end}
          and status in ('confirmed', 'completed')
          and bookings.id is distinct from ${excludedBookingId ?? null}
      ) as bookings
    from unnest(${businessIds}::uuid[]) as business (id)
  `.execute(db);
  return new Map(rows.map(({ id, ...occupancy }) => [id, occupancy]));
}
