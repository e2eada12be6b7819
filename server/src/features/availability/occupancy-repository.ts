import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { DAY_MS, getDayStartMs, MINUTE_MS } from '../../utils/local-time.ts';
import type { TimeRange } from '../../utils/time-range.ts';
import type { BookedRange, Closure, Occupancy } from './schedule.ts';
import { MAX_BOOKING_DURATION_MIN } from './selection.ts';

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

export interface OccupancyFilter {
  /** Inclusive business dates. */
  from: string;
  to: string;
  /** Narrows the bookings to those that overlap this range. */
  bookingRange?: TimeRange;
  /** A booking that is being moved does not block itself. */
  excludedBookingId?: string;
}

export interface VersionedOccupancy extends Occupancy {
  /** Read in the same snapshot as the bookings. */
  scheduleVersion: string;
}

/** A resource's id, and the starts and ends of its bookings in epoch seconds. */
type ResourceBookings = [resourceId: string, starts: number[], ends: number[]];

export interface OccupancyRow {
  scheduleVersion: string;
  closures: Closure[];
  resourceBookings: ResourceBookings[];
}

export async function getOccupancy(
  db: Database,
  { businessId, ...filter }: OccupancyFilter & { businessId: string },
): Promise<VersionedOccupancy> {
  const { rows } = await sql<OccupancyRow>`
    select ${selectOccupancy(filter)} from businesses where id = ${businessId}
  `.execute(db);
  if (!rows[0]) throw createNotFoundError('businessId', businessId);
  return toOccupancy(rows[0]);
}

export async function findOccupancies(
  db: Database,
  { businessIds, ...filter }: OccupancyFilter & { businessIds: string[] },
): Promise<Map<string, Occupancy>> {
  const { rows } = await sql<OccupancyRow & { id: string }>`
    select id, ${selectOccupancy(filter)}
    from businesses where id = any(${businessIds}::uuid[])
  `.execute(db);
  return new Map(rows.map((row) => [row.id, toOccupancy(row)]));
}

/** The closures of a row of `businesses` on the inclusive business dates, in order of start. */
export function selectClosures(
  from: string,
  to: string,
): RawBuilder<Closure[]> {
  const { start, end } = getBusinessDateBounds(from, to);
  return sql`(
    select coalesce(json_agg(json_build_object(
      'resourceId', resource_id, 'startDate', start_date, 'endDate', end_date, 'reason', reason,
      'start', date_part('epoch', start_at) * 1000, 'end', date_part('epoch', end_at) * 1000
    ) order by start_at), '[]')
    from closures
    where business_id = businesses.id and end_at > ${start} and start_at < ${end}
  )`;
}

/** The columns of an `OccupancyRow` for a row of `businesses`. */
export function selectOccupancy(filter: OccupancyFilter): RawBuilder<unknown> {
  const { from, to, excludedBookingId } = filter;
  const { start, end } = filter.bookingRange ?? getBusinessDateBounds(from, to);
  const earliestStartMs = Number(start) - MAX_BOOKING_DURATION_MIN * MINUTE_MS;
  // Arrays per resource cost a fraction of one JSON object per booking, in both processes.
  return sql`
    schedule_version, ${selectClosures(from, to)} as closures,
    array_to_json(array(
      select json_build_array(
        resource_id,
        array_agg(date_part('epoch', start_at)::bigint),
        array_agg(date_part('epoch', end_at)::bigint)
      )
      from bookings
      where business_id = businesses.id
        and start_at > ${new Date(earliestStartMs)} and start_at < ${new Date(end)}
        and end_at > ${new Date(start)} and status in ('confirmed', 'completed')
        and bookings.id is distinct from ${excludedBookingId ?? null}
      group by resource_id
    )) as resource_bookings
  `;
}

export function toOccupancy(row: OccupancyRow): VersionedOccupancy {
  const bookings: BookedRange[] = [];
  for (const [resourceId, starts, ends] of row.resourceBookings) {
    starts.forEach((start, index) => {
      const end = ends[index] as number;
      bookings.push({ resourceId, start: start * 1000, end: end * 1000 });
    });
  }
  const { scheduleVersion, closures } = row;
  return { scheduleVersion, closures, bookings };
}
