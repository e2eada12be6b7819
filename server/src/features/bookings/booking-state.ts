import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { SessionUser } from '../auth/sessions.ts';
import {
  createStartFilter,
  type StartRequest,
} from '../availability/lookup.ts';
import {
  selectOccupancy,
  toOccupancy,
  type OccupancyRow,
} from '../availability/occupancy-repository.ts';
import type { Occupancy } from '../availability/schedule.ts';
import {
  createCustomerUpsert,
  type BookingCustomer,
} from './booking-customers.ts';
import { agendaUserIdsExpression } from './repository.ts';

interface BookingState {
  customer: BookingCustomer;
  occupancy: Occupancy;
  staffUserIds: string[];
}

type StateRow = BookingCustomer & OccupancyRow & { staffUserIds: string[] };

/** In one round trip, saves the user's customer record and reads what their booking depends on. The caller holds the business lock. */
export async function loadBookingState(
  transaction: Database,
  user: SessionUser,
  request: StartRequest,
  now: Date,
): Promise<BookingState> {
  const { businessId } = request.schedule;
  const { rows } = await sql<StateRow>`
    with customer as (${createCustomerUpsert(businessId, user, now)})
    select c.id, c.user_id, c.name, c.phone, c.is_blocked, c.has_reached_booking_limit,
      ${selectOccupancy(createStartFilter(request))}, ${agendaUserIdsExpression} as staff_user_ids
    from customer c, businesses where businesses.id = ${businessId}
  `.execute(transaction);
  const row = rows[0] as StateRow;
  return {
    customer: row,
    occupancy: toOccupancy(row),
    staffUserIds: row.staffUserIds,
  };
}
