import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import {
  createPublishExpression,
  type ChangeEvent,
} from '../events/publish-events.ts';
import { enqueueDeliveryExpression } from './delivery-repository.ts';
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
  const events = drafts.map(({ userId }): ChangeEvent => ({
    topic: 'user',
    id: userId,
  }));
  // One JSON parameter, because a broadcast can exceed PostgreSQL's parameter limit.
  // The row lock waits for a deletion of the account, and then omits its notices.
  await sql`
    with inserted_notices as (
      insert into notices
        (user_id, business_id, booking_id, kind, params, delivery_state, delivery_due_at, sent_at)
      select "userId", "businessId", "bookingId", kind, params, 'pending', ${sentAt}, ${sentAt}
      from json_to_recordset(${JSON.stringify(rows)})
        as draft("userId" uuid, "businessId" uuid, "bookingId" uuid, kind text, params jsonb)
      where exists (select from users where id = "userId" for key share)
    )
    select ${enqueueDeliveryExpression}, ${createPublishExpression(events)}
  `.execute(transaction);
}
