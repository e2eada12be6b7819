import { sql } from 'kysely';
import type { ScheduleKey } from '../features/availability/schedule.ts';
import {
  createPublishExpression,
  type ChangeEvent,
} from '../features/events/publish-events.ts';
import { createNotFoundError } from '../http/errors.ts';
import type { Database } from './database.ts';

/**
 * Runs `write` in a transaction that holds the business's row lock, and tells
 * open screens to refetch on commit. Every write that changes availability
 * goes through here: the exclusion constraint alone deadlocks under contention.
 * A user row is locked only after the business row.
 */
export function withBusinessLock<Result>(
  db: Database,
  businessId: string,
  write: (transaction: Database, scheduleKey: ScheduleKey) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const scheduleKey = await lockBusiness(transaction, businessId, [
      { topic: 'business', id: businessId },
    ]);
    return write(transaction, scheduleKey);
  });
}

/** Without `events`, for a write that depends on availability but does not change it. */
export async function lockBusiness(
  transaction: Database,
  businessId: string,
  events: ChangeEvent[] = [],
): Promise<ScheduleKey> {
  const { rows } = await sql<ScheduleKey>`
    select id as business_id, schedule_version, ${createPublishExpression(events)}
    from businesses where id = ${businessId} and archived_at is null
    for no key update
  `.execute(transaction);
  if (!rows[0]) throw createNotFoundError('businessId', businessId);
  return rows[0];
}
