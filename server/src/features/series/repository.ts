import {
  sql,
  type Insertable,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
} from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { getLocalDate } from '../../utils/local-time.ts';

export type SeriesRow = Selectable<Tables['bookingSeries']>;

export interface SeriesListRow extends SeriesRow {
  resourceName: string;
  customerName: string;
  customerPhone: string | null;
  serviceNames: string[];
  nextStartAt: Date | null;
}

function selectSeries(
  db: Database,
  businessId: string,
  now: Date,
): SelectQueryBuilder<
  Tables,
  'bookingSeries' | 'resources' | 'customers',
  SeriesListRow
> {
  return db
    .selectFrom('bookingSeries')
    .innerJoin('resources', 'resources.id', 'bookingSeries.resourceId')
    .innerJoin('customers', 'customers.id', 'bookingSeries.customerId')
    .selectAll('bookingSeries')
    .select([
      'resources.name as resourceName',
      'customers.name as customerName',
      'customers.phone as customerPhone',
      sql<string[]>`array(
        select name from services where id = any(booking_series.service_ids)
        order by array_position(booking_series.service_ids, id)
      )`.as('serviceNames'),
      sql<Date | null>`(
        select min(start_at) from bookings
        where series_id = booking_series.id and status = 'confirmed' and start_at >= ${now}
      )`.as('nextStartAt'),
    ])
    .where('bookingSeries.businessId', '=', businessId);
}

/** Matches the series that were not ended and have weeks left. */
function matchActive(now: Date): RawBuilder<boolean> {
  const today = getLocalDate(now.getTime());
  return sql`(ended_at is null and (end_date is null or end_date >= ${today}))`;
}

export async function countActiveSeries(
  db: Database,
  businessId: string,
  now: Date,
): Promise<number> {
  const { count } = await db
    .selectFrom('bookingSeries')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('businessId', '=', businessId)
    .where(matchActive(now))
    .executeTakeFirstOrThrow();
  return count;
}

/** By weekday from Monday and then by time. */
export function listActiveSeries(
  db: Database,
  businessId: string,
  now: Date,
): Promise<SeriesListRow[]> {
  return selectSeries(db, businessId, now)
    .where(matchActive(now))
    .orderBy(sql`(weekday + 6) % 7`)
    .orderBy('startTime')
    .orderBy('resources.sortOrder')
    .execute();
}

export async function getSeriesRow(
  db: Database,
  { businessId, seriesId }: { businessId: string; seriesId: string },
  now: Date,
): Promise<SeriesListRow> {
  const series = await selectSeries(db, businessId, now)
    .where('bookingSeries.id', '=', seriesId)
    .executeTakeFirst();
  if (!series) throw createNotFoundError('seriesId', seriesId);
  return series;
}

/** Selects the series that lack occurrences on or before `horizonDate`. */
export function selectDueSeries(
  db: Database,
  horizonDate: string,
): SelectQueryBuilder<Tables, 'bookingSeries', SeriesRow> {
  return db
    .selectFrom('bookingSeries')
    .selectAll('bookingSeries')
    .where('endedAt', 'is', null)
    .where('generatedUntilDate', '<', horizonDate)
    .where((eb) =>
      eb('endDate', 'is', null).or(
        'endDate',
        '>',
        eb.ref('generatedUntilDate'),
      ),
    );
}

export async function listDueBusinessIds(
  db: Database,
  horizonDate: string,
): Promise<string[]> {
  const rows = await selectDueSeries(db, horizonDate)
    .innerJoin('businesses', 'businesses.id', 'bookingSeries.businessId')
    .where('businesses.archivedAt', 'is', null)
    .clearSelect()
    .select('businesses.id')
    .distinct()
    .execute();
  return rows.map(({ id }) => id);
}

export function insertSeries(
  transaction: Database,
  values: Insertable<Tables['bookingSeries']>,
): Promise<SeriesRow> {
  return transaction
    .insertInto('bookingSeries')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateSeries(
  transaction: Database,
  seriesId: string,
  values: { generatedUntilDate: string } | { endedAt: Date },
): Promise<void> {
  await transaction
    .updateTable('bookingSeries')
    .set(values)
    .where('id', '=', seriesId)
    .execute();
}

/**
 * Stops the series of a resource or service that is being archived. One whose
 * occurrences were kept stays active until the weeks already booked have passed.
 */
export async function stopSeriesUsing(
  transaction: Database,
  businessId: string,
  resourceOrServiceId: string,
  now: Date,
): Promise<void> {
  await sql`
    update booking_series
    set end_date = least(end_date, generated_until_date),
      ended_at = case when not exists (
        select from bookings
        where series_id = booking_series.id and status = 'confirmed' and start_at >= ${now}
      ) then ${now}::timestamptz end
    where business_id = ${businessId} and ${matchActive(now)}
      and ${resourceOrServiceId}::uuid = any(service_ids || resource_id)
  `.execute(transaction);
}
