import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { BusinessType } from '../../db/tables/businesses.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';
import { MINUTE_MS } from '../../utils/local-time.ts';
import type { Venue } from '../availability/schedule.ts';
import { MAX_BOOKING_DURATION_MIN } from '../availability/selection.ts';
import { bookingColumnsSql } from './booking-columns.ts';
import type { BookingFieldsRow } from './booking-fields.ts';

/** A booking as its customer sees it: under the account's name, not the business's record. */
export interface UserBookingRow extends BookingFieldsRow, Venue {
  businessName: string;
  businessType: BusinessType;
  cancelCutoffMin: number;
}

type SortKey = [startAt: Date, id: string];

/** Ends in its where clause, so that a caller can add conditions. */
function selectUserBookings(userId: string): RawBuilder<unknown> {
  return sql`
    select ${bookingColumnsSql},
      r.name as resource_name, u.name as customer_name, u.phone as customer_phone,
      b.name as business_name, b.type as business_type, b.phone as business_phone,
      b.address, b.district, b.lat, b.lng, b.photo_id, b.cancel_cutoff_min
    from bookings
    join businesses b on b.id = bookings.business_id
    join resources r on r.id = bookings.resource_id
    join users u on u.id = bookings.user_id
    where bookings.user_id = ${userId}
  `;
}

export async function getUserBookingRow(
  db: Database,
  userId: string,
  bookingId: string,
): Promise<UserBookingRow> {
  const { rows } = await sql<UserBookingRow>`
    ${selectUserBookings(userId)} and bookings.id = ${bookingId}
  `.execute(db);
  if (!rows[0]) throw createNotFoundError('bookingId', bookingId);
  return rows[0];
}

export function findBookingByIdempotencyKey(
  db: Database,
  userId: string,
  idempotencyKey: string,
): Promise<{ id: string; requestHash: string | null } | undefined> {
  return db
    .selectFrom('bookings')
    .select(['id', 'requestHash'])
    .where('createdBy', '=', userId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
}

/** The confirmed bookings that have not ended, soonest first. */
export function listUpcomingBookingRows(
  db: Database,
  userId: string,
  now: Date,
  cursor?: SortKey,
): Promise<UserBookingRow[]> {
  const earliestStart = new Date(
    now.getTime() - MAX_BOOKING_DURATION_MIN * MINUTE_MS,
  );
  const query = sql`
    ${selectUserBookings(userId)} and bookings.status = 'confirmed'
      and bookings.start_at > ${earliestStart} and bookings.end_at > ${now}
  `;
  return listPageRows(db, query, 'asc', cursor);
}

/** Every other booking, latest first, except the weeks that the end of a series removed. */
export function listPastBookingRows(
  db: Database,
  userId: string,
  now: Date,
  cursor?: SortKey,
): Promise<UserBookingRow[]> {
  const query = sql`
    ${selectUserBookings(userId)}
    and (bookings.status != 'confirmed' or bookings.end_at <= ${now})
    and not exists (
      select from booking_series
      where booking_series.id = bookings.series_id
        and bookings.status = 'cancelled'
        and bookings.start_at >= booking_series.ended_at
    )
  `;
  return listPageRows(db, query, 'desc', cursor);
}

async function listPageRows(
  db: Database,
  query: RawBuilder<unknown>,
  direction: 'asc' | 'desc',
  cursor?: SortKey,
): Promise<UserBookingRow[]> {
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  const cursorCondition = cursor
    ? sql`(bookings.start_at, bookings.id) ${operator} (${sql.join(cursor)})`
    : sql`true`;
  const { rows } = await sql<UserBookingRow>`
    ${query} and ${cursorCondition}
    order by bookings.start_at ${sql.raw(direction)}, bookings.id ${sql.raw(direction)}
    limit ${sql.lit(PAGE_SIZE + 1)}
  `.execute(db);
  return rows;
}
