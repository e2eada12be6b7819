import { sql, type Selectable } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';
import type { NoticeSortKey } from './schemas.ts';

export type NoticeRow = Omit<
  Selectable<Tables['notices']>,
  `delivery${string}`
>;

export const noticeColumnsSql = sql`
  n.id, n.sequence_number, n.user_id, n.business_id, n.booking_id, n.kind, n.params, n.read, n.sent_at
`;

export async function listNoticeRows(
  db: Database,
  userId: string,
  cursor: NoticeSortKey | undefined,
): Promise<NoticeRow[]> {
  const cursorCondition = cursor
    ? sql`(sent_at, sequence_number) < (${new Date(cursor.sentAt)}, ${cursor.sequenceNumber})`
    : sql`true`;
  const { rows } = await sql<NoticeRow>`
    select ${noticeColumnsSql} from notices n
    where user_id = ${userId} and ${cursorCondition}
    order by sent_at desc, sequence_number desc
    limit ${sql.lit(PAGE_SIZE + 1)}
  `.execute(db);
  return rows;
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
