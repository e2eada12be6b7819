import { createDeletedUserError } from '../http/errors.ts';
import type { Database } from './database.ts';

/** Serializes a user's writes across businesses. Take it after the business lock, never before. */
export async function lockUser(
  transaction: Database,
  userId: string,
): Promise<void> {
  const user = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) throw createDeletedUserError(userId);
}
