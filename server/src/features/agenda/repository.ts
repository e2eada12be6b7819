import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { selectClosures } from '../availability/occupancy-repository.ts';
import type { Closure, ScheduleKey } from '../availability/schedule.ts';
import { bookingColumnsSql } from '../bookings/booking-columns.ts';
import type { PanelBookingRow } from '../bookings/repository.ts';
import { matchPeriod } from '../reports/repository.ts';
import type { AgendaQuery } from './schemas.ts';

type InstantField = 'startAt' | 'endAt' | 'createdAt';

type BookingJson = Omit<PanelBookingRow, InstantField> &
  Record<InstantField, string>;

interface AgendaData<Booking> extends ScheduleKey {
  closures: Closure[];
  bookings: Booking[];
}

/** The bookings come as one JSON value, which parses much faster than as many wide rows. */
export async function getAgendaData(
  db: Database,
  businessId: string,
  period: AgendaQuery,
): Promise<AgendaData<PanelBookingRow>> {
  const { rows } = await sql<AgendaData<BookingJson>>`
    select id as business_id, schedule_version, ${selectClosures(period.from, period.to)} as closures, (
      select coalesce(json_agg(booking order by "startAt", "createdAt"), '[]')
      from (
        select ${bookingColumnsSql}, r.name as "resourceName", c.name as "customerName",
          c.phone as "customerPhone", c.is_blocked as "isCustomerBlocked"
        from bookings
        join resources r on r.id = bookings.resource_id
        join customers c on c.id = bookings.customer_id
        where ${matchPeriod(businessId, period)} and bookings.status <> 'cancelled'
      ) as booking
    ) as bookings
    from businesses where id = ${businessId}
  `.execute(db);
  const data = rows[0] as AgendaData<BookingJson>;
  return { ...data, bookings: data.bookings.map(toBookingRow) };
}

function toBookingRow(booking: BookingJson): PanelBookingRow {
  return {
    ...booking,
    startAt: new Date(booking.startAt),
    endAt: new Date(booking.endAt),
    createdAt: new Date(booking.createdAt),
  };
}
