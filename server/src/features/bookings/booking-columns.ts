import { sql, type Selectable } from 'kysely';
import type { Tables } from '../../db/database.ts';

/** The columns that replies and booking rules read. */
const COLUMN_NAMES = [
  'id',
  'businessId',
  'resourceId',
  'customerId',
  'userId',
  'seriesId',
  'services',
  'startAt',
  'endAt',
  'businessDate',
  'totalKurus',
  'status',
  'source',
  'createdBy',
  'cancelledBy',
  'createdAt',
] as const;

export type BookingRow = Pick<
  Selectable<Tables['bookings']>,
  (typeof COLUMN_NAMES)[number]
>;

export const BOOKING_COLUMNS = COLUMN_NAMES.map(
  (name) => `bookings.${name}` as const,
);

/** The same list for SQL templates, which compile several times faster than the query builder. */
export const bookingColumnsSql = sql.raw(
  COLUMN_NAMES.map((name) => `bookings.${toSnakeCase(name)} as "${name}"`).join(
    ', ',
  ),
);

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
