import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Locale } from '../../db/tables/accounts.ts';
import type { DeliveryState } from '../../db/tables/notices.ts';
import { noticeColumnsSql, type NoticeRow } from './repository.ts';

export const DELIVERY_TASK = 'deliver_pushes';

export interface ClaimedNotice extends NoticeRow {
  deliveryAttemptCount: number;
  locale: Locale;
  notificationsEnabled: boolean;
  broadcastsEnabled: boolean;
  /** Null unless the notice has a booking that is still confirmed. */
  confirmedBookingStart: Date | null;
}

export interface DeliveryOutcome {
  id: string;
  state: DeliveryState;
  /** Postpones the next attempt of a notice that stays pending. */
  notBefore?: Date;
}

/** The job has no payload: whichever runs first delivers everything that is due. */
export const enqueueDeliveryExpression = sql`(select 1 from graphile_worker.add_job(${DELIVERY_TASK}))`;

export async function enqueueDeliveryJob(db: Database): Promise<void> {
  await sql`select ${enqueueDeliveryExpression}`.execute(db);
}

/** Removes the waiting jobs. Their notices are committed, so a delivery that starts afterwards covers them. */
export async function completeWaitingDeliveryJobs(db: Database): Promise<void> {
  await sql`
    select count(*) from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where task_identifier = ${DELIVERY_TASK} and locked_at is null
    ))
  `.execute(db);
}

export async function hasDueNotices(db: Database, now: Date): Promise<boolean> {
  const { rows } = await sql`
    select 1 from notices
    where delivery_state = 'pending' and delivery_due_at <= ${now}
    limit 1
  `.execute(db);
  return rows.length > 0;
}

/**
 * Claims due notices, broadcasts last, by postponing them 1, 2, 4, … minutes.
 * That delay is both the retry backoff and the lease of a worker that dies.
 */
export async function claimDueNotices(
  db: Database,
  now: Date,
  limit: number,
): Promise<ClaimedNotice[]> {
  const { rows } = await sql<ClaimedNotice>`
    with due_notices as materialized (
      select id from notices
      where delivery_state = 'pending' and delivery_due_at <= ${now}
      order by kind = 'broadcast', sequence_number
      limit ${limit}
      for no key update skip locked
    )
    update notices n
    set delivery_attempt_count = n.delivery_attempt_count + 1,
      delivery_due_at = ${now}::timestamptz + 2 ^ n.delivery_attempt_count * interval '1 minute'
    from due_notices, users u
    where n.id = due_notices.id and u.id = n.user_id
    returning ${noticeColumnsSql}, n.delivery_attempt_count,
      u.locale, u.notifications_enabled, u.broadcasts_enabled, (
      select start_at from bookings where id = n.booking_id and status = 'confirmed'
    ) as confirmed_booking_start
  `.execute(db);
  return rows;
}

export async function saveDeliveryOutcomes(
  db: Database,
  outcomes: DeliveryOutcome[],
): Promise<void> {
  await sql`
    update notices n
    set delivery_state = outcome.state,
      delivery_due_at = greatest(n.delivery_due_at, outcome."notBefore")
    from json_to_recordset(${JSON.stringify(outcomes)})
      as outcome(id uuid, state text, "notBefore" timestamptz)
    where n.id = outcome.id
  `.execute(db);
}
