import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { publishEvents } from '../events/publish-events.ts';
import { enqueueDeliveryJob } from './delivery-repository.ts';
import { NOTICE_KIND_BY_EVENT, type NoticeParams } from './notice-params.ts';

export interface NoticeDraft {
  userId: string;
  businessId: string;
  bookingId: string | null;
  params: NoticeParams;
}

/** Writes notices and their delivery job. Call inside the transaction of the event that they report. */
export async function createNotices(
  transaction: Database,
  drafts: NoticeDraft[],
  sentAt: Date,
): Promise<void> {
  if (drafts.length === 0) return;
  const rows = drafts.map((draft) => ({
    ...draft,
    kind: NOTICE_KIND_BY_EVENT[draft.params.event],
  }));
  // One JSON parameter, because a broadcast can exceed PostgreSQL's parameter limit.
  await sql`
    insert into notices
      (user_id, business_id, booking_id, kind, params, delivery_state, delivery_due_at, sent_at)
    select "userId", "businessId", "bookingId", kind, params, 'pending', ${sentAt}, ${sentAt}
    from json_to_recordset(${JSON.stringify(rows)})
      as draft("userId" uuid, "businessId" uuid, "bookingId" uuid, kind text, params jsonb)
  `.execute(transaction);
  await enqueueDeliveryJob(transaction);
  await publishEvents(
    transaction,
    drafts.map(({ userId }) => ({ topic: 'user', id: userId })),
  );
}
