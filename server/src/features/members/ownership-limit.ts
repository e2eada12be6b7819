import type { Database } from '../../db/database.ts';
import { lockUser } from '../../db/user-lock.ts';
import { assertBelowLimit } from '../businesses/item-limit.ts';
import { countOwnedBusinesses } from '../businesses/repository.ts';

const MAX_OWNED_BUSINESS_COUNT = 10;

/** Locks the user, and throws `item_limit_reached` if they cannot own another business. */
export async function assertCanOwnBusiness(
  transaction: Database,
  userId: string,
): Promise<void> {
  await lockUser(transaction, userId);
  assertBelowLimit(
    'Owned businesses',
    await countOwnedBusinesses(transaction, userId),
    MAX_OWNED_BUSINESS_COUNT,
  );
}
