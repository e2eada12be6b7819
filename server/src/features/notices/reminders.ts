import { sql } from 'kysely';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { createNotices, type NoticeDraft } from './create-notices.ts';

interface DueReminder {
  bookingId: string;
  businessId: string;
  businessName: string;
  userId: string | null;
  startAt: Date;
  businessDate: string;
  isUpcoming: boolean;
}

/** Clearing `reminderDueAt` and writing the notice commit together, so each reminder is written once. */
export function sendDueReminders({ db, clock }: AppContext): Promise<void> {
  const now = clock.now();
  return db.transaction().execute(async (transaction) => {
    const reminders = await claimDueReminders(transaction, now);
    await createNotices(transaction, reminders.flatMap(toNoticeDrafts), now);
  });
}

async function claimDueReminders(
  transaction: Database,
  now: Date,
): Promise<DueReminder[]> {
  // A booking that another transaction is changing waits for the next sweep.
  const { rows } = await sql<DueReminder>`
    with due_bookings as materialized (
      select id from bookings
      where reminder_due_at <= ${now}
      for no key update skip locked
    )
    update bookings b set reminder_due_at = null
    from due_bookings, businesses
    where b.id = due_bookings.id and businesses.id = b.business_id
    returning b.id as booking_id, b.business_id, businesses.name as business_name,
      b.user_id, b.start_at, b.business_date,
      b.status = 'confirmed' and b.start_at > ${now} as is_upcoming
  `.execute(transaction);
  return rows;
}

function toNoticeDrafts(reminder: DueReminder): NoticeDraft[] {
  if (!reminder.userId || !reminder.isUpcoming) return [];
  return [
    {
      userId: reminder.userId,
      businessId: reminder.businessId,
      bookingId: reminder.bookingId,
      params: {
        event: 'booking_reminder',
        businessName: reminder.businessName,
        start: reminder.startAt.toISOString(),
        businessDate: reminder.businessDate,
      },
    },
  ];
}
