import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { addDays } from '../../utils/local-time.ts';
import { getBusinessDateBounds } from '../availability/occupancy-repository.ts';
import type { BookedRange } from '../availability/schedule.ts';
import type { Period } from './period.ts';
import type { TopService } from './schemas.ts';

const TOP_SERVICE_COUNT = 5;

interface DayTotals {
  date: string;
  revenueKurus: number;
  bookingCount: number;
  noShowCount: number;
  cancelledCount: number;
}

/** Matches the rows of `bookings` in the period. The bounds on `start_at` let the index serve it. */
export function matchPeriod(
  businessId: string,
  { from, to }: Period,
): RawBuilder<boolean> {
  const { start, end } = getBusinessDateBounds(from, to);
  return sql`(
    bookings.business_id = ${businessId}
    and bookings.start_at >= ${start} and bookings.start_at < ${end}
    and bookings.business_date between ${from} and ${to}
  )`;
}

/** A date without bookings has no row. */
export async function listDayTotals(
  db: Database,
  businessId: string,
  period: Period,
): Promise<DayTotals[]> {
  const { rows } = await sql<DayTotals>`
    select business_date as date,
      coalesce(sum(total_kurus) filter (where status = 'completed'), 0) as revenue_kurus,
      count(*) filter (where status <> 'cancelled') as booking_count,
      count(*) filter (where status = 'noshow') as no_show_count,
      count(*) filter (where status = 'cancelled') as cancelled_count
    from bookings where ${matchPeriod(businessId, period)}
    group by business_date
  `.execute(db);
  return rows;
}

/** A total that staff corrected is shared among the booking's services in proportion to their prices. */
export async function listTopServices(
  db: Database,
  businessId: string,
  period: Period,
): Promise<TopService[]> {
  const { rows } = await sql<TopService>`
    with combinations as (
      -- Text compares several times faster than jsonb.
      select services::text collate "C" as services,
        count(*) as booking_count, sum(total_kurus) as revenue_kurus
      from bookings where ${matchPeriod(businessId, period)} and status = 'completed'
      group by 1
    ), shares as (
      select item.id, c.booking_count, c.revenue_kurus * coalesce(
        item."priceKurus" / nullif(sum(item."priceKurus") over combination, 0),
        1.0 / count(*) over combination
      ) as revenue_kurus
      from combinations c, json_to_recordset(c.services::json) as item(id uuid, "priceKurus" numeric)
      window combination as (partition by c.services)
    )
    select s.id as service_id, s.name,
      sum(booking_count)::bigint as booking_count, sum(revenue_kurus)::bigint as revenue_kurus
    from shares join services s on s.id = shares.id and s.business_id = ${businessId}
    group by s.id
    order by revenue_kurus desc, booking_count desc, s.sort_order
    limit ${TOP_SERVICE_COUNT}
  `.execute(db);
  return rows;
}

/** How much of `workingRanges` the union of each resource's uncancelled bookings covers. */
export async function sumBookedMs(
  db: Database,
  businessId: string,
  { from, to }: Period,
  workingRanges: BookedRange[],
): Promise<number> {
  // A manual booking can run into an opening from a neighbouring date.
  const period = { from: addDays(from, -1), to: addDays(to, 1) };
  const { rows } = await sql<{ bookedMs: number }>`
    with working as (
      select "resourceId" as resource_id,
        range_agg(tstzrange(to_timestamp(start / 1000), to_timestamp("end" / 1000))) as ranges
      from json_to_recordset(${JSON.stringify(workingRanges)})
        as item("resourceId" uuid, start bigint, "end" bigint)
      group by 1
    ), booked as (
      select resource_id, range_agg(tstzrange(start_at, end_at)) as ranges
      from bookings where ${matchPeriod(businessId, period)} and status <> 'cancelled'
      group by 1
    )
    select coalesce(date_part('epoch', sum(upper(part) - lower(part))) * 1000, 0) as booked_ms
    from working join booked using (resource_id),
      unnest(working.ranges * booked.ranges) as part
  `.execute(db);
  return rows[0]?.bookedMs ?? 0;
}
