import type { Database } from '../../db/database.ts';
import { toTimeRange } from '../../utils/time-range.ts';
import { getBusinessDateBounds } from '../availability/repository.ts';
import type { ClosureRange } from '../availability/schedule.ts';
import {
  selectPanelBookings,
  type PanelBookingRow,
} from '../bookings/repository.ts';
import type { AgendaQuery } from './schemas.ts';

export interface AgendaClosure extends ClosureRange {
  reason: string;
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

export async function listAgendaClosures(
  db: Database,
  businessId: string,
  { from, to }: AgendaQuery,
): Promise<AgendaClosure[]> {
  const { start, end } = getBusinessDateBounds(from, to);
  const closures = await db
    .selectFrom('closures')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('endAt', '>', start)
    .where('startAt', '<', end)
    .orderBy('startAt')
    .execute();
  return closures.map((closure) => ({ ...closure, ...toTimeRange(closure) }));
}
