import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import type { BusinessType } from '../../db/tables/businesses.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';
import { MINUTE_MS } from '../../utils/local-time.ts';
import { MAX_BOOKING_DURATION_MIN } from '../availability/selection.ts';
import type { BookingFieldsRow } from './booking-fields.ts';

/** A booking as its customer sees it: under the account's name, not the business's record. */
export interface UserBookingRow extends BookingFieldsRow {
  businessName: string;
  businessType: BusinessType;
  businessPhone: string;
  address: string;
  district: string;
  lat: number;
  lng: number;
  photoId: string | null;
  cancelCutoffMin: number;
}

type UserBookingSelect = SelectQueryBuilder<
  Tables,
  'bookings' | 'businesses' | 'resources' | 'users',
  UserBookingRow
>;

type SortKey = [startAt: Date, id: string];

function selectUserBookings(db: Database, userId: string): UserBookingSelect {
  return db
    .selectFrom('bookings')
    .innerJoin('businesses', 'businesses.id', 'bookings.businessId')
    .innerJoin('resources', 'resources.id', 'bookings.resourceId')
    .innerJoin('users', 'users.id', 'bookings.userId')
    .selectAll('bookings')
    .select([
      'resources.name as resourceName',
      'users.name as customerName',
      'users.phone as customerPhone',
      'businesses.name as businessName',
      'businesses.type as businessType',
      'businesses.phone as businessPhone',
      'businesses.address',
      'businesses.district',
      'businesses.lat',
      'businesses.lng',
      'businesses.photoId',
      'businesses.cancelCutoffMin',
    ])
    .where('bookings.userId', '=', userId);
}

export async function getUserBookingRow(
  db: Database,
  userId: string,
  bookingId: string,
): Promise<UserBookingRow> {
  const booking = await selectUserBookings(db, userId)
    .where('bookings.id', '=', bookingId)
    .executeTakeFirst();
  if (!booking) throw createNotFoundError('bookingId', bookingId);
  return booking;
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
  const query = selectUserBookings(db, userId)
    .where('bookings.status', '=', 'confirmed')
    .where('bookings.startAt', '>', earliestStart)
    .where('bookings.endAt', '>', now);
  return listPageRows(query, 'asc', cursor);
}

/** Every other booking, latest first, except the weeks that the end of a series removed. */
export function listPastBookingRows(
  db: Database,
  userId: string,
  now: Date,
  cursor?: SortKey,
): Promise<UserBookingRow[]> {
  const query = selectUserBookings(db, userId).where(sql<boolean>`
    (bookings.status != 'confirmed' or bookings.end_at <= ${now})
    and not exists (
      select from booking_series
      where booking_series.id = bookings.series_id
        and bookings.status = 'cancelled'
        and bookings.start_at >= booking_series.ended_at
    )
  `);
  return listPageRows(query, 'desc', cursor);
}

function listPageRows(
  query: UserBookingSelect,
  direction: 'asc' | 'desc',
  cursor?: SortKey,
): Promise<UserBookingRow[]> {
  const remainingQuery = cursor
    ? query.where((eb) =>
        eb(
          eb.refTuple('bookings.startAt', 'bookings.id'),
          direction === 'asc' ? '>' : '<',
          eb.tuple(...cursor),
        ),
      )
    : query;
  return remainingQuery
    .orderBy('bookings.startAt', direction)
    .orderBy('bookings.id', direction)
    .limit(PAGE_SIZE + 1)
    .execute();
}
