import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Schedule, ScheduleKey } from './schedule.ts';

/** Archived businesses are omitted. */
export async function listScheduleVersions(
  db: Database,
  businessIds: string[],
): Promise<ScheduleKey[]> {
  const { rows } = await sql<ScheduleKey>`
    select id as business_id, schedule_version from businesses
    where id = any(${businessIds}::uuid[]) and archived_at is null
  `.execute(db);
  return rows;
}

/** Archived businesses are omitted. Each table read here needs the `schedule_changed` trigger. */
export async function readSchedules(
  db: Database,
  businessIds: string[],
): Promise<Schedule[]> {
  const { rows } = await sql<Schedule>`
    select b.id as business_id, b.schedule_version, b.name as business_name, b.type,
      b.slot_step_min, b.cancel_cutoff_min,
      json_build_object(
        'businessPhone', b.phone, 'address', b.address, 'district', b.district,
        'lat', b.lat, 'lng', b.lng, 'photoId', b.photo_id
      ) as venue,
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
