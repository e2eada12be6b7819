import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import {
  getBusinessDateBounds,
  selectClosures,
} from '../availability/occupancy-repository.ts';
import type { Closure, ScheduleKey } from '../availability/schedule.ts';
import {
  selectPanelBookings,
  type PanelBookingRow,
} from '../bookings/repository.ts';
import type { AgendaQuery } from './schemas.ts';

interface AgendaClosures extends ScheduleKey {
  closures: Closure[];
}

export function listAgendaBookings(
  db: Database,
  businessId: string,
  { from, to }: AgendaQuery,
): Promise<PanelBookingRow[]> {
  const { start, end } = getBusinessDateBounds(from, to);
  return selectPanelBookings(db, businessId)
    .where('bookings.startAt', '>=', start)
    .where('bookings.startAt', '<', end)
    .where((eb) => eb.between('bookings.businessDate', from, to))
    .where('bookings.status', '!=', 'cancelled')
    .orderBy('bookings.startAt')
    .orderBy('bookings.createdAt')
    .execute();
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
