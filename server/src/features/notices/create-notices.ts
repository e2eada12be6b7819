import type { Database } from '../../db/database.ts';
import { publishEvents } from '../events/publish-events.ts';
import { NOTICE_KIND_BY_EVENT, type NoticeParams } from './notice-params.ts';

export interface NoticeDraft {
  userId: string;
  businessId: string;
  bookingId: string | null;
  params: NoticeParams;
}

/** Call inside the transaction of the event that the notices report. */
export async function createNotices(
  transaction: Database,
  drafts: NoticeDraft[],
  sentAt: Date,
): Promise<void> {
  if (drafts.length === 0) return;
  await transaction
    .insertInto('notices')
    .values(
      drafts.map(({ params, ...draft }) => ({
        ...draft,
        kind: NOTICE_KIND_BY_EVENT[params.event],
        params: JSON.stringify(params),
        deliveryState: 'pending' as const,
        sentAt,
      })),
    )
    .execute();
  await publishEvents(
    transaction,
    drafts.map(({ userId }) => ({ topic: 'user', id: userId })),
  );
}
