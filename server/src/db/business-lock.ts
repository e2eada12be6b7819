import { publishEvents } from '../features/events/publish-events.ts';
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
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await lockBusiness(transaction, businessId);
    const result = await write(transaction);
    await publishEvents(transaction, [{ topic: 'business', id: businessId }]);
    return result;
  });
}

/** Takes the lock alone, for a write that depends on availability but does not change it. */
export async function lockBusiness(
  transaction: Database,
  businessId: string,
): Promise<void> {
  const business = await transaction
    .selectFrom('businesses')
    .select('id')
    .where('id', '=', businessId)
    .where('archivedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!business) throw createNotFoundError('businessId', businessId);
}
