import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { BOOKING_COLUMNS } from './booking-columns.ts';
import type { BookingFieldsRow } from './booking-fields.ts';

/** A booking with the business's record of its customer. */
export interface PanelBookingRow extends BookingFieldsRow {
  isCustomerBlocked: boolean;
}

/** Selects the rows that `toPanelBookingResponse` maps, scoped to one business. */
export function selectPanelBookings(
  db: Database,
  businessId: string,
): SelectQueryBuilder<
  Tables,
  'bookings' | 'resources' | 'customers',
  PanelBookingRow
> {
  return db
    .selectFrom('bookings')
    .innerJoin('resources', 'resources.id', 'bookings.resourceId')
    .innerJoin('customers', 'customers.id', 'bookings.customerId')
    .select(BOOKING_COLUMNS)
    .select([
      'resources.name as resourceName',
      'customers.name as customerName',
      'customers.phone as customerPhone',
      'customers.isBlocked as isCustomerBlocked',
    ])
    .where('bookings.businessId', '=', businessId);
}

export interface BookingKey {
  businessId: string;
  bookingId: string;
  /** When set, another user's booking is not found. */
  userId?: string;
}

export async function getPanelBookingRow(
  db: Database,
  { businessId, bookingId, userId }: BookingKey,
): Promise<PanelBookingRow> {
  const booking = await selectPanelBookings(db, businessId)
    .where('bookings.id', '=', bookingId)
    .executeTakeFirst();
  if (!booking || (userId && booking.userId !== userId)) {
    throw createNotFoundError('bookingId', bookingId);
  }
  return booking;
}

/** For a row of `businesses`, the user ids of the members whose permissions open the agenda. */
export const agendaUserIdsExpression = sql<string[]>`array(
  select m.user_id from members m
  where m.business_id = businesses.id and m.user_id is not null
    and (m.permissions && '{agenda,bookings}' or m.user_id = businesses.owner_id)
)`;

export async function listAgendaUserIds(
  db: Database,
  businessId: string,
): Promise<string[]> {
  const { userIds } = await db
    .selectFrom('businesses')
    .select(agendaUserIdsExpression.as('userIds'))
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow();
  return userIds;
}
