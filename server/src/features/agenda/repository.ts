import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { selectClosures } from '../availability/occupancy-repository.ts';
import type { Closure, ScheduleKey } from '../availability/schedule.ts';
import { bookingColumnsSql } from '../bookings/booking-columns.ts';
import type { PanelBookingRow } from '../bookings/repository.ts';
import { matchPeriod } from '../reports/repository.ts';
import type { AgendaQuery } from './schemas.ts';

interface AgendaClosures extends ScheduleKey {
  closures: Closure[];
}

export async function listAgendaBookings(
  db: Database,
  businessId: string,
  period: AgendaQuery,
): Promise<PanelBookingRow[]> {
  const { rows } = await sql<PanelBookingRow>`
    select ${bookingColumnsSql}, r.name as resource_name,
      c.name as customer_name, c.phone as customer_phone, c.is_blocked as is_customer_blocked
    from bookings
    join resources r on r.id = bookings.resource_id
    join customers c on c.id = bookings.customer_id
    where ${matchPeriod(businessId, period)} and bookings.status <> 'cancelled'
    order by bookings.start_at, bookings.created_at
  `.execute(db);
  return rows;
}

/** The closures of the period, with the version of the business's schedule. */
export async function getAgendaClosures(
  db: Database,
  businessId: string,
  { from, to }: AgendaQuery,
): Promise<AgendaClosures> {
  const { rows } = await sql<AgendaClosures>`
    select id as business_id, schedule_version, ${selectClosures(from, to)} as closures
    from businesses where id = ${businessId}
  `.execute(db);
  return rows[0] as AgendaClosures;
}
