import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import type { BusinessType } from '../../db/tables/businesses.ts';
import type { TimeRange } from '../../utils/time-range.ts';
import type { BookedRange } from '../availability/schedule.ts';

export type AlertRow = Selectable<Tables['slotAlerts']>;
export type NewAlert = Omit<AlertRow, 'id' | 'status'>;

export interface AlertListRow extends AlertRow {
  businessName: string;
  businessType: BusinessType;
  resourceName: string | null;
}

/** Soonest first. An alert whose start has passed is omitted even before the expiry sweep. */
export function listActiveAlerts(
  db: Database,
  userId: string,
  now: Date,
): Promise<AlertListRow[]> {
  return db
    .selectFrom('slotAlerts')
    .innerJoin('businesses', 'businesses.id', 'slotAlerts.businessId')
    .leftJoin('resources', 'resources.id', 'slotAlerts.resourceId')
    .selectAll('slotAlerts')
    .select([
      'businesses.name as businessName',
      'businesses.type as businessType',
      'resources.name as resourceName',
    ])
    .where('slotAlerts.userId', '=', userId)
    .where('slotAlerts.status', '=', 'active')
    .where('slotAlerts.startAt', '>', now)
    .where('businesses.archivedAt', 'is', null)
    .orderBy('slotAlerts.startAt')
    .orderBy('slotAlerts.id')
    .execute();
}

/** Matches an alert that overlaps one of `ranges`, on that range's resource or on any resource. */
function matchRanges(ranges: BookedRange[]): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from jsonb_to_recordset(${JSON.stringify(ranges)})
      as booked ("resourceId" uuid, start bigint, "end" bigint)
    where coalesce(slot_alerts.resource_id = booked."resourceId", true)
      and slot_alerts.start_at < to_timestamp(booked."end" / 1000)
      and slot_alerts.start_at + slot_alerts.duration_min * interval '1 minute'
        > to_timestamp(booked.start / 1000)
  )`;
}

export function markAlertsNotified(
  transaction: Database,
  businessId: string,
  freedRanges: BookedRange[],
  now: Date,
): Promise<AlertRow[]> {
  return transaction
    .updateTable('slotAlerts')
    .set({ status: 'notified' })
    .where('businessId', '=', businessId)
    .where('status', '=', 'active')
    .where('startAt', '>', now)
    .where(matchRanges(freedRanges))
    .returningAll()
    .execute();
}

/** Deletes the user's active alerts on time that they now hold. */
export function createHeldAlertDeletion(
  { userId, businessId }: { userId: string | null; businessId: string },
  heldRanges: BookedRange[],
): RawBuilder<unknown> {
  return sql`
    delete from slot_alerts
    where user_id = ${userId} and business_id = ${businessId} and status = 'active'
      and ${matchRanges(heldRanges)}
  `;
}

export function insertAlert(
  transaction: Database,
  values: NewAlert,
): Promise<AlertRow> {
  return transaction
    .insertInto('slotAlerts')
    .values({ ...values, status: 'active' })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns whether the user had that alert. */
export async function deleteUserAlert(
  db: Database,
  userId: string,
  alertId: string,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('slotAlerts')
    .where('userId', '=', userId)
    .where('id', '=', alertId)
    .executeTakeFirst();
  return numDeletedRows > 0n;
}

/** The resources on which the user has a confirmed booking that overlaps `range`. */
export async function listHeldResourceIds(
  db: Database,
  { userId, businessId }: { userId: string; businessId: string },
  range: TimeRange,
): Promise<string[]> {
  const bookings = await db
    .selectFrom('bookings')
    .select('resourceId')
    .where('userId', '=', userId)
    .where('businessId', '=', businessId)
    .where('status', '=', 'confirmed')
    .where('startAt', '<', new Date(range.end))
    .where('endAt', '>', new Date(range.start))
    .execute();
  return bookings.map(({ resourceId }) => resourceId);
}
