import type { Database } from '../../db/database.ts';
import type { Locale } from '../../db/tables/accounts.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { createPage, type Page } from '../../http/pagination.ts';
import { toIsoInstant } from '../../utils/local-time.ts';
import type { SessionUser } from '../auth/sessions.ts';
import { publishEvents } from '../events/publish-events.ts';
import {
  listNoticeRows,
  setAllNoticesRead,
  setNoticeRead,
  type NoticeRow,
} from './repository.ts';
import type { NoticeResponse, NoticeSortKey } from './schemas.ts';
import { getNoticeTarget } from './target.ts';
import { renderNoticeText } from './text/render.ts';

export async function listNotices(
  db: Database,
  user: SessionUser,
  cursor: NoticeSortKey | undefined,
): Promise<Page<NoticeResponse>> {
  return createPage(
    await listNoticeRows(db, user.id, cursor),
    (row) => toNoticeResponse(row, user.locale),
    (row): NoticeSortKey => ({
      sentAt: row.sentAt.getTime(),
      sequenceNumber: row.sequenceNumber,
    }),
  );
}

export async function markNoticeRead(
  db: Database,
  userId: string,
  noticeId: string,
): Promise<void> {
  const isFound = await setNoticeRead(db, userId, noticeId);
  if (!isFound) throw createNotFoundError('noticeId', noticeId);
  await publishEvents(db, [{ topic: 'user', id: userId }]);
}

export async function markAllNoticesRead(
  db: Database,
  userId: string,
): Promise<void> {
  await setAllNoticesRead(db, userId);
  await publishEvents(db, [{ topic: 'user', id: userId }]);
}

function toNoticeResponse(row: NoticeRow, locale: Locale): NoticeResponse {
  return {
    id: row.id,
    kind: row.kind,
    ...renderNoticeText(row.params, locale),
    businessId: row.businessId,
    businessName: row.params.businessName,
    bookingId: row.bookingId,
    target: getNoticeTarget(row),
    read: row.read,
    sentAt: toIsoInstant(row.sentAt.getTime()),
  };
}
