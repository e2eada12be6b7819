import { sql, type Selectable } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { toTimeRange } from '../../utils/time-range.ts';
import type { ClosureRange } from '../availability/schedule.ts';

export type ClosureRow = Selectable<Tables['closures']>;
type NewClosureRow = Omit<ClosureRow, 'id'>;

/** The closures that end after `endsAfter`, soonest first. */
export function listClosureRows(
  db: Database,
  businessId: string,
  endsAfter: Date,
): Promise<ClosureRow[]> {
  return db
    .selectFrom('closures')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('endAt', '>', endsAfter)
    .orderBy('startAt')
    .orderBy('id')
    .execute();
}

export async function listClosureRanges(
  db: Database,
  businessId: string,
  endsAfter: Date,
): Promise<ClosureRange[]> {
  const rows = await listClosureRows(db, businessId, endsAfter);
  return rows.map(toClosureRange);
}

export function toClosureRange(row: ClosureRow): ClosureRange {
  return { ...row, ...toTimeRange(row) };
}

export function insertClosure(
  db: Database,
  values: NewClosureRow,
): Promise<ClosureRow> {
  return db
    .insertInto('closures')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns the deleted row. */
export function deleteClosureRow(
  db: Database,
  businessId: string,
  closureId: string,
): Promise<ClosureRow> {
  return db
    .deleteFrom('closures')
    .where('businessId', '=', businessId)
    .where('id', '=', closureId)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError('closureId', closureId));
}

interface BookingDate {
  id: string;
  businessDate: string;
}

export function listBookingDates(
  db: Database,
  businessId: string,
  startsFrom: Date,
): Promise<(BookingDate & { startAt: Date })[]> {
  return db
    .selectFrom('bookings')
    .select(['id', 'businessDate', 'startAt'])
    .where('businessId', '=', businessId)
    .where('startAt', '>=', startsFrom)
    .execute();
}

export async function updateBookingDates(
  transaction: Database,
  bookingDates: BookingDate[],
): Promise<void> {
  if (bookingDates.length === 0) return;
  await sql`
    update bookings set business_date = revised."businessDate"
    from json_to_recordset(${JSON.stringify(bookingDates)}) as revised(id uuid, "businessDate" date)
    where bookings.id = revised.id
  `.execute(transaction);
}
