import { sql, type Selectable } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';
import type { NoticeSortKey } from './schemas.ts';

export type NoticeRow = Selectable<Tables['notices']>;

export function findNoticePage(
  db: Database,
  userId: string,
  cursor: NoticeSortKey | undefined,
): Promise<NoticeRow[]> {
  let query = db
    .selectFrom('notices')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('sentAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    query = query.where(
      sql<boolean>`(sent_at, sequence_number) < (${new Date(cursor.sentAt)}, ${cursor.sequenceNumber})`,
    );
  }
  return query.execute();
}

export function countUnreadNotices(
  db: Database,
  userId: string,
): Promise<{ count: number }> {
  return db
    .selectFrom('notices')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('read', '=', sql.lit(false))
    .executeTakeFirstOrThrow();
}

/** Returns false when the user has no such notice. */
export async function setNoticeRead(
  db: Database,
  userId: string,
  noticeId: string,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('notices')
    .set({ read: true })
    .where('userId', '=', userId)
    .where('id', '=', noticeId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function setAllNoticesRead(
  db: Database,
  userId: string,
): Promise<void> {
  await db
    .updateTable('notices')
    .set({ read: true })
    .where('userId', '=', userId)
    .where('read', '=', sql.lit(false))
    .execute();
}
